import { turnDeg } from '@/core/geo/angles';
import { distanceM } from '@/core/geo/point';

import { followView } from './followView';
import { previewFix } from './previewFix';
import { at, traveller } from './testing/trips';

function views({ history }) {
  let view;
  return history.map((state) => (view = followView(state, view, 1)));
}
const lastView = (t) => views(t).at(-1);

test('the arrow sits on the line, aimed one glide ahead', () => {
  const view = lastView(traveller('0,0 1000,0').go('0,8 300,8'));
  expect(distanceM(view.point, at(310, 0))).toBeLessThan(2);
  expect(view).toMatchObject({ bearingDeg: expect.closeTo(90, 0), pitchDeg: 55 });
});

test('off the route the arrow is where the fix is, facing its course', () => {
  const view = lastView(traveller('0,0 1000,0').go('0,0 300,0 300,-80'));
  expect(distanceM(view.point, at(300, -80))).toBeLessThan(1);
  expect(view.bearingDeg).toBe(180);
});

test.each([
  ['on the route', '0,0 1000,0'],
  ['off it', '0,200 0,900'],
])('the map does not swing about while stopped %s', (_, path) => {
  const t = traveller(path).go('0,0 300,0');
  for (const courseDeg of [210, 15, 300]) t.fix(300, 0, { speedMps: 0.1, courseDeg });
  expect(lastView(t).bearingDeg).toBeCloseTo(90, 0);
});

test('through a corner, position and bearing move together', () => {
  const all = views(traveller('0,0 0,300 300,300').go('0,0 0,300 100,300'));
  all.slice(1).forEach((view, index) => {
    expect(distanceM(view.point, all[index].point)).toBeGreaterThan(5);
    expect(Math.abs(turnDeg(all[index].bearingDeg, view.bearingDeg))).toBeLessThan(60);
  });
  expect(all.at(-1).bearingDeg).toBeCloseTo(90, 0);
});

test('zoom backs out with speed and closes in on a turn, a little at a time', () => {
  const zooms = (speedMps) =>
    views(traveller('0,0 0,5000 900,5000').go('0,0 0,4980', speedMps)).map(({ zoom }) => zoom);
  const [town, motorway] = [zooms(8), zooms(30)];
  expect(town[60] - motorway[60]).toBeGreaterThan(1.5);
  expect(motorway.at(-1) - motorway[60]).toBeGreaterThan(1.5);
  motorway.slice(1).forEach((zoom, i) => expect(Math.abs(zoom - motorway[i])).toBeLessThan(0.21));
});

test("Preview's fixes keep to the steps' times, and arrive without a reroute", () => {
  const t = traveller('0,0 0,400 0,100 300,100', { steps: { 0: { durationS: 20 } } });
  expect(distanceM(previewFix(t.trip.route, 10), at(0, 200))).toBeLessThan(1);
  for (let second = 0; second <= 80; second++) {
    t.send({ type: 'fix', fix: { ...previewFix(t.trip.route, second), timeMs: second * 1000 } });
  }
  expect(t.statuses()).toEqual(['following', 'arrived']);
});
