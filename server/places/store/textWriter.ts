/** Writes the searchable part of an index file. */
import type { PlaceResult } from '@/core/model/place';
import { fold } from '@/core/search/fold';

import { batchInsert, type Database } from './database';
import {
  CELL_SIZES_DEG,
  cellToken,
  type Field,
  wholeNameToken,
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

/**
 * A shop's other names are few and in use. A town's are many, and often some other town's main
 * name; the greater the town, the more of them are long out of use.
 */
const OTHER_NAME_WEIGHT: Record<Scale, (weight: number) => number> = {
  world: (weight) => weight - 1 - 0.4 * Math.max(0, weight - 5),
  region: (weight) => weight - 0.3,
};

const JOINERS = /['’‘ʼ`.]/g;

/** "McDonald's" is typed as one word, and "l'Église" often without its article. */
const foldings = (name: string): string[] => {
  const joined = name.replace(JOINERS, '');
  return joined === name ? [fold(name)] : [fold(name), fold(joined)];
};

const hundredths = (value: number) => Math.round(value * 100) / 100;
/** About 10 m, which is all that ranking needs. */
const coarse = (deg: number) => Math.round(deg * 1e4) / 1e4;

/** Held until every weight is known. A place's documents share what they can. */
interface Document {
  name: string;
  weight: number;
  isMainName: 0 | 1;
  of: { placeId: number; lat: number; lon: number; streetId: number; tokens: string };
}

export function createTextWriter(db: Database, scale: Scale): TextWriter {
  db.exec(TEXT_SCHEMA);
  // Rows are numbered from 1 in the order that they are added.
  const inOrder = <Row>(target: string) =>
    batchInsert<Row>(db, `INSERT INTO ${target} SELECT value FROM json_each(?)`);
  const places = inOrder<PlaceResult>('places (json)');
  const documents: Document[] = [];
  const vocabularies: Record<Field, Map<string, number>> = { name: new Map(), context: new Map() };
  let placeId = 0;

  function learn(field: Field, words: readonly string[], weight: number): void {
    const vocabulary = vocabularies[field];
    for (const word of words) {
      if (weight > (vocabulary.get(word) ?? -Infinity)) vocabulary.set(word, weight);
    }
  }

  return {
    add({ place, weight, spellings = [], otherNames = [], context, streetId = 0 }) {
      places.add(place);
      learn('context', context, weight);
      const tokens = [
        ...context.map((word) => wordToken(word, 'context')),
        ...CELL_SIZES_DEG[scale].map((sizeDeg) => cellToken(place, sizeDeg)),
      ].join(' ');
      const of = {
        placeId: ++placeId,
        lat: coarse(place.lat),
        lon: coarse(place.lon),
        streetId,
        tokens,
      };

      const seen = new Set(['']);
      const addNames = (names: readonly string[], nameWeight: number, isMainName: 0 | 1) => {
        for (const written of names) {
          for (const name of foldings(written)) {
            if (seen.has(name)) continue;
            seen.add(name);
            documents.push({ name, weight: hundredths(nameWeight), isMainName, of });
          }
        }
      };
      addNames([place.name, ...spellings], weight, 1);
      addNames(otherNames, OTHER_NAME_WEIGHT[scale](weight), 0);
      return placeId;
    },

    finish() {
      places.flush();
      const names = inOrder<NameRow>('names (json)');
      const search = batchInsert<[id: number, tokens: string]>(
        db,
        'INSERT INTO search (rowid, tokens) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
      );
      const lastNameByWeight = new Map<number, number>();
      let rowid = 0;
      // One merge at the end is quicker than FTS5's many along the way.
      db.exec(
        `INSERT INTO search (search, rank) VALUES ('pgsz', 400), ('automerge', 0), ('crisismerge', 1000), ('hashsize', ${2 ** 23})`,
      );
      for (const { name, weight, isMainName, of } of documents.sort(
        (a, b) => b.weight - a.weight,
      )) {
        const words = name.split(' ');
        learn('name', words, weight);
        names.add([of.placeId, weight, of.lat, of.lon, name, isMainName, of.streetId]);
        search.add([++rowid, `${name} ${wholeNameToken(words)} ${of.tokens}`]);
        lastNameByWeight.set(weight, rowid);
      }
      names.flush();
      search.flush();
      db.exec(`INSERT INTO search (search) VALUES ('optimize')`);

      const insertWeight = db.prepare('INSERT INTO weights VALUES (?, ?)');
      for (const row of lastNameByWeight) insertWeight.run(row);
      const insertVocabulary = db.prepare('INSERT INTO vocabularies VALUES (?, ?)');
      for (const [field, weights] of Object.entries(vocabularies)) {
        insertVocabulary.run([field, Buffer.from(packVocabulary(weights).buffer)]);
      }
    },
  };
}
