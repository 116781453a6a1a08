import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { ShownPlace } from '@/services/selection/createSelection';

import { useAppNavigation } from './useAppNavigation';

/** Returns a function that goes to the Map tab, flies to a place and opens its sheet. */
export function useShowPlace(): (place: ShownPlace) => void {
  const { selection } = useServices();
  const navigation = useAppNavigation();
  return useCallback(
    (place) => {
      navigation.navigate('Map');
      selection.flyTo(place);
    },
    [navigation, selection],
  );
}
