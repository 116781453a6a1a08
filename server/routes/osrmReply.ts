/** The one converter from OSRM's reply format, whoever wrote it: OSRM, Valhalla or a recording. */
import uniq from 'lodash/uniq';

import type { LatLon } from '@/core/geo/point';
import { decodePolyline, encodePolyline } from '@/core/geo/polyline';
import { MAX_ROUTES, type Route, type RouteStep } from '@/core/model/route';

import { lanesOf, maneuverOf, sideOf } from './maneuvers';
import { type OsrmRoute, osrmReplySchema, type OsrmStep } from './osrmSchema';
import { sentenceOf, streetOf } from './sentences';

const MAX_SUMMARY_ROADS = 2;

const toFiveDecimals = (deg: number): number => Math.round(deg * 1e5) / 1e5;

function pointsOf(step: OsrmStep, precision: number): [LatLon, ...LatLon[]] {
  const [first, ...rest] = decodePolyline(step.geometry, precision).map(({ lat, lon }) => {
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
      throw new Error(`A step's geometry is not a polyline of precision ${precision}.`);
    }
    return { lat: toFiveDecimals(lat), lon: toFiveDecimals(lon) };
  });
  if (!first) throw new Error('A step has no geometry.');
  return [first, ...rest];
}

/** The router's own choice of main roads, or else the longest named ones. */
function summaryOf(route: OsrmRoute, steps: readonly RouteStep[]): string {
  const given = route.legs.flatMap(({ summary }) => summary.split(', ')).filter(Boolean);
  const longest = [...steps].sort((a, b) => b.distanceM - a.distanceM).map(({ street }) => street);
  const roads = given.length > 0 ? given : longest.filter(Boolean);
  return uniq(roads).slice(0, MAX_SUMMARY_ROADS).join(', ');
}

/** The line is joined from the steps' own pieces, so that each step knows where in it it starts. */
function toRoute(route: OsrmRoute, precision: number): Route {
  const line: LatLon[] = [];
  const extendLine = (point: LatLon) => {
    const last = line.at(-1);
    if (point.lat !== last?.lat || point.lon !== last.lon) line.push(point);
  };

  const steps = route.legs.flatMap((leg, legIndex) =>
    leg.steps.map((step, index): RouteStep => {
      const previous = leg.steps[index - 1];
      const [start, ...rest] = pointsOf(step, precision);
      extendLine(start);
      const pointIndex = line.length - 1;
      rest.forEach(extendLine);
      const lanes = lanesOf(step);
      const { type, modifier } = step.maneuver;
      const side = type === 'arrive' ? sideOf(modifier) : undefined;
      const exit = type === 'roundabout' || type === 'rotary' ? step.maneuver.exit : undefined;
      return {
        ...start,
        instruction: sentenceOf(step, previous, { legIndex, legCount: route.legs.length }),
        maneuver: maneuverOf(step, previous),
        distanceM: step.distance,
        durationS: step.duration,
        street: streetOf(step),
        pointIndex,
        ...(lanes && { lanes }),
        ...(exit && { exit }),
        ...(side && { side }),
      };
    }),
  );

  return {
    summary: summaryOf(route, steps),
    distanceM: route.distance,
    durationS: route.duration,
    // Maps refuse a line of one point, which is what a trip to the same spot has.
    polyline: encodePolyline(line.length === 1 ? [...line, ...line] : line),
    steps,
  };
}

/**
 * Gives `[]` when the router found no route. Throws on any other error code and on a malformed
 * reply. `precision` is that of the reply's polylines; the result's is always 5.
 */
export function routesFromOsrm(body: unknown, precision: 5 | 6): Route[] {
  const reply = osrmReplySchema.parse(body);
  if (reply.code !== 'Ok') return [];
  return reply.routes.slice(0, MAX_ROUTES).map((route) => toRoute(route, precision));
}
