/** Tells what a hand is doing from how the camera changes, which is all that Google's map reports. */
import { turnDeg } from '@/core/geo/angles';

import type { Camera } from './camera';
import { globeRadiusPx, worldOffset, worldSizePx } from './projection';

export interface Gesture {
  start: Camera;
  /** The camera when zooming last stopped. A pinch shifts the centre too, and that is no pan. */
  panStart: Camera;
  zoomed: boolean;
  tilted: boolean;
  turned: boolean;
  panned: boolean;
}

const ZOOM_SLOP = 0.03;
const TILT_SLOP_DEG = 1;
const PAN_SLOP_PX = 32;
const NORTH_SNAP_DEG = 7;

export const beginGesture = (start: Camera): Gesture => ({
  start,
  panStart: start,
  zoomed: false,
  tilted: false,
  turned: false,
  panned: false,
});

/** Spinning the globe changes the zoom but not its size; panning the flat map does the reverse. */
function hasZoomed(from: Camera, to: Camera): boolean {
  const growth = globeRadiusPx(to.zoom, to.center.lat) / globeRadiusPx(from.zoom, from.center.lat);
  return Math.min(Math.abs(to.zoom - from.zoom), Math.abs(Math.log2(growth))) > ZOOM_SLOP;
}

export function continueGesture(gesture: Gesture, camera: Camera): Gesture {
  const { start } = gesture;
  const zooming = hasZoomed(gesture.panStart, camera);
  const zoomed = gesture.zoomed || zooming;
  const panStart = zooming ? camera : gesture.panStart;
  const { x, y } = worldOffset(panStart.center, camera.center);
  return {
    start,
    panStart,
    zoomed,
    // Zooming out levels the map by itself.
    tilted: !zoomed && Math.abs(camera.pitchDeg - start.pitchDeg) > TILT_SLOP_DEG,
    turned: Math.abs(turnDeg(start.bearingDeg, camera.bearingDeg)) > NORTH_SNAP_DEG,
    panned: gesture.panned || Math.hypot(x, y) * worldSizePx(camera.zoom) > PAN_SLOP_PX,
  };
}

export const snapToNorth = (bearingDeg: number): number =>
  Math.abs(turnDeg(0, bearingDeg)) < NORTH_SNAP_DEG ? 0 : bearingDeg;
