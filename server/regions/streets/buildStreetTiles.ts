import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { Bounds } from '@/core/geo/bounds';
import { STREET_TILE_ZOOMS } from '@/core/map/streetTiles';
import { readFeatures } from '@/server/regions/osm/readFeatures';
import { outerAreaM2, padded, polygonsOf, type Rings } from '@/server/regions/shapes/geometry';
import { createTileWriter } from '@/server/regions/tileStore';

import { drawFeature, type StreetFeature } from './drawFeature';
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
  const landcover: StreetFeature[] = [];
  readFeatures(
    extract,
    (feature) => {
      ground.add(feature);
      for (const drawn of drawFeature(feature)) {
        if (drawn.layer === 'landcover') landcover.push(drawn);
        else tiles.add(drawn);
      }
    },
    onProgress,
  );

  // Largest first, so that a garden is drawn over the district around it.
  const size = ({ geometry }: StreetFeature) => -sumBy(polygonsOf(geometry), outerAreaM2);
  for (const area of sortBy(landcover.splice(0), size)) tiles.add(area);

  const addAreas = (layer: 'ground' | 'water', polygons: Rings[]) =>
    polygons.forEach((coordinates) =>
      tiles.add({ layer, geometry: { type: 'Polygon', coordinates }, properties: {} }),
    );
  const { land, water } = ground.shapes();
  addAreas('ground', land);
  addAreas('water', water);
  tiles.finish();
}
