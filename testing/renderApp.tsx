import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { createFakePlacesApi } from '@/services/api/testing/fakePlacesApi';
import { createServices } from '@/services/createServices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Lets `durationMs` pass on the fake clock, with everything that it sets off. */
export const wait = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Starts the whole app on fake timers. Call it again after `screen.unmount()` for a restart. */
export async function renderApp({ api = createFakePlacesApi() } = {}) {
  const services = await createServices(api);
  render(<App starting={Promise.resolve(services)} />);
  await wait();
  await wait();
  return { api, services };
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
  await wait();
}

export const openTab = (name) => press(name, 'tab');
