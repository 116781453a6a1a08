/** The drawn world: land, sea, rivers, borders and the names of big things. */
import type { LayerSpecification, SymbolLayerSpecification } from 'maplibre-gl';

import type { Bounds } from '@/core/geo/bounds';
import { GROUND_FADE, PICTURE_FADES, STREET_ZOOM } from '@/core/map/coverage';
import type { MapLook } from '@/core/map/protocol';

import { byClass, byZoom, FONTS, mapZoom, ofClass, type Expression } from './expressions';
import { palette } from './palette';

/** From here in, a region's tiles name its towns and sights. */
export const REGION_NAMES_ZOOM = 10;

/** Up to here the land keeps a hint of the picture's green. */
const DISTANT_LAND_ZOOM = 6;

/** With the whole globe in view, a name near its edge would stick out into space. */
const FACES_US: Expression = ['any', ['>=', ['zoom'], 2], ['<', ['distance-from-camera'], 1.075]];

const from = (layer: string) => ({ source: 'world', 'source-layer': layer });

export function worldGround({ layer }: MapLook): LayerSpecification[] {
  // Further out the picture hides all this, and it would only cost frames.
  const minzoom = mapZoom(PICTURE_FADES[layer][0]);
  const ground = layer === 'terrain' ? 'relief' : 'landcover';
  const [groundFull, groundGone] = [mapZoom(GROUND_FADE[0]), mapZoom(GROUND_FADE[1])];
  return [
    { id: 'sea', type: 'background', minzoom, paint: { 'background-color': palette.water } },
    {
      id: 'world-land',
      type: 'fill',
      ...from('land'),
      paint: {
        'fill-color': byZoom(
          [DISTANT_LAND_ZOOM, palette.distantLand],
          [DISTANT_LAND_ZOOM + 2, palette.land],
        ),
      },
    },
    {
      id: 'ground-picture',
      type: 'raster',
      source: ground,
      minzoom,
      maxzoom: groundGone,
      paint: {
        'raster-opacity': byZoom([groundFull, 1], [groundGone, 0]),
        'raster-fade-duration': 0,
      },
    },
    {
      // Where there are no streets, a grid still shows that the map moves and zooms.
      id: 'grid',
      type: 'fill',
      ...from('land'),
      minzoom: mapZoom(STREET_ZOOM),
      paint: { 'fill-pattern': 'grid', 'fill-antialias': false },
    },
    {
      id: 'world-river',
      type: 'line',
      ...from('river'),
      minzoom,
      maxzoom: 11,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.water,
        'line-width': byZoom([3, 0.5], [9, 2]),
        'line-opacity': byZoom([9, 1], [11, 0]),
      },
    },
    { id: 'world-lake', type: 'fill', ...from('lake'), paint: { 'fill-color': palette.water } },
  ];
}

export const worldBorders = ({ layer }: MapLook): LayerSpecification => ({
  id: 'world-border',
  type: 'line',
  ...from('border'),
  minzoom: mapZoom(PICTURE_FADES[layer][0]),
  // They are out by hundreds of metres, which would show against streets.
  maxzoom: 11,
  layout: { 'line-join': 'round' },
  paint: {
    'line-color': byClass({ state: palette.stateBorder }, palette.border),
    'line-width': byZoom([3, byClass({ state: 0.5 }, 0.8)], [9, byClass({ state: 1 }, 1.6)]),
    'line-opacity': byZoom([9.5, 1], [11, 0]),
  },
});

function outside(regions: Bounds[]): Expression {
  const coordinates = regions.map(({ west, south, east, north }) => [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ]);
  return ['!', ['within', { type: 'MultiPolygon', coordinates }]];
}

export function worldLabels({ layer, regions }: MapLook): LayerSpecification[] {
  const [pictureFull, pictureGone] = PICTURE_FADES[layer];
  const switchZoom = mapZoom((pictureFull + pictureGone) / 2);
  const onImagery = layer === 'hybrid' || layer === 'satellite';
  const ink = (drawn: string, imagery: string): string | Expression =>
    onImagery ? ['step', ['zoom'], imagery, switchZoom, drawn] : drawn;
  const hasRoom: Expression = ['<=', ['get', 'minZoom'], ['max', 0, ['zoom']]];
  const notInRegion: Expression | boolean = regions.length === 0 || [
    'any',
    ['<', ['zoom'], REGION_NAMES_ZOOM],
    outside(regions),
  ];

  const names = (
    id: string,
    filter: Expression,
    color: string,
    layout: SymbolLayerSpecification['layout'],
    maxzoom = 24,
  ): SymbolLayerSpecification => ({
    id: `world-${id}`,
    type: 'symbol',
    ...from('label'),
    // Always given, because a change of style can't take a zoom limit away.
    minzoom: layer === 'satellite' ? switchZoom : 0,
    maxzoom,
    filter: ['all', hasRoom, filter, ...(id === 'sea' || id === 'continent' ? [FACES_US] : [])],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': FONTS.medium,
      'text-max-width': 7,
      'text-padding': 4,

      'symbol-sort-key': ['get', 'rank'],
      ...layout,
    },
    paint: {
      'text-color': ink(color, id === 'sea' ? palette.imageryWaterText : palette.imageryText),
      'text-halo-color': ink(palette.halo, palette.imageryHalo),
      'text-halo-width': id === 'sea' ? 0 : 1.2,
    },
  });

  // Later layers win when names collide.
  return [
    names('sight', ['all', ofClass('peak', 'landmark'), notInRegion], palette.peakText, {
      'icon-image': byClass({ peak: 'peak' }, 'poi-sight'),
      'text-anchor': 'top',
      'text-offset': [0, 0.7],
      'text-size': 11.5,
    }),
    names(
      'nature',
      ofClass('nature'),
      palette.parkText,
      { 'text-font': FONTS.italic, 'text-size': 12 },
      13,
    ),
    names('sea', ofClass('sea'), palette.waterText, {
      'text-font': FONTS.italic,
      'text-size': byZoom([1, 11.5], [5, 14]),
      'text-max-width': 5,
    }),
    names('town', ['all', ofClass('town', 'capital'), notInRegion], palette.text, {
      'icon-image': ['step', ['zoom'], byClass({ capital: 'capital' }, 'town'), 8, ''],
      'text-anchor': ['step', ['zoom'], 'bottom', 8, 'center'],
      'text-offset': ['step', ['zoom'], ['literal', [0, -0.35]], 8, ['literal', [0, 0]]],
      'text-font': [
        'case',
        ['<=', ['get', 'minZoom'], 4],
        ['literal', FONTS.medium],
        ['literal', FONTS.regular],
      ],
      'text-size': byZoom([2, 11], [5, townSize(14, 11)], [11, townSize(20, 13)]),
    }),
    names(
      'country',
      ofClass('country'),
      palette.minorText,
      {
        'text-size': byZoom([2, 11], [6, ['step', ['get', 'minZoom'], 17, 4, 13]]),
        'text-letter-spacing': 0.05,
        'text-max-width': 6,
      },
      8,
    ),
    names(
      'continent',
      ofClass('continent'),
      palette.text,
      {
        'text-size': 11.5,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.12,
      },
      2,
    ),
  ].filter(({ minzoom = 0, maxzoom = 24 }) => minzoom < maxzoom);
}

/** The sooner a town shows, the greater it is. */
const townSize = (largest: number, smallest: number): Expression => [
  'interpolate',
  ['linear'],
  ['get', 'minZoom'],
  2,
  largest,
  7,
  smallest,
];
