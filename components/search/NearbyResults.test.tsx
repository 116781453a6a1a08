import { act, screen } from '@testing-library/react-native';

import { movePoint } from '@/core/geo/point';
import { createFakePlacesApi, HOME } from '@/services/api/testing/fakePlacesApi';
import { deviceLocation } from '@/testing/deviceLocation';
import { openTab, renderApp, wait } from '@/testing/renderApp';

import { tap, tapMap } from './testing/steps';

const NO_PLACES = 'No places found. Try a wider area or another word.';
const BERLIN = { lat: 52.52, lon: 13.405 };

async function searchAtms(api = createFakePlacesApi()) {
  const app = await renderApp({ api });
  await openTab('Search');
  await tap('ATMs');
  return app;
}

const requests = (api) => api.nearby.mock.calls.map(([request]) => request);
const distances = () => screen.getAllByText(/^[\d.]+ (m|km|ft|mi)$/).map((n) => n.props.children);

it('check 8: Nearby search lists the nearest first, in the current units', async () => {
  const { api, services } = await searchAtms();
  expect(deviceLocation.promptCount).toBe(1);
  expect(requests(api)).toEqual([{ category: 'atms', center: HOME, radiusM: 1500 }]);
  expect(screen.getByText('Near you')).toBeOnTheScreen();
  expect(distances()).toEqual(['120 m', '430 m', '1.2 km']);

  act(() => services.storage.settings.update({ units: 'imperial' }));
  expect(distances()).toEqual(['394 ft', '0.3 mi', '0.7 mi']);
});

it('check 11: Permission denied shows a banner and searches around the map centre', async () => {
  deviceLocation.answer = 'denied';
  const { api, services } = await searchAtms();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByText('Near the map centre')).toBeOnTheScreen();
  expect(requests(api)[0].center).toEqual(services.camera.view.getState().center);
  expect(distances()).toHaveLength(3);
});

it('uses the map centre, and says so, when the user is outside what is covered', async () => {
  deviceLocation.emitFix(BERLIN);
  const { api, services } = await searchAtms();
  expect(screen.getByText(/You're outside the covered area/)).toBeOnTheScreen();
  expect(requests(api)[0].center).toEqual(services.camera.view.getState().center);
});

it('widens to 5 km once, then gives up', async () => {
  const { api } = await searchAtms(createFakePlacesApi({ empty: true }));
  expect(requests(api).map(({ radiusM }) => radiusM)).toEqual([1500, 5000]);
  expect(screen.getByText(NO_PLACES)).toBeOnTheScreen();
});

it('offers a covered region when the map centre is not covered either', async () => {
  deviceLocation.deny();
  const { api, services } = await renderApp({ api: createFakePlacesApi({ empty: true }) });
  act(() => services.camera.show(BERLIN));
  await wait(4000);
  await openTab('Search');
  await tap('ATMs');
  expect(screen.getByText(/doesn't cover this area/)).toBeOnTheScreen();
  expect(screen.getByText(/^Running this server.*REGION_FILES/)).toBeOnTheScreen();

  api.behaviour.empty = false;
  await tap('Look in Alderton');
  expect(requests(api).pop().center).toEqual(HOME);
  expect(distances()).toHaveLength(3);
});

it('does not keep the user waiting for a position that never comes', async () => {
  deviceLocation.position = null;
  await searchAtms();
  await tap('Use the map centre instead');
  expect(distances()).toHaveLength(3);
});

it('does not pass a failure off as an empty area', async () => {
  const { api } = await searchAtms(createFakePlacesApi({ fail: true }));
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(requests(api)).toHaveLength(1);
  api.behaviour.fail = false;
  await tap('Retry');
  expect(distances()).toHaveLength(3);
});

it('shows the results as pins, and returns to them from a place', async () => {
  const { services } = await searchAtms();
  await tap('Show on map');
  const { pins } = services.scene.store.getState();
  expect(pins.map(({ name }) => name)).toEqual(['Linden Corner', 'The Mill', 'Station Square']);

  await tapMap(services, { type: 'pin', id: pins[1].id });
  expect(screen.getByRole('heading', { name: 'The Mill' })).toBeOnTheScreen();
  await tap('Close');
  expect(screen.getByRole('heading', { name: 'ATMs' })).toBeOnTheScreen();
  await tap('Close');
  expect(services.scene.store.getState().pins).toEqual([]);
});

it('offers to search this area only after a pan', async () => {
  const { api, services } = await searchAtms();
  await tap('Show on map');
  await wait(4000);
  expect(screen.queryByRole('button', { name: 'Search this area' })).toBeNull();

  const center = movePoint(HOME, 90, 2000);
  act(() => {
    services.camera.status.setState({ movedByHand: true });
    services.camera.view.setState({ center });
  });
  await tap('Search this area');
  expect(requests(api).pop().center).toEqual(center);
  expect(screen.queryByRole('button', { name: 'Search this area' })).toBeNull();
});
