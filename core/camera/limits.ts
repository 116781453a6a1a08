/** How far the camera can zoom and tilt, on a screen of any shape. */
import clamp from 'lodash/clamp';

import { wrap180, wrap360 } from '@/core/geo/angles';

import { freeSize, type Camera, type Viewport } from './camera';
import { eyeDistancePx, globeRadiusPx, MAX_LAT } from './projection';

export const MAX_ZOOM = 20;
export const MAX_PITCH_DEG = 60;

/** Further out than this, the earth's curve shows and the map is no longer tilted. */
export const GLOBE_ZOOM = 5;
/** From here in, both engines draw the flat map. */
export const FLAT_ZOOM = 8;
const FULL_TILT_ZOOM = 10;

/** The whole globe spans this much of the free space, which leaves room for its atmosphere. */
const GLOBE_SHARE = 0.88;

/** The zoom that shows the whole globe. Zoom is the scale at the centre, so latitude counts. */
export function minZoom(lat: number, viewport: Viewport): number {
  const { width, height } = freeSize(viewport);
  const outline = (GLOBE_SHARE * Math.min(width, height)) / 2;
  // In perspective the outline is the horizon, which is smaller than the globe itself.
  const eye = eyeDistancePx(viewport);
  const radius = (outline * (outline + Math.hypot(outline, eye))) / eye;
  return Math.log2(radius / globeRadiusPx(0, clamp(lat, -MAX_LAT, MAX_LAT)));
}

export const maxPitchDeg = (zoom: number): number =>
  MAX_PITCH_DEG * clamp((zoom - GLOBE_ZOOM) / (FULL_TILT_ZOOM - GLOBE_ZOOM), 0, 1);

/** The nearest camera within the limits. */
export function constrain(camera: Camera, viewport: Viewport): Camera {
  const lat = clamp(camera.center.lat, -MAX_LAT, MAX_LAT);
  const zoom = clamp(camera.zoom, minZoom(lat, viewport), MAX_ZOOM);
  return {
    center: { lat, lon: wrap180(camera.center.lon) },
    zoom,
    bearingDeg: wrap360(camera.bearingDeg),
    pitchDeg: clamp(camera.pitchDeg, 0, maxPitchDeg(zoom)),
  };
}
