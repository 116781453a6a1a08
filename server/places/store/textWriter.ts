/** Writes the searchable part of an index file. */
import round from 'lodash/round';

import type { PlaceResult } from '@/core/model/place';
import { fold } from '@/core/search/fold';

import type { Database } from './database';
import {
  CELL_SIZES_DEG,
  cellToken,
  type Field,
  lengthToken,
  type NameRow,
  type Scale,
  TEXT_SCHEMA,
  wordToken,
} from './format';
import { packVocabulary } from './vocabulary';

export interface Entry {
  place: PlaceResult;
  /** How well known the place is, as the log10 of the population of a town as well known. */
  weight: number;
  /** Ways to write the main name, which rank as high as it does. */
  spellings?: readonly string[];
  otherNames?: readonly string[];
  /** Folded words that may be typed beside the name. */
  context: readonly string[];
  streetId?: number;
}

export interface TextWriter {
  /** Returns the place's id. */
  add(entry: Entry): number;
  finish(): void;
}

/** A town's other names are many, and often some other town's main name. A shop's are few. */
const OTHER_NAME_COST: Record<Scale, number> = { world: 1, region: 0.3 };

const JOINERS = /['’‘ʼ`.]/g;

/** "McDonald's" is typed as one word, and "l'Église" often without its article. */
const foldings = (name: string): string[] => {
  const joined = name.replace(JOINERS, '');
  return joined === name ? [fold(name)] : [fold(name), fold(joined)];
};

export function createTextWriter(db: Database, scale: Scale): TextWriter {
  db.exec(`${TEXT_SCHEMA}
    CREATE TABLE scratch.documents (weight REAL, json TEXT, tokens TEXT)`);
  const insertPlace = db.prepare('INSERT INTO places VALUES (?, ?)');
  const insertDocument = db.prepare('INSERT INTO scratch.documents VALUES (?, ?, ?)');
  const vocabularies: Record<Field, Map<string, number>> = { name: new Map(), context: new Map() };
  let placeId = 0;

  function tokensOf(words: readonly string[], field: Field, weight: number): string {
    const vocabulary = vocabularies[field];
    for (const word of words) {
      if (weight > (vocabulary.get(word) ?? -Infinity)) vocabulary.set(word, weight);
    }
    return words.map((word) => wordToken(word, field)).join(' ');
  }

  return {
    add({ place, weight, spellings = [], otherNames = [], context, streetId = 0 }) {
      insertPlace.run([++placeId, JSON.stringify(place)]);
      const cells = CELL_SIZES_DEG[scale].map((sizeDeg) => cellToken(place, sizeDeg)).join(' ');
      const shared = `${tokensOf(context, 'context', weight)} ${cells}`;
      const [lat, lon] = [round(place.lat, 4), round(place.lon, 4)];

      const mainNames = [place.name, ...spellings].flatMap(foldings);
      for (const name of new Set([...mainNames, ...otherNames.flatMap(foldings)])) {
        if (!name) continue;
        const isMain = mainNames.includes(name);
        const nameWeight = Math.round((weight - (isMain ? 0 : OTHER_NAME_COST[scale])) * 100) / 100;
        const row: NameRow = [placeId, nameWeight, lat, lon, name, isMain ? 1 : 0, streetId];
        const words = name.split(' ');
        const tokens = `${tokensOf(words, 'name', nameWeight)} ${lengthToken(words.length)} ${shared}`;
        insertDocument.run([nameWeight, JSON.stringify(row), tokens]);
      }
      return placeId;
    },

    finish() {
      // Both tables number their rows in the order of the same index, so the numbers agree.
      db.exec(`
        CREATE INDEX scratch.by_weight ON documents (weight DESC);
        INSERT INTO names (json) SELECT json FROM documents ORDER BY weight DESC, rowid;
        INSERT INTO search (search, rank) VALUES ('hashsize', 67108864);
        INSERT INTO search (rowid, tokens)
          SELECT row_number() OVER (ORDER BY weight DESC, rowid), tokens FROM documents;
        INSERT INTO search (search) VALUES ('optimize');`);
      const insertVocabulary = db.prepare('INSERT INTO vocabularies VALUES (?, ?)');
      for (const [field, weights] of Object.entries(vocabularies)) {
        insertVocabulary.run([field, Buffer.from(packVocabulary(weights).buffer)]);
      }
    },
  };
}
