import { AppState } from 'react-native';

/** Calls back as the app leaves the screen or returns. A system dialog over it counts as neither. */
export function onForegroundChange(listener: (inForeground: boolean) => void): void {
  AppState.addEventListener('change', (state) => {
    if (state === 'active' || state === 'background') listener(state === 'active');
  });
}
