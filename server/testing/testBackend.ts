/** Runs the real HTTP server in a Jest test, and cleans up after it. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import mapValues from 'lodash/mapValues';

import type { LatLon } from '@/core/geo/point';
import { buildApp } from '@/server/http/app';
import { connectOnlineServices } from '@/server/providers/onlineServices';
import { type Environment, parseSettings } from '@/server/settings/settings';

import { memoryData } from './memoryData';

const cleanUps: (() => unknown)[] = [];
afterEach(() => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())));

export async function closedAfterTest<Server extends { close(): unknown }>(
  starting: Promise<Server>,
) {
  const server = await starting;
  cleanUps.push(() => server.close());
  return server;
}

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'world-map-viewer-'));
  cleanUps.push(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function until(condition: () => unknown) {
  for (let tries = 0; !condition(); tries++) {
    if (tries === 2000) throw new Error(`Never came true: ${condition}`);
    await sleep(10);
  }
}

export const at = ({ lat, lon }: LatLon) => `lat=${lat}&lon=${lon}`;
export const between = (from: LatLon, to: LatLon) =>
  `from=${from.lat},${from.lon}&to=${to.lat},${to.lon}`;

export async function startTestBackend(
  env: Environment = {},
  { local = memoryData(), asPublic = false, deadlineMs = 30_000, webDir = '' } = {},
) {
  const parsed = parseSettings({ DATA_DIR: scratchFolder(), RATE_LIMIT_PER_MINUTE: '0', ...env });
  // Stand-ins play the public servers; the real ones are never given to a running backend.
  const servers = mapValues(parsed.servers, (server) =>
    server && !server.isPublic ? { ...server, isPublic: asPublic } : undefined,
  );
  const settings = { ...parsed, servers };
  const log: string[] = [];
  const online = connectOnlineServices(settings, deadlineMs);
  const app = await buildApp({ settings, local, online, webDir, warn: (line) => log.push(line) });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  cleanUps.push(() => {
    app.server.closeAllConnections();
    return app.close();
  });

  let [received, ended] = [0, 0];
  app.server.on('request', (_request, response) => {
    received++;
    response.on('close', () => ended++);
  });

  return {
    url,
    log,
    /** Resolve once this many requests in all have arrived, or have been answered or dropped. */
    received: (count: number) => until(() => received >= count),
    ended: (count: number) => until(() => ended >= count),
    async get(target: string, init?: RequestInit) {
      const response = await fetch(url + target, init);
      const isJson = response.headers.get('content-type')?.includes('json');
      const body: any = await (isJson ? response.json() : response.text());
      return { status: response.status, headers: response.headers, body };
    },
  };
}
