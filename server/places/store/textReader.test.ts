import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabase, openReadOnly } from './database';
import { createTextReader } from './textReader';
import { createTextWriter } from './textWriter';

it('gives the same names and corrections whichever look-ups came before', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'text-reader-'));
  const file = path.join(folder, 'index.sqlite');
  const { db, finish } = createDatabase(file);
  const writer = createTextWriter(db, 'world');
  for (const [name, weight] of Object.entries({ Paris: 6, Parma: 5, Par: 3 })) {
    writer.add({ place: { name, lat: 0, lon: 0 }, weight, context: [] });
  }
  writer.finish();
  finish();

  const stored = openReadOnly(file);
  const reader = createTextReader(stored, 'world');
  const counts = [5.5, 0, 5, 7, 3].map((minWeight) => reader.names('"par"*', minWeight).length);
  const fixes = [5.5, 0, 7, 3].map(
    (minWeight) => reader.corrections('name', 'pars', { maxEdits: 1, minWeight }).length,
  );
  stored.close();
  rmSync(folder, { recursive: true });
  expect(counts).toEqual([1, 3, 2, 0, 3]);
  expect(fixes).toEqual([1, 2, 0, 2]);
});
