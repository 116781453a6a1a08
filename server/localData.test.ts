import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';

import { contains } from '@/core/geo/bounds';

import { openLocalData } from './localData';
import { loadEngine } from './regions/routing/engine';
import { letChildrenRunTypeScript, scratchPaths } from './regions/testing/scratch';
import { featuresAround, surfaceAt } from './regions/testing/tiles';
import { tinyTown } from './regions/testing/tinyTown';

jest.mock('./regions/routing/engine', () => {
  const real = jest.requireActual('./regions/routing/engine');
  return { ...real, loadEngine: jest.fn(real.loadEngine) };
});
jest.setTimeout(600_000);
letChildrenRunTypeScript();

const scratch = scratchPaths();
const dataDir = scratch();

async function open(regionFiles) {
  const messages = [];
  const data = await openLocalData({
    dataDir,
    regionFiles,
    onProgress: (text) => messages.push(text),
  });
  return { ...data, messages };
}

describe('the sample cities', () => {
  let data;
  beforeAll(async () => (data = await open([])));
  afterAll(() => data.close());

  test('are Montevideo and Astana, each opening inside its bounds', () => {
    const infos = data.regions.map(({ info }) => info);
    expect(infos).toMatchObject([
      { id: 'montevideo', name: 'Montevideo', sample: true },
      { id: 'astana', name: 'Astana', sample: true },
    ]);
    expect(infos.every(({ bounds, center }) => contains(bounds, center))).toBe(true);
  });

  test.each([
    ['old town', -34.907, -56.208, 'land'],
    ['golf course', -34.923, -56.165, 'land'],
    ['bay', -34.89, -56.22, 'water'],
    ['open sea', -34.93, -56.2, 'water'],
  ])("have Montevideo's %s right", (_, lat, lon, surface) => {
    expect(surfaceAt(data.streetTile, { lat, lon })).toBe(surface);
  });

  test("have Astana's buildings", () => {
    const buildings = featuresAround(data.streetTile, data.regions[1].info.center, 'building');
    expect(buildings.length).toBeGreaterThan(10);
  });

  test("give routes across the source tiles' edges, marked as sample data", async () => {
    const { info, routes } = data.regions[0];
    const found = await routes({
      from: info.center,
      to: { lat: -34.87, lon: -56.06 },
      mode: 'drive',
    });
    expect(found.length > 0).toBe(info.routing);
    for (const { sample, distanceM } of found)
      expect([sample, distanceM < 22_000]).toEqual([true, true]);
  });
});

describe("a user's own extract", () => {
  const town = tinyTown();
  const file = town.write(scratch('tinyport.osm.pbf'));
  const trip = { from: town.at(50, 0), to: town.at(750, 800), mode: 'walk' };

  test('is searched, drawn and routed, and is not imported twice', async () => {
    const first = await open([file]);
    first.close();
    expect(first.messages).toContain('tinyport.osm.pbf: cutting street tiles');

    const { messages, regions, places, streetTile, worldTile, close } = await open([file]);
    const [{ info, routes }] = regions;
    expect(messages.join()).not.toContain('tinyport');
    expect(info).toMatchObject({ id: 'tinyport', name: 'Tinyport', sample: false });
    expect(places.search({ text: 'cafe gull', near: info.center })[0].name).toBe('Café Gull');
    expect(surfaceAt(streetTile, town.at(400, -120))).toBe('water');
    expect(worldTile(4, 8, 5)).toBeDefined();
    expect((await routes(trip)).some(({ sample }) => !sample)).toBe(info.routing);
    close();
  });

  test('has all but routes where the routing engine has no build', async () => {
    loadEngine.mockResolvedValueOnce(undefined);
    const { messages, regions, places, close } = await open([file]);
    expect(regions[0].info.routing).toBe(false);
    expect(await regions[0].routes(trip)).toEqual([]);
    expect(messages.join()).toContain('OSRM_CAR_URL');
    expect(places.search({ text: 'quay pharmacy' })[0].name).toBe('Quay Pharmacy');
    close();
  });

  test('that is missing stops the start with its name', async () => {
    await expect(open([file, scratch('typo.osm.pbf')])).rejects.toThrow(
      'typo.osm.pbf does not exist',
    );
  });
});

test('killing the backend during an import ends its children, and publishes nothing', async () => {
  const folder = scratch();
  const start = `require('./server/localData').openLocalData({
    dataDir: ${JSON.stringify(folder)},
    regionFiles: [],
    onProgress: () => setTimeout(() => process.kill(process.pid, 'SIGKILL'), 500),
  })`;
  const backend = spawn(process.execPath, ['--require', 'tsx/cjs', '--eval', start]);
  backend.stdout.resume();
  backend.stderr.resume();
  // The children share the backend's output, so this waits for them too.
  await once(backend, 'close');
  const left = readdirSync(`${folder}/prepared`).filter((name) => name !== 'preparing.lock');
  expect(left).not.toEqual([]);
  expect(left.filter((name) => !name.includes('.partial-'))).toEqual([]);
});
