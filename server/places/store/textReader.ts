/** Reads the searchable part of an index file. */
import { LRUCache } from 'lru-cache';

import type { PlaceResult } from '@/core/model/place';

import { type Database, jsonQuery } from './database';
import type { Field, NameRow, Scale } from './format';
import { Vocabulary } from './vocabulary';

/** Names read at a time. A place can fill several rows, one for each of its names. */
export const ROW_LIMIT = 16;
/** About 15 MB for an index that fills both. */
const CACHED = { names: 48_000, places: 12_000 };

export interface TextReader {
  scale: Scale;
  vocabularies: Record<Field, Vocabulary>;
  /** The `ROW_LIMIT` most important names that match an FTS5 expression. */
  names(expression: string, minWeight: number): NameRow[];
  place(id: number): Readonly<PlaceResult>;
}

/** Recent look-ups are kept: the costliest are for a first few letters, which everyone types. */
function createNameReader(db: Database): TextReader['names'] {
  const read = jsonQuery<NameRow>(
    db,
    `SELECT json FROM search CROSS JOIN names ON names.id = search.rowid
     WHERE search MATCH ?1 AND search.rowid <= coalesce(
       (SELECT last_name FROM weights WHERE weight >= ?2 ORDER BY weight LIMIT 1), 0)
     ORDER BY search.rowid LIMIT ${ROW_LIMIT}`,
  );
  const recent = new LRUCache<string, { rows: NameRow[]; minWeight: number }>({
    maxSize: CACHED.names,
    sizeCalculation: ({ rows }) => rows.length + 2,
  });
  return (expression, minWeight) => {
    let found = recent.get(expression);
    if (!found || (found.minWeight > minWeight && found.rows.length < ROW_LIMIT)) {
      found = { rows: read(expression, minWeight), minWeight };
      recent.set(expression, found);
    }
    return found.rows.filter(([, weight]) => weight >= minWeight);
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
  return {
    scale,
    vocabularies: { name: vocabularyOf('name'), context: vocabularyOf('context') },
    names: createNameReader(db),
    place: (id) => recentPlaces.memo(id),
  };
}
