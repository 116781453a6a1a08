/** What each word of a query may stand for in one index. */
import type { Field } from '@/server/places/store/format';
import type { TextReader } from '@/server/places/store/textReader';
import type { Correction } from '@/server/places/store/vocabulary';

import { synonymsOf } from './commonWords';
import { COST, type Costs } from './costs';

export interface Term {
  text: string;
  field: Field;
  isPrefix: boolean;
  cost: number;
  /** Of the most important place that it can match. */
  weight: number;
}

export interface Leniency {
  /** Words may name the place's surroundings. */
  context: boolean;
  /** Above 0, any word may also be cut short. */
  typos: 0 | 1 | 2;
}

export interface TermOptions extends Leniency {
  /** The word ends the query, and so may be unfinished. */
  isLast: boolean;
  costs: Costs;
  /** A correction is dropped if its weight, less its cost, is below this. */
  floor: number;
}

/** Each is one more look-up, so only the likeliest are tried. */
const MAX_CORRECTIONS = 8;
/** With fewer letters, a slip in an unfinished word matches nearly anything. */
const MIN_UNFINISHED_TYPO_LETTERS = 5;
/** Short enough to be an abbreviation. */
const SHORT_WORD = /^\D{2,4}$/;
const SECOND_TYPO_SHARE = 0.5;

/** One typo from 4 letters and two from 8, counting the letter that may have been dropped. */
export function typosAllowed(word: string): number {
  if (word.length < 3 || /\d/.test(word)) return 0;
  return word.length < 7 ? 1 : 2;
}

export const typoCost = (edits: number, { typo }: Costs): number =>
  edits && typo * (1 + (edits - 1) * SECOND_TYPO_SHARE);

function likeliestCorrections(
  field: Field,
  source: TextReader,
  word: string,
  { typos, isLast, costs, floor }: TermOptions,
) {
  const maxEdits = typos && Math.min(typos, typosAllowed(word));
  if (maxEdits === 0) return [];
  const unfinished = isLast && maxEdits === 1 && word.length >= MIN_UNFINISHED_TYPO_LETTERS;
  const minWeight = floor + typoCost(maxEdits, costs);
  const promise = ({ weight, edits, isPrefix }: Correction) =>
    weight - typoCost(edits, costs) - (isPrefix ? costs.unfinished : 0);
  const fixes = source
    .corrections(field, word, { maxEdits, unfinished, minWeight })
    .filter(
      (fix) => Math.max(word.length, fix.word.length) >= 4 * fix.edits && promise(fix) >= floor,
    )
    .sort((a, b) => promise(b) - promise(a));
  return fixes.slice(0, MAX_CORRECTIONS);
}

function termsIn(field: Field, source: TextReader, word: string, options: TermOptions): Term[] {
  const { typos, isLast, costs } = options;
  const vocabulary = source.vocabularies[field];
  const terms: Term[] = [];
  const add = (text: string, isPrefix: boolean, cost: number) => {
    const weight = isPrefix ? vocabulary.bestWeightFrom(text) : vocabulary.weightOf(text);
    if (weight) terms.push({ text, field, isPrefix, cost, weight });
  };

  add(word, false, 0);
  for (const synonym of synonymsOf(word)) add(synonym, false, COST.synonym);
  if (field === 'context') {
    // "De" is more likely whole than the start of Denmark; "monte" may well go on to Montevideo.
    const isWhole = SHORT_WORD.test(word) && vocabulary.weightOf(word) > 0;
    if (isLast && !isWhole) add(word, true, COST.unfinishedContext);
  } else if (isLast) add(word, true, 0);
  else if (typos && SHORT_WORD.test(word)) add(word, true, COST.abbreviation);

  for (const fix of likeliestCorrections(field, source, word, options))
    add(fix.word, fix.isPrefix, typoCost(fix.edits, costs));
  return terms;
}

/** Only terms that the index holds, so none at all means that the query can't match there. */
export function termsFor(source: TextReader, word: string, options: TermOptions): Term[] {
  const terms = termsIn('name', source, word, options);
  if (options.context && word.length > 1) terms.push(...termsIn('context', source, word, options));
  return terms;
}
