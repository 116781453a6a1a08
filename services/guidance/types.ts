import type { Route, RoutedMode, Waypoint } from '@/core/model/route';
import type { Store } from '@/services/store';

export interface Trip {
  route: Route;
  mode: RoutedMode;
  origin: Waypoint;
  destination: Waypoint;
}

export type GuidanceState = 'idle' | 'following' | 'rerouting' | 'arrived';

/** Follow mode. While it is not idle, it owns the scene's route and the Route tab shows it. */
export interface Guidance {
  status: Store<{ state: GuidanceState }>;
  /** Follows the device's position. A sample driving route is previewed instead. */
  start(trip: Trip): void;
  /** Plays the trip with a simulated position. */
  preview(trip: Trip): void;
  stop(): void;
}
