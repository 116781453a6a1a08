/** Reads the searchable part of an index file. */
import type { PlaceResult } from '@/core/model/place';

import { type Database, jsonQuery } from './database';
import type { Field, NameRow, Scale } from './format';
import { Vocabulary } from './vocabulary';

export interface TextReader {
  scale: Scale;
  vocabularies: Record<Field, Vocabulary>;
  /** The most important names that match an FTS5 expression. */
  names(expression: string, limit: number, minWeight: number): NameRow[];
  place(id: number): PlaceResult | undefined;
}

export function createTextReader(db: Database, scale: Scale): TextReader {
  const trieQuery = db.prepare('SELECT trie FROM vocabularies WHERE field = ?').raw();
  const vocabularyOf = (field: Field) => new Vocabulary((trieQuery.get([field]) as [Buffer])[0]);
  const places = jsonQuery<PlaceResult>(db, 'SELECT json FROM places WHERE id = ?');
  return {
    scale,
    vocabularies: { name: vocabularyOf('name'), context: vocabularyOf('context') },
    names: jsonQuery<NameRow>(
      db,
      `SELECT json FROM search CROSS JOIN names ON names.id = search.rowid
       WHERE search MATCH ?1 AND search.rowid <= coalesce(
         (SELECT last_name FROM weights WHERE weight >= ?3 ORDER BY weight LIMIT 1), 0)
       ORDER BY search.rowid LIMIT ?2`,
    ),
    place: (id) => places(id)[0],
  };
}
