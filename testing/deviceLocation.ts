/**
 * A stand-in for the phone's location and compass, behind expo-location and expo-sensors.
 * It follows the libraries' sources: Android's heading watch is silent without permission and
 * has one listener, iOS's rejects, and each marks a missing value its own way.
 */
import { AppState, Platform } from 'react-native';

const MISSING = {
  android: { altitude: 0, altitudeAccuracy: 0, heading: 0, speed: 0 },
  ios: { altitude: 0, altitudeAccuracy: -1, heading: -1, speed: -1 },
}[Platform.OS];

const initialState = () => ({
  /** 'undetermined', 'granted' or 'denied'. */
  permission: 'undetermined',
  /** What the user picks when asked. */
  answer: 'granted',
  servicesEnabled: true,
  hasMagnetometer: true,
  promptCount: 0,
  /** Without a signal, a request for the position, or a new watch, gets the last fix as it was. */
  hasSignal: true,
  position: null,
  positionWatches: new Set(),
  headingWatches: new Set(),
  appListeners: new Set(),
});

export const deviceLocation = {
  ...initialState(),

  /** A fresh install that stands at `fix`, if given. Call it before each test. */
  reset(fix = { lat: 48.8584, lon: 2.2945 }) {
    Object.assign(deviceLocation, initialState());
    if (fix) deviceLocation.emitFix(fix);
    AppState.addEventListener = (type, listener) => {
      const entry = { type, listener };
      deviceLocation.appListeners.add(entry);
      return { remove: () => deviceLocation.appListeners.delete(entry) };
    };
  },

  /** As if set earlier, or in the system's settings. A running app sees it on `setAppState`. */
  grant: () => void Object.assign(deviceLocation, { permission: 'granted', answer: 'granted' }),
  deny: () => void Object.assign(deviceLocation, { permission: 'denied', answer: 'denied' }),

  /** Takes a Fix's fields. Those left out get the platform's marker for "missing". */
  emitFix({ lat, lon, accuracyM = 5, speedMps, courseDeg, altitudeM, timeMs = Date.now() }) {
    const coords = {
      latitude: lat,
      longitude: lon,
      accuracy: accuracyM,
      speed: speedMps ?? MISSING.speed,
      heading: courseDeg ?? MISSING.heading,
      altitude: altitudeM ?? MISSING.altitude,
      altitudeAccuracy: altitudeM === undefined ? MISSING.altitudeAccuracy : 3,
    };
    deviceLocation.position = { coords, timestamp: timeMs };
    [...deviceLocation.positionWatches].forEach(({ onFix }) => onFix(deviceLocation.position));
  },

  emitHeading(magHeading, trueHeading = magHeading, accuracy = 3) {
    [...deviceLocation.headingWatches].forEach((watch) =>
      watch.onHeading({ magHeading, trueHeading, accuracy }),
    );
  },

  /** Ends the position watches with an error, as iOS does. */
  failWatches() {
    const watches = [...deviceLocation.positionWatches];
    deviceLocation.positionWatches.clear();
    watches.forEach(({ onError }) => onError?.('kCLErrorDomain error 0'));
  },

  /** 'active' or 'background'. */
  setAppState(state) {
    AppState.currentState = state;
    [...deviceLocation.appListeners]
      .filter(({ type }) => type === 'change')
      .forEach(({ listener }) => listener(state));
  },
};

const isAllowed = () => deviceLocation.permission === 'granted' && deviceLocation.servicesEnabled;

function requireAccess() {
  if (!isAllowed()) throw new Error('Not authorized to use location services');
}

const permissionReply = () => ({
  status: deviceLocation.permission,
  granted: deviceLocation.permission === 'granted',
});

function positionNow() {
  const { position, hasSignal } = deviceLocation;
  return position && hasSignal ? { ...position, timestamp: Date.now() } : position;
}

function subscribe(watches, watch) {
  watches.add(watch);
  return { remove: () => watches.delete(watch) };
}

export const expoLocation = {
  Accuracy: { Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 },
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' },
  hasServicesEnabledAsync: async () => deviceLocation.servicesEnabled,
  getForegroundPermissionsAsync: async () => permissionReply(),
  async requestForegroundPermissionsAsync() {
    if (deviceLocation.permission === 'undetermined') {
      deviceLocation.promptCount += 1;
      deviceLocation.permission = deviceLocation.answer;
    }
    return permissionReply();
  },
  async getLastKnownPositionAsync({ maxAge }) {
    requireAccess();
    const { position } = deviceLocation;
    return position && Date.now() - position.timestamp <= maxAge ? position : null;
  },
  async getCurrentPositionAsync() {
    requireAccess();
    return positionNow() ?? new Promise(() => {});
  },
  async watchPositionAsync(options, onFix, onError) {
    requireAccess();
    if (deviceLocation.position) onFix(positionNow());
    return subscribe(deviceLocation.positionWatches, { options, onFix, onError });
  },
  async watchHeadingAsync(onHeading) {
    if (Platform.OS === 'ios') requireAccess();
    else deviceLocation.headingWatches.clear();
    const fires = isAllowed() && deviceLocation.hasMagnetometer;
    return subscribe(fires ? deviceLocation.headingWatches : new Set(), { onHeading });
  },
};

export const expoSensors = {
  // On iOS this one reports device motion, which every iPhone has.
  Magnetometer: {
    isAvailableAsync: async () => Platform.OS === 'ios' || deviceLocation.hasMagnetometer,
  },
  MagnetometerUncalibrated: { isAvailableAsync: async () => deviceLocation.hasMagnetometer },
};
