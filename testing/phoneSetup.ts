import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => jest.requireActual('./webView'));
jest.mock('react-native-maps', () => jest.requireActual('./googleMap'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => undefined,
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-location', () => jest.requireActual('./deviceLocation').expoLocation);
jest.mock('expo-sensors', () => jest.requireActual('./deviceLocation').expoSensors);
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => undefined) }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => undefined) }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { LOCATION_SOURCE_SETTINGS: 'android.settings.LOCATION_SOURCE_SETTINGS' },
  startActivityAsync: jest.fn(async () => ({ resultCode: 0 })),
}));
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Heavy: 'heavy' },
  impactAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

// The swipeable row says this under Jest only, where no callback becomes a worklet.
const HARMLESS = /Some of the callbacks in the gesture are worklets/;

let complaints = [];
for (const level of ['error', 'warn']) {
  console[level] = (...parts) => void complaints.push(format(...parts));
}

beforeEach(async () => {
  complaints = [];
  jest.requireActual('./deviceLocation').deviceLocation.reset();
  await jest.requireMock('@react-native-async-storage/async-storage').clear();
});

afterEach(() => {
  expect(complaints.filter((text) => !HARMLESS.test(text))).toEqual([]);
});
