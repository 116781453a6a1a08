/** What each word of a query may stand for in one index, and the FTS5 expression that finds it. */
import { type Field, wordToken } from '@/server/places/store/format';
import type { TextReader } from '@/server/places/store/textReader';
import type { Correction, Vocabulary } from '@/server/places/store/vocabulary';

import { synonymsOf } from './commonWords';
import { COST, type Costs } from './costs';

export interface Term {
  text: string;
  field: Field;
  isPrefix: boolean;
  cost: number;
  /** Of the most important place that it can match. */
  weight: number;
  /** The FTS5 phrases that find it. */
  phrases: string[];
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
/** FTS5 reads every match of a long prefix before it returns one, but streams whole words. */
const MAX_SPELLED_OUT: Record<Field, number> = { name: 4, context: 12 };

/** One typo from 4 letters and two from 8, counting the letter that may have been dropped. */
export function typosAllowed(word: string): number {
  if (word.length < 3 || /\d/.test(word)) return 0;
  return word.length < 7 ? 1 : 2;
}

export const typoCost = (edits: number, { typo }: Costs): number =>
  edits && typo * (1 + (edits - 1) * SECOND_TYPO_SHARE);

/** Folded words hold no quotes, so nothing that a user types is read as FTS5 syntax. */
const quoted = (token: string) => `"${token}"`;

function likeliestCorrections(
  vocabulary: Vocabulary,
  word: string,
  { typos, isLast, costs, floor }: TermOptions,
) {
  const maxEdits = Math.min(typos, typosAllowed(word));
  if (maxEdits === 0) return [];
  const unfinished = isLast && maxEdits === 1 && word.length >= MIN_UNFINISHED_TYPO_LETTERS;
  const minWeight = floor + typoCost(maxEdits, costs);
  const promise = ({ weight, edits, isPrefix }: Correction) =>
    weight - typoCost(edits, costs) - (isPrefix ? costs.unfinished : 0);
  const fixes = vocabulary
    .corrections(word, { maxEdits, unfinished, minWeight })
    .filter(
      (fix) => Math.max(word.length, fix.word.length) >= 4 * fix.edits && promise(fix) >= floor,
    )
    .sort((a, b) => promise(b) - promise(a));
  return fixes.slice(0, MAX_CORRECTIONS);
}

/** Only terms that the index holds, so none at all means that the query can't match there. */
export function termsFor({ vocabularies }: TextReader, word: string, options: TermOptions): Term[] {
  const { context, typos, isLast, costs } = options;
  const terms: Term[] = [];
  const fields: Field[] = context && word.length > 1 ? ['name', 'context'] : ['name'];
  for (const field of fields) {
    const vocabulary = vocabularies[field];
    const phraseOf = (text: string) => quoted(wordToken(text, field));
    const addWord = (text: string, cost: number) => {
      const weight = vocabulary.weightOf(text);
      if (weight)
        terms.push({ text, field, isPrefix: false, cost, weight, phrases: [phraseOf(text)] });
    };
    const addPrefix = (text: string, cost: number) => {
      const weight = vocabulary.bestWeightFrom(text);
      if (!weight) return;
      const phrases = vocabulary.completions(text, MAX_SPELLED_OUT[field])?.map(phraseOf) ?? [
        `${phraseOf(text)}*`,
      ];
      terms.push({ text, field, isPrefix: true, cost, weight, phrases });
    };

    addWord(word, 0);
    for (const synonym of synonymsOf(word)) addWord(synonym, COST.synonym);
    if (field === 'context') {
      if (isLast && !vocabulary.weightOf(word)) addPrefix(word, COST.unfinishedContext);
    } else if (isLast) addPrefix(word, 0);
    else if (typos && SHORT_WORD.test(word)) addPrefix(word, COST.abbreviation);

    for (const fix of likeliestCorrections(vocabulary, word, options)) {
      (fix.isPrefix ? addPrefix : addWord)(fix.word, typoCost(fix.edits, costs));
    }
  }
  return terms;
}

const anyPhrase = (phrases: Iterable<string>) => `(${[...phrases].join(' OR ')})`;

export const anyToken = (tokens: readonly string[]): string => anyPhrase(tokens.map(quoted));

export function anyTerm(terms: readonly Term[]): string {
  const phrases = new Set<string>();
  for (const term of terms) for (const phrase of term.phrases) phrases.add(phrase);
  for (const phrase of phrases) if (phrases.has(`${phrase}*`)) phrases.delete(phrase);
  return anyPhrase(phrases);
}
