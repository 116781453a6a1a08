/** The settings that were read when the app was built; `app.config.ts` checks and passes them. */
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export interface BuildSettings {
  backendUrl?: string;
  /** Which platforms were given a Maps key. The keys themselves stay in the native config. */
  googleMaps: { android: boolean; ios: boolean };
  globe: boolean;
}

const settings = Constants.expoConfig?.extra as Partial<BuildSettings> | undefined;

/** The web app is served by the backend; a phone can only be told where that is. */
export const backendUrl: string =
  Platform.OS === 'web' ? location.origin : (settings?.backendUrl ?? 'http://localhost:8080');

export const hasGoogleMap: boolean = Platform.select({ ...settings?.googleMaps }) ?? false;

/** The built-in map can be left out only where Google's is there to take its place. */
export const hasBuiltInMap: boolean = !hasGoogleMap || settings?.globe !== false;
