/** Google's encoded polylines. Our API and stored trips always use 5 decimals. */
import { decode, encode } from '@googlemaps/polyline-codec';

import type { LatLon } from './point';

const PRECISION = 5;

export const decodePolyline = (polyline: string, precision = PRECISION): LatLon[] =>
  decode(polyline, precision).map(([lat, lon]) => ({ lat, lon }));

export const encodePolyline = (points: readonly LatLon[]): string =>
  encode(
    points.map(({ lat, lon }) => [lat, lon]),
    PRECISION,
  );
