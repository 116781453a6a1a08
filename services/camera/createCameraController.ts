/** Puts the camera's parts together, and turns each intent into an aim for the director. */
import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { hasBuiltInMap, hasGoogleMap } from '@/config/build';
import type { Camera } from '@/core/camera/camera';
import { fitBounds, framePlace, revealPoint } from '@/core/camera/framing';
import { GLOBE_ZOOM, MAX_PITCH_DEG, minZoom } from '@/core/camera/limits';
import { repad } from '@/core/camera/projection';
import type { LatLon } from '@/core/geo/point';
import { healthQuery } from '@/services/api/healthQuery';
import type { PlacesApi } from '@/services/api/PlacesApi';
import type { Notices } from '@/services/notices';
import type { Storage } from '@/services/storage/types';
import type { Release } from '@/services/store';

import { address } from './address';
import { createDirector, type Aim, type Director } from './director';
import { openLastView } from './lastView';
import { createMyLocation } from './myLocation';
import { beginPursuit } from './pursuit';
import type { CameraController } from './types';
import { watchUserDot, type DotSources } from './userDot';

interface Dependencies extends DotSources {
  api: PlacesApi;
  queries: QueryClient;
  notices: Notices;
  storage: Storage;
}

/** The side of the earth with the most land, until the backend has said what it covers. */
const OLD_WORLD: Camera = { center: { lat: 22, lon: 12 }, zoom: 2, bearingDeg: 0, pitchDeg: 0 };

/** An ended trip is shown with the streets around it. */
const TRIP_END_ZOOM = 16;

const wholeGlobe =
  (center: LatLon): Aim =>
  (viewport) => ({ center, zoom: minZoom(center.lat, viewport), bearingDeg: 0, pitchDeg: 0 });

/** Opens at the whole globe, and turns it to the first region unless the user has moved first. */
function openAtWorld(director: Director, { api, queries }: Dependencies) {
  director.aimAt(wholeGlobe(OLD_WORLD.center));
  const turn = director.turn();
  const stop = new QueryObserver(queries, healthQuery(api)).subscribe(({ data }) => {
    if (!data) return;
    stop();
    const [region] = data.regions;
    if (region && director.turn() === turn)
      director.reaim(wholeGlobe(region.center), { style: 'fly' });
  });
}

function reveal(director: Director, point: LatLon) {
  let camera = director.view.getState();
  let padding = director.padding();
  // Each answer starts from the last, so the map doesn't slide back when the drawer closes.
  director.aimAt((viewport) => {
    if (camera.zoom >= GLOBE_ZOOM) camera = repad(camera, padding, viewport.padding, viewport);
    camera = revealPoint(point, camera, viewport);
    padding = viewport.padding;
    return camera;
  });
}

export async function createCameraController(needs: Dependencies): Promise<CameraController> {
  const { settings } = needs.storage;
  const settingsTiltDeg = () => (settings.store.getState().threeD ? MAX_PITCH_DEG : 0);

  const lastView = await openLastView(needs.storage);
  const denied = needs.location.store.getState().access === 'denied';
  const start = address.read() ?? (denied ? null : lastView.camera);
  const only = !hasGoogleMap ? 'builtIn' : hasBuiltInMap ? null : 'google';
  const tiltDeg = settingsTiltDeg() || (start?.pitchDeg ?? 0);
  const director = await createDirector(start ?? OLD_WORLD, tiltDeg, only);
  const { view, status, covers } = director;

  if (start) director.aimAt(() => start);
  else openAtWorld(director, needs);
  const openingTurn = director.turn();
  lastView.record(view, () => start !== null || director.turn() !== openingTurn);
  address.onChange((camera) => {
    director.setTilt(settingsTiltDeg() || camera.pitchDeg);
    director.aimAt(() => camera);
  });

  const layer = createStore(() => ({ layer: settings.store.getState().defaultLayer }));
  settings.store.subscribe(({ defaultLayer, threeD }, previous) => {
    if (defaultLayer !== previous.defaultLayer) layer.setState({ layer: defaultLayer });
    if (threeD === previous.threeD) return;
    director.setTilt(settingsTiltDeg());
    director.adjust({ pitchDeg: settingsTiltDeg() });
  });

  const myLocation = createMyLocation(director, needs);
  let glideTo = beginPursuit(director);
  let releaseSensors: Release | undefined;

  return {
    view,
    status,
    layer,
    covered: covers.covered,
    cover: (edge, sizePx) => covers.claim(edge, sizePx),
    setLayer: (next) => layer.setState({ layer: next }),
    cycleMyLocation: myLocation.cycle,

    show(subject) {
      const attitude = { bearingDeg: director.base().bearingDeg, pitchDeg: director.tiltDeg() };
      director.aimAt((viewport) => framePlace(subject, attitude, viewport));
    },
    fit(bounds) {
      director.setTilt(settingsTiltDeg());
      director.aimAt((viewport) => fitBounds(bounds, viewport));
    },
    reveal: (point) => reveal(director, point),
    showWorld: () => director.aimAt(wholeGlobe(view.getState().center)),

    zoomBy(levels) {
      const from = director.base();
      director.adjust({ zoom: director.limit({ ...from, zoom: from.zoom + levels }).zoom });
    },
    resetNorth: myLocation.resetNorth,

    startTrip() {
      glideTo = beginPursuit(director);
      director.aimAt(null, { mode: 'trip' });
    },
    trackTrip(target, glideMs) {
      if (status.getState().mode !== 'trip') return;
      // Seen from straight above, north up, the road ahead can lie on any side.
      director.lowerCentre(target.pitchDeg > 0 || target.bearingDeg !== 0);
      glideTo(target, glideMs);
    },
    endTrip() {
      const { center, zoom } = director.base();
      director.setTilt(settingsTiltDeg());
      const pitchDeg = settingsTiltDeg();
      director.aimAt(() => ({
        center,
        zoom: Math.min(zoom, TRIP_END_ZOOM),
        bearingDeg: 0,
        pitchDeg,
      }));
    },

    host: {
      resize: (size) => covers.resize(size),
      report: director.report,
      setVisible(visible) {
        covers.setVisible(visible);
        releaseSensors?.();
        releaseSensors = visible ? watchUserDot(needs) : undefined;
      },
    },
  };
}
