import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Offline } from '@/components/ui/Offline';
import { useServices } from '@/contexts/ServicesContext';
import { coversNearby } from '@/core/api/coverage';
import type { RegionInfo } from '@/core/api/replies';
import { formatDistance } from '@/core/format/measures';
import { useHealth } from '@/hooks/useHealth';
import { useUnits } from '@/hooks/useUnits';
import { nearbyQuery, type NearbySearch } from '@/services/selection/placeQueries';

import { HOW_TO_COVER, NO_PLACES } from './emptyTexts';
import { type PlaceActions, PlaceRow } from './PlaceRow';

interface Props extends PlaceActions {
  search: NearbySearch;
  /** What goes above the rows. There is a `summary` once there are any. */
  heading: (state: { summary?: string; loading: boolean }) => ReactNode;
  /** Offered when the backend has nothing around the centre. */
  onRegion: (region: RegionInfo) => void;
}

export function NearbyList({ search, heading, onRegion, ...actions }: Props) {
  const { api } = useServices();
  const health = useHealth();
  const units = useUnits();
  const { data, isError, isFetching, refetch } = useQuery(nearbyQuery(api, search));
  const places = data?.places ?? [];
  const summary =
    data && places.length > 0
      ? `${places.length} within ${formatDistance(data.radiusM, units)} · nearest first`
      : undefined;
  const uncovered = health && !coversNearby(health, search.center);

  return (
    <>
      {heading({ summary, loading: isFetching })}
      {places.map((place) => (
        <PlaceRow key={place.placeRef} place={place} from={search.center} {...actions} />
      ))}
      {data && places.length === 0 && (
        <EmptyState
          text={NO_PLACES}
          hint={uncovered ? "Nearby search doesn't cover this area." : undefined}
          footnote={uncovered ? HOW_TO_COVER : undefined}
        >
          {uncovered &&
            health.regions.map((region) => (
              <Button
                key={region.id}
                tone="tinted"
                label={`Look in ${region.name}`}
                onPress={() => onRegion(region)}
              />
            ))}
        </EmptyState>
      )}
      {isError && !isFetching && !data && <Offline onRetry={() => void refetch()} />}
    </>
  );
}
