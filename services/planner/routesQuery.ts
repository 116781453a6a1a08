import { queryOptions, skipToken } from '@tanstack/react-query';

import type { RouteRequest } from '@/core/api/requests';
import { MAX_ROUTES } from '@/core/model/route';
import type { PlacesApi } from '@/services/api/PlacesApi';

export const routesQuery = (api: PlacesApi, request: RouteRequest | null) =>
  queryOptions({
    queryKey: ['routes', request],
    queryFn: request
      ? async ({ signal }) => (await api.routes(request, signal)).slice(0, MAX_ROUTES)
      : skipToken,
    // A route that is on show must not be swapped for another behind the user's back.
    staleTime: Infinity,
  });
