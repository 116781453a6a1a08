import fc from 'fast-check';

import { toHeading } from './headingReport';
import { toFix } from './positionReport';
import { accuracyReadout, altitudeReadout, formatHeading, speedReadout } from './readouts';

const AT = { latitude: 48.8, longitude: 2.3, accuracy: 5 };
const BARE = { lat: 48.8, lon: 2.3, timeMs: 0, accuracyM: 5 };
const report = (altitude, altitudeAccuracy, speed, heading) =>
  toFix({ ...AT, altitude, altitudeAccuracy, speed, heading }, 0);

describe('position reports', () => {
  test.each([
    ['Android', [0, 0, 0, 0], { speedMps: 0 }],
    ['Android before 8', [0, null, 0, 0], { speedMps: 0 }],
    ['iOS', [0, -1, -1, -1], {}],
    ['a browser', [null, null, null, null], {}],
    ['a browser standing still', [null, null, 0, NaN], { speedMps: 0 }],
  ])('the marks for "missing" on %s are left out', (_, values, expected) => {
    expect(report(...values)).toStrictEqual({ ...BARE, ...expected });
  });

  test('sea level, due north and heights below the sea are real values', () => {
    expect(report(0, 3, 8, 0)).toEqual({ ...BARE, altitudeM: 0, speedMps: 8, courseDeg: 0 });
    expect(report(-412, null, null, null).altitudeM).toBe(-412);
  });

  test('a course counts only while moving', () => {
    expect(report(null, null, 0.4, 120).courseDeg).toBeUndefined();
    expect(report(null, null, 5, -1).courseDeg).toBeUndefined();
  });

  test.each([{ accuracy: -1 }, { latitude: NaN }, { longitude: 181 }])('%o is no fix', (fault) => {
    expect(toFix({ ...AT, ...fault }, 0)).toBeNull();
  });

  test('a fix holds only finite numbers, whatever is reported', () => {
    const value = fc.option(fc.double());
    fc.assert(
      fc.property(value, value, value, value, (...values) =>
        Object.values(report(...values)).every(Number.isFinite),
      ),
    );
  });
});

test('only exactly -1 is an unknown heading', () => {
  const trueDeg = (trueHeading) =>
    toHeading({ magHeading: 1, trueHeading, accuracy: 3 }).headingTrueDeg;
  expect([-1, -1.5, 0, 361].map(trueDeg)).toEqual([undefined, 358.5, 0, 1]);
});

describe('readouts', () => {
  const fix = { ...BARE, speedMps: 25, altitudeM: 100 };

  test.each([
    ['metric', ['90 km/h', '100 m', '±5 m']],
    ['imperial', ['56 mph', '328 ft', '±16 ft']],
  ])('in %s units', (units, figures) => {
    const readouts = [speedReadout, altitudeReadout, accuracyReadout];
    expect(readouts.map((read) => read(fix, units, 0).figure)).toEqual(figures);
  });

  test('speed is hidden when accuracy is worse than 50 m, or the fix is old', () => {
    expect(speedReadout({ ...fix, accuracyM: 50 }, 'metric', 0)).toEqual({ figure: '90 km/h' });
    expect(speedReadout({ ...fix, accuracyM: 51 }, 'metric', 0)).toEqual({ reason: 'weakSignal' });
    expect(speedReadout(fix, 'metric', 20_000)).toEqual({ reason: 'weakSignal' });
  });

  test('rounding gives neither 360° nor -0 m', () => {
    expect(formatHeading(359.6)).toBe('0°');
    expect(altitudeReadout({ ...fix, altitudeM: -0.2 }, 'metric').figure).toBe('0 m');
  });
});
