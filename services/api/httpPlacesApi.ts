import axios from 'axios';
import type { z } from 'zod';

import {
  healthSchema,
  panoReplySchema,
  PARTIAL_RESULTS_HEADER,
  placesReplySchema,
  reverseReplySchema,
  routesReplySchema,
} from '@/core/api/replies';
import type { SearchRequest } from '@/core/api/requests';
import { wrap360 } from '@/core/geo/angles';
import type { LatLon } from '@/core/geo/point';

import type { PlacesApi } from './PlacesApi';

const TIMEOUT_MS = 10_000;

// toFixed keeps exponents such as 1e-7 out of the query.
const pointParams = ({ lat, lon }: LatLon) => ({ lat: lat.toFixed(6), lon: lon.toFixed(6) });
const pointText = (point: LatLon) => Object.values(pointParams(point)).join(',');
const searchParams = ({ text, near }: SearchRequest) => ({
  q: text,
  ...(near && pointParams(near)),
});

export function createHttpPlacesApi(baseURL: string, language: string): PlacesApi {
  const client = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    headers: { 'Accept-Language': language },
  });

  async function get<Reply>(
    path: string,
    params: object,
    schema: z.ZodType<Reply>,
    signal?: AbortSignal,
  ): Promise<Reply> {
    return schema.parse((await client.get(path, { params, signal })).data);
  }

  return {
    autocomplete: (request, signal) =>
      get('/search', { ...searchParams(request), suggest: 1 }, placesReplySchema, signal),

    async search(request, signal) {
      const reply = await client.get('/search', { params: searchParams(request), signal });
      return {
        places: placesReplySchema.parse(reply.data),
        partial: PARTIAL_RESULTS_HEADER in reply.headers,
      };
    },

    nearby: ({ category, center, radiusM }, signal) =>
      get(
        '/search',
        { category, ...pointParams(center), radius: radiusM },
        placesReplySchema,
        signal,
      ),

    reverse: async (point, signal) =>
      (await get('/reverse', pointParams(point), reverseReplySchema, signal)).address,

    routes({ from, to, mode, headingDeg }, signal) {
      const heading = headingDeg === undefined ? undefined : wrap360(Math.round(headingDeg));
      const params = { from: pointText(from), to: pointText(to), mode, heading };
      return get('/route', params, routesReplySchema, signal);
    },

    pano: (request, signal) =>
      get('/pano', 'id' in request ? request : pointParams(request), panoReplySchema, signal),

    health: (signal) => get('/health', {}, healthSchema, signal),
  };
}
