/** What a phone does differently from a browser. */
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform, ScrollView } from 'react-native';

import {
  openMuseum,
  routeToMuseum,
  SEARCH_FIELD,
  settle,
  submit,
  tap,
  typeAndPause,
} from '@/components/search/testing/steps';
import { openTab, renderApp } from '@/testing/renderApp';
import { embeddedPage } from '@/testing/webView';

jest.mock('@/config/build', () => ({
  backendUrl: 'https://example.org/maps',
  hasGoogleMap: false,
  hasBuiltInMap: true,
}));

const searchField = () => screen.getByPlaceholderText(SEARCH_FIELD);

test("the map page loads under the backend's whole address", async () => {
  await renderApp();
  expect(new URL('../tiles', embeddedPage('map').baseUrl).href).toBe(
    'https://example.org/maps/tiles',
  );
});

test('each visit to Search has a new field that focuses itself, unless there are results', async () => {
  await renderApp();
  await openTab('Search');
  const first = searchField();
  await typeAndPause('museum');
  await openTab('Map');
  await openTab('Search');
  expect(searchField() === first).toBe(false);
  expect(searchField().props).toMatchObject({ autoFocus: true, value: 'museum' });

  await submit();
  await openTab('Map');
  await openTab('Search');
  expect(searchField().props.autoFocus).toBe(false);
});

test('no scroll view around Save takes its tap to close the keyboard', async () => {
  await renderApp();
  await routeToMuseum();
  await tap('Save trip');
  const takers = screen
    .UNSAFE_getAllByType(ScrollView)
    .filter((view) => view.findAllByProps({ label: 'Save' }).length > 0)
    .filter((view) => view.props.keyboardShouldPersistTaps !== 'handled');
  expect(takers.length).toBe(0);
});

if (Platform.OS === 'android') {
  test('Back closes the menu, then the sheet, then retraces the tabs, then leaves', async () => {
    const listeners = new Set<() => boolean>();
    const listening = jest.spyOn(BackHandler, 'addEventListener');
    listening.mockImplementation((_, listener: any) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    });
    async function back() {
      const taken = await act(async () => [...listeners].reverse().some((listener) => listener()));
      await settle();
      return taken;
    }
    const { services } = await renderApp();
    await openMuseum();
    await tap('Layers');

    await back();
    expect(screen.queryByRole('radio', { name: 'Satellite' })).toBeNull();
    expect(services.selection.store.getState().place).toBeTruthy();
    await back();
    expect(services.selection.store.getState().place).toBeFalsy();
    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
    await back();
    expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
    expect(await back()).toBe(false);
    listening.mockRestore();
  });
}
