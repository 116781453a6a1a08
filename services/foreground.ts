import { AppState } from 'react-native';

import type { Release } from './store';

/** Calls back as the app leaves the screen or returns. A system dialog over it counts as neither. */
export function onForegroundChange(listener: (inForeground: boolean) => void): Release {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' || state === 'background') listener(state === 'active');
  });
  return () => subscription.remove();
}
