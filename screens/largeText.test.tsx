import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { routeToMuseum, tap } from '@/components/search/testing/steps';
import { renderApp } from '@/testing/renderApp';

test('on a small phone with large text, lesser actions lose their words but keep their names', async () => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });
  await renderApp();
  await routeToMuseum();
  expect(screen.getByText('Start')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Save trip|Preview|Steps)$/)).toBeNull();

  await tap('Steps');
  await tap('Preview');
  expect(screen.getByText('Stop')).toBeOnTheScreen();
});
