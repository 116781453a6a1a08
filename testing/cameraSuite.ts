/**
 * What the camera must do on any engine. It runs against the built-in map in Chromium
 * (e2e/camera.spec.ts) and against Google's under Jest (components/map/google/GoogleMap.test.tsx).
 * Each gives a driver with the methods used here. Offsets are `[x, y]` from the camera's centre.
 */
import { turnDeg } from '../core/geo/angles';
import { distanceM, movePoint } from '../core/geo/point';

const CITY = { lat: -34.9065, lon: -56.1998 };
const gapPx = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);

/** `test(name, async (driver) => ...)` declares a test. */
export function cameraSuite(test, expect) {
  function expectBetween(value, low, high) {
    expect(value).toBeGreaterThanOrEqual(low);
    expect(value).toBeLessThanOrEqual(high);
  }

  test('check 3: 3D tilts and shows buildings; a twist turns the compass; a tap restores north', async (app) => {
    await app.open(CITY, 17);
    expect(await app.showsBuildings()).toBe(false);
    await app.press('3D');
    expect((await app.rest()).pitchDeg).toBeCloseTo(60);
    expect(await app.showsBuildings()).toBe(true);

    await app.twoFingers({ twistDeg: 90 });
    const { bearingDeg } = await app.rest();
    expectBetween(bearingDeg, 265, 310);
    expect(await app.needleDeg()).toBe(-Math.round(bearingDeg));

    await app.press('Reset north');
    expect(await app.rest()).toMatchObject({ bearingDeg: 0, pitchDeg: expect.closeTo(60) });
    expect(await app.needleDeg()).toBeCloseTo(0);
  });

  test('a drag carries the ground with it, the readout follows, and a fling coasts', async (app) => {
    await app.open(CITY, 16);
    await app.drag([-90, 120]);
    const { center } = await app.rest();
    expect(gapPx(await app.offsetOf(CITY), [-90, 120])).toBeLessThan(12);
    expect(await app.readout()).toBe(`${center.lat.toFixed(4)}, ${center.lon.toFixed(4)}`);

    await app.fling([0, -120]);
    await app.rest();
    expect((await app.offsetOf(center))[1]).toBeLessThan(-135);
  });

  test('a pinch zooms about the fingers, and a slight twist does not turn the map', async (app) => {
    await app.open(CITY, 15);
    const held = await app.placeAt([-20, 120]);
    await app.twoFingers({ scale: 2, twistDeg: 3, at: [-20, 120] });
    const { zoom, bearingDeg } = await app.rest();
    expectBetween(zoom, 15.8, 16.05);
    expect(bearingDeg).toBe(0);
    expect(gapPx(await app.offsetOf(held), [-20, 120])).toBeLessThan(8);
  });

  test('a twist that ends near north snaps to it', async (app) => {
    await app.open(CITY, 15, 80);
    await app.turnByHandTo(4);
    expect((await app.rest()).bearingDeg).toBeCloseTo(0);
  });

  test('two fingers tilt; a double tap zooms in, a two-finger tap out, and tap-and-drag both ways', async (app) => {
    await app.open(CITY, 16);
    await app.doubleTap();
    expect((await app.rest()).zoom).toBeCloseTo(17);
    await app.twoFingerTap();
    expect((await app.rest()).zoom).toBeCloseTo(16);
    await app.tapAndDrag(128);
    expectBetween((await app.rest()).zoom, 16.7, 17.1);
    await app.twoFingers({ dy: -80 });
    expectBetween((await app.rest()).pitchDeg, 30, 45);
  });

  test('quick taps on a zoom button add up, holding repeats, and it stops at the limit', async (app) => {
    await app.open(CITY, 11);
    await app.press('Zoom in', 3);
    expect((await app.rest()).zoom).toBeCloseTo(14);
    await app.press('Zoom out', 2);
    expect((await app.rest()).zoom).toBeCloseTo(12);
    await app.holdUntilDisabled('Zoom in');
    expect((await app.rest()).zoom).toBeCloseTo(20);
    await app.press('Zoom out');
    expect((await app.rest()).zoom).toBeCloseTo(19);
    expect(await app.isDisabled('Zoom in')).toBe(false);
    expect(gapPx(await app.offsetOf(CITY), [0, 0])).toBeLessThan(1);
  });

  test('3D survives zooming out and in, by button and by pinch', async (app) => {
    await app.open(CITY, 16);
    await app.press('3D');
    await app.press('Zoom out', 10);
    expect((await app.rest()).pitchDeg).toBeLessThan(31);
    await app.press('Zoom in', 2);
    await app.rest();
    for (let pinch = 0; pinch < 5; pinch++) {
      await app.twoFingers({ scale: 3 });
      await app.rest();
    }
    expect((await app.rest()).pitchDeg).toBeCloseTo(60);
  });

  test('a far flight arcs, takes the date line, and lands on its place above the sheet', async (app) => {
    const samoa = { lat: -13.8333, lon: -171.7667 };
    await app.open({ lat: -18.1416, lon: 178.4419 }, 14);
    const frames = await app.record(() => app.goTo(samoa));
    expect(Math.min(...frames.map(({ zoom }) => zoom))).toBeLessThan(11);
    expect(Math.min(...frames.map(({ center }) => Math.abs(center.lon)))).toBeGreaterThan(171);
    expect(Math.abs((await app.rest()).zoom - 17)).toBeLessThan(0.01);
    expect(gapPx(await app.offsetOf(samoa), [0, 0])).toBeLessThan(1);
    expect(await app.isCentredAboveSheet()).toBe(true);
  });

  test('a touch ends a flight at once', async (app) => {
    const astana = { lat: 51.1282, lon: 71.4304 };
    await app.open(CITY, 17);
    const touched = await app.touchInFlight(() => app.goTo(astana));
    const { zoom, center } = await app.rest();
    expect(distanceM(center, astana)).toBeGreaterThan(100_000);
    expect(zoom).toBeCloseTo(touched.zoom);
  });

  test('with reduced motion, a flight is a cut', async (app) => {
    await app.reduceMotion();
    await app.open(CITY, 14);
    const frames = await app.record(() => app.goTo({ lat: 51.1282, lon: 71.4304 }));
    const onTheWay = frames.filter(({ center }) => center.lon > -56 && center.lon < 71);
    expect([onTheWay, (await app.rest()).zoom]).toEqual([[], expect.closeTo(17)]);
  });

  test('my location centres at the chosen zoom, then follows, until a drag', async (app) => {
    const walk = (metres) => movePoint(CITY, 90, metres);
    const isCentredOn = async (place) => {
      await app.rest();
      return gapPx(await app.offsetOf(place), [0, 0]) < 1;
    };
    await app.gps(CITY);
    await app.open(walk(-3000), 12);
    await app.press('My location');
    expect([await isCentredOn(CITY), (await app.rest()).zoom]).toEqual([true, expect.closeTo(12)]);

    await app.press('My location');
    await app.gps(walk(300));
    expect(await isCentredOn(walk(300))).toBe(true);

    await app.twoFingers({ scale: 2, at: [0, 100] });
    const { zoom } = await app.rest();
    await app.gps(walk(600));
    expect([await isCentredOn(walk(600)), (await app.rest()).zoom]).toEqual([
      true,
      expect.closeTo(zoom),
    ]);
    expect(zoom).toBeGreaterThan(12.7);

    await app.drag([0, 100]);
    const left = await app.rest();
    await app.gps(walk(900));
    expect(await app.rest()).toEqual(left);
  });

  test('following with heading turns with the course, and holds still at a standstill', async (app) => {
    await app.gps(CITY);
    await app.open(CITY, 6);
    for (let taps = 0; taps < 3; taps++) {
      await app.press('My location');
      expect((await app.rest()).zoom).toBeCloseTo(16);
    }
    await app.gps({ ...CITY, speedMps: 10, courseDeg: 90 });
    expect((await app.rest()).bearingDeg).toBeCloseTo(90);
    for (const courseDeg of [210, 15, 300]) await app.gps({ ...CITY, speedMps: 0.1, courseDeg });
    expect((await app.rest()).bearingDeg).toBeCloseTo(90);

    await app.press('My location');
    expect(turnDeg((await app.rest()).bearingDeg, 0)).toBeCloseTo(0);
  });

  test('the app reopens where it was left, with 3D and traffic as they were', async (app) => {
    await app.open(CITY, 17, 40);
    await app.press('3D');
    await app.press('Traffic');
    await app.rest();
    await app.drag([50, 50]);
    const left = await app.rest();
    await app.restart();
    expect(await app.rest()).toMatchObject({
      zoom: expect.closeTo(left.zoom),
      bearingDeg: expect.closeTo(40),
      pitchDeg: expect.closeTo(60),
    });
    expect(gapPx(await app.offsetOf(left.center), [0, 0])).toBeLessThan(1);
    expect([await app.isOn('3D'), await app.isOn('Traffic')]).toEqual([true, true]);
  });
}
