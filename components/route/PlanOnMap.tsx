import { useEffect, useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { boundsOf } from '@/core/geo/bounds';
import { decodePolyline } from '@/core/geo/polyline';
import type { Route } from '@/core/model/route';
import { lineOf } from '@/core/route/line';
import { useMapDrawing, useMapTap } from '@/hooks/useMapScene';
import type { PlannedRoutes } from '@/hooks/usePlannedRoutes';
import { labelPoints } from '@/services/planner/labelPoints';
import type { Plan } from '@/services/planner/plan';
import { connectors, endPins, routeLines, timeLabels } from '@/services/planner/planScene';

const NO_ROUTES: readonly Route[] = [];

interface Props {
  plan: Plan;
  planned: PlannedRoutes;
  /** Draws the chosen route alone, and leaves the camera to the step list. */
  showingSteps: boolean;
}

/** Draws the plan, keeps it in view, and lets a route be chosen by its line or its label. */
export function PlanOnMap({ plan, planned, showingSteps }: Props) {
  const { camera, planner } = useServices();
  const { origin, destination } = plan;
  const [from, to] = [origin?.point, destination?.point];
  const found = planned.status === 'found' ? planned : undefined;
  const chosen = found?.chosen;
  const all = found?.routes ?? NO_ROUTES;
  const routes = useMemo(
    () => (showingSteps && chosen ? [chosen] : all),
    [showingSteps, chosen, all],
  );
  const storedLine = found ? undefined : plan.savedTrip?.polyline;

  const pins = useMemo(() => endPins(origin, destination), [origin, destination]);
  const lines = useMemo(
    () =>
      storedLine
        ? [{ id: 'stored', polyline: storedLine, chosen: true }]
        : routeLines(routes, chosen),
    [storedLine, routes, chosen],
  );
  const points = useMemo(() => labelPoints(all.map(lineOf)), [all]);
  const labels = useMemo(
    () => (showingSteps ? [] : timeLabels(all, points, chosen)),
    [showingSteps, all, points, chosen],
  );
  const gaps = useMemo(
    () => (chosen && from && to ? connectors(chosen, from, to) : []),
    [chosen, from, to],
  );
  useMapDrawing('pins', pins);
  useMapDrawing('routes', lines);
  useMapDrawing('labels', labels);
  useMapDrawing('connectors', gaps);

  // Waiting for the routes makes it one flight rather than two.
  const waiting = !storedLine && (planned.status === 'loading' || planned.status === 'locating');
  useEffect(() => {
    if (waiting || showingSteps) return;
    const ends = [from ?? [], to ?? []].flat();
    const line = storedLine
      ? decodePolyline(storedLine)
      : all.flatMap((route) => lineOf(route).points);
    if (ends.length > 1) camera.fit(boundsOf([...ends, ...line]));
    // A pin stands above its point, so at the edge of a small map the header would hide it.
    else if (to) camera.show({ ...to, zoom: camera.view.getState().zoom });
    else if (from) camera.reveal(from);
  }, [camera, waiting, showingSteps, from, to, storedLine, all]);

  useMapTap((tap) => {
    const route = tap.type === 'route' || tap.type === 'label' ? routes[Number(tap.id)] : undefined;
    if (route) planner.choose(route);
  });
  return null;
}
