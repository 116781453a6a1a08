/** Flat geometry on GeoJSON positions, exact enough across a city or a small country. */
import type { Position } from 'geojson';

import { toRadians } from '@/core/geo/angles';
import type { Bounds } from '@/core/geo/bounds';
import { METRES_PER_DEGREE, type LatLon } from '@/core/geo/point';
import type { OsmFeature } from '@/server/places/osmFeature';

export type Pair = [x: number, y: number];
/** An outer ring and its holes. */
export type Rings = Pair[][];
export type Geometry = OsmFeature['geometry'];

export const pairOf = ({ lat, lon }: LatLon): Pair => [lon, lat];
export const latLonOf = ([lon, lat]: Pair): LatLon => ({ lat, lon });

/** GeoJSON's positions may hold a height; ours never do. */
const asPairs = (lines: Position[][]) => lines as Pair[][];

/** Every line or ring of a geometry. A point is a line of one position. */
export function linesOf(geometry: Geometry): Pair[][] {
  switch (geometry.type) {
    case 'Point':
      return asPairs([[geometry.coordinates]]);
    case 'LineString':
      return asPairs([geometry.coordinates]);
    case 'MultiPolygon':
      return asPairs(geometry.coordinates.flat());
    default:
      return asPairs(geometry.coordinates);
  }
}

/** None for a point or a line. */
export function polygonsOf(geometry: Geometry): Rings[] {
  if (geometry.type === 'Polygon') return [asPairs(geometry.coordinates)];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates.map(asPairs) : [];
}

export function endsOf<Stop>(line: readonly Stop[]): [first: Stop, last: Stop] {
  const [first, last] = [line[0], line[line.length - 1]];
  if (first === undefined || last === undefined) throw new RangeError('An empty line has no ends.');
  return [first, last];
}

export function isRing(line: readonly Pair[]): boolean {
  if (line.length < 4) return false;
  const [first, last] = endsOf(line);
  return first[0] === last[0] && first[1] === last[1];
}

export function forEachSegment(line: readonly Pair[], visit: (from: Pair, to: Pair) => void): void {
  let from: Pair | undefined;
  for (const to of line) {
    if (from) visit(from, to);
    from = to;
  }
}

const NO_BOX: Bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };

/** The plain box around lines and another box. It takes no account of the date line. */
export function boxOf(lines: readonly Pair[][], around = NO_BOX): Bounds {
  const box = { ...around };
  for (const line of lines) {
    for (const position of line) {
      box.west = Math.min(box.west, position[0]);
      box.east = Math.max(box.east, position[0]);
      box.south = Math.min(box.south, position[1]);
      box.north = Math.max(box.north, position[1]);
    }
  }
  return box;
}

export const metresPerDegreeEast = (lat: number): number =>
  METRES_PER_DEGREE * Math.cos(toRadians(lat));

/** Positive when the line, closed if need be, runs anticlockwise (the shoelace formula). */
export function signedAreaM2(line: readonly Pair[]): number {
  const [[x0, y0]] = endsOf(line);
  let twice = 0;
  forEachSegment(line, (from, to) => {
    twice += (from[0] - x0) * (to[1] - y0) - (to[0] - x0) * (from[1] - y0);
  });
  return (twice / 2) * METRES_PER_DEGREE * metresPerDegreeEast(y0);
}

/** Holes are not taken off. */
export const outerAreaM2 = ([outer]: Rings): number => (outer ? Math.abs(signedAreaM2(outer)) : 0);

export function padded({ west, south, east, north }: Bounds, marginM: number): Bounds {
  const lonMargin = marginM / metresPerDegreeEast((south + north) / 2);
  const latMargin = marginM / METRES_PER_DEGREE;
  return {
    west: west - lonMargin,
    south: south - latMargin,
    east: east + lonMargin,
    north: north + latMargin,
  };
}

/** Clockwise from the north-west corner, and closed. */
export const ringOf = ({ west, south, east, north }: Bounds): Pair[] => [
  [west, north],
  [east, north],
  [east, south],
  [west, south],
  [west, north],
];

/** A copy of a geometry with each position moved. */
export function moved(geometry: Geometry, move: (position: Pair) => Pair): Geometry {
  const walk = (part: unknown[]): unknown[] =>
    typeof part[0] === 'number' ? move(part as Pair) : (part as unknown[][]).map(walk);
  return { type: geometry.type, coordinates: walk(geometry.coordinates) } as Geometry;
}
