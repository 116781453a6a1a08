/** Between places and points on the screen, on the flat map (Web Mercator) and on the globe. */
import clamp from 'lodash/clamp';

import { toRadians, wrap180 } from '@/core/geo/angles';
import { bearingDeg, distanceM, EARTH_RADIUS_M, type LatLon } from '@/core/geo/point';
import { latAtMercatorY, mercatorY } from '@/core/map/mercator';

import type { Camera, Insets, Size } from './camera';

/** In points: x runs right and y runs down. */
export interface Offset {
  x: number;
  y: number;
}

/** Mercator has no poles, so the camera stops just short of them. */
export const MAX_LAT = 89.9;

export const worldSizePx = (zoom: number): number => 256 * 2 ** zoom;

/** How far the eye is from the centre, at MapLibre's field of view. Google's is close to it. */
export const eyeDistancePx = ({ height }: Size): number => 1.5 * height;

export const globeRadiusPx = (zoom: number, lat: number): number =>
  worldSizePx(zoom) / (2 * Math.PI * Math.cos(toRadians(lat)));

const worldY = (lat: number): number => mercatorY(clamp(lat, -MAX_LAT, MAX_LAT));

/** From one place to another in widths of the world, the short way round. */
export const worldOffset = (from: LatLon, to: LatLon): Offset => ({
  x: wrap180(to.lon - from.lon) / 360,
  y: worldY(to.lat) - worldY(from.lat),
});

export const addWorldOffset = (from: LatLon, { x, y }: Offset): LatLon => ({
  lat: latAtMercatorY(worldY(from.lat) + y),
  lon: wrap180(from.lon + 360 * x),
});

function rotateAndScale({ x, y }: Offset, angleDeg: number, scale: number): Offset {
  const cos = Math.cos(toRadians(angleDeg)) * scale;
  const sin = Math.sin(toRadians(angleDeg)) * scale;
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Where the flat map draws a place, from the centre. Infinite for a place behind the eye. */
export function projectFlat(place: LatLon, camera: Camera, size: Size): Offset {
  const world = worldOffset(camera.center, place);
  const ground = rotateAndScale(world, -camera.bearingDeg, worldSizePx(camera.zoom));
  const pitch = toRadians(camera.pitchDeg);
  const depth = 1 - (ground.y * Math.sin(pitch)) / eyeDistancePx(size);
  if (depth <= 0) return { x: 0, y: Infinity };
  return { x: ground.x / depth, y: (ground.y * Math.cos(pitch)) / depth };
}

/** The place that the flat map draws at an offset from the centre. */
export function unprojectFlat({ x, y }: Offset, camera: Camera, size: Size): LatLon {
  const pitch = toRadians(camera.pitchDeg);
  const nearness = Math.max(0.1, 1 + (y * Math.tan(pitch)) / eyeDistancePx(size));
  const ground = { x: x / nearness, y: y / (nearness * Math.cos(pitch)) };
  const world = rotateAndScale(ground, camera.bearingDeg, 1 / worldSizePx(camera.zoom));
  return addWorldOffset(camera.center, world);
}

/** Where the untilted globe draws a place, from the centre. Infinite beyond the horizon. */
export function projectOnGlobe(place: LatLon, camera: Camera, size: Size): Offset {
  const radius = globeRadiusPx(camera.zoom, camera.center.lat);
  const eye = eyeDistancePx(size);
  const arc = distanceM(camera.center, place) / EARTH_RADIUS_M;
  if (Math.cos(arc) < radius / (radius + eye)) return { x: 0, y: Infinity };
  const reach = (eye * radius * Math.sin(arc)) / (eye + radius * (1 - Math.cos(arc)));
  const direction = bearingDeg(camera.center, place) - camera.bearingDeg;
  return rotateAndScale({ x: 0, y: -1 }, direction, reach);
}

/** How far the middle of the free part of the screen moves when the padding changes. */
const paddingShift = (from: Insets, to: Insets): Offset => ({
  x: (to.left - to.right - (from.left - from.right)) / 2,
  y: (to.top - to.bottom - (from.top - from.bottom)) / 2,
});

/** The camera that shows the same flat picture under another padding. */
export function repad(camera: Camera, from: Insets, to: Insets, size: Size): Camera {
  const shift = paddingShift(from, to);
  if (shift.x === 0 && shift.y === 0) return camera;
  return { ...camera, center: unprojectFlat(shift, camera, size) };
}
