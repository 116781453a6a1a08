/** Looks one reading of a query up in one index, and scores what comes back. */
import type { Bounds } from '@/core/geo/bounds';
import { distanceM, type LatLon, METRES_PER_DEGREE } from '@/core/geo/point';
import type { PlaceResult } from '@/core/model/place';
import { boundsAround, gapM } from '@/server/places/extent';
import {
  ADDRESSES_ONLY,
  CELL_SIZES_DEG,
  cellTokensAround,
  type NameRow,
  wholeNameToken,
} from '@/server/places/store/format';
import { ROW_LIMIT, type TextReader } from '@/server/places/store/textReader';

import { anyTerm, anyToken } from './clauses';
import { LINKING_WORDS } from './commonWords';
import { COST, type Costs, nearness } from './costs';
import { matchName } from './matchName';
import type { Reading } from './readings';
import type { Term } from './terms';

export interface HouseMatch {
  place: PlaceResult;
  /** False for 12a when 12 was asked for. */
  isExact: boolean;
}

export interface Source extends TextReader {
  /** Absent for the world. */
  bounds?: Bounds;
  /** The house with this number on a stretch of street. Only regions have houses. */
  house?(streetPlaceId: number, numberWords: readonly string[]): HouseMatch | undefined;
}

export interface Match {
  source: Source;
  placeId: number;
  streetId: number;
  foldedName: string;
  score: number;
  isExact: boolean;
  house?: PlaceResult;
}

export interface Ranking {
  costs: Costs;
  near?: LatLon;
  typing?: boolean;
}

interface Lookup {
  reading: Reading;
  /** The terms for each word. */
  query: readonly Term[][];
  /** Less important names are not read. */
  minWeight: number;
}

const MAX_STREETS_PER_HOUSE = 16;

const reaches = (bounds: Bounds, point: LatLon, withinDeg: number) =>
  gapM(bounds, boundsAround(point, 0)) <= withinDeg * METRES_PER_DEGREE;

/** The best-known matches and, if they may have crowded others out, the whole and the near ones. */
function readNames(
  source: Source,
  { reading, query, minWeight }: Lookup,
  near?: LatLon,
): NameRow[] {
  const { words } = reading;
  const read = (expression: string) => source.names(expression, minWeight);
  // FTS5 is slow to step through the commonest words, and `matchName` checks them anyway.
  const telling = query.filter(
    (_, index) => index === words.length - 1 || !LINKING_WORDS.has(words[index]!),
  );
  const clauses = (telling.length > 1 ? telling : query).map((terms) => anyTerm(source, terms));
  const hasContext = query.map((terms) => terms.some(({ field }) => field === 'context'));
  if (!hasContext.includes(false)) {
    const nameTerms = query.flatMap((terms) => terms.filter(({ field }) => field === 'name'));
    if (nameTerms.length === 0) return [];
    clauses.push(anyTerm(source, nameTerms));
  }
  const expression = [...new Set(clauses)].join(' AND ');
  const rows = read(expression);
  if (rows.length < ROW_LIMIT) return rows;

  if (words.every((word) => source.vocabularies.name.weightOf(word))) {
    rows.push(
      ...read([wholeNameToken(words), ...words].map((token) => anyToken([token])).join(' AND ')),
    );
  }
  // A query that may name a state or a country is not about the towns near by.
  if (!near || (source.scale === 'world' && hasContext.includes(true))) return rows;
  for (const sizeDeg of CELL_SIZES_DEG[source.scale]) {
    if (source.bounds && !reaches(source.bounds, near, 2 * sizeDeg)) continue;
    const cells = anyToken(cellTokensAround(near, sizeDeg));
    const nearRows = read(`${expression} AND ${cells}`);
    rows.push(...nearRows);
    if (nearRows.length === ROW_LIMIT) break;
  }
  return rows;
}

const nearnessOf = (point: LatLon, near?: LatLon) => (near ? nearness(distanceM(near, point)) : 0);

export function findMatches(source: Source, lookup: Lookup, { costs, near }: Ranking): Match[] {
  const { query, reading } = lookup;
  const { cost, house: numberWords } = reading;
  const matches: Match[] = [];
  for (const row of readNames(source, lookup, near)) {
    const [placeId, weight, lat, lon, foldedName, isMainName, streetId] = row;
    if (numberWords ? streetId === 0 : streetId === ADDRESSES_ONLY) continue;
    const fit = matchName(foldedName, isMainName === 1, query, costs);
    if (!fit) continue;
    const score = weight + nearnessOf({ lat, lon }, near) - fit.cost - cost;
    matches.push({ source, placeId, streetId, foldedName, score, isExact: fit.isExact && !cost });
  }
  if (!numberWords) return matches;

  return matches
    .sort((a, b) => b.score - a.score)
    .filter(
      (match, index) => matches.findIndex(({ placeId }) => placeId === match.placeId) === index,
    )
    .slice(0, MAX_STREETS_PER_HOUSE)
    .flatMap((street) => {
      const house = source.house?.(street.placeId, numberWords);
      if (house) {
        const score = street.score - (house.isExact ? 0 : COST.similarHouse);
        return { ...street, score, isExact: street.isExact && house.isExact, house: house.place };
      }
      if (street.streetId === ADDRESSES_ONLY) return [];
      return { ...street, score: street.score - COST.missingHouse, isExact: false };
    });
}
