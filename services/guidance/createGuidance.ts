/** Starts and stops trips, and joins each to the map, the voice and the device. */
import { z } from 'zod';
import { createStore } from 'zustand';

import {
  type Bookmark,
  type GuidanceState,
  IDLE,
  isTravelling,
  type Trip,
} from '@/core/guidance/state';
import type { PlacesApi } from '@/services/api/PlacesApi';
import type { CameraController } from '@/services/camera/types';
import type { LocationSource } from '@/services/location/types';
import type { Scene } from '@/services/scene';
import type { Storage } from '@/services/storage/types';
import type { Release } from '@/services/store';

import { createAnnouncer, hush } from './announcer';
import { deviceFeed, previewFeed } from './feeds';
import { runSession } from './session';
import { stayAwake } from './stayAwake';
import { openStoredTrip } from './storedTrip';
import { createTripMap, type TripMap } from './tripMap';
import type { Guidance, GuidanceStatus } from './types';

export const PREVIEW_SPEEDS = [1, 4, 16] as const;
/** Any faster, and the turns go by before their sentences end. */
const FASTEST_SPOKEN_SPEED = 4;

const preferencesSchema = z.object({ muted: z.boolean(), northUp: z.boolean() });

const NO_TRIP: GuidanceStatus = {
  state: 'idle',
  preview: null,
  showing: 'traveller',
  interrupted: null,
};

interface Dependencies {
  api: PlacesApi;
  camera: CameraController;
  location: LocationSource;
  scene: Scene;
  storage: Storage;
}

export async function createGuidance(dependencies: Dependencies): Promise<Guidance> {
  const { api, camera, location, scene, storage } = dependencies;
  const [stored, preferences] = await Promise.all([
    openStoredTrip(storage),
    storage.openValue('guidance', preferencesSchema, { muted: false, northUp: false }),
  ]);
  const status = createStore<GuidanceStatus>(() => ({ ...NO_TRIP, interrupted: stored.trip() }));
  const live = createStore<GuidanceState>(() => IDLE);
  const preferred = () => preferences.store.getState().value;

  function pace() {
    const { preview } = status.getState();
    return preview?.paused ? 0 : (preview?.speed ?? 1);
  }

  let map: TripMap | undefined;
  /** The watchers and timers of the trip under way. They go on arrival; the map stays. */
  let held: Release[] = [];

  function release() {
    held.forEach((letGo) => letGo());
    held = [];
  }

  function end() {
    release();
    map?.close();
    map = undefined;
    hush();
    live.setState(IDLE, true);
  }

  function begin(trip: Trip, preview: GuidanceStatus['preview'], bookmark: Bookmark = {}) {
    if (map) end();
    status.setState({ ...NO_TRIP, state: 'following', preview });
    map = createTripMap({ scene, camera, pace, northUp: () => preferred().northUp });
    const announce = createAnnouncer({
      units: () => storage.settings.store.getState().units,
      muted: () => preferred().muted || pace() > FASTEST_SPOKEN_SPEED,
    });

    function onState(state: GuidanceState) {
      const before = live.getState();
      live.setState(state, true);
      if (state.status !== status.getState().state) status.setState({ state: state.status });
      map?.show(state, preview !== null);
      announce(state, before);
      if (isTravelling(state) && !preview) stored.keep(state, feed.nowMs());
      else stored.forget();
      if (state.status === 'arrived') release();
    }

    const feed = preview ? previewFeed(trip.route, pace) : deviceFeed(location);
    held = [stayAwake(), runSession({ trip, bookmark, feed, api, onState })];
    // A trip of a few metres is over with its first fix.
    if (!isTravelling(live.getState())) release();
  }

  const beginPreview = (trip: Trip, inPlaceOfStart: boolean) =>
    begin(trip, {
      speed: PREVIEW_SPEEDS[trip.mode === 'walk' ? 1 : 0],
      paused: false,
      inPlaceOfStart,
    });

  function showTraveller() {
    status.setState({ showing: 'traveller' });
    map?.showTraveller();
  }

  return {
    status,
    live,
    preferences: preferences.store,
    start(trip) {
      if (trip.route.sample && trip.mode === 'drive') beginPreview(trip, true);
      else begin(trip, null);
    },
    preview: (trip) => beginPreview(trip, false),
    resume() {
      const { interrupted } = status.getState();
      if (interrupted) begin(interrupted, null, stored.bookmark());
    },
    stop() {
      if (map) end();
      stored.forget();
      status.setState(NO_TRIP);
    },
    adjustPreview(changes) {
      status.setState(({ preview }) => ({ preview: preview && { ...preview, ...changes } }));
    },
    prefer(changes) {
      preferences.set({ ...preferred(), ...changes });
      if (changes.muted) hush();
      if (changes.northUp !== undefined) showTraveller();
    },
    showTraveller,
    showOverview() {
      status.setState({ showing: 'overview' });
      map?.showOverview();
    },
    showStep(stepIndex) {
      status.setState({ showing: 'step' });
      map?.showStep(stepIndex);
    },
  };
}
