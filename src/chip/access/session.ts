import type { Channel } from '../apdu/channel';
import { createSecureChannel } from '../apdu/secureChannel';
import type { SecureMessaging } from '../apdu/secureMessaging';
import type { SecurityInfo } from '../files/securityInfos';
import { ChipError } from '../transport';
import { selectMasterFile } from './cardAccess';
import type { Credentials } from './credentials';
import { unlockChip } from './unlockChip';

export interface Session {
  /** Runs access control when there are no usable session keys, which deselects the file. */
  channel: Channel;
  replaceMessaging: (messaging: SecureMessaging) => void;
}

const MAX_RECOVERY_COUNT = 6;

export async function openSession(
  plainChannel: Channel,
  credentials: Credentials,
  paceInfos: SecurityInfo[],
): Promise<Session> {
  let usableMessaging: SecureMessaging | null = await unlockChip(
    plainChannel,
    credentials,
    paceInfos,
  );
  let recoveryCount = 0;

  async function recoverMessaging(): Promise<SecureMessaging> {
    recoveryCount++;
    if (recoveryCount > MAX_RECOVERY_COUNT) {
      throw new ChipError('unreadable', `chip ended secure messaging ${recoveryCount} times`);
    }
    await selectMasterFile(plainChannel);
    return unlockChip(plainChannel, credentials, paceInfos);
  }

  return {
    channel: async (command) => {
      const messaging = usableMessaging ?? (await recoverMessaging());
      // Only a protected response shows that both sequence counters still agree.
      usableMessaging = null;
      const response = await createSecureChannel(plainChannel, messaging)(command);
      if (response.isProtected) usableMessaging = messaging;
      return response;
    },
    replaceMessaging: (messaging) => {
      usableMessaging = messaging;
    },
  };
}
