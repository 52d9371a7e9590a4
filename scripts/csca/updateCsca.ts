/** Merges a verified BSI master list, or the npm certificate set, into the bundled assets. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { mergeCscaAssets } from './cscaAssets';
import { GERMAN_CSCA_KEY_FINGERPRINT, readMasterList } from './masterList';
import { readNpmArchive } from './npmArchive';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets/csca');

function updateCsca(inputPath: string | undefined): void {
  if (!inputPath) throw new Error('usage: npm run update-csca -- FILE.ml | ARCHIVE.tgz');
  const list = inputPath.endsWith('.tgz')
    ? readNpmArchive(inputPath)
    : readMasterList(readFileSync(inputPath), GERMAN_CSCA_KEY_FINGERPRINT);
  const { date, countryCount, certificateCount } = mergeCscaAssets(ASSET_DIRECTORY, list);
  console.log(`${certificateCount} certificates of ${countryCount} countries, dated ${date}`);
}

try {
  updateCsca(process.argv[2]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
