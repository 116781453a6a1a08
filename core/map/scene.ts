/** What is drawn on the map, whichever engine draws it. */
import type { LatLon } from '@/core/geo/point';
import type { MapLayer } from '@/core/model/settings';

export interface MapPin extends LatLon {
  id: string;
  /** A teardrop for a chosen place, a small disc for a result, a ring for a route's start. */
  shape: 'pin' | 'result' | 'origin';
  color: string;
  name: string;
}

export interface RouteLine {
  id: string;
  /** Encoded, 5 decimals. */
  polyline: string;
  chosen: boolean;
}

/** A route's time, or the name of the next street. */
export interface MapLabel extends LatLon {
  id: string;
  text: string;
  /** White on blue, not dark on white. */
  strong: boolean;
}

export interface UserDot extends LatLon {
  accuracyM?: number;
  headingDeg?: number;
}

/** Follow mode's arrow. It glides here from where it was, in step with the camera. */
export interface Traveller extends LatLon {
  bearingDeg: number;
  glideMs: number;
  estimated: boolean;
}

/** An engine redraws only the parts whose value changed, compared by identity. */
export interface MapScene {
  pins: readonly MapPin[];
  routes: readonly RouteLine[];
  labels: readonly MapLabel[];
  /** How much of the chosen route is drawn grey. */
  travelledM: number;
  /** Dashed lines from an off-road start or end to the route. */
  connectors: readonly (readonly [LatLon, LatLon])[];
  /** A stretch of route drawn white, with an arrowhead at its last point. */
  turnArrow: readonly LatLon[] | null;
  /** Hidden while there is a traveller. */
  dot: UserDot | null;
  traveller: Traveller | null;
}

export const EMPTY_SCENE: MapScene = {
  pins: [],
  routes: [],
  labels: [],
  travelledM: 0,
  connectors: [],
  turnArrow: null,
  dot: null,
  traveller: null,
};

export type MapTap =
  { type: 'press' | 'longPress'; point: LatLon } | { type: 'pin' | 'route' | 'label'; id: string };

export interface MapAppearance {
  layer: MapLayer;
  threeD: boolean;
  traffic: boolean;
}
