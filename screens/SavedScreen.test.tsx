import { act, fireEvent, screen } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createFakePlacesApi, HOME } from '@/services/api/testing/fakePlacesApi';
import { keyOf } from '@/services/storage/disk';
import { breakDisk, diskContents, fillDisk, mendDisk } from '@/services/storage/testing/disk';
import { manyPlaces } from '@/services/storage/testing/manyPlaces';
import version1 from '@/services/storage/testing/version1.json';
import { openTab, press, renderApp, wait } from '@/testing/renderApp';

const EMPTY = 'Nothing saved yet. Long-press the map to save a place.';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const listed = () =>
  screen
    .queryAllByLabelText(/^Delete /)
    .map(({ props }) => props.accessibilityLabel.replace('Delete ', ''));

async function openSaved(records = {}, options = undefined) {
  await fillDisk(records);
  const app = await renderApp(options);
  await openTab('Saved');
  return app;
}

async function restart() {
  screen.unmount();
  await openSaved();
}

async function beginSaving() {
  const { services } = await renderApp();
  act(() => services.scene.reportTap({ type: 'longPress', point: HOME }));
  await wait(1000);
  await press('Save');
}

/** The dialog's Save, not the sheet's beneath it. */
async function submit() {
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await wait();
}

test('check 1: Fresh install, Saved tab shows the empty state and no items', async () => {
  await openSaved();
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
  expect(listed()).toEqual([]);
});

test('check 10: Save a place, swipe to delete it, and undo', async () => {
  await beginSaving();
  type('Name', 'Lake view');
  await submit();
  await openTab('Saved');
  expect(listed()).toEqual(['Lake view']);

  // The gesture itself runs in the browser test.
  act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableWillOpen('left'));
  await wait(4900);
  expect(listed()).toEqual([]);

  await press('Undo');
  expect(listed()).toEqual(['Lake view']);
  await restart();
  expect(listed()).toEqual(['Lake view']);
});

test('each of several deletions has its own 5 s, after which it is permanent', async () => {
  await openSaved(manyPlaces(3));
  await press('Delete Place 0');
  await wait(3000);
  await press('Delete Place 1');
  expect(screen.getAllByRole('button', { name: 'Undo' })).toHaveLength(2);

  await wait(2000);
  await press('Undo');
  await restart();
  expect(listed()).toEqual(['Place 1', 'Place 2']);
});

test('a failed delete keeps the row, and a failed undo waits for another try', async () => {
  await openSaved(manyPlaces(1));
  breakDisk();
  await press('Delete Place 0');
  expect(screen.getByText("Couldn't delete “Place 0”")).toBeOnTheScreen();

  mendDisk();
  await press('Delete Place 0');
  breakDisk();
  await press('Undo');
  mendDisk();
  await wait(60_000);
  await press('Retry');
  expect(listed()).toEqual(['Place 0']);
});

test('a place is renamed, given a note and a colour, within the limits', async () => {
  await openSaved(manyPlaces(1));
  await press('Edit Place 0');
  type('Name', ' ');
  type('Note', 'x'.repeat(501));
  await press('Save');
  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(screen.getByText('Use 500 characters or fewer')).toBeOnTheScreen();
  type('Name', 'x'.repeat(61));
  expect(screen.getByText('Use 60 characters or fewer')).toBeOnTheScreen();

  type('Name', 'Harbour');
  type('Note', 'Best at dusk');
  await press('Green', 'radio');
  await press('Save');
  expect(screen.getByText('Best at dusk')).toBeOnTheScreen();
  expect(JSON.parse(diskContents()[keyOf('place:p0')])).toMatchObject({
    name: 'Harbour',
    note: 'Best at dusk',
    colour: 'green',
  });
});

test('a typed name survives a failed write and a slip on Cancel, and is saved once', async () => {
  await beginSaving();
  type('Name', 'Lake view');
  breakDisk();
  await submit();
  expect(screen.getByText(/^Couldn't save\./)).toBeOnTheScreen();

  await press('Cancel');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lake view');

  mendDisk();
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await submit();
  await openTab('Saved');
  expect(listed()).toEqual(['Lake view']);
});

test('offline, a place opens on the map and a trip shows its stored line', async () => {
  const records = Object.entries(version1).filter(([key]) => /:(place|trip):/.test(key));
  const api = createFakePlacesApi({ fail: true });
  const { services } = await openSaved(Object.fromEntries(records), { api });
  const scene = services.scene.store.getState;

  await press(/^Lake view/);
  expect(scene().pins).toContainEqual(expect.objectContaining({ shape: 'pin', lat: 46.4531 }));

  await openTab('Saved');
  await press('Trips');
  await press(/^To the museum/);
  await wait(1000);
  expect(scene().routes).toMatchObject([{ polyline: records.at(-1)[1].polyline }]);
});

test('of 1,000 places only a few rows are mounted, and a damaged one is reported', async () => {
  await openSaved({ ...manyPlaces(1000), [keyOf('place:cut')]: '{"id":' });
  await wait(1000);
  expect(listed()[0]).toBe('Place 0');
  expect(listed().length).toBeLessThan(60);
  expect(screen.getByText(/^1 saved item can't be read/)).toBeOnTheScreen();
});
