/** The features of one tile, from which it and the tiles under it are cut. */
import { deserialize, serialize } from 'node:v8';

import { GeoJSONVT, type GeoJSONVTTile } from '@maplibre/geojson-vt';

import { mercatorX, mercatorY } from '@/core/map/mercator';
import { moved, type Geometry } from '@/server/regions/shapes/geometry';

import { BUFFER, EXTENT, type Address } from './address';
import { encodeTile, SHAPES, type Layers } from './encode';

export interface TileFeature {
  layer: string;
  geometry: Geometry;
  properties: Record<string, string | number | boolean | undefined>;
  /** The first and last tile zooms that show it; by default all do. */
  minZoom?: number;
  maxZoom?: number;
  /** Within its layer, a feature with a lower one is drawn first. Equals keep their order. */
  order?: number;
}

export interface Zooms {
  min: number;
  max: number;
}

const FEATURES_PER_PACK = 200;
const MAX_TILE_BYTES = 190_000;
/** In zoom levels. */
const THINNING_STEP = 0.5;
const MAX_THINNING = 3;

function layersAt({ features }: GeoJSONVTTile, zoom: number, areaZoom: number): Layers {
  const layers: Layers = {};
  for (const feature of features) {
    const { layer, properties, minZoom = -Infinity, maxZoom = zoom } = feature.tags as TileFeature;
    if ((feature.type === SHAPES.polygon ? areaZoom : zoom) < minZoom || zoom > maxZoom) continue;
    (layers[layer] ??= { features: [] }).features.push({ ...feature, tags: properties });
  }
  return layers;
}

/** Draws an overweight tile as if from further away, which sheds its smallest areas first. */
function encodeLightly(tile: GeoJSONVTTile, zoom: number, isDeepest: boolean): Buffer | undefined {
  for (let areaZoom = zoom; ; areaZoom -= THINNING_STEP) {
    const layers = layersAt(tile, zoom, areaZoom);
    if (Object.keys(layers).length === 0) return undefined;
    const bytes = encodeTile(layers);
    const canThin = !isDeepest && areaZoom > zoom - MAX_THINNING;
    if (bytes.length <= MAX_TILE_BYTES || !canThin) return bytes;
  }
}

export class Block {
  /** Outside the JavaScript heap, where they take a fraction of the room. */
  private readonly packs: Buffer[] = [];
  private loose: TileFeature[] = [];

  constructor(private readonly root: Address) {}

  add(feature: TileFeature): void {
    if (this.loose.push(feature) === FEATURES_PER_PACK) this.pack();
  }

  private pack(): void {
    this.packs.push(serialize(this.loose));
    this.loose = [];
  }

  /** Indexes the features as if the block were the whole world, which spares the zooms above it. */
  private index(deepestZoom: number): GeoJSONVT {
    const [z, x, y] = this.root;
    const size = 2 ** z;
    this.pack();
    const features = this.packs.splice(0).flatMap((pack) =>
      (deserialize(pack) as TileFeature[]).map(({ geometry, ...properties }) => ({
        type: 'Feature' as const,
        properties,
        geometry: moved(geometry, ([lon, lat]) => {
          const across = mercatorX(lon) * size - x;
          // What lies just over the date line is beside the block, not a world away.
          const laps = z > 0 ? Math.round(across / size) : 0;
          return [across - laps * size, mercatorY(lat) * size - y];
        }),
      })),
    );
    features.sort((a, b) => (a.properties.order ?? 0) - (b.properties.order ?? 0));
    return new GeoJSONVT(
      { type: 'FeatureCollection', features },
      {
        coordinates: 'unitSquare',
        wrap: z === 0,
        maxZoom: deepestZoom - z,
        indexMaxZoom: 0,
        extent: EXTENT,
        buffer: BUFFER,
      },
    );
  }

  /** Empties the block into its tiles down to `lastZoom`, leaving out the empty and the unwanted. */
  *cut(zooms: Zooms, lastZoom: number, isWanted: (address: Address) => boolean) {
    const index = this.index(zooms.max);
    const waiting = [this.root];
    for (const address of waiting) {
      const [z, x, y] = address;
      const depth = z - this.root[0];
      const tile = isWanted(address) && index.getTile(depth, x % 2 ** depth, y % 2 ** depth);
      if (!tile) continue;
      const bytes = z >= zooms.min && encodeLightly(tile, z, z === zooms.max);
      if (bytes) yield { address, bytes };
      for (let child = 0; child < 4 && z < lastZoom; child++) {
        waiting.push([z + 1, 2 * x + (child & 1), 2 * y + (child >> 1)]);
      }
    }
  }
}
