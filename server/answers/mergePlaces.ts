import partition from 'lodash/partition';
import zip from 'lodash/zip';

import { contains } from '@/core/geo/bounds';
import { distanceM } from '@/core/geo/point';
import type { PlaceResult } from '@/core/model/place';
import { foldedWords } from '@/core/search/fold';
import { couldBeSamePlace, isSamePlace } from '@/server/places/samePlace';

const MAX_RESULTS = 20;
const SAME_SPOT_M = 200;

/** Regions refer to places by OpenStreetMap object; the world index doesn't. */
const isFromRegion = ({ placeRef }: PlaceResult) => /^(node|way|relation)\//.test(placeRef);

/** The online version replaces the world index's, but for the framing: Nominatim's France spans oceans. */
const betterOf = (ours: PlaceResult, theirs: PlaceResult): PlaceResult =>
  isFromRegion(ours) ? ours : { ...theirs, kind: ours.kind, bounds: ours.bounds ?? theirs.bounds };

/**
 * Nominatim names places in the user's language and the world index in English. Two best matches
 * for one text, of one sort and on one spot, are the same place: "München" and "Munich".
 */
function isTranslation(ours: PlaceResult, theirs: PlaceResult): boolean {
  if (isFromRegion(ours) || !couldBeSamePlace(ours, theirs)) return false;
  const holdsOurs = theirs.bounds && contains(theirs.bounds, ours);
  const holdsTheirs = !ours.bounds || contains(ours.bounds, theirs);
  return (holdsOurs && holdsTheirs) || distanceM(ours, theirs) <= SAME_SPOT_M;
}

function withBestTranslated(local: PlaceResult[], theirBest?: PlaceResult): PlaceResult[] {
  const [ourBest, ...rest] = local;
  if (!ourBest || !theirBest || local.some((place) => isSamePlace(place, theirBest))) return local;
  return isTranslation(ourBest, theirBest) ? [betterOf(ourBest, theirBest), ...rest] : local;
}

/**
 * One list from two rankings that can't be compared. Local places that hold every typed word take
 * turns with the online ones, so that each source's best is at the top; local guesses follow.
 */
export function mergePlaces(
  text: string,
  local: PlaceResult[],
  online: PlaceResult[],
): PlaceResult[] {
  const typed = foldedWords(text);
  const ourPlaces = withBestTranslated(local, online[0]);
  const [exact, guesses] = partition(ourPlaces, ({ name, address }) => {
    const words = foldedWords(`${name} ${address}`);
    return typed.every((word) => words.includes(word));
  });

  const merged: PlaceResult[] = [];
  for (const place of [...zip(exact, online).flat(), ...guesses]) {
    if (!place) continue;
    const versionIn = (places: PlaceResult[]) =>
      places.includes(place) ? place : places.find((other) => isSamePlace(other, place));
    const [ours, theirs] = [versionIn(ourPlaces), versionIn(online)];
    const best = ours && theirs ? betterOf(ours, theirs) : place;
    if (!merged.some((kept) => isSamePlace(kept, best))) merged.push(best);
  }
  return merged.slice(0, MAX_RESULTS);
}
