import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { distanceM } from '@/core/geo/point';
import type { Route } from '@/core/model/route';
import type { Plan } from '@/services/planner/plan';
import { routesQuery } from '@/services/planner/routesQuery';

const SAME_PLACE_M = 5;

export type PlannedRoutes =
  | { status: 'incomplete' | 'locating' | 'samePlace' | 'loading' | 'none' }
  | { status: 'failed'; retry: () => void }
  | { status: 'found'; routes: readonly Route[]; chosen: Route };

/** The routes for a plan, or why there are none. */
export function usePlannedRoutes(plan: Plan): PlannedRoutes {
  const { api } = useServices();
  const { origin, destination, mode, chosenPolyline } = plan;
  const [from, to] = [origin?.point, destination?.point];
  const samePlace = from && to && distanceM(from, to) < SAME_PLACE_M;
  // Transit never has a route, so it is not asked for and can't be mistaken for being offline.
  const request = from && to && !samePlace && mode !== 'transit' ? { from, to, mode } : null;
  const { data: routes, isError, isFetching, refetch } = useQuery(routesQuery(api, request));

  if (!origin || !destination) return { status: 'incomplete' };
  if (mode === 'transit') return { status: 'none' };
  if (!from || !to) return { status: 'locating' };
  if (samePlace) return { status: 'samePlace' };
  if (!routes) {
    return isError && !isFetching
      ? { status: 'failed', retry: () => void refetch() }
      : { status: 'loading' };
  }
  const chosen = routes.find(({ polyline }) => polyline === chosenPolyline) ?? routes[0];
  return chosen ? { status: 'found', routes, chosen } : { status: 'none' };
}
