import { act, fireEvent, render, screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { ServicesContext } from '@/contexts/ServicesContext';
import { METRES_PER_DEGREE } from '@/core/geo/point';
import { encodePolyline } from '@/core/geo/polyline';
import { createScene } from '@/services/scene';
import { lines } from '@/style/mapScene';

import { GoogleScene } from './GoogleScene';

const NORTHWARD = range(5000).map((index) => ({ lat: index / 10_000, lon: 0 }));
const ROUTE = { id: 'chosen', polyline: encodePolyline(NORTHWARD), chosen: true };

beforeEach(() => jest.useFakeTimers());

function renderScene() {
  const scene = createScene();
  render(
    <ServicesContext value={{ scene }}>
      <GoogleScene />
    </ServicesContext>,
  );
  const draw = (parts, waitMs = 600) => {
    act(() => scene.draw(parts));
    act(() => jest.advanceTimersByTime(waitMs));
  };
  return { scene, draw };
}

const polylines = () => screen.queryAllByTestId('google-polyline');
const markers = () => screen.queryAllByTestId('google-marker');
const pointsIn = (color) =>
  polylines().flatMap(({ props }) => (props.strokeColor === color ? props.coordinates : []));

test('the line is grey up to the traveller, and a fix resends only a short piece', () => {
  const { draw } = renderScene();
  draw({ routes: [ROUTE], travelledM: 10_000 });
  const before = new Set(polylines().map(({ props }) => props.coordinates));
  draw({ travelledM: 10_020 });

  const resent = new Set(
    polylines()
      .map(({ props }) => props.coordinates)
      .filter((points) => !before.has(points)),
  );
  expect([...resent].flat().length).toBeLessThan(100);
  expect(pointsIn(lines.travelled.fill).at(-1).latitude).toBeCloseTo(10_020 / METRES_PER_DEGREE, 6);
  expect(pointsIn(lines.chosen.fill)[0].latitude).toBeCloseTo(10_020 / METRES_PER_DEGREE, 6);
  expect(pointsIn(lines.chosen.fill).at(-1).latitude).toBeCloseTo(0.4999, 6);

  draw({ routes: [] });
  expect(polylines()).toEqual([]);
});

test('taps on lines, pins and labels are reported', () => {
  const { scene, draw } = renderScene();
  const taps = [];
  scene.onTap((tap) => taps.push(tap));
  draw({
    routes: [{ ...ROUTE, id: 'other', chosen: false }],
    pins: [{ id: 'end', lat: 1, lon: 0, shape: 'pin', color: 'red', name: 'End' }],
    labels: [{ id: 'time', lat: 0, lon: 0, text: '8 min', strong: false }],
  });
  for (const element of [polylines()[0], ...markers()]) fireEvent.press(element);
  expect(taps).toEqual([
    { type: 'route', id: 'other' },
    { type: 'pin', id: 'end' },
    { type: 'label', id: 'time' },
  ]);
  expect(markers()[1].props.tracksViewChanges).toBe(false);
});

test('the traveller replaces the dot, and glides and turns the short way', () => {
  const { draw } = renderScene();
  draw({ dot: { lat: 0, lon: 0, accuracyM: 20, headingDeg: 90 } });
  expect(screen.getByTestId('google-circle').props.radius).toBe(20);
  expect(markers()[0].props.rotation).toBe(90);

  const traveller = { lat: 0, lon: 0, bearingDeg: 350, glideMs: 1000, estimated: false };
  draw({ traveller });
  draw({ traveller: { ...traveller, lat: 1, bearingDeg: 30 } }, 500);
  expect(screen.queryByTestId('google-circle')).toBeNull();
  expect(markers()[0].props.coordinate.latitude).toBeCloseTo(0.5, 1);
  expect(markers()[0].props.rotation).toBeCloseTo(10, -0.5);
  draw({});
  expect(markers()[0].props.coordinate.latitude).toBe(1);
});
