/** Every error leaves as `{error: {code, message}}`, and none puts a query or a position in the log. */
import type { FastifyReply } from 'fastify';

import { Failure } from '@/server/failure';
import type { Warn } from '@/server/sources';

/** An unexpected error's message may quote the request, so the log gets only its kind and place. */
function withoutMessage({ name, code = '', stack = '' }: NodeJS.ErrnoException): string {
  const frames = stack.split('\n').filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line));
  return [`Unexpected ${name} ${code}`, ...frames].join('\n');
}

function asFailure(error: Error & { statusCode?: number }, warn: Warn): Failure {
  if (error instanceof Failure) {
    if (error.fromProvider) warn(error.message);
    return error;
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Failure('bad_request', 'The request is not valid.');
  }
  warn(withoutMessage(error));
  return new Failure('internal', 'The backend failed. Its log says where.');
}

export function sendError(error: Error, reply: FastifyReply, warn: Warn): void {
  const { statusCode, code, message, retryAfterS } = asFailure(error, warn);
  if (retryAfterS) reply.header('retry-after', retryAfterS);
  reply.code(statusCode).header('cache-control', 'no-store').send({ error: { code, message } });
}
