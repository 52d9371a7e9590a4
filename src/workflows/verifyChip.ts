/** Load this module with `import()`, so that the cryptography stays out of start-up. */
import { decodePortrait } from '@/chip/portrait/decodePortrait';
import { readChip } from '@/chip/readChip';
import type { ChipProgress } from '@/chip/report';
import { ChipError } from '@/chip/transport';
import { verifyChipData } from '@/chip/verifyChipData';
import { getLocalDate } from '@/documents/calendarDate';
import type { ParsedDocument } from '@/documents/document';
import type { NfcSessionOptions, Services } from '@/services';

import type { ChipResult } from './scan';

export type ChipCheckProgress = ChipProgress | { stage: 'waiting' } | { stage: 'verifying' };

interface ChipCheckOptions extends NfcSessionOptions {
  onProgress: (progress: ChipCheckProgress) => void;
  /** Words the progress for the system's NFC sheet, which covers the app on iOS. */
  describeProgress: (progress: ChipProgress) => string;
}

/** Reads the chip, closes the NFC session, then verifies. Rejects with a `ChipError`. */
export async function verifyChip(
  services: Pick<Services, 'nfc' | 'crypto' | 'loadCscaSet' | 'getNow'>,
  scannedDocument: ParsedDocument,
  { onProgress, describeProgress, ...sessionOptions }: ChipCheckOptions,
): Promise<ChipResult> {
  const password = scannedDocument.chipPassword;
  if (password === null) throw new ChipError('noChip', 'chipPassword is null');

  const chipData = await services.nfc.runSession(sessionOptions, (connection) =>
    readChip({
      transceive: connection.transceive,
      password,
      getRandomBytes: services.crypto.getRandomBytes,
      onProgress: (progress) => {
        connection.showMessage(describeProgress(progress));
        onProgress(progress);
      },
    }),
  );

  onProgress({ stage: 'verifying' });
  // The work below blocks the JavaScript thread, so let the new stage render first.
  await new Promise((resolve) => setTimeout(resolve, 0));
  const cscaSet = await services.loadCscaSet();
  const today = getLocalDate(services.getNow());
  const report = verifyChipData({ chipData, scannedDocument, cscaSet, today });
  return { ...report, portraitUri: decodePortrait(chipData) };
}
