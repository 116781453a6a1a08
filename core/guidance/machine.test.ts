import { distanceM } from '@/core/geo/point';

import { guide, needsFreshFix } from './machine';
import { IDLE } from './state';
import { at, routeThrough, traveller } from './testing/trips';

const STRAIGHT = '0,0 0,2000';
const ONE_TURN = '0,0 0,500 400,500';
const near = (value, within = 5) => ({
  asymmetricMatch: (actual) => Math.abs(actual - value) <= within,
  toAsymmetricMatcher: () => `${value} ± ${within}`,
});

/** Has just asked for a new route, 100 m east of a straight one. */
const strayed = () => traveller(STRAIGHT).go('0,0 0,300 160,300');
const fail = (t, failure = 'unreachable') =>
  t.send({ type: 'rerouteFailed', request: t.state.request, failure });

describe('progress', () => {
  test('Start follows, Stop is idle, and nothing else moves an idle machine', () => {
    const t = traveller(ONE_TURN);
    expect(t.state).toMatchObject({ status: 'following', signal: 'searching' });
    expect(t.state.progress).toMatchObject({ stepIndex: 0, remainingM: 900, toTurnM: near(500) });
    expect(t.send({ type: 'stop' }).fix(0, 10).wait(20).state).toBe(IDLE);
  });

  test("remaining time comes from each step's own duration", () => {
    const steps = { 0: { durationS: 20 }, 1: { durationS: 400 } };
    const t = traveller(ONE_TURN, { steps }).go('0,0 0,250');
    expect(t.state.progress).toMatchObject({ remainingM: near(650), remainingS: near(410, 1) });
  });

  test('waiting at a junction keeps its instruction', () => {
    const t = traveller(ONE_TURN).go('0,0 0,495', 5);
    for (const [x, y] of [
      [3, 499],
      [6, 503],
      [8, 500],
      [4, 497],
    ])
      t.stand(x, y, 10);
    expect(t.state.progress.stepIndex).toBe(0);
    expect(t.go('0,500 30,500', 5).state.progress.stepIndex).toBe(1);
  });

  test('missing a turn does not count as taking it', () => {
    const t = traveller(ONE_TURN).go('0,0 0,800');
    expect(t.state.status).toBe('rerouting');
    expect(t.history.map(({ progress }) => progress.stepIndex)).not.toContain(1);
  });

  test('a route across the date line is followed like any other', () => {
    const t = traveller('0,0 600,0 600,300', { base: { lat: -16.8, lon: 179.998 } });
    expect(t.go('0,0 400,0').state.progress.remainingM).toEqual(near(500));
    expect(t.go('400,0 600,0 600,300').statuses()).toEqual(['following', 'arrived']);
  });
});

describe('keeping its place', () => {
  test('a loop does not finish at its start', () => {
    const t = traveller('0,0 0,1250 1250,1250 1250,0 10,0');
    t.fix(10, 0, { speedMps: 5, courseDeg: 270 }).stand(10, 0, 120);
    expect(t.statuses()).toEqual(['following']);
    expect(t.state.progress.remainingM).toEqual(near(4990, 15));
  });

  test('a wrong turn onto a later part of the route reroutes and skips no steps', () => {
    const t = traveller('0,0 0,1000 80,1000 80,0').go('0,0 0,300 80,300 80,450');
    expect(t.state.status).toBe('rerouting');
    expect(t.history.every(({ progress }) => progress.stepIndex === 0)).toBe(true);
  });

  test('a short cut onto a later part, taken the right way, carries on from there', () => {
    const t = traveller('0,0 0,1000 80,1000 80,0').go('0,0 0,600 80,600 80,400');
    expect(t.statuses()).toEqual(['following']);
    expect(t.state.progress).toMatchObject({ stepIndex: 2, remainingM: near(400) });
  });

  test('one fix 60 m to the side keeps the step and starts the off-route timer', () => {
    const t = traveller(ONE_TURN).go('0,0 0,250').fix(60, 260, { speedMps: 10, courseDeg: 0 });
    expect(t.state.progress.stepIndex).toBe(0);
    expect(t.state.tracking.offRoute.sinceMs).toBe(t.nowMs);
    expect(t.go('0,260 0,270').state.tracking.offRoute).toBeUndefined();
  });

  test('a lone wild fix on the destination is ignored', () => {
    const t = traveller(ONE_TURN).go('0,0 0,100').fix(400, 500).go('0,110 0,200');
    expect(t.statuses()).toEqual(['following']);
    expect(t.history.every(({ progress }) => progress.remainingM > 690)).toBe(true);
  });

  test('wild fixes that disagree with each other are ignored too', () => {
    const t = traveller(ONE_TURN).go('0,0 0,100').fix(300, 500).fix(0, 400).fix(150, 500);
    expect(t.state.progress.alongM).toBeLessThan(140);
  });

  test.each([
    ['moving', (t) => t.go('200,500 230,500')],
    ['standing', (t) => t.stand(230, 500, 3)],
  ])('a jump is believed once further fixes agree, %s', (_, jump) => {
    const t = jump(traveller(ONE_TURN).go('0,0 0,100'));
    expect(t.history.at(-2).progress.stepIndex).toBe(0);
    expect(t.state.progress).toMatchObject({ stepIndex: 1, remainingM: near(170) });
  });

  test('fixes that come faster than anyone travels are followed, as from an emulator', () => {
    const t = traveller(STRAIGHT, { positionsOnly: true }).fix(0, 0).go('0,0 0,2000', 125);
    expect(t.statuses()).toEqual(['following', 'arrived']);
  });

  test('a speed of 0 is a stop only until the positions move on', () => {
    const t = traveller(STRAIGHT).go('0,0 0,100').stand(0, 110, 5);
    const motion = () => t.state.tracking.filter.believed;
    expect(motion()).toMatchObject({ speedMps: 0, measured: true });
    for (const y of [120, 130, 140, 150, 160]) t.fix(0, y, { speedMps: 0 });
    expect(motion()).toMatchObject({ speedMps: near(10, 1), measured: false });
    expect(t.state.progress.alongM).toEqual(near(160));
  });

  test('coarse fixes cause no reroute and no arrival', () => {
    const t = traveller(ONE_TURN).stand(0, 0, 2);
    t.stand(300, 0, 15, { accuracyM: 2800 }).stand(400, 500, 15, { accuracyM: 2800 });
    expect(t.statuses()).toEqual(['following']);
  });

  test('a fix that is older than the last, or not a number, changes nothing', () => {
    const t = traveller(ONE_TURN).go('0,0 0,100');
    for (const fix of [
      { ...at(0, 50), timeMs: 1000 },
      { lat: NaN, lon: 10, timeMs: 1e6 },
    ]) {
      expect(guide(t.state, { type: 'fix', fix })).toBe(t.state);
    }
  });

  test('after minutes in the background, the first fix finds the place', () => {
    const t = traveller('0,0 0,3000 3000,3000').go('0,0 0,100');
    t.nowMs += 300_000;
    t.fix(2000, 3000, { speedMps: 12, courseDeg: 90 });
    expect(t.state.progress).toMatchObject({ stepIndex: 1, remainingM: near(1000) });
  });

  test.each([
    [0, 1400],
    [1300, 600],
  ])('resumed from %i m, a there-and-back trip picks the right leg', (alongM, remainingM) => {
    const t = traveller('0,0 0,1000 0,0', { alongM }).stand(0, 600, 1);
    expect(t.state.progress.remainingM).toEqual(near(remainingM));
  });
});

describe('silence', () => {
  test('in a tunnel the place is estimated, and says so', () => {
    const t = traveller('0,0 0,700 500,700').go('0,0 0,400', 20).wait(10);
    expect(t.state).toMatchObject({ status: 'following', signal: 'estimated' });
    expect(t.state.progress.toTurnM).toEqual(near(100));
    expect(t.fix(0, 590, { speedMps: 15, courseDeg: 0 }).state.signal).toBe('good');
    expect(t.state.progress.toTurnM).toEqual(near(110));
  });

  test('the estimate stops after 60 s, and never arrives', () => {
    const t = traveller(STRAIGHT).go('0,0 0,200').wait(300);
    expect(t.state).toMatchObject({ signal: 'lost', progress: { alongM: near(800) } });
    expect(traveller(ONE_TURN).go('0,0 0,500 300,500').wait(50).statuses()).toEqual(['following']);
  });

  test('one fix off the route, then silence, asks for a fresh fix rather than rerouting', () => {
    const t = traveller(STRAIGHT).stand(0, 0, 2);
    expect(needsFreshFix(t.wait(5).state, t.nowMs)).toBe(false);
    t.stand(200, 0, 1).wait(30);
    expect(t.statuses()).toEqual(['following']);
    expect(needsFreshFix(t.state, t.nowMs)).toBe(true);
    expect(t.stand(200, 0, 2).state.status).toBe('rerouting');
  });
});

describe('rerouting', () => {
  test('over 50 m off for 10 s reroutes on the timer, facing the way we move', () => {
    const t = traveller(STRAIGHT).go('0,0 0,300 55,300', 5);
    const offSinceMs = t.nowMs;
    expect(t.go('55,300 95,300', 5).wait(1).state.status).toBe('following');
    expect(t.wait(1).state.request).toMatchObject({ atMs: offSinceMs + 10_000, headingDeg: 90 });
    expect(distanceM(t.state.request.from, at(95, 300))).toBeLessThan(1);
  });

  test('45 m to the side is still on the route', () => {
    const t = traveller(STRAIGHT).go('0,0 45,200 45,1000');
    expect(t.statuses()).toEqual(['following']);
    expect(t.state.progress.alongM).toEqual(near(1000));
  });

  test('a ferry that leaves its charted line causes no reroute', () => {
    const steps = { 1: { maneuver: 'ferry', durationS: 600 } };
    const t = traveller('0,0 0,100 0,2000 300,2000', { steps });
    t.go('0,0 0,300 400,1000 0,1900 0,2000 300,2000');
    expect(t.statuses()).toEqual(['following', 'arrived']);
  });

  test('a wild fix on the route does not restart the timer', () => {
    const t = traveller(STRAIGHT).go('0,0 0,300 120,300').fix(0, 300).go('130,300 160,300');
    expect(t.state.status).toBe('rerouting');
  });

  test.each(['drive', 'walk'])('going over 50 m back is leaving the route: %s', (mode) => {
    const back = (toM) => traveller(STRAIGHT, { mode }).go(`0,0 0,280 0,${toM}`).stand(0, toM, 15);
    expect(back(240).statuses()).toEqual(['following']);
    expect(back(220).state.status).toBe('rerouting');
  });

  test('a new route is followed from where we have got to meanwhile', () => {
    const t = strayed();
    const { request } = t.state;
    const route = routeThrough('160,300 500,300 500,2000 0,2000');
    t.go('160,300 190,300').send({ type: 'rerouted', request, route, nowMs: t.nowMs });
    expect(t.state).toMatchObject({ status: 'following', route, earlierM: near(300, 25) });
    expect(t.state.progress.toTurnM).toEqual(near(310));
  });

  test('failed reroutes keep the old route and are tried 10 s apart', () => {
    const t = strayed();
    for (let second = 0; second < 35; second++) fail(t).stand(160, 300, 1);
    const timesMs = t.requests().map(({ atMs }) => atMs - t.requests()[0].atMs);
    expect(timesMs).toEqual([0, 10_000, 20_000, 30_000]);
    expect(t.state).toMatchObject({ route: t.trip.route, failure: 'unreachable' });
    expect(t.state.request.headingDeg).toBeUndefined();
  });

  test('no second request goes out while one is awaited', () => {
    expect(strayed().stand(160, 300, 30).requests()).toHaveLength(1);
  });

  test('rejoining further on ends the retries, and drops the late reply', () => {
    const t = fail(strayed()).go('160,300 160,900 0,900 0,1000');
    expect(t.state).toMatchObject({ status: 'following', progress: { alongM: near(1000) } });
    const late = { request: t.requests().at(-1), route: routeThrough(ONE_TURN), nowMs: t.nowMs };
    expect(guide(t.state, { type: 'rerouted', ...late })).toBe(t.state);
  });

  test('standing far from any road causes no loop of reroutes', () => {
    const t = strayed();
    const route = routeThrough('400,300 400,2000 0,2000');
    t.send({ type: 'rerouted', request: t.state.request, route, nowMs: t.nowMs });
    t.stand(160, 300, 120).go('160,300 400,300 400,400', 2);
    expect(t.requests()).toHaveLength(1);
    expect(t.state.progress.alongM).toEqual(near(100));
  });

  test('where there is no route, it asks again only after moving', () => {
    const t = fail(strayed(), 'no-route').stand(160, 300, 60);
    expect(t.requests()).toHaveLength(1);
    expect(t.go('160,300 220,300').requests()).toHaveLength(2);
  });

  test('an off-road origin is not off the route, but somewhere else is', () => {
    const from = (x) => traveller(STRAIGHT, { origin: [200, 0] }).stand(x, 0, 30).state.status;
    expect([from(200), from(100), from(600)]).toEqual(['following', 'following', 'rerouting']);
  });
});

describe('arrival', () => {
  test('is within 30 m of the destination, and is final', () => {
    const t = traveller(STRAIGHT).go('0,0 0,1960');
    expect(t.stand(0, 1968, 3).state.status).toBe('following');
    const arrived = t.stand(0, 1972, 1).state;
    expect(arrived).toMatchObject({ status: 'arrived', shortfall: undefined });
    expect(arrived.progress.remainingM).toBe(0);
    expect(t.go('0,1972 900,1972').state).toBe(arrived);
  });

  test('passing by on an earlier part of the route is not arriving', () => {
    const t = traveller('0,0 0,500 20,500 20,200').go('0,0 0,400');
    expect(t.statuses()).toEqual(['following']);
    expect(t.go('0,400 0,500 20,500 20,220').state.status).toBe('arrived');
  });

  test('leaving that earlier part to walk straight there is', () => {
    const t = traveller('0,0 0,500 45,500 45,200', { mode: 'walk' }).go('0,0 0,200 45,200');
    expect(t.statuses()).toEqual(['following', 'arrived']);
  });

  test('can happen while rerouting', () => {
    expect(strayed().go('160,300 160,2000 20,2000').state.status).toBe('arrived');
  });

  test('a route that ends short says how far is left and which way', () => {
    const t = traveller(STRAIGHT, { destination: [300, 2000] }).go(STRAIGHT);
    expect(t.state.shortfall).toEqual({ distanceM: near(300), bearingDeg: near(90, 7) });
  });

  test('a trip to the same spot is over with its first fix', () => {
    expect(traveller('0,0 0,0').fix(3, 3).state.status).toBe('arrived');
  });
});
