import { decodePolyline } from '@/core/geo/polyline';
import { routeSchema } from '@/core/model/route';

import { routesFromOsrm } from './osrmReply';
import { ONE_TURN, osrmReply, osrmRoute } from './testing/osrmReplies';

const middleStep = (step) =>
  routesFromOsrm(osrmReply([{ type: 'depart' }, step, { type: 'arrive' }]), 5)[0].steps[1];

test.each([5, 6])('a reply of precision %i gives the same route at precision 5', (precision) => {
  const [route] = routesFromOsrm(osrmReply(ONE_TURN, { precision }), precision);
  const points = decodePolyline(route.polyline);
  expect(routeSchema.parse(route)).toEqual(route);
  expect(points.map(({ lat }) => lat)).toEqual([0, 0.0005, 0.001, 0.0015, 0.002]);
  expect(route.steps.map(({ pointIndex }) => pointIndex)).toEqual([0, 2, 4]);
  expect(route.steps[1]).toMatchObject({
    lat: 0.001,
    lon: 10,
    street: 'Mill Street',
    durationS: 10,
  });
});

const name = 'Mill Street';
const lanes = (...pairs) => [
  { lanes: pairs.map(([valid, ...indications]) => ({ valid, indications })) },
];

// prettier-ignore
test.each([
  [{ type: 'turn', modifier: 'left', name }, 'turn-left', 'Turn left onto Mill Street'],
  [{ type: 'turn', modifier: 'sharp right' }, 'sharp-right', 'Make a sharp right'],
  [{ type: 'turn' }, 'straight', 'Go straight'],
  [{ type: 'hover', modifier: 'right' }, 'turn-right', 'Turn right'],
  [{ type: 'turn', modifier: 'left', name: 'Mill Street; Old Road' }, 'turn-left', 'Turn left onto Mill Street'],
  [{ type: 'new name', modifier: 'straight', name, ref: 'B12' }, 'straight', 'Continue onto Mill Street (B12)'],
  [{ type: 'notification', modifier: 'slight left' }, 'slight-left', 'Continue slightly left'],
  [{ type: 'end of road', modifier: 'slight right' }, 'slight-right', 'Turn slightly right'],
  [{ type: 'continue', modifier: 'uturn' }, 'uturn-left', 'Make a U-turn'],
  [{ type: 'continue', modifier: 'uturn', driving_side: 'left' }, 'uturn-right', 'Make a U-turn'],
  [{ type: 'fork', modifier: 'slight left' }, 'fork-left', 'Keep left at the fork'],
  [{ type: 'merge', modifier: 'slight left', ref: 'A8' }, 'merge', 'Merge left onto A8'],
  [{ type: 'on ramp', modifier: 'right', destinations: 'A8: Nice, Cannes' }, 'ramp-right', 'Take the ramp on the right towards A8: Nice'],
  [{ type: 'off ramp', modifier: 'slight right', exits: '56', destinations: 'Monaco' }, 'ramp-right', 'Take exit 56 towards Monaco'],
  [{ type: 'off ramp', modifier: 'slight left', exits: '3' }, 'ramp-left', 'Take exit 3 on the left'],
  [{ type: 'roundabout', modifier: 'right', exit: 2, name }, 'roundabout-right', 'Enter the roundabout and take the 2nd exit onto Mill Street'],
  [{ type: 'rotary', exit: 11, rotary_name: 'The Star', driving_side: 'left' }, 'roundabout-left', 'Enter The Star and take the 11th exit'],
  [{ type: 'exit roundabout', exit: 2, name }, 'roundabout-right', 'Exit the roundabout onto Mill Street'],
  [{ type: 'roundabout turn', modifier: 'left' }, 'turn-left', 'At the roundabout, turn left'],
  [{ type: 'notification', modifier: 'left', mode: 'ferry' }, 'ferry', 'Take the ferry'],
  [{ type: 'notification', mode: 'train', name: 'Shuttle' }, 'train', 'Take the train Shuttle'],
  [{ type: 'turn', modifier: 'left', mode: 'pushing bike' }, 'turn-left', 'Turn left, walking your bike'],
])('%j is %s: "%s"', (step, maneuver, instruction) => {
  expect(middleStep(step)).toMatchObject({ maneuver, instruction });
});

test.each([
  [{ exit: 3 }, 'Arrive at your destination', undefined],
  [{ mode: 'ferry' }, 'Arrive at your destination', undefined],
  [{ modifier: 'slight left' }, 'Arrive at your destination, on the left', 'left'],
])('arriving with %j names no exit and no ferry', (extra, instruction, side) => {
  const reply = osrmReply([
    { type: 'depart', mode: extra.mode },
    { type: 'arrive', ...extra },
  ]);
  const step = routesFromOsrm(reply, 5)[0].steps[1];
  expect([step.maneuver, step.instruction, step.side, step.exit]).toEqual([
    'arrive',
    instruction,
    side,
    undefined,
  ]);
});

test('lanes are kept only where the choice matters', () => {
  const turn = { type: 'turn', modifier: 'right' };
  const choice = lanes([false, 'none'], [true, 'straight', 'right']);
  expect(middleStep({ ...turn, intersections: choice }).lanes).toEqual([
    { maneuvers: ['straight'], valid: false },
    { maneuvers: ['straight', 'turn-right'], valid: true },
  ]);
  expect(middleStep({ ...turn, intersections: lanes([true, 'right']) }).lanes).toBeUndefined();
});

test("'via' is the router's summary, or else the longest named roads", () => {
  const via = (summary) => routesFromOsrm(osrmReply(ONE_TURN, { summary }), 5)[0].summary;
  expect([via('A8, Ring Road'), via('')]).toEqual(['A8, Ring Road', 'Quay Road, Mill Street']);
});

test('at most three routes are kept', () => {
  expect(
    routesFromOsrm({ code: 'Ok', routes: Array(4).fill(osrmRoute(ONE_TURN)) }, 5),
  ).toHaveLength(3);
});

test('a trip to the same spot still has a line that a map can draw', () => {
  const [route] = routesFromOsrm(osrmReply([{ type: 'arrive' }]), 5);
  expect(decodePolyline(route.polyline)).toHaveLength(2);
});

test.each(['NoRoute', 'NoSegment'])('%s is no route, not a failure', (code) => {
  expect(routesFromOsrm({ code, message: 'Impossible' }, 5)).toEqual([]);
});

test.each([
  ['another error code', { code: 'TooBig' }],
  ['a web page', '<html>Too many requests</html>'],
  [
    'a route without steps',
    { code: 'Ok', routes: [{ distance: 1, duration: 1, legs: [{ steps: [] }] }] },
  ],
  ['a step without geometry', osrmReply([{ type: 'depart', geometry: '' }])],
  ['a line off the globe', osrmReply(ONE_TURN, { precision: 7 })],
])('%s is a failure', (_, body) => {
  expect(() => routesFromOsrm(body, 5)).toThrow();
});
