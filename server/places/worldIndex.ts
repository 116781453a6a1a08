/** Builds the index of the world's countries, states, towns, airports and landmarks. */
import { createDatabase } from './store/database';
import { createTextWriter } from './store/textWriter';
import { worldEntries } from './world/entries';
import { readGazetteer } from './world/gazetteer';
import { writeTownPoints } from './world/nearestTown';

/** Replaces `file`. It blocks for several seconds. */
export function buildWorldIndex(file: string, gazetteer = readGazetteer()): void {
  const output = createDatabase(file);
  const text = createTextWriter(output.db, 'world');
  for (const entry of worldEntries(gazetteer)) text.add(entry);
  text.finish();
  writeTownPoints(output.db, gazetteer);
  output.finish();
}
