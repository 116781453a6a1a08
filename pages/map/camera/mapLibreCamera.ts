/** Between the app's camera and MapLibre's. */
import { LngLat, type Map as MapLibreMap } from 'maplibre-gl';

import type { Camera } from '@/core/camera/camera';
import { wrap180, wrap360 } from '@/core/geo/angles';

/** MapLibre's tiles are twice as wide as Google's, so its zoom is one less. */
export const ZOOM_OFFSET = 1;

export function readCamera(map: MapLibreMap): Camera {
  const { lat, lng } = map.getCenter();
  return {
    center: { lat, lon: wrap180(lng) },
    zoom: map.getZoom() + ZOOM_OFFSET,
    bearingDeg: wrap360(map.getBearing()),
    pitchDeg: map.getPitch(),
  };
}

export const toMapLibre = ({ center, zoom, bearingDeg, pitchDeg }: Camera) => ({
  center: new LngLat(center.lon, center.lat),
  zoom: zoom - ZOOM_OFFSET,
  bearing: bearingDeg,
  pitch: pitchDeg,
});
