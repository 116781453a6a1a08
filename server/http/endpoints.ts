/** The JSON endpoints and the panorama relay. docs/api.md describes them. */
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import {
  healthSchema,
  panoReplySchema,
  PARTIAL_RESULTS_HEADER,
  placesReplySchema,
  reverseReplySchema,
  routesReplySchema,
} from '@/core/api/replies';
import type { Answer, Answers } from '@/server/answers/answers';
import type { Caller } from '@/server/sources';

import { languagesOf } from './languages';
import {
  nearbyQuery,
  panoIdQuery,
  panoImageQuery,
  pointQuery,
  readQuery,
  routeQuery,
  textQuery,
} from './queries';

declare module 'fastify' {
  interface FastifyRequest {
    arrivedAtMs: number;
  }
}

interface Query {
  Querystring: Record<string, unknown>;
}

/** Fastify compiles a serialiser from the schema, and leaves out any field that it lacks. */
const replying = (schema: z.ZodType) => ({
  schema: { response: { 200: z.toJSONSchema(schema, { target: 'draft-7' }) } },
});

const callerOf = (request: FastifyRequest): Caller => ({
  languages: languagesOf(request.headers['accept-language']),
  signal: request.signal,
  arrivedAtMs: request.arrivedAtMs,
});

async function unwrap<Value>(answer: Promise<Answer<Value>>, reply: FastifyReply): Promise<Value> {
  const { value, partial } = await answer;
  if (partial) reply.header(PARTIAL_RESULTS_HEADER, '1');
  return value;
}

export function serveEndpoints(app: FastifyInstance, answers: Answers): void {
  app.decorateRequest('arrivedAtMs', 0);
  app.addHook('onRequest', (request, reply, done) => {
    request.arrivedAtMs = performance.now();
    // Replies tell where someone is, and Google forbids storing its images.
    reply.header('cache-control', 'no-store');
    done();
  });

  app.get(
    '/health',
    { ...replying(healthSchema), config: { rateLimit: false } },
    () => answers.health,
  );

  app.get<Query>('/search', replying(placesReplySchema), (request, reply) => {
    const { query } = request;
    if ('category' in query) {
      const { category, radius, lat, lon } = readQuery(nearbyQuery, query);
      const nearby = { category, center: { lat, lon }, radiusM: radius };
      return unwrap(answers.nearby(nearby, callerOf(request)), reply);
    }
    const { q: text, suggest } = readQuery(textQuery, query);
    const near = 'lat' in query || 'lon' in query ? readQuery(pointQuery, query) : undefined;
    return suggest
      ? answers.suggest({ text, near })
      : unwrap(answers.search({ text, near }, callerOf(request)), reply);
  });

  app.get('/reverse', replying(reverseReplySchema), async (request, reply) => {
    const point = readQuery(pointQuery, request.query);
    return { address: await unwrap(answers.address(point, callerOf(request)), reply) };
  });

  app.get('/route', replying(routesReplySchema), (request) => {
    const { heading, ...trip } = readQuery(routeQuery, request.query);
    return answers.routes({ ...trip, headingDeg: heading }, callerOf(request));
  });

  app.get<Query>('/pano', replying(panoReplySchema), (request) => {
    const { query } = request;
    const wanted = 'id' in query ? readQuery(panoIdQuery, query) : readQuery(pointQuery, query);
    return answers.streetView().pano(wanted, callerOf(request));
  });

  // A HEAD request would pay for an image that nobody sees.
  app.get('/pano/image', { exposeHeadRoute: false }, async (request, reply) => {
    const { id, face } = readQuery(panoImageQuery, request.query);
    const { contentType, body } = await answers.streetView().image(id, face, callerOf(request));
    return reply.type(contentType).send(body);
  });
}
