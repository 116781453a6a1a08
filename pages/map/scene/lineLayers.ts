/** The style's layers for the scene's lines. Each has a GeoJSON source of the same name. */
import type { LayerSpecification, LineLayerSpecification } from 'maplibre-gl';

import { byZoom, ROUND_LINE } from '@/pages/map/style/expressions';
import { connector, lines, OUTLINE_WIDTH, type OutlinedLine } from '@/style/mapScene';

export const LINE_SOURCES = ['other-routes', 'chosen-route', 'connectors', 'turn-arrow'] as const;
export type LineSource = (typeof LINE_SOURCES)[number];

export const LINE_PARTS = ['outline', 'fill'] as const;

/** Lines widen with the roads under them. */
const scaled = (size: number, added = 0) =>
  byZoom([12, 0.8 * size + added], [15, size + added], [18, 1.9 * size + added]);

const outlined = (source: LineSource, look: OutlinedLine): LineLayerSpecification[] =>
  LINE_PARTS.map((part) => ({
    id: `${source}-${part}`,
    type: 'line',
    source,
    layout: ROUND_LINE,
    paint: {
      'line-color': look[part],
      'line-width': scaled(look.width, part === 'outline' ? 2 * OUTLINE_WIDTH : 0),
    },
  }));

export const underNames: LayerSpecification[] = [
  ...outlined('other-routes', lines.other),
  {
    id: 'connectors',
    type: 'line',
    source: 'connectors',
    layout: ROUND_LINE,
    paint: {
      'line-color': connector.color,
      'line-width': connector.width,
      'line-dasharray': [1, 2],
    },
  },
  ...outlined('chosen-route', lines.chosen),
];

/** Further out, the arrow's head would be longer than its shaft. */
const ARROW_ZOOM = 14;

export const overNames: LayerSpecification[] = [
  ...outlined('turn-arrow', lines.turnArrow).map((layer) => ({ ...layer, minzoom: ARROW_ZOOM })),
  {
    id: 'turn-arrow-head',
    type: 'symbol',
    source: 'turn-arrow',
    minzoom: ARROW_ZOOM,
    filter: ['has', 'bearingDeg'],
    layout: {
      'icon-image': 'arrowhead',
      'icon-size': scaled(1),
      'icon-rotate': ['get', 'bearingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-padding': 0,
    },
  },
];
