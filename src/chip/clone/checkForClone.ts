import type { ChipData } from '../chipData';
import type { Verification } from '../crypto/verification';
import { DATA_GROUP } from '../files/fileIds';
import { parseDataGroup14 } from '../files/securityInfos';
import type { CloneCheck } from '../report';
import { tryOrNull } from '../tryOrNull';
import { verifyActiveAuthentication } from './activeAuthentication';

const CLONE_CHECKS: Record<Verification, CloneCheck> = {
  valid: 'original',
  invalid: 'cloned',
  unsupported: 'inconclusive',
};

/** `original` holds only if passive authentication also vouches for the key in DG14 or DG15. */
export function checkForClone(chipData: ChipData): CloneCheck {
  // A copy has no private key, so it may omit the signed file that holds the public key.
  if ([...chipData.unreadGroups.values()].includes('missing')) return 'cloned';

  const result = tryOrNull(() => evaluateKeyProof(chipData)) ?? 'inconclusive';
  return result === 'cloned' || isCardAccessConfirmed(chipData) ? result : 'inconclusive';
}

function evaluateKeyProof({ keyProof, dataGroups }: ChipData): CloneCheck {
  switch (keyProof.type) {
    case 'activeAuthentication':
      return CLONE_CHECKS[verifyActiveAuthentication(dataGroups, keyProof)];
    case 'chipAuthentication':
      return keyProof.isProven ? 'original' : 'cloned';
    default:
      return keyProof.type;
  }
}

/** DG14, when there is one, must repeat every PACEInfo of the unsigned EF.CardAccess. */
function isCardAccessConfirmed({ paceInfos, dataGroups }: ChipData): boolean {
  const dataGroup14 = dataGroups.get(DATA_GROUP.securityInfos);
  if (!dataGroup14) return true;
  const signedInfos = tryOrNull(() => parseDataGroup14(dataGroup14)) ?? [];
  return paceInfos.every(({ oid, id }) =>
    signedInfos.some((signed) => signed.oid === oid && signed.id === id),
  );
}
