/** Exports the iOS and Android production bundles and fails when one holds development code. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = 'build/bundles';
// Source maps name each file by its path from the repository root.
const ENTRY_POINT = '/index.ts';
const DEVELOPMENT_SOURCE = /^\/(dev|tests)\//;

const bundleSchema = v.object({ bundle: v.string() });
const metadataSchema = v.object({
  fileMetadata: v.object(v.entriesFromList(PLATFORMS, bundleSchema)),
});
const sourceMapSchema = v.object({ sources: v.array(v.string()) });

function exportBundles(): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformOptions, '--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
    { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' } },
  );
}

function readExportedJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = v.parse(sourceMapSchema, readExportedJson(`${bundlePath}.map`));
  // With another path format, DEVELOPMENT_SOURCE would match nothing and the check would pass.
  if (!sources.includes(ENTRY_POINT)) {
    throw new Error(`The ${platform} source map must list ${ENTRY_POINT}`);
  }

  const megabytes = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} source files`);

  for (const source of sources.filter((candidate) => DEVELOPMENT_SOURCE.test(candidate))) {
    console.error(`The ${platform} bundle contains ${source}`);
    process.exitCode = 1;
  }
}

exportBundles();
const { fileMetadata } = v.parse(metadataSchema, readExportedJson('metadata.json'));
for (const platform of PLATFORMS) checkBundle(platform, fileMetadata[platform].bundle);
