import type { Session } from '../access/session';
import type { GetRandomBytes } from '../bytes';
import type { KeyProof, SignedFiles } from '../chipData';
import { DATA_GROUP } from '../files/fileIds';
import { parseDataGroup14 } from '../files/securityInfos';
import { tryOrNull } from '../tryOrNull';
import { performActiveAuthentication } from './activeAuthentication';
import { performChipAuthentication } from './chipAuthentication';
import { isChipKeyInfo, selectChipKey } from './chipKey';

/** Runs Active Authentication when there is a DG15, and otherwise Chip Authentication. */
export async function requestKeyProof(
  session: Session,
  { dataGroups, unreadGroups }: SignedFiles,
  getRandomBytes: GetRandomBytes,
): Promise<KeyProof> {
  const dataGroup15 = dataGroups.get(DATA_GROUP.activeAuthenticationKey);
  if (dataGroup15) return performActiveAuthentication(session.channel, dataGroup15, getRandomBytes);
  if (unreadGroups.size > 0) return { type: 'inconclusive' };

  const dataGroup14 = dataGroups.get(DATA_GROUP.securityInfos);
  const securityInfos = dataGroup14 ? tryOrNull(() => parseDataGroup14(dataGroup14)) : [];
  if (!securityInfos) return { type: 'inconclusive' };
  if (!securityInfos.some(isChipKeyInfo)) return { type: 'notOffered' };

  const chipKey = selectChipKey(securityInfos);
  if (!chipKey) return { type: 'inconclusive' };
  return performChipAuthentication(session, chipKey, getRandomBytes);
}
