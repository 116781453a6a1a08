import type { Release, Store } from '@/services/store';

export interface CompassState {
  status: 'waiting' | 'reading' | 'needsPermission' | 'unsupported';
  headingMagDeg?: number;
  headingTrueDeg?: number;
  needsCalibration: boolean;
}

export interface Compass {
  store: Store<CompassState>;
  /** Keeps the sensor running until released. It never prompts. */
  watch(): Release;
}
