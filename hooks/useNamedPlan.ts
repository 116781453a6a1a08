import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { formatCoordinates } from '@/core/format/measures';
import type { Plan, RouteEnd } from '@/services/planner/plan';
import { addressQuery } from '@/services/selection/placeQueries';

const NOWHERE = { lat: 0, lon: 0 };

function useNamedEnd(end: RouteEnd | null): RouteEnd | null {
  const { api } = useServices();
  const unnamed = !!end?.point && end.label === formatCoordinates(end.point, 5);
  const address = useQuery({ ...addressQuery(api, end?.point ?? NOWHERE), enabled: unnamed }).data;
  const street = unnamed ? address?.split(', ')[0] : undefined;
  return useMemo(() => (end && street ? { ...end, label: street } : end), [end, street]);
}

/** The plan, in which an end chosen by its coordinates goes by its address once that is known. */
export function useNamedPlan(): Plan {
  const plan = useStore(useServices().planner.store);
  const origin = useNamedEnd(plan.origin);
  const destination = useNamedEnd(plan.destination);
  return useMemo(() => ({ ...plan, origin, destination }), [plan, origin, destination]);
}
