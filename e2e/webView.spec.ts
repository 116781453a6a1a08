import { expect, test } from '@playwright/test';

import { NO_INSETS } from '@/core/camera/camera';
import { pagePath } from '@/core/bridge/pages';

import { MONTEVIDEO } from './support/test';

// Like an address on the local network, and unlike loopback, this is not a secure context.
const BACKEND = 'http://backend.test/maps';

test("the map page works as a phone loads it: alone, over http, under the backend's path", async ({
  page,
  baseURL,
}) => {
  const [errors, strays, messages] = [[], [], []];
  page.on('pageerror', (error) => errors.push(error.stack));
  // Every request is answered here, by the backend on loopback.
  await page.route(/^http/, async (route) => {
    const url = route.request().url();
    if (url.startsWith(`${BACKEND}/`)) {
      return route.fulfill({ response: await route.fetch({ url: url.replace(BACKEND, baseURL) }) });
    }
    strays.push(url);
    return route.abort();
  });
  await page.exposeFunction('toApp', (json) => messages.push(JSON.parse(json)));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (json) => toApp(json) }');
  const send = (command) =>
    page.evaluate((json) => window.postMessage(json, '*'), JSON.stringify(command));

  await page.goto(`${BACKEND}/${pagePath('map')}`);
  await expect.poll(() => messages).toContainEqual({ kind: 'ready' });
  expect(await page.evaluate('isSecureContext')).toBe(false);

  const regions = (await (await page.request.get('/health')).json()).regions;
  await send({
    type: 'look',
    look: { layer: 'standard', threeD: false, regions: regions.map(({ bounds }) => bounds) },
  });
  const to = { center: MONTEVIDEO, zoom: 16, bearingDeg: 0, pitchDeg: 0 };
  await send({
    type: 'camera',
    command: {
      type: 'move',
      id: 1,
      to,
      padding: NO_INSETS,
      motion: { style: 'jump' },
      touchesHeard: 0,
    },
  });
  const streetsDrawn = "map.queryRenderedFeatures().filter((f) => f.source === 'streets').length";
  await expect.poll(() => page.evaluate(streetsDrawn)).toBeGreaterThan(10);
  expect({ errors, strays }).toEqual({ errors: [], strays: [] });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
