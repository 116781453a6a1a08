/** Learns from an extract's data what it covers, since its header may be silent or wrong. */
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import pointInPolygon from 'point-in-polygon-hao';

import { centerOf, contains, type Bounds } from '@/core/geo/bounds';
import { distanceM, type LatLon } from '@/core/geo/point';
import type { Tags } from '@/server/places/osmFeature';
import { ExtractError, readHeader } from '@/server/regions/osm/readExtract';
import { readFeatures } from '@/server/regions/osm/readFeatures';
import {
  endsOf,
  latLonOf,
  linesOf,
  outerAreaM2,
  polygonsOf,
  type Pair,
  type Rings,
} from '@/server/regions/shapes/geometry';

import { drivingSideOf, type DrivingSide, type RoundaboutWay } from './drivingSide';
import { createExtent } from './extent';

export interface Survey {
  /** Absent when the data names no place. */
  name?: string;
  bounds: Bounds;
  center: LatLon;
  drivingSide: DrivingSide;
}

const SETTLEMENTS = ['hamlet', 'suburb', 'village', 'town', 'city'];
/** About 500 m: the size of the patch in which shops are counted. */
const PATCH_DEG = 0.005;
/** An administrative area names the region when it holds this share of the streets. */
const MIN_STREET_SHARE = 0.85;
const STREET_SAMPLES = 200;

const isLively = (tags: Tags) => tags.name && (tags.amenity ?? tags.shop ?? tags.tourism);

/** The spot in the middle of the patch that has the most spots. */
function busiest(spots: Pair[]): LatLon | undefined {
  const patches = groupBy(spots, (spot) => String(spot.map((deg) => Math.round(deg / PATCH_DEG))));
  const points = (maxBy(Object.values(patches), 'length') ?? []).map(latLonOf);
  const middle = { lat: meanBy(points, 'lat'), lon: meanBy(points, 'lon') };
  return minBy(points, (point) => distanceM(point, middle));
}

function smallestHolding(areas: { name: string; polygons: Rings[] }[], streets: Pair[]) {
  const stride = Math.ceil(streets.length / STREET_SAMPLES);
  const samples = streets.filter((_, index) => index % stride === 0);
  return sortBy(areas, ({ polygons }) => sumBy(polygons, outerAreaM2)).find(({ polygons }) => {
    const held = samples.filter((at) => polygons.some((rings) => pointInPolygon(at, rings)));
    return held.length >= samples.length * MIN_STREET_SHARE;
  });
}

export function surveyExtract(file: string, onProgress?: (share: number) => void): Survey {
  const extent = createExtent(readHeader(file).box);
  const streets: Pair[] = [];
  const livelySpots: Pair[] = [];
  const roundabouts: RoundaboutWay[] = [];
  const areas: { name: string; polygons: Rings[] }[] = [];
  const towns: { name: string; at: Pair; weight: number }[] = [];

  readFeatures(
    file,
    ({ type, id, tags, geometry }) => {
      const [line] = endsOf(linesOf(geometry));
      const [at] = endsOf(line);
      if (type === 'way' && tags.highway) {
        streets.push(at);
        extent.addStreet(line);
        if (tags.junction === 'roundabout' && tags.oneway !== '-1') roundabouts.push({ id, line });
      }
      if (isLively(tags)) livelySpots.push(at);
      const name = tags['name:en'] ?? tags.name;
      if (!name) return;
      if (tags.boundary === 'administrative') areas.push({ name, polygons: polygonsOf(geometry) });
      const size = SETTLEMENTS.indexOf(tags.place ?? '');
      if (size >= 0) towns.push({ name, at, weight: size * 1e9 + (Number(tags.population) || 0) });
    },
    onProgress,
  );
  if (streets.length === 0) {
    throw new ExtractError(file, 'has no streets. It may be cut short, or filtered too far.');
  }

  const bounds = extent.bounds();
  const isInside = (at: Pair) => contains(bounds, latLonOf(at));
  const center =
    busiest(livelySpots.filter(isInside)) ?? busiest(streets.filter(isInside)) ?? centerOf(bounds);
  const mainTown = maxBy(
    towns.filter(({ at }) => isInside(at)),
    'weight',
  );
  const name = (smallestHolding(areas, streets) ?? mainTown)?.name;
  return { name, bounds, center, drivingSide: drivingSideOf(roundabouts, center) };
}
