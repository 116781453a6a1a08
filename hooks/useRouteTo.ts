import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Waypoint } from '@/core/model/route';

import { useAppNavigation } from './useAppNavigation';

/** Returns a function that plans a trip to a place on the Route tab. */
export function useRouteTo(): (destination: Waypoint) => void {
  const { planner } = useServices();
  const navigation = useAppNavigation();
  return useCallback(
    (destination) => {
      planner.routeTo(destination);
      navigation.navigate('Route');
    },
    [navigation, planner],
  );
}
