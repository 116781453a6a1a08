import type { Heading } from '@/core/sensors/headingReport';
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

/** What the compass needs from a phone or a browser. */
export interface HeadingDevice {
  hasMagnetometer(): Promise<boolean>;
  /** Needs location permission: without it, Android's watch is silent and iOS's rejects. */
  watch(onHeading: (heading: Heading) => void): Promise<Release>;
}
