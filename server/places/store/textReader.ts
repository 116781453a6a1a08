/** Reads the searchable part of an index file. */
import { LRUCache } from 'lru-cache';

import type { PlaceResult } from '@/core/model/place';

import { type Database, jsonQuery } from './database';
import type { Field, NameRow, Scale } from './format';
import { type Correction, type Tolerance, Vocabulary } from './vocabulary';

/** Names read at a time. A place can fill several rows, one for each of its names. */
export const ROW_LIMIT = 16;
/** About 15 MB for an index that fills both. */
const CACHED = { names: 48_000, places: 12_000, corrections: 16_000 };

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
  const recent = new LRUCache<string, { all: Found[]; minWeight: number }>({
    maxSize,
    sizeCalculation: ({ all }) => all.length + 2,
  });
  return (key: string, minWeight: number, lookUp: () => Found[]): Found[] => {
    let known = recent.get(key);
    if (!known || (known.minWeight > minWeight && known.all.length < limit)) {
      known = { all: lookUp(), minWeight };
      recent.set(key, known);
    }
    return known.all.filter((found) => weightOf(found) >= minWeight);
  };
}

function createNameReader(db: Database): TextReader['names'] {
  const read = jsonQuery<NameRow>(
    db,
    `SELECT json FROM search CROSS JOIN names ON names.id = search.rowid
     WHERE search MATCH ?1 AND search.rowid <= coalesce(
       (SELECT last_name FROM weights WHERE weight >= ?2 ORDER BY weight LIMIT 1), 0)
     ORDER BY search.rowid LIMIT ${ROW_LIMIT}`,
  );
  const recall = remembered<NameRow>(CACHED.names, (row) => row[1], ROW_LIMIT);
  return (expression, minWeight) =>
    recall(expression, minWeight, () => read(expression, minWeight));
}

function createCorrector(vocabularies: TextReader['vocabularies']): TextReader['corrections'] {
  const recall = remembered<Correction>(CACHED.corrections, ({ weight }) => weight);
  return (field, word, tolerance) => {
    const key = `${word} ${field} ${tolerance.maxEdits} ${tolerance.unfinished}`;
    return recall(key, tolerance.minWeight, () => vocabularies[field].corrections(word, tolerance));
  };
}

export function createTextReader(db: Database, scale: Scale): TextReader {
  const trieQuery = db.prepare('SELECT trie FROM vocabularies WHERE field = ?').raw();
  const vocabularyOf = (field: Field) => new Vocabulary((trieQuery.get([field]) as [Buffer])[0]);
  const places = jsonQuery<PlaceResult>(db, 'SELECT json FROM places WHERE id = ?');
  const recentPlaces = new LRUCache<number, PlaceResult>({
    max: CACHED.places,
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
