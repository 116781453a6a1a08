import type { ServerAddress, Settings } from '@/server/settings/settings';
import type { OnlineServices } from '@/server/sources';

import { createNominatim } from './nominatim';
import { createOsrm } from './osrm';
import { createOverpass } from './overpass';
import { createStreetView } from './streetView/streetView';
import { type Connection, Upstream } from './upstream';

/** The app gives up after 10 s, and should hear why before then. It includes time in a queue. */
const DEADLINE_MS = 9000;

/** Sends nothing until a service is asked. */
export function connectOnlineServices(
  { servers, contact, streetView, dataDir }: Settings,
  deadlineMs = DEADLINE_MS,
): OnlineServices {
  const upstreams = new Map<string, Upstream>();

  function connect(name: string, { url, isPublic }: ServerAddress): Connection {
    // The three public OSRM profiles are one machine, with one allowance.
    const key = isPublic ? new URL(url).host : `${name} ${url}`;
    const upstream = upstreams.get(key) ?? new Upstream(name, { isPublic, contact });
    upstreams.set(key, upstream);
    return { upstream, baseUrl: url, deadlineMs };
  }

  const osrm = (server?: ServerAddress) => server && createOsrm(connect('OSRM', server));
  return {
    geocoder: servers.nominatim && createNominatim(connect('Nominatim', servers.nominatim)),
    nearbyFinder: servers.overpass && createOverpass(connect('Overpass', servers.overpass)),
    routers: {
      drive: osrm(servers.drive),
      walk: osrm(servers.walk),
      bicycle: osrm(servers.bicycle),
    },
    streetView: streetView && createStreetView(streetView, { dataDir, deadlineMs }),
  };
}
