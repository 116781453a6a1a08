import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { version } from '@/package.json';
import { SETTING_NAMES } from '@/server/settings/settings';
import { scratchFolder } from '@/server/testing/testBackend';

const ROOT = path.join(__dirname, '..');

function run(args, { env = {}, cwd = scratchFolder() } = {}) {
  const tsx = [require.resolve('tsx/cli'), '--tsconfig', path.join(ROOT, 'tsconfig.json')];
  const command = [...tsx, path.join(__dirname, 'cli.ts'), ...args];
  return new Promise((resolve) => {
    execFile(process.execPath, command, { env, cwd }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

it('prints its version', async () => {
  expect(await run(['--version'])).toEqual({ code: 0, stdout: `${version}\n`, stderr: '' });
});

it('describes every setting in its help, the example .env and the manual', async () => {
  const { stdout: help } = await run(['--help']);
  const pages = ['.env.example', 'docs/deployment.md'].map((file) =>
    readFileSync(path.join(ROOT, file), 'utf8'),
  );
  for (const text of [help, ...pages]) {
    expect(SETTING_NAMES.filter((name) => !text.includes(name))).toEqual([]);
  }
});

it.each([
  [['--prot', '80'], /--prot[^]*--help/],
  [['--web', 'nowhere'], /nowhere has no index\.html/],
])('refuses %j', async (args, message) => {
  expect(await run(args)).toMatchObject({ code: 1, stderr: expect.stringMatching(message) });
});

it('reads .env, lets the environment overrule it, and stops at a wrong value', async () => {
  const cwd = scratchFolder();
  writeFileSync(path.join(cwd, '.env'), 'PORT=eighty\nRATE_LIMIT_PER_MINUTE=lots\n');
  expect(await run([], { cwd, env: { PORT: '0' } })).toMatchObject({
    code: 1,
    stderr: 'RATE_LIMIT_PER_MINUTE must be a whole number, or 0 for no limit.\n',
  });
});
