import type { preHandlerHookHandler } from 'fastify';

/**
 * Lets one request run per turn of the event loop, in order of arrival.
 *
 * Local searches are synchronous, and Node would run all that have arrived in one long turn. It
 * accepts only one connection per turn, so under load new clients and the replies of the
 * routing engine would wait for seconds. Waiting here also lets an abandoned keystroke be skipped.
 */
export function takeTurns(): preHandlerHookHandler {
  const waiting: (() => void)[] = [];

  function runNext(): void {
    const run = waiting.shift();
    if (waiting.length > 0) setImmediate(runNext);
    run?.();
  }

  return (request, _reply, done) => {
    if (waiting.length === 0) setImmediate(runNext);
    waiting.push(() => {
      if (!request.socket.destroyed) done();
    });
  };
}
