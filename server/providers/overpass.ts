/** Nearby places from an Overpass server. Its queries hold only numbers and our own tags. */
import { z } from 'zod';

import type { NearbyRequest } from '@/core/api/requests';
import type { PlaceResult } from '@/core/model/place';
import { latLonSchema } from '@/core/model/point';
import { CATEGORY_TAGS, isInCategory } from '@/server/places/categoryTags';
import { describeTags } from '@/server/places/describeTags';
import { nearestPlaces } from '@/server/places/nearestPlaces';
import type { NearbyFinder } from '@/server/sources';

import { Lookups } from './lookups';
import type { Connection } from './upstream';

const KEEP_MS = 3_600_000;
/** Just under our own deadline, so that the server stops working when we stop waiting. */
const SERVER_TIMEOUT_S = 8;

const replySchema = z.object({
  /** How a query that ran out of time or memory is reported, with HTTP 200 and some elements. */
  remark: z.string().default(''),
  elements: z.array(
    latLonSchema.partial().extend({
      type: z.string(),
      id: z.number(),
      center: latLonSchema.optional(),
      tags: z.record(z.string(), z.string()).default({}),
    }),
  ),
});
type Element = z.infer<typeof replySchema>['elements'][number];

/** It has no limit, because Overpass would cut by id and not by distance. */
function queryOf({ category, center, radiusM }: NearbyRequest): string {
  const around = `(around:${Math.ceil(radiusM)},${center.lat.toFixed(5)},${center.lon.toFixed(5)})`;
  const statements = Object.entries(CATEGORY_TAGS[category]).flatMap(([key, values]) =>
    values.map((value) => `nwr["${key}"="${value}"]${around};`),
  );
  return `[out:json][timeout:${SERVER_TIMEOUT_S}];(${statements.join('')});out center;`;
}

function placesOf(elements: Element[], { category }: NearbyRequest): PlaceResult[] {
  return elements.flatMap((element) => {
    const { type, id, tags } = element;
    const { lat, lon } = element.center ?? element;
    if (lat === undefined || lon === undefined || !isInCategory(tags, category)) return [];
    return { ...describeTags(tags, { category }), placeRef: `${type}/${id}`, lat, lon };
  });
}

export function createOverpass({ upstream, baseUrl, deadlineMs }: Connection): NearbyFinder {
  const lookups = new Lookups<PlaceResult[]>(upstream.name, { deadlineMs, keepMs: KEEP_MS });
  return {
    nearby(request, caller) {
      const data = queryOf(request);
      return lookups.get(data, caller, async (signal) => {
        const form = new URLSearchParams({ data });
        const reply = await upstream.send({ url: baseUrl, form, signal });
        const { remark, elements } = upstream.readJson(reply, (body) => replySchema.parse(body));
        if (/error/i.test(remark)) throw upstream.failure('could not finish the query');
        return nearestPlaces(placesOf(elements, request), request);
      });
    },
  };
}
