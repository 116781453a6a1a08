/**
 * Follow mode as `(state, event) -> state`. It has no clock and does nothing itself: the caller
 * sends a tick each second, fetches a route for each new `request`, and asks for a fix whenever
 * `needsFreshFix` says so.
 */
import clamp from 'lodash/clamp';

import { distanceM, type LatLon, pointOf } from '@/core/geo/point';
import type { Route } from '@/core/model/route';
import { lineOf } from '@/core/route/line';

import { arrive } from './arrival';
import { type FixFilter, type Motion, NO_FIXES } from './fixFilter';
import { progressAt, tabulateSteps } from './progress';
import {
  type Following,
  type GuidanceEvent,
  type GuidanceState,
  IDLE,
  isTravelling,
  type Rerouting,
  type Start,
  type Travelling,
} from './state';
import { RULES, THRESHOLDS } from './thresholds';
import { startTracking, trackFix } from './tracking';

function follow(
  journey: Pick<Following, 'trip' | 'startedAtMs' | 'earlierM'>,
  route: Route,
  from: { origin: LatLon; alongM: number; filter: FixFilter },
): Following {
  const limits = THRESHOLDS[journey.trip.mode];
  const line = lineOf(route);
  const steps = tabulateSteps(route);
  const alongM = clamp(from.alongM, 0, line.lengthM);
  return {
    ...journey,
    status: 'following',
    route,
    ground: { line, origin: from.origin, limits },
    steps,
    tracking: startTracking(from.filter, alongM),
    progress: progressAt(route, steps, alongM, limits.turnDoneM),
    signal: from.filter.believed ? 'good' : 'searching',
  };
}

const start = ({ trip, nowMs, alongM = 0, earlierM = 0, elapsedMs = 0 }: Start): Following =>
  follow({ trip, startedAtMs: nowMs - elapsedMs, earlierM }, trip.route, {
    origin: trip.origin,
    alongM,
    filter: NO_FIXES,
  });

/** Shows the tracked place or, during a silence, where the last speed would have taken us. */
function withProgress(state: Travelling, nowMs: number): Travelling {
  const { route, steps, ground, tracking } = state;
  const last = tracking.filter.believed;
  if (!last) return state;
  const silentMs = nowMs - last.timeMs;
  const estimating =
    silentMs >= RULES.silenceMs &&
    tracking.onRoute &&
    last.speedMps >= RULES.movingMps &&
    (tracking.guesses[0]?.alignment ?? 0) >= 0;
  const coastedM = estimating ? (last.speedMps * Math.min(silentMs, RULES.estimateForMs)) / 1e3 : 0;
  const alongM = Math.min(tracking.alongM + coastedM, ground.line.lengthM);
  const heard = estimating ? 'estimated' : 'good';
  const signal = silentMs > RULES.estimateForMs ? 'lost' : heard;
  if (alongM === state.progress.alongM && signal === state.signal) return state;
  return { ...state, signal, progress: progressAt(route, steps, alongM, ground.limits.turnDoneM) };
}

/** A ferry doesn't keep to its charted line, and its passengers can't take another route. */
function isAboard({ route, steps, progress }: Travelling, offForMs: number): boolean {
  const step = route.steps[progress.stepIndex];
  const intoStepM = progress.alongM - (steps.startsM[progress.stepIndex] ?? 0);
  const carried = step?.maneuver === 'ferry' || step?.maneuver === 'train';
  return carried && intoStepM > RULES.offRouteM && offForMs < step.durationS * 1000;
}

function rerouteIsDue(state: Travelling, here: Motion, nowMs: number): boolean {
  if (state.status === 'rerouting') {
    const { request, awaitingReply, failure } = state;
    if (awaitingReply || nowMs - request.atMs < RULES.rerouteAfterMs) return false;
    // The router has answered for this spot, and would only say the same again.
    return failure !== 'no-route' || distanceM(here, request.from) > RULES.offRouteM;
  }
  const { offRoute } = state.tracking;
  if (!offRoute || nowMs - offRoute.sinceMs < RULES.rerouteAfterMs) return false;
  if (isAboard(state, nowMs - offRoute.sinceMs)) return false;
  // Silence confirms nothing: it takes a second fix, and a recent one.
  return offRoute.fixes >= 2 && nowMs - here.timeMs <= RULES.silenceMs;
}

function rejoin({ request, awaitingReply, failure, ...underway }: Rerouting): Following {
  return { ...underway, status: 'following' };
}

function decideOnReroute(state: Travelling, nowMs: number): Travelling {
  const here = state.tracking.filter.believed;
  if (state.status === 'rerouting' && !state.tracking.offRoute) return rejoin(state);
  if (!here || !rerouteIsDue(state, here, nowMs)) return state;
  const request = { from: pointOf(here), headingDeg: here.courseDeg, atMs: nowMs };
  return { ...state, status: 'rerouting', request, awaitingReply: true };
}

function switchRoute(state: Rerouting, route: Route, nowMs: number): GuidanceState {
  const { trip, startedAtMs, request, progress, tracking } = state;
  const earlierM = state.earlierM + state.route.distanceM - progress.remainingM;
  const next = follow({ trip, startedAtMs, earlierM }, route, {
    origin: request.from,
    alongM: 0,
    filter: NO_FIXES,
  });
  // We have moved on while the reply was under way.
  const here = tracking.filter.believed;
  return here ? guide(guide(next, { type: 'fix', fix: here }), { type: 'tick', nowMs }) : next;
}

export function guide(state: GuidanceState, event: GuidanceEvent): GuidanceState {
  if (event.type === 'start') return start(event);
  if (event.type === 'stop') return IDLE;
  if (!isTravelling(state)) return state;

  switch (event.type) {
    case 'fix': {
      const { fix } = event;
      const tracking = trackFix(state.tracking, fix, state.ground);
      if (tracking === state.tracking) return state;
      const moved = withProgress({ ...state, tracking }, fix.timeMs);
      const believed = tracking.filter.doubted.length === 0;
      return (believed ? arrive(moved) : undefined) ?? decideOnReroute(moved, fix.timeMs);
    }
    case 'tick':
      return decideOnReroute(withProgress(state, event.nowMs), event.nowMs);
    case 'rerouted':
    case 'rerouteFailed':
      if (state.status !== 'rerouting' || state.request !== event.request) return state;
      if (event.type === 'rerouted') return switchRoute(state, event.route, event.nowMs);
      return { ...state, awaitingReply: false, failure: event.failure };
  }
}

/** True when fixes have stopped coming and it matters where we are. */
export function needsFreshFix(state: GuidanceState, nowMs: number): boolean {
  if (!isTravelling(state)) return false;
  const { believed, doubted } = state.tracking.filter;
  const last = doubted[doubted.length - 1] ?? believed;
  const settled = !state.tracking.offRoute && believed && believed.speedMps < RULES.movingMps;
  const patienceMs = settled ? RULES.askAgainStandingMs : RULES.askAgainAfterMs;
  return nowMs - (last?.timeMs ?? state.startedAtMs) >= patienceMs;
}
