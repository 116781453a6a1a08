/** Shorthands for MapLibre's style expressions. Zooms here are MapLibre's, one less than the app's. */
import type { ExpressionSpecification } from 'maplibre-gl';

export type Expression = ExpressionSpecification;
type Stop = [zoom: number, value: number | string | Expression];

/** For a zoom that the page shares with the app. */
export const mapZoom = (appZoom: number): number => appZoom - 1;

export const byZoom = (...stops: Stop[]): Expression =>
  ['interpolate', ['linear'], ['zoom'], ...stops.flat()] as Expression;

/** For widths, which look steady when they grow a little more slowly than the ground. */
export const growing = (...stops: Stop[]): Expression =>
  ['interpolate', ['exponential', 1.6], ['zoom'], ...stops.flat()] as Expression;

export function byClass(
  values: Record<string, number | string>,
  otherwise: number | string,
  property = 'class',
): Expression {
  const cases = Object.entries(values).flat();
  return ['match', ['get', property], ...cases, otherwise] as unknown as Expression;
}

export const ofClass = (...classes: string[]): Expression => [
  'in',
  ['get', 'class'],
  ['literal', classes],
];

/** Labels use the device's fonts. MapLibre reads the weight and slant from the first name. */
const font = (style: string) => [style, 'Roboto', 'system-ui'];
export const FONTS = { regular: font('Regular'), medium: font('Medium'), italic: font('Italic') };

export const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
