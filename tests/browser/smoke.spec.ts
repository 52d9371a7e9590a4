import { expect, test } from '@playwright/test';

import { Preview } from './Preview';

let preview: Preview;

test.beforeEach(({ page }) => {
  preview = new Preview(page);
});

test.afterEach(() => {
  expect(preview.consoleErrors).toEqual([]);
});

test('onboarding leads to a green licence that the log keeps', async ({ page }) => {
  await page.goto('/');
  await preview.press('Set up your door', 'Continue', 'Continue');
  await preview.scanSpecimen('Licence, adult');
  await preview.press('Admit', 'Log');

  await expect(page.getByLabel('M. O., Age 27, Checks passed, Admitted')).toBeVisible();
});

test('a chip check shows the decoded JPEG 2000 portrait', async ({ page }) => {
  await page.goto('/?scenario=ready');
  await preview.scanSpecimen('Passport');
  await preview.press('Chip check');
  await preview.waitForText('Original chip');

  const portrait = page.getByAltText('Photo of Lena Dornhaus').last();
  await expect(portrait).toHaveJSProperty('naturalWidth', 207);
});

test('the deny sheet records its reason', async ({ page }) => {
  await page.goto('/?scenario=empty');
  await preview.scanSpecimen('Licence, under age');
  await preview.press('Deny', 'Underage', 'Log');

  await expect(page.getByText('Denied · Underage')).toBeVisible();
});

test('a swipe reveals a button that deletes the row', async ({ page }) => {
  await page.goto('/?scenario=one-guest');
  await preview.press('Log');
  await preview.swipeLogRow(0);
  await page.getByText('Delete').click();

  await expect(page.getByText('No scans tonight.')).toBeVisible();
});

test('Delete all data empties the log', async ({ page }) => {
  await page.goto('/?scenario=ready');
  await preview.press('Log', 'Settings', 'Delete all data');
  await page.getByRole('button', { name: 'Delete all', exact: true }).click();
  await preview.press('OK');
  await page.goBack();

  await expect(page.getByText('No scans tonight.')).toBeVisible();
});
