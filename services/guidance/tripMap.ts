/** Puts one trip on the map. A fix redraws only the traveller and how much of the line is grey. */
import isEqual from 'lodash/isEqual';
import { Dimensions } from 'react-native';

import { boundsOf } from '@/core/geo/bounds';
import { pointOf } from '@/core/geo/point';
import { type FollowView, followView } from '@/core/guidance/followView';
import type { Arrived, GuidanceState, Travelling } from '@/core/guidance/state';
import type { MapScene } from '@/core/map/scene';
import { pointAt, sliceLine } from '@/core/route/line';
import { TURN_ZOOM, turnArrow } from '@/core/route/turnArrow';
import type { CameraController } from '@/services/camera/types';
import { connectors } from '@/services/planner/planScene';
import type { Scene } from '@/services/scene';
import { colors } from '@/style/tokens';

import { TICK_MS } from './feeds';
import { streetLabel } from './streetLabel';
import type { GuidanceStatus } from './types';

/** The room that the overview leaves below the route for the Re-centre button. */
const RECENTRE_SHARE = 0.25;

interface Options {
  scene: Scene;
  camera: CameraController;
  northUp: () => boolean;
  /** Trip seconds per real second. */
  pace: () => number;
}

function routeParts({ trip, route, ground, status }: Travelling | Arrived): Partial<MapScene> {
  const { destination } = trip;
  const color = status === 'arrived' ? colors.success : colors.danger;
  return {
    routes: [{ id: 'trip', polyline: route.polyline, chosen: true }],
    connectors: connectors(route, ground.origin, destination),
    pins: [
      { ...pointOf(destination), id: 'destination', shape: 'pin', color, name: destination.label },
    ],
  };
}

export function createTripMap({ scene, camera, northUp, pace }: Options) {
  let drawn: Partial<MapScene> = {};
  let shown: Travelling | undefined;
  let view: FollowView | undefined;
  let subject: GuidanceStatus['showing'] = 'traveller';

  function draw(parts: Partial<MapScene>) {
    drawn = { ...drawn, ...parts };
    scene.draw(parts);
  }

  function drawTurn({ route, progress }: Travelling, turnIndex = progress.stepIndex + 1) {
    const arrow = turnArrow(route, turnIndex);
    draw({ turnArrow: arrow.length > 0 ? arrow : null, labels: [] });
  }

  function aimCamera() {
    if (!view || !shown) return;
    const { point, zoom, bearingDeg, pitchDeg } = view;
    const facing = northUp() ? { bearingDeg: 0, pitchDeg: 0 } : { bearingDeg, pitchDeg };
    const target = { center: point, zoom, ...facing };
    camera.trackTrip(target, TICK_MS);

    // The street's name would hide the route in any but the following view.
    if (subject !== 'traveller') return;
    const turnIndex = shown.progress.stepIndex + 1;
    const label = streetLabel(shown.route, turnIndex, target, Dimensions.get('window'));
    const labels = label ? [label] : [];
    if (!isEqual(labels, drawn.labels)) draw({ labels });
  }

  function showTravelling(state: Travelling) {
    const before = shown;
    shown = state;
    const { route, progress, signal, tracking } = state;
    const newRoute = route !== before?.route;
    if (newRoute) draw(routeParts(state));
    const newStep = progress.stepIndex !== before?.progress.stepIndex;
    // A step picked from the list keeps the arrow.
    if (newRoute || (newStep && subject !== 'step')) drawTurn(state);
    if (!before) camera.startTrip();

    const moved = tracking.filter.believed !== before?.tracking.filter.believed;
    if (before && !moved && progress === before.progress && signal === before.signal) return;
    view = followView(state, view, (pace() * TICK_MS) / 1000);
    const { point, bearingDeg } = view;
    const traveller = { ...point, bearingDeg, glideMs: TICK_MS, estimated: signal !== 'good' };
    draw({ travelledM: progress.alongM, traveller });
    aimCamera();
  }

  function showArrival(state: Arrived, simulated: boolean) {
    const { line } = state.ground;
    const end = pointAt(line, line.lengthM);
    shown = undefined;
    draw({
      ...routeParts(state),
      travelledM: line.lengthM,
      turnArrow: null,
      labels: [],
      // The device's own dot takes over, but in Preview that is somewhere else.
      traveller:
        simulated && view
          ? { ...end, bearingDeg: view.bearingDeg, glideMs: TICK_MS, estimated: false }
          : null,
    });
    camera.fit(boundsOf([end, state.trip.destination]));
  }

  return {
    show(state: GuidanceState, simulated: boolean) {
      if (state.status === 'arrived') showArrival(state, simulated);
      else if (state.status !== 'idle') showTravelling(state);
    },
    showTraveller() {
      if (!shown) return;
      subject = 'traveller';
      drawTurn(shown);
      camera.startTrip();
      aimCamera();
    },
    showOverview() {
      if (!shown || !view) return;
      subject = 'overview';
      drawTurn(shown);
      const ahead = sliceLine(shown.ground.line, shown.progress.alongM, Infinity);
      const bounds = boundsOf([view.point, ...ahead, shown.trip.destination]);
      const south = bounds.south - RECENTRE_SHARE * (bounds.north - bounds.south);
      camera.fit({ ...bounds, south });
    },
    showStep(stepIndex: number) {
      const step = shown?.route.steps[stepIndex];
      if (!shown || !step) return;
      subject = 'step';
      drawTurn(shown, stepIndex);
      camera.show({ ...pointOf(step), zoom: TURN_ZOOM });
    },
    close() {
      scene.erase(drawn);
      if (shown) camera.endTrip();
    },
  };
}

export type TripMap = ReturnType<typeof createTripMap>;
