import { z } from 'zod';

export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);
export const latLonSchema = z.object({ lat: latSchema, lon: lonSchema });

export const boundsSchema = z.object({
  west: lonSchema,
  south: latSchema,
  east: lonSchema,
  north: latSchema,
});
