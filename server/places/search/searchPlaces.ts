/** Searches several indexes as one: strictly first, and more leniently only while that can help. */
import type { SearchRequest } from '@/core/api/requests';
import { distanceM } from '@/core/geo/point';
import type { PlaceResult } from '@/core/model/place';
import { couldBeSamePlace } from '@/server/places/samePlace';

import { COST, SUBMITTED_COSTS, TOP_WEIGHT, TOWN_WEIGHT, TYPING_COSTS } from './costs';
import type { Match, Ranking, Source } from './findMatches';
import { type Reading, typedWords } from './readings';
import { searchSource } from './searchSource';
import { type Leniency, typoCost, typosAllowed } from './terms';

const MAX_RESULTS = 10;
/** Longer than any name with its address. Words past it are ignored. */
const MAX_WORDS = 16;
/** A result this far behind the best one is noise. */
const MAX_SCORE_GAP = 5;
/** A lenient match is a guess, and is looked for only if it could nearly equal the best so far. */
const MAX_GUESS_GAP = { oneWord: 2, severalWords: 1 };
/** Once several words match, a guess must be near or well known: a sizeable town, less a typo. */
const MIN_GUESS_SCORE = TOWN_WEIGHT - TYPING_COSTS.typo;

/** However obscure, the place whose exact name was typed is listed by this position. */
const EXACT_MATCH_RANK = 2;

const PASSES: readonly Leniency[] = [
  { context: false, typos: 0 },
  { context: true, typos: 0 },
  { context: true, typos: 1 },
  { context: true, typos: 2 },
];

function isWorthTrying(
  { context, typos }: Leniency,
  words: readonly string[],
  best: Match | undefined,
  { costs }: Ranking,
): boolean {
  if (!context) return true;
  if (words.length === 1 && typos === 0) return false;
  if (typos === 2 && !words.some((word) => typosAllowed(word) === 2)) return false;
  if (!best) return true;
  // Several words don't spell out a whole name by accident.
  if (best.isExact && words.length > 1 && typos > 0) return false;
  if (typos === 2) return best.score < TOWN_WEIGHT - typoCost(typos, costs);
  return best.score < TOP_WEIGHT - (typos ? costs.typo : 2 * COST.context);
}

/** The score that a pass's matches must be able to reach. */
function scoreToRival(best: Match | undefined, { typos }: Leniency, words: readonly string[]) {
  if (!best) return -Infinity;
  if (words.length === 1) return best.score - MAX_GUESS_GAP.oneWord;
  return Math.max(best.score - MAX_GUESS_GAP.severalWords, typos ? MIN_GUESS_SCORE : -Infinity);
}

/** Reads the best matches' places, leaving out further names, stretches and copies of each. */
function distinctPlaces(matches: readonly Match[]): PlaceResult[] {
  const floor = (matches[0]?.score ?? 0) - MAX_SCORE_GAP;
  const seen: Match[] = [];
  const listed: { match: Match; place: PlaceResult }[] = [];
  for (const match of matches) {
    if (listed.length === MAX_RESULTS) break;
    if (match.score < floor && !match.isExact) continue;
    const isRepeat = (other: Match) =>
      other.source === match.source &&
      (other.placeId === match.placeId ||
        (match.streetId > 0 && other.streetId === match.streetId && !match.house));
    if (seen.some(isRepeat)) continue;
    seen.push(match);

    const place = match.house ?? match.source.place(match.placeId);
    const isCopy = (other: (typeof listed)[number]) =>
      other.place.placeRef === place.placeRef ||
      ((other.match.foldedName === match.foldedName || other.place.name === place.name) &&
        couldBeSamePlace(other.place, place));
    if (!listed.some(isCopy)) listed.push({ match, place });
  }
  return listed.map(({ place }) => place);
}

/** Moves the best exact match up to just behind the leading places. */
function promoteExactMatch(matches: Match[]): void {
  const exactAt = matches.findIndex(({ isExact }) => isExact);
  if (exactAt > EXACT_MATCH_RANK)
    matches.splice(EXACT_MATCH_RANK, 0, ...matches.splice(exactAt, 1));
}

export function searchPlaces(
  sources: readonly Source[],
  { text, near, typing }: SearchRequest,
): PlaceResult[] {
  const words = typedWords(text).slice(0, MAX_WORDS);
  if (words.length === 0) return [];
  const plain: Reading = { words, openEnded: true, cost: 0 };
  const ranking: Ranking = { costs: typing ? TYPING_COSTS : SUBMITTED_COSTS, near, typing };

  const matches: Match[] = [];
  for (const pass of PASSES) {
    if (!isWorthTrying(pass, words, matches[0], ranking)) continue;
    const minScore = scoreToRival(matches[0], pass, words);
    for (const source of sources)
      matches.push(...searchSource(source, plain, pass, ranking, minScore));
    matches.sort((a, b) => b.score - a.score);
  }
  promoteExactMatch(matches);

  return distinctPlaces(matches).map((place) =>
    near ? { distanceM: Math.round(distanceM(near, place)), ...place } : place,
  );
}
