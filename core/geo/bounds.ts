/** Boxes of latitude and longitude. One that crosses the date line has `west > east`. */
import { wrap180 } from './angles';
import type { LatLon } from './point';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const lonSpanDeg = ({ west, east }: Bounds): number =>
  east >= west ? east - west : east - west + 360;

export function contains({ west, south, east, north }: Bounds, { lat, lon }: LatLon): boolean {
  const withinLon = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return withinLon && lat >= south && lat <= north;
}

export const centerOf = (bounds: Bounds): LatLon => ({
  lat: (bounds.south + bounds.north) / 2,
  lon: wrap180(bounds.west + lonSpanDeg(bounds) / 2),
});

/** The narrowest box around one or more points: it leaves out the widest gap in longitude. */
export function boundsOf(points: readonly LatLon[]): Bounds {
  const lons = Float64Array.from(points, ({ lon }) => lon).sort();
  const bounds = { west: 0, south: 90, east: 0, north: -90 };
  for (const { lat } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  let previous = lons[lons.length - 1] ?? 0;
  let widestGap = -1;
  lons.forEach((lon, index) => {
    const gap = lon - previous + (index === 0 ? 360 : 0);
    if (gap > widestGap) {
      widestGap = gap;
      bounds.west = lon;
      bounds.east = previous;
    }
    previous = lon;
  });
  return bounds;
}
