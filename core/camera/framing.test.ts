import fc from 'fast-check';

import { wrap180 } from '@/core/geo/angles';
import { boundsOf } from '@/core/geo/bounds';

import { freeSize, NO_INSETS } from './camera';
import { fitBounds, framePlace, revealPoint } from './framing';
import { constrain, minZoom } from './limits';
import { projectFlat, projectOnGlobe, unprojectFlat } from './projection';
import { anyCamera, anyViewport, between, cameraAt, PHONE } from './testing/arbitraries';

const LEVEL = { bearingDeg: 0, pitchDeg: 0 };

/** How far out a point is drawn: 1 is the edge of the free part of the screen. */
function reach({ x, y }, viewport) {
  const { width, height } = freeSize(viewport);
  return Math.max(Math.abs(x) / (width / 2), Math.abs(y) / (height / 2));
}

describe('fitting', () => {
  test('across the date line shows the points, not the world', () => {
    const bounds = boundsOf([
      { lat: -17, lon: 178 },
      { lat: -16, lon: -179 },
    ]);
    const { center, zoom } = fitBounds(bounds, PHONE);
    expect(center.lon).toBeCloseTo(179.5);
    expect((3 / 360) * 256 * 2 ** zoom).toBeCloseTo(PHONE.width - 2 * 48, 0);
  });

  test('a route of any length fills the free part of any screen, on either engine', () => {
    const routes = fc.tuple(
      between(-55, 35),
      between(-180, 180),
      between(-2.5, 1.5),
      between(-2.5, 1.7),
    );
    fc.assert(
      fc.property(routes, anyViewport, ([lat, lon, latPower, lonPower], viewport) => {
        const ends = [
          { lat, lon },
          { lat: lat + 10 ** latPower, lon: wrap180(lon + 10 ** lonPower) },
        ];
        const camera = fitBounds(boundsOf(ends), viewport);
        const projections = camera.zoom < 4 ? [projectOnGlobe] : [projectOnGlobe, projectFlat];
        const reaches = projections.flatMap((project) =>
          ends.map((end) => reach(project(end, camera, viewport), viewport)),
        );
        expect(Math.max(...reaches)).toBeLessThan(1);
        if (camera.zoom < 18) expect(Math.max(...reaches)).toBeGreaterThan(0.4);
      }),
    );
  });

  test('a single point gets street level, and the whole world gets the whole globe', () => {
    expect(fitBounds(boundsOf([{ lat: 1, lon: 2 }]), PHONE).zoom).toBe(18);
    const world = { west: -180, south: -80, east: 180, north: 80 };
    expect(fitBounds(world, PHONE).zoom).toBe(minZoom(0, PHONE));
  });
});

describe('framing a place', () => {
  const zoomFor = (subject) => framePlace({ lat: 45, lon: 7, ...subject }, LEVEL, PHONE).zoom;
  const boxOf = (deg) => ({ west: 7 - deg, south: 45 - deg, east: 7 + deg, north: 45 + deg });

  test('comes closer from ocean to house', () => {
    const zooms = ['ocean', 'country', 'city', 'street', 'address'].map((kind) =>
      zoomFor({ kind }),
    );
    expect(zooms).toEqual([...new Set(zooms)].sort((a, b) => a - b));
    expect(zoomFor({ kind: 'peak' })).toBeLessThan(zoomFor({ kind: 'street' }));
  });

  test('a small country is shown closer than a large one', () => {
    expect(zoomFor({ kind: 'country', bounds: boxOf(0.015) })).toBeGreaterThan(13);
    expect(zoomFor({ kind: 'country', bounds: boxOf(15) })).toBeLessThan(4);
  });

  test('a city with far islands is still shown as a city, and a peak with its slopes', () => {
    expect(zoomFor({ kind: 'city', bounds: boxOf(10) })).toBe(9);
    expect(zoomFor({ kind: 'peak', bounds: boxOf(0.0001) })).toBe(14);
  });

  test("a link's own zoom is kept", () => {
    expect(zoomFor({ kind: 'city', zoom: 17.5 })).toBe(17.5);
  });

  test('a street keeps the bearing and tilt, and a country turns north up', () => {
    const attitude = { bearingDeg: 80, pitchDeg: 60 };
    expect(framePlace({ lat: 0, lon: 0, kind: 'street' }, attitude, PHONE)).toMatchObject(attitude);
    expect(framePlace({ lat: 0, lon: 0, kind: 'country' }, attitude, PHONE).bearingDeg).toBe(0);
  });
});

describe('revealing a point', () => {
  test('leaves the camera alone when the point is in the clear', () => {
    const camera = cameraAt(10, 10, 15);
    expect(revealPoint(unprojectFlat({ x: 100, y: 300 }, camera, PHONE), camera, PHONE)).toBe(
      camera,
    );
  });

  test('brings it just inside the edge, at any bearing and tilt', () => {
    const viewport = { ...PHONE, padding: { ...NO_INSETS, bottom: 400 } };
    fc.assert(
      fc.property(anyCamera, between(-100, 100), between(200, 580), (any, x, y) => {
        const camera = { ...any, zoom: Math.max(any.zoom, 8) };
        const point = unprojectFlat({ x, y }, camera, viewport);
        const spot = projectFlat(point, revealPoint(point, camera, viewport), viewport);
        expect(spot).toEqual({ x: expect.closeTo(x, 1), y: expect.closeTo(190 - 48, 1) });
      }),
    );
  });
});

describe('the limits', () => {
  test('the least zoom shows the whole globe, and not much more, on any screen', () => {
    fc.assert(
      fc.property(anyCamera, anyViewport, (any, viewport) => {
        const camera = constrain({ ...any, zoom: -20, bearingDeg: 0 }, viewport);
        const { lat, lon } = camera.center;
        const meridian = Array.from({ length: 90 }, (_, deg) => lat - Math.sign(lat || 1) * deg);
        const drawn = meridian.map((lat) =>
          Math.abs(projectOnGlobe({ lat, lon }, camera, viewport).y),
        );
        const { width, height } = freeSize(viewport);
        const share = (2 * Math.max(...drawn.filter(Number.isFinite))) / Math.min(width, height);
        expect(share).toBeCloseTo(0.88, 2);
        expect(camera.pitchDeg).toBe(0);
      }),
    );
  });

  test('a camera out of range is brought into it', () => {
    expect(constrain(cameraAt(90, 190, 30, -90, 80), PHONE)).toEqual(
      cameraAt(89.9, -170, 20, 270, 60),
    );
  });
});
