/** Web Mercator, with the world as a unit square whose origin is in the north-west. */
import { toDegrees, toRadians } from '@/core/geo/angles';

export const mercatorX = (lon: number): number => lon / 360 + 0.5;

/** Runs far outside 0..1 near the poles, but stays finite. */
export const mercatorY = (lat: number): number =>
  0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI);

export const latAtMercatorY = (y: number): number =>
  toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)));
