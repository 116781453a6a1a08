/** The native app's configuration, from the settings that are read when it is built. */
import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import type { BuildSettings } from './config/build';

const APP_ID = 'org.worldmapviewer.app';
/** `colors.accent`, which the icon is drawn for. Expo can't load other TypeScript from here. */
const ICON_GROUND = '#0066D6';

/** An empty line in `.env` means the same as none. */
const optional = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((text) => (typeof text === 'string' && text.trim()) || undefined, schema.optional());

const mapsKey = optional(z.string().regex(/^[\w-]+$/, 'must be a key of letters, digits, - and _'));

// Only these are read. Everything here ships inside the app, so no server key may join them.
const settingsSchema = z.object({
  BACKEND_URL: optional(
    z
      .url({ protocol: /^https?$/, error: 'must be an address such as https://maps.example.org' })
      .regex(/^[^@?#]*$/, 'must have no password, query or fragment'),
  ),
  GOOGLE_MAPS_ANDROID_KEY: mapsKey,
  GOOGLE_MAPS_IOS_KEY: mapsKey,
  GLOBE: optional(
    z
      .string()
      .toLowerCase()
      .pipe(z.enum(['on', 'off'], 'must be on or off')),
  ),
});

function readSettings() {
  const { data, error } = settingsSchema.safeParse(process.env);
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'),
    );
  }
  if (data.GLOBE === 'off' && !data.GOOGLE_MAPS_ANDROID_KEY && !data.GOOGLE_MAPS_IOS_KEY) {
    throw new Error('GLOBE=off needs a Google Maps key, or the app would have no map.');
  }
  return data;
}

export default function configure(): ExpoConfig {
  const settings = readSettings();
  const backend = settings.BACKEND_URL ? new URL(settings.BACKEND_URL) : undefined;
  const cleartext = backend?.protocol === 'http:';
  const extra: BuildSettings = {
    backendUrl: backend?.href.replace(/\/+$/, ''),
    googleMaps: {
      android: !!settings.GOOGLE_MAPS_ANDROID_KEY,
      ios: !!settings.GOOGLE_MAPS_IOS_KEY,
    },
    globe: settings.GLOBE !== 'off',
  };

  return {
    name: 'World Map Viewer',
    slug: 'world-map-viewer',
    version: '0.1.0',
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    extra,
    ios: {
      bundleIdentifier: APP_ID,
      infoPlist: {
        NSLocalNetworkUsageDescription:
          'Search, routes and street maps can come from a server on your own network.',
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: true,
          ...(cleartext && {
            NSExceptionDomains: {
              [backend.hostname]: { NSExceptionAllowsInsecureHTTPLoads: true },
            },
          }),
        },
      },
    },
    android: {
      package: APP_ID,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ICON_GROUND },
      // Android would copy saved places and searches to the user's Google account. iOS doesn't.
      allowBackup: false,
      // Expo's template, expo-network and expo-sensors ask for these; the app uses none of them.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.ACTIVITY_RECOGNITION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    web: { favicon: './assets/favicon.png', output: 'single' },
    plugins: [
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: settings.GOOGLE_MAPS_IOS_KEY,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Your position is shown on the map, and used for nearby places and directions.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-sensors', { motionPermission: false }],
      ['expo-build-properties', { android: { usesCleartextTraffic: cleartext } }],
    ],
  };
}
