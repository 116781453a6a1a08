/**
 * Locks between processes. They are SQLite's locks on an empty file: the system lets go of them
 * however a process ends, so none is ever stale, and they hold across containers.
 */
import Database from 'libsql';

export type Release = () => void;

const STATEMENTS = {
  shared: 'BEGIN; SELECT count(*) FROM sqlite_schema',
  exclusive: 'PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE',
};

/** Nothing when another holder is in the way. */
export function tryLock(file: string, kind: keyof typeof STATEMENTS): Release | undefined {
  const database = new Database(file);
  try {
    database.exec(STATEMENTS[kind]);
  } catch (error) {
    database.close();
    if ((error as { code?: string }).code === 'SQLITE_BUSY') return undefined;
    throw error;
  }
  return () => {
    database.exec('ROLLBACK');
    database.close();
  };
}
