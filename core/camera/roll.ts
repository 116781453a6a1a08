import clamp from 'lodash/clamp';

import { toDegrees, wrap360 } from '@/core/geo/angles';
import { bearingDeg, EARTH_RADIUS_M, movePoint } from '@/core/geo/point';

import type { Camera } from './camera';
import { globeRadiusPx, MAX_LAT, type Offset } from './projection';

const radiusPx = (zoom: number, lat: number) => globeRadiusPx(zoom, clamp(lat, -MAX_LAT, MAX_LAT));

/**
 * The globe rolled like a ball under a finger that moved by `drag`. It keeps its size and doesn't
 * twist on the screen, so north swings round as a pole goes by.
 */
export function rollGlobe(camera: Camera, drag: Offset): Camera {
  const { center: from, zoom } = camera;
  const arc = Math.hypot(drag.x, drag.y) / radiusPx(zoom, from.lat);
  if (arc < 1e-6) return camera;
  const setOutDeg = camera.bearingDeg + toDegrees(Math.atan2(-drag.x, drag.y));
  const center = movePoint(from, setOutDeg, arc * EARTH_RADIUS_M);
  const arriveDeg = bearingDeg(center, from) + 180;
  return {
    ...camera,
    center,
    zoom: zoom + Math.log2(radiusPx(zoom, from.lat) / radiusPx(zoom, center.lat)),
    bearingDeg: wrap360(camera.bearingDeg + arriveDeg - setOutDeg),
  };
}
