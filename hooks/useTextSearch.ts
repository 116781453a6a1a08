import { keepPreviousData, useQuery } from '@tanstack/react-query';
import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { LatLon } from '@/core/geo/point';
import { textSearchQuery } from '@/services/selection/placeQueries';

const TYPING_PAUSE_MS = 300;

/**
 * Suggestions after a pause in typing, or the full search at once when submitted. Each text has
 * its own query, so a slow reply can't replace a newer one. Null text asks for nothing.
 */
export function useTextSearch(text: string | null, submitted: boolean, near: LatLon) {
  const { api } = useServices();
  const [pausedText, setPausedText] = useState<string | null>(null);
  const afterPause = useMemo(() => debounce(setPausedText, TYPING_PAUSE_MS), []);
  useEffect(() => {
    afterPause(text);
    return () => afterPause.cancel();
  }, [afterPause, text]);

  return useQuery({
    ...textSearchQuery(api, { text: text ?? '', near, submitted }),
    enabled: text !== null && (submitted || text === pausedText),
    placeholderData: keepPreviousData,
  });
}
