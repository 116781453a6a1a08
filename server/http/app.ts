import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';

import { PARTIAL_RESULTS_HEADER } from '@/core/api/replies';
import { Answers } from '@/server/answers/answers';
import { Failure } from '@/server/failure';
import type { Settings } from '@/server/settings/settings';
import type { LocalData, OnlineServices, Warn } from '@/server/sources';

import { serveEndpoints } from './endpoints';
import { sendClientError, sendError } from './errors';
import { takeTurns } from './takeTurns';
import { serveTiles } from './tiles';
import { serveWebBuild } from './webBuild';

/** How long a client may take to send its request. */
const REQUEST_TIMEOUT_MS = 30_000;

interface AppParts {
  settings: Settings;
  local: LocalData;
  online: OnlineServices;
  /** The folder of the web build. Without it, only the API is served. */
  webDir?: string;
  warn: Warn;
}

async function limitRate(api: FastifyInstance, { settings, warn }: AppParts): Promise<void> {
  await api.register(rateLimit, {
    max: settings.rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (request, { after }) => {
      if (request.headers['x-forwarded-for'] && settings.trustedProxies.length === 0) {
        warn('All clients behind a proxy share one rate limit. Name the proxy in TRUST_PROXY.');
      }
      return new Failure('rate_limited', `Too many requests. Try again in ${after}.`);
    },
  });
}

/** Requests are not logged: their addresses hold what people search for and where they are. */
export async function buildApp(parts: AppParts): Promise<FastifyInstance> {
  const { settings, local, online, webDir, warn } = parts;
  const app = Fastify({
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Requests on open connections are still answered while the server closes.
    return503OnClosing: false,
    clientErrorHandler: sendClientError,
    frameworkErrors: (error, _request, reply) => sendError(error, reply, warn),
  });
  app.addHook('preHandler', takeTurns());
  app.setErrorHandler((error: Error, _request, reply) => sendError(error, reply, warn));
  app.setNotFoundHandler(() => {
    throw new Failure('not_found', 'There is nothing at this address.');
  });

  // The map and panorama pages have no origin, and the API has no cookies or accounts to protect.
  await app.register(cors, {
    origin: '*',
    methods: ['GET'],
    exposedHeaders: [PARTIAL_RESULTS_HEADER, 'retry-after'],
    maxAge: 86_400,
  });
  await app.register(async (api) => {
    if (settings.rateLimitPerMinute > 0) await limitRate(api, parts);
    serveEndpoints(api, new Answers(local, online, warn));
  });
  serveTiles(app, 'streets', (z, x, y) => local.streetTile(z, x, y));
  serveTiles(app, 'world', (z, x, y) => local.worldTile(z, x, y));
  if (webDir) await serveWebBuild(app, webDir);
  return app;
}
