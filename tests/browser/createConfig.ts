import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = BROWSER_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error(`PATH must contain one of ${BROWSER_NAMES.join(', ')}`);
  return executablePath;
}

export function createConfig(specFile: string, port: number, serverCommand: string) {
  return defineConfig({
    testMatch: specFile,
    tsconfig: '../../tsconfig.json',
    outputDir: '../../build/playwright',
    fullyParallel: true,
    reporter: 'dot',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
      baseURL: `http://localhost:${port}`,
      actionTimeout: 30_000,
      colorScheme: 'dark',
      locale: 'en-US',
      timezoneId: 'America/New_York',
      viewport: { width: 390, height: 844 },
      launchOptions: { executablePath: findChromium() },
    },
    webServer: {
      command: `${serverCommand} --port ${port}`,
      cwd: '../..',
      env: { EXPO_UNSTABLE_HEADLESS: '1', EXPO_OFFLINE: '1' },
      port,
      timeout: 600_000,
    },
  });
}
