import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Expo puts a hash of the content in these files' names, so they never change. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

export async function serveWebBuild(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(staticFiles, {
    root: folder,
    preCompressed: true,
    setHeaders: (reply, file) => {
      const lifetime = HASHED_NAME.test(file) ? 'max-age=31536000, immutable' : 'no-cache';
      reply.header('cache-control', `public, ${lifetime}`);
    },
  });
}
