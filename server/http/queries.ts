/** Query strings, checked and turned into requests. Each message follows the parameter's name. */
import { z } from 'zod';

import { PANO_FACES } from '@/core/api/replies';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@/core/api/requests';
import { CATEGORIES } from '@/core/model/place';
import { TRAVEL_MODES } from '@/core/model/route';
import { Failure } from '@/server/failure';

const DEFAULT_RADIUS_M = 1500;
/** A wider circle in a city is more than a shared Overpass server should be asked for. */
const MAX_RADIUS_M = 10_000;
const MAX_TILE_ZOOM = 24;

const text = z.string({
  error: ({ input }) => (input === undefined ? 'is required' : 'must be given once'),
});

/** `Number` alone would read "" as 0 and "0x10" as 16. */
const DECIMAL = /^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i;

function numberFrom(min: number, max: number, problem = `must be a number from ${min} to ${max}`) {
  return text
    .trim()
    .regex(DECIMAL, problem)
    .transform(Number)
    .pipe(z.number(problem).min(min, problem).max(max, problem));
}

const oneOf = <const Values extends readonly string[]>(values: Values) =>
  z.enum(values, `must be one of ${values.join(', ')}`);

const lat = numberFrom(-90, 90);
const lon = numberFrom(-180, 180);

const NOT_A_POINT = 'must be LAT,LON, with LAT from -90 to 90 and LON from -180 to 180';
const point = text
  .transform((pair) => pair.split(','))
  .pipe(
    z.tuple([numberFrom(-90, 90, NOT_A_POINT), numberFrom(-180, 180, NOT_A_POINT)], NOT_A_POINT),
  )
  .transform(([lat, lon]) => ({ lat, lon }));

const panoId = text.regex(/^[\w.:=-]{1,256}$/, 'must be a panorama id');

const QUERY_LENGTH = `must have ${MIN_QUERY_LENGTH} to ${MAX_QUERY_LENGTH} characters`;

export const pointQuery = z.object({ lat, lon });

export const textQuery = z.object({
  q: text.trim().min(MIN_QUERY_LENGTH, QUERY_LENGTH).max(MAX_QUERY_LENGTH, QUERY_LENGTH),
  suggest: z.stringbool('must be 1 or 0').default(false),
});

export const nearbyQuery = pointQuery.extend({
  category: oneOf(CATEGORIES),
  radius: numberFrom(1, MAX_RADIUS_M).default(DEFAULT_RADIUS_M),
  q: z.never('cannot be combined with category').optional(),
});

export const routeQuery = z.object({
  from: point,
  to: point,
  mode: oneOf(TRAVEL_MODES),
  heading: numberFrom(0, 360).optional(),
});

export const panoIdQuery = z.object({ id: panoId, from: panoId.optional() });
export const panoImageQuery = z.object({ id: panoId, face: oneOf(PANO_FACES) });

const tileNumber = text.regex(/^\d{1,8}$/, 'must be a whole number').transform(Number);
const OFF_THE_GRID = 'is outside the grid of this zoom';

export const tilePath = z
  .object({
    z: tileNumber.refine((zoom) => zoom <= MAX_TILE_ZOOM, `must be ${MAX_TILE_ZOOM} or less`),
    x: tileNumber,
    y: tileNumber,
  })
  .refine((tile) => tile.x < 2 ** tile.z, { path: ['x'], error: OFF_THE_GRID })
  .refine((tile) => tile.y < 2 ** tile.z, { path: ['y'], error: OFF_THE_GRID });

/** Throws a 400 that names each wrong parameter. */
export function readQuery<Value>(schema: z.ZodType<Value>, query: unknown): Value {
  const { data, error } = schema.safeParse(query);
  if (!error) return data;
  const problems = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new Failure('bad_request', [...new Set(problems)].join(' '));
}
