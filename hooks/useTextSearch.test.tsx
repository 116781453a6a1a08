import { screen } from '@testing-library/react-native';

import { settle, type, typeAndPause } from '@/components/search/testing/steps';
import { openTab, renderApp } from '@/testing/renderApp';

test('typing over a search does not bring its results back under the new word', async () => {
  const { api } = await renderApp();
  const museum = () => screen.queryByRole('button', { name: /^City Museum/ });
  await openTab('Search');
  await typeAndPause('museum');
  expect(museum()).toBeOnTheScreen();

  api.behaviour.delayMs = 1000;
  type('l');
  await settle();
  type('lo');
  expect(museum()).toBeNull();
  await typeAndPause('lon');
  expect(museum()).toBeNull();
});
