import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { SavedTrip } from '@/core/model/saved';

import { useAppNavigation } from './useAppNavigation';

/** Returns a function that reopens a saved trip on the Route tab. */
export function useOpenTrip(): (trip: SavedTrip) => void {
  const { planner } = useServices();
  const navigation = useAppNavigation();
  return useCallback(
    (trip) => {
      planner.openTrip(trip);
      navigation.navigate('Route');
    },
    [navigation, planner],
  );
}
