/** When a trip is over. */
import { bearingDeg, distanceM } from '@/core/geo/point';
import { pointAt } from '@/core/route/line';

import { progressAt } from './progress';
import type { Arrived, Travelling } from './state';
import { RULES } from './thresholds';

/** Further than this from the line, beyond the fix's own error, is no longer on that road. */
const ROAD_WIDTH_M = 20;

/** The arrived state, if the last believed fix ends the trip. */
export function arrive(state: Travelling): Arrived | undefined {
  const { trip, route, ground, steps, tracking, progress, startedAtMs, earlierM } = state;
  const here = tracking.filter.believed;
  if (!here || here.accuracyM > RULES.offRouteM) return undefined;

  const end = pointAt(ground.line, ground.line.lengthM);
  const toDestinationM = distanceM(here, trip.destination);
  const toGoalM = Math.min(toDestinationM, distanceM(here, end));
  if (toGoalM > RULES.arrivalM) return undefined;

  if (progress.remainingM > RULES.passingByM) {
    const leftTheRoad = tracking.onRoute
      ? (tracking.guesses[0]?.gapM ?? 0) > Math.max(toGoalM, ROAD_WIDTH_M + here.accuracyM)
      : (tracking.offRoute?.fixes ?? 0) >= RULES.agreeingFixes;
    if (!leftTheRoad) return undefined;
  }

  const endsShort =
    toDestinationM > RULES.arrivalM && distanceM(end, trip.destination) > RULES.arrivalM;
  return {
    status: 'arrived',
    trip,
    route,
    ground,
    steps,
    tracking,
    progress: progressAt(route, steps, ground.line.lengthM, 0),
    signal: 'good',
    startedAtMs,
    earlierM,
    arrivedAtMs: here.timeMs,
    shortfall: endsShort
      ? { distanceM: toDestinationM, bearingDeg: bearingDeg(here, trip.destination) }
      : undefined,
  };
}
