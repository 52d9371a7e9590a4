import { readPaceInfos } from './access/cardAccess';
import type { Credentials } from './access/credentials';
import { openSession } from './access/session';
import { createPlainChannel } from './apdu/channel';
import { MacError } from './apdu/secureMessaging';
import type { ChipData } from './chipData';
import { requestKeyProof } from './clone/requestKeyProof';
import { readSignedFiles } from './files/readSignedFiles';
import type { ChipProgress } from './report';
import { ChipError, type Transceive } from './transport';

interface ReadChipOptions extends Credentials {
  transceive: Transceive;
  onProgress: (progress: ChipProgress) => void;
}

/**
 * Does only the work that needs the tag, because iOS limits the connection time. Pass the result
 * to `verifyChipData` and `decodePortrait`. Rejects only with a `ChipError`.
 */
export async function readChip({
  transceive,
  onProgress,
  ...credentials
}: ReadChipOptions): Promise<ChipData> {
  try {
    onProgress({ stage: 'unlocking' });
    const plainChannel = createPlainChannel(transceive);
    const paceInfos = await readPaceInfos(plainChannel);
    const session = await openSession(plainChannel, credentials, paceInfos);
    const files = await readSignedFiles(session.channel, (fraction) =>
      onProgress({ stage: 'reading', fraction }),
    );
    // The proof comes last, because its failure can end the session.
    const keyProof = await requestKeyProof(session, files, credentials.getRandomBytes);
    return { ...files, paceInfos, keyProof };
  } catch (error) {
    if (error instanceof ChipError) throw error;
    if (error instanceof MacError) throw new ChipError('connectionLost', error.message);
    // A library's message may quote chip bytes, so it is not passed on.
    throw new ChipError('unreadable', 'chip sent a malformed response');
  }
}
