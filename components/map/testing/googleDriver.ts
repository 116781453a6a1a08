/** Drives the app on Google's map. The gestures are the SDK's, so here they are the camera changes that it would make. */
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { projectFlat } from '@/core/camera/projection';
import { deviceLocation } from '@/testing/deviceLocation';
import { googleMap } from '@/testing/googleMap';
import { press, renderApp, wait } from '@/testing/renderApp';

export const MAP_SIZE = { width: 390, height: 780 };
const SHEET_PX = 280;
const FRAME_MS = 16;
const FRAMES = 10;

const toPoint = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });
const toCamera = ({ center, zoom, heading, pitch }) => ({
  center: toPoint(center),
  zoom,
  bearingDeg: heading,
  pitchDeg: pitch,
});
const button = (name) => screen.getByRole('button', { name });
const surface = () => screen.getByTestId('google-map', { includeHiddenElements: true });

export function googleDriver() {
  let services;
  const camera = () => toCamera(googleMap().camera());

  async function start() {
    ({ services } = await renderApp());
    const nativeEvent = { layout: { x: 0, y: 0, ...MAP_SIZE } };
    fireEvent(screen.getByTestId('map-host'), 'layout', { nativeEvent });
    await wait(100);
  }

  async function rest() {
    let drawn;
    while (drawn !== googleMap().frames.length) {
      drawn = googleMap().frames.length;
      await wait(400);
    }
    return camera();
  }

  const fingerDown = () => fireEvent(surface(), 'touchStart');
  const fingersUp = () => fireEvent(surface(), 'touchEnd', { nativeEvent: { touches: [] } });

  async function play(step) {
    for (let frame = 0; frame < FRAMES; frame++) {
      googleMap().moveByHand(step(googleMap().camera(), 1 / FRAMES));
      await wait(FRAME_MS);
    }
  }

  /** `held` moves the camera under the fingers, and `coasting` after they lift, a share at a time. */
  async function gesture({ held = undefined, coasting = undefined }) {
    fingerDown();
    if (held) await play(held);
    fingersUp();
    if (coasting) await play(coasting);
    googleMap().endGesture();
    await wait(FRAME_MS);
  }

  const panBy =
    ([dx, dy]) =>
    (_, share) => ({ center: googleMap().pointAt(-dx * share, -dy * share) });
  const zoomBy =
    (levels) =>
    ({ zoom }, share) => ({ zoom: zoom + levels * share });

  const twoFingers = ({ scale = 1, twistDeg = 0, dy = 0, at: [x, y] = [0, 0] }) =>
    gesture({
      held: ({ zoom, heading, pitch }, share) => ({
        center: googleMap().pointAt(x * (1 - scale ** -share), y * (1 - scale ** -share)),
        zoom: zoom + Math.log2(scale) * share,
        heading: heading - twistDeg * share,
        pitch: pitch - (dy * share) / 2,
      }),
    });

  return {
    services: () => services,
    start,
    rest,
    twoFingers,
    fingerDown,
    fingersUp,

    async open(center, zoom, bearingDeg = 0) {
      await start();
      act(() => services.camera.show({ ...center, zoom }));
      await wait();
      googleMap().load();
      await rest();
      if (bearingDeg) await twoFingers({ twistDeg: -bearingDeg });
      return rest();
    },
    async restart() {
      screen.unmount();
      await start();
      googleMap().load();
    },
    reduceMotion: () =>
      jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValueOnce(true),
    async gps(fix) {
      if (services) await act(async () => deviceLocation.emitFix(fix));
      else deviceLocation.emitFix(fix);
    },

    async press(name, times = 1) {
      for (let tap = 0; tap < times; tap++) {
        await press(name);
        await wait(80);
      }
    },
    async holdUntilDisabled(name) {
      fireEvent(button(name), 'longPress');
      for (let tick = 0; tick < 30; tick++) await wait(100);
      expect(button(name)).toBeDisabled();
    },
    async goTo({ lat, lon }) {
      await press('Coordinates');
      fireEvent.changeText(screen.getByPlaceholderText(/map link/), `${lat}, ${lon}`);
      await press('Go');
      // Nothing is laid out under Jest, so this reports the sheet's height as it would.
      await wait(2 * FRAME_MS);
      services.camera.cover('bottom', SHEET_PX);
    },

    drag: (by) => gesture({ held: panBy(by) }),
    fling: (by) => gesture({ held: panBy(by), coasting: panBy(by) }),
    turnByHandTo: (bearingDeg) => twoFingers({ twistDeg: camera().bearingDeg - bearingDeg }),
    doubleTap: () => gesture({ coasting: zoomBy(1) }),
    twoFingerTap: () => gesture({ coasting: zoomBy(-1) }),
    tapAndDrag: (dy) => gesture({ held: zoomBy(dy / 128) }),
    async touchInFlight(begin) {
      await begin();
      await wait(600);
      fingerDown();
      const touched = camera();
      fingersUp();
      return touched;
    },

    async record(begin) {
      const drawn = googleMap().frames.length;
      await begin();
      await rest();
      return googleMap().frames.slice(drawn).map(toCamera);
    },
    offsetOf: (place) => Object.values(projectFlat(place, camera(), MAP_SIZE)),
    placeAt: ([x, y]) => toPoint(googleMap().pointAt(x, y)),
    isCentredAboveSheet: () => googleMap().props().mapPadding.bottom === SHEET_PX,
    showsBuildings: () => googleMap().props().showsBuildings,
    needleDeg: () =>
      parseFloat(screen.getByTestId('compass-needle').props.style.transform[0].rotate),
    readout: () => within(button('Coordinates')).getByText(/,/).props.children,
    isDisabled: (name) => !!button(name).props.accessibilityState.disabled,
    isOn: (name) => button(name).props.accessibilityState.selected,
  };
}
