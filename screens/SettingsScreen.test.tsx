import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openTab, press, renderApp, wait } from '@/testing/renderApp';

async function openSettings() {
  const app = await renderApp();
  await openTab('Tools');
  await press('Settings');
  return app;
}

async function layerAfterRestart() {
  screen.unmount();
  await renderApp();
  await press('Layers');
  return screen.getByRole('radio', { checked: true });
}

test('check 2: Satellite layer persists after a restart only as the default', async () => {
  await renderApp();
  await press('Layers');
  await press('Satellite', 'radio');
  expect(await layerAfterRestart()).toHaveAccessibleName('Standard');

  await openTab('Tools');
  await press('Settings');
  await press('Satellite', 'radio');
  expect(await layerAfterRestart()).toHaveAccessibleName('Satellite');
});

test('clearing recent searches removes all of them', async () => {
  const { recents } = (await openSettings()).services.storage;
  act(() => ['harbour', 'museum'].forEach((query) => recents.remember({ query })));
  await wait();
  expect(screen.getByText('2 kept on this device')).toBeOnTheScreen();
  await press('Clear recent searches');
  expect(screen.getByText('No recent searches')).toBeOnTheScreen();
});

test('the credits lead to fixing the map, and Back returns to Tools', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openSettings();
  await press(/^Fix the map/, 'link');
  expect(openURL).toHaveBeenCalledWith('https://www.openstreetmap.org/fixthemap');
  await press('Back');
  expect(screen.getByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
});
