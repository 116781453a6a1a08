import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ONE_TURN, osrmReply } from '@/server/routes/testing/osrmReplies';

import { replayTrip } from './replayTrip';

const fixes = Array.from({ length: 21 }, (_, t) => ({ t, lat: t * 0.0001, lon: 10, accuracyM: 5 }));
const recording = (changes = {}) =>
  JSON.stringify({
    mode: 'drive',
    precision: 6,
    reply: osrmReply(ONE_TURN, { precision: 6 }),
    fixes,
    ...changes,
  });

const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

function replay(content) {
  const path = join(folder, 'my trips.jsonl');
  writeFileSync(path, content);
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/replay.ts', path], {
    encoding: 'utf8',
  });
}

test('a trip gets one answer per fix', () => {
  const answers = replayTrip(recording());
  expect(answers).toHaveLength(fixes.length);
  expect(answers[0]).toEqual({ state: 'following', stepIndex: 0, remainingM: 222.4 });
  expect(answers[14]).toMatchObject({ state: 'following', stepIndex: 1 });
  expect(answers[20]).toMatchObject({ state: 'arrived', remainingM: 0 });
});

test('null and -1 count as not measured', () => {
  const marked = fixes.map((fix) => ({ ...fix, speedMps: -1, courseDeg: null }));
  expect(replayTrip(recording({ fixes: marked }))).toEqual(replayTrip(recording()));
});

test('a file with a byte order mark, CRLF and blank lines prints one line per trip', () => {
  const { status, stdout } = replay(`\ufeff${recording()}\r\n\r\n${recording()}\r\n`);
  expect(status).toBe(0);
  expect(stdout).toBe(`${JSON.stringify(replayTrip(recording()))}\n`.repeat(2));
});

test('a bad line stops the replay with its number and its fault', () => {
  const { status, stderr } = replay(
    `${recording()}\n\n${recording({ fixes: [{ t: 0, lat: 95, lon: 1 }] })}`,
  );
  expect(status).toBe(1);
  expect(stderr).toMatch(/my trips\.jsonl: line 3: fixes\[0\]\.lat: Too big/);
});
