import { act, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { getAnimatedStyle } from 'react-native-reanimated';

import { HOME } from '@/services/api/testing/fakePlacesApi';
import { deviceLocation, expoLocation } from '@/testing/deviceLocation';
import { openTab, press, renderApp, wait } from '@/testing/renderApp';

const MOVING = { ...HOME, speedMps: 10, altitudeM: 35, accuracyM: 8 };

const expectFigure = (label, text) =>
  expect(screen.getByTestId(label)).toHaveTextContent(label + text);

async function openTools() {
  const app = await renderApp();
  await openTab('Tools');
  return app;
}

test('check 12: Missing sensors: no compass, while speed and altitude still show', async () => {
  deviceLocation.hasMagnetometer = false;
  await openTools();
  act(() => deviceLocation.emitFix(MOVING));
  expect(screen.getByText('Compass not supported')).toBeOnTheScreen();
  expectFigure('Speed', '36 km/h');
  expectFigure('Altitude', '35 m');
  expectFigure('GPS accuracy', '±8 m');

  await press('Imperial');
  expectFigure('Speed', '22 mph');
  expectFigure('Altitude', '115 ft');
});

test('a coarse fix hides the speed, and one without altitude says so', async () => {
  await openTools();
  act(() => deviceLocation.emitFix({ ...HOME, speedMps: 10, accuracyM: 80 }));
  expectFigure('Speed', 'Weak signal');
  expectFigure('Altitude', 'Not available');
});

test('the speed is not left standing when fixes stop', async () => {
  await openTools();
  act(() => deviceLocation.emitFix(MOVING));
  deviceLocation.position = null;
  await wait(20_000);
  expectFigure('Speed', 'Weak signal');
});

test('the dial shows both headings and turns the short way through north', async () => {
  await openTools();
  const turnTo = async (magneticDeg, trueDeg) => {
    act(() => deviceLocation.emitHeading(magneticDeg, trueDeg));
    await wait(500);
    return getAnimatedStyle(screen.getByTestId('compass-card', { includeHiddenElements: true }))
      .transform;
  };
  expect(await turnTo(348, 350)).toEqual([{ rotate: '10deg' }]);
  expect(await turnTo(8, 10)).toEqual([{ rotate: '-10deg' }]);
  expectFigure('Magnetic heading', '8°');
  expectFigure('True heading', '10°');
});

test('low accuracy brings the figure-eight hint', async () => {
  await openTools();
  act(() => deviceLocation.emitHeading(90, -1, 0));
  await wait(3000);
  expect(screen.getByText(/figure eight/)).toBeOnTheScreen();
  expectFigure('True heading', 'Not available');
});

test('the sensors run only while Tools is open', async () => {
  const running = () => [
    [...deviceLocation.positionWatches].map(({ options }) => options.accuracy),
    deviceLocation.headingWatches.size,
  ];
  await openTools();
  expect(running()).toEqual([[expoLocation.Accuracy.BestForNavigation], 1]);
  await openTab('Saved');
  expect(running()).toEqual([[], 0]);
});

test('check 11: Permission denied: a banner leads to settings, and goes once allowed', async () => {
  deviceLocation.answer = 'denied';
  await renderApp();
  expect(deviceLocation.promptCount).toBe(0);
  await press('My location');
  expect(screen.getByText('Location access is denied.')).toBeOnTheScreen();

  await openTab('Tools');
  expect(screen.getByText('Allow location to use the compass')).toBeOnTheScreen();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  deviceLocation.grant();
  act(() => deviceLocation.setAppState('active'));
  await wait();
  expect(screen.queryByText('Location access is denied.')).toBeNull();
  expectFigure('GPS accuracy', '±5 m');
});
