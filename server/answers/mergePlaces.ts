import partition from 'lodash/partition';
import zip from 'lodash/zip';

import type { PlaceResult } from '@/core/model/place';
import { foldedWords } from '@/core/search/fold';
import { isSamePlace } from '@/server/places/samePlace';

const MAX_RESULTS = 20;

interface Found {
  text: string;
  local: PlaceResult[];
  online: PlaceResult[];
  /** Whether a local place comes from the user's own extract rather than the world index. */
  isOwn: (place: PlaceResult) => boolean;
}

/**
 * One list from two rankings that can't be compared. Local places that hold every typed word take
 * turns with the online ones, so that each source's best is at the top; local guesses follow.
 */
export function mergePlaces({ text, local, online, isOwn }: Found): PlaceResult[] {
  const typed = foldedWords(text);
  const [exact, guesses] = partition(local, ({ name, address }) => {
    const words = foldedWords(`${name} ${address}`);
    return typed.every((word) => words.includes(word));
  });

  // The online version replaces ours, but for the framing: Nominatim's France spans three oceans.
  const bestVersion = (place: PlaceResult): PlaceResult => {
    const ours = local.find((other) => isSamePlace(other, place));
    const theirs = online.find((other) => isSamePlace(other, place));
    if (!ours || !theirs || (local.includes(place) && isOwn(place))) return place;
    if (isOwn(ours)) return ours;
    return { ...theirs, kind: ours.kind, bounds: ours.bounds ?? theirs.bounds };
  };

  const merged: PlaceResult[] = [];
  for (const place of [...zip(exact, online).flat(), ...guesses]) {
    const best = place && bestVersion(place);
    if (best && !merged.some((kept) => isSamePlace(kept, best))) merged.push(best);
  }
  return merged.slice(0, MAX_RESULTS);
}
