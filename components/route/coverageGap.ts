import { HOW_TO_COVER } from '@/components/search/emptyTexts';
import { coversRoute, regionAt } from '@/core/api/coverage';
import type { Health } from '@/core/api/replies';
import type { LatLon } from '@/core/geo/point';
import type { RoutedMode } from '@/core/model/route';

/** Why the backend can have no route between two points; undefined when it covers them. */
export function coverageGap(
  health: Health,
  mode: RoutedMode,
  from: LatLon,
  to: LatLon,
): string | undefined {
  if (coversRoute(health, mode, [from, to])) return undefined;
  const [start, end] = [regionAt(health, from), regionAt(health, to)];
  if (start && start === end) {
    return 'The routing engine does not run on the machine that serves this app. For routes, start the server with OSM_CONTACT, or with the addresses of your own OSRM servers.';
  }
  if (start && end)
    return `Routes don't run between ${start.name} and ${end.name}. ${HOW_TO_COVER}`;
  return `The ${end ? 'starting point' : 'destination'} is outside the covered area. ${HOW_TO_COVER}`;
}
