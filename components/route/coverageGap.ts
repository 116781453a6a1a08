import { HOW_TO_COVER, regionNames } from '@/components/search/emptyTexts';
import { coversRoute, regionAt } from '@/core/api/coverage';
import type { Health } from '@/core/api/replies';
import type { LatLon } from '@/core/geo/point';
import type { RoutedMode } from '@/core/model/route';

interface Gap {
  reason: string;
  /** What the server's operator can do about it. */
  remedy: string;
}

/** Why the backend can have no route between two points; undefined when it covers them. */
export function coverageGap(
  health: Health,
  mode: RoutedMode,
  from: LatLon,
  to: LatLon,
): Gap | undefined {
  if (coversRoute(health, mode, [from, to])) return undefined;
  const [start, end] = [regionAt(health, from), regionAt(health, to)];
  if (start && start === end) {
    return {
      reason: "This app's server can't plan routes.",
      remedy:
        'Running this server? It has no routing engine: set OSM_CONTACT or your own OSRM URLs.',
    };
  }
  const names = regionNames(health.regions.filter(({ routing }) => routing));
  const outside = `The ${end ? 'starting point' : 'destination'} is outside the covered area`;
  const reason =
    start && end
      ? `Routes don't run between ${start.name} and ${end.name}.`
      : `${outside}${names && ` (${names})`}.`;
  return { reason, remedy: HOW_TO_COVER };
}
