import { DeviceEventEmitter, Platform } from 'react-native';

import { createPilot } from '@/core/camera/pilot';
import { cameraAt } from '@/core/camera/testing/arbitraries';
import { projectFlat } from '@/core/camera/projection';
import { movePoint } from '@/core/geo/point';
import { createFakePlacesApi, HOME } from '@/services/api/testing/fakePlacesApi';
import { createServices } from '@/services/createServices';
import { deviceLocation } from '@/testing/deviceLocation';

jest.mock('react-native/Libraries/Components/Keyboard/Keyboard', () => {
  const emitter = jest.requireActual(
    'react-native/Libraries/EventEmitter/RCTDeviceEventEmitter',
  ).default;
  return { __esModule: true, default: { addListener: emitter.addListener.bind(emitter) } };
});

const SIZE = { width: 390, height: 780 };
const BOX = { west: 2.29, south: 48.8, east: 2.31, north: 48.9 };
const wait = (durationMs = 3500) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** The app's services, with the real pilot as the engine. */
async function start({ ready = true, bridgeMs = 0 } = {}) {
  const services = await createServices(createFakePlacesApi());
  const { camera } = services;
  const frames = [];
  const report = (event) => camera.host.report('builtIn', engine, event);
  const pilot = createPilot({
    size: () => SIZE,
    draw: (view, padding) => frames.push({ view, padding }),
    emit: bridgeMs ? (event) => setTimeout(report, bridgeMs, event) : report,
    nowMs: () => Date.now(),
    requestFrame: (step) => setTimeout(step, 16),
  });
  const engine = { send: pilot.obey };
  const load = () => report({ type: 'ready' });
  camera.host.resize(SIZE);
  camera.host.setVisible(true);
  if (ready) load();
  await wait();

  const view = () => camera.view.getState();
  return {
    ...services,
    frames,
    load,
    view,
    mode: () => camera.status.getState().mode,
    /** How far down the map a place is drawn. */
    heightOf(place) {
      const { top, bottom } = frames.at(-1).padding;
      return (SIZE.height + top - bottom) / 2 + projectFlat(place, view(), SIZE).y;
    },
    async tap() {
      pilot.fingerDown();
      pilot.fingersUp();
      await wait();
    },
    async moveByHand(changes) {
      pilot.fingerDown();
      pilot.handMoved({ ...view(), ...changes });
      pilot.fingersUp();
      pilot.handRested();
      await wait(500);
    },
  };
}

describe('drawers and the keyboard', () => {
  test('one that opens while a touch is crossing the bridge does not restart the flight', async () => {
    const { camera, view, tap } = await start({ bridgeMs: 200 });
    camera.show({ lat: 51.13, lon: 71.43, kind: 'address' });
    await wait(400);
    camera.cover('bottom', 300);
    await tap();
    expect(view().zoom).toBeLessThan(8);
  });

  test('a route is fitted again as they come and go, until the user moves the map', async () => {
    const { camera, heightOf, moveByHand } = await start();
    const southEnd = { lat: BOX.south, lon: 2.3 };
    camera.fit(BOX);
    await wait(32);
    const release = camera.cover('bottom', 300);
    await wait();
    expect(heightOf(southEnd)).toBeCloseTo(780 - 300 - 48, -1);

    const tense = Platform.OS === 'ios' ? 'Will' : 'Did';
    DeviceEventEmitter.emit(`keyboard${tense}Show`, { endCoordinates: { screenY: 400 } });
    await wait();
    expect(heightOf(southEnd)).toBeCloseTo(400 - 48, -1);
    DeviceEventEmitter.emit(`keyboard${tense}Hide`);
    await wait();

    await moveByHand({ center: HOME });
    const left = heightOf(southEnd);
    release();
    await wait();
    expect(heightOf(southEnd)).toBeCloseTo(left);
  });

  test('one that is released and claimed again at once does not move the map', async () => {
    const { camera, frames } = await start();
    const release = camera.cover('bottom', 300);
    camera.show(HOME);
    await wait();
    const drawn = frames.length;
    release();
    await wait(32);
    camera.cover('bottom', 300);
    await wait();
    expect(frames).toHaveLength(drawn);
  });

  test('a zoom step under way is not lost to one', async () => {
    const { camera, view } = await start();
    camera.show({ ...HOME, zoom: 12 });
    await wait();
    camera.zoomBy(1);
    camera.cover('bottom', 300);
    await wait();
    expect(view().zoom).toBe(13);
  });
});

describe('the opening view', () => {
  test('an intent that comes before the engine is ready is where the engine starts', async () => {
    const { camera, frames, load } = await start({ ready: false });
    camera.show({ lat: 10, lon: 20, zoom: 9 });
    load();
    await wait();
    expect(frames.map(({ view }) => view)).toEqual([cameraAt(10, 20, 9)]);
  });

  test('is remembered after nothing but a tap on a zoom button', async () => {
    const { camera, view } = await start();
    camera.zoomBy(1);
    await wait();
    expect((await start()).view()).toEqual(view());
  });

  test('is the last view, but the world once location is denied', async () => {
    (await start()).camera.show({ lat: 10, lon: 20, zoom: 9 });
    await wait();
    expect((await start()).view()).toEqual(cameraAt(10, 20, 9));

    deviceLocation.deny();
    const { camera, view } = await start();
    expect([view().center, camera.status.getState().zoomLimit]).toEqual([HOME, 'min']);
  });
});

test('the layer starts at the default, and follows a change of it', async () => {
  const { camera, storage } = await start();
  camera.setLayer('terrain');
  storage.settings.update({ defaultLayer: 'satellite' });
  expect(camera.layer.getState().layer).toBe('satellite');
  camera.setLayer('hybrid');
  await wait();
  expect((await start()).camera.layer.getState().layer).toBe('satellite');
});

describe('my location', () => {
  test('nothing asks for location before the user does, and sensors run only under a visible map', async () => {
    const { camera, scene } = await start();
    const watches = () => [deviceLocation.positionWatches.size, deviceLocation.headingWatches.size];
    expect([deviceLocation.promptCount, scene.store.getState().dot]).toEqual([0, null]);

    void camera.cycleMyLocation();
    await wait();
    deviceLocation.emitHeading(70);
    await wait();
    expect(watches()).toEqual([1, 1]);
    expect(scene.store.getState().dot).toEqual({
      ...HOME,
      accuracyM: 5,
      headingDeg: expect.closeTo(70),
    });

    camera.host.setVisible(false);
    await wait();
    expect(watches()).toEqual([0, 0]);
  });

  test('a position that comes after the user has moved on leaves the map alone', async () => {
    const { camera, view, moveByHand } = await start();
    deviceLocation.position = null;
    void camera.cycleMyLocation();
    await moveByHand({ center: { lat: 5, lon: 5 } });
    deviceLocation.emitFix(HOME);
    await wait(20_000);
    expect([view().center, camera.status.getState().locating]).toEqual([{ lat: 5, lon: 5 }, false]);
  });

  test('a touch on the way ends centring, but only pauses following', async () => {
    const { camera, view, mode, tap } = await start();
    void camera.cycleMyLocation();
    await wait(500);
    await tap();
    expect([view().zoom < 10, mode()]).toEqual([true, 'free']);

    void camera.cycleMyLocation();
    await wait(100);
    void camera.cycleMyLocation();
    await wait(100);
    await tap();
    expect([view().zoom, mode()]).toEqual([16, 'follow']);
  });

  test('says so when there is no position to be had', async () => {
    const { camera, notices } = await start();
    deviceLocation.position = null;
    void camera.cycleMyLocation();
    await wait(60_000);
    expect(notices.store.getState().current.text).toMatch(/find your position/);
  });

  test('resetting north while following a heading keeps following, north up', async () => {
    const { camera, view, mode } = await start();
    for (let taps = 0; taps < 3; taps++) {
      void camera.cycleMyLocation();
      await wait();
    }
    deviceLocation.emitHeading(70);
    await wait();
    expect(view().bearingDeg).toBeCloseTo(70);
    camera.resetNorth();
    deviceLocation.emitHeading(90);
    await wait();
    expect([view().bearingDeg, mode()]).toEqual([0, 'follow']);
  });
});

describe('on a trip', () => {
  async function drive() {
    const app = await start();
    let metres = 0;
    const here = () => movePoint(HOME, 90, metres);
    async function driveFor(seconds) {
      for (let second = 0; second < seconds; second++) {
        metres += 10;
        app.camera.trackTrip({ center: here(), zoom: 17, bearingDeg: 90, pitchDeg: 50 }, 1000);
        await wait(1000);
      }
    }
    app.camera.cover('top', 120);
    app.camera.cover('bottom', 80);
    app.camera.startTrip();
    await driveFor(5);
    return { ...app, here, driveFor };
  }

  test('the traveller is low on the screen, and the camera glides at a steady speed', async () => {
    const { frames, heightOf, here, driveFor } = await drive();
    expect((heightOf(here()) - 120) / 580).toBeCloseTo(0.72, 1);
    const drawn = frames.length;
    await driveFor(3);
    const lons = frames.slice(drawn).map(({ view }) => view.center.lon);
    const steps = lons.slice(1).map((lon, index) => lon - lons[index]);
    // Each new target takes effect part of the way through a frame.
    expect(steps.filter((step) => step < 0.95 * Math.max(...steps)).length).toBeLessThanOrEqual(3);
    expect(Math.min(...steps)).toBeGreaterThan(0);
  });

  test.each([
    ['a pinch', ({ moveByHand }) => moveByHand({ zoom: 13 })],
    ['the buttons', ({ camera }) => [1, 2, 3, 4].forEach(() => camera.zoomBy(-1))],
  ])('a zoom chosen with %s is kept, until Re-centre', async (_, choose) => {
    const app = await drive();
    await choose(app);
    await app.driveFor(8);
    expect([app.view().zoom, app.mode()]).toEqual([13, 'trip']);
    expect(Math.abs(projectFlat(app.here(), app.view(), SIZE).y)).toBeLessThan(1);

    app.camera.startTrip();
    await app.driveFor(3);
    expect(app.view().zoom).toBeCloseTo(17);
  });

  test('a pan frees the camera, and it stays where the hand left it', async () => {
    const { view, mode, moveByHand, driveFor } = await drive();
    const center = movePoint(HOME, 0, 500);
    await moveByHand({ center });
    await driveFor(3);
    expect([view().center, mode()]).toEqual([center, 'free']);
  });

  test('the end levels the map', async () => {
    const { camera, view, frames } = await drive();
    camera.endTrip();
    await wait();
    expect(view()).toMatchObject({ zoom: 16, bearingDeg: 0, pitchDeg: 0 });
    expect(frames.at(-1).padding.top).toBe(120);
  });
});
