import { mkdirSync } from 'node:fs';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { surveyExtract } from '@/server/regions/survey/surveyExtract';
import { scratchPaths } from '@/server/regions/testing/scratch';
import { tinyTown } from '@/server/regions/testing/tinyTown';

import { buildGraph } from './buildGraph';
import { loadEngine } from './engine';
import { openRouter } from './router';

const scratch = scratchPaths();
const ENGLAND = { lat: 50.8, lon: -0.3 };
const hasEngine = /^(linux (x64|arm64)|darwin arm64)$/.test(`${process.platform} ${process.arch}`);

/** The tiny town with a roundabout north of it, as a function from positions to routes. */
async function routerOf(roundaboutSide, origin?) {
  const town = tinyTown({ origin });
  const onRing = (direction, reachM) => {
    const angle = (direction * Math.PI) / 4;
    return [400 + reachM * Math.sin(angle), 1000 + reachM * Math.cos(angle)].map(Math.round);
  };
  const clockwise = [0, 1, 2, 3, 4, 5, 6, 7, 0].map((direction) => onRing(direction, 20));
  const road = { highway: 'tertiary' };
  const circle = roundaboutSide === 'left' ? clockwise : clockwise.reverse();
  town.way(circle, { ...road, junction: 'roundabout' });
  for (const arm of [0, 2, 4, 6]) town.way([onRing(arm, 20), onRing(arm, 200)], road);
  // East of the town, a dual carriageway with a slip road beside it and a bridge over it.
  const oneWay = (name, ...line) => town.way(line, { highway: 'primary', oneway: 'yes', name });
  oneWay('Eastbound', [800, 400], [820, 390], [1800, 390], [1800, 410]);
  oneWay('Westbound', [1800, 410], [820, 410], [800, 400]);
  oneWay('Slip Road', [800, 200], [820, 365], [1600, 365], [800, 0]);
  town.way(
    [
      [1200, 380],
      [1200, 500],
      [800, 600],
    ],
    { ...road, bridge: 'yes', name: 'Bridge' },
  );
  const folder = scratch();
  mkdirSync(folder);
  const extract = town.write(scratch());
  await buildGraph(extract, surveyExtract(extract).drivingSide, folder);
  const route = openRouter(await loadEngine(), folder);
  return (from, to, mode = 'drive', headingDeg?) =>
    route({ from: town.at(...from), to: town.at(...to), mode, headingDeg });
}

test('a route whose client has gone is dropped from the queue, and frees no busy thread', async () => {
  const running = [];
  class Actor {
    route = () => new Promise((resolve) => running.push(() => resolve({ code: 'NoRoute' })));
  }
  const route = openRouter({ Actor }, 'graph');
  const trip = { from: { lat: 0, lon: 0 }, to: { lat: 0, lon: 1 }, mode: 'drive' };
  const client = new AbortController();
  const left = Promise.allSettled([1, 2, 3].map(() => route(trip, client.signal)));
  const waiting = route(trip);
  client.abort();
  await nextTurn();
  expect(running).toHaveLength(2);

  running.splice(0).forEach((finish) => finish());
  expect((await left)[2].reason).toMatchObject({ code: 'abandoned' });
  await nextTurn();
  expect(running).toHaveLength(1);
  running[0]();
  expect(await waiting).toEqual([]);
});

(hasEngine ? describe : describe.skip)('routes in a region', () => {
  let route;
  let routeOnLeft;
  beforeAll(async () => {
    route = await routerOf('right');
    routeOnLeft = await routerOf('left', ENGLAND);
  });
  const lengthM = async (...trip) => (await route(...trip))[0].distanceM;

  test.each(['drive', 'walk', 'bicycle'])('%s has steps from start to end', async (mode) => {
    const routes = await route([50, 0], [750, 800], mode);
    expect(routes.length).toBeLessThanOrEqual(3);
    expect(routes[0].distanceM).toBeGreaterThan(1490);
    expect(routes[0].distanceM).toBeLessThan(1750);
    expect(routes[0].steps.at(0).maneuver).toBe('depart');
    expect(routes[0].steps.at(-1).maneuver).toBe('arrive');
  });

  test('a car goes round a one-way street that a walker goes down', async () => {
    expect(await lengthM([550, 200], [250, 200], 'walk')).toBeCloseTo(300, -1);
    expect(await lengthM([550, 200], [250, 200])).toBeGreaterThan(600);
  });

  test('a car obeys a turn restriction', async () => {
    expect(await lengthM([150, 600], [200, 650], 'walk')).toBeCloseTo(100, -1);
    expect(await lengthM([150, 600], [200, 650])).toBeGreaterThan(300);
  });

  test('a turn has the lanes that the street is tagged with', async () => {
    const [{ steps }] = await route([50, 200], [400, 300]);
    expect(steps.find(({ maneuver }) => maneuver === 'turn-left').lanes).toEqual([
      { maneuvers: ['turn-left'], valid: true },
      { maneuvers: ['straight', 'turn-right'], valid: false },
    ]);
  });

  test('a route sets out the way the traveller is moving', async () => {
    expect(await lengthM([350, 400], [250, 400], 'drive', 270)).toBeCloseTo(100, -1);
    expect(await lengthM([350, 400], [250, 400], 'drive', 90)).toBeGreaterThan(150);
  });

  test.each([
    ['nearer to the other carriageway', [1400, 404]],
    ['under a bridge', [1201, 385]],
    ['beside a road that would be shorter', [1400, 388]],
  ])('a car %s starts on the road that it is on', async (_, from) => {
    const [{ steps }] = await route(from, [700, 0], 'drive', 90);
    expect(steps[0].street).toBe('Eastbound');
  });

  test('a heading that rounds to 360 is north', async () => {
    expect(await lengthM([400, 550], [400, 450], 'drive', 359.8)).toBeGreaterThan(150);
  });

  test('a heading that no road has still gets a route', async () => {
    expect(await lengthM([300, 200], [500, 200], 'drive', 270)).toBeCloseTo(200, -1);
  });

  test('a point at sea, or far away, has no route', async () => {
    expect(await route([0, 0], [-900, -900])).toEqual([]);
    expect(await route([0, 0], [0, 900_000], 'walk')).toEqual([]);
  });

  test.each([
    ['left', 'France', undefined, 3],
    ['right', 'England', ENGLAND, 1],
  ])(
    'a roundabout that keeps %s in %s has its exits counted its own way',
    async (side, _, origin, exit) => {
      const [{ steps }] = await (await routerOf(side, origin))([400, 850], [550, 1000]);
      expect(steps[1]).toMatchObject({ maneuver: `roundabout-${side}`, exit });
    },
  );

  test('a region that keeps left keeps its one-way streets and turn restrictions', async () => {
    expect((await routeOnLeft([550, 200], [250, 200]))[0].distanceM).toBeGreaterThan(600);
    expect((await routeOnLeft([150, 600], [200, 650]))[0].distanceM).toBeGreaterThan(300);
  });

  test('two regions, asked at once, each keep their own graph and driving side', async () => {
    const sideOf = async (ask) => {
      const [{ steps }] = await ask([400, 850], [400, 1150]);
      return steps.find(({ maneuver }) => maneuver.startsWith('roundabout')).maneuver;
    };
    const asks = Array(8).fill([route, routeOnLeft]).flat();
    expect(await Promise.all(asks.map(sideOf))).toEqual(
      Array(8).fill(['roundabout-right', 'roundabout-left']).flat(),
    );
  });
});
