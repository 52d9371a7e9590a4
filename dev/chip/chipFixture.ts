/** Runs whole chip checks against the simulated chip, for tests. */
import { rngChacha8 } from '@noble/ciphers/chacha.js';

import type { GetRandomBytes } from '@/chip/bytes';
import type { ChipData } from '@/chip/chipData';
import { readChip } from '@/chip/readChip';
import type { ChipProgress, ChipReport } from '@/chip/report';
import type { Transceive } from '@/chip/transport';
import { verifyChipData } from '@/chip/verifyChipData';
import { parseMrz } from '@/documents/mrz/parseMrz';

import { buildMrzLines } from '../specimens/mrzLines';
import type { ChipOptions } from './chipOptions';
import { createChip } from './createChip';
import { createDevCscaSet } from './devCsca';
import { buildChipOptions, type ChipProfile } from './simulatedChip';

export const HOLDER = {
  kind: 'td3',
  issuer: 'DEU',
  givenName: 'ERIKA MARIA',
  surname: 'BERG',
  dob: '1990-04-12',
  expiry: '2031-05-20',
  docNumber: 'C01X00T47',
  sex: 'F',
} as const;

export const FIXTURE_CSCA_SET = createDevCscaSet();

const PASSWORD = 'C01X00T47890041263105205';
const TODAY = '2027-01-08';

export function createSeededRandom(seed: number): GetRandomBytes {
  const generator = rngChacha8(new Uint8Array(32).fill(seed));
  return (byteCount) => generator.randomBytes(byteCount);
}

/** The chip holds the passport of `HOLDER`, with random bytes in place of a portrait. */
export function createFixtureChip(
  profile: ChipProfile,
  overrides: Partial<ChipOptions> = {},
): Transceive {
  const getRandomBytes = createSeededRandom(1);
  const content = { mrzLines: buildMrzLines(HOLDER), portrait: getRandomBytes(700) };
  return createChip({ ...buildChipOptions({ ...content, profile, getRandomBytes }), ...overrides });
}

export function readFixtureChip(
  transceive: Transceive,
  onProgress: (progress: ChipProgress) => void = () => undefined,
): Promise<ChipData> {
  return readChip({
    transceive,
    password: PASSWORD,
    getRandomBytes: createSeededRandom(2),
    onProgress,
  });
}

export function verifyFixtureData(
  chipData: ChipData,
  scannedLines = buildMrzLines(HOLDER),
): ChipReport {
  const scannedDocument = parseMrz(scannedLines.join(''), TODAY);
  if (!scannedDocument) throw new Error('scannedLines must be an MRZ');
  return verifyChipData({ chipData, scannedDocument, cscaSet: FIXTURE_CSCA_SET, today: TODAY });
}

export async function checkFixtureChip(
  profile: ChipProfile,
  overrides?: Partial<ChipOptions>,
): Promise<ChipReport> {
  return verifyFixtureData(await readFixtureChip(createFixtureChip(profile, overrides)));
}
