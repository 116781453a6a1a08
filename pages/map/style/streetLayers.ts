/** A region's ground, roads and buildings. */
import mapValues from 'lodash/mapValues';
import type { LayerSpecification, LineLayerSpecification } from 'maplibre-gl';

import type { MapLook } from '@/core/map/protocol';

import { byClass, byZoom, growing, ofClass, ROUND_LINE, type Expression } from './expressions';
import { palette, terrainCover } from './palette';

export const fromStreets = (layer: string) => ({ source: 'streets', 'source-layer': layer });

const BUILDING_ZOOM = 13;

/** Lesser roads first, which is the order that they are drawn in. */
const WIDTH_ZOOMS = [8, 11, 13, 15, 17, 20];
const ROADS = {
  service: {
    fill: palette.minorRoad,
    edge: palette.minorRoadEdge,
    widths: [0, 0, 0.3, 2.5, 7, 36],
  },
  minor: {
    fill: palette.minorRoad,
    edge: palette.minorRoadEdge,
    widths: [0, 0.3, 1.8, 6.5, 17, 80],
  },
  secondary: {
    fill: palette.secondaryRoad,
    edge: palette.secondaryRoadEdge,
    widths: [0.3, 1.2, 3.2, 9, 22, 100],
  },
  main: {
    fill: palette.mainRoad,
    edge: palette.mainRoadEdge,
    widths: [0.8, 2.2, 4.5, 11, 26, 120],
  },
  motorway: {
    fill: palette.motorway,
    edge: palette.motorwayEdge,
    widths: [1.2, 2.8, 5, 12, 28, 130],
  },
};
const TUNNEL = { fill: palette.tunnel, edge: palette.tunnelEdge };
const EDGE_WIDTHS = [0.5, 0.7, 1.2, 1.8, 2.2, 4];
export const ROAD_CLASSES = Object.keys(ROADS);

const roadWidth = (withEdge: boolean): Expression =>
  growing(
    ...WIDTH_ZOOMS.map((zoom, stop): [number, Expression] => {
      const edge = withEdge ? (EDGE_WIDTHS[stop] ?? 0) : 0;
      return [
        zoom,
        byClass(
          mapValues(ROADS, ({ widths }) => (widths[stop] ?? 0) + edge),
          0,
        ),
      ];
    }),
  );

function roads(level: 'tunnel' | 'ground' | 'bridge'): LineLayerSpecification[] {
  return (['edge', 'fill'] as const).map((part) => ({
    id: `road-${level}-${part}`,
    type: 'line',
    ...fromStreets('road'),
    filter: [
      'all',
      ofClass(...ROAD_CLASSES),
      ['==', ['coalesce', ['get', 'level'], 'ground'], level],
    ],
    layout: {
      ...ROUND_LINE,
      // A round end would draw an arc across the road that a bridge joins.
      ...(level === 'bridge' && part === 'edge' && { 'line-cap': 'butt' }),
      'line-sort-key': ['index-of', ['get', 'class'], ['literal', ROAD_CLASSES]],
    },
    paint: {
      'line-color':
        level === 'tunnel' ? TUNNEL[part] : byClass(mapValues(ROADS, part), palette.minorRoad),
      'line-width': roadWidth(part === 'edge'),
    },
  }));
}

const track = (
  kind: 'path' | 'rail' | 'ferry',
  minzoom: number,
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification => ({
  id: kind,
  type: 'line',
  ...fromStreets('road'),
  minzoom,
  filter: ['all', ofClass(kind), ['!=', ['get', 'level'], 'tunnel']],
  layout: { 'line-join': 'round' },
  paint: { 'line-color': palette[kind], ...paint },
});

export function streetGround({ layer, threeD }: MapLook): LayerSpecification[] {
  const { park, wood, sand, rock, farm, built, paved } = {
    ...palette,
    ...(layer === 'terrain' && terrainCover),
  };
  const flatBuildings: LayerSpecification = {
    id: 'building',
    type: 'fill',
    ...fromStreets('building'),
    minzoom: BUILDING_ZOOM,
    paint: {
      'fill-color': byZoom([BUILDING_ZOOM, built], [BUILDING_ZOOM + 1.5, palette.building]),
      'fill-outline-color': byZoom(
        [BUILDING_ZOOM, built],
        [BUILDING_ZOOM + 2.5, palette.buildingEdge],
      ),
    },
  };
  return [
    {
      id: 'ground',
      type: 'fill',
      ...fromStreets('ground'),
      paint: { 'fill-color': palette.land, 'fill-antialias': false },
    },
    {
      id: 'landcover',
      type: 'fill',
      ...fromStreets('landcover'),
      paint: {
        'fill-color': byClass({ park, wood, sand, rock, farm, paved }, built),
        'fill-antialias': false,
      },
    },
    {
      id: 'waterway',
      type: 'line',
      ...fromStreets('waterway'),
      layout: ROUND_LINE,
      paint: {
        'line-color': palette.water,
        'line-width': growing([9, byClass({ river: 1 }, 0.3)], [19, byClass({ river: 40 }, 10)]),
      },
    },
    { id: 'water', type: 'fill', ...fromStreets('water'), paint: { 'fill-color': palette.water } },
    track('ferry', 10, { 'line-width': 1, 'line-dasharray': [4, 3] }),
    ...(threeD ? [] : [flatBuildings]),
    ...roads('tunnel'),
    track('path', 14, { 'line-width': growing([14, 0.6], [20, 5]), 'line-dasharray': [2, 1.5] }),
    ...roads('ground'),
    track('rail', 10, { 'line-width': growing([10, 0.5], [15, 1.3], [20, 5]) }),
    ...roads('bridge'),
    {
      id: 'oneway',
      type: 'symbol',
      ...fromStreets('road'),
      minzoom: 16,
      filter: [
        'all',
        ['has', 'oneway'],
        ['!', ['has', 'level']],
        ofClass(...ROAD_CLASSES.slice(1)),
      ],
      layout: { 'symbol-placement': 'line', 'symbol-spacing': 160, 'icon-image': 'oneway' },
    },
  ];
}

export const raisedBuildings: LayerSpecification = {
  id: 'building-3d',
  type: 'fill-extrusion',
  ...fromStreets('building'),
  minzoom: BUILDING_ZOOM,
  paint: {
    'fill-extrusion-color': palette.buildingBlock,
    'fill-extrusion-vertical-gradient': false,
    'fill-extrusion-height': byZoom([BUILDING_ZOOM, 0], [BUILDING_ZOOM + 1, ['get', 'heightM']]),
  },
};
