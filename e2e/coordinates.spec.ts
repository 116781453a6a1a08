import { distanceM } from '@/core/geo/point';

import { cameraAtRest, openAt } from './support/camera';
import { button, expect, MONTEVIDEO, test } from './support/test';

async function goTo(page, text) {
  await button(page, 'Coordinates').click();
  await page.getByRole('textbox', { name: 'Coordinates' }).fill(text);
  await page.keyboard.press('Enter');
}

test('check 4: Valid coordinates fly the map there and open a sheet with an address', async ({
  page,
}) => {
  await openAt(page, MONTEVIDEO, 15);
  await goTo(page, '48.8584, 2.2945');

  await expect(page.getByText('48.858400, 2.294500')).toBeVisible();
  await expect(page.getByText(/Near .*France/).first()).toBeVisible();
  const { center } = await cameraAtRest(page);
  expect(distanceM(center, { lat: 48.8584, lon: 2.2945 })).toBeLessThan(5);
});

test('check 5: Invalid coordinates show an error and the map stays still', async ({ page }) => {
  const before = await openAt(page, MONTEVIDEO, 15);
  await goTo(page, '95, 10');

  await expect(page.getByText('Enter coordinates as lat, lon')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Coordinates' })).toHaveValue('95, 10');
  expect(await cameraAtRest(page)).toEqual(before);
});
