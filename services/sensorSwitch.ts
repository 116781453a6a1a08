import type { Release } from './store';
import { createTurns } from './turns';

/**
 * Keeps at most one subscription to a sensor. Subscribing takes time, so changes wait their turn,
 * and one that has been overtaken is skipped. Null switches the sensor off.
 */
export function createSensorSwitch<Mode>(
  subscribe: (mode: Mode) => Promise<Release>,
  onFailure: () => void,
) {
  const inTurn = createTurns();
  let wanted: Mode | null = null;
  let running: { mode: Mode; release: Release } | null = null;

  async function catchUp() {
    const mode = wanted;
    if (mode === (running?.mode ?? null)) return;
    running?.release();
    running = null;
    if (mode !== null) running = { mode, release: await subscribe(mode) };
  }

  return (mode: Mode | null): void => {
    wanted = mode;
    inTurn(catchUp).catch(onFailure);
  };
}
