import {
  existsSync,
  mkdirSync,
  readdirSync,
  rmSync,
  truncateSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import { scratchPaths } from '@/server/regions/testing/scratch';

import { tryLock } from './fileLock';
import { prepareAll } from './prepareAll';

const scratch = scratchPaths();
const script = require.resolve('@/server/regions/testing/standInJob');

let root;
let messages;
beforeEach(() => {
  root = scratch();
  messages = [];
});

const step = (subject, { stamp = 'a', does = 'succeed', after = undefined } = {}) => ({
  job: { kind: 'streets', does },
  subject,
  folder: path.join(root, `${subject}.streets.${stamp.repeat(12)}`),
  after,
});
const prepare = (...steps) =>
  prepareAll(root, steps, { script, onProgress: (message) => messages.push(message) });
const prepareAndClose = async (...steps) => (await prepare(...steps))();
const kept = () => readdirSync(root).filter((name) => name !== 'preparing.lock');
const started = () => messages.filter((message) => message.endsWith('cutting street tiles'));

test('only what is missing is made', async () => {
  await prepareAndClose(step('alpha'));
  await prepareAndClose(step('alpha'), step('beta'));
  expect(started()).toEqual(['alpha: cutting street tiles', 'beta: cutting street tiles']);
});

test('a failure is reported, stops the other jobs and leaves nothing', async () => {
  const failing = step('alpha', { does: 'fail' });
  await expect(
    prepare(failing, step('beta', { does: 'hang' }), step('gamma', { after: failing })),
  ).rejects.toThrow('alpha: cutting street tiles failed. The disk is full.');
  expect(kept()).toEqual([]);
  expect(messages.join()).not.toContain('gamma');
});

test('a job that is killed leaves nothing, and is done again at the next start', async () => {
  await expect(prepare(step('alpha', { does: 'crash' }))).rejects.toThrow('stopped by SIGKILL');
  expect(kept()).toEqual([]);
  await prepareAndClose(step('alpha'));
  expect(kept()).toHaveLength(1);
});

test('what an interrupted start left is removed, never used', async () => {
  const alpha = step('alpha');
  for (const folder of [`${alpha.folder}.partial-x`, alpha.folder]) {
    mkdirSync(folder, { recursive: true });
    writeFileSync(path.join(folder, 'half'), '');
  }
  await prepareAndClose(alpha);
  expect(kept()).toEqual([path.basename(alpha.folder)]);
  expect(readdirSync(alpha.folder)).not.toContain('half');
});

test.each([
  ['missing', rmSync],
  ['cut short', truncateSync],
])('a result with a file %s is made again', async (_, damage) => {
  const alpha = step('alpha');
  await prepareAndClose(alpha);
  damage(path.join(alpha.folder, 'pid'));
  await prepareAndClose(alpha);
  expect(started()).toHaveLength(2);
});

test('an outdated result is removed, but not while a backend is serving from it', async () => {
  const [old, fresh] = [step('alpha'), step('alpha', { stamp: 'b' })];
  const close = await prepare(old);
  await prepareAndClose(fresh);
  expect(existsSync(old.folder)).toBe(true);
  close();
  await prepareAndClose(fresh);
  expect(existsSync(old.folder)).toBe(false);
});

test('a region that is no longer set is kept for a month, and strange files for good', async () => {
  await prepareAndClose(step('recent'), step('stale'));
  writeFileSync(path.join(root, 'notes.txt'), '');
  for (const file of [step('stale').folder, path.join(root, 'notes.txt')]) utimesSync(file, 0, 0);
  await prepareAndClose(step('alpha'));
  expect(kept().map((name) => name.split('.')[0])).toEqual(['alpha', 'notes', 'recent']);
});

test('starts at the same moment do the work once', async () => {
  await Promise.all([1, 2, 3].map(() => prepareAndClose(step('alpha'), step('beta'))));
  expect(started()).toHaveLength(2);
});

test("a start that has all it needs does not wait for another's import", async () => {
  await prepareAndClose(step('alpha'));
  const unlock = tryLock(path.join(root, 'preparing.lock'), 'exclusive');
  await prepareAndClose(step('alpha'));
  unlock();
  expect(messages).toHaveLength(1);
});

test('a data folder that cannot be made is named', async () => {
  writeFileSync(root, '');
  await expect(prepare(step('alpha'))).rejects.toThrow(/cannot be written.*DATA_DIR/);
});
