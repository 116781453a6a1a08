import { distanceM, movePoint } from '@/core/geo/point';
import { routeVia } from '@/services/api/testing/fakePlacesApi';

import { streetLabel } from './streetLabel';

const START = { lat: 48, lon: 2 };
const CORNER = movePoint(START, 0, 100);
const SMALL_PHONE = { width: 320, height: 568 };

/** North for 100 m, then onto `street` in another direction. */
function labelFor(outDeg, { street = 'Park Lane', facingDeg = 0 } = {}) {
  const end = movePoint(CORNER, outDeg, 200);
  const route = routeVia(START, CORNER, end, 'drive', ['River Walk', street]);
  const camera = { center: START, zoom: 17.8, bearingDeg: facingDeg, pitchDeg: 55 };
  return streetLabel(route, 1, camera, SMALL_PHONE);
}

it('stands on a corner, where even a long name clears the side buttons', () => {
  const label = labelFor(90, { street: 'Avenue de la Porte Neuve' });
  expect(distanceM(label, CORNER)).toBeLessThan(2);
});

it('stands past the arrow of a gentle turn', () => {
  expect(distanceM(labelFor(15), CORNER)).toBeGreaterThan(25);
});

it.each([
  ['beside', 300],
  ['behind', 180],
])('is left out while the turn lies %s the traveller', (_, facingDeg) => {
  expect(labelFor(90, { facingDeg })).toBeUndefined();
});
