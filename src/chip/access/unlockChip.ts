/** The chip access procedure (ICAO Doc 9303 part 11, section 4.2): PACE first, then BAC. */
import { type Channel, executeCommand } from '../apdu/channel';
import { SELECT_APPLICATION } from '../apdu/commandBuilders';
import { createSecureChannel } from '../apdu/secureChannel';
import type { SecureMessaging } from '../apdu/secureMessaging';
import type { SecurityInfo } from '../files/securityInfos';
import { ChipError } from '../transport';
import { classifyAccessFailure, isTokenRejected } from './accessFailure';
import { performBac } from './bac';
import type { Credentials } from './credentials';
import { performPace } from './pace';
import { type PaceProtocol, selectPaceProtocol } from './paceProtocol';

/** Resolves with the passport application selected. Rejects only with a `ChipError`. */
export async function unlockChip(
  channel: Channel,
  credentials: Credentials,
  paceInfos: SecurityInfo[],
): Promise<SecureMessaging> {
  const protocol = selectPaceProtocol(paceInfos);
  let paceError: unknown;
  try {
    if (protocol) return await unlockWithPace(channel, credentials, protocol);
  } catch (error) {
    if (error instanceof ChipError) throw error;
    paceError = error;
  }

  try {
    await executeCommand(channel, SELECT_APPLICATION);
    return await performBac(channel, credentials);
  } catch (bacError) {
    if (bacError instanceof ChipError) throw bacError;
    throw classifyAccessFailure({ offersPace: paceInfos.length > 0, paceError, bacError });
  }
}

async function unlockWithPace(
  channel: Channel,
  credentials: Credentials,
  protocol: PaceProtocol,
): Promise<SecureMessaging> {
  const messaging = await performPace(channel, credentials, protocol).catch((error: unknown) => {
    if (error instanceof ChipError || isTokenRejected(error)) throw error;
    // The parameter ID is optional unless ambiguous, but older Ukrainian passports require it.
    return performPace(channel, credentials, protocol, { sendsParameterId: true });
  });
  await executeCommand(createSecureChannel(channel, messaging), SELECT_APPLICATION);
  return messaging;
}
