import {
  createBacMessaging,
  decryptShare,
  encryptShare,
  KEY_SEED_LENGTH,
  NONCE_LENGTH,
} from '@/chip/access/bac';
import { INS } from '@/chip/apdu/command';
import { NO_BYTES } from '@/chip/bytes';
import { tryOrNull } from '@/chip/tryOrNull';

import type { ChipOptions, CommandHandler } from './chipOptions';
import { type ChipState, ERROR_STATUS } from './chipState';

export function createBacHandler(
  state: ChipState,
  { supportsBac, password, getRandomBytes }: ChipOptions,
): CommandHandler {
  let nonce = NO_BYTES;

  return ({ ins, data }) => {
    if (ins === INS.getChallenge) {
      nonce = getRandomBytes(NONCE_LENGTH);
      return { data: nonce };
    }
    if (!supportsBac) return { status: ERROR_STATUS.referenceNotFound };
    const terminal = tryOrNull(() => decryptShare(password, data, nonce));
    if (!terminal) return { status: ERROR_STATUS.authenticationFailed };

    const chip = { nonce, keyMaterial: getRandomBytes(KEY_SEED_LENGTH) };
    state.messaging = createBacMessaging(chip, terminal);
    return { data: encryptShare(password, chip, terminal.nonce) };
  };
}
