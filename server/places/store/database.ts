/** The few ways in which the place index uses SQLite. */
import { rmSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import Libsql from 'libsql';

export type Database = Libsql.Database;
type Parameter = string | number;

/** Never creates the file. Being immutable, and in one transaction, spares every query its locks. */
export function openReadOnly(file: string): Database {
  const db = new Libsql(`${pathToFileURL(file).href}?mode=ro&immutable=1`);
  db.exec('PRAGMA cache_size = -8192; BEGIN');
  return db;
}

/**
 * Starts an empty database, with scratch tables (`scratch.x`) in a file beside it so that a large
 * import doesn't fill memory. Nothing is journalled: the caller discards an unfinished file.
 */
export function createDatabase(file: string): { db: Database; finish(): void } {
  const scratchFile = `${file}.scratch`;
  for (const stale of [file, scratchFile]) rmSync(stale, { force: true });
  const db = new Libsql(file);
  db.prepare('ATTACH ? AS scratch').run([scratchFile]);
  for (const schema of ['main', 'scratch']) {
    db.exec(`PRAGMA ${schema}.journal_mode = OFF; PRAGMA ${schema}.synchronous = OFF;
             PRAGMA ${schema}.cache_size = -32768`);
  }
  db.exec('PRAGMA temp_store = MEMORY; BEGIN');
  return {
    db,
    finish() {
      db.exec('COMMIT; DETACH scratch');
      db.close();
      rmSync(scratchFile);
    },
  };
}

/**
 * Prepares a query whose one column, `json`, holds JSON. The rows come back as the text of one
 * array, which is several times quicker than having the driver build each of them.
 */
export function textQuery(db: Database, sql: string): (...parameters: Parameter[]) => string {
  const joined = `'[' || coalesce(group_concat(json), '') || ']'`;
  const statement = db.prepare(`SELECT ${joined} FROM (${sql})`).raw();
  return (...parameters) => (statement.get(parameters) as [string])[0];
}

export function jsonQuery<Row>(db: Database, sql: string): (...parameters: Parameter[]) => Row[] {
  const read = textQuery(db, sql);
  return (...parameters) => JSON.parse(read(...parameters)) as Row[];
}

/** Streams the rows of a query whose one column holds JSON. */
export function* jsonRows<Row>(db: Database, sql: string): Generator<Row> {
  for (const row of db.prepare(sql).raw().iterate([])) {
    yield JSON.parse((row as [string])[0]) as Row;
  }
}

const BATCH_ROWS = 20_000;

/**
 * Prepares an insert that reads its rows from `json_each(?)`, and sends them in batches: a call
 * into the driver costs more than the insert itself. `flush` sends the last batch.
 */
export function batchInsert<Row>(db: Database, sql: string) {
  const statement = db.prepare(sql);
  const rows: Row[] = [];
  const flush = (): void => void statement.run([JSON.stringify(rows.splice(0))]);
  return {
    add(row: Row): void {
      if (rows.push(row) === BATCH_ROWS) flush();
    },
    flush,
  };
}
