import { expect, type Page } from '@playwright/test';

const SPECIMEN_BUTTON = /^Scan specimen/;
const MAX_SPECIMEN_COUNT = 30;

/** Drives the browser preview as a user would. */
export class Preview {
  readonly consoleErrors: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.consoleErrors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') this.consoleErrors.push(message.text());
    });
  }

  /** Presses, in order, the controls whose names start with `names`. */
  async press(...names: string[]) {
    for (const prefix of names) {
      const escapedPrefix = prefix.replace(/[.?$()+]/g, '\\$&').replace(/\s/g, '\\s');
      const name = new RegExp(`^${escapedPrefix}`);
      const [button, radio, tab, toggle] = (['button', 'radio', 'tab', 'switch'] as const).map(
        (role) => this.page.getByRole(role, { name }),
      );
      await button.or(radio).or(tab).or(toggle).first().click();
    }
  }

  async waitForText(text: string | RegExp) {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  async selectSpecimen(label: string) {
    const card = this.page.getByRole('button', { name: SPECIMEN_BUTTON });
    for (let index = 0; index < MAX_SPECIMEN_COUNT; index += 1) {
      if ((await card.getAttribute('aria-label')) === `Scan specimen: ${label}`) return;
      await this.press('Next specimen');
    }
    throw new Error(`No specimen has the label ${label}`);
  }

  async scanSpecimen(label: string) {
    await this.selectSpecimen(label);
    await this.press('Scan specimen');
    await this.page.waitForURL(/result|manual-check|paywall/);
  }

  async swipeLogRow(rowIndex: number) {
    const rows = this.page.getByTestId('log-list').getByRole('button');
    const { y, height } = await rows.nth(rowIndex).boundingBox();
    await this.page.mouse.move(300, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(150, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
  }
}
