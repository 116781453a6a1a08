/**
 * Reduces text to what people mean when they type it: no case, accents or punctuation. Scripts are
 * kept as they are. The ranges are spelled out because `\p{…}` compiles to huge tables for Hermes.
 */

/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible characters. */
const MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\ufe00-\ufe0f]|[\u00ad\u0640\u200b-\u200f]/g;

/** Controls, spaces, punctuation, symbols and emoji. */
const SEPARATORS =
  /[^a-z0-9\u00c0-\ud7ff\uf900-\ufdff]|[×÷\u02b9-\u02ff\u05be\u05f3\u05f4،؛؟।\u2000-\u2bff\u3000-\u3004\u3008-\u3020・]/g;

/** Letters with no Unicode decomposition, as typed on a keyboard that lacks them. */
// prettier-ignore
const PLAIN_LETTERS: Readonly<Record<string, string>> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', þ: 'th', ł: 'l', ħ: 'h', ı: 'i', ə: 'a', ς: 'σ',
  ә: 'а', ғ: 'г', қ: 'к', ң: 'н', ө: 'о', ұ: 'у', ү: 'у', һ: 'х', і: 'и', ی: 'ي', ک: 'ك',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Folds every character, turning each separator into a space. */
export const foldLetters = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(SEPARATORS, ' ');

/** "Saint-Étienne " gives "saint" and "etienne". */
export const foldedWords = (text: string): string[] => foldLetters(text).split(' ').filter(Boolean);

/** "Saint-Étienne " gives "saint etienne". */
export const fold = (text: string): string => foldLetters(text).replace(/ {2,}/g, ' ').trim();
