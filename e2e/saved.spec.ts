import { manyPlaces } from '@/services/storage/testing/manyPlaces';

import { openAt } from './support/camera';
import { button, expect, MONTEVIDEO, openTab, test } from './support/test';
import { drag, longPress } from './support/touch';

const EMPTY = 'Nothing saved yet. Long-press the map to save a place.';

const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}\\b`) });

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

async function openSaved(page, records = {}) {
  await page.addInitScript((entries) => {
    if (localStorage.length > 0) return;
    for (const [key, record] of entries) localStorage.setItem(key, JSON.stringify(record));
  }, Object.entries(records));
  await page.goto('/');
  await openTab(page, 'Saved');
}

test('check 1: Fresh install, Saved tab shows the empty state and no items', async ({ page }) => {
  await openSaved(page);
  await expect(page.getByText(EMPTY)).toBeVisible();
  await expect(row(page, 'Delete')).toHaveCount(0);
});

test('check 10: Save a place, swipe to delete it, and undo', async ({ page }) => {
  await openAt(page, MONTEVIDEO, 16);
  await longPress(page, [200, 300]);
  await button(page, 'Save').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Lake view');
  await button(page.getByRole('dialog'), 'Save').click();
  await openTab(page, 'Saved');

  await drag(page, await middleOf(row(page, 'Lake view')), [-130, 0]);
  await expect(page.getByText(EMPTY)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(row(page, 'Lake view')).toBeVisible();

  await page.reload();
  await openTab(page, 'Saved');
  await row(page, 'Lake view').click();
  await expect(page.getByRole('heading', { name: 'Lake view' })).toBeVisible();
});

test('with a mouse, only a long drag to the left deletes', async ({ page }) => {
  await openSaved(page, manyPlaces(2));
  const [x, y] = await middleOf(row(page, 'Place 0'));
  async function dragLeft(lengthPx) {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x - lengthPx, y, { steps: 10 });
    await page.waitForTimeout(300);
    await page.mouse.up();
  }

  await dragLeft(40);
  await expect.poll(() => middleOf(row(page, 'Place 0'))).toEqual([x, y]);
  await dragLeft(140);
  await expect(row(page, 'Place 0')).toHaveCount(0);
  await expect(row(page, 'Place 1')).toBeVisible();
});

test('1,000 places scroll by touch with few rows mounted', async ({ page }) => {
  await openSaved(page, manyPlaces(1000));
  await expect(row(page, 'Place 0')).toBeInViewport();
  await drag(page, [150, 700], [0, -450]);
  await expect(row(page, 'Place 0')).not.toBeInViewport();
  expect(await row(page, 'Delete').count()).toBeLessThan(80);
});

test('an edit shows in a second tab', async ({ page, context }) => {
  await openSaved(page, manyPlaces(1));
  const second = await context.newPage();
  await openSaved(second);
  await button(second, 'Edit Place 0').click();
  await second.getByRole('textbox', { name: 'Note' }).fill('<b>Best</b> at dusk');
  await button(second, 'Save').click();
  await expect(page.getByText('<b>Best</b> at dusk')).toBeVisible();
});
