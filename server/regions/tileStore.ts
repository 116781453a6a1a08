/** Vector tiles, cut once and kept gzipped in SQLite, so that serving one is a single look-up. */
import Database from 'libsql';
import { LRUCache } from 'lru-cache';

import type { Bounds } from '@/core/geo/bounds';
import type { TileReader } from '@/server/sources';

import { isOnMap, keyOf, touches, type Address } from './tiles/address';
import { Block, type TileFeature, type Zooms } from './tiles/block';
import { mergeTiles } from './tiles/encode';
import { spread } from './tiles/spread';

interface TileWriter {
  add(feature: TileFeature): void;
  finish(): void;
}

export interface TileStore {
  read: TileReader;
  close(): void;
}

/** Deeper tiles are cut one tile of this zoom at a time, which bounds an import's memory. */
const BLOCK_ZOOM = 12;
const MERGED_CACHE_BYTES = 16e6;
const WORLD: Bounds = { west: -180, south: -90, east: 180, north: 90 };

/** Writes a new tile file, leaving out tiles that are empty or wholly outside `bounds`. */
export function createTileWriter(file: string, zooms: Zooms, bounds = WORLD): TileWriter {
  const isWanted = (address: Address) => touches(bounds, address);
  const overview = new Block([0, 0, 0]);
  const lastOverviewZoom = Math.min(zooms.max, BLOCK_ZOOM - 1);
  const blocks = new Map<number, Block>();

  return {
    add(feature) {
      if ((feature.minZoom ?? 0) <= lastOverviewZoom) overview.add(feature);
      if (zooms.max < BLOCK_ZOOM) return;
      spread(feature.geometry, BLOCK_ZOOM, (root, geometry) => {
        const key = keyOf(root);
        if (!blocks.has(key) && isWanted(root)) blocks.set(key, new Block(root));
        blocks.get(key)?.add({ ...feature, geometry });
      });
    },

    finish() {
      const database = new Database(file);
      database.exec(`
        PRAGMA journal_mode = OFF;
        BEGIN;
        CREATE TABLE tiles (key INTEGER PRIMARY KEY, data BLOB NOT NULL);
      `);
      const insert = database.prepare('INSERT INTO tiles VALUES (?, ?)');
      for (const block of [...blocks.values(), overview]) {
        const lastZoom = block === overview ? lastOverviewZoom : zooms.max;
        for (const { address, bytes } of block.cut(zooms, lastZoom, isWanted)) {
          insert.run([keyOf(address), bytes]);
        }
      }
      database.exec('COMMIT');
      database.close();
    },
  };
}

/** Reads tile files as one: a tile that several of them hold shows the features of all. */
export function openTileStore(files: readonly string[]): TileStore {
  const databases = files.map((file) => new Database(file));
  const selects = databases.map((database) =>
    database.prepare('SELECT data FROM tiles WHERE key = ?').raw(),
  );
  const merged = new LRUCache<number, Uint8Array>({
    maxSize: MERGED_CACHE_BYTES,
    sizeCalculation: (tile) => tile.length,
  });

  return {
    read(...address) {
      if (!isOnMap(address)) return undefined;
      const key = keyOf(address);
      if (merged.has(key)) return merged.get(key);
      const tiles = selects.flatMap((select) => (select.get(key) as [Buffer] | undefined) ?? []);
      if (tiles.length < 2) return tiles[0];
      const tile = mergeTiles(tiles);
      merged.set(key, tile);
      return tile;
    },
    close: () => databases.forEach((database) => database.close()),
  };
}
