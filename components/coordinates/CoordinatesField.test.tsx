import { fireEvent, screen } from '@testing-library/react-native';

import { ADDRESS } from '@/services/api/testing/fakePlacesApi';
import { press, renderApp, wait } from '@/testing/renderApp';

async function goTo(text) {
  await press('Coordinates');
  fireEvent.changeText(screen.getByPlaceholderText(/or a map link/), text);
  await press('Go');
  await wait(3000);
}

test('check 4: Valid coordinates fly the map there and open a sheet with an address', async () => {
  const { services } = await renderApp();
  await goTo('-33.8568, 151.2153');
  await wait();

  expect(services.camera.view.getState().center).toEqual({ lat: -33.8568, lon: 151.2153 });
  expect(screen.getByText(new RegExp(ADDRESS.split(',')[0]))).toBeOnTheScreen();
});

test('check 5: Invalid coordinates show an error and the map stays still', async () => {
  const { services } = await renderApp();
  const before = services.camera.view.getState();
  await goTo('95, 10');

  expect(screen.getByText('Enter coordinates as lat, lon')).toBeOnTheScreen();
  expect(services.camera.view.getState()).toEqual(before);
});

test("a pasted link's zoom is kept", async () => {
  const { services } = await renderApp();
  await goTo('geo:48.8584,2.2945?z=12.5');

  expect(services.camera.view.getState().zoom).toBe(12.5);
});
