import { test as base, expect } from '@playwright/test';

export { expect };

/** The middle of the sample city's old town, with every category nearby. */
export const MONTEVIDEO = { lat: -34.9065, lon: -56.1998 };

// Chromium's own remarks on software WebGL, and on requests that a test fails on purpose.
const BROWSER_NOISE = /GL Driver Message|swiftshader|Failed to load resource/;

export const test = base.extend({
  /** Fails the test on any console error or warning, and on any request that leaves loopback. */
  page: async ({ page }, provide) => {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on('console', (message) => {
      const serious = ['error', 'warning'].includes(message.type());
      if (serious && !BROWSER_NOISE.test(message.text())) complaints.push(message.text());
    });
    page.on('request', (request) => {
      if (/^https?:\/\/(?!127\.0\.0\.1[:/])/.test(request.url())) complaints.push(request.url());
    });
    await provide(page);
    expect(complaints).toEqual([]);
  },

  /** `gps(fix)` allows location and reports a position, with speed and course if given. */
  gps: async ({ page, context }, provide) => {
    const session = await context.newCDPSession(page);
    let allowed;
    await provide(async ({ lat, lon, accuracyM = 5, speedMps, courseDeg, altitudeM }) => {
      await (allowed ??= context.grantPermissions(['geolocation']));
      await session.send('Emulation.setGeolocationOverride', {
        latitude: lat,
        longitude: lon,
        accuracy: accuracyM,
        speed: speedMps,
        heading: courseDeg,
        altitude: altitudeM,
      });
    });
  },
});

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
