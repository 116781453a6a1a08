/** House numbers in one form, however they were mapped or typed. */
import anyAscii from 'any-ascii';

import { foldedWords } from '@/core/search/fold';

/** "12 bis" gives "12bis", "12 Б" gives "12b", and "12-1" gives "12/1". */
const keyOf = (words: readonly string[]): string =>
  anyAscii(words.join(' '))
    .replace(/(\d) (?=\d)/g, '$1/')
    .replaceAll(' ', '');

/** One building can carry a list of numbers. */
export const listedNumbers = (mapped: string): string[] =>
  mapped.split(/[;,]/).map((number) => number.trim());

/** What houses are looked up by: 12 for "12 bis", and both ends of "12-14". */
export const leadingDigits = (mapped: string): number[] =>
  mapped
    .split(/[;,-]/)
    .map((number) => parseInt(number, 10))
    .filter(Number.isSafeInteger);

/** The one of a building's numbers that was typed. */
export function typedNumber(mapped: string, typed: readonly string[]): string | undefined {
  const wanted = keyOf(typed);
  return listedNumbers(mapped).find((number) =>
    [number, ...number.split('-')].some((form) => keyOf(foldedWords(form)) === wanted),
  );
}
