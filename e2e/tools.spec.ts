import { button, expect, MONTEVIDEO, openTab, test } from './support/test';

test('check 2: Satellite layer, set as the default, persists after a restart', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Tools');
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Satellite' }).click();
  await page.reload();
  await button(page, 'Layers').click();
  await expect(page.getByRole('radio', { name: 'Satellite' })).toBeChecked();
});

test('check 11: Permission denied: a banner says what to do, and goes once allowed', async ({
  page,
  context,
  gps,
}) => {
  const banner = page.getByText('Location access is denied.');
  await page.goto('/');
  await expect(button(page, 'My location')).toBeVisible();
  await expect(banner).toBeHidden();

  await context.grantPermissions([]);
  await button(page, 'My location').click();
  await expect(banner).toBeVisible();
  await button(page, 'Open settings').click();
  await expect(page.getByRole('dialog')).toContainText('allow Location for this site');

  await gps(MONTEVIDEO);
  await expect(banner).toBeHidden();
  await openTab(page, 'Tools');
  await expect(page.getByTestId('GPS accuracy')).toContainText('±5 m');
});

test('check 12: Missing sensors: no compass, while speed and altitude still show', async ({
  page,
  gps,
}) => {
  const [speed, altitude] = [page.getByTestId('Speed'), page.getByTestId('Altitude')];
  await gps({ ...MONTEVIDEO, speedMps: 10, altitudeM: 35 });
  await page.goto('/');
  await openTab(page, 'Tools');
  await expect(page.getByText('Compass not supported')).toBeVisible();
  await expect(speed).toContainText('36 km/h');
  await expect(altitude).toContainText('35 m');

  await button(page, 'Imperial').click();
  await expect(speed).toContainText('22 mph');
  await expect(altitude).toContainText('115 ft');

  await gps(MONTEVIDEO);
  await expect(speed).toContainText('Not available on this device');
  await expect(altitude).toContainText('Not available on this device');
});
