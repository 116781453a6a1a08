/** The style's small pictures, drawn on a canvas the first time that the map asks for each. */
import type { Map as MapLibreMap } from 'maplibre-gl';

import { lines } from '@/style/mapScene';
import { colors } from '@/style/tokens';

import { createCanvas } from '@/pages/map/canvas';
import { palette } from './palette';

export const POI_COLORS = {
  restaurants: '#A85400',
  cafes: '#A85400',
  hotels: colors.purple,
  hospitals: colors.errorText,
  pharmacies: colors.errorText,
  sight: '#00727F',
  transit: colors.accent,
  shop: '#4A5FA8',
  other: '#5B6672',
};

interface Icon {
  size: number;
  /** Each is an SVG path, its fill, and its outline's colour and width. */
  shapes: [path: string, fill: string, outline?: string, outlineWidth?: number][];
}

const PIXEL_RATIO = 2;

const disc = (radius: number) => `M8 ${8 - radius}a${radius} ${radius} 0 1 0 .001 0Z`;

const ICONS: Partial<Record<string, Icon>> = {
  town: { size: 16, shapes: [[disc(2.4), colors.card, palette.minorText, 1.1]] },
  capital: {
    size: 16,
    shapes: [
      [disc(3.6), colors.card, palette.text, 1.1],
      [disc(1.7), palette.text],
    ],
  },
  peak: { size: 16, shapes: [['M8 3 14 13H2Z', palette.peakText, colors.card, 1]] },
  oneway: { size: 16, shapes: [['M2 7.3H9.5V5L14 8 9.5 11V8.7H2Z', palette.oneway]] },
  grid: { size: 64, shapes: [['M0 0H64V1H1V64H0Z', palette.grid]] },
  arrowhead: {
    size: 48,
    shapes: [
      ['M24 9 34 25H14Z', lines.turnArrow.fill, lines.turnArrow.outline, 1.5],
      // Opens the head's outline where the shaft meets it.
      ['M21 23H27V27H21Z', lines.turnArrow.fill],
    ],
  },
};

function poiIcon(name: string): Icon {
  const known: Partial<Record<string, string>> = POI_COLORS;
  const color = known[name.replace('poi-', '')] ?? POI_COLORS.other;
  return { size: 16, shapes: [[disc(4.5), color, colors.card, 1.5]] };
}

function draw({ size, shapes }: Icon): ImageData {
  const pixels = size * PIXEL_RATIO;
  const context = createCanvas(pixels);
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.lineJoin = 'round';
  for (const [outlinePath, fill, outline, outlineWidth = 1] of shapes) {
    const path = new Path2D(outlinePath);
    context.fillStyle = fill;
    context.fill(path);
    if (!outline) continue;
    context.strokeStyle = outline;
    context.lineWidth = outlineWidth;
    context.stroke(path);
  }
  return context.getImageData(0, 0, pixels, pixels);
}

export function supplyIcons(map: MapLibreMap): void {
  map.setMissingStyleImageResolver((name) => {
    map.addImage(name, draw(ICONS[name] ?? poiIcon(name)), { pixelRatio: PIXEL_RATIO });
  });
}
