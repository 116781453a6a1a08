import { queryOptions, skipToken } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';

import type { RouteRequest } from '@/core/api/requests';
import { MAX_ROUTES } from '@/core/model/route';
import type { PlacesApi } from '@/services/api/PlacesApi';

/** Fastest first. A router's own order also weighs tastes that the user can't see. */
export const routesQuery = (api: PlacesApi, request: RouteRequest | null) =>
  queryOptions({
    queryKey: ['routes', request],
    queryFn: request
      ? async ({ signal }) =>
          sortBy(await api.routes(request, signal), 'durationS').slice(0, MAX_ROUTES)
      : skipToken,
    // A route that is on show must not be swapped for another behind the user's back.
    staleTime: Infinity,
  });
