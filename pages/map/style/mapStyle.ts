import type {
  LayerSpecification,
  RasterSourceSpecification,
  StyleSpecification,
} from 'maplibre-gl';

import { PICTURE_FADES } from '@/core/map/coverage';
import type { MapLook } from '@/core/map/protocol';
import { STREET_TILE_ZOOMS } from '@/core/map/streetTiles';
import { WORLD_TILE_ZOOMS } from '@/core/map/worldTiles';
import { overNames, underNames } from '@/pages/map/scene/lineLayers';

import { byZoom, mapZoom } from './expressions';
import { doorLabels, streetLabels } from './streetLabels';
import { raisedBuildings, streetGround } from './streetLayers';
import { worldBorders, worldGround, worldLabels } from './worldLayers';

/** By these zooms the earth looks flat, and the flat map is cheaper to draw. */
const FLATTENING_ZOOMS = [6, 7] as const;

const picture = (name: string, maxzoom: number): RasterSourceSpecification => ({
  type: 'raster',
  tiles: [`picture://${name}/{z}/{x}/{y}`],
  tileSize: 512,
  maxzoom,
});

/** The whole style but for the scene's sources, which outlive it. */
export function mapStyle(look: MapLook): StyleSpecification {
  const { layer, threeD } = look;
  const [pictureFull, pictureGone] = [
    mapZoom(PICTURE_FADES[layer][0]),
    mapZoom(PICTURE_FADES[layer][1]),
  ];
  const globe: LayerSpecification = {
    id: 'globe',
    type: 'raster',
    source: layer,
    maxzoom: pictureGone,
    paint: {
      'raster-opacity': byZoom([pictureFull, 1], [pictureGone, 0]),
      'raster-fade-duration': 0,
    },
  };

  return {
    version: 8,
    projection: {
      type: byZoom(
        [FLATTENING_ZOOMS[0], 'vertical-perspective'],
        [FLATTENING_ZOOMS[1], 'mercator'],
      ),
    },
    transition: { duration: 0 },
    light: { anchor: 'viewport', position: [1.15, 240, 35], intensity: 0.14 },
    sources: {
      standard: picture('standard', 3),
      terrain: picture('terrain', 3),
      satellite: picture('satellite', 3),
      hybrid: picture('hybrid', 5),
      landcover: picture('landcover', 5),
      relief: picture('relief', 5),
      world: { type: 'vector', tiles: ['world://{z}/{x}/{y}'], maxzoom: WORLD_TILE_ZOOMS.max },
      streets: {
        type: 'vector',
        tiles: ['streets://{z}/{x}/{y}'],
        minzoom: STREET_TILE_ZOOMS.min,
        maxzoom: STREET_TILE_ZOOMS.max,
      },
    },
    layers: [
      ...worldGround(look),
      ...streetGround(look),
      worldBorders(look),
      globe,
      ...(threeD ? [raisedBuildings] : []),
      ...doorLabels,
      ...underNames,
      ...streetLabels,
      ...worldLabels(look),
      ...overNames,
    ],
  };
}
