import type { Bounds } from '@/core/geo/bounds';
import { STREET_TILE_ZOOMS } from '@/core/map/streetTiles';
import { readFeatures } from '@/server/regions/osm/readFeatures';
import { padded, type Rings } from '@/server/regions/shapes/geometry';
import { createTileWriter } from '@/server/regions/tileStore';

import { drawFeature } from './drawFeature';
import { createGround, OFFSHORE_M } from './ground';

/** Cuts an extract into the street tiles of `bounds`. */
export function buildStreetTiles(
  extract: string,
  bounds: Bounds,
  file: string,
  onProgress?: (share: number) => void,
): void {
  const tiles = createTileWriter(file, STREET_TILE_ZOOMS, padded(bounds, OFFSHORE_M));
  const ground = createGround(bounds);
  readFeatures(
    extract,
    (feature) => {
      ground.add(feature);
      for (const drawn of drawFeature(feature)) tiles.add(drawn);
    },
    onProgress,
  );

  const addAreas = (layer: 'ground' | 'water', polygons: Rings[]) =>
    polygons.forEach((coordinates) =>
      tiles.add({ layer, geometry: { type: 'Polygon', coordinates }, properties: {} }),
    );
  const { land, water } = ground.shapes();
  addAreas('ground', land);
  addAreas('water', water);
  tiles.finish();
}
