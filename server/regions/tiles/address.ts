/** Where tiles are, in the Web Mercator scheme. */
import clamp from 'lodash/clamp';

import { lonSpanDeg, type Bounds } from '@/core/geo/bounds';
import { mercatorX, mercatorY } from '@/core/map/mercator';

export type Address = [z: number, x: number, y: number];

/** A tile's side, and how far its features run past its edge, in its own units. */
export const EXTENT = 4096;
export const BUFFER = 64;
const MAX_ZOOM = 24;

export const isOnMap = ([z, x, y]: Address): boolean =>
  z <= MAX_ZOOM && Math.min(x, y) >= 0 && Math.max(x, y) < 2 ** z;

export const keyOf = ([z, x, y]: Address): number => (y * 2 ** z + x) * 32 + z;

/** The columns and rows that a box reaches, buffers included. Columns run on past the date line. */
export function tileRange({ west, south, east, north }: Bounds, z: number) {
  const size = 2 ** z;
  const margin = BUFFER / EXTENT;
  return {
    left: Math.floor(mercatorX(west) * size - margin),
    right: Math.floor(mercatorX(east) * size + margin),
    top: clamp(Math.floor(mercatorY(north) * size - margin), 0, size - 1),
    bottom: clamp(Math.floor(mercatorY(south) * size + margin), 0, size - 1),
  };
}

export function touches(bounds: Bounds, [z, x, y]: Address): boolean {
  const east = bounds.west + lonSpanDeg(bounds);
  const { left, right, top, bottom } = tileRange({ ...bounds, east }, z);
  return y >= top && y <= bottom && (x - left + 2 ** z) % 2 ** z <= right - left;
}
