import type { LatLon } from '@/core/geo/point';

/** One position report. A value that the device did not measure is left out, never 0 or -1. */
export interface Fix extends LatLon {
  /** When it was measured, in milliseconds since 1970. */
  timeMs: number;
  accuracyM?: number;
  speedMps?: number;
  courseDeg?: number;
  altitudeM?: number;
}
