import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import uniqueId from 'lodash/uniqueId';

import { onForegroundChange } from '@/services/foreground';
import type { Release } from '@/services/store';

/** Keeps the screen on until released. Where that is refused, the trip goes on without it. */
export function stayAwake(): Release {
  const tag = uniqueId('trip-');
  const hold = () => activateKeepAwakeAsync(tag).catch(() => undefined);
  let held = hold();
  // A browser drops the lock whenever the page is hidden.
  const stopWatching = onForegroundChange((returned) => {
    if (returned) held = hold();
  });
  return () => {
    stopWatching();
    held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  };
}
