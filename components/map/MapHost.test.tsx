import { screen } from '@testing-library/react-native';

import { HOME } from '@/services/api/testing/fakePlacesApi';
import { googleMap } from '@/testing/googleMap';
import { openTab, press, wait } from '@/testing/renderApp';
import { componentsRenderedDuring } from '@/testing/rerenders';

import { loadGlobePage } from './testing/globePage';
import { googleDriver } from './testing/googleDriver';

jest.mock('@/config/build', () => ({
  hasGoogleMap: true,
  hasBuiltInMap: true,
  backendUrl: 'http://127.0.0.1',
}));

const shown = () => ['google-map', 'map-page'].filter((id) => screen.queryByTestId(id));

const closeTo = ({ center, zoom, bearingDeg }) => ({
  center: { lat: expect.closeTo(center.lat, 6), lon: expect.closeTo(center.lon, 6) },
  zoom: expect.closeTo(zoom),
  bearingDeg: expect.closeTo(bearingDeg),
});

async function open(zoom, bearingDeg = 0) {
  const app = googleDriver();
  await app.open(HOME, zoom, bearingDeg);
  const globe = loadGlobePage();
  await wait(100);
  return { app, globe, camera: app.services().camera };
}

async function waitInFrames(durationMs) {
  for (let ms = 0; ms < durationMs; ms += 16) await wait(16);
}

describe('the handover', () => {
  test('goes to the globe and back at the same centre, scale and bearing', async () => {
    const { app, globe } = await open(6, 40);
    expect(shown()).toEqual(['google-map']);
    await app.twoFingers({ scale: 1 / 16 });
    const floor = await app.rest();
    expect([floor.zoom, shown()]).toEqual([3, ['map-page']]);
    expect(globe.camera()).toMatchObject(closeTo(floor));

    globe.moveByHand({ zoom: 7, center: { lat: 10, lon: 20 } });
    expect(await app.rest()).toMatchObject(closeTo(globe.camera()));
    expect(shown()).toEqual(['google-map']);
  });

  test('does not flicker while the zoom wavers at the boundary', async () => {
    const { app, globe, camera } = await open(5);
    const engines = new Set();
    await app.twoFingers({ scale: 2 ** -1.1 });
    await app.rest();
    for (const zoom of [4.1, 3.9, 4.4, 4, 4.6]) {
      globe.moveByHand({ zoom });
      await wait(200);
      engines.add(camera.status.getState().engine);
    }
    expect([...engines]).toEqual(['builtIn']);
  });

  test('happens in mid-flight, once the other engine has drawn the same view', async () => {
    const { app, globe, camera } = await open(15);
    const handovers = [];
    camera.status.subscribe(({ engine }, before) => {
      if (engine !== before.engine)
        handovers.push([googleMap().camera().zoom, globe.camera().zoom]);
    });
    await press('Whole globe');
    await waitInFrames(3600);
    expect(shown()).toEqual(['map-page']);
    expect(app.isDisabled('Zoom out')).toBe(true);

    await press('Explore Alderton');
    await waitInFrames(3600);
    expect(shown()).toEqual(['google-map']);
    expect(await app.rest()).toMatchObject(closeTo({ center: HOME, zoom: 15, bearingDeg: 0 }));
    expect(handovers).toHaveLength(2);
    for (const [onGoogle, onGlobe] of handovers)
      expect(Math.abs(onGoogle - onGlobe)).toBeLessThan(0.05);
  });
});

test('a killed WebView comes back where it was', async () => {
  const { globe } = await open(3);
  globe.moveByHand({ center: { lat: -40, lon: 150 }, bearingDeg: 25 });
  await wait(100);
  globe.kill();
  await wait(5000);
  const replacement = loadGlobePage();
  await wait(100);
  expect(replacement.frames).toEqual([globe.camera()]);
});

test('on other tabs the map is hidden, and stays mounted', async () => {
  await open(15);
  const { frames } = googleMap();
  await openTab('Saved');
  expect(shown()).toEqual([]);
  await openTab('Route');
  expect(shown()).toEqual(['google-map']);
  expect(googleMap().frames).toBe(frames);
});

test('during a gesture, React re-renders only the readout and the compass needle', async () => {
  const { app, globe } = await open(14);
  const onGoogle = await componentsRenderedDuring(() =>
    app.twoFingers({ scale: 2, twistDeg: 50, at: [40, 90] }),
  );
  expect(onGoogle).toEqual(['CompassNeedle', 'Readout']);

  await app.twoFingers({ scale: 2 ** -12 });
  await app.rest();
  const onGlobe = await componentsRenderedDuring(async () => {
    globe.moveByHand({ center: { lat: 40, lon: 30 }, bearingDeg: 90, zoom: 3.2 });
    await wait(100);
  });
  expect(onGlobe).toEqual(['CompassNeedle', 'Readout']);
});
