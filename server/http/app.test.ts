import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { LINDEN, memoryData, OWN_TOWN } from '@/server/testing/memoryData';
import { at, scratchFolder, startTestBackend } from '@/server/testing/testBackend';

describe('bad input', () => {
  it.each([
    ['/search', 'q'],
    ['/search?q=', 'q'],
    ['/search?q=%20%20%20', 'q'],
    ['/search?q=a', 'q'],
    [`/search?q=${'a'.repeat(201)}`, 'q'],
    ['/search?q=ab&q=cd', 'q'],
    ['/search?q=ab&suggest=maybe', 'suggest'],
    ['/search?q=ab&lat=1', 'lon'],
    ['/search?q=ab&lat=&lon=1', 'lat'],
    ['/search?category=zoos&lat=1&lon=1', 'category'],
    ['/search?category=atms&lon=1', 'lat'],
    ['/search?category=atms&lat=1&lon=1&radius=0', 'radius'],
    ['/search?category=atms&lat=1&lon=1&radius=1e9', 'radius'],
    ['/search?category=atms&lat=1&lon=1&q=ab', 'q'],
    ['/reverse?lat=95&lon=10', 'lat'],
    ['/reverse?lat=%20&lon=10', 'lat'],
    ['/reverse?lat=0x10&lon=10', 'lat'],
    ['/reverse?lat=1&lon=NaN', 'lon'],
    ['/reverse?lat=1&lon=1e999', 'lon'],
    ['/route?from=1&to=2,2&mode=walk', 'from'],
    ['/route?from=1,1,1&to=2,2&mode=walk', 'from'],
    ['/route?from=1,1&to=,&mode=walk', 'to'],
    ['/route?from=1,1&to=91,2&mode=walk', 'to'],
    ['/route?from=1,1&to=2,2', 'mode'],
    ['/route?from=1,1&to=2,2&mode=walk&heading=400', 'heading'],
    ['/pano?lon=1', 'lat'],
    ['/pano?id=', 'id'],
    ['/pano/image?id=a%26size%3D1&face=up', 'id'],
    ['/pano/image?id=a&face=left', 'face'],
    ['/tiles/streets/99/0/0', 'z'],
    ['/tiles/world/1/2/0', 'x'],
    ['/tiles/world/1/0/-1', 'y'],
  ])('%s is a 400 that names %s', async (target, name) => {
    const { status, body } = await (await startTestBackend()).get(target);
    expect(status).toBe(400);
    expect(body).toEqual({
      error: {
        code: 'bad_request',
        message: expect.stringMatching(new RegExp(`^${name} (must|is|cannot) `)),
      },
    });
  });

  it.each([
    ['/nowhere', 404, 'not_found'],
    ['/tiles/world/%E0%A4/0/0', 400, 'bad_request'],
    [`/search?q=${'a'.repeat(20_000)}`, 400, 'bad_request'],
  ])('keeps the error format where no endpoint is reached (%#)', async (target, status, code) => {
    const reply = await (await startTestBackend()).get(target);
    expect(reply).toMatchObject({ status, body: { error: { code } } });
  });

  it('accepts spaces, signs and exponents around numbers', async () => {
    const { get } = await startTestBackend();
    expect((await get('/route?from=40,%205&to=%2B40.01,5e0&mode=walk')).body).toHaveLength(1);
  });
});

describe('the API', () => {
  it('can be read from any origin, errors too, and is never stored', async () => {
    const { get } = await startTestBackend();
    for (const target of ['/search?q=linden', '/search', '/health']) {
      const { headers } = await get(target, { headers: { origin: 'null' } });
      expect(headers.get('access-control-allow-origin')).toBe('*');
      expect(headers.get('access-control-expose-headers')).toContain('x-partial-results');
      expect(headers.get('cache-control')).toBe('no-store');
    }
  });

  it('tells the index when a query is still being typed', async () => {
    const local = memoryData();
    const search = jest.spyOn(local.places, 'search');
    const { get } = await startTestBackend({}, { local });
    expect((await get('/search?q=%20lind%20&lat=1&lon=2&suggest=1')).body).toEqual([LINDEN]);
    expect(search).toHaveBeenCalledWith({ text: 'lind', near: { lat: 1, lon: 2 }, typing: true });
  });

  it('keeps the query out of the reply and the log when it fails unexpectedly', async () => {
    const local = memoryData();
    local.places.search = ({ text }) => {
      throw new TypeError(`Cannot match ${text}`);
    };
    const { get, log } = await startTestBackend({}, { local });
    const reply = await get('/search?q=my-clinic');
    expect(reply).toMatchObject({ status: 500, body: { error: { code: 'internal' } } });
    expect(log).toEqual([expect.stringMatching(/TypeError[^]*app\.test\.ts/)]);
    expect(JSON.stringify([reply.body, log])).not.toContain('my-clinic');
  });
});

describe('the rate limit', () => {
  const from = (address) => ({ headers: { 'x-forwarded-for': address } });

  it('counts all endpoints together, but not tiles or health', async () => {
    const { get } = await startTestBackend({ RATE_LIMIT_PER_MINUTE: '2' });
    expect((await get('/search?q=linden')).status).toBe(200);
    expect((await get(`/reverse?${at(OWN_TOWN)}`)).status).toBe(200);
    const refused = await get('/search?q=linden');
    expect(refused).toMatchObject({ status: 429, body: { error: { code: 'rate_limited' } } });
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect(refused.headers.get('access-control-allow-origin')).toBe('*');
    expect((await get('/tiles/streets/1/0/0')).status).toBe(200);
    expect((await get('/health')).status).toBe(200);
  });

  it('ignores X-Forwarded-For unless the proxy is trusted, and says so', async () => {
    const { get, log } = await startTestBackend({ RATE_LIMIT_PER_MINUTE: '1' });
    await get('/search?q=linden', from('192.0.2.1'));
    expect((await get('/search?q=linden', from('192.0.2.2'))).status).toBe(429);
    expect(log).toEqual([expect.stringContaining('TRUST_PROXY')]);
  });

  it('counts each client behind a trusted proxy apart', async () => {
    const { get } = await startTestBackend({
      RATE_LIMIT_PER_MINUTE: '1',
      TRUST_PROXY: '127.0.0.1',
    });
    await get('/search?q=linden', from('192.0.2.1'));
    expect((await get('/search?q=linden', from('192.0.2.2'))).status).toBe(200);
    expect((await get('/search?q=linden', from('192.0.2.3, 192.0.2.1'))).status).toBe(429);
  });
});

describe('tiles', () => {
  it.each(['streets', 'world'])('of the %s are gzipped, or 204 where empty', async (name) => {
    const { get } = await startTestBackend();
    const tile = await get(`/tiles/${name}/1/0/1`);
    expect(tile.body).toBe(name);
    expect(tile.headers.get('content-encoding')).toBe('gzip');
    expect(tile.headers.get('access-control-allow-origin')).toBe('*');
    expect((await get(`/tiles/${name}/2/0/1`)).status).toBe(204);
  });

  it('are unzipped for a client that cannot', async () => {
    const { get } = await startTestBackend();
    const tile = await get('/tiles/world/1/0/0', { headers: { 'accept-encoding': 'identity' } });
    expect([tile.body, tile.headers.get('content-encoding')]).toEqual(['world', null]);
  });

  it('are sent again only when an import has changed them', async () => {
    const local = memoryData();
    const { get } = await startTestBackend({}, { local });
    const { headers } = await get('/tiles/streets/1/0/0');
    expect(headers.get('cache-control')).toContain('no-cache');
    const ifChanged = { headers: { 'if-none-match': headers.get('etag') } };
    expect((await get('/tiles/streets/1/0/0', ifChanged)).status).toBe(304);
    local.streetTile = () => gzipSync('STREETS');
    expect((await get('/tiles/streets/1/0/0', ifChanged)).body).toBe('STREETS');
  });
});

describe('the web build', () => {
  it('is served precompressed, outside the rate limit, with only hashed files kept', async () => {
    const webDir = path.join(scratchFolder(), '.hidden', 'web');
    const script = `index-${'0a'.repeat(16)}.js`;
    mkdirSync(webDir, { recursive: true });
    writeFileSync(path.join(webDir, 'index.html'), '<title>Map</title>');
    writeFileSync(path.join(webDir, script), 'run()');
    writeFileSync(path.join(webDir, `${script}.br`), brotliCompressSync('run()'));
    const { get, url } = await startTestBackend({ RATE_LIMIT_PER_MINUTE: '1' }, { webDir });

    const page = await get('/');
    expect(page.body).toBe('<title>Map</title>');
    expect(page.headers.get('cache-control')).toBe('public, no-cache');
    const code = await get(`/${script}`, { headers: { 'accept-encoding': 'br' } });
    expect([code.body, code.headers.get('content-encoding')]).toEqual(['run()', 'br']);
    expect(code.headers.get('cache-control')).toContain('immutable');
    expect((await get('/missing.js')).body.error.code).toBe('not_found');
    expect((await fetch(`${url}/health`, { method: 'HEAD' })).status).toBe(200);
  });
});
