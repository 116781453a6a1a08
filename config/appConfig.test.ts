import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import configure from '@/app.config';
import { colors } from '@/style/tokens';

const KEYS = { GOOGLE_MAPS_ANDROID_KEY: 'android-key', GOOGLE_MAPS_IOS_KEY: 'ios-key' };

/** The native projects' settings, as Expo's own tool works them out. */
async function introspect(settings) {
  const env = {
    PATH: process.env.PATH,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...settings,
  };
  const command = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
  const { stdout } = await promisify(execFile)(process.execPath, command, { env });
  const { android, ios } = JSON.parse(stdout)._internal.modResults;
  const {
    application: [application],
    'uses-permission': permissions,
  } = android.manifest.manifest;
  return {
    text: stdout,
    application,
    permissions: permissions.map(({ $ }) => $),
    plist: ios.infoPlist,
  };
}

function configureWith(settings) {
  jest.replaceProperty(process, 'env', settings);
  try {
    return configure();
  } finally {
    jest.restoreAllMocks();
  }
}

describe('a build with keys and an https backend', () => {
  let native;
  beforeAll(async () => {
    const secrets = { STREET_VIEW_KEY: 'server-secret', STREET_VIEW_SECRET: 'server-secret' };
    native = await introspect({ ...KEYS, ...secrets, BACKEND_URL: 'https://maps.example.org' });
  }, 120_000);

  test('has the Maps keys in its native config, and no server key anywhere', () => {
    expect(native.application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
    expect(native.plist.GMSApiKey).toBe('ios-key');
    expect(native.text).not.toContain('server-secret');
  });

  test('asks only for what it uses', () => {
    const asked = native.permissions.filter((entry) => entry['tools:node'] !== 'remove');
    expect(asked.map((entry) => entry['android:name'].split('.').at(-1)).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
    expect(
      Object.keys(native.plist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription']);
  });

  test('keeps what is saved out of cloud backups', () => {
    expect(native.application.$['android:allowBackup']).toBe('false');
  });

  test('allows no cleartext', () => {
    expect(native.application.$['android:usesCleartextTraffic']).toBe('false');
    expect(native.plist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

test('a build without keys leaves Google out, and can reach an http backend', async () => {
  const { application, plist, text } = await introspect({ BACKEND_URL: 'http://maps.lan:8080' });
  expect(text).not.toMatch(/geo\.API_KEY|GMSApiKey/);
  expect(application.$['android:usesCleartextTraffic']).toBe('true');
  expect(Object.keys(plist.NSAppTransportSecurity.NSExceptionDomains)).toEqual(['maps.lan']);
}, 120_000);

test('the app learns which maps it has, but not the keys', () => {
  const settings = {
    GOOGLE_MAPS_IOS_KEY: ' ios-key ',
    GOOGLE_MAPS_ANDROID_KEY: '',
    GLOBE: 'OFF',
    BACKEND_URL: 'https://example.org/maps/',
  };
  expect(configureWith(settings).extra).toEqual({
    backendUrl: 'https://example.org/maps',
    googleMaps: { android: false, ios: true },
    globe: false,
  });
});

test("Android's icon has the ground that it was drawn for", () => {
  expect(configureWith({}).android.adaptiveIcon.backgroundColor).toBe(colors.accent);
});

test.each([
  [{ BACKEND_URL: '192.168.1.5:8080' }, 'BACKEND_URL must be an address'],
  [{ BACKEND_URL: 'ftp://example.org' }, 'BACKEND_URL must be an address'],
  [{ BACKEND_URL: 'https://me:secret@example.org' }, 'BACKEND_URL must have no password'],
  [{ GOOGLE_MAPS_IOS_KEY: '<your key>' }, 'GOOGLE_MAPS_IOS_KEY must be a key'],
  [{ GLOBE: 'no' }, 'GLOBE must be on or off'],
  [{ GLOBE: 'off' }, 'GLOBE=off needs a Google Maps key'],
])('%j stops the build with a message that names it', (settings, message) => {
  expect(() => configureWith(settings)).toThrow(message);
});
