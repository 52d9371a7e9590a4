import type { Preview } from './Preview';

/** A string presses the control of that name. */
type Step =
  | string
  | { scan: string }
  | { waitFor: string | RegExp }
  | { type: string }
  | { pressRadio: number }
  | { swipeRow: number }
  | { skipSeconds: number }
  | { scrollToEnd: true };

/** A state that `npm run screenshots` captures: its scenario, then the steps that reach it. */
export type ScreenState = [scenario: string, ...steps: Step[]];

const SETTLE_MS = 500;

export async function performStep(preview: Preview, step: Step) {
  const { page } = preview;
  if (typeof step === 'string') return preview.press(step);
  if ('scan' in step) return preview.scanSpecimen(step.scan);
  if ('waitFor' in step) return preview.waitForText(step.waitFor);
  if ('type' in step) return page.getByRole('textbox').first().fill(step.type);
  if ('skipSeconds' in step) return page.clock.fastForward(step.skipSeconds * 1000);

  // The remaining steps act by position, so the screen must have arrived.
  await page.waitForTimeout(SETTLE_MS);
  if ('pressRadio' in step) return page.getByRole('radio').nth(step.pressRadio).click();
  if ('swipeRow' in step) return preview.swipeLogRow(step.swipeRow);
  await page.mouse.move(180, 400);
  return page.mouse.wheel(0, 10_000);
}
