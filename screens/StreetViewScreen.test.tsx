import { act, screen } from '@testing-library/react-native';

import {
  ADDRESS,
  createFakePlacesApi,
  HEALTH,
  HOME,
  PANO,
} from '@/services/api/testing/fakePlacesApi';
import { press, renderApp, wait } from '@/testing/renderApp';
import { embeddedPage } from '@/testing/webView';

const NEXT = { ...PANO, panoId: 'pano-2' };

const page = () => embeddedPage('panorama');
const loaded = () => page().commands.map(({ pano }) => pano.panoId);
const expectMap = () => expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();

async function dropPin(api = createFakePlacesApi()) {
  const { services } = await renderApp({ api });
  await press('Street view pin');
  act(() => services.scene.reportTap({ type: 'press', point: HOME }));
  await wait();
  await wait();
  return api;
}

async function lookAround() {
  const api = await dropPin();
  page().load();
  page().emit({ type: 'shown' });
  await wait();
  return api;
}

async function step() {
  page().emit({ type: 'step', panoId: NEXT.panoId });
  await wait();
}

test('check 6: Street view available: the panorama opens with its address and credit', async () => {
  await lookAround();
  expect(page().commands).toMatchObject([
    { pano: PANO, faceUrls: { up: expect.stringMatching(/\/pano\/image\?id=pano-1&face=up$/) } },
  ]);
  expect(screen.getByText(ADDRESS)).toBeOnTheScreen();
  expect(screen.getByText(/© Google/)).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
  await press('Close');
  expectMap();
});

test('check 7: Street view unavailable: it says so and returns to the map', async () => {
  await dropPin(createFakePlacesApi({ empty: true }));
  expect(screen.getByText('No street imagery here')).toBeOnTheScreen();
  expectMap();
});

test('it opens from a pin’s sheet too', async () => {
  const { api, services } = await renderApp();
  act(() => services.scene.reportTap({ type: 'longPress', point: HOME }));
  await wait(1000);
  await press('Street view');
  expect(api.pano).toHaveBeenCalledWith(HOME, expect.anything());
});

test('an arrow tapped twice loads one panorama, and a killed page comes back to it', async () => {
  const api = await lookAround();
  api.pano.mockResolvedValue(NEXT);
  await step();
  await step();
  expect(api.pano).toHaveBeenLastCalledWith({ id: 'pano-2', from: 'pano-1' }, expect.anything());
  expect(loaded()).toEqual(['pano-1', 'pano-2']);

  page().kill();
  page().load();
  expect(loaded()).toEqual(['pano-2']);
});

test('a link that leads nowhere leaves the user where they are', async () => {
  const api = await lookAround();
  api.behaviour.empty = true;
  await step();
  expect(screen.getByText('No street imagery here')).toBeOnTheScreen();
  expect(loaded()).toEqual(['pano-1']);
});

test('a failed request, or failed pictures, offer Retry', async () => {
  const api = await dropPin(createFakePlacesApi({ fail: true }));
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  api.behaviour.fail = false;
  await press('Retry');

  page().load();
  page().emit({ type: 'failed' });
  await press('Retry');
  expect(loaded()).toEqual(['pano-1', 'pano-1']);
  expect(screen.queryByText("You're offline")).toBeNull();
});

test('without a key it says that street view needs one', async () => {
  const api = createFakePlacesApi();
  api.health.mockResolvedValue({ ...HEALTH, streetView: false });
  await dropPin(api);
  expect(screen.getByText('Street view needs a Google key')).toBeOnTheScreen();
  expect(api.pano).not.toHaveBeenCalled();
});
