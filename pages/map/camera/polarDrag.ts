/** MapLibre holds north still, so its drag sticks at a pole. Near one, this rolls the globe over. */
import type { Map as MapLibreMap } from 'maplibre-gl';

import type { Camera } from '@/core/camera/camera';
import { GLOBE_ZOOM } from '@/core/camera/limits';
import { rollGlobe } from '@/core/camera/roll';

import { readCamera } from './mapLibreCamera';

const POLAR_LAT = 72;

export function watchPolarDrag(map: MapLibreMap) {
  let rolled: Camera | null = null;
  let last: PointerEvent | null = null;

  map.getCanvasContainer().addEventListener('pointerdown', (event) => {
    // Stopping keeps the rolled camera, for MapLibre's own gestures to carry on from.
    if (rolled) map.stop();
    rolled = null;
    last = event.isPrimary && event.button === 0 && !event.ctrlKey ? event : null;
  });
  window.addEventListener('pointermove', (event) => {
    if (last?.pointerId !== event.pointerId || !event.buttons) return;
    const drag = { x: event.clientX - last.clientX, y: event.clientY - last.clientY };
    last = event;
    const camera = rolled ?? readCamera(map);
    const isPolar = Math.abs(camera.center.lat) > POLAR_LAT && camera.zoom < GLOBE_ZOOM;
    if (rolled || (isPolar && map.isMoving() && !map.isZooming())) rolled = rollGlobe(camera, drag);
  });
  window.addEventListener('pointerup', () => (last = null));

  return {
    /** The camera to show in place of MapLibre's own, during such a drag. */
    camera: () => rolled,
    end: () => void (rolled = null),
  };
}
