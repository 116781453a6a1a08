/** Boxes around places. */

import { toRadians, wrap180 } from '@/core/geo/angles';
import { type Bounds, centerOf, lonSpanDeg } from '@/core/geo/bounds';
import { type LatLon, METRES_PER_DEGREE } from '@/core/geo/point';

/** About 10 cm. */
export const roundedDeg = (deg: number): number => Math.round(deg * 1e6) / 1e6;

export const roundedPoint = ({ lat, lon }: LatLon): LatLon => ({
  lat: roundedDeg(lat),
  lon: roundedDeg(lon),
});

export const roundedBounds = ({ west, south, east, north }: Bounds): Bounds => ({
  west: roundedDeg(west),
  south: roundedDeg(south),
  east: roundedDeg(east),
  north: roundedDeg(north),
});

/** The box that holds a circle. It spans every longitude where the circle nears a pole. */
export function boundsAround({ lat, lon }: LatLon, radiusM: number): Bounds {
  const latReach = radiusM / METRES_PER_DEGREE;
  const lonReach = latReach / Math.cos(toRadians(lat));
  return {
    west: lonReach < 180 ? wrap180(lon - lonReach) : -180,
    south: Math.max(-90, lat - latReach),
    east: lonReach < 180 ? wrap180(lon + lonReach) : 180,
    north: Math.min(90, lat + latReach),
  };
}

/** Roughly how far apart two boxes are; 0 if they touch. */
export function gapM(a: Bounds, b: Bounds): number {
  const [centerA, centerB] = [centerOf(a), centerOf(b)];
  const latGap = Math.max(0, a.south - b.north, b.south - a.north);
  const lonGap = Math.abs(wrap180(centerA.lon - centerB.lon)) - (lonSpanDeg(a) + lonSpanDeg(b)) / 2;
  const lonScale = Math.cos(toRadians(centerB.lat));
  return Math.hypot(latGap, Math.max(0, lonGap) * lonScale) * METRES_PER_DEGREE;
}
