import type { HeadingDevice } from './types';

/** expo-location has no heading feed in a browser. */
export const headingDevice: HeadingDevice = {
  hasMagnetometer: () => Promise.resolve(false),
  watch: () => Promise.resolve(() => undefined),
};
