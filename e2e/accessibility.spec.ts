import AxeBuilder from '@axe-core/playwright';

import { openAt } from './support/camera';
import { drawer, resultRow, searchField, travelMode } from './support/places';
import { button, expect, MONTEVIDEO, openTab, test } from './support/test';

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

const CORDON = { lat: -34.903, lon: -56.175 };
const TARGET_PX = 44;
const CONTROLS = 'a, button, input, textarea, [role=button], [role=radio], [role=tab], [role=link]';

/** No serious or critical axe finding, and no control too small for a thumb. */
async function audit(page, state) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, state).toEqual([]);

  const tooSmall = await page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls, least) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map((it) => `${it.ariaLabel ?? it.textContent}: ${it.offsetWidth}×${it.offsetHeight}`),
      TARGET_PX,
    );
  expect.soft(tooSmall, state).toEqual([]);
}

/** Reaches a control with the Tab key alone, and sees that it shows the focus. */
async function tabTo(page, control, key = 'Tab') {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 30; presses++) {
    if (await control.evaluate((it) => it === document.activeElement)) break;
    await page.keyboard.press(key);
  }
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS('outline-style', 'none');
}

test('the map, search and the plain tabs are accessible with location denied', async ({ page }) => {
  await page.goto('/');
  await button(page, 'My location').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  await expect(button(page, 'Explore Astana')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Zoom in')).toBeVisible();
  await audit(page, 'globe');

  await button(page, 'Coordinates').click();
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('95, 10');
  await page.keyboard.press('Enter');
  await audit(page, 'coordinates');
  await button(page, 'Cancel').click();

  await openTab(page, 'Search');
  await audit(page, 'empty search');
  await button(page, 'Pharmacies').click();
  await expect(resultRow(page, 'Route to')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Pharmacies')).toBeInViewport({ ratio: 1 });
  await audit(page, 'nearby results');
  await button(page, 'Show on map').click();
  await expect(drawer(page, 'Nearby places')).toContainText('nearest first');
  await audit(page, 'nearby pins');

  await openTab(page, 'Tools');
  await audit(page, 'tools');
  await button(page, 'Imperial').click();
  await expect(button(page, 'Imperial, selected')).toBeVisible();
  await button(page, 'Settings').click();
  await audit(page, 'settings');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('heading', { name: 'Tools' })).toBeVisible();
  await openTab(page, 'Saved');
  await audit(page, 'nothing saved');
});

test('a place and a trip are accessible from search to arrival', async ({ page, gps }) => {
  await gps(CORDON);
  await openAt(page, MONTEVIDEO, 16);
  await openTab(page, 'Search');
  await searchField(page).fill('teatro solis');
  await expect(resultRow(page, 'Teatro Solís')).toBeVisible();
  await audit(page, 'suggestions');
  await resultRow(page, 'Teatro Solís').click();
  await expect(button(page, 'Route here')).toBeInViewport();
  await audit(page, 'place');
  await button(page, 'Save').click();
  await audit(page, 'save dialog');
  await button(page.getByRole('dialog'), 'Save').click();

  await button(page, 'Route here').click();
  await expect(button(page, 'Start')).toBeInViewport();
  await audit(page, 'route choices');
  await button(page, 'Steps').click();
  await expect(drawer(page, 'Steps')).toBeVisible();
  await audit(page, 'steps');
  await button(page, 'Preview').click();
  await button(page, 'Pause').click();
  await audit(page, 'follow mode');
  await page.getByRole('radio', { name: '16× speed' }).click();
  await expect(button(page, 'Done')).toBeInViewport({ timeout: 60_000 });
  await audit(page, 'arrival');

  await openTab(page, 'Saved');
  await audit(page, 'saved places');
  await resultRow(page, 'Edit').click();
  await audit(page, 'edit dialog');
});

test('a trip is planned by keyboard alone, and Escape closes one thing at a time', async ({
  page,
  gps,
}) => {
  const { keyboard } = page;
  await gps(CORDON);
  await openAt(page, MONTEVIDEO, 16);
  await tabTo(page, button(page, 'Search places or addresses'));
  await keyboard.press('Enter');
  await expect(searchField(page)).toBeFocused();
  await keyboard.type('teatro solis');
  await tabTo(page, resultRow(page, 'Teatro Solís'));
  await keyboard.press('Enter');
  await expect(drawer(page, 'Place')).toBeFocused();

  await tabTo(page, button(page, 'Save'));
  await keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();

  await tabTo(page, button(page, 'Route here'), 'Shift+Tab');
  await keyboard.press('Enter');
  const walk = travelMode(page, 'Walk');
  await tabTo(page, walk);
  await keyboard.press('Space');
  await expect(walk).toHaveAccessibleName('Walk, selected');

  await tabTo(page, button(page, 'Steps'));
  await keyboard.press('Enter');
  await expect(drawer(page, 'Steps')).toBeFocused();
  await keyboard.press('Escape');
  await tabTo(page, button(page, 'Start'));
  await keyboard.press('Enter');
  await expect(drawer(page, 'Next turn')).toBeVisible();
  await keyboard.press('Escape');
  await expect(button(page, 'Keep going')).toBeVisible();
});
