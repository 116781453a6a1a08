import { useServices } from '@/contexts/ServicesContext';
import { coversRoute } from '@/core/api/coverage';
import { formatDistance } from '@/core/format/measures';
import { distanceM, type LatLon } from '@/core/geo/point';
import type { Trip } from '@/core/guidance/state';
import { lineOf } from '@/core/route/line';
import { isSameTrip, MY_LOCATION } from '@/services/planner/plan';

import { useHealth } from './useHealth';
import { useUnits } from './useUnits';

/** From this close, guidance soon brings the user onto the route. */
const WITHIN_REACH_M = 500;
const NOTICE_MS = 8000;

const gapM = (user: LatLon, { origin, route }: Trip): number =>
  lineOf(route).points.reduce(
    (least, point) => Math.min(least, distanceM(user, point)),
    distanceM(user, origin),
  );

/** Start guides someone who is at the route. Anyone else gets the preview, and is told why. */
export function useStartTrip(): (trip: Trip) => Promise<void> {
  const { guidance, location, notices, planner } = useServices();
  const health = useHealth();
  const units = useUnits();

  return async (trip) => {
    const plan = planner.store.getState();
    const user = await location.locate();
    // Finding the position can take a while, and the user may have moved on to something else.
    const stillWanted = isSameTrip(plan, planner.store.getState());
    if (!stillWanted || guidance.status.getState().state !== 'idle') return;
    const awayM = user ? gapM(user, trip) : Infinity;
    // With no position yet, as in a garage, follow mode waits for one.
    const fromHere =
      plan.origin?.source === 'device' && location.store.getState().access === 'granted';
    if (fromHere || awayM <= WITHIN_REACH_M) return guidance.start(trip);

    guidance.preview(trip);
    const why = user
      ? `You're ${formatDistance(awayM, units)} from this route`
      : "Your location isn't available";
    const replan = {
      label: 'Route from here',
      run() {
        guidance.stop();
        planner.setEnd('origin', MY_LOCATION);
      },
    };
    const reachable = user && health && coversRoute(health, trip.mode, [user, trip.destination]);
    notices.show({
      text: `${why}, so this is a preview.`,
      action: reachable ? replan : undefined,
      durationMs: NOTICE_MS,
    });
  };
}
