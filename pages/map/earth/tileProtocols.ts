/** Where the style's tiles come from, and what happens when the backend can't be reached. */
import debounce from 'lodash/debounce';
import { addProtocol, type Map as MapLibreMap } from 'maplibre-gl';

import { STREET_TILE_PATH } from '@/core/map/streetTiles';
import { WORLD_TILE_PATH, WORLD_TILE_ZOOMS } from '@/core/map/worldTiles';

import { cutCoarseTile } from './coarseTiles';
import { paintTile, type Picture } from './pictureTiles';
import { addressOf, fillAddress, type TileAddress } from './tileAddress';

const RETRY_S = 10;
const UNREACHABLE = 'The backend did not send the tile.';

async function download(path: string, address: TileAddress, { signal }: AbortController) {
  // Relative to the page's folder, since the backend's address may have a path of its own.
  const reply = await fetch(`..${fillAddress(path, address)}`, { signal }).catch(() => undefined);
  const data = reply?.ok ? await reply.arrayBuffer().catch(() => undefined) : undefined;
  signal.throwIfAborted();
  return data;
}

export function supplyTiles(map: MapLibreMap): void {
  addProtocol('picture', async ({ url }) => ({
    data: await paintTile(url.split('/')[2] as Picture, addressOf(url)),
  }));

  addProtocol('world', async ({ url }, abort) => {
    const address = addressOf(url);
    if (address.z < WORLD_TILE_ZOOMS.min) return { data: cutCoarseTile(address) };
    const data = await download(WORLD_TILE_PATH, address, abort);
    // The stand-in soon expires, which makes MapLibre ask again.
    return data ? { data } : { data: cutCoarseTile(address), cacheControl: `max-age=${RETRY_S}` };
  });

  const missed: TileAddress[] = [];
  const retry = debounce(() => map.refreshTiles('streets', missed.splice(0)), RETRY_S * 1000);
  addProtocol('streets', async ({ url }, abort) => {
    const address = addressOf(url);
    const data = await download(STREET_TILE_PATH, address, abort);
    if (data) return { data };
    missed.push(address);
    retry();
    // Unlike an empty tile, a failed one lets a coarser tile that has been seen show in its place.
    throw new Error(UNREACHABLE);
  });

  map.on('error', ({ error }) => {
    if (error.message !== UNREACHABLE) console.error(error);
  });
}
