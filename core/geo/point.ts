/** Points on a spherical earth. Formulas: Ed Williams, Aviation Formulary. */
import { toDegrees, toRadians, wrap180, wrap360 } from './angles';

export interface LatLon {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_M = 6_371_000;
export const METRES_PER_DEGREE = toRadians(EARTH_RADIUS_M);

/** Only the coordinates of a place, fix or step. */
export const pointOf = ({ lat, lon }: LatLon): LatLon => ({ lat, lon });

/** Haversine distance. */
export function distanceM(a: LatLon, b: LatLon): number {
  const haversine =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) *
      Math.cos(toRadians(b.lat)) *
      Math.sin(toRadians(b.lon - a.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The compass direction in which to set out. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonGap = toRadians(to.lon - from.lon);
  const east = Math.sin(lonGap) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonGap);
  return wrap360(toDegrees(Math.atan2(east, north)));
}

/** Where a great circle leads after `lengthM`. */
export function movePoint(from: LatLon, directionDeg: number, lengthM: number): LatLon {
  const arc = lengthM / EARTH_RADIUS_M;
  const direction = toRadians(directionDeg);
  const fromLat = toRadians(from.lat);
  const sinLat =
    Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(direction);
  const lonGap = Math.atan2(
    Math.sin(direction) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * sinLat,
  );
  return {
    lat: toDegrees(Math.asin(Math.max(-1, Math.min(1, sinLat)))),
    lon: wrap180(from.lon + toDegrees(lonGap)),
  };
}

/** A `share` (0..1) of the way between two nearby points, the short way round the date line. */
export const blendPoints = (from: LatLon, to: LatLon, share: number): LatLon => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lon: wrap180(from.lon + wrap180(to.lon - from.lon) * share),
});
