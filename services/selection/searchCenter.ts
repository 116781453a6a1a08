/** Where a search looks: around the user when that is of use, and else around the map's centre. */
import { coversNearby } from '@/core/api/coverage';
import type { Health } from '@/core/api/replies';
import type { Camera } from '@/core/camera/camera';
import { distanceM, type LatLon, pointOf } from '@/core/geo/point';

/** From this zoom in, the map shows one town and its surroundings. */
const TOWN_ZOOM = 9;
const SAME_AREA_M = 50_000;

export interface SearchCenter {
  point: LatLon;
  /** `userUncovered`: the map's centre, because the backend has nothing where the user is. */
  basis: 'user' | 'map' | 'userUncovered';
}

export function nearbyCenter(user: LatLon | null, view: Camera, health?: Health): SearchCenter {
  if (!user) return { point: view.center, basis: 'map' };
  if (health && !coversNearby(health, user)) return { point: view.center, basis: 'userUncovered' };
  return { point: pointOf(user), basis: 'user' };
}

/** Someone who is looking at another town means the streets of that town. */
export function suggestionCenter(user: LatLon | null, view: Camera, health?: Health): SearchCenter {
  const elsewhere = user && view.zoom >= TOWN_ZOOM && distanceM(user, view.center) > SAME_AREA_M;
  return nearbyCenter(elsewhere ? null : user, view, health);
}
