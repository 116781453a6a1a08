import { z } from 'zod';

export const UNITS = ['metric', 'imperial'] as const;
export type Units = (typeof UNITS)[number];

export const MAP_LAYERS = ['standard', 'satellite', 'hybrid', 'terrain'] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

export const settingsSchema = z.object({
  units: z.enum(UNITS),
  defaultLayer: z.enum(MAP_LAYERS),
  traffic: z.boolean(),
  threeD: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  defaultLayer: 'standard',
  traffic: false,
  threeD: false,
};
