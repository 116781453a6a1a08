import { keepPreviousData, useQuery } from '@tanstack/react-query';
import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { LatLon } from '@/core/geo/point';
import { type TextSearch, textSearchQuery } from '@/services/selection/placeQueries';

const TYPING_PAUSE_MS = 300;

/**
 * Suggestions after a pause in typing, or the full search at once when submitted. Each text has
 * its own query, so a slow reply can't replace a newer one. Null text asks for nothing.
 */
export function useTextSearch(text: string | null, submitted: boolean, { lat, lon }: LatLon) {
  const { api } = useServices();
  const [search, setSearch] = useState<TextSearch | null>(null);
  const afterPause = useMemo(() => debounce(setSearch, TYPING_PAUSE_MS), []);
  useEffect(() => {
    afterPause(text === null ? null : { text, submitted, near: { lat, lon } });
    if (submitted || text === null) afterPause.flush();
    return () => afterPause.cancel();
  }, [afterPause, text, submitted, lat, lon]);

  return useQuery({ ...textSearchQuery(api, search), placeholderData: keepPreviousData });
}
