/** Runs one steady animation at a time, on the clock that the camera's glides use. */
export function createGlide(): (durationMs: number, step: (share: number) => void) => void {
  let frame = 0;
  return (durationMs, step) => {
    cancelAnimationFrame(frame);
    const startMs = performance.now();
    const advance = () => {
      const share = durationMs > 0 ? Math.min(1, (performance.now() - startMs) / durationMs) : 1;
      step(share);
      if (share < 1) frame = requestAnimationFrame(advance);
    };
    advance();
  };
}
