import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { PANO_FACES } from '@/core/api/replies';
import { bearingDeg, distanceM, movePoint } from '@/core/geo/point';
import { MID_OCEAN } from '@/server/testing/memoryData';
import { hang, refuse } from '@/server/testing/standIn';
import { startStreetViewStandIn, STREET_MIDDLE } from '@/server/testing/streetViewStandIn';
import { at, closedAfterTest, scratchFolder, startTestBackend } from '@/server/testing/testBackend';

import { findLinks } from './links';
import { signatureOf } from './signature';

const PANO = `/pano?${at(STREET_MIDDLE)}`;
const face = (name = 'north', id = 'street-30') => `/pano/image?id=${id}&face=${name}`;

async function start(env = {}, options = {}) {
  const google = await closedAfterTest(startStreetViewStandIn());
  return { google, ...(await startTestBackend({ ...google.env, ...env }, options)) };
}

afterEach(() => jest.restoreAllMocks());

describe('a panorama', () => {
  it('opens facing the pin, with a link each way along the street', async () => {
    const { get, google } = await start();
    const { body } = await get(`/pano?${at(movePoint(STREET_MIDDLE, 180, 30))}`);
    expect(body).toMatchObject({ panoId: 'street-30', heading: 180, copyright: '© Google' });
    expect(body.links.sort((a, b) => a.heading - b.heading)).toEqual([
      { panoId: 'street-31', heading: 90 },
      { panoId: 'street-29', heading: 270 },
    ]);
    expect(google.requests.map(({ url }) => url.pathname)).toEqual(
      Array(9).fill('/maps/api/streetview/metadata'),
    );
  });

  it("keeps facing the way of the step, and has only the way back at the street's end", async () => {
    const { body } = await (await start()).get('/pano?id=street-60&from=street-59');
    expect(body).toMatchObject({ heading: 90, links: [{ panoId: 'street-59', heading: 270 }] });
  });

  it.each([at(MID_OCEAN), at(movePoint(STREET_MIDDLE, 0, 55)), 'id=gone'])(
    'is none for %s',
    async (query) => {
      expect(await (await start()).get(`/pano?${query}`)).toMatchObject({
        status: 200,
        body: { none: true },
      });
    },
  );

  it.each(['OVER_QUERY_LIMIT', 'UNKNOWN_ERROR', 'SOMETHING_NEW'])(
    'fails on %s, and is not none',
    async (status) => {
      const { get, google } = await start();
      google.behave(() => ({ body: { status } }));
      expect((await get(PANO)).status).toBe(502);
    },
  );

  it('gives 504 when Google hangs', async () => {
    const { get, google } = await start({}, { deadlineMs: 50 });
    google.behave(hang);
    expect([(await get(PANO)).status, (await get(face())).status]).toEqual([504, 504]);
  });

  it('says that it needs a key when there is none', async () => {
    const { body } = await (await startTestBackend()).get(PANO);
    expect(body.error).toEqual({
      code: 'not_configured',
      message: expect.stringContaining('STREET_VIEW_KEY'),
    });
  });
});

describe('links', () => {
  const shot = (panoId, bearing, awayM) => ({
    panoId,
    copyright: '',
    ...movePoint(STREET_MIDDLE, bearing, awayM),
  });
  const here = shot('here', 0, 0);
  const among = (shots) => async (point, radiusM) =>
    shots.find((other) => distanceM(point, other) <= radiusM);
  const ids = (links) => links.map(({ panoId }) => panoId).sort();

  it('lead down each arm of a crossing', async () => {
    const arms = [20, 110, 200, 290].map((bearing) => shot(`arm-${bearing}`, bearing, 10));
    const links = await findLinks(here, among(arms));
    expect(ids(links)).toEqual(ids(arms));
    for (const arm of arms) {
      expect(links).toContainEqual({
        panoId: arm.panoId,
        heading: Math.round(bearingDeg(here, arm)),
      });
    }
  });

  it('bridge a gap in the imagery, and always lead back', async () => {
    const links = await findLinks(here, among([shot('far', 0, 35)]), shot('back', 180, 60));
    expect(ids(links)).toEqual(['back', 'far']);
  });
});

describe('faces', () => {
  it('are six views of one panorama, relayed and never kept', async () => {
    const { get, google } = await start();
    for (const name of [...PANO_FACES, 'north']) {
      const { status, headers } = await get(face(name));
      expect([status, headers.get('content-type'), headers.get('cache-control')]).toEqual([
        200,
        'image/jpeg',
        'no-store',
      ]);
    }
    const views = google.requests.map(({ url }) =>
      ['heading', 'pitch', 'fov'].map((name) => url.searchParams.get(name)).join(),
    );
    expect(views).toEqual([
      '0,0,90',
      '90,0,90',
      '180,0,90',
      '270,0,90',
      '0,90,90',
      '0,-90,90',
      '0,0,90',
    ]);
  });

  it('are 404 for an unknown panorama, not a grey picture', async () => {
    expect((await (await start()).get(face('up', 'gone'))).status).toBe(404);
  });

  it('are only ever pictures', async () => {
    const { get, google } = await start();
    google.behave(refuse(200));
    expect((await get(face())).status).toBe(502);
  });
});

describe('the key', () => {
  it('is signed as Google specifies', () => {
    const path = '/maps/api/streetview?size=640x640&pano=abc&key=TEST';
    expect(signatureOf(path, 'd29ybGQtbWFwLXZpZXdlci10ZXN0')).toBe('H0Sj8KedM5XczHsoNNRYx8SPuVI=');
  });

  it.each([{ STREET_VIEW_KEY: 'revoked-key' }, { STREET_VIEW_SECRET: 'd3Jvbmc=' }])(
    'reaches no reply or log when %j is refused or Google is down',
    async (env) => {
      const { get, google, log } = await start(env);
      const replies = [await get(PANO), await get(face())];
      await google.close();
      replies.push(await get(PANO), await get(face()));
      expect(replies.map(({ status }) => status)).toEqual([502, 502, 502, 502]);
      expect(log).toContain('Street View answered REQUEST_DENIED.');
      const shown = JSON.stringify([log, replies.map(({ body, headers }) => [body, [...headers]])]);
      for (const value of Object.values({ ...google.env, ...env }))
        expect(shown).not.toContain(value);
    },
  );
});

describe('the daily cap', () => {
  it('holds against parallel requests and a restart, until the next day', async () => {
    const env = { STREET_VIEW_DAILY_IMAGES: '4', DATA_DIR: scratchFolder() };
    const { get, google } = await start(env);
    const replies = await Promise.all(PANO_FACES.map((name) => get(face(name))));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 429, 429]);
    expect(google.requests).toHaveLength(4);

    const restarted = await start(env);
    expect((await restarted.get(PANO)).body.error.code).toBe('daily_cap');
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 86_400_000);
    expect((await restarted.get(face())).status).toBe(200);
  });

  it('is one cap for the backends that share a data folder', async () => {
    const env = { STREET_VIEW_DAILY_IMAGES: '3', DATA_DIR: scratchFolder() };
    const [one, other] = [await start(env), await start(env)];
    const statuses = [];
    for (const { get } of [one, other, one, other, one]) statuses.push((await get(face())).status);
    expect(statuses).toEqual([200, 200, 200, 429, 429]);
  });

  it('buys nothing at 0', async () => {
    const { get, google } = await start({ STREET_VIEW_DAILY_IMAGES: '0' });
    expect([(await get(PANO)).status, (await get(face())).status]).toEqual([429, 429]);
    expect(google.requests).toEqual([]);
  });

  it('stops the start where it cannot be kept, unless it is off', async () => {
    const DATA_DIR = path.join(scratchFolder(), 'a file');
    writeFileSync(DATA_DIR, '');
    await expect(start({ DATA_DIR })).rejects.toThrow(/street-view-usage.*DATA_DIR/);
    const { get } = await start({ DATA_DIR, STREET_VIEW_DAILY_IMAGES: 'off' });
    expect((await get(face())).status).toBe(200);
  });

  it('does not count images that Google did not send', async () => {
    const { get, google } = await start({ STREET_VIEW_DAILY_IMAGES: '1' });
    await get(face('up', 'gone'));
    google.behave(refuse(500));
    await get(face());
    google.behave();
    expect((await get(face())).status).toBe(200);
  });
});
