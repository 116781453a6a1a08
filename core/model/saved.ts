import { z } from 'zod';

import { CATEGORIES, PLACE_KINDS } from './place';
import { boundsSchema, latLonSchema, latSchema, lonSchema } from './point';
import { TRAVEL_MODES, waypointSchema } from './route';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;
export const MAX_RECENT_SEARCHES = 20;

export const PLACE_COLOURS = ['red', 'blue', 'green', 'yellow', 'purple'] as const;
export type PlaceColour = (typeof PLACE_COLOURS)[number];

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`);

export const noteSchema = z
  .string()
  .max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer`);

export const savedPlaceSchema = latLonSchema.extend({
  id: z.string(),
  name: nameSchema,
  note: noteSchema.optional(),
  address: z.string().optional(),
  colour: z.enum(PLACE_COLOURS),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export const savedTripSchema = z.object({
  id: z.string(),
  name: nameSchema,
  origin: waypointSchema,
  destination: waypointSchema,
  mode: z.enum(TRAVEL_MODES),
  distanceM: z.number(),
  durationS: z.number(),
  polyline: z.string(),
  createdAt: z.iso.datetime(),
});
export type SavedTrip = z.infer<typeof savedTripSchema>;

export const recentSearchSchema = z.object({
  id: z.string(),
  query: z.string(),
  placeRef: z.string().optional(),
  lat: latSchema.optional(),
  lon: lonSchema.optional(),
  address: z.string().optional(),
  kind: z.enum(PLACE_KINDS).optional(),
  category: z.enum(CATEGORIES).optional(),
  bounds: boundsSchema.optional(),
  at: z.iso.datetime(),
});
export type RecentSearch = z.infer<typeof recentSearchSchema>;
