import { z } from 'zod';

import { placeResultSchema } from './place';
import { latLonSchema } from './point';
import { TRAVEL_MODES, waypointSchema } from './route';

const MAX_NAME_LENGTH = 60;
const MAX_NOTE_LENGTH = 500;
export const MAX_RECENT_SEARCHES = 20;

export const PLACE_COLOURS = ['red', 'blue', 'green', 'yellow', 'purple'] as const;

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

/** A search that ended on a place holds that place, so that it reopens offline too. */
export const recentSearchSchema = placeResultSchema
  .omit({ name: true, distanceM: true })
  .partial()
  .extend({ id: z.string(), query: z.string(), at: z.iso.datetime() });
export type RecentSearch = z.infer<typeof recentSearchSchema>;

/** An offered name, cut to the limit without splitting a character. */
export function fitName(name: string): string {
  const line = name.trim().replace(/\s+/g, ' ');
  if (line.length <= MAX_NAME_LENGTH) return line;
  const start = line.slice(0, MAX_NAME_LENGTH - 1).replace(/[\uD800-\uDBFF]$/, '');
  return `${start.trimEnd()}…`;
}
