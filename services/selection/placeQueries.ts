import { queryOptions, skipToken } from '@tanstack/react-query';

import type { NearbyRequest, SearchRequest } from '@/core/api/requests';
import { type LatLon, pointOf } from '@/core/geo/point';
import { MAX_NEARBY_RESULTS } from '@/core/model/place';
import type { PlacesApi } from '@/services/api/PlacesApi';

const NEARBY_RADIUS_M = 1500;
const WIDE_RADIUS_M = 5000;

export type NearbySearch = Omit<NearbyRequest, 'radiusM'>;

export interface TextSearch extends SearchRequest {
  /** False while the user is typing, when only suggestions may be asked for. */
  submitted: boolean;
}

/** The answer says how it was asked for, since it stays on show while the next one loads. */
async function findText(
  api: PlacesApi,
  { submitted, ...request }: TextSearch,
  signal: AbortSignal,
) {
  const answer = submitted
    ? await api.search(request, signal)
    : { places: await api.autocomplete(request, signal), partial: false };
  return { ...answer, submitted };
}

export const textSearchQuery = (api: PlacesApi, search: TextSearch | null) =>
  queryOptions({
    queryKey: ['search', search],
    // No search has an answer too, or the one before it would stay on show for the next.
    queryFn: ({ signal }) => search && findText(api, search, signal),
  });

async function findNearby(api: PlacesApi, search: NearbySearch, signal: AbortSignal) {
  const within = async (radiusM: number) => {
    const places = await api.nearby({ ...search, radiusM }, signal);
    return { radiusM, places: places.slice(0, MAX_NEARBY_RESULTS) };
  };
  const close = await within(NEARBY_RADIUS_M);
  return close.places.length > 0 ? close : within(WIDE_RADIUS_M);
}

export const nearbyQuery = (api: PlacesApi, search: NearbySearch | null) =>
  queryOptions({
    queryKey: ['nearby', search],
    queryFn: search ? ({ signal }) => findNearby(api, search, signal) : skipToken,
  });

export const addressQuery = (api: PlacesApi, place: LatLon) =>
  queryOptions({
    queryKey: ['address', pointOf(place)],
    queryFn: ({ signal }) => api.reverse(pointOf(place), signal),
  });
