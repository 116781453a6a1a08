/** Gzipped Mapbox vector tiles. */
import { gunzipSync, gzipSync } from 'node:zlib';

import { VectorTile } from '@mapbox/vector-tile';
import type { GeoJSONVTFeature, GeoJSONVTTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { PbfReader } from 'pbf';

import { EXTENT } from './address';

export type Layers = Record<string, GeoJSONVTTile>;

export const SHAPES = { point: 1, line: 2, polygon: 3 } as const;

export const encodeTile = (layers: Layers): Buffer =>
  gzipSync(fromGeojsonVt(layers, { version: 2, extent: EXTENT }));

/** One tile with the features of several. Joining their bytes would repeat the layers' names. */
export function mergeTiles(tiles: readonly Uint8Array[]): Buffer {
  const layers: Layers = {};
  for (const tile of tiles) {
    for (const layer of Object.values(new VectorTile(new PbfReader(gunzipSync(tile))).layers)) {
      const { features } = (layers[layer.name] ??= { features: [] });
      for (let index = 0; index < layer.length; index++) {
        const feature = layer.feature(index);
        const { type, properties: tags } = feature;
        const lines = feature.loadGeometry().map((line) => line.map(({ x, y }) => [x, y]));
        const geometry = type === SHAPES.point ? lines.flat() : lines;
        features.push({ type, tags, geometry } as GeoJSONVTFeature);
      }
    }
  }
  return encodeTile(layers);
}
