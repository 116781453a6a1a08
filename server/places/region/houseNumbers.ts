/** House numbers in one form, however they were mapped or typed. */
import anyAscii from 'any-ascii';

import { foldedWords } from '@/core/search/fold';

/** "12 bis" gives "12bis", "12 Б" gives "12b", and "12-1" gives "12/1". */
export const houseNumberKey = (words: readonly string[]): string =>
  anyAscii(words.join(' '))
    .replace(/(\d) (?=\d)/g, '$1/')
    .replaceAll(' ', '');

/** One building can carry a list of numbers, and "12-14" answers to both of its ends. */
export const houseNumberKeys = (mapped: string): string[] =>
  [...new Set([...mapped.split(/[;,]/), ...mapped.split(/[;,-]/)])]
    .map((number) => houseNumberKey(foldedWords(number)))
    .filter((key) => /^\d/.test(key));
