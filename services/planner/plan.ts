/** The trip being planned, and the rules for its ends. */
import { coversRoute, regionAt } from '@/core/api/coverage';
import type { Health } from '@/core/api/replies';
import { centerOf } from '@/core/geo/bounds';
import { distanceM, type LatLon, pointOf } from '@/core/geo/point';
import type { RoutedMode, TravelMode, Waypoint } from '@/core/model/route';
import type { SavedTrip } from '@/core/model/saved';

export type EndName = 'origin' | 'destination';

export interface RouteEnd {
  label: string;
  /** A `standIn` starts the route in place of a user whom the backend does not cover. */
  source: 'place' | 'device' | 'standIn';
  /** Null until the device has been located. */
  point: LatLon | null;
}

export interface Plan extends Record<EndName, RouteEnd | null> {
  mode: TravelMode;
  /** The line of the route that the user chose. While no route has it, the first is chosen. */
  chosenPolyline: string | null;
  /** The trip that this plan reopened, until the plan is changed. */
  savedTrip: SavedTrip | null;
}

export type CompletePlan = Plan & Record<EndName, RouteEnd & { point: LatLon }>;

export const isComplete = (plan: Plan): plan is CompletePlan =>
  !!plan.origin?.point && !!plan.destination?.point;

const isSameEnd = (a: RouteEnd | null, b: RouteEnd | null): boolean =>
  a === b || (a?.source === 'device' && b?.source === 'device');

/** Whether both ask for the same trip, wherever "My location" has got to meanwhile. */
export const isSameTrip = (a: Plan, b: Plan): boolean =>
  isSameEnd(a.origin, b.origin) &&
  isSameEnd(a.destination, b.destination) &&
  a.mode === b.mode &&
  a.chosenPolyline === b.chosenPolyline;

export const MY_LOCATION: RouteEnd = { label: 'My location', source: 'device', point: null };

export const placeEnd = (place: Waypoint): RouteEnd => ({
  label: place.label,
  source: 'place',
  point: pointOf(place),
});

/** Transit has no coverage of its own, so it goes by that of the walk to the stop. */
export const routedMode = (mode: TravelMode): RoutedMode => (mode === 'transit' ? 'walk' : mode);

export const MAP_CENTRE = 'Map centre';

/** Closer than this to the destination, a stand-in would make no route worth showing. */
const MIN_STAND_IN_M = 400;

/**
 * Somewhere to start from when the user's own position is of no use. The map's centre comes first,
 * but after a search that is the destination itself, so the region's centre is next.
 */
export function standInOrigin(
  health: Health,
  mode: TravelMode,
  destination: LatLon,
  mapCenter?: LatLon,
): Waypoint | undefined {
  const candidates = mapCenter ? [{ label: MAP_CENTRE, ...mapCenter }] : [];
  const region = regionAt(health, destination);
  if (region) {
    candidates.push(
      { label: `Central ${region.name}`, ...region.center },
      { label: region.name, ...centerOf(region.bounds) },
    );
  }
  return candidates.find(
    (start) =>
      distanceM(start, destination) >= MIN_STAND_IN_M &&
      coversRoute(health, routedMode(mode), [start, destination]),
  );
}
