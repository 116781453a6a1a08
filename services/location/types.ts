import type { Fix } from '@/core/model/fix';
import type { Release, Store } from '@/services/store';

/** `off`: the app has permission, but location is switched off on the device. */
export type LocationAccess = 'unasked' | 'granted' | 'denied' | 'off';

/** The app's one source of positions. */
export interface LocationSource {
  /** `fix` changes every second: select from it narrowly, or read it when needed. */
  store: Store<{ access: LocationAccess; fix: Fix | null }>;
  /** A recent position, asking for permission on first use. Null when there is none to be had. */
  locate(): Promise<Fix | null>;
  /** Asks the device for a new position, which arrives in the store. */
  refresh(): void;
  /** Keeps fixes coming, whenever there is permission, until released. It never prompts. */
  watch(purpose: 'browse' | 'navigate'): Release;
  openSettings(): void;
}
