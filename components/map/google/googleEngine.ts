/**
 * Makes Google's map a camera engine. It can't be given a path, iOS ignores its durations and its
 * events carry no camera, so the pilot sets every frame and the camera is read back after gestures.
 */
import isEqual from 'lodash/isEqual';
import type { Camera as GoogleCamera } from 'react-native-maps';

import { NO_INSETS, type Camera, type Insets, type Size } from '@/core/camera/camera';
import type { CameraCommand, CameraEvent } from '@/core/camera/engine';
import { createPilot } from '@/core/camera/pilot';
import { repad } from '@/core/camera/projection';
import { wrap180, wrap360 } from '@/core/geo/angles';

interface NativeMap {
  setCamera(camera: GoogleCamera): void;
  getCamera(): Promise<GoogleCamera>;
}

export const toGoogleCamera = ({ center, zoom, bearingDeg, pitchDeg }: Camera): GoogleCamera => ({
  center: { latitude: center.lat, longitude: center.lon },
  zoom,
  heading: bearingDeg,
  pitch: pitchDeg,
});

const fromGoogleCamera = ({ center, zoom = 0, heading, pitch }: GoogleCamera): Camera => ({
  center: { lat: center.latitude, lon: wrap180(center.longitude) },
  zoom,
  bearingDeg: wrap360(heading),
  pitchDeg: pitch,
});

interface Wiring {
  map: NativeMap;
  size: () => Size;
  emit: (event: CameraEvent) => void;
  /** Asks for the `mapPadding` prop to be set; `paddingApplied` is to be called once it is. */
  requestPadding: (padding: Insets) => void;
}

/** Make it once the map is ready: before that, calls are lost, rejected or crash. */
export function createGoogleEngine({ map, size, emit, requestPadding }: Wiring) {
  // `mapPadding` must not be animated. It goes straight to its end, and each frame makes up for it.
  let mapPadding = NO_INSETS;
  let wantedPadding = NO_INSETS;
  let camera: Camera | null = null;
  let byHand = false;
  let reading = false;
  /** Goes up whenever something else takes over, which makes a reply that is under way stale. */
  let epoch = 0;

  function redraw() {
    if (!camera || byHand) return;
    epoch++;
    map.setCamera(toGoogleCamera(repad(camera, pilot.padding(), mapPadding, size())));
  }

  const pilot = createPilot({
    size,
    emit,
    nowMs: () => performance.now(),
    requestFrame: (step) => requestAnimationFrame(step),
    draw(next) {
      camera = next;
      byHand = false;
      redraw();
      requestPadding(wantedPadding);
    },
    takeOver() {
      byHand = false;
      epoch++;
    },
  });

  async function read(receive: (actual: Camera) => void) {
    const asked = epoch;
    // It rejects while Android rebuilds the map; the next event reads again.
    const reply = await map.getCamera().catch(() => null);
    if (asked !== epoch || !camera) return;
    if (reply) camera = repad(fromGoogleCamera(reply), mapPadding, pilot.padding(), size());
    receive(camera);
  }

  return {
    send(command: CameraCommand): void {
      if (!isEqual(command.padding, wantedPadding)) wantedPadding = command.padding;
      pilot.obey(command);
      // Also under a resting finger, as in a long press, so that the sheet doesn't hide the logo.
      if (!byHand) requestPadding(wantedPadding);
    },

    paddingApplied(padding: Insets): void {
      mapPadding = padding;
      redraw();
      // The prop and the call travel separately, and the prop may arrive second.
      requestAnimationFrame(redraw);
    },

    fingerDown: () => pilot.fingerDown(),
    fingersUp: () => pilot.fingersUp(),

    gestureStarted(): void {
      byHand = true;
      epoch++;
      if (camera) pilot.handMoved(camera);
    },

    /** One read at a time, so a busy phone reads less often instead of falling behind. */
    regionChanged(): void {
      if (!byHand || reading) return;
      reading = true;
      void read((actual) => pilot.handMoved(actual)).then(() => (reading = false));
    },

    regionSettled(): void {
      if (pilot.isFlying()) return;
      epoch++;
      void read((actual) => {
        if (!byHand) return pilot.correct(actual);
        byHand = false;
        pilot.handMoved(actual);
        pilot.handRested();
      });
    },
  };
}

export type GoogleEngine = ReturnType<typeof createGoogleEngine>;
