import { useEffect, useEffectEvent, useState } from 'react';

const FRAME_MS = 16;

/**
 * A value that moves steadily to `target`. It is stepped here because Google's markers can't be
 * animated on iOS, and on Android only with an easing that falls out of step with the camera.
 */
export function useGlide<Value>(
  target: Value,
  durationMs: number,
  blend: (from: Value, to: Value, share: number) => Value,
  stepMs = FRAME_MS,
): Value {
  const [shown, setShown] = useState(target);

  const start = useEffectEvent((to: Value) => {
    if (to === shown) return undefined;
    const startMs = performance.now();
    let shownMs = startMs;
    let frame = requestAnimationFrame(function step() {
      const nowMs = performance.now();
      if (nowMs >= startMs + durationMs) return setShown(to);
      frame = requestAnimationFrame(step);
      if (nowMs - shownMs < stepMs - FRAME_MS) return;
      shownMs = nowMs;
      setShown(blend(shown, to, (nowMs - startMs) / durationMs));
    });
    return () => cancelAnimationFrame(frame);
  });
  useEffect(() => start(target), [target]);

  return shown;
}
