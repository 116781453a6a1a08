/** Search and addresses from a Nominatim server. It matches whole words only. */
import clamp from 'lodash/clamp';

import type { SearchRequest } from '@/core/api/requests';
import { distanceM, type LatLon } from '@/core/geo/point';
import type { PlaceResult } from '@/core/model/place';
import type { Caller, Geocoder } from '@/server/sources';

import { Lookups } from './lookups';
import { addressFromNominatim, placesFromNominatim } from './nominatimReply';
import type { Connection } from './upstream';

const KEEP_MS = 24 * 3_600_000;
const MAX_RESULTS = 10;
/** Half the side of the box that favours nearby matches: about a city and its suburbs. */
const BIAS_DEG = 0.25;

/** On a 0.1° grid, so that neighbours share answers and nobody's exact position is passed on. */
function viewboxAround({ lat, lon }: LatLon): string {
  const edge = (deg: number, side: number, limit: number) =>
    clamp(Math.round(deg * 10) / 10 + side * BIAS_DEG, -limit, limit).toFixed(2);
  return [edge(lon, -1, 180), edge(lat, -1, 90), edge(lon, 1, 180), edge(lat, 1, 90)].join(',');
}

export function createNominatim({ upstream, baseUrl, deadlineMs }: Connection): Geocoder {
  const options = { deadlineMs, keepMs: KEEP_MS };
  const searches = new Lookups<PlaceResult[]>(upstream.name, options);
  const addresses = new Lookups<{ address: string | null }>(upstream.name, options);

  function urlOf(path: string, params: Record<string, string>, { languages }: Caller): string {
    const query = new URLSearchParams({ ...params, format: 'jsonv2', addressdetails: '1' });
    if (languages.length > 0) query.set('accept-language', languages.join(','));
    return `${baseUrl}${path}?${query}`;
  }

  return {
    async search({ text, near }: SearchRequest, caller) {
      const params = {
        q: text.replace(/[\s\p{Cc}]+/gu, ' '),
        limit: String(MAX_RESULTS),
        extratags: '1',
        ...(near && { viewbox: viewboxAround(near) }),
      };
      const url = urlOf('/search', params, caller);
      const key = urlOf('/search', { ...params, q: params.q.toLowerCase() }, caller);
      const places = await searches.get(key, caller, async (signal) =>
        upstream.readJson(await upstream.send({ url, signal }), placesFromNominatim),
      );
      return near
        ? places.map((place) => ({ ...place, distanceM: Math.round(distanceM(near, place)) }))
        : places;
    },

    async addressAt(point, caller) {
      const params = { lat: point.lat.toFixed(5), lon: point.lon.toFixed(5), zoom: '18' };
      const url = urlOf('/reverse', params, caller);
      const { address } = await addresses.get(url, caller, async (signal) =>
        upstream.readJson(await upstream.send({ url, signal }), (body) => ({
          address: addressFromNominatim(body, point),
        })),
      );
      return address;
    },
  };
}
