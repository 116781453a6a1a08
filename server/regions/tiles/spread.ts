/**
 * Deals a geometry out to the tiles that it reaches, each with only its own share of the positions.
 * A country's coast has a million, and lies over thousands of tiles.
 */
import { latAtMercatorY } from '@/core/map/mercator';
import {
  boxOf,
  linesOf,
  polygonsOf,
  type Geometry,
  type Pair,
} from '@/server/regions/shapes/geometry';

import { BUFFER, EXTENT, tileRange, type Address } from './address';

type Range = ReturnType<typeof tileRange>;
type IsBeyond = (position: Pair) => boolean;

/** In tiles: well past the buffer, so that nothing that a tile shows is touched. */
const MARGIN = (4 * BUFFER) / EXTENT;

/** Each stretch that lies beyond a straight edge is cut short to its two ends. */
function shortCut(line: Pair[], isBeyond: IsBeyond): Pair[] {
  const beyond = line.map(isBeyond);
  return line.filter((_, index) => !(beyond[index - 1] && beyond[index] && beyond[index + 1]));
}

/** Looks the same on the near side of the edge. Nothing if it all lies beyond. */
function nearSide(geometry: Geometry, isBeyond: IsBeyond): Geometry | undefined {
  const keep = (lines: Pair[][]) =>
    lines.filter((line) => !line.every(isBeyond)).map((line) => shortCut(line, isBeyond));
  const polygons = polygonsOf(geometry);
  const kept: Geometry =
    polygons.length > 0
      ? { type: 'MultiPolygon', coordinates: polygons.map(keep).filter(({ length }) => length > 0) }
      : { type: 'MultiLineString', coordinates: keep(linesOf(geometry)) };
  return kept.coordinates.length > 0 ? kept : undefined;
}

function halvesOf(range: Range, size: number): [Range, IsBeyond][] {
  const { left, right, top, bottom } = range;
  if (right - left > bottom - top) {
    const x = Math.ceil((left + right) / 2);
    const west = ((x - MARGIN) / size) * 360 - 180;
    const east = ((x + MARGIN) / size) * 360 - 180;
    return [
      [{ ...range, right: x - 1 }, ([lon]) => lon > east],
      [{ ...range, left: x }, ([lon]) => lon < west],
    ];
  }
  const y = Math.ceil((top + bottom) / 2);
  const north = latAtMercatorY((y - MARGIN) / size);
  const south = latAtMercatorY((y + MARGIN) / size);
  return [
    [{ ...range, bottom: y - 1 }, ([, lat]) => lat < south],
    [{ ...range, top: y }, ([, lat]) => lat > north],
  ];
}

export function spread(
  geometry: Geometry,
  z: number,
  visit: (address: Address, share: Geometry) => void,
): void {
  const size = 2 ** z;
  function deal(part: Geometry, range: Range): void {
    const { left, right, top, bottom } = range;
    if (left === right && top === bottom) return visit([z, left & (size - 1), top], part);
    for (const [half, isBeyond] of halvesOf(range, size)) {
      const share = part.type === 'Point' ? part : nearSide(part, isBeyond);
      if (share) deal(share, half);
    }
  }
  deal(geometry, tileRange(boxOf(linesOf(geometry)), z));
}
