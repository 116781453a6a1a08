/** Routes from an OSRM server. A server has one travel mode, whatever its address asks for. */
import { z } from 'zod';

import type { RouteRequest } from '@/core/api/requests';
import type { LatLon } from '@/core/geo/point';
import { MAX_ROUTES, type Route, type RoutedMode } from '@/core/model/route';
import { HEADING_REACH_M, HEADING_TOLERANCE_DEG, preferringHeading } from '@/server/routes/heading';
import { routesFromOsrm } from '@/server/routes/osrmReply';
import type { Router } from '@/server/sources';

import { Lookups } from './lookups';
import type { Connection } from './upstream';

const KEEP_MS = 10 * 60_000;
/** With no limit, OSRM routes a point in mid-ocean from some far coast. */
const SNAP_RADIUS_M = 5000;
/** OSRM ignores these, but a proxy in front of several servers may choose by them. */
const PROFILES: Record<RoutedMode, string> = { drive: 'driving', walk: 'foot', bicycle: 'bike' };

const snapsSchema = z.object({
  waypoints: z.array(z.object({ distance: z.number().default(0) })).default([]),
});

/** A heading makes OSRM start from the nearest road that goes that way, however far off. */
function readRoutes(body: unknown, headingDeg?: number): Route[] {
  const routes = routesFromOsrm(body, 5);
  const [start, end] = snapsSchema.parse(body).waypoints;
  const startReachM = headingDeg === undefined ? SNAP_RADIUS_M : HEADING_REACH_M;
  const isTooFar = (start?.distance ?? 0) > startReachM || (end?.distance ?? 0) > SNAP_RADIUS_M;
  return isTooFar ? [] : routes;
}

const lonLat = ({ lat, lon }: LatLon) => `${lon.toFixed(6)},${lat.toFixed(6)}`;

function pathOf({ from, to, mode, headingDeg }: RouteRequest<RoutedMode>): string {
  const options = [
    `alternatives=${MAX_ROUTES - 1}`,
    'steps=true',
    'overview=full',
    'geometries=polyline',
    `radiuses=${SNAP_RADIUS_M};${SNAP_RADIUS_M}`,
  ];
  if (headingDeg !== undefined) {
    options.push(`bearings=${headingDeg},${HEADING_TOLERANCE_DEG};`);
  }
  return `/route/v1/${PROFILES[mode]}/${lonLat(from)};${lonLat(to)}?${options.join('&')}`;
}

export function createOsrm({ upstream, baseUrl, deadlineMs }: Connection): Router {
  const lookups = new Lookups<Route[]>(upstream.name, { deadlineMs, keepMs: KEEP_MS });

  return {
    routes: (request, caller) =>
      preferringHeading(request.headingDeg, (headingDeg) => {
        const url = baseUrl + pathOf({ ...request, headingDeg });
        return lookups.get(url, caller, async (signal) => {
          const reply = await upstream.send({ url, signal });
          // "No route" arrives as HTTP 400.
          return upstream.readJson(reply, (body) => readRoutes(body, headingDeg), [200, 400]);
        });
      }),
  };
}
