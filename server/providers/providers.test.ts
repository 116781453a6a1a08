/** What every online service has in common: manners, sharing, caching and ways to fail. */
import { movePoint } from '@/core/geo/point';
import {
  FAR_TOWN,
  startNominatimStandIn,
  startOsrmStandIn,
  startOverpassStandIn,
} from '@/server/testing/osmStandIns';
import { hang, refuse } from '@/server/testing/standIn';
import {
  at,
  between,
  closedAfterTest,
  startTestBackend,
  until,
} from '@/server/testing/testBackend';

const spot = (variant) => movePoint(FAR_TOWN, 0, 100 + variant * 10);
const trip = (variant, mode = 'drive') => `/route?${between(FAR_TOWN, spot(variant))}&mode=${mode}`;

const SERVICES = {
  search: ['NOMINATIM_URL', startNominatimStandIn, (variant) => `/search?q=hotel+linde+${variant}`],
  reverse: ['NOMINATIM_URL', startNominatimStandIn, (variant) => `/reverse?${at(spot(variant))}`],
  nearby: [
    'OVERPASS_URL',
    startOverpassStandIn,
    (variant) => `/search?category=atms&${at(spot(variant))}`,
  ],
  route: ['OSRM_CAR_URL', () => startOsrmStandIn(10), trip],
};

async function start(service, options = {}) {
  const [setting, startService, target] = SERVICES[service];
  const standIn = await closedAfterTest(startService());
  const urls = { [setting]: standIn.url, OSRM_FOOT_URL: `${standIn.url}/foot` };
  const backend = await startTestBackend({ OSM_CONTACT: 'ana@example.org', ...urls }, options);
  return { standIn, backend, ask: (variant = 0, init) => backend.get(target(variant), init) };
}

afterEach(() => jest.restoreAllMocks());

function skipSeconds(seconds) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + seconds * 1000);
}

describe.each(Object.keys(SERVICES))('%s', (service) => {
  it('names the app and its operator', async () => {
    const { standIn, ask } = await start(service);
    await ask();
    expect(standIn.requests[0].headers['user-agent']).toMatch(
      /^world-map-viewer\/[\d.]+ \(ana@example\.org\)$/,
    );
  });

  it('sends one request for identical ones, at once or later', async () => {
    const { standIn, backend, ask } = await start(service);
    const release = standIn.hold();
    const together = [ask(), ask(), ask()];
    await backend.received(3);
    release();
    const replies = [...(await Promise.all(together)), await ask()];
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect(standIn.requests).toHaveLength(1);
  });

  it.each([
    ['an error page', refuse(500)],
    ['a page with status 200', refuse(200)],
    ['a redirect', refuse(301, { location: '/elsewhere' })],
    [
      'a bad-request reply',
      () => ({ status: 400, body: { code: 'InvalidQuery', error: { code: 400 } } }),
    ],
    ['JSON that is cut short', () => ({ body: '[{"lat":"50' })],
    ['JSON of another shape', () => ({ body: { message: 'Hello' } })],
    ['null', () => ({ body: null })],
  ])('gives 502 for %s, and does not remember it', async (_name, behaviour) => {
    const { standIn, backend, ask } = await start(service);
    standIn.behave(behaviour);
    expect(await ask()).toMatchObject({
      status: 502,
      body: { error: { code: 'provider_failed' } },
    });
    expect(backend.log).toEqual([expect.not.stringMatching(/linde|50\.0/)]);
    standIn.behave();
    expect((await ask()).status).toBe(200);
    expect(standIn.requests).toHaveLength(2);
  });

  it('gives 502 when the server is down', async () => {
    const { standIn, ask } = await start(service);
    await standIn.close();
    expect(await ask()).toMatchObject({
      status: 502,
      body: { error: { message: expect.stringContaining('ECONNREFUSED') } },
    });
  });

  it('gives 504 at the deadline', async () => {
    const { standIn, ask } = await start(service, { deadlineMs: 50 });
    standIn.behave(hang);
    expect(await ask()).toMatchObject({
      status: 504,
      body: { error: { code: 'provider_timeout' } },
    });
  });

  it('rests for as long as a 429 asks', async () => {
    const { standIn, ask } = await start(service);
    standIn.behave(refuse(429, { 'retry-after': '120' }));
    const refused = await ask();
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([503, '120']);
    standIn.behave();
    skipSeconds(60);
    expect((await ask(1)).status).toBe(503);
    expect(standIn.requests).toHaveLength(1);
    skipSeconds(61);
    expect((await ask(1)).status).toBe(200);
  });
});

describe('a shared request', () => {
  it('goes on while anyone waits, and is dropped when the last one leaves', async () => {
    const { standIn, backend, ask } = await start('search');
    const release = standIn.hold();
    const leaver = new AbortController();
    for (const variant of [0, 1]) {
      ask(variant, { signal: leaver.signal }).catch(() => {});
      await until(() => standIn.requests[variant]);
    }
    const stayer = ask(0);
    await backend.received(3);
    leaver.abort();
    await until(() => standIn.requests[1].dropped);
    release();
    expect((await stayer).status).toBe(200);
    expect(standIn.requests.map(({ dropped }) => dropped)).toEqual([false, true]);
    expect(backend.log).toEqual([]);
  });
});

describe('a self-hosted server', () => {
  it('is asked many things at once, and holds up nothing else while it hangs', async () => {
    const { standIn, backend, ask } = await start('search');
    const release = standIn.hold();
    const replies = Array.from({ length: 20 }, (_, variant) => ask(variant));
    await until(() => standIn.requests.length === 20);
    expect((await backend.get('/search?q=lind&suggest=1')).body).toHaveLength(1);
    release();
    expect((await Promise.all(replies)).every(({ status }) => status === 200)).toBe(true);
  });
});

describe('a public server', () => {
  it.each([
    ['search', `/reverse?${at(FAR_TOWN)}`],
    ['route', trip(0, 'walk')],
  ])('paces %s and %s in one queue', async (service, other) => {
    const { standIn, backend, ask } = await start(service, { asPublic: true });
    const beforeMs = performance.now();
    await Promise.all([ask(), backend.get(other)]);
    // A lower bound, which a slow machine cannot break.
    expect(standIn.requests[1].atMs - beforeMs).toBeGreaterThan(1050);
  });

  it('has a short queue, from which abandoned requests are never sent', async () => {
    const { standIn, backend, ask } = await start('nearby', { asPublic: true });
    const release = standIn.hold();
    const first = ask(0);
    await until(() => standIn.requests.length);
    const leavers = new AbortController();
    for (const variant of [1, 2, 3, 4, 5]) ask(variant, { signal: leavers.signal }).catch(() => {});
    await backend.received(6);
    expect(await ask(6)).toMatchObject({ status: 503, body: { error: { code: 'provider_busy' } } });

    leavers.abort();
    await backend.ended(6);
    release();
    expect([(await first).status, (await ask(7)).status]).toEqual([200, 200]);
    expect(standIn.requests).toHaveLength(2);
  });

  it.each([403, 429])(
    'is left alone for 30 s after a %d, also by those waiting',
    async (status) => {
      const { standIn, ask } = await start('search', { asPublic: true });
      standIn.behave(refuse(status));
      const replies = await Promise.all([ask(0), ask(1)]);
      expect(replies.map((reply) => reply.status)).toEqual([503, 503]);
      expect(replies.map(({ headers }) => headers.get('retry-after'))).toContain('30');
      expect(standIn.requests).toHaveLength(1);
    },
  );
});
