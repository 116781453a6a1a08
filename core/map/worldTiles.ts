/** The world's coasts, borders and names: coarse inside the map page, finer from the backend. */
import type { Position } from 'geojson';

import type { LatLon } from '@/core/geo/point';

/** Tile zooms that the backend serves. The page cuts shallower tiles itself. */
export const WORLD_TILE_ZOOMS = { min: 3, max: 7 } as const;
export const WORLD_TILE_PATH = '/tiles/world/{z}/{x}/{y}';

/** Each layer's name and its features' properties. */
export interface WorldLayers {
  /** What it leaves bare is sea. A sea with the continents as holes would not triangulate. */
  land: Record<string, never>;
  lake: Record<string, never>;
  river: Record<string, never>;
  border: { class: 'country' | 'state' };
  /** Points. Each shows from `minZoom`, and a lower rank wins when labels collide. */
  label: {
    class: 'continent' | 'country' | 'sea' | 'capital' | 'town' | 'peak' | 'nature' | 'landmark';
    name: string;
    minZoom: number;
    rank: number;
  };
}

export type WorldLabel = WorldLayers['label'] & LatLon;

/** No line or ring crosses the date line. */
export interface WorldShapes {
  /** Polygons, each an outer ring and its holes. */
  land: Position[][][];
  lakes: Position[][][];
  borders: Position[][];
}
