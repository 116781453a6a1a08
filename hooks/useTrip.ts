import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/contexts/ServicesContext';
import { type GuidanceState, isTravelling, type Travelling } from '@/core/guidance/state';

/** Part of the trip under way, if there is one. It re-renders only when that part changes. */
export function useTrip<Part>(select: (state: Travelling) => Part): Part | undefined {
  const selectPart = useShallow((state: GuidanceState) =>
    isTravelling(state) ? select(state) : undefined,
  );
  return useStore(useServices().guidance.live, selectPart);
}
