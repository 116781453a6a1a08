/** Searching and planning, as a user does them. */
import { button, expect, openTab } from './test';

export const searchField = (page) =>
  page.getByRole('textbox', { name: 'Search places or addresses' });

export const drawer = (page, name) => page.getByRole('region', { name, exact: true });

export const travelMode = (page, name) =>
  page.getByRole('group', { name: 'Travel mode' }).getByRole('button', { name });

/** The first row whose name starts with `name`. */
export const resultRow = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) }).first();

/** Opens a place's sheet on the map through the Search tab. */
export async function searchFor(page, text, name = text) {
  await openTab(page, 'Search');
  await searchField(page).fill(text);
  await resultRow(page, name).click();
  await expect(drawer(page, 'Place').getByRole('heading')).toContainText(name);
}

/** `end` is "Origin" or "Destination"; `place` is a name or `{ lat, lon }`. */
async function chooseEnd(page, end, place) {
  await resultRow(page, `${end}:`).click();
  const named = typeof place === 'string';
  await page
    .getByRole('textbox', { name: /^Choose a/ })
    .fill(named ? place : `${place.lat}, ${place.lon}`);
  await resultRow(page, named ? place : 'Go to').click();
}

/** Leaves the Route tab showing its choices. Without `from`, the trip starts from My location. */
export async function planRoute(page, { from, to, mode = 'Drive' }) {
  await openTab(page, 'Route');
  await travelMode(page, mode).click();
  if (from) await chooseEnd(page, 'Origin', from);
  await chooseEnd(page, 'Destination', to);
  await expect(button(page, 'Start')).toBeVisible();
}
