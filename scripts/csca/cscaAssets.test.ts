import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { decodeCertificate } from '@/chip/passive/certificate';
import { FIXTURE_CSCA_SET } from '@dev/chip/chipFixture';

import { mergeCscaAssets } from './cscaAssets';

let directory;

function mergeCountries(date, countries) {
  const certificates = countries
    .flatMap((country) => FIXTURE_CSCA_SET[country])
    .map(decodeCertificate);
  return mergeCscaAssets(directory, { date, certificates });
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'csca-'));
  mergeCountries('2026-01-01', ['DE', 'FR']);
});

afterEach(() => rmSync(directory, { recursive: true }));

test('a merge keeps existing certificates and adds each new one once', () => {
  expect(mergeCountries('2026-12-03', ['FR', 'US'])).toEqual({
    date: '2026-12-03',
    countryCount: 3,
    certificateCount: 3,
  });
});

test('an older list does not lower the date', () => {
  expect(mergeCountries('2025-01-01', ['US']).date).toBe('2026-01-01');
});
