import { screen } from '@testing-library/react-native';

import { tap, typeAndPause } from '@/components/search/testing/steps';
import { PLACES } from '@/services/api/testing/fakePlacesApi';
import { openTab, renderApp } from '@/testing/renderApp';

it('calls a destination typed as coordinates by its address, on the trip too', async () => {
  const { services } = await renderApp();
  await openTab('Route');
  await tap(/^Destination/);
  await typeAndPause(`${PLACES[0].lat}, ${PLACES[0].lon}`, 'Choose a destination');
  await tap(/^Go to/);
  expect(screen.getByRole('button', { name: 'Destination: 24 Harbour Avenue' })).toBeOnTheScreen();

  await tap('Start');
  expect(services.guidance.live.getState().trip.destination.label).toBe('24 Harbour Avenue');
});
