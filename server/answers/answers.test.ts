import { movePoint } from '@/core/geo/point';
import { LINDEN, memoryData, MID_OCEAN, OWN_TOWN, SAMPLE_TOWN } from '@/server/testing/memoryData';
import {
  FAR_TOWN,
  startNominatimStandIn,
  startOsrmStandIn,
  startOverpassStandIn,
} from '@/server/testing/osmStandIns';
import { refuse } from '@/server/testing/standIn';
import {
  at,
  between,
  closedAfterTest,
  startTestBackend,
  until,
} from '@/server/testing/testBackend';

const names = ({ body }) => body.map(({ name }) => name);
const cafes = (point) => `/search?category=cafes&${at(point)}&radius=1500`;
const trip = (from, mode = 'drive', to = movePoint(from, 0, 2000)) =>
  `/route?${between(from, to)}&mode=${mode}`;

async function startOnline(local = memoryData()) {
  const nominatim = await closedAfterTest(startNominatimStandIn());
  const overpass = await closedAfterTest(startOverpassStandIn());
  const osrm = await closedAfterTest(startOsrmStandIn(10));
  const env = { NOMINATIM_URL: nominatim.url, OVERPASS_URL: overpass.url, OSRM_CAR_URL: osrm.url };
  const services = [nominatim, overpass, osrm];
  return {
    ...(await startTestBackend(env, { local })),
    sent: () => services.flatMap(({ requests }) => requests).length,
    breakAll: () => services.forEach((service) => service.behave(refuse(500))),
  };
}

describe('with no online service', () => {
  it('answers from every region, and marks sample routes', async () => {
    const { get } = await startTestBackend();
    expect(names(await get('/search?q=caf'))).toEqual(['Own Café', 'Border Café', 'Sample Café']);
    expect(names(await get(cafes(SAMPLE_TOWN)))).toEqual(['Sample Café']);
    expect((await get(trip(SAMPLE_TOWN))).body).toMatchObject([{ sample: true }]);
    expect((await get(trip(OWN_TOWN))).body[0].sample).toBeUndefined();
  });

  it('has empty answers elsewhere, and a nearby town as the last address', async () => {
    const { get } = await startTestBackend();
    expect((await get(cafes(FAR_TOWN))).body).toEqual([]);
    expect((await get(trip(OWN_TOWN, 'drive', SAMPLE_TOWN))).body).toEqual([]);
    expect((await get(`/reverse?${at(LINDEN)}`)).body).toEqual({ address: 'Near Linden, Guyana' });
    expect((await get(`/reverse?${at(MID_OCEAN)}`)).body).toEqual({ address: null });
  });
});

describe('with online services', () => {
  it('reports what is covered', async () => {
    expect((await (await startOnline()).get('/health')).body).toMatchObject({
      ready: true,
      regions: [{ id: 'own' }, { id: 'sample' }],
      online: { search: true, nearby: true, drive: true, walk: false, bicycle: false },
      streetView: false,
    });
  });

  it('sends no suggestion to Nominatim, and still suggests from the samples', async () => {
    const { get, sent } = await startOnline();
    for (const typed of ['sa', 'sam', 'samp', 'sampl']) {
      expect(names(await get(`/search?q=${typed}&suggest=1`))).toEqual(['Sample Café']);
    }
    expect(sent()).toBe(0);
  });

  it('asks Nominatim only for a text with a letter or a digit, in any script', async () => {
    const { get, sent } = await startOnline();
    const search = (text) => get(`/search?q=${encodeURIComponent(text)}`);
    for (const text of ['🍕🍕', '?!', '" * "']) {
      expect(await search(text)).toMatchObject({ status: 200, body: [] });
    }
    expect(sent()).toBe(0);
    for (const text of ['東京', '𞤀𞤣', '#9']) await search(text);
    expect(sent()).toBe(3);
  });

  it("tells a region when a route's client has gone", async () => {
    const local = memoryData();
    const routes = (local.regions[0].routes = jest.fn(() => new Promise(() => undefined)));
    const { get } = await startOnline(local);
    const client = new AbortController();
    const asking = get(trip(OWN_TOWN), { signal: client.signal });
    await until(() => routes.mock.lastCall);
    const [, signal] = routes.mock.lastCall;
    expect(signal.aborted).toBe(false);
    client.abort();
    await expect(asking).rejects.toThrow();
    await until(() => signal.aborted);
  });

  it("answers inside the user's own region without them", async () => {
    const { get, sent } = await startOnline();
    expect(names(await get(cafes(OWN_TOWN)))).toEqual(['Own Café']);
    expect((await get(`/reverse?${at(OWN_TOWN)}`)).body.address).toBe('1 own street');
    expect((await get(trip(OWN_TOWN))).body).toMatchObject([{ summary: 'own road' }]);
    expect((await get(trip(FAR_TOWN, 'transit'))).body).toEqual([]);
    expect(sent()).toBe(0);
  });

  it('lets them answer in place of a sample city', async () => {
    const { get } = await startOnline();
    expect(names(await get('/search?q=caf'))).toEqual(['Own Café', 'Border Café']);
    expect(names(await get(cafes(SAMPLE_TOWN)))).not.toContain('Sample Café');
    expect((await get(`/reverse?${at(SAMPLE_TOWN)}`)).body.address).toBeNull();
    expect((await get(trip(SAMPLE_TOWN))).body).toMatchObject([{ summary: 'Marktstraße' }]);
    expect((await get(trip(SAMPLE_TOWN, 'walk'))).body).toMatchObject([{ sample: true }]);
  });

  it('lists whole-word matches before local guesses', async () => {
    expect(names(await (await startOnline()).get('/search?q=linde'))).toEqual([
      'Hotel Linde',
      'Linden',
    ]);
  });

  it('adds online places where the circle leaves the region', async () => {
    const found = names(await (await startOnline()).get(cafes(movePoint(OWN_TOWN, 0, 10_975))));
    expect(found.slice(0, 3)).toEqual(['Online 1', 'Border Café', 'Online 2']);
    expect(found).toHaveLength(20);
  });

  it('goes online for a trip that leaves the region, or that the region cannot route', async () => {
    const local = memoryData();
    const { get } = await startOnline(local);
    expect((await get(trip(OWN_TOWN, 'drive', FAR_TOWN))).body).toMatchObject([
      { summary: 'Marktstraße' },
    ]);
    local.regions[0].routes = async () => [];
    expect((await get(trip(OWN_TOWN))).body).toMatchObject([{ summary: 'Marktstraße' }]);
  });
});

describe('when the online services fail', () => {
  it.each([
    ['/search?q=sample', [{ name: 'Sample Café' }]],
    [cafes(SAMPLE_TOWN), [{ name: 'Sample Café' }]],
    [`/reverse?${at(LINDEN)}`, { address: 'Near Linden, Guyana' }],
  ])('%s shows what is local, marked as partial', async (target, body) => {
    const { get, breakAll, log } = await startOnline();
    breakAll();
    const reply = await get(target);
    expect(reply).toMatchObject({ status: 200, body });
    expect(reply.headers.get('x-partial-results')).toBe('1');
    expect(log).toHaveLength(1);
  });

  it('never guides along sample roads instead', async () => {
    const { get, breakAll } = await startOnline();
    breakAll();
    expect((await get(trip(SAMPLE_TOWN))).status).toBe(502);
  });
});
