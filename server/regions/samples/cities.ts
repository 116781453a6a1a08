/** The cities served when no extract is set: OpenStreetMap QA tiles of December 2017, from npm. */
import type { LatLon } from '@/core/geo/point';

export const SAMPLE_PACKAGE = '@mapbox/mvt-fixtures';

export interface SampleCity {
  id: string;
  name: string;
  /** A spot with most kinds of nearby place in walking distance. */
  center: LatLon;
  /** The tiles have no coastline, so a seaside city names a point in its open sea. */
  openSea?: LatLon;
}

export const SAMPLE_CITIES: readonly SampleCity[] = [
  {
    id: 'montevideo',
    name: 'Montevideo',
    center: { lat: -34.9065, lon: -56.1998 },
    openSea: { lat: -34.95, lon: -56.22 },
  },
  { id: 'astana', name: 'Astana', center: { lat: 51.1283, lon: 71.4305 } },
];
