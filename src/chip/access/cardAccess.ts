import type { Channel } from '../apdu/channel';
import { INS } from '../apdu/command';
import { SELECT_MODE } from '../apdu/commandBuilders';
import { STATUS } from '../apdu/response';
import { NO_BYTES } from '../bytes';
import { FILE_ID } from '../files/fileIds';
import { createFileReader } from '../files/fileReader';
import { parseSecurityInfos, type SecurityInfo } from '../files/securityInfos';
import { tryOrNull } from '../tryOrNull';
import { isPaceInfo } from './paceProtocol';

const MASTER_FILE_ID = Uint8Array.of(0x3f, 0x00);

/** Returns the PACEInfos of EF.CardAccess. An absent or malformed file means no PACE. */
export async function readPaceInfos(channel: Channel): Promise<SecurityInfo[]> {
  await selectMasterFile(channel);
  const readFile = createFileReader(channel);
  const file = await readFile(FILE_ID.cardAccess);
  if (file.status !== 'read') return [];
  return tryOrNull(() => parseSecurityInfos(file.content).filter(isPaceInfo)) ?? [];
}

/**
 * iOS delivers the tag with the application selected. Chips differ in which form of this command
 * they accept, and some that refuse both still serve EF.CardAccess, so a refusal is no error.
 */
export async function selectMasterFile(channel: Channel): Promise<void> {
  for (const data of [NO_BYTES, MASTER_FILE_ID]) {
    const { status } = await channel({ ins: INS.select, parameters: SELECT_MODE.masterFile, data });
    if (status === STATUS.success) return;
  }
}
