/** Routes inside one region, asked of Valhalla in OSRM's format. */
import PQueue from 'p-queue';

import type { RouteRequest } from '@/core/api/requests';
import { pointOf } from '@/core/geo/point';
import { MAX_ROUTES, type Route, type RoutedMode } from '@/core/model/route';
import { abandoned } from '@/server/failure';
import { HEADING_REACH_M, HEADING_TOLERANCE_DEG, preferringHeading } from '@/server/routes/heading';
import { routesFromOsrm } from '@/server/routes/osrmReply';
import type { Region } from '@/server/sources';

import { engineConfig, type Engine } from './engine';

const COSTINGS: Record<RoutedMode, string> = {
  drive: 'auto',
  walk: 'pedestrian',
  bicycle: 'bicycle',
};
/** Valhalla's own reach is 35 km, which gives a point at sea a route. */
const SNAP_M = 500;
/** How Valhalla says that no road is near an end, or that none joins the ends. */
const NO_ROUTE =
  /NoRoute|NoSegment|DistanceExceeded|No suitable edges|No path|unconnected|max distance/i;

/** Routes run in Node's pool of four threads. Two stay free for files and look-ups of names. */
const queue = new PQueue({ concurrency: 2 });

export function openRouter({ Actor }: Engine, graphFolder: string): Region['routes'] {
  const actor = new Actor(engineConfig(graphFolder));

  async function ask({ from, to, mode, headingDeg }: RouteRequest<RoutedMode>): Promise<Route[]> {
    const facing = headingDeg !== undefined && {
      heading: headingDeg,
      heading_tolerance: HEADING_TOLERANCE_DEG,
      // Without it, only the nearest road is looked at: perhaps the other carriageway.
      radius: HEADING_REACH_M,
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

  // Not the queue's own `signal`: that would free the place of a route that still holds its thread.
  return (request, signal) =>
    queue.add(() =>
      preferringHeading(request.headingDeg, (headingDeg) => {
        if (signal?.aborted) throw abandoned();
        return ask({ ...request, headingDeg });
      }),
    );
}
