/** Routes inside one region, asked of Valhalla in OSRM's format. */
import PQueue from 'p-queue';

import type { RouteRequest } from '@/core/api/requests';
import { wrap360 } from '@/core/geo/angles';
import { pointOf } from '@/core/geo/point';
import { MAX_ROUTES, type Route, type RoutedMode } from '@/core/model/route';
import { routesFromOsrm } from '@/server/routes/osrmReply';

import { engineConfig, type Engine } from './engine';

const COSTINGS: Record<RoutedMode, string> = {
  drive: 'auto',
  walk: 'pedestrian',
  bicycle: 'bicycle',
};
/** Valhalla's own reach is 35 km, which gives a point at sea a route. */
const SNAP_M = 500;
const HEADING_TOLERANCE_DEG = 60;
/** How Valhalla says that no road is near an end, or that none joins the ends. */
const NO_ROUTE =
  /NoRoute|NoSegment|DistanceExceeded|No suitable edges|No path|unconnected|max distance/i;

/** Routes run in Node's pool of four threads. Two stay free for files and look-ups of names. */
const queue = new PQueue({ concurrency: 2 });

export function openRouter({ Actor }: Engine, graphFolder: string) {
  const actor = new Actor(engineConfig(graphFolder));

  async function ask({ from, to, mode, headingDeg }: RouteRequest<RoutedMode>): Promise<Route[]> {
    const facing = headingDeg !== undefined && {
      heading: Math.round(wrap360(headingDeg)),
      heading_tolerance: HEADING_TOLERANCE_DEG,
    };
    const query = {
      locations: [
        { ...pointOf(from), search_cutoff: SNAP_M, ...facing },
        { ...pointOf(to), search_cutoff: SNAP_M },
      ],
      costing: COSTINGS[mode],
      alternates: MAX_ROUTES - 1,
      format: 'osrm',
      shape_format: 'polyline6',
    };
    try {
      return routesFromOsrm(await actor.route(query), 6);
    } catch (error) {
      if (NO_ROUTE.test(String(error))) return [];
      throw error;
    }
  }

  return (request: RouteRequest<RoutedMode>): Promise<Route[]> =>
    queue.add(async () => {
      const routes = await ask(request);
      const canRetry = routes.length === 0 && request.headingDeg !== undefined;
      return canRetry ? ask({ ...request, headingDeg: undefined }) : routes;
    });
}
