import { act, screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { openMuseum, tap, tapMap } from '@/components/search/testing/steps';
import { createFakePlacesApi, HOME, PLACES } from '@/services/api/testing/fakePlacesApi';
import { pinColors } from '@/style/tokens';
import { renderApp } from '@/testing/renderApp';

async function dropPin(behaviour = {}) {
  const app = await renderApp({ api: createFakePlacesApi(behaviour) });
  await tapMap(app.services, { type: 'longPress', point: HOME });
  return app;
}

it('drops a pin with its address on a long press, and takes it away on a tap', async () => {
  const { services } = await dropPin();
  expect(screen.getByRole('heading', { name: '24 Harbour Avenue' })).toBeOnTheScreen();
  expect(screen.getByText('48.858400, 2.294500')).toBeOnTheScreen();
  expect(services.scene.store.getState().pins).toMatchObject([{ shape: 'pin', ...HOME }]);

  await tapMap(services, { type: 'press', point: HOME });
  expect(screen.queryByRole('button', { name: 'Route here' })).toBeNull();
  expect(services.scene.store.getState().pins).toEqual([]);
});

it('says when a pin has no address', async () => {
  await dropPin({ empty: true });
  expect(screen.getByRole('heading', { name: 'Dropped pin' })).toBeOnTheScreen();
  expect(screen.getByText('No address here')).toBeOnTheScreen();
});

it('keeps the coordinates when offline, and finds the address on Retry', async () => {
  const { api } = await dropPin({ fail: true });
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('48.858400, 2.294500')).toBeOnTheScreen();
  api.behaviour.fail = false;
  await tap('Retry');
  expect(screen.getByText('24 Harbour Avenue')).toBeOnTheScreen();
});

it('shares the coordinates through the system', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await dropPin();
  await tap('Share coordinates');
  expect(share).toHaveBeenCalledWith({ message: '48.858400, 2.294500' });
});

it('shows hours, and opens the phone number and the website', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { api } = await renderApp();
  await openMuseum();
  expect(screen.getByText(PLACES[0].hours)).toBeOnTheScreen();
  await tap(/^Call/, 'link');
  await tap('Website museum.example', 'link');
  expect(open.mock.calls).toEqual([['tel:+33199001234'], ['https://museum.example']]);
  expect(api.reverse).not.toHaveBeenCalled();
});

it('draws saved places in their colours, and opens one when tapped', async () => {
  const { services } = await renderApp();
  await act(() => services.storage.places.add({ name: 'Lake view', ...HOME }));
  const [{ id, colour }] = services.storage.places.store.getState().items;
  expect(services.scene.store.getState().pins).toMatchObject([{ color: pinColors[colour] }]);

  await tapMap(services, { type: 'pin', id });
  expect(screen.getByRole('heading', { name: 'Lake view' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  expect(services.scene.store.getState().pins).toMatchObject([{ shape: 'pin' }]);
});
