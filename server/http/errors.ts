/** Every error leaves as `{error: {code, message}}`, and none puts a query or a position in the log. */
import type { Socket } from 'node:net';

import type { FastifyReply } from 'fastify';

import { Failure } from '@/server/failure';
import type { Warn } from '@/server/sources';

const NOT_VALID = 'The request is not valid.';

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
    return new Failure('bad_request', NOT_VALID);
  }
  warn(withoutMessage(error));
  return new Failure('internal', 'The backend failed. Its log says where.');
}

export function sendError(error: Error, reply: FastifyReply, warn: Warn): void {
  const { statusCode, code, message, retryAfterS } = asFailure(error, warn);
  if (retryAfterS) reply.header('retry-after', retryAfterS);
  reply.code(statusCode).header('cache-control', 'no-store').send({ error: { code, message } });
}

/** For what Node's parser refuses before there is a request, such as an address of over 16 kB. */
export function sendClientError({ code }: NodeJS.ErrnoException, socket: Socket): void {
  const message =
    code === 'HPE_HEADER_OVERFLOW' ? 'A parameter or header is far too long.' : NOT_VALID;
  const body = JSON.stringify({ error: { code: 'bad_request', message } });
  const head = [
    'HTTP/1.1 400 Bad Request',
    'content-type: application/json',
    `content-length: ${body.length}`,
    'access-control-allow-origin: *',
    'connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
