/** A view as the end of a web address: `#zoom/lat/lon/bearing/pitch`. */
import clamp from 'lodash/clamp';
import round from 'lodash/round';

import { wrap360 } from '@/core/geo/angles';

import type { Camera } from './camera';
import { worldSizePx } from './projection';

const DECIMAL = /^[-+]?(\d+\.?\d*|\.\d+)$/;

export function formatHash({ center, zoom, bearingDeg, pitchDeg }: Camera): string {
  // Enough digits for half a point on the screen, which a degree of latitude stretches to at 85°.
  const digits = clamp(Math.ceil(Math.log10(worldSizePx(zoom) / 30)), 2, 7);
  const position = [round(zoom, 2), round(center.lat, digits), round(center.lon, digits)];
  const parts = [...position, wrap360(round(bearingDeg, 1)), round(pitchDeg, 1)];
  // Without `toFixed`, a tiny value would be written as 1e-7.
  return `#${parts.map((part) => part.toFixed(7).replace(/\.?0+$/, '')).join('/')}`;
}

/** Bearing and pitch may be left out, and OpenStreetMap's `#map=` is read too. */
export function parseHash(hash: string): Camera | null {
  const parts = hash.replace(/^#(map=)?|\/$/g, '').split('/', 6);
  if (parts.length > 5 || !parts.every((part) => part.length < 25 && DECIMAL.test(part)))
    return null;
  const [zoom, lat, lon, bearingDeg = 0, pitchDeg = 0] = parts.map(Number);
  if (zoom === undefined || lat === undefined || lon === undefined) return null;
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) return null;
  return { center: { lat, lon }, zoom, bearingDeg: wrap360(bearingDeg), pitchDeg };
}
