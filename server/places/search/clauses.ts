/** Writes the clauses of an FTS5 expression, with as few phrases as will do: each is a look-up. */
import { INDEXED_PREFIX_LETTERS, wordToken } from '@/server/places/store/format';
import type { TextReader } from '@/server/places/store/textReader';

import type { Term } from './terms';

/** A prefix costs as much as a few whole words. */
const MAX_SPELLED_OUT = 4;
/** FTS5 reads every match of an unindexed prefix before it returns one: a country's are many. */
const MAX_SPELLED_OUT_IN_LONG_CONTEXT = 48;

/** Folded words hold no quotes, so nothing that a user types is read as FTS5 syntax. */
const quoted = (token: string) => `"${token}"`;

const anyPhrase = (phrases: readonly string[]) => `(${phrases.join(' OR ')})`;

export const anyToken = (tokens: readonly string[]): string => anyPhrase(tokens.map(quoted));

function phrasesOf({ vocabularies }: TextReader, { text, field, isPrefix }: Term): string[] {
  const token = wordToken(text, field);
  if (!isPrefix) return [quoted(token)];
  const isCostly = field === 'context' && token.length > INDEXED_PREFIX_LETTERS;
  const limit = isCostly ? MAX_SPELLED_OUT_IN_LONG_CONTEXT : MAX_SPELLED_OUT;
  const words = vocabularies[field].completions(text, limit);
  return words?.map((word) => quoted(wordToken(word, field))) ?? [`${quoted(token)}*`];
}

const covers = (prefix: Term, term: Term) =>
  prefix.isPrefix &&
  prefix.field === term.field &&
  term.text.startsWith(prefix.text) &&
  (!term.isPrefix || term.text !== prefix.text);

export function anyTerm(source: TextReader, terms: readonly Term[]): string {
  const phrases: string[] = [];
  for (const term of terms) {
    if (!terms.some((other) => covers(other, term))) phrases.push(...phrasesOf(source, term));
  }
  return anyPhrase(phrases);
}
