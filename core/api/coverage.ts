/** What the backend can answer where, so that the app can explain an empty answer. */
import { contains } from '@/core/geo/bounds';
import type { LatLon } from '@/core/geo/point';
import type { RoutedMode } from '@/core/model/route';

import type { Health, RegionInfo } from './replies';

export const regionAt = (health: Health, point: LatLon): RegionInfo | undefined =>
  health.regions.find(({ bounds }) => contains(bounds, point));

export const coversNearby = (health: Health, point: LatLon): boolean =>
  health.online.nearby || regionAt(health, point) !== undefined;

export const coversRoute = (health: Health, mode: RoutedMode, ends: readonly LatLon[]): boolean =>
  health.online[mode] ||
  health.regions.some(
    ({ bounds, routing }) => routing && ends.every((end) => contains(bounds, end)),
  );
