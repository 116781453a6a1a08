/** The my-location button: centre on the user, then follow, then follow with heading. */
import type { Camera } from '@/core/camera/camera';
import { pointOf, type LatLon } from '@/core/geo/point';
import type { LocationSource } from '@/services/location/types';
import type { Notices } from '@/services/notices';
import type { Scene } from '@/services/scene';

import type { Director } from './director';
import { beginPursuit } from './pursuit';

/** From further out than this, the user's zoom would not show where they are. */
const MIN_KEPT_ZOOM = 10;
const STREET_ZOOM = 16;
const GLIDE_MS = 400;

interface Sources {
  location: LocationSource;
  notices: Notices;
  scene: Scene;
}

export function createMyLocation(director: Director, { location, notices, scene }: Sources) {
  const mode = () => director.status.getState().mode;
  let keepUp: (() => void) | null = null;

  scene.store.subscribe(({ dot }, previous) => {
    if (dot === previous.dot || (mode() !== 'follow' && mode() !== 'followHeading')) return;
    if (!dot) return director.aimAt(null);
    const hasMoved = dot.lat !== previous.dot?.lat || dot.lon !== previous.dot.lon;
    if (hasMoved || mode() === 'followHeading') keepUp?.();
  });

  function cameraAt(point: LatLon): Camera {
    const { zoom, bearingDeg } = director.base();
    return {
      center: pointOf(point),
      zoom: zoom < MIN_KEPT_ZOOM ? STREET_ZOOM : zoom,
      bearingDeg: mode() === 'followHeading' ? 0 : bearingDeg,
      pitchDeg: director.tiltDeg(),
    };
  }

  function centre(point: LatLon) {
    const camera = cameraAt(point);
    director.aimAt(() => camera, { mode: 'centred' });
  }

  function follow(point: LatLon, next: 'follow' | 'followHeading') {
    const start = cameraAt(point);
    const glideTo = beginPursuit(director);
    director.aimAt(null, { mode: next });
    keepUp = () => {
      const { dot } = scene.store.getState();
      const headingDeg = next === 'followHeading' ? dot?.headingDeg : undefined;
      const bearingDeg = headingDeg ?? start.bearingDeg;
      glideTo({ ...start, center: pointOf(dot ?? point), bearingDeg }, GLIDE_MS);
    };
    keepUp();
  }

  async function locate() {
    const turn = director.turn();
    director.update({ locating: true });
    const fix = await location.locate();
    director.update({ locating: false });
    // The user has moved on while waiting, so the map stays with them.
    if (director.turn() !== turn) return;
    if (fix) return centre(fix);
    // Without access, the location banner says what to do.
    if (location.store.getState().access === 'granted') {
      notices.show({ text: 'Can’t find your position. Try again with a clearer view of the sky.' });
    }
  }

  async function cycle(): Promise<void> {
    const { dot } = scene.store.getState();
    if (director.status.getState().locating) return;
    if (dot && mode() === 'centred') follow(dot, 'follow');
    else if (dot && mode() === 'follow') follow(dot, 'followHeading');
    else if (dot && mode() === 'followHeading') centre(dot);
    else await locate();
  }

  function resetNorth(): void {
    const { dot } = scene.store.getState();
    // Following a heading would turn the map straight back.
    if (dot && mode() === 'followHeading') follow(dot, 'follow');
    else director.adjust({ bearingDeg: 0, pitchDeg: director.base().pitchDeg });
  }

  return { cycle, resetNorth };
}
