/** Starts and stops the whole backend. */
import { once } from 'node:events';
import { type AddressInfo, createServer, isIPv6 } from 'node:net';

import { LRUCache } from 'lru-cache';

import { connectOnlineServices } from '@/server/providers/onlineServices';
import type { Settings } from '@/server/settings/settings';
import type { LocalData, Warn } from '@/server/sources';

import { buildApp } from './app';

/** Requests under way get this long to finish when the backend stops. */
const GRACE_MS = 3000;
const SWEEP_MS = 50;

interface ServeOptions {
  settings: Settings;
  webDir?: string;
  openData: () => Promise<LocalData>;
  warn: Warn;
}

interface Backend {
  url: string;
  stop: () => Promise<void>;
}

function explainListenError({ code }: NodeJS.ErrnoException, { host, port }: Settings): Error {
  if (code === 'EADDRINUSE') {
    return new Error(`Port ${port} is already in use. Stop what uses it, or set PORT to another.`);
  }
  if (code === 'EACCES')
    return new Error(`This user may not open port ${port}. Set PORT to another.`);
  return new Error(`HOST is ${host}, which is not an address of this machine (${code}).`);
}

async function tryPort({ host, port }: Settings): Promise<void> {
  const probe = createServer((socket) => socket.destroy()).listen(port, host);
  await once(probe, 'listening');
  await once(probe.close(), 'close');
}

/** A provider that is down would otherwise write a line for every request. */
function oncePerMinute(warn: Warn): Warn {
  const recent = new LRUCache<string, true>({ max: 100, ttl: 60_000 });
  return (message) => {
    if (recent.has(message)) return;
    recent.set(message, true);
    warn(message);
  };
}

export async function serve({ settings, webDir, openData, warn }: ServeOptions): Promise<Backend> {
  const { host, port } = settings;
  const failToListen = (error: NodeJS.ErrnoException) => {
    throw explainListenError(error, settings);
  };
  // Preparing data can take minutes: a taken port should be known before that.
  await tryPort(settings).catch(failToListen);

  const local = await openData();
  const online = connectOnlineServices(settings);
  const app = await buildApp({ settings, local, online, webDir, warn: oncePerMinute(warn) });
  await app.listen({ host, port }).catch(failToListen);

  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`,
    stop: async () => {
      const cutOff = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
      // Closing alone would wait on kept-alive connections that were busy when it began.
      const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
      await app.close();
      clearTimeout(cutOff);
      clearInterval(sweep);
      local.close();
    },
  };
}
