/** Follow mode's states and events. */
import type { LatLon } from '@/core/geo/point';
import type { Fix } from '@/core/model/fix';
import type { Route, RoutedMode, Waypoint } from '@/core/model/route';

import type { Progress, StepTable } from './progress';
import type { Ground, Tracking } from './tracking';

export interface Trip {
  origin: Waypoint;
  destination: Waypoint;
  mode: RoutedMode;
  route: Route;
}

/** `estimated` carries on from the last speed; `lost` has given that up. */
type Signal = 'searching' | 'good' | 'estimated' | 'lost';

interface Underway {
  /** As planned. After a reroute, `route` is no longer the trip's own. */
  trip: Trip;
  route: Route;
  ground: Ground;
  steps: StepTable;
  tracking: Tracking;
  progress: Progress;
  signal: Signal;
  startedAtMs: number;
  /** Travelled on the routes before this one. */
  earlierM: number;
}

/** A new object means that a route should be fetched. Its reply must carry the same object. */
export interface RerouteRequest {
  from: LatLon;
  headingDeg?: number;
  atMs: number;
}

export type RerouteFailure = 'unreachable' | 'no-route';

export interface Following extends Underway {
  status: 'following';
}

export interface Rerouting extends Underway {
  status: 'rerouting';
  request: RerouteRequest;
  awaitingReply: boolean;
  /** How the last try ended. It stays while the next is under way, so the screen doesn't flicker. */
  failure?: RerouteFailure;
}

export interface Arrived extends Underway {
  status: 'arrived';
  arrivedAtMs: number;
  /** Set when the route ends short of the destination: what is left as the crow flies. */
  shortfall?: { distanceM: number; bearingDeg: number };
}

export type Travelling = Following | Rerouting;
export type GuidanceState = { status: 'idle' } | Travelling | Arrived;

/** Where an interrupted trip was left, and how much of it was done. */
export interface Bookmark {
  alongM?: number;
  earlierM?: number;
  elapsedMs?: number;
}

export type Start = { type: 'start'; trip: Trip; nowMs: number } & Bookmark;

export type GuidanceEvent =
  | Start
  | { type: 'fix'; fix: Fix }
  | { type: 'tick'; nowMs: number }
  | { type: 'rerouted'; request: RerouteRequest; route: Route; nowMs: number }
  | { type: 'rerouteFailed'; request: RerouteRequest; failure: RerouteFailure }
  | { type: 'stop' };

export const IDLE: GuidanceState = { status: 'idle' };

export const isTravelling = (state: GuidanceState): state is Travelling =>
  state.status === 'following' || state.status === 'rerouting';
