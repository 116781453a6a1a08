import { formatCoordinates, formatDistance, formatDuration } from './measures';

test.each([
  [0, 'metric', '0 m'],
  [999.4, 'metric', '999 m'],
  [999.6, 'metric', '1.0 km'],
  [1150, 'metric', '1.2 km'],
  [160.7, 'imperial', '527 ft'],
  [160.9, 'imperial', '0.1 mi'],
  [16_093.44, 'imperial', '10.0 mi'],
])('%d m in %s units reads %s', (distanceM, units, text) => {
  expect(formatDistance(distanceM, units)).toBe(text);
});

test.each([
  [5, '1 min'],
  [480, '8 min'],
  [3590, '1 h'],
  [5400, '1 h 30 min'],
])('%d s reads %s', (durationS, text) => {
  expect(formatDuration(durationS)).toBe(text);
});

test('coordinates never show a negative zero', () => {
  expect(formatCoordinates({ lat: -0.00001, lon: 2.29451 }, 4)).toBe('0.0000, 2.2945');
});
