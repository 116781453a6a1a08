/** What a plan looks like on the map. */
import { formatDuration } from '@/core/format/measures';
import { distanceM, type LatLon } from '@/core/geo/point';
import type { MapLabel, MapPin, RouteLine } from '@/core/map/scene';
import type { Route } from '@/core/model/route';
import { lineOf } from '@/core/route/line';
import { colors } from '@/style/tokens';

import type { RouteEnd } from './plan';

/** A shorter gap hides under the pin. */
const MIN_CONNECTOR_M = 8;

/** The user's own position has its dot already. */
export function endPins(origin: RouteEnd | null, destination: RouteEnd | null): MapPin[] {
  const pins: MapPin[] = [];
  if (origin?.point && origin.source !== 'device') {
    const { label: name, point } = origin;
    pins.push({ id: 'origin', shape: 'origin', color: colors.mapAccent, name, ...point });
  }
  if (destination?.point) {
    const { label: name, point } = destination;
    pins.push({ id: 'destination', shape: 'pin', color: colors.danger, name, ...point });
  }
  return pins;
}

/** A line's id, like its label's, is the route's index. */
export const routeLines = (routes: readonly Route[], chosen?: Route): RouteLine[] =>
  routes.map((route, index) => ({
    id: String(index),
    polyline: route.polyline,
    chosen: route === chosen,
  }));

export const timeLabels = (
  routes: readonly Route[],
  points: readonly LatLon[],
  chosen?: Route,
): MapLabel[] =>
  routes.flatMap((route, index) => {
    const point = points[index];
    const text = formatDuration(route.durationS);
    return point ? { id: String(index), text, strong: route === chosen, ...point } : [];
  });

/** The gaps between a route and ends that lie off the road. */
export function connectors(route: Route, from: LatLon, to: LatLon): [LatLon, LatLon][] {
  const { points } = lineOf(route);
  const gaps: [LatLon, LatLon][] = [
    [from, points[0] ?? from],
    [points[points.length - 1] ?? to, to],
  ];
  return gaps.filter(([a, b]) => distanceM(a, b) >= MIN_CONNECTOR_M);
}
