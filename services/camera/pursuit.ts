/** Keeps the camera on something that moves: a flight to catch up with it, and glides from then on. */
import { freeSize, type Camera } from '@/core/camera/camera';
import { planFlight } from '@/core/camera/flight';
import { worldOffset, worldSizePx } from '@/core/camera/projection';

import type { Director } from './director';

/** Further than this many screens, a glide would be a blur. */
const MAX_GLIDE_SCREENS = 2;

/** Returns the function to call with each new target. Make a new one for each pursuit. */
export function beginPursuit(director: Director): (target: Camera, glideMs: number) => void {
  let caughtUpAtMs: number | undefined;

  function isFar(target: Camera) {
    const { center, zoom } = director.base();
    const { x, y } = worldOffset(center, target.center);
    const { width, height } = freeSize(director.viewport());
    return Math.hypot(x, y) * worldSizePx(zoom) > MAX_GLIDE_SCREENS * Math.max(width, height);
  }

  return (target, glideMs) => {
    const aim = () => target;
    const nowMs = Date.now();
    if (caughtUpAtMs !== undefined && nowMs + glideMs < caughtUpAtMs) {
      director.reaim(aim, { style: 'reframe' });
    } else if (caughtUpAtMs === undefined || isFar(target)) {
      const flight = planFlight(director.view.getState(), target, director.viewport());
      caughtUpAtMs = nowMs + flight.durationMs;
      director.reaim(aim, { style: 'fly' });
    } else {
      director.reaim(aim, { style: 'glide', durationMs: glideMs });
    }
  };
}
