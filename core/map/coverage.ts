/** How far in the built-in map's data reaches. Zooms are the app's, not MapLibre's. */
import type { MapLayer } from '@/core/model/settings';

type Fade = [fromZoom: number, toZoom: number];

/** Each layer starts as a picture of the earth, which fades to the drawn map before it blurs. */
export const PICTURE_FADES: Record<MapLayer, Fade> = {
  standard: [4.2, 4.6],
  terrain: [4.2, 4.6],
  satellite: [5.4, 5.8],
  hybrid: [5.4, 5.8],
};

/** The drawn map's greens, deserts and hill shading fade to plain land. */
export const GROUND_FADE: Fade = [5, 7.5];

/** From here in, people expect streets. */
export const STREET_ZOOM = 10.5;

/** What the map would show here if it had the data. */
export type MapGap = 'streets' | 'imagery' | 'relief';

export function gapAt(layer: MapLayer, zoom: number, inRegion: boolean): MapGap | undefined {
  if (zoom >= STREET_ZOOM && !inRegion) return 'streets';
  if (layer === 'standard') return undefined;
  if (layer === 'terrain') return zoom >= GROUND_FADE[1] ? 'relief' : undefined;
  return zoom > PICTURE_FADES[layer][0] ? 'imagery' : undefined;
}
