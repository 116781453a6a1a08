/** Searches one index at one level of leniency. */
import type { LatLon } from '@/core/geo/point';
import { boundsAround, gapM } from '@/server/places/extent';

import { LINKING_WORDS } from './commonWords';
import { COST, nearness } from './costs';
import { findMatches, type Match, type Ranking, type Source } from './findMatches';
import { houseReadings, type Reading, rewordings } from './readings';
import { type Leniency, type Term, type TermOptions, termsFor } from './terms';

/** A town's distance is unknown until it is found, so the world counts as this far away. */
const WORLD_DISTANCE_M = 500_000;

/** Bounds the work for a query that is all numbers and fragments. */
const MAX_READINGS = 16;

/** The most that nearness is expected to add to a place in an index. */
function bestNearness({ bounds }: Source, near?: LatLon): number {
  if (!near) return 0;
  return nearness(bounds ? gapM(bounds, boundsAround(near, 0)) : WORLD_DISTANCE_M);
}

/** The terms for each word, or nothing if some word has none. */
function termsOf(
  source: Source,
  { words, openEnded }: Reading,
  options: Omit<TermOptions, 'isLast'>,
): Term[][] | undefined {
  const { context, costs, floor } = options;
  const termsAt = (index: number, typos: Leniency['typos']) => {
    const isLast = openEnded && index === words.length - 1;
    return termsFor(source, words[index]!, { context, typos, costs, floor, isLast });
  };
  const query: Term[][] = [];
  let hasUnknownWord = false;
  for (let index = 0; index < words.length; index++) {
    let terms = termsAt(index, 0);
    if (terms.length === 0 && options.typos) {
      terms = termsAt(index, options.typos);
      hasUnknownWord = true;
    }
    if (terms.length === 0) return undefined;
    query.push(terms);
  }
  // Where a word is unknown, the typo is in that word. Otherwise it may be in any.
  return options.typos && !hasUnknownWord
    ? words.map((_, index) => termsAt(index, options.typos))
    : query;
}

/** Leaves out what the earlier passes have looked up: terms that cost less than `leastCost`. */
function withNewTerms(query: Term[][], leastCost: number): Term[][] | undefined {
  const isNew = ({ cost }: Term) => cost >= leastCost;
  const [first, second] = query.filter((terms) => terms.some(isNew));
  if (!first) return undefined;
  return second ? query : query.map((terms) => (terms === first ? terms.filter(isNew) : terms));
}

/** "De" and "la" are also the codes of a country and a state, but only at the end of a query. */
const mayNameSurroundings = (query: readonly Term[][]) =>
  query.some((terms, index) =>
    terms.some(
      ({ field, text }) =>
        field === 'context' && (index === query.length - 1 || !LINKING_WORDS.has(text)),
    ),
  );

/** Matches that could not reach `minScore` may be left out. */
export function searchSource(
  source: Source,
  plain: Reading,
  pass: Leniency,
  ranking: Ranking,
  minScore: number,
): Match[] {
  const floor = minScore - bestNearness(source, ranking.near);
  const texts =
    pass.typos === 1
      ? [
          plain,
          ...rewordings(plain, source.vocabularies.name, {
            typing: ranking.typing,
            hasMatch: minScore > -Infinity,
          }),
        ]
      : [plain];
  const readings =
    source.house && plain.words.length > 1
      ? [...texts, ...texts.flatMap(houseReadings)].slice(0, MAX_READINGS)
      : texts;

  const matches: Match[] = [];
  for (const reading of readings) {
    // One liberty at a time: a reworded query has no typos.
    const typos = reading.cost ? 0 : pass.typos;
    const context = pass.context && reading.words.length > 1;
    let query = termsOf(source, reading, { context, typos, costs: ranking.costs, floor });
    if (query && typos) query = withNewTerms(query, COST.abbreviation);
    if (!query || (pass.context && !pass.typos && !mayNameSurroundings(query))) continue;

    // What a lenient pass adds to the earlier ones costs at least this much.
    const leastCost = reading.cost || (pass.typos ? COST.abbreviation : COST.context);
    const minWeight = Math.max(0, floor + leastCost);
    if (query.every((terms) => terms.some(({ weight }) => weight >= minWeight))) {
      for (const match of findMatches(source, { reading, query, minWeight }, ranking))
        matches.push(match);
    }
  }
  return matches;
}
