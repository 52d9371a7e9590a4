/** PACEInfo (ICAO Doc 9303 part 11, section 9.2.1) and the choice among several. */
import { type CipherSuite, getCipherSuite } from '../crypto/cipherSuites';
import { getStandardGroup, type Group } from '../crypto/keyAgreement';
import type { SecurityInfo } from '../files/securityInfos';
import { tryOrNull } from '../tryOrNull';

export interface PaceProtocol {
  oid: string;
  parameterId: number;
  suite: CipherSuite;
  group: Group;
}

// id-PACE, then one arc for the mapping and one for the cipher.
const PACE_OID_PATTERN = /^0\.4\.0\.127\.0\.7\.2\.2\.4\.\d+\.\d+$/;

// In order of preference. DH is last, because its 2048-bit keys need extended-length APDUs.
const SUPPORTED_MAPPINGS = {
  ecdhGeneric: '0.4.0.127.0.7.2.2.4.2.',
  // The same exchange as generic mapping. The chip's additional proof is not used.
  ecdhChipAuthentication: '0.4.0.127.0.7.2.2.4.6.',
  dhGeneric: '0.4.0.127.0.7.2.2.4.1.',
};

export function isPaceInfo({ oid }: SecurityInfo): boolean {
  return PACE_OID_PATTERN.test(oid);
}

/** Returns null when the chip offers only integrated mapping or proprietary parameters. */
export function selectPaceProtocol(paceInfos: SecurityInfo[]): PaceProtocol | null {
  const candidates = Object.values(SUPPORTED_MAPPINGS).flatMap((prefix) =>
    paceInfos.filter(({ oid }) => oid.startsWith(prefix)),
  );
  for (const { oid, id } of candidates) {
    const protocol = id === null ? null : tryOrNull(() => getPaceProtocol(oid, id));
    if (protocol) return protocol;
  }
  return null;
}

export function getPaceProtocol(oid: string, parameterId: number): PaceProtocol {
  return { oid, parameterId, suite: getCipherSuite(oid), group: getStandardGroup(parameterId) };
}
