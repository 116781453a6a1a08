/** The world's vector tiles, built once from the data packages. */
import { WORLD_TILE_ZOOMS } from '@/core/map/worldTiles';
import { createTileWriter, openTileStore, type TileStore } from '@/server/regions/tileStore';

import { readWorldLabels } from './worldLabels';
import { readInlandLines, readWorldShapes } from './worldShapes';

/** Raise it whenever the tiles would come out differently, so that stored ones are rebuilt. */
export const WORLD_TILES_VERSION = 2;

export function buildWorldTiles(file: string): void {
  const writer = createTileWriter(file, WORLD_TILE_ZOOMS);
  const { land, lakes, borders } = readWorldShapes('10m');
  const { rivers, stateBorders } = readInlandLines();

  for (const [layer, polygons] of Object.entries({ land, lake: lakes })) {
    for (const coordinates of polygons) {
      writer.add({ layer, geometry: { type: 'Polygon', coordinates }, properties: {} });
    }
  }
  for (const [layer, lines, properties] of [
    ['river', rivers, {}],
    ['border', stateBorders, { class: 'state' }],
    ['border', borders, { class: 'country' }],
  ] as const) {
    for (const coordinates of lines) {
      writer.add({ layer, geometry: { type: 'LineString', coordinates }, properties });
    }
  }
  for (const { lat, lon, ...properties } of readWorldLabels()) {
    writer.add({
      layer: 'label',
      geometry: { type: 'Point', coordinates: [lon, lat] },
      properties,
      // The deepest tiles also carry the names that show only once they are enlarged.
      minZoom: Math.min(properties.minZoom, WORLD_TILE_ZOOMS.max),
    });
  }
  writer.finish();
}

export const openWorldTiles = (file: string): TileStore => openTileStore([file]);
