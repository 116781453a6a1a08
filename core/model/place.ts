import { z } from 'zod';

import { boundsSchema, latLonSchema } from './point';

export const CATEGORIES = [
  'restaurants',
  'hotels',
  'atms',
  'gas',
  'cafes',
  'hospitals',
  'parking',
  'pharmacies',
] as const;
export type Category = (typeof CATEGORIES)[number];

/** What a place is, which decides its icon and how the camera frames it. */
export const PLACE_KINDS = [
  'ocean',
  'sea',
  'country',
  'state',
  'city',
  'town',
  'village',
  'district',
  'airport',
  'peak',
  'nature',
  'landmark',
  'street',
  'address',
  'poi',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const MAX_NEARBY_RESULTS = 20;

export const placeResultSchema = latLonSchema.extend({
  /** `node/1`, `way/2` or `relation/3` for OpenStreetMap objects, whichever source found them. */
  placeRef: z.string(),
  name: z.string(),
  address: z.string(),
  kind: z.enum(PLACE_KINDS),
  category: z.enum(CATEGORIES).optional(),
  distanceM: z.number().optional(),
  bounds: boundsSchema.optional(),
  hours: z.string().optional(),
  phone: z.string().optional(),
  website: z.string().optional(),
});
export type PlaceResult = z.infer<typeof placeResultSchema>;
