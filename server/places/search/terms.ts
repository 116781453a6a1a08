/** What each word of a query may stand for in one index, and the FTS5 expression that finds it. */
import { type Field, wordToken } from '@/server/places/store/format';
import type { TextReader } from '@/server/places/store/textReader';
import type { Vocabulary } from '@/server/places/store/vocabulary';

import { synonymsOf } from './commonWords';
import { COST, type Costs } from './costs';

export interface Term {
  text: string;
  field: Field;
  isPrefix: boolean;
  cost: number;
}

export interface Leniency {
  /** Words may name the place's surroundings. */
  context: boolean;
  /** Above 0, any word may also be cut short. */
  typos: 0 | 1 | 2;
}

/** Each is one more look-up, so only the likeliest are tried. */
const MAX_CORRECTIONS = 8;
/** With fewer letters, a slip in an unfinished word matches nearly anything. */
const MIN_UNFINISHED_TYPO_LETTERS = 5;
const SECOND_TYPO_SHARE = 0.5;

export const hasDigit = (word: string): boolean => /\d/.test(word);

/** One typo from 4 letters and two from 8, counting the letter that may have been dropped. */
export function typosAllowed(word: string): number {
  if (word.length < 3 || hasDigit(word)) return 0;
  return word.length < 7 ? 1 : 2;
}

export const typoCost = (edits: number, { typo }: Costs): number =>
  edits && typo * (1 + (edits - 1) * SECOND_TYPO_SHARE);

function correctedTerms(
  vocabulary: Vocabulary,
  field: Field,
  word: string,
  { maxEdits, isLast, costs }: { maxEdits: number; isLast: boolean; costs: Costs },
): Term[] {
  const unfinished = isLast && maxEdits === 1 && word.length >= MIN_UNFINISHED_TYPO_LETTERS;
  return vocabulary
    .corrections(word, maxEdits, unfinished)
    .filter((fix) => Math.max(word.length, fix.word.length) >= 4 * fix.edits)
    .map(({ word: text, edits, weight, isPrefix }) => {
      const cost = typoCost(edits, costs);
      const promise = weight - cost - (isPrefix ? costs.partial : 0);
      return { text, field, isPrefix, cost, promise };
    })
    .sort((a, b) => b.promise - a.promise)
    .slice(0, MAX_CORRECTIONS);
}

/** Only terms that the index holds, so none at all means that the query can't match there. */
export function termsFor(
  { vocabularies }: TextReader,
  word: string,
  isLast: boolean,
  { context, typos }: Leniency,
  costs: Costs,
): Term[] {
  const terms: Term[] = [];
  const fields: Field[] = context ? ['name', 'context'] : ['name'];
  for (const field of fields) {
    const vocabulary = vocabularies[field];
    const add = (text: string, isPrefix: boolean, cost: number) =>
      terms.push({ text, field, isPrefix, cost });

    if (vocabulary.weightOf(word)) add(word, false, 0);
    for (const synonym of synonymsOf(word)) {
      if (vocabulary.weightOf(synonym)) add(synonym, false, COST.synonym);
    }
    if (vocabulary.hasPrefix(word)) {
      if (field === 'context') {
        if (isLast && word.length > 1) add(word, true, COST.unfinishedContext);
      } else if (isLast) add(word, true, 0);
      else if (typos && word.length <= 4 && !hasDigit(word)) add(word, true, COST.abbreviation);
    }
    const maxEdits = Math.min(typos, typosAllowed(word));
    if (maxEdits)
      terms.push(...correctedTerms(vocabulary, field, word, { maxEdits, isLast, costs }));
  }
  return terms;
}

/** Folded words hold no quotes, so nothing that a user types is read as FTS5 syntax. */
export const anyToken = (tokens: readonly string[]): string => `("${tokens.join('" OR "')}")`;

export function anyTerm(terms: readonly Term[]): string {
  const coveredBy = (term: Term, other: Term) =>
    other !== term &&
    other.isPrefix &&
    other.field === term.field &&
    term.text.startsWith(other.text);
  const phrases = terms
    .filter((term) => !terms.some((other) => coveredBy(term, other) && !coveredBy(other, term)))
    .map(({ text, field, isPrefix }) => `"${wordToken(text, field)}"${isPrefix ? '*' : ''}`);
  return `(${phrases.join(' OR ')})`;
}
