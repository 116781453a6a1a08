/** What the backend answers. The backend serialises with these and the app checks with them. */
import { z } from 'zod';

import { placeResultSchema } from '@/core/model/place';
import { boundsSchema, latLonSchema } from '@/core/model/point';
import { routeSchema } from '@/core/model/route';

export const placesReplySchema = z.array(placeResultSchema);
export const routesReplySchema = z.array(routeSchema);
export const reverseReplySchema = z.object({ address: z.string().nullable() });

/** Set on a search reply that holds only local matches because an online service failed. */
export const PARTIAL_RESULTS_HEADER = 'x-partial-results';

/** The sides of the cube that `GET /pano/image?id=&face=` serves. */
export const PANO_FACES = ['north', 'east', 'south', 'west', 'up', 'down'] as const;
export type PanoFace = (typeof PANO_FACES)[number];

const panoSchema = latLonSchema.extend({
  panoId: z.string(),
  heading: z.number(),
  links: z.array(z.object({ panoId: z.string(), heading: z.number() })),
  copyright: z.string(),
});
export type Pano = z.infer<typeof panoSchema>;
export const panoReplySchema = z.union([panoSchema, z.object({ none: z.literal(true) })]);
export type PanoReply = z.infer<typeof panoReplySchema>;

const regionInfoSchema = z.object({
  id: z.string(),
  name: z.string(),
  bounds: boundsSchema,
  /** A lively spot to open the region at. */
  center: latLonSchema,
  sample: z.boolean(),
  /** False where the routing engine has no build for the backend's machine. */
  routing: z.boolean(),
});
export type RegionInfo = z.infer<typeof regionInfoSchema>;

export const healthSchema = z.object({
  ready: z.literal(true),
  regions: z.array(regionInfoSchema),
  /** What online services answer for the whole world. */
  online: z.object({
    search: z.boolean(),
    nearby: z.boolean(),
    drive: z.boolean(),
    walk: z.boolean(),
    bicycle: z.boolean(),
  }),
  streetView: z.boolean(),
});
export type Health = z.infer<typeof healthSchema>;
