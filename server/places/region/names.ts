/** The names by which an OpenStreetMap object can be found. */
import anyAscii from 'any-ascii';

import { foldedWords, foldLetters } from '@/core/search/fold';
import type { Tags } from '@/server/places/osmFeature';

const NAME_KEY =
  /^((alt|short|official|loc|int|old)_name(:..)?|name:[a-z]{2,3}(-\w+)?|brand|iata)$/;
const NOT_LATIN = /[\u0370-\u1dff\u2e80-\ud7ff]/;
const UMLAUTS = /[äöü]/gi;

/** How a name is typed on a plain Latin keyboard, where that isn't just a matter of accents. */
export function latinSpellings(name: string): string[] {
  // Folding first gives the other usual spelling of some letters: "Baiterek" beside "Bayterek".
  if (NOT_LATIN.test(name)) return [anyAscii(name), anyAscii(foldLetters(name))];
  const spelledOut = name.replace(UMLAUTS, '$&e');
  return spelledOut === name ? [] : [spelledOut];
}

export const otherNamesIn = (tags: Tags): string[] =>
  Object.entries(tags).flatMap(([key, names]) => (NAME_KEY.test(key) ? names.split(';') : []));

export const withLatinSpellings = (names: readonly string[]): string[] => [
  ...new Set(names.flatMap((name) => [name, ...latinSpellings(name)])),
];

/** The folded words of some names, in their own script and in Latin. */
export const contextWords = (...names: (string | undefined)[]): string[] => [
  ...new Set(withLatinSpellings(names.filter((name) => name !== undefined)).flatMap(foldedWords)),
];
