/** Which side of the road a region drives on. */
import min from 'lodash/min';
import minBy from 'lodash/minBy';
import once from 'lodash/once';
import partition from 'lodash/partition';
import pointInPolygon from 'point-in-polygon-hao';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { wrap180 } from '@/core/geo/angles';
import { distanceM, type LatLon } from '@/core/geo/point';
import { readPackageJson } from '@/server/regions/packageFile';
import {
  endsOf,
  isRing,
  latLonOf,
  pairOf,
  polygonsOf,
  signedAreaM2,
  type Geometry,
  type Pair,
  type Rings,
} from '@/server/regions/shapes/geometry';
import { joinLines } from '@/server/regions/shapes/rings';

type Side = 'left' | 'right';

export interface DrivingSide {
  side: Side;
  /** The ids of the ways of roundabouts that turn the other way, as they do across some borders. */
  contraryWays: number[];
}

/** A roundabout, or one arc of it, in the direction of travel. */
export interface RoundaboutWay {
  id: number;
  line: Pair[];
}

/** ISO 3166 numbers of the countries and territories that drive on the left (model-labelled). */
const LEFT_IDS = new Set(
  `028 036 044 050 052 060 064 072 090 092 096 136 144 162 166 184 196 212 238 239 242 296 308 328
   344 356 360 372 388 392 404 426 446 454 458 462 470 480 500 508 516 520 524 554 570 574 586 598
   612 626 654 659 660 662 670 690 702 710 716 740 748 764 772 776 780 796 798 800 826 831 832 833
   834 850 882 894`.split(/\s+/),
);
/** Territories that the world map has without a number. */
const LEFT_NAMES = /Cyprus|Indian Ocean Ter/;

/** This many more roundabouts one way than the other settle it, whatever the odd mapping slip. */
const CLEAR_LEAD = 5;

const readCountries = once(() => {
  type World = Topology<{ countries: GeometryCollection<{ name: string }> }>;
  const world = readPackageJson<World>('world-atlas', 'countries-50m.json');
  return feature(world, world.objects.countries).features;
});

/** 0 for a point inside. */
function distanceToM(rings: Rings, point: LatLon): number {
  // Longitudes are taken from the polygon's own start, as some cross the date line.
  const [[startLon]] = endsOf(endsOf(rings)[0]);
  const unwrap = ([lon, lat]: Pair): Pair => [wrap180(lon - startLon), lat];
  const shape = rings.map((ring) => ring.map(unwrap));
  const at = unwrap(pairOf(point));
  if (pointInPolygon(at, shape)) return 0;
  return min(rings.flat().map((corner) => distanceM(point, latLonOf(corner)))) ?? Infinity;
}

/** The coarse borders leave many a seaside town offshore; it then takes the nearest country. */
function sideOfCountry(point: LatLon): Side {
  const country = minBy(readCountries(), ({ geometry }) =>
    min(polygonsOf(geometry as Geometry).map((rings) => distanceToM(rings, point))),
  );
  const isLeft =
    LEFT_IDS.has(String(country?.id)) || LEFT_NAMES.test(country?.properties.name ?? '');
  return isLeft ? 'left' : 'right';
}

/**
 * Roundabouts turn clockwise where traffic keeps left, and that holds right up to a border.
 * Where there are too few to tell, the country decides.
 */
export function drivingSideOf(ways: readonly RoundaboutWay[], center: LatLon): DrivingSide {
  const circles = joinLines(ways.map(({ line }) => line)).filter(isRing);
  const [left, right] = partition(circles, (circle) => signedAreaM2(circle) < 0);
  const usual = left.length > right.length ? 'left' : 'right';
  const side = Math.abs(left.length - right.length) < CLEAR_LEAD ? sideOfCountry(center) : usual;
  const contrary = new Set((side === 'left' ? right : left).flat().map(String));
  const contraryWays = ways.filter(({ line }) => contrary.has(String(line[0]))).map(({ id }) => id);
  return { side, contraryWays };
}
