import type { Trip } from '@/core/guidance/state';
import type { TripDraft } from '@/services/storage/types';

/** A trip as it would be saved, with a name to offer. */
export const tripDraft = ({ origin, destination, mode, route }: Trip): TripDraft => ({
  name: `${origin.label} to ${destination.label}`,
  origin,
  destination,
  mode,
  distanceM: route.distanceM,
  durationS: route.durationS,
  polyline: route.polyline,
});
