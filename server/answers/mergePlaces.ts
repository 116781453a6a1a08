import partition from 'lodash/partition';
import zip from 'lodash/zip';

import type { PlaceResult } from '@/core/model/place';
import { foldedWords } from '@/core/search/fold';
import { isSamePlace } from '@/server/places/samePlace';

const MAX_RESULTS = 20;

/** Regions refer to places by OpenStreetMap object; the world index doesn't. */
const isFromRegion = ({ placeRef }: PlaceResult) => /^(node|way|relation)\//.test(placeRef);

/** The online version replaces the world index's, but for the framing: Nominatim's France spans oceans. */
const betterOf = (ours: PlaceResult, theirs: PlaceResult): PlaceResult =>
  isFromRegion(ours) ? ours : { ...theirs, kind: ours.kind, bounds: ours.bounds ?? theirs.bounds };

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
  const [exact, guesses] = partition(local, ({ name, address }) => {
    const words = foldedWords(`${name} ${address}`);
    return typed.every((word) => words.includes(word));
  });

  const merged: PlaceResult[] = [];
  for (const place of [...zip(exact, online).flat(), ...guesses]) {
    if (!place) continue;
    const versionIn = (places: PlaceResult[]) =>
      places.includes(place) ? place : places.find((other) => isSamePlace(other, place));
    const [ours, theirs] = [versionIn(local), versionIn(online)];
    const best = ours && theirs ? betterOf(ours, theirs) : place;
    if (!merged.some((kept) => isSamePlace(kept, best))) merged.push(best);
  }
  return merged.slice(0, MAX_RESULTS);
}
