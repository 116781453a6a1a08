import { screen } from '@testing-library/react-native';

import { openTab, press, renderApp } from '@/testing/renderApp';

jest.mock('./ToolsScreen', () => ({
  ToolsScreen() {
    throw new Error('A fault in one screen');
  },
}));

test('a crash in one screen shows a way back, and the others keep working', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderApp();

  await openTab('Tools');
  expect(screen.getByText('Something went wrong on this screen')).toBeOnTheScreen();

  await press('Back to the map');
  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  logged.mockRestore();
});
