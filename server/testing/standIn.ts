/** A loopback HTTP server that plays an outside service, records its requests and can misbehave. */
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface Asked {
  url: URL;
  /** The path and query exactly as sent. */
  target: string;
  method: string;
  headers: IncomingHttpHeaders;
  body: string;
  atMs: number;
  /** The client hung up before it was answered. */
  dropped: boolean;
}

export interface Reply {
  status?: number;
  headers?: Record<string, string>;
  /** A string is sent as HTML, a buffer as it is, and anything else as JSON. */
  body: unknown;
}

type Behaviour = (asked: Asked) => Reply | Promise<Reply>;

export const hang: Behaviour = () => new Promise(() => undefined);

export const refuse =
  (status: number, headers?: Reply['headers']): Behaviour =>
  () => ({ status, headers, body: '<html><body>Go away</body></html>' });

export async function startStandIn(normal: Behaviour, port = 0) {
  const requests: Asked[] = [];
  let behaviour = normal;

  const server = createServer(async (request, response) => {
    const asked: Asked = {
      url: new URL(request.url!, 'http://stand-in'),
      target: request.url!,
      method: request.method!,
      headers: request.headers,
      atMs: performance.now(),
      body: await text(request).catch(() => ''),
      dropped: false,
    };
    requests.push(asked);
    response.on('close', () => (asked.dropped = !response.writableEnded));
    const { status = 200, headers, body } = await behaviour(asked);
    const isRaw = typeof body === 'string' || Buffer.isBuffer(body);
    response.writeHead(status, {
      'content-type': isRaw ? 'text/html' : 'application/json',
      ...headers,
    });
    response.end(isRaw ? body : JSON.stringify(body));
  }).listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    normal,
    /** Answers with `next` from now on; with no argument, normally again. */
    behave(next: Behaviour = normal) {
      behaviour = next;
    },
    /** Keeps every request waiting until the returned function is called. */
    hold() {
      let release!: () => void;
      const released = new Promise<void>((resolve) => (release = resolve));
      behaviour = (asked) => released.then(() => normal(asked));
      return release;
    },
    async close() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
