/** Every number that follow mode judges by. */
import type { RoutedMode } from '@/core/model/route';

/** The same in every mode. */
export const RULES = {
  /** Further than this from the route, or back along it, is off it. */
  offRouteM: 50,
  /** How long to be off the route before asking for another, and the pause between tries. */
  rerouteAfterMs: 10_000,
  arrivalM: 30,
  /** With more route left than this, being near the destination is only passing by. */
  passingByM: 150,
  /** Lets in Wi-Fi fixes (65 m on iOS) but not cell-tower or "approximate" ones. */
  coarsestAccuracyM: 80,
  /** Phones claim 3 m that they don't have, and the road's centre line is not our lane. */
  finestAccuracyM: 5,
  /** Assumed for a fix that doesn't say. */
  usualAccuracyM: 10,
  /** Two wild fixes in a row land together now and then; three hardly ever. */
  agreeingFixes: 3,
  /** Below this, a receiver's course is noise. */
  movingMps: 0.8,
  /** Fixes come each second, so this is one missed and a little more. */
  askAgainAfterMs: 2000,
  /** Some platforms report nothing while the phone stands still. */
  askAgainStandingMs: 10_000,
  /** An older fix says nothing about where we are now. */
  silenceMs: 3000,
  /** Beyond this, an estimate from the last speed is worse than none. */
  estimateForMs: 60_000,
} as const;

export interface ModeThresholds {
  /** Faster than this between two fixes is a jump, unless the fixes themselves say so. */
  topSpeedMps: number;
  /** Bounds how far the traveller may have got during a silence. */
  accelerationMps2: number;
  /** How much the course counts in matching: walkers weave and turn on the spot, cars can't. */
  courseWeight: number;
  /** A turn is done this far past it, so that waiting at the junction keeps its instruction. */
  turnDoneM: number;
  /** The marker sits on the line within this. A walker may really be across the square. */
  snapM: number;
  /** Stands in for the speed when timing prompts in slow traffic. */
  usualSpeedMps: number;
  /** The least distance at which to say "In 200 metres…" and then "Turn left". */
  prepareM: number;
  actM: number;
}

export const THRESHOLDS: Record<RoutedMode, ModeThresholds> = {
  drive: {
    topSpeedMps: 60,
    accelerationMps2: 3,
    courseWeight: 4,
    turnDoneM: 6,
    snapM: 30,
    usualSpeedMps: 9,
    prepareM: 200,
    actM: 40,
  },
  bicycle: {
    topSpeedMps: 18,
    accelerationMps2: 1.5,
    courseWeight: 3,
    turnDoneM: 4,
    snapM: 20,
    usualSpeedMps: 4.5,
    prepareM: 100,
    actM: 25,
  },
  walk: {
    topSpeedMps: 6,
    accelerationMps2: 0.6,
    courseWeight: 2,
    turnDoneM: 3,
    snapM: 15,
    usualSpeedMps: 1.4,
    prepareM: 50,
    actM: 15,
  },
};
