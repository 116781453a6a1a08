/**
 * What the world's index file and each region's have in common.
 *
 * Every spelling of every name is one full-text document, and documents are numbered from the most
 * important down, so the first few matches are the best known and nothing needs sorting.
 */
import type { LatLon } from '@/core/geo/point';

/** The longest of the `prefix` lengths below. */
export const INDEXED_PREFIX_LETTERS = 4;

export const TEXT_SCHEMA = `
  CREATE TABLE places (id INTEGER PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE names (id INTEGER PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE weights (weight REAL PRIMARY KEY, last_name INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TABLE vocabularies (field TEXT PRIMARY KEY, trie BLOB NOT NULL);
  CREATE VIRTUAL TABLE search USING fts5(
    tokens, content = '', columnsize = 0, detail = none, prefix = '1 2 3 4',
    tokenize = "ascii tokenchars '_#@'"
  );`;

/** A word belongs to a place's name, or to its context: its town, country, street or type. */
export type Field = 'name' | 'context';

/** A row of `names`: all that ranking needs, without reading the place. */
export type NameRow = [
  placeId: number,
  weight: number,
  lat: number,
  lon: number,
  foldedName: string,
  isMainName: 0 | 1,
  /** Shared by the stretches of one street; 0 for other places; `ADDRESSES_ONLY`. */
  streetId: number,
];

/** A street that addresses name but the map lacks, and that is found only with a house number. */
export const ADDRESSES_ONLY = -1;

export const wordToken = (word: string, field: Field): string =>
  field === 'name' ? word : `_${word}`;

const NAME_BUCKETS = 4093;

/**
 * Finds whole names among the many that only contain the same words, in any order. Names share a
 * few thousand tokens, since one token each would double the index.
 */
export function wholeNameToken(words: readonly string[]): string {
  let hash = 0;
  for (const word of words) {
    for (let at = 0; at < word.length; at++) hash += word.charCodeAt(at) * 31 * (at * at + 1);
  }
  return `#${(hash % NAME_BUCKETS).toString(36)}`;
}

/**
 * Sides of the grid cells, fine to coarse, that documents are tagged with. They find near matches
 * that better-known ones would crowd out.
 */
export const CELL_SIZES_DEG = { world: [2], region: [0.015, 0.1] } as const;
export type Scale = keyof typeof CELL_SIZES_DEG;

export function cellToken({ lat, lon }: LatLon, sizeDeg: number): string {
  const columns = Math.round(360 / sizeDeg);
  const column = Math.floor((lon + 540) / sizeDeg) % columns;
  return `@${(Math.floor((lat + 180) / sizeDeg) * columns + column).toString(36)}`;
}

/** The four cells nearest to a point, which reach at least half a cell every way. */
export const cellTokensAround = ({ lat, lon }: LatLon, sizeDeg: number): string[] =>
  [-sizeDeg / 2, sizeDeg / 2].flatMap((north, _, offsets) =>
    offsets.map((east) => cellToken({ lat: lat + north, lon: lon + east }, sizeDeg)),
  );
