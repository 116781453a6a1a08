import { crc32, gunzipSync } from 'node:zlib';

import type { FastifyInstance } from 'fastify';

import type { TileReader } from '@/server/sources';

import { readQuery, tilePath } from './queries';

/**
 * A tile's address stays the same when its region is imported again, so clients keep tiles but ask
 * each time whether theirs is current.
 */
export function serveTiles(app: FastifyInstance, name: string, readTile: TileReader): void {
  app.get(`/tiles/${name}/:z/:x/:y`, (request, reply) => {
    const { z, x, y } = readQuery(tilePath, request.params);
    const tile = readTile(z, x, y);
    reply.headers({ 'cache-control': 'public, no-cache', vary: 'accept-encoding' });
    if (!tile) return reply.code(204).send();

    const etag = `W/"${tile.length.toString(36)}-${crc32(tile).toString(36)}"`;
    reply.header('etag', etag);
    if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();

    reply.type('application/vnd.mapbox-vector-tile');
    return /gzip|\*/.test(request.headers['accept-encoding'] ?? 'gzip')
      ? reply.header('content-encoding', 'gzip').send(tile)
      : reply.send(gunzipSync(tile));
  });
}
