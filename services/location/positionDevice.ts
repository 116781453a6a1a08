import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';

import { toFix } from '@/core/sensors/positionReport';

import type { LocationAccess, PositionDevice, WatchPurpose } from './types';

// Left to its defaults, Android reports only every 50 to 100 m, and may open a dialog of its own.
const ALWAYS = { distanceInterval: 0, mayShowUserSettingsDialog: false };
const OPTIONS: Record<WatchPurpose, Location.LocationOptions> = {
  browse: { ...ALWAYS, accuracy: Location.Accuracy.High, timeInterval: 2000 },
  navigate: { ...ALWAYS, accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000 },
};

const fixOf = (position: Location.LocationObject | null) =>
  position && toFix(position.coords, position.timestamp);

async function accessOf({ status }: Location.PermissionResponse): Promise<LocationAccess> {
  if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  // Before the permission, since iOS reports that as denied while location is off.
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  return status === Location.PermissionStatus.GRANTED ? 'granted' : 'denied';
}

export const createPositionDevice = (): PositionDevice => ({
  readAccess: () => Location.getForegroundPermissionsAsync().then(accessOf),
  requestAccess: () => Location.requestForegroundPermissionsAsync().then(accessOf),
  onAccessChange(listener) {
    // Location can be switched in Android's quick settings, which take only the focus.
    if (Platform.OS === 'android') AppState.addEventListener('focus', listener);
  },
  readCached: (maxAge) => Location.getLastKnownPositionAsync({ maxAge }).then(fixOf),
  measure: () => Location.getCurrentPositionAsync(OPTIONS.browse).then(fixOf),
  async watch(purpose, onFix, onEnd) {
    const subscription = await Location.watchPositionAsync(
      OPTIONS[purpose],
      (position) => onFix(fixOf(position)),
      onEnd,
    );
    return () => subscription.remove();
  },
  async openSettings(access) {
    if (access === 'off' && Platform.OS === 'android') {
      await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
    } else {
      await openSettings();
    }
    return true;
  },
});
