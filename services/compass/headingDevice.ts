import { watchHeadingAsync } from 'expo-location';
import { Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { Platform } from 'react-native';

import { toHeading } from '@/core/sensors/headingReport';

import type { HeadingDevice } from './types';

export const headingDevice: HeadingDevice = {
  // On iOS, `Magnetometer` answers for device motion, not for the sensor.
  hasMagnetometer: () =>
    (Platform.OS === 'ios' ? MagnetometerUncalibrated : Magnetometer).isAvailableAsync(),
  async watch(onHeading) {
    const subscription = await watchHeadingAsync((report) => onHeading(toHeading(report)));
    return () => subscription.remove();
  },
};
