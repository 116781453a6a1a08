/** Decides which fixes to believe, knowing nothing of the route, and works out how we move. */
import { bearingDeg, blendPoints, distanceM, type LatLon } from '@/core/geo/point';
import type { Fix } from '@/core/model/fix';

import { type ModeThresholds, RULES } from './thresholds';

/** A believed fix with its gaps filled. */
export interface Motion extends LatLon {
  timeMs: number;
  accuracyM: number;
  speedMps: number;
  /** Absent while standing. */
  courseDeg?: number;
  /** Whether the speed is the receiver's own, which is far better than one from positions. */
  measured: boolean;
  /**
   * The way we are moving at this very fix, and how far to trust that, from 0 to 1. A `courseDeg`
   * worked out from positions is steadier, but still points the old way well past a hairpin.
   */
  latest: { courseDeg: number; trust: number };
}

export interface FixFilter {
  believed?: Motion;
  /** The speed that the last two believed positions imply, whatever the receiver said. */
  paceMps: number;
  /** Speed and course are worked out from here when the receiver gives none. */
  anchor?: Fix;
  /** Where the receiver's speed fell to 0, for as long as the positions bear that out. */
  stoppedAt?: Fix;
  /** The latest fixes in a row that can't be reached from the believed one. */
  doubted: readonly Fix[];
}

export const NO_FIXES: FixFilter = { paceMps: 0, doubted: [] };

/** How far consecutive fixes scatter beyond their stated accuracy. */
const SCATTER_M = 25;
/** Fixes that are delivered in a burst would otherwise imply any speed. */
const SHORTEST_INTERVAL_S = 0.1;
/** A move of this many times the accuracy stands out from the noise. */
const CLEAR_MOVE = 1.5;
/** Successive fixes share most of their error, so their hop is surer than either of them. */
const CLEAR_HOP = 0.6;

const accuracyOf = (fix: Fix): number =>
  Math.max(RULES.finestAccuracyM, fix.accuracyM ?? RULES.usualAccuracyM);

export const secondsBetween = (from: { timeMs: number }, to: { timeMs: number }): number =>
  Math.max(SHORTEST_INTERVAL_S, (to.timeMs - from.timeMs) / 1000);

export const isUsable = (fix: Fix): boolean =>
  Number.isFinite(fix.lat + fix.lon) && accuracyOf(fix) <= RULES.coarsestAccuracyM;

/** The furthest that someone last seen at `speedMps` may have gone. */
export function reachM(speedMps: number, elapsedS: number, limits: ModeThresholds): number {
  const fastestMps = Math.min(
    speedMps + (limits.accelerationMps2 * elapsedS) / 2,
    limits.topSpeedMps,
  );
  return Math.max(fastestMps, 1.3 * speedMps) * elapsedS;
}

function canReach(from: Fix, to: Fix, paceMps: number, limits: ModeThresholds): boolean {
  const speedMps = Math.max(paceMps, from.speedMps ?? 0, to.speedMps || limits.usualSpeedMps);
  const scatterM = SCATTER_M + Math.max(accuracyOf(from), accuracyOf(to));
  return distanceM(from, to) <= scatterM + reachM(speedMps, secondsBetween(from, to), limits);
}

/** Whether the fixes follow on from each other, or at least lie evenly along one track. */
function agree([first, middle, last]: readonly Fix[], limits: ModeThresholds): boolean {
  if (!first || !middle || !last) return false;
  if (canReach(first, middle, 0, limits) && canReach(middle, last, 0, limits)) return true;
  return distanceM(middle, blendPoints(first, last, 0.5)) <= distanceM(first, last) / 5;
}

/** Speed and course from positions, over a stretch long enough to stand out from the noise. */
function inferMotion(anchor: Fix, fix: Fix, previous: Motion | undefined) {
  const stretchM = CLEAR_MOVE * accuracyOf(fix);
  const movedM = distanceM(anchor, fix);
  const elapsedS = secondsBetween(anchor, fix);
  if (movedM >= stretchM) {
    // It trails half a stretch behind. Set on a fix, it would turn that one's error into speed.
    const share = 1 - stretchM / 2 / movedM;
    const timeMs = anchor.timeMs + share * (fix.timeMs - anchor.timeMs);
    return {
      anchor: { ...blendPoints(anchor, fix, share), timeMs },
      speedMps: movedM / elapsedS,
      courseDeg: bearingDeg(anchor, fix),
    };
  }
  return {
    anchor: stretchM / elapsedS < RULES.movingMps ? fix : anchor,
    speedMps: Math.min(previous?.speedMps ?? 0, stretchM / elapsedS),
    courseDeg: previous?.courseDeg,
  };
}

/** The direction of the last hop. It says less when short, and over a longer time, which hides bends. */
function hopCourse(before: Fix, fix: Fix, speedMps: number): Motion['latest'] {
  const elapsedS = secondsBetween(before, fix);
  const clarity =
    (distanceM(before, fix) * speedMps * elapsedS) / (CLEAR_HOP * accuracyOf(fix)) ** 2;
  return {
    courseDeg: bearingDeg(before, fix),
    trust: Math.min(1, clarity) / Math.max(1, elapsedS),
  };
}

/** Android reports 0 for a speed or a course that it did not measure, as on every network fix. */
function readingsOf(fix: Fix, { believed, stoppedAt }: FixFilter) {
  const courseDeg = fix.courseDeg || undefined;
  if (fix.speedMps !== 0) return { speedMps: fix.speedMps, courseDeg };
  const stop = believed?.measured ? (stoppedAt ?? fix) : undefined;
  const stands = stop && distanceM(stop, fix) < CLEAR_MOVE * accuracyOf(fix);
  return stands ? { speedMps: 0, stoppedAt: stop } : {};
}

function believe(fix: Fix, before: Fix, from: FixFilter, limits: ModeThresholds): FixFilter {
  const read = readingsOf(fix, from);
  const complete = read.speedMps !== undefined && read.courseDeg !== undefined;
  const inferred = complete ? undefined : inferMotion(from.anchor ?? fix, fix, from.believed);
  const speedMps = read.speedMps ?? Math.min(inferred?.speedMps ?? 0, limits.topSpeedMps);
  const moving = speedMps >= RULES.movingMps;
  return {
    believed: {
      lat: fix.lat,
      lon: fix.lon,
      timeMs: fix.timeMs,
      accuracyM: accuracyOf(fix),
      speedMps,
      courseDeg: moving ? (read.courseDeg ?? inferred?.courseDeg) : undefined,
      measured: read.speedMps !== undefined,
      latest:
        read.courseDeg === undefined
          ? hopCourse(before, fix, speedMps)
          : { courseDeg: read.courseDeg, trust: moving ? 1 : 0 },
    },
    paceMps: distanceM(before, fix) / secondsBetween(before, fix),
    anchor: inferred?.anchor ?? fix,
    stoppedAt: read.stoppedAt,
    doubted: [],
  };
}

/** `jump` is a believed fix that doesn't follow on from the one believed before it. */
export function filterFix(
  filter: FixFilter,
  fix: Fix,
  limits: ModeThresholds,
): { filter: FixFilter; verdict: 'steady' | 'jump' | 'doubted' } {
  const { believed } = filter;
  if (!believed || canReach(believed, fix, filter.paceMps, limits)) {
    return { filter: believe(fix, believed ?? fix, filter, limits), verdict: 'steady' };
  }
  const doubted = [...filter.doubted, fix].slice(-RULES.agreeingFixes);
  if (!agree(doubted, limits)) return { filter: { ...filter, doubted }, verdict: 'doubted' };
  const afresh = { ...NO_FIXES, anchor: doubted[0] };
  return { filter: believe(fix, doubted[1] ?? fix, afresh, limits), verdict: 'jump' };
}
