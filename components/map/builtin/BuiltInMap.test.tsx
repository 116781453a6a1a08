import { act, screen } from '@testing-library/react-native';

import { press, renderApp, wait } from '@/testing/renderApp';
import { embeddedPage } from '@/testing/webView';

const ROUTES = [{ id: 'a', polyline: '_p~iF~ps|U_ulLnnqC', chosen: true }];
const HOME = { lat: 48.86, lon: 2.3 };

async function loadPage() {
  const page = embeddedPage('map');
  page.load();
  page.emit({ type: 'camera', event: { type: 'ready' } });
  await wait();
  return page;
}

const sent = (page, type) => page.commands.filter((command) => command.type === type);

async function lookAt(services, point, zoom) {
  act(() => services.camera.show({ ...point, zoom }));
  const page = embeddedPage('map');
  const { id, to } = sent(page, 'camera').at(-1).command;
  page.emit({ type: 'camera', event: { type: 'rested', id, camera: to } });
  await wait();
}

test('progress along a route does not send its line again', async () => {
  const { services } = await renderApp();
  const page = await loadPage();
  services.scene.draw({ routes: ROUTES });
  await wait();
  services.scene.draw({ routes: ROUTES, travelledM: 40 });
  await wait();
  expect(
    sent(page, 'scene')
      .slice(-2)
      .map(({ parts }) => parts),
  ).toEqual([{ routes: ROUTES }, { travelledM: 40 }]);
});

test('a name reaches the page as it was written', async () => {
  const { services } = await renderApp();
  const page = await loadPage();
  const labels = [{ ...HOME, id: 'a', text: '\'); alert("</script>\\\u2028', strong: true }];
  services.scene.draw({ labels });
  await wait();
  expect(sent(page, 'scene').at(-1).parts).toEqual({ labels });
});

test.each(['kill', 'askForRestart'])(
  'after %s, a new page gets the same look, scene and view',
  async (end) => {
    const { services } = await renderApp();
    const first = await loadPage();
    act(() => services.camera.setLayer('terrain'));
    services.scene.draw({ routes: ROUTES });
    await lookAt(services, HOME, 14);

    first[end]();
    expect(embeddedPage('map').commands).toEqual([]);
    const second = await loadPage();
    expect(second.commands[0]).toMatchObject({ type: 'look', look: { layer: 'terrain' } });
    expect(sent(second, 'scene')[0].parts.routes).toEqual(ROUTES);
    expect(sent(second, 'camera').at(-1).command.to).toMatchObject({ center: HOME, zoom: 14 });
  },
);

test('the page can load, and then go nowhere else', async () => {
  await renderApp();
  expect(embeddedPage('map').mayNavigateTo('http://localhost:8080/')).toBe(true);
  expect((await loadPage()).mayNavigateTo('https://example.org/')).toBe(false);
});

test('without WebGL the map says so, and can try again', async () => {
  await renderApp();
  (await loadPage()).emit({ type: 'noWebGl' });
  expect(screen.getByText(/needs WebGL 2/)).toBeTruthy();
  await press('Retry');
  expect(sent(await loadPage(), 'look')).toHaveLength(1);
});

test('the map says where it has no streets or no imagery', async () => {
  const { services } = await renderApp();
  await loadPage();
  await lookAt(services, HOME, 14);
  expect(screen.queryByText(/No street map|imagery ends/)).toBeNull();

  act(() => services.camera.setLayer('satellite'));
  expect(screen.getByText(/imagery ends/)).toBeTruthy();
  await lookAt(services, { lat: 35.7, lon: 139.7 }, 14);
  expect(screen.getByText(/No street map/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Explore Alderton' })).toBeTruthy();
  await press('Dismiss');
  expect(screen.queryByText(/No street map/)).toBeNull();
});
