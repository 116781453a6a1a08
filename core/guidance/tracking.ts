/** Notices where the traveller is on one route, or that they have left it. Decides nothing. */
import { distanceM, type LatLon } from '@/core/geo/point';
import type { Fix } from '@/core/model/fix';
import { type Line, pointAt } from '@/core/route/line';

import { filterFix, type FixFilter, isUsable, type Motion } from './fixFilter';
import { advanceGuesses, ALIGNED, type Guess, guessAt, searchRoute } from './matcher';
import { type ModeThresholds, RULES } from './thresholds';

export interface OffRoute {
  sinceMs: number;
  /** Believed fixes off the route. A lone wild one starts the timer but leaves this at 0. */
  fixes: number;
  /** The latest of those in a row that follow some other part of the route. */
  rejoiningFixes: number;
}

export interface Tracking {
  filter: FixFilter;
  guesses: readonly Guess[];
  /** The place to show: the best guess, without its jitter. */
  alongM: number;
  /** Whether the last believed fix was matched to the route. */
  onRoute: boolean;
  offRoute?: OffRoute;
}

/** The route being tracked. */
export interface Ground {
  line: Line;
  /** Where the route was asked from, which may be far from any road. */
  origin: LatLon;
  limits: ModeThresholds;
}

/** Smaller corrections than this aren't worth moving the marker backwards, or while standing. */
const JITTER_M = 8;
/** Cosine of 120°: anything but clearly the wrong way. */
export const NOT_OPPOSED = -0.5;

export const startTracking = (filter: FixFilter, alongM: number): Tracking => ({
  filter,
  guesses: [guessAt(alongM)],
  alongM,
  onRoute: false,
});

/** The straight distance is the sharper test, since a guess lags when we turn round. */
function wentBack(line: Line, { alongM, furthestM, backM }: Guess, motion: Motion): boolean {
  if (furthestM - alongM <= RULES.offRouteM / 2) return false;
  return backM > RULES.offRouteM || distanceM(motion, pointAt(line, furthestM)) > RULES.offRouteM;
}

/** Someone between an off-road origin and the road has not left the route: no better one exists. */
function isJoining({ line, origin }: Ground, alongM: number, point: LatLon): boolean {
  if (alongM > RULES.offRouteM) return false;
  const start = pointAt(line, 0);
  const detourM = distanceM(origin, point) + distanceM(point, start) - distanceM(origin, start);
  return detourM <= 2 * RULES.offRouteM;
}

function settle(tracking: Tracking, filter: FixFilter, guesses: Guess[], best: Guess): Tracking {
  const changeM = best.alongM - tracking.alongM;
  const headsOn = best.alignment > 0.3 || !filter.believed?.measured;
  const isJitter = tracking.onRoute && Math.abs(changeM) < JITTER_M && !(changeM > 0 && headsOn);
  return { filter, guesses, alongM: isJitter ? tracking.alongM : best.alongM, onRoute: true };
}

export function trackFix(tracking: Tracking, fix: Fix, ground: Ground): Tracking {
  const { line, limits } = ground;
  const before = tracking.filter.believed;
  if (!isUsable(fix) || (before && fix.timeMs < before.timeMs)) return tracking;

  const { filter, verdict } = filterFix(tracking.filter, fix, limits);
  const offRoute = tracking.offRoute ?? { sinceMs: fix.timeMs, fixes: 0, rejoiningFixes: 0 };
  const now = filter.believed;
  if (verdict === 'doubted' || !now) return { ...tracking, filter, offRoute };

  const search = (minAlignment: number) =>
    searchRoute(line, now, { lastM: tracking.alongM, minAlignment }, limits);

  let guesses = verdict === 'jump' ? search(NOT_OPPOSED) : [];
  if (guesses.length === 0) {
    const lastSeen = before ?? pointAt(line, tracking.alongM);
    const movedM = verdict === 'steady' ? distanceM(lastSeen, now) : 0;
    guesses = advanceGuesses(
      line,
      tracking.guesses,
      { before: before ?? now, now, movedM },
      limits,
    );
  }
  if (guesses[0] && !wentBack(line, guesses[0], now)) {
    return settle(tracking, filter, guesses, guesses[0]);
  }

  // Anywhere may be right after a silence. Otherwise we saw the traveller leave, and another
  // part of the route counts only once they are seen to follow it.
  const unseen = !before || now.timeMs - before.timeMs > RULES.rerouteAfterMs;
  const elsewhere = search(unseen && offRoute.fixes === 0 ? NOT_OPPOSED : ALIGNED);
  const rejoiningFixes = elsewhere[0] ? offRoute.rejoiningFixes + 1 : 0;
  if (elsewhere[0] && (unseen || rejoiningFixes >= RULES.agreeingFixes)) {
    return settle(tracking, filter, elsewhere, elsewhere[0]);
  }
  return {
    ...tracking,
    filter,
    onRoute: false,
    offRoute: isJoining(ground, tracking.alongM, now)
      ? undefined
      : { sinceMs: offRoute.sinceMs, fixes: offRoute.fixes + 1, rejoiningFixes },
  };
}
