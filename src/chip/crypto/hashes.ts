import { sha1 } from '@noble/hashes/legacy.js';
import { sha224, sha256, sha384, sha512 } from '@noble/hashes/sha2.js';

import type { Tlv } from '../asn1/tlv';
import { readLeadingOid } from '../asn1/values';

/** A hash function, with its own identifier and those of the signature schemes that use it. */
export interface Hash {
  computeDigest: (message: Uint8Array) => Uint8Array;
  digestLength: number;
  oid: string;
  rsaOid: string;
  /** ANSI X9.62 and BSI TR-03111. */
  ecdsaOids: string[];
  /** Hexadecimal. */
  iso9796Trailers: string[];
}

export const SHA1: Hash = {
  computeDigest: sha1,
  digestLength: 20,
  oid: '1.3.14.3.2.26',
  rsaOid: '1.2.840.113549.1.1.5',
  ecdsaOids: ['1.2.840.10045.4.1', '0.4.0.127.0.7.1.1.4.1.1'],
  iso9796Trailers: ['bc', '33cc'],
};

export const HASHES: Hash[] = [
  SHA1,
  {
    computeDigest: sha224,
    digestLength: 28,
    oid: '2.16.840.1.101.3.4.2.4',
    rsaOid: '1.2.840.113549.1.1.14',
    ecdsaOids: ['1.2.840.10045.4.3.1', '0.4.0.127.0.7.1.1.4.1.2'],
    iso9796Trailers: ['38cc'],
  },
  {
    computeDigest: sha256,
    digestLength: 32,
    oid: '2.16.840.1.101.3.4.2.1',
    rsaOid: '1.2.840.113549.1.1.11',
    ecdsaOids: ['1.2.840.10045.4.3.2', '0.4.0.127.0.7.1.1.4.1.3'],
    iso9796Trailers: ['34cc'],
  },
  {
    computeDigest: sha384,
    digestLength: 48,
    oid: '2.16.840.1.101.3.4.2.2',
    rsaOid: '1.2.840.113549.1.1.12',
    ecdsaOids: ['1.2.840.10045.4.3.3', '0.4.0.127.0.7.1.1.4.1.4'],
    iso9796Trailers: ['36cc'],
  },
  {
    computeDigest: sha512,
    digestLength: 64,
    oid: '2.16.840.1.101.3.4.2.3',
    rsaOid: '1.2.840.113549.1.1.13',
    ecdsaOids: ['1.2.840.10045.4.3.4', '0.4.0.127.0.7.1.1.4.1.5'],
    iso9796Trailers: ['35cc'],
  },
];

/** Reads a digest AlgorithmIdentifier. Throws when the algorithm is unsupported. */
export function parseHash(algorithm: Tlv): Hash {
  const oid = readLeadingOid(algorithm);
  const hash = HASHES.find((candidate) => candidate.oid === oid);
  if (!hash) throw new Error(`hash ${oid} is unsupported`);
  return hash;
}

export function findEcdsaHash(signatureOid: string): Hash | undefined {
  return HASHES.find((hash) => hash.ecdsaOids.includes(signatureOid));
}
