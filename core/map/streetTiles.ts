/** The street tiles that the importer writes and the built-in map draws. */
import type { Category } from '@/core/model/place';

/** Tile zooms, in the tile scheme's own numbering. The map enlarges the deepest ones. */
export const STREET_TILE_ZOOMS = { min: 8, max: 15 } as const;
export const STREET_TILE_PATH = '/tiles/streets/{z}/{x}/{y}';

/** Each layer's name and its features' properties. */
export interface StreetLayers {
  /** The land that a region has data for. It hides the world's coarser coastline. */
  ground: Record<string, never>;
  /** Polygons: the sea, lakes and wide rivers. Drawn over `ground`. */
  water: Record<string, never>;
  waterway: { class: 'river' | 'stream'; name?: string };
  landcover: { class: 'park' | 'wood' | 'sand' | 'rock' | 'farm' | 'built' | 'paved' };
  road: {
    class: 'motorway' | 'main' | 'secondary' | 'minor' | 'service' | 'path' | 'rail' | 'ferry';
    name?: string;
    level?: 'tunnel' | 'bridge';
    /** Traffic goes in the line's direction only. */
    oneway?: true;
  };
  building: { heightM: number };
  /** Points. A lower rank wins when labels collide. */
  label: {
    class: 'city' | 'town' | 'village' | 'district' | 'park' | 'water' | 'peak' | 'poi' | 'house';
    name: string;
    rank: number;
    /** What kind of `poi` it is, where that is one of these. */
    category?: Category | 'sight' | 'transit' | 'shop';
  };
}
