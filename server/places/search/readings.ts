/** The ways to read a query's words: as they stand, with a house number, or slightly reworded. */
import { foldedWords } from '@/core/search/fold';
import type { Vocabulary } from '@/server/places/store/vocabulary';

import { LINKING_WORDS, UNIT_WORDS } from './commonWords';
import { COST } from './costs';

export interface Reading {
  words: readonly string[];
  /** The last of `words` ends the query, and so may be unfinished. */
  openEnded: boolean;
  cost: number;
  /** The words taken out as a house number. */
  house?: readonly string[];
}

/** Bounds the work for a query that is all numbers or fragments. */
const MAX_VARIANTS = 4;
const MAX_HOUSE_READINGS = 6;
const MIN_PART_LETTERS = 2;

const isNumber = (word = '') => /^\d/.test(word);
/** Five digits are too many for most house numbers; four count only after one. */
const isPostcode = (word: string, before: readonly string[]) =>
  /^\d{5,6}$/.test(word) || (/^\d{4}$/.test(word) && before.some(isNumber));
/** "A", "bis", or the rest of "12/1". */
const isHouseSuffix = (word = '') => /^(.{1,3}|\d+.?)$/.test(word);

const INITIALS = /^\s*(\p{L}\. ?)+\p{L}\.?\s*$/u;

/** "U.S.A." is one word. */
export const typedWords = (text: string): string[] =>
  foldedWords(INITIALS.test(text) ? text.replace(/[. ]/g, '') : text);

/** Either word of "apt 4b", after a house number. */
const isUnit = (words: readonly string[], index: number) =>
  [index, index - 1].some(
    (at) => UNIT_WORDS.has(words[at] ?? '') && words.slice(0, at).some(isNumber),
  );

/** Each number in turn as the house's: "18 de Julio 1234" has one in the street's name too. */
export function houseReadings({ words, openEnded, cost }: Reading): Reading[] {
  return words
    .flatMap((word, start) => {
      if (!isNumber(word) || (isNumber(words[start - 1]) && isNumber(words[start - 2]))) return [];
      // "12", "12 bis", or a whole run such as "12, 14 A".
      let runEnd = start + 1;
      while (isHouseSuffix(words[runEnd])) runEnd++;
      const ends = [...new Set([start + 1, Math.min(start + 2, runEnd), runEnd])];
      return ends.map((end) => ({
        words: [...words.slice(0, start), ...words.slice(end)],
        openEnded: openEnded && end < words.length,
        cost,
        house: words.slice(start, end),
      }));
    })
    .filter((reading) => reading.words.length > 0)
    .slice(0, MAX_HOUSE_READINGS);
}

/** With two words joined, one word split, or linking words, a postcode or a flat left out. */
export function rewordings(
  { words, openEnded }: Reading,
  vocabulary: Vocabulary,
  { typing, hasMatch }: { typing?: boolean; hasMatch: boolean },
): Reading[] {
  const respaced: { words: string[]; weight: number }[] = [];
  const offer = (start: number, count: number, parts: string[]) => {
    const weight = Math.min(...parts.map((part) => vocabulary.weightOf(part)));
    if (!weight) return;
    respaced.push({
      words: [...words.slice(0, start), ...parts, ...words.slice(start + count)],
      weight,
    });
  };
  words.forEach((word, index) => {
    const next = words[index + 1];
    if (next) offer(index, 2, [word + next]);
    // "Landstr. 5": German joins the abbreviation to the name.
    if (word.endsWith('str')) offer(index, 1, [`${word}asse`]);
    // "Alto", once found, is not "al to"; and "Tilbur" is on its way to Tilburg, not "til bur".
    const isOneWord = vocabulary.weightOf(word)
      ? hasMatch
      : typing && !next && vocabulary.bestWeightFrom(word) > 0;
    if (isNumber(word) || isOneWord) return;
    for (let cut = MIN_PART_LETTERS; cut <= word.length - MIN_PART_LETTERS; cut++) {
      offer(index, 1, [word.slice(0, cut), word.slice(cut)]);
    }
  });

  const shortened = [
    words.filter((word) => !LINKING_WORDS.has(word)),
    words.filter(
      (word, index) => !isPostcode(word, words.slice(0, index)) && !isUnit(words, index),
    ),
  ].filter((kept) => kept.length > 0 && kept.length < words.length);

  const likeliest = respaced.sort((a, b) => b.weight - a.weight).slice(0, MAX_VARIANTS);
  const cost = COST.rewording;
  return [
    ...likeliest.map((variant) => ({ words: variant.words, openEnded: false, cost })),
    ...shortened.map((kept) => ({
      words: kept,
      openEnded: openEnded && kept.at(-1) === words.at(-1),
      cost,
    })),
  ];
}
