/** The last step of a nearby search, whichever source found the places. */
import type { NearbyRequest } from '@/core/api/requests';
import { distanceM } from '@/core/geo/point';
import { MAX_NEARBY_RESULTS, type PlaceResult } from '@/core/model/place';

import { isStandInName } from './describeTags';
import { namesOverlap } from './samePlace';

/** A bank and its ATM, or a shop mapped both as a point and as a building, are this close. */
const DUPLICATE_REACH_M = 40;

function isDuplicate(a: PlaceResult, b: PlaceResult): boolean {
  if (a.placeRef === b.placeRef) return true;
  if (distanceM(a, b) > DUPLICATE_REACH_M) return false;
  // Nameless neighbours, such as two car parks, are different places; a nameless ATM is its bank's.
  if (isStandInName(a.name) || isStandInName(b.name)) return a.category === 'atms';
  return namesOverlap(a.name, b.name);
}

/** Keeps the nearer one's position, and takes from the other what it lacks. */
function merge(nearer: PlaceResult, other: PlaceResult): PlaceResult {
  const name = isStandInName(nearer.name) ? other.name : nearer.name;
  return { ...other, ...nearer, name, address: nearer.address || other.address };
}

/** The 20 nearest within the radius, nearest first, with distances and without duplicates. */
export function nearestPlaces(
  places: readonly PlaceResult[],
  { center, radiusM }: NearbyRequest,
): PlaceResult[] {
  const byDistance = places
    .map((place) => ({ place, awayM: distanceM(center, place) }))
    .filter(({ awayM }) => awayM <= radiusM)
    .sort((a, b) => a.awayM - b.awayM);

  const nearest: PlaceResult[] = [];
  for (const { place, awayM } of byDistance) {
    const index = nearest.findIndex((kept) => isDuplicate(kept, place));
    const twin = nearest[index];
    if (twin) nearest[index] = merge(twin, place);
    else if (nearest.length === MAX_NEARBY_RESULTS) break;
    else nearest.push({ ...place, distanceM: Math.round(awayM) });
  }
  return nearest;
}
