import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { healthQuery } from '@/services/api/healthQuery';
import { nearbyCenter, type SearchCenter } from '@/services/selection/searchCenter';

/** Locates the user once, which may ask for permission. Null until that has an answer. */
export function useNearbyCenter(): SearchCenter | null {
  const { api, queries, location, camera } = useServices();
  const [center, setCenter] = useState<SearchCenter | null>(null);
  useEffect(() => {
    void location.locate().then((fix) => {
      const health = queries.getQueryData(healthQuery(api).queryKey);
      setCenter(nearbyCenter(fix, camera.view.getState(), health));
    });
  }, [api, queries, location, camera]);
  return center;
}
