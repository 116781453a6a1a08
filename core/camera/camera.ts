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

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

export interface Size {
  width: number;
  height: number;
}

/** The map's size in points, and how much of each edge the camera keeps clear of. */
export interface Viewport extends Size {
  padding: Insets;
}

/** The size of the part of the map inside the padding. */
export const freeSize = ({ width, height, padding }: Viewport): Size => ({
  width: Math.max(1, width - padding.left - padding.right),
  height: Math.max(1, height - padding.top - padding.bottom),
});
