/** The Chip Authentication entries of DG14 (ICAO Doc 9303 part 11, sections 9.2.5 and 9.2.6). */
import { type CipherSuite, getCipherSuite, TRIPLE_DES } from '../crypto/cipherSuites';
import { type AgreementKey, parseAgreementKey } from '../crypto/publicKey';
import type { SecurityInfo } from '../files/securityInfos';
import { tryOrNull } from '../tryOrNull';

export interface ChipKey extends AgreementKey {
  /** Null when DG14 declares no protocol for the key. 3DES is then assumed. */
  protocolOid: string | null;
  suite: CipherSuite;
  /** Set only when the chip has several keys. */
  keyId: number | null;
}

// Each prefix is followed by 1 for DH or 2 for ECDH. A protocol has a further arc for its cipher.
const KEY_OID_PREFIX = '0.4.0.127.0.7.2.2.1.';
const PROTOCOL_OID_PREFIX = '0.4.0.127.0.7.2.2.3.';

const MAX_KEY_COUNT = 4;

export function isChipKeyInfo({ oid }: SecurityInfo): boolean {
  return oid.startsWith(KEY_OID_PREFIX);
}

/** Prefers a key with a declared protocol. Returns null when no key is supported. */
export function selectChipKey(securityInfos: SecurityInfo[]): ChipKey | null {
  const keyInfos = securityInfos.filter(isChipKeyInfo).slice(0, MAX_KEY_COUNT);

  function parseChipKey(keyInfo: SecurityInfo): ChipKey {
    const protocolOid = findProtocolOid(securityInfos, keyInfo);
    return {
      ...parseAgreementKey(keyInfo.requiredData),
      protocolOid,
      suite: protocolOid ? getCipherSuite(protocolOid) : TRIPLE_DES,
      keyId: keyInfos.length > 1 ? keyInfo.id : null,
    };
  }

  const keys = keyInfos.flatMap((keyInfo) => tryOrNull(() => parseChipKey(keyInfo)) ?? []);
  return keys.find(({ protocolOid }) => protocolOid !== null) ?? keys[0] ?? null;
}

function findProtocolOid(securityInfos: SecurityInfo[], keyInfo: SecurityInfo): string | null {
  const prefix = `${keyInfo.oid.replace(KEY_OID_PREFIX, PROTOCOL_OID_PREFIX)}.`;
  const protocolInfo = securityInfos.find(
    ({ oid, id }) =>
      oid.startsWith(prefix) && (id === null || keyInfo.id === null || id === keyInfo.id),
  );
  return protocolInfo?.oid ?? null;
}
