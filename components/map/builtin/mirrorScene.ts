import pickBy from 'lodash/pickBy';

import type { MapScene } from '@/core/map/scene';
import type { Release, Store } from '@/services/store';

/**
 * Sends the whole scene, and from then on only the parts that change, so that a fix never resends
 * the route's line. Changes made together go together, or erasing and redrawing would flicker.
 */
export function mirrorScene(
  store: Store<MapScene>,
  send: (parts: Partial<MapScene>) => void,
): Release {
  let sent: Partial<MapScene> | null = {};

  function flush() {
    const [before, scene] = [sent, store.getState()];
    if (!before) return;
    sent = scene;
    const parts = pickBy(scene, (value, part) => value !== before[part as keyof MapScene]);
    if (Object.keys(parts).length > 0) send(parts);
  }

  flush();
  const unsubscribe = store.subscribe(() => void Promise.resolve().then(flush));
  return () => {
    sent = null;
    unsubscribe();
  };
}
