/**
 * Well-known landmarks, peaks, seas and natural wonders. The list is model-labelled: a language
 * model wrote it from memory, and tests hold each land entry against its country and nearest town.
 */
import type { LatLon } from '@/core/geo/point';

import list from './landmarks.json';

export type LandmarkKind = 'ocean' | 'sea' | 'peak' | 'nature' | 'landmark';

export interface Landmark extends LatLon {
  name: string;
  otherNames: string[];
  kind: LandmarkKind;
  /** 1 for names known the world over, to 3 for those that travellers know. */
  tier: number;
  /** Half the width of what to show. Absent for a single building or summit. */
  radiusKm?: number;
  /** Absent at sea and in Antarctica. */
  countryCode?: string;
  /** A GeoNames town nearby, by which the position is checked. */
  town?: string;
}

/** Names are joined by `|`, the main one first. A radius of 0 means none. */
type Row = [
  names: string,
  lat: number,
  lon: number,
  tier: number,
  radiusKm: number,
  countryCode?: string,
  town?: string,
];

export const LANDMARKS: readonly Landmark[] = Object.entries(list).flatMap(([kind, rows]) =>
  (rows as Row[]).map(([names, lat, lon, tier, radiusKm, countryCode, town]) => {
    const [name = '', ...otherNames] = names.split('|');
    return {
      name,
      otherNames,
      kind: kind as LandmarkKind,
      lat,
      lon,
      tier,
      radiusKm: radiusKm || undefined,
      countryCode,
      town,
    };
  }),
);
