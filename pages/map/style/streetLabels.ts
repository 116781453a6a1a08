/** A region's names. Later layers win when names collide. */
import type { SymbolLayerSpecification } from 'maplibre-gl';

import { byClass, byZoom, FONTS, ofClass, type Expression } from './expressions';
import { POI_COLORS } from './icons';
import { palette } from './palette';
import { fromStreets, ROAD_CLASSES } from './streetLayers';
import { REGION_NAMES_ZOOM } from './worldLayers';

interface Names extends Pick<SymbolLayerSpecification, 'minzoom' | 'maxzoom' | 'layout'> {
  /** A tile layer of lines to write along. Without it the names are points. */
  along?: 'road' | 'waterway';
  classes: string[];
  color: string | Expression;
}

const names = (
  id: string,
  { along, classes, color, layout, ...zooms }: Names,
): SymbolLayerSpecification => ({
  id: `${id}-name`,
  type: 'symbol',
  ...fromStreets(along ?? 'label'),
  ...zooms,
  filter: ['all', ofClass(...classes), ['has', 'name']],
  layout: {
    'text-field': ['get', 'name'],
    'text-font': FONTS.regular,
    ...(along
      ? {
          'symbol-placement': 'line',
          'symbol-spacing': 320,
          'text-max-angle': 30,
          'text-pitch-alignment': 'viewport',
        }
      : { 'symbol-sort-key': ['get', 'rank'], 'text-max-width': 8, 'text-padding': 6 }),
    ...layout,
  },
  paint: { 'text-color': color, 'text-halo-color': palette.halo, 'text-halo-width': 1.5 },
});

const UNDER_ICON = { 'text-anchor': 'top', 'text-font': FONTS.medium, 'text-size': 11.5 } as const;

/** House numbers and shops go under a route, whose line they would otherwise chop up. */
export const doorLabels: SymbolLayerSpecification[] = [
  names('house', {
    classes: ['house'],
    minzoom: 17.2,
    color: palette.faintText,
    layout: {
      // One door can have a long list of numbers.
      'text-field': [
        'slice',
        ['get', 'name'],
        0,
        ['index-of', ',', ['concat', ['get', 'name'], ',']],
      ],
      'text-size': 10,
      'text-padding': 8,
    },
  }),
  names('poi', {
    classes: ['poi'],
    minzoom: 15,
    color: byClass(POI_COLORS, POI_COLORS.other, 'category'),
    layout: {
      ...UNDER_ICON,
      'icon-image': ['concat', 'poi-', ['coalesce', ['get', 'category'], 'other']],
      'text-offset': [0, 0.7],
      'text-padding': byZoom([15, 14], [18, 4]),
    },
  }),
];

export const streetLabels: SymbolLayerSpecification[] = [
  names('waterway', {
    along: 'waterway',
    classes: ['river', 'stream'],
    minzoom: 12,
    color: palette.waterText,
    layout: { 'text-font': FONTS.italic, 'text-size': 12 },
  }),
  names('street', {
    along: 'road',
    classes: ['path', ...ROAD_CLASSES.slice(0, 2)],
    minzoom: 14.3,
    color: palette.minorText,
    layout: { 'text-size': byZoom([14, 10.5], [18, 14]) },
  }),
  names('road', {
    along: 'road',
    classes: ROAD_CLASSES.slice(2),
    minzoom: 12.5,
    color: palette.minorText,
    layout: { 'text-size': byZoom([12, 10.5], [18, 15]) },
  }),
  names('peak', {
    classes: ['peak'],
    minzoom: REGION_NAMES_ZOOM,
    color: palette.peakText,
    layout: { ...UNDER_ICON, 'icon-image': 'peak', 'text-offset': [0, 0.6], 'text-padding': 16 },
  }),
  names('water', {
    classes: ['water'],
    color: palette.waterText,
    minzoom: REGION_NAMES_ZOOM,
    layout: { 'text-font': FONTS.italic, 'text-size': 13 },
  }),
  names('park', {
    classes: ['park'],
    minzoom: 13,
    color: palette.parkText,
    layout: { 'text-font': FONTS.medium, 'text-size': byZoom([13, 11], [17, 14]) },
  }),
  names('district', {
    classes: ['district'],
    minzoom: 11,
    maxzoom: 15,
    color: palette.faintText,
    layout: {
      'text-font': FONTS.medium,
      'text-size': byZoom([11, 9.5], [15, 13]),
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.08,
      'text-padding': 14,
    },
  }),
  names('town', {
    classes: ['city', 'town', 'village'],
    minzoom: REGION_NAMES_ZOOM,
    maxzoom: 14.5,
    color: palette.text,
    layout: { 'text-font': FONTS.medium, 'text-size': byClass({ city: 19, town: 15 }, 12.5) },
  }),
];
