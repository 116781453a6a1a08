import { copyFileSync, mkdirSync } from 'node:fs';

import { scratchPaths } from '@/server/regions/testing/scratch';
import { tinyTown } from '@/server/regions/testing/tinyTown';

import { planData } from './plan';

const scratch = scratchPaths();
const plan = (files, routing = true) => planData('/data', files, routing);
const foldersOf = ({ steps }) => steps.map(({ folder }) => folder);

test('with no files, the sample cities go through the steps of any extract', async () => {
  const { regions, steps } = await plan([]);
  expect(regions.map(({ id }) => id)).toEqual(['montevideo', 'astana']);
  expect(steps.filter(({ subject }) => subject === 'Astana').map(({ job }) => job.kind)).toEqual([
    'sample',
    'survey',
    'places',
    'streets',
    'routes',
  ]);
});

test("a changed file renews its region's results and no others", async () => {
  const file = tinyTown().write(scratch('town.osm.pbf'));
  const before = foldersOf(await plan([file]));
  tinyTown().write(file);
  expect(foldersOf(await plan([file]))).toEqual(before);
  tinyTown({ name: 'Newport' }).write(file);
  const same = foldersOf(await plan([file])).filter((folder) => before.includes(folder));
  expect(same).toEqual([
    expect.stringContaining('world-places'),
    expect.stringContaining('world-tiles'),
  ]);
});

test('files of one name are told apart, and a copy counts once', async () => {
  mkdirSync(scratch('old'));
  const files = ['Tiny Town-latest.osm.pbf', 'old/Tiny Town-latest.osm.pbf', 'copy.pbf'].map(
    (name) => scratch(name),
  );
  tinyTown().write(files[0]);
  tinyTown({ name: 'Oldport' }).write(files[1]);
  copyFileSync(files[0], files[2]);
  expect((await plan(files)).regions.map(({ id }) => id)).toEqual(['tiny-town', 'tiny-town-2']);
});

test('no graph is planned without the routing engine', async () => {
  expect(foldersOf(await plan([], false)).join()).not.toContain('routes');
});
