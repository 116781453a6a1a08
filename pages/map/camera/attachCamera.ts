/** The built-in map's camera: its gestures, its limits, and the pilot that flies it. */
import clamp from 'lodash/clamp';
import { LngLat, type Map as MapLibreMap } from 'maplibre-gl';

import type { CameraCommand, CameraEvent } from '@/core/camera/engine';
import { MAX_PITCH_DEG, MAX_ZOOM, maxPitchDeg, minZoom } from '@/core/camera/limits';
import { createPilot, type Pilot } from '@/core/camera/pilot';
import { MAX_LAT } from '@/core/camera/projection';

import { readCamera, toMapLibre, ZOOM_OFFSET } from './mapLibreCamera';
import { watchPolarDrag } from './polarDrag';

function reportFingers(map: MapLibreMap, pilot: Pilot) {
  const surface = map.getCanvasContainer();
  const lift = ({ touches }: TouchEvent) => touches.length === 0 && pilot.fingersUp();
  surface.addEventListener('touchstart', () => pilot.fingerDown(), { passive: true });
  surface.addEventListener('mousedown', () => pilot.fingerDown());
  window.addEventListener('touchend', lift);
  window.addEventListener('touchcancel', lift);
  window.addEventListener('mouseup', () => pilot.fingersUp());
  window.addEventListener('blur', () => pilot.fingersUp());
}

/** Returns the handler of the app's commands. The map stays hidden until the first of them. */
export function attachCamera(
  map: MapLibreMap,
  emit: (event: CameraEvent) => void,
): (command: CameraCommand) => void {
  const container = map.getContainer();
  const size = () => ({ width: container.clientWidth || 1, height: container.clientHeight || 1 });
  const polarDrag = watchPolarDrag(map);
  let byHand = false;

  function endGesture() {
    byHand = false;
    polarDrag.end();
  }

  const pilot = createPilot({
    size,
    emit,
    nowMs: () => performance.now(),
    requestFrame: (step) => requestAnimationFrame(step),
    draw(camera, padding) {
      endGesture();
      map.jumpTo({ ...toMapLibre(camera), padding });
      map.getCanvas().style.opacity = '1';
    },
    takeOver() {
      if (!byHand) return;
      byHand = false;
      map.stop();
      endGesture();
    },
  });

  map.getCanvas().style.opacity = '0';
  map.boxZoom.disable();
  map.setMaxPitch(MAX_PITCH_DEG);
  map.setTransformConstrain(({ lng, lat }, zoom) => {
    const center = new LngLat(lng, clamp(lat, -MAX_LAT, MAX_LAT));
    const floor = minZoom(center.lat, { ...size(), padding: pilot.padding() });
    return { center, zoom: clamp(zoom + ZOOM_OFFSET, floor, MAX_ZOOM) - ZOOM_OFFSET };
  });
  map.setTransformCameraUpdate(({ zoom, pitch }) => {
    const rolled = polarDrag.camera();
    return rolled
      ? toMapLibre(rolled)
      : { pitch: Math.min(pitch, maxPitchDeg(zoom + ZOOM_OFFSET)) };
  });

  reportFingers(map, pilot);
  map.on('movestart', ({ originalEvent }) => {
    if (!originalEvent) return;
    byHand = true;
    pilot.handMoved(readCamera(map));
  });
  map.on('move', () => byHand && pilot.handMoved(readCamera(map)));
  // The snap to north starts right after the gesture's end, and is still part of the gesture.
  map.on('moveend', () =>
    queueMicrotask(() => {
      if (!byHand || map.isMoving()) return;
      endGesture();
      pilot.handRested();
    }),
  );

  map.on('resize', () => pilot.correct(readCamera(map)));

  emit({ type: 'ready' });
  return (command) => pilot.obey(command);
}
