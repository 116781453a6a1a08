/** Which engine draws a view, on a phone that has both. */
import type { Camera } from './camera';
import type { EngineName } from './engine';

/** Google's map stops at about this zoom on a tablet, and a little further out on a phone. */
export const GOOGLE_MIN_ZOOM = 3;

// The gap between these keeps a view at the boundary from flicking between the engines.
export const GLOBE_BELOW_ZOOM = 4;
const GOOGLE_FROM_ZOOM = 4.75;

// Google's map is cut off at 85 degrees.
const GLOBE_BEYOND_LAT = 84;
const GOOGLE_WITHIN_LAT = 83;

export function engineFor({ zoom, center }: Camera, current: EngineName): EngineName {
  const lat = Math.abs(center.lat);
  if (zoom < GLOBE_BELOW_ZOOM || lat > GLOBE_BEYOND_LAT) return 'builtIn';
  if (zoom >= GOOGLE_FROM_ZOOM && lat <= GOOGLE_WITHIN_LAT) return 'google';
  return current;
}

/** Close enough to the boundary for the hidden engine to load the view ahead of its turn. */
export const isNearHandover = ({ zoom }: Camera): boolean =>
  Math.abs(zoom - GLOBE_BELOW_ZOOM) < 2.5;
