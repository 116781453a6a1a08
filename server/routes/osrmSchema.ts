/** The parts of OSRM's route reply that we read. Valhalla writes the same format. */
import { z } from 'zod';

const laneSchema = z.object({ indications: z.array(z.string()), valid: z.boolean() });

const stepSchema = z.object({
  distance: z.number().nonnegative(),
  duration: z.number().nonnegative(),
  geometry: z.string(),
  name: z.string().default(''),
  ref: z.string().optional(),
  destinations: z.string().optional(),
  exits: z.string().optional(),
  rotary_name: z.string().optional(),
  mode: z.string().optional(),
  driving_side: z.enum(['left', 'right']).catch('right'),
  maneuver: z.object({
    type: z.string(),
    modifier: z.string().optional(),
    exit: z.number().int().optional(),
    bearing_after: z.number().min(0).max(360).default(0),
  }),
  intersections: z.array(z.object({ lanes: z.array(laneSchema).optional() })).default([]),
});
export type OsrmStep = z.infer<typeof stepSchema>;

const routeSchema = z.object({
  distance: z.number().nonnegative(),
  duration: z.number().nonnegative(),
  legs: z
    .array(z.object({ summary: z.string().default(''), steps: z.array(stepSchema).min(1) }))
    .min(1),
});
export type OsrmRoute = z.infer<typeof routeSchema>;

export const osrmReplySchema = z.discriminatedUnion('code', [
  z.object({ code: z.literal('Ok'), routes: z.array(routeSchema) }),
  z.object({ code: z.enum(['NoRoute', 'NoSegment']) }),
]);
