/** Holds the Route tab's plan and turns "My location" into a point. It fetches no routes. */
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { coversRoute } from '@/core/api/coverage';
import { distanceM, type LatLon, pointOf } from '@/core/geo/point';
import type { Route, TravelMode, Waypoint } from '@/core/model/route';
import type { SavedTrip } from '@/core/model/saved';
import { healthQuery } from '@/services/api/healthQuery';
import type { PlacesApi } from '@/services/api/PlacesApi';
import type { CameraController } from '@/services/camera/types';
import type { Guidance } from '@/services/guidance/types';
import type { LocationSource } from '@/services/location/types';
import type { Store } from '@/services/store';

import {
  type EndName,
  MY_LOCATION,
  placeEnd,
  type Plan,
  routedMode,
  type RouteEnd,
  standInOrigin,
} from './plan';

/** A position that has moved less than this is GPS noise, and keeps its routes. */
const MOVED_M = 30;

const EMPTY_PLAN = {
  origin: MY_LOCATION,
  destination: null,
  chosenPolyline: null,
  savedTrip: null,
};

interface Planner {
  store: Store<Plan>;
  /** A new trip to a place, from the user unless a start is already waiting for a destination. */
  routeTo(destination: Waypoint): void;
  setEnd(name: EndName, end: RouteEnd): void;
  swap(): void;
  setMode(mode: TravelMode): void;
  choose(route: Route): void;
  openTrip(trip: SavedTrip): void;
  /** Brings "My location" up to date. */
  refresh(): void;
}

interface Dependencies {
  api: PlacesApi;
  queries: QueryClient;
  location: LocationSource;
  camera: CameraController;
  guidance: Guidance;
}

export function createPlanner(dependencies: Dependencies): Planner {
  const { api, queries, location, camera, guidance } = dependencies;
  const store = createStore<Plan>(() => ({ ...EMPTY_PLAN, mode: 'drive' }));
  /** An origin that the user picked is never replaced, not even by a better one. */
  let originPicked = false;
  /** "My location" was taken out for want of a position, and comes back with the first one. */
  let originDropped = false;
  let changes = 0;

  function deviceEnd(end: RouteEnd, fix: LatLon | null): RouteEnd | null {
    if (!fix) return end.point ? end : null;
    return end.point && distanceM(end.point, fix) < MOVED_M ? end : { ...end, point: pointOf(fix) };
  }

  async function locateEnds() {
    const { origin, destination, mode } = store.getState();
    if (!origin || !destination || ![origin.source, destination.source].includes('device')) return;
    const change = ++changes;
    const mapCenter = camera.view.getState().center;
    const fix = await location.locate();
    if (change !== changes) return;

    const health = queries.getQueryData(healthQuery(api).queryKey);
    const to = destination.point;
    const stranded = fix && to && health && !coversRoute(health, routedMode(mode), [fix, to]);
    const standIn = stranded && !originPicked && standInOrigin(health, mode, to, mapCenter);
    const located = (end: RouteEnd) => (end.source === 'device' ? deviceEnd(end, fix) : end);
    const ends: Pick<Plan, EndName> = {
      origin: standIn ? { ...placeEnd(standIn), source: 'standIn' } : located(origin),
      destination: located(destination),
    };
    originDropped = !ends.origin;
    store.setState(ends);
  }

  function change(parts: Partial<Plan>) {
    changes++;
    if ('origin' in parts) originDropped = false;
    store.setState({ chosenPolyline: null, savedTrip: null, ...parts });
    void locateEnds();
  }

  function setEnd(name: EndName, end: RouteEnd) {
    if (name === 'origin') {
      originPicked = true;
      change({ origin: end });
    } else {
      change({ destination: end, ...(!originPicked && { origin: MY_LOCATION }) });
    }
  }

  location.store.subscribe(({ access, fix }, before) => {
    const allowed = access === 'granted' && before.access !== 'granted';
    const found = fix !== null && fix !== before.fix;
    if (originDropped && (allowed || found)) change({ origin: MY_LOCATION });
  });

  guidance.status.subscribe(({ state, preview }, before) => {
    if (state !== 'arrived' || before.state === 'arrived' || preview) return;
    originPicked = false;
    change(EMPTY_PLAN);
  });

  return {
    store,
    setEnd,
    routeTo(destination) {
      if (store.getState().destination || !store.getState().origin) originPicked = false;
      setEnd('destination', placeEnd(destination));
    },
    swap() {
      const { origin, destination } = store.getState();
      const picked = (end: RouteEnd | null): RouteEnd | null =>
        end?.source === 'standIn' ? { ...end, source: 'place' } : end;
      originPicked = true;
      change({ origin: picked(destination), destination: picked(origin) });
    },
    setMode(mode) {
      if (mode !== store.getState().mode) change({ mode });
    },
    choose: ({ polyline }) => store.setState({ chosenPolyline: polyline }),
    openTrip(trip) {
      originPicked = true;
      change({
        origin: placeEnd(trip.origin),
        destination: placeEnd(trip.destination),
        mode: trip.mode,
        chosenPolyline: trip.polyline,
        savedTrip: trip,
      });
    },
    refresh: () => void locateEnds(),
  };
}
