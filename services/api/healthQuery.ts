import { queryOptions } from '@tanstack/react-query';

import type { PlacesApi } from './PlacesApi';

const RETRY_MS = 15_000;

export const healthQuery = (api: PlacesApi) =>
  queryOptions({
    queryKey: ['health'],
    queryFn: ({ signal }) => api.health(signal),
    refetchInterval: (query) => (query.state.status === 'error' ? RETRY_MS : false),
  });
