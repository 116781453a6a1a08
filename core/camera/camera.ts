import type { LatLon } from '@/core/geo/point';

/** One camera type for both map engines. */
export interface Camera {
  /** The point in the middle of the part of the map that nothing covers. */
  center: LatLon;
  /** Google's and OpenStreetMap's scale: the world is 256 · 2^zoom points wide. */
  zoom: number;
  bearingDeg: number;
  pitchDeg: number;
}

export type Edge = 'top' | 'right' | 'bottom' | 'left';
export type Insets = Record<Edge, number>;
