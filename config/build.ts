/** The settings that were read when the app was built; `app.config.ts` checks and passes them. */
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';

export interface BuildSettings {
  backendUrl?: string;
  /** Which platforms were given a Maps key. The keys themselves stay in the native config. */
  googleMaps: { android: boolean; ios: boolean };
  globe: boolean;
}

const settings = Constants.expoConfig?.extra as Partial<BuildSettings> | undefined;

/** Without a setting, the web app calls the backend that served it, and a simulator its host. */
export const backendUrl: string =
  settings?.backendUrl ?? (Platform.OS === 'web' ? location.origin : 'http://localhost:8080');

/** Expo Go was not built with our key, and would show a blank map. */
export const hasGoogleMap: boolean =
  Constants.executionEnvironment !== ExecutionEnvironment.StoreClient &&
  (Platform.select({ ...settings?.googleMaps }) ?? false);

/** The built-in map can be left out only where Google's is there to take its place. */
export const hasBuiltInMap: boolean = !hasGoogleMap || settings?.globe !== false;
