/** Vector tiles, cut once and kept gzipped in SQLite, so that serving one is a single look-up. */
import { deserialize, serialize } from 'node:v8';
import { gunzipSync, gzipSync } from 'node:zlib';

import { VectorTile } from '@mapbox/vector-tile';
import { GeoJSONVT, type GeoJSONVTFeature, type GeoJSONVTTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import Database from 'libsql';
import clamp from 'lodash/clamp';
import { LRUCache } from 'lru-cache';
import { PbfReader } from 'pbf';

import { lonSpanDeg, type Bounds } from '@/core/geo/bounds';
import { mercatorX, mercatorY } from '@/core/map/mercator';
import type { TileReader } from '@/server/sources';

import { boxOf, linesOf, type Geometry } from './shapes/geometry';

export interface TileFeature {
  layer: string;
  geometry: Geometry;
  properties: Record<string, string | number | boolean | undefined>;
  /** The first and last tile zooms that show it; by default all do. */
  minZoom?: number;
  maxZoom?: number;
}

export interface TileWriter {
  /** Within a layer, features are drawn in the order in which they were added. */
  add(feature: TileFeature): void;
  finish(): void;
}

export interface TileStore {
  read: TileReader;
  close(): void;
}

type Address = [z: number, x: number, y: number];
type Layers = Record<string, GeoJSONVTTile>;

const EXTENT = 4096;
const BUFFER = 64;
/** Deeper tiles are cut one tile of this zoom at a time, which bounds an import's memory. */
const BLOCK_ZOOM = 11;
const FEATURES_PER_PACK = 500;
const MAX_TILE_BYTES = 190_000;
/** In zoom levels. */
const THINNING_STEP = 0.5;
const MAX_THINNING = 3;
const POINT = 1;
const POLYGON = 3;
const MERGED_CACHE_BYTES = 16e6;
const WORLD: Bounds = { west: -180, south: -90, east: 180, north: 90 };

const keyOf = (...[z, x, y]: Address) => (y * 2 ** z + x) * 32 + z;

/** The first and last column and row that a box and its tiles' buffers touch. */
function tileRange({ west, south, east, north }: Bounds, z: number) {
  const size = 2 ** z;
  const margin = BUFFER / EXTENT;
  const column = (lon: number, shift: number) => Math.floor(mercatorX(lon) * size + shift);
  const row = (lat: number, shift: number) =>
    clamp(Math.floor(mercatorY(lat) * size + shift), 0, size - 1);
  return {
    left: column(west, -margin),
    right: column(east, margin),
    top: row(north, -margin),
    bottom: row(south, margin),
  };
}

function touches(bounds: Bounds, [z, x, y]: Address): boolean {
  const east = bounds.west + lonSpanDeg(bounds);
  const { left, right, top, bottom } = tileRange({ ...bounds, east }, z);
  return y >= top && y <= bottom && (x - left + 2 ** z) % 2 ** z <= right - left;
}

/** Features that wait to be cut, packed outside the JavaScript heap. */
class Block {
  private readonly packs: Buffer[] = [];
  private loose: TileFeature[] = [];

  constructor(readonly root: Address) {}

  add(feature: TileFeature): void {
    if (this.loose.push(feature) < FEATURES_PER_PACK) return;
    this.packs.push(serialize(this.loose));
    this.loose = [];
  }

  features(): TileFeature[] {
    return [...this.packs.flatMap((pack) => deserialize(pack) as TileFeature[]), ...this.loose];
  }
}

const encode = (layers: Layers) => gzipSync(fromGeojsonVt(layers, { version: 2, extent: EXTENT }));

function layersAt({ features }: GeoJSONVTTile, zoom: number, areaZoom: number): Layers {
  const layers: Layers = {};
  for (const feature of features) {
    const { layer, properties, minZoom = -Infinity, maxZoom = zoom } = feature.tags as TileFeature;
    if ((feature.type === POLYGON ? areaZoom : zoom) < minZoom || zoom > maxZoom) continue;
    (layers[layer] ??= { features: [] }).features.push({ ...feature, tags: properties });
  }
  return layers;
}

/** Draws an overweight tile as if from further away, which sheds its smallest areas first. */
function encodeLightly(tile: GeoJSONVTTile, zoom: number, isDeepest: boolean): Buffer | undefined {
  for (let areaZoom = zoom; ; areaZoom -= THINNING_STEP) {
    const layers = layersAt(tile, zoom, areaZoom);
    if (Object.keys(layers).length === 0) return undefined;
    const bytes = encode(layers);
    if (bytes.length <= MAX_TILE_BYTES || isDeepest || areaZoom <= zoom - MAX_THINNING)
      return bytes;
  }
}

/** Writes a new tile file, leaving out tiles that are empty or wholly outside `bounds`. */
export function createTileWriter(
  file: string,
  zooms: { min: number; max: number },
  bounds = WORLD,
): TileWriter {
  const overview = new Block([0, 0, 0]);
  const blocks = new Map<number, Block>();

  function* cut(block: Block, lastZoom: number): Generator<[number, Buffer]> {
    const features = block.features().map(({ geometry, ...properties }) => ({
      type: 'Feature' as const,
      geometry,
      properties,
    }));
    const index = new GeoJSONVT(
      { type: 'FeatureCollection', features },
      { maxZoom: zooms.max, indexMaxZoom: 0, extent: EXTENT, buffer: BUFFER },
    );
    const waiting = [block.root];
    for (const address of waiting) {
      const [z, x, y] = address;
      const tile = touches(bounds, address) && index.getTile(z, x, y);
      if (!tile) continue;
      const bytes = z >= zooms.min && encodeLightly(tile, z, z === zooms.max);
      if (bytes) yield [keyOf(z, x, y), bytes];
      for (let child = 0; child < 4 && z < lastZoom; child++) {
        waiting.push([z + 1, 2 * x + (child & 1), 2 * y + (child >> 1)]);
      }
    }
  }

  return {
    add(feature) {
      if ((feature.minZoom ?? 0) < BLOCK_ZOOM) overview.add(feature);
      if (zooms.max < BLOCK_ZOOM) return;
      const { left, right, top, bottom } = tileRange(boxOf(linesOf(feature.geometry)), BLOCK_ZOOM);
      for (let x = left; x <= right; x++) {
        for (let y = top; y <= bottom; y++) {
          const root: Address = [BLOCK_ZOOM, x & (2 ** BLOCK_ZOOM - 1), y];
          const key = keyOf(...root);
          if (!blocks.has(key) && touches(bounds, root)) blocks.set(key, new Block(root));
          blocks.get(key)?.add(feature);
        }
      }
    },

    finish() {
      const database = new Database(file);
      database.exec(`
        PRAGMA journal_mode = OFF;
        BEGIN;
        CREATE TABLE tiles (key INTEGER PRIMARY KEY, data BLOB NOT NULL);
      `);
      const insert = database.prepare('INSERT INTO tiles VALUES (?, ?)');
      for (const row of cut(overview, Math.min(zooms.max, BLOCK_ZOOM - 1))) insert.run(row);
      for (const block of blocks.values()) {
        for (const row of cut(block, zooms.max)) insert.run(row);
      }
      database.exec('COMMIT');
      database.close();
    },
  };
}

/** One tile with the features of several. Joining their bytes would repeat the layers' names. */
function merge(tiles: Uint8Array[]): Buffer {
  const layers: Layers = {};
  for (const tile of tiles) {
    for (const layer of Object.values(new VectorTile(new PbfReader(gunzipSync(tile))).layers)) {
      const { features } = (layers[layer.name] ??= { features: [] });
      for (let index = 0; index < layer.length; index++) {
        const feature = layer.feature(index);
        const lines = feature.loadGeometry().map((line) => line.map(({ x, y }) => [x, y]));
        const geometry = feature.type === POINT ? lines.flat() : lines;
        features.push({
          type: feature.type,
          tags: feature.properties,
          geometry,
        } as GeoJSONVTFeature);
      }
    }
  }
  return encode(layers);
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
    read(z, x, y) {
      if (Math.min(x, y) < 0 || Math.max(x, y) >= 2 ** z || z > 24) return undefined;
      const key = keyOf(z, x, y);
      if (merged.has(key)) return merged.get(key);
      const tiles = selects.flatMap((select) => (select.get(key) as [Buffer] | undefined) ?? []);
      if (tiles.length < 2) return tiles[0];
      const tile = merge(tiles);
      merged.set(key, tile);
      return tile;
    },
    close: () => databases.forEach((database) => database.close()),
  };
}
