import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { SETTING_NAMES } from '@/server/settings/settings';

// An empty value overrides a developer's `.env`, which may name real services.
const UNSET = Object.fromEntries(SETTING_NAMES.map((name) => [name, '']));

/** Starts the real backend on a free loopback port. It sees only the settings given here. */
export async function startBackend(settings = {}) {
  const webDir = process.env.E2E_WEB ?? 'dist/web';
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/cli.ts', '--web', webDir], {
    env: { PATH: process.env.PATH, ...UNSET, PORT: '0', RATE_LIMIT_PER_MINUTE: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  for await (const line of createInterface(child.stdout)) {
    const url = /ready at (\S+)/.exec(line)?.[1];
    if (!url) continue;
    child.stdout.resume();
    return { url, stop: async () => void (child.kill(), await exited) };
  }
  throw new Error('The backend stopped before it was ready');
}
