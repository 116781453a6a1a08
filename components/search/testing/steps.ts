/** What a user does to search and to plan, for tests that render the whole app. */
import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, press, wait } from '@/testing/renderApp';

export const SEARCH_FIELD = 'Search places or addresses';

/** Lets a chain of answers that take no time reach the screen. */
export async function settle() {
  for (let round = 0; round < 4; round++) await wait(1);
}

export const type = (text, field = SEARCH_FIELD) =>
  fireEvent.changeText(screen.getByPlaceholderText(field), text);

export async function typeAndPause(text, field = SEARCH_FIELD) {
  type(text, field);
  await wait(300);
  await settle();
}

export async function submit(field = SEARCH_FIELD) {
  fireEvent(screen.getByPlaceholderText(field), 'submitEditing');
  await settle();
}

export async function tap(name, role = 'button') {
  await press(name, role);
  await settle();
}

export async function tapMap({ scene }, mapTap) {
  act(() => scene.reportTap(mapTap));
  await settle();
}

export async function openMuseum() {
  await openTab('Search');
  await typeAndPause('museum');
  await tap(/^City Museum/);
}

export async function routeToMuseum() {
  await openMuseum();
  await tap('Route here');
}
