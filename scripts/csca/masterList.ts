/** CSCA master lists (ICAO Doc 9303 part 12, section 9). */
import { decodeTlv, getChild } from '@/chip/asn1/tlv';
import { type Certificate, parseCertificate } from '@/chip/passive/certificate';
import { parseSignedData } from '@/chip/passive/signedData';
import { verifySignedData } from '@/chip/passive/verifySignedData';
import { verifyCertificate } from '@/chip/passive/verifySigner';
import { tryOrNull } from '@/chip/tryOrNull';

import { type CertificateList, computeFingerprint } from './cscaAssets';

/** SHA-256 of the SubjectPublicKeyInfo of the German CSCA, under which BSI signs its list. */
export const GERMAN_CSCA_KEY_FINGERPRINT =
  'b7d7c66d3eb51e4fbd47c7e637cf31ee50447e4dff11e61e1b536f26373c5590';

const MASTER_LIST_OID = '2.23.136.1.1.2';
const MASTER_LIST_SIGNER_OID = '2.23.136.1.1.3';

/** Throws unless a master list signer under the key `rootKeyFingerprint` signed the list. */
export function readMasterList(bytes: Uint8Array, rootKeyFingerprint: string): CertificateList {
  const signedData = tryOrNull(() => parseSignedData(decodeTlv(bytes)));
  if (signedData?.contentType !== MASTER_LIST_OID) throw new Error('file is not a master list');

  const { signer, signingDate, content } = signedData;
  if (!signer || verifySignedData(signedData) !== 'valid') {
    throw new Error('master list signature is not valid');
  }
  if (!signer.extendedKeyUsages.includes(MASTER_LIST_SIGNER_OID)) {
    throw new Error(`signer lacks the extended key usage ${MASTER_LIST_SIGNER_OID}`);
  }
  if (signingDate === null) throw new Error('master list has no signing time');

  const entries = getChild(decodeTlv(content), 1).children;
  const certificates = entries.map(({ encoding }) => parseCertificate(encoding));
  const candidates = certificates.filter((csca) => csca.subjectCountry === signer.issuerCountry);
  const roots = candidates.filter(
    ({ publicKeyInfo }) => computeFingerprint(publicKeyInfo.encoding) === rootKeyFingerprint,
  );
  if (verifyCertificate(signer, followLinks(roots, candidates)) !== 'valid') {
    throw new Error(`signer does not chain to the key ${rootKeyFingerprint}`);
  }
  return { date: signingDate, certificates };
}

/** Adds the CA certificates that chain to `trusted`, as links to a state's later keys do. */
function followLinks(trusted: Certificate[], candidates: Certificate[]): Certificate[] {
  const links = candidates.filter(
    (candidate) =>
      candidate.isAuthority &&
      !trusted.includes(candidate) &&
      verifyCertificate(candidate, trusted) === 'valid',
  );
  return links.length === 0 ? trusted : followLinks([...trusted, ...links], candidates);
}
