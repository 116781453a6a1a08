/** Where an object is, and how far a point is from it. */
import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';

import { type Bounds, centerOf } from '@/core/geo/bounds';
import { type LatLon, METRES_PER_DEGREE } from '@/core/geo/point';
import { roundedBounds, roundedPoint } from '@/server/places/extent';
import {
  boxOf,
  forEachSegment,
  type Geometry,
  latLonOf,
  linesOf,
  metresPerDegreeEast,
  type Pair,
  polygonsOf,
} from '@/server/regions/shapes/geometry';

export interface Footprint extends LatLon {
  /** Absent for a point. */
  bounds?: Bounds;
}

/** Flat, so only for points within a region of each other. */
export function closestOnLines(lines: readonly Pair[][], to: LatLon): LatLon & { awayM: number } {
  const lonScale = metresPerDegreeEast(to.lat) / METRES_PER_DEGREE;
  let closest = to;
  let leastSquared = Infinity;
  for (const line of lines) {
    forEachSegment(line, ([lon0, lat0], [lon1, lat1]) => {
      const [x, y] = [(to.lon - lon0) * lonScale, to.lat - lat0];
      const [alongX, alongY] = [(lon1 - lon0) * lonScale, lat1 - lat0];
      const share = clamp((x * alongX + y * alongY) / (alongX ** 2 + alongY ** 2) || 0, 0, 1);
      const squared = (x - share * alongX) ** 2 + (y - share * alongY) ** 2;
      if (squared >= leastSquared) return;
      leastSquared = squared;
      closest = { lat: lat0 + share * (lat1 - lat0), lon: lon0 + share * (lon1 - lon0) };
    });
  }
  return { ...closest, awayM: Math.sqrt(leastSquared) * METRES_PER_DEGREE };
}

/** The longitudes at which rings cross a latitude, from west to east. */
function crossings(rings: readonly Pair[][], lat: number): number[] {
  const lons: number[] = [];
  for (const ring of rings) {
    forEachSegment(ring, (from, to) => {
      if (from[1] > lat === to[1] > lat) return;
      lons.push(from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]));
    });
  }
  return lons.sort((a, b) => a - b);
}

export const isInside = (rings: readonly Pair[][], { lat, lon }: LatLon): boolean =>
  crossings(rings, lat).filter((crossing) => crossing < lon).length % 2 === 1;

/** The centre if it is inside, else the middle of the widest stretch inside at its latitude. */
function pointInside(rings: readonly Pair[][], center: LatLon): LatLon | undefined {
  if (isInside(rings, center)) return center;
  const lons = crossings(rings, center.lat);
  const stretches = lons.flatMap((west, index) =>
    index % 2 ? [] : { west, east: lons[index + 1] ?? west },
  );
  const widest = maxBy(stretches, ({ west, east }) => east - west);
  return widest && { lat: center.lat, lon: (widest.west + widest.east) / 2 };
}

/** A point on the lines, near their middle. */
export function footprintOfLines(lines: readonly Pair[][]): Required<Footprint> {
  const bounds = boxOf(lines);
  return {
    ...roundedPoint(closestOnLines(lines, centerOf(bounds))),
    bounds: roundedBounds(bounds),
  };
}

/** A point that lies on a line, or inside an area. */
export function footprintOf(geometry: Geometry): Footprint {
  if (geometry.type === 'Point') return roundedPoint(latLonOf(geometry.coordinates as Pair));
  const lines = linesOf(geometry);
  const onOutline = footprintOfLines(lines);
  const inside = polygonsOf(geometry).length > 0 && pointInside(lines, centerOf(onOutline.bounds));
  return inside ? { ...onOutline, ...roundedPoint(inside) } : onOutline;
}
