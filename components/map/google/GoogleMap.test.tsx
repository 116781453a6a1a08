import { screen } from '@testing-library/react-native';

import { googleDriver } from '@/components/map/testing/googleDriver';
import { HOME } from '@/services/api/testing/fakePlacesApi';
import { cameraSuite } from '@/testing/cameraSuite';
import { googleMap } from '@/testing/googleMap';
import { press, wait } from '@/testing/renderApp';
import { embeddedPage } from '@/testing/webView';

jest.mock('@/config/build', () => ({ hasGoogleMap: true, hasBuiltInMap: false }));

cameraSuite((name, run) => test(name, () => run(googleDriver())), expect);

test('the layers and traffic reach the map, which says where traffic has no data', async () => {
  await googleDriver().open(HOME, 14);
  for (const layer of ['Satellite', 'Hybrid', 'Terrain', 'Standard']) {
    await press('Layers');
    await press(layer, 'radio');
    expect(googleMap().props().mapType).toBe(layer.toLowerCase());
  }
  await press('Traffic');
  expect(googleMap().props().showsTraffic).toBe(true);
  expect(screen.getByText(/have no traffic data/)).toBeOnTheScreen();
});

test.each(['onLongPress', 'onPoiClick'])(
  "%s drops a pin there, without Google's name",
  async (event) => {
    const app = googleDriver();
    await app.open(HOME, 14);
    googleMap().fire(event, { coordinate: { latitude: 48.86, longitude: 2.3 }, name: 'Café' });
    await wait();
    expect(app.services().selection.store.getState().place).toEqual({ lat: 48.86, lon: 2.3 });
  },
);

test("a drawer lifts Google's logo, and the picture stays where it is", async () => {
  const app = googleDriver();
  await app.open(HOME, 16);
  await app.drag([0, 50]);
  await app.rest();
  const [, before] = app.offsetOf(HOME);
  app.services().camera.cover('bottom', 300);
  await app.rest();
  expect(googleMap().props().mapPadding.bottom).toBe(300);
  expect(app.offsetOf(HOME)[1] - 150).toBeCloseTo(before);
});

test('the app takes the tilt that the map granted, not the one it asked for', async () => {
  const app = googleDriver();
  await app.open(HOME, 12);
  await app.press('3D');
  expect((await app.rest()).pitchDeg).toBe(37.5);
  expect(app.services().camera.view.getState().pitchDeg).toBe(37.5);
});

test('a newer intent ends the coasting after a fling', async () => {
  const app = googleDriver();
  await app.open(HOME, 15);
  googleMap().moveByHand({ center: googleMap().pointAt(80, 0) });
  await wait(16);
  await app.goTo({ lat: 48.9, lon: 2.4 });
  await app.rest();
  expect(Math.hypot(...app.offsetOf({ lat: 48.9, lon: 2.4 }))).toBeLessThan(1);
});

test("with GLOBE=off there is no globe, and zooming out stops at Google's floor", async () => {
  const app = googleDriver();
  await app.open(HOME, 6);
  await app.holdUntilDisabled('Zoom out');
  expect((await app.rest()).zoom).toBe(3);
  expect(screen.queryByRole('button', { name: 'Whole globe' })).toBeNull();
  expect(() => embeddedPage('map')).toThrow('not mounted');
});
