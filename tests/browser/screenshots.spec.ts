import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { getMessages } from '@/lang/catalog';

import { listDoorStates } from './doorStates';
import { findLayoutProblems } from './layoutAudit';
import { listManagerStates } from './managerStates';
import { Preview } from './Preview';
import { performStep } from './screenState';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const START_TIME = '2027-01-09T00:42:00-05:00';
const RESIZE_SETTLE_MS = 600;
const SCHEME_SETTLE_MS = 150;

const SMALL = { width: 360, height: 640 };
const ALL_SIZES = [{ width: 390, height: 844 }, SMALL, { width: 430, height: 932 }];
const VARIANTS = [
  { name: 'en', language: 'en', query: '', sizes: ALL_SIZES },
  { name: 'fr', language: 'fr', query: ',french', sizes: ALL_SIZES },
  { name: 'large-text', language: 'en', query: '&fontScale=2', sizes: [SMALL] },
] as const;

test.use({ reducedMotion: 'reduce' });

for (const variant of VARIANTS) {
  const text = getMessages(variant.language);
  const states = { ...listDoorStates(text), ...listManagerStates(text) };

  for (const [stateName, [scenario, ...steps]] of Object.entries(states)) {
    test(`${variant.name}: ${stateName}`, async ({ page }) => {
      const preview = new Preview(page);
      await page.setViewportSize(variant.sizes[0]);
      await page.clock.install({ time: START_TIME });
      await page.goto(`/?scenario=${scenario}${variant.query}`);
      await page.getByRole('button').first().waitFor();
      for (const step of steps) await performStep(preview, step);

      for (const size of variant.sizes) {
        await page.setViewportSize(size);
        await page.waitForTimeout(RESIZE_SETTLE_MS);
        await captureSchemes(page, `${variant.name}-${size.width}x${size.height}`, stateName);
      }
      if (scenario !== 'render-error') expect(preview.consoleErrors).toEqual([]);
    });
  }
}

async function captureSchemes(page: Page, directoryPrefix: string, stateName: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    const directory = `${directoryPrefix}-${colorScheme}`;
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SCHEME_SETTLE_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, directory, `${stateName}.png`),
    });
    expect.soft(await page.evaluate(findLayoutProblems), directory).toEqual([]);
  }
}
