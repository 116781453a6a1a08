/** Which side of the road a region drives on. */
import { readFileSync } from 'node:fs';

import min from 'lodash/min';
import minBy from 'lodash/minBy';
import once from 'lodash/once';
import pointInPolygon from 'point-in-polygon-hao';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { wrap180 } from '@/core/geo/angles';
import { distanceM, type LatLon } from '@/core/geo/point';
import { packageFile } from '@/server/regions/packageFile';
import {
  endsOf,
  latLonOf,
  pairOf,
  polygonsOf,
  signedAreaM2,
  type Geometry,
  type Pair,
  type Rings,
} from '@/server/regions/shapes/geometry';

export type DrivingSide = 'left' | 'right';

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
  const text = readFileSync(packageFile('world-atlas', 'countries-50m.json'), 'utf8');
  const world = JSON.parse(text) as Topology<{ countries: GeometryCollection<{ name: string }> }>;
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
function sideOfCountry(point: LatLon): DrivingSide {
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
export function drivingSideOf(roundabouts: readonly Pair[][], center: LatLon): DrivingSide {
  const lead = roundabouts.reduce((sum, line) => sum + Math.sign(signedAreaM2(line)), 0);
  if (Math.abs(lead) < CLEAR_LEAD) return sideOfCountry(center);
  return lead > 0 ? 'right' : 'left';
}
