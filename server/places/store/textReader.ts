/** Reads the searchable part of an index file. */
import { LRUCache } from 'lru-cache';

import type { PlaceResult } from '@/core/model/place';

import { type Database, jsonQuery, textQuery } from './database';
import type { Field, NameRow, Scale } from './format';
import { type Correction, type Tolerance, Vocabulary } from './vocabulary';

/** Names read at a time. A place can fill several rows, one for each of its names. */
export const ROW_LIMIT = 16;
/** Look-ups are kept as JSON text, which takes far less memory than objects would. */
const CACHED_BYTES = { names: 4e6, corrections: 1e6 };
/** An entry's key and bookkeeping. */
const ENTRY_BYTES = 200;
const CACHED_PLACES = 10_000;

export interface TextReader {
  scale: Scale;
  vocabularies: Record<Field, Vocabulary>;
  /** The `ROW_LIMIT` most important names that match an FTS5 expression. */
  names(expression: string, minWeight: number): NameRow[];
  corrections(field: Field, word: string, tolerance: Tolerance): Correction[];
  place(id: number): Readonly<PlaceResult>;
}

/**
 * Keeps recent look-ups: the costliest are for a first few letters, which everyone types. One that
 * went down to a weight, or was cut off at `limit`, also answers for any weight above that.
 */
function remembered<Found>(maxSize: number, weightOf: (found: Found) => number, limit = Infinity) {
  const recent = new LRUCache<string, { json: string; minWeight: number }>({
    maxSize,
    sizeCalculation: ({ json }) => json.length + ENTRY_BYTES,
  });
  return (key: string, minWeight: number, lookUp: () => string): Found[] => {
    const known = recent.get(key);
    if (known && known.minWeight <= minWeight)
      return (JSON.parse(known.json) as Found[]).filter((found) => weightOf(found) >= minWeight);
    const json = lookUp();
    const all = JSON.parse(json) as Found[];
    recent.set(key, { json, minWeight: all.length < limit ? minWeight : -Infinity });
    return all;
  };
}

function createNameReader(db: Database): TextReader['names'] {
  const read = textQuery(
    db,
    `SELECT json FROM search CROSS JOIN names ON names.id = search.rowid
     WHERE search MATCH ?1 AND search.rowid <= coalesce(
       (SELECT last_name FROM weights WHERE weight >= ?2 ORDER BY weight LIMIT 1), 0)
     ORDER BY search.rowid LIMIT ${ROW_LIMIT}`,
  );
  const recall = remembered<NameRow>(CACHED_BYTES.names, (row) => row[1], ROW_LIMIT);
  return (expression, minWeight) =>
    recall(expression, minWeight, () => read(expression, minWeight));
}

function createCorrector(vocabularies: TextReader['vocabularies']): TextReader['corrections'] {
  const recall = remembered<Correction>(CACHED_BYTES.corrections, ({ weight }) => weight);
  return (field, word, tolerance) => {
    const key = `${word} ${field} ${tolerance.maxEdits} ${tolerance.unfinished}`;
    return recall(key, tolerance.minWeight, () =>
      JSON.stringify(vocabularies[field].corrections(word, tolerance)),
    );
  };
}

export function createTextReader(db: Database, scale: Scale): TextReader {
  const trieQuery = db.prepare('SELECT trie FROM vocabularies WHERE field = ?').raw();
  const vocabularyOf = (field: Field) => new Vocabulary((trieQuery.get([field]) as [Buffer])[0]);
  const places = jsonQuery<PlaceResult>(db, 'SELECT json FROM places WHERE id = ?');
  const recentPlaces = new LRUCache<number, PlaceResult>({
    max: CACHED_PLACES,
    memoMethod: (id) => places(id)[0]!,
  });
  const vocabularies = { name: vocabularyOf('name'), context: vocabularyOf('context') };
  return {
    scale,
    vocabularies,
    corrections: createCorrector(vocabularies),
    names: createNameReader(db),
    place: (id) => recentPlaces.memo(id),
  };
}
