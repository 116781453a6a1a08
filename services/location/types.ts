import type { Fix } from '@/core/model/fix';
import type { Release, Store } from '@/services/store';

/** `off`: the app has permission, but location is switched off on the device. */
export type LocationAccess = 'unasked' | 'granted' | 'denied' | 'off';

export type WatchPurpose = 'browse' | 'navigate';

/** The app's one source of positions. */
export interface LocationSource {
  /** `fix` changes every second: select from it narrowly, or read it when needed. */
  store: Store<{ access: LocationAccess; fix: Fix | null }>;
  /** A recent position, asking for permission on first use. Null when there is none to be had. */
  locate(): Promise<Fix | null>;
  /** Asks the device for a new position, which arrives in the store. */
  refresh(): void;
  /** Keeps fixes coming, whenever there is permission, until released. It never prompts. */
  watch(purpose: WatchPurpose): Release;
  /** Asks for permission again, where the system still allows that. */
  ask(): Promise<void>;
  /** Resolves to false where the app can't open them, as in a browser. */
  openSettings(): Promise<boolean>;
}

export const MEASURE_TIMEOUT_MS = 8000;

/** What the location source needs from a phone or a browser. */
export interface PositionDevice {
  readAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Reports changes that can happen while the app stays in the foreground. */
  onAccessChange(listener: () => void): void;
  /** A position that the system already has, if it is recent enough. */
  readCached(maxAgeMs: number): Promise<Fix | null>;
  /** May never settle, and may answer through a running watch instead. */
  measure(): Promise<Fix | null>;
  /** After `onEnd`, no more fixes come. */
  watch(
    purpose: WatchPurpose,
    onFix: (fix: Fix | null) => void,
    onEnd: () => void,
  ): Promise<Release>;
  openSettings(access: LocationAccess): Promise<boolean>;
}
