/** Saved places and recent searches, which are on the device and so match without a wait. */
import pick from 'lodash/pick';

import { distanceM } from '@/core/geo/point';
import type { RecentSearch, SavedPlace } from '@/core/model/saved';
import { fold, foldedWords } from '@/core/search/fold';
import type { ShownPlace } from '@/services/selection/createSelection';

const MAX_SAVED_MATCHES = 5;
const MAX_RECENT_MATCHES = 3;
/** A saved place keeps the very coordinates of the result that it was saved from. */
const SAME_SPOT_M = 1;

/** What a recent search keeps of its place, so that it reopens the same even when offline. */
const DETAILS = [
  'placeRef',
  'address',
  'kind',
  'category',
  'bounds',
  'hours',
  'phone',
  'website',
] as const;

export type NamedPlace = ShownPlace & { name: string };

/** Undefined for a search that was submitted as text. */
export function placeOfRecent(recent: RecentSearch): NamedPlace | undefined {
  const { query, lat, lon } = recent;
  if (lat === undefined || lon === undefined) return undefined;
  return { ...pick(recent, DETAILS), name: query, lat, lon };
}

/** Undefined for what no search found: a saved place, or bare coordinates. */
export function recentOfPlace(place: ShownPlace): Omit<RecentSearch, 'id' | 'at'> | undefined {
  const { name, placeRef, lat, lon } = place;
  return name && placeRef ? { ...pick(place, DETAILS), query: name, lat, lon } : undefined;
}

export const placeOfSaved = ({ name, address, lat, lon }: SavedPlace): NamedPlace => ({
  name,
  address,
  lat,
  lon,
});

export function isSamePlace(a: ShownPlace, b: ShownPlace): boolean {
  return a.placeRef && b.placeRef ? a.placeRef === b.placeRef : distanceM(a, b) < SAME_SPOT_M;
}

/** Folding a thousand saved names again on every letter would be felt. */
const foldedNames = new WeakMap<object, string>();

function matches(item: object, name: string, words: readonly string[]): boolean {
  const folded = foldedNames.get(item) ?? ` ${fold(name)}`;
  foldedNames.set(item, folded);
  // Scripts that are written without spaces have no word starts to go by.
  return words.every((word) => folded.includes(word >= '\u0e00' ? word : ` ${word}`));
}

export function localMatches(
  text: string,
  savedPlaces: readonly SavedPlace[],
  recentSearches: readonly RecentSearch[],
): { saved: SavedPlace[]; recents: RecentSearch[] } {
  const words = foldedWords(text);
  if (words.length === 0) return { saved: [], recents: [] };
  const saved = savedPlaces
    .filter((place) => matches(place, place.name, words))
    .slice(0, MAX_SAVED_MATCHES);
  const recents = recentSearches
    .filter((recent) => matches(recent, recent.query, words))
    .filter((recent) => {
      const place = placeOfRecent(recent);
      return place ? !saved.some((other) => isSamePlace(place, other)) : recent.query !== text;
    })
    .slice(0, MAX_RECENT_MATCHES);
  return { saved, recents };
}
