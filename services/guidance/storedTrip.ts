/** Keeps the trip under way on the device, so that it can be resumed if the app is killed. */
import { z } from 'zod';

import { formatCoordinates } from '@/core/format/measures';
import { pointOf } from '@/core/geo/point';
import type { Travelling, Trip } from '@/core/guidance/state';
import { routeSchema, TRAVEL_MODES, waypointSchema } from '@/core/model/route';
import type { Storage } from '@/services/storage/types';

/** Close enough to tell the way out from the way back, without wearing the storage. */
const SAVE_EVERY_MS = 15_000;
/** Covers a long stop, but not the next day. */
const OFFER_FOR_MS = 12 * 3_600_000;

const tripSchema = z.object({
  origin: waypointSchema,
  destination: waypointSchema,
  mode: z.enum(TRAVEL_MODES).exclude(['transit']),
  route: routeSchema,
});
const placeSchema = z.object({
  alongM: z.number(),
  earlierM: z.number().optional(),
  elapsedMs: z.number().optional(),
  savedAtMs: z.number(),
});

/** What is left of the trip: after a reroute, that starts where the new route does. */
function currentTrip({ trip, route, ground: { origin } }: Travelling): Trip {
  if (route === trip.route) return trip;
  return { ...trip, route, origin: { ...pointOf(origin), label: formatCoordinates(origin, 4) } };
}

export async function openStoredTrip(storage: Storage) {
  // Two records, since the route is large and seldom changes.
  const [trip, place] = await Promise.all([
    storage.openValue<Trip | null>('trip', tripSchema.nullable(), null),
    storage.openValue('tripPlace', placeSchema, { alongM: 0, savedAtMs: 0 }),
  ]);
  const storedTrip = () => trip.store.getState().value;
  const storedPlace = () => place.store.getState().value;
  const ageMs = () => Math.abs(Date.now() - storedPlace().savedAtMs);

  function forget() {
    if (storedTrip()) trip.set(null);
  }

  if (ageMs() > OFFER_FOR_MS) forget();
  return {
    trip: storedTrip,
    bookmark: storedPlace,
    forget,
    /** `nowMs` is on the trip's own clock. */
    keep(state: Travelling, nowMs: number) {
      const routeChanged = state.route !== storedTrip()?.route;
      if (routeChanged) trip.set(currentTrip(state));
      if (routeChanged || ageMs() >= SAVE_EVERY_MS) {
        place.set({
          alongM: state.tracking.alongM,
          earlierM: state.earlierM,
          elapsedMs: nowMs - state.startedAtMs,
          savedAtMs: Date.now(),
        });
      }
    },
  };
}
