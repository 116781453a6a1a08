import type { GuidanceState, Trip } from '@/core/guidance/state';
import type { Store } from '@/services/store';

interface Preview {
  /** A whole multiple of real time. */
  speed: number;
  paused: boolean;
  /** Start was asked for, on a route that is not fit to guide a real car. */
  inPlaceOfStart: boolean;
}

export interface GuidanceStatus {
  state: GuidanceState['status'];
  /** Set while the position is simulated. */
  preview: Preview | null;
  /** What the camera was last asked to show. A finger may have moved it since. */
  showing: 'traveller' | 'overview' | 'step';
  /** The trip that was under way when the app was last closed. */
  interrupted: Trip | null;
}

export interface GuidancePreferences {
  muted: boolean;
  northUp: boolean;
}

/** Follow mode. While it is not idle, it owns the scene's route and the Route tab shows it. */
export interface Guidance {
  /** Changes a few times in a trip. */
  status: Store<GuidanceStatus>;
  /** Changes with every fix: select from it narrowly. */
  live: Store<GuidanceState>;
  preferences: Store<{ value: GuidancePreferences }>;

  /** Follows the device's position. A sample driving route is previewed instead. */
  start(trip: Trip): void;
  /** Plays the trip with a simulated position. */
  preview(trip: Trip): void;
  /** Takes up the interrupted trip where it was left. */
  resume(): void;
  /** Also forgets the interrupted trip. */
  stop(): void;

  adjustPreview(changes: Partial<Preview>): void;
  prefer(changes: Partial<GuidancePreferences>): void;
  showTraveller(): void;
  showOverview(): void;
  showStep(stepIndex: number): void;
}
