/**
 * Where along the route are we? The nearest point is no answer where a route loops, crosses
 * itself or doubles back, so several guesses stay alive. Each is a one-dimensional Kalman filter
 * that the speed moves on; a fix branches it onto the segments nearby, and the cheapest branches
 * survive, as in a Viterbi search. Costs are negative log-likelihoods.
 */
import { toRadians } from '@/core/geo/angles';
import type { Line } from '@/core/route/line';
import { type NearSegment, segmentsNear } from '@/core/route/segmentsNear';

import { type Motion, reachM, secondsBetween } from './fixFilter';
import { type ModeThresholds, RULES } from './thresholds';

export interface Guess {
  alongM: number;
  varianceM2: number;
  /** Relative to the best guess. */
  cost: number;
  /** The furthest that this guess has been, to notice going back. */
  furthestM: number;
  /** How much of the way back from there was really travelled, rather than skipped by the guess. */
  backM: number;
  /** From the fix to this place on the route. */
  gapM: number;
  /** The cosine between our course and the route's; 0 without a course. */
  alignment: number;
}

const MAX_GUESSES = 5;
/** A guess this much dearer than the best won't recover. */
const HOPELESS_COST = 14;
/** Guesses closer together than this are the same guess. */
const SAME_PLACE_M = 6;
/** The price of supposing that the speed told us nothing: a cut corner, a turn on the spot. */
const SLIP_COST = 4;
const SLIP_M = 20;
/** How far past the reachable stretch to look, for the error in the guess itself. */
const MARGIN_M = 50;
/** Cosine of 45°: a road crossed at a wider angle is not being followed. */
export const ALIGNED = Math.SQRT1_2;

export const guessAt = (alongM: number): Guess => ({
  alongM,
  varianceM2: SLIP_M ** 2,
  cost: 0,
  furthestM: alongM,
  backM: 0,
  gapM: 0,
  alignment: 0,
});

/** Scores segments against one fix, given what was expected before it. */
function scorer(motion: Motion, limits: ModeThresholds) {
  const { courseDeg, accuracyM, latest } = motion;
  const courseEast = courseDeg === undefined ? 0 : Math.sin(toRadians(courseDeg));
  const courseNorth = courseDeg === undefined ? 0 : Math.cos(toRadians(courseDeg));
  const pullEast = limits.courseWeight * latest.trust * Math.sin(toRadians(latest.courseDeg));
  const pullNorth = limits.courseWeight * latest.trust * Math.cos(toRadians(latest.courseDeg));
  const fixVarianceM2 = accuracyM * accuracyM;

  return (expected: Guess, segment: NearSegment): Guess => {
    const gain = expected.varianceM2 / (expected.varianceM2 + fixVarianceM2);
    const blendedM = expected.alongM + gain * (segment.footM - expected.alongM);
    const alongM = Math.min(Math.max(blendedM, segment.fromM), segment.toM);
    const surpriseM = alongM - expected.alongM;
    const overshootM = alongM - segment.footM;
    const gapM2 = segment.sideM * segment.sideM + overshootM * overshootM;
    const alignment = segment.east * courseEast + segment.north * courseNorth;
    const misfit = (surpriseM * surpriseM) / expected.varianceM2 + gapM2 / fixVarianceM2;
    return {
      alongM,
      varianceM2: gain * fixVarianceM2,
      cost: expected.cost + misfit / 2 - segment.east * pullEast - segment.north * pullNorth,
      furthestM: alignment < 0 ? expected.furthestM : Math.max(expected.furthestM, alongM),
      backM: Math.min(expected.backM, Math.max(0, expected.furthestM - alongM)),
      gapM: Math.sqrt(gapM2),
      alignment,
    };
  };
}

/** The cheapest few that differ, best first. */
function survivors(branches: Guess[]): Guess[] {
  let bestCost = Infinity;
  for (const { cost } of branches) bestCost = Math.min(bestCost, cost);
  const hopeful = branches.filter(({ cost }) => cost - bestCost < HOPELESS_COST);
  const kept: Guess[] = [];
  for (const guess of hopeful.sort((a, b) => a.cost - b.cost)) {
    if (kept.some(({ alongM }) => Math.abs(alongM - guess.alongM) < SAME_PLACE_M)) continue;
    if (kept.push({ ...guess, cost: guess.cost - bestCost }) === MAX_GUESSES) break;
  }
  return kept;
}

/** How far the speeds at both ends of an interval say that we went, and how sure that is. */
function travelBetween(before: Motion, now: Motion, limits: ModeThresholds) {
  const elapsedS = secondsBetween(before, now);
  const fasterMps = Math.max(before.speedMps, now.speedMps);
  // Across a silence, a speed from positions is as the crow flies, and so too slow.
  const cutsCorners = !now.measured && elapsedS * 1000 >= RULES.silenceMs;
  const speedMps = cutsCorners ? fasterMps : (before.speedMps + now.speedMps) / 2;
  const driftMps = now.measured ? 0.7 + 0.1 * speedMps : 2 + 0.5 * speedMps;
  const changeM = (Math.abs(now.speedMps - before.speedMps) * elapsedS) / 2;
  const furthestM = reachM(fasterMps, elapsedS, limits);
  const expectedM = speedMps * elapsedS;
  const unseenM = (furthestM - expectedM) / 4;
  return {
    expectedM,
    furthestM,
    varianceM2: driftMps * driftMps * elapsedS + changeM * changeM + unseenM * unseenM,
  };
}

/** A coarse fix has to be further off before it proves anything. */
const searchRadiusM = ({ accuracyM }: Motion): number =>
  Math.max(RULES.offRouteM, 2 * accuracyM - RULES.offRouteM);

/** Moves the guesses on to a new fix. None is left when it is off their part of the route. */
export function advanceGuesses(
  line: Line,
  guesses: readonly Guess[],
  step: { before: Motion; now: Motion; movedM: number },
  limits: ModeThresholds,
): Guess[] {
  const { before, now, movedM } = step;
  const travel = travelBetween(before, now, limits);
  const behindM = MARGIN_M + movedM;
  const aheadM = MARGIN_M + Math.max(travel.furthestM, 1.5 * movedM);
  let fromM = Infinity;
  let toM = 0;
  for (const { alongM } of guesses) {
    fromM = Math.min(fromM, alongM - behindM);
    toM = Math.max(toM, alongM + aheadM);
  }
  const segments = segmentsNear(line, now, searchRadiusM(now), fromM, toM);
  const score = scorer(now, limits);
  const slipVarianceM2 = (SLIP_M + movedM) ** 2;

  const branches: Guess[] = [];
  guesses.forEach((guess, rank) => {
    const varianceM2 = guess.varianceM2 + travel.varianceM2;
    const backM = guess.backM + travel.expectedM;
    const carried = { ...guess, backM, alongM: guess.alongM + travel.expectedM, varianceM2 };
    const slipped = { ...guess, backM, varianceM2: varianceM2 + slipVarianceM2, cost: SLIP_COST };
    for (const segment of segments) {
      if (segment.toM < guess.alongM - behindM || segment.fromM > guess.alongM + aheadM) continue;
      branches.push(score(carried, segment));
      if (rank === 0) branches.push(score(slipped, segment));
    }
  });
  return survivors(branches);
}

/**
 * Looks over the whole route for places that fit a fix closely and are at least `minAlignment`
 * in line with its course. Between equal fits, the one soonest after `lastM` wins.
 */
export function searchRoute(
  line: Line,
  motion: Motion,
  wanted: { lastM: number; minAlignment: number },
  limits: ModeThresholds,
): Guess[] {
  const score = scorer(motion, limits);
  const radiusM = Math.min(searchRadiusM(motion), limits.snapM + motion.accuracyM);
  const branches = segmentsNear(line, motion, radiusM).map((segment) => {
    const alongM = Math.min(Math.max(segment.footM, segment.fromM), segment.toM);
    const skippedM = alongM - wanted.lastM;
    const cost = Math.log(1 + Math.abs(skippedM) / MARGIN_M) + (skippedM < -MARGIN_M ? 2 : 0);
    return score({ ...guessAt(alongM), cost }, segment);
  });
  return survivors(branches.filter(({ alignment }) => alignment >= wanted.minAlignment));
}
