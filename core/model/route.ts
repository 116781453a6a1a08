import { z } from 'zod';

import { latLonSchema } from './point';

export const TRAVEL_MODES = ['drive', 'walk', 'bicycle', 'transit'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];
/** No source has timetables, so transit never has a route. */
export type RoutedMode = Exclude<TravelMode, 'transit'>;

export const MAX_ROUTES = 3;

/** One value per icon. A roundabout's side is the side that traffic drives on. */
export const MANEUVERS = [
  'depart',
  'arrive',
  'straight',
  'slight-left',
  'slight-right',
  'turn-left',
  'turn-right',
  'sharp-left',
  'sharp-right',
  'uturn-left',
  'uturn-right',
  'merge',
  'fork-left',
  'fork-right',
  'ramp-left',
  'ramp-right',
  'roundabout-left',
  'roundabout-right',
  'ferry',
  'train',
] as const;
export type Maneuver = (typeof MANEUVERS)[number];

const laneSchema = z.object({ maneuvers: z.array(z.enum(MANEUVERS)), valid: z.boolean() });
export type Lane = z.infer<typeof laneSchema>;

/** The maneuver is at the step's start; its distance and duration run after it. */
const routeStepSchema = latLonSchema.extend({
  instruction: z.string(),
  maneuver: z.enum(MANEUVERS),
  distanceM: z.number(),
  durationS: z.number(),
  /** The road taken; empty when it has no name. */
  street: z.string(),
  /** Where the step starts in the route's decoded polyline. */
  pointIndex: z.number().int(),
  lanes: z.array(laneSchema).optional(),
  /** On entering a roundabout, the exit to take. Leaving it is usually the next step. */
  exit: z.number().int().optional(),
  /** On arrival, the side that the destination is on. */
  side: z.enum(['left', 'right']).optional(),
});
export type RouteStep = z.infer<typeof routeStepSchema>;

export const routeSchema = z.object({
  /** The main roads, for "via …"; may be empty. */
  summary: z.string(),
  distanceM: z.number(),
  durationS: z.number(),
  polyline: z.string(),
  steps: z.array(routeStepSchema),
  /** From a sample city, whose old data lacks turn restrictions. */
  sample: z.boolean().optional(),
});
export type Route = z.infer<typeof routeSchema>;

/** One end of a trip. */
export const waypointSchema = latLonSchema.extend({ label: z.string() });
export type Waypoint = z.infer<typeof waypointSchema>;
