import { INS } from '@/chip/apdu/command';
import type { GetRandomBytes } from '@/chip/bytes';
import { getStandardGroup } from '@/chip/crypto/keyAgreement';
import { DATA_GROUP, getDataGroupFileId } from '@/chip/files/fileIds';
import { normalizeCountry } from '@/chip/passive/countries';
import { ChipError, type Transceive } from '@/chip/transport';
import { parseMrz } from '@/documents/mrz/parseMrz';

import { buildDataGroup2 } from './chipFiles';
import type { ChipOptions } from './chipOptions';
import { createChip } from './createChip';
import { createDocumentSigner } from './devCsca';
import { BRAINPOOL_P256_PARAMETER_ID, getDevKey } from './signingKey';

export type ChipProfile =
  /** Offers neither Active nor Chip Authentication. */
  | 'bacOnly'
  /** Proves its originality with Chip Authentication. The profiles below are variants of it. */
  | 'paceOnly'
  | 'alteredData'
  | 'cloned'
  | 'unknownIssuer'
  | 'removedMidRead'
  | 'wrongKey';

interface SimulatedChipOptions {
  mrzLines: string[];
  /** A JPEG or JPEG 2000 image. */
  portrait: Uint8Array;
  profile: ChipProfile;
  getRandomBytes: GetRandomBytes;
}

const PACE_ECDH_GM_AES_128_OID = '0.4.0.127.0.7.2.2.4.2.2';
const CA_ECDH_AES_128_OID = '0.4.0.127.0.7.2.2.3.2.2';
// The password and issuer do not depend on the date that resolves two-digit years.
const REFERENCE_DATE = '2027-01-01';

export function createSimulatedChip(options: SimulatedChipOptions): Transceive {
  return createChip(buildChipOptions(options));
}

/** Tests and benchmarks adjust the result and pass it to `createChip`. */
export function buildChipOptions({ profile, ...content }: SimulatedChipOptions): ChipOptions {
  const document = parseMrz(content.mrzLines.join(''), REFERENCE_DATE);
  if (!document?.chipPassword) throw new Error('mrzLines must be the MRZ of a chip document');
  const country = normalizeCountry(document.issuer);
  const chipAuthenticationKey = {
    ...getDevKey('chip'),
    protocolOid: CA_ECDH_AES_128_OID,
    group: getStandardGroup(BRAINPOOL_P256_PARAMETER_ID),
  };
  const original: ChipOptions = {
    ...content,
    password: document.chipPassword,
    signer: createDocumentSigner(country),
    supportsBac: false,
    pace: { oid: PACE_ECDH_GM_AES_128_OID, parameterId: BRAINPOOL_P256_PARAMETER_ID },
    chipAuthenticationKey,
  };

  switch (profile) {
    case 'paceOnly':
      return original;
    case 'bacOnly':
      return { ...original, supportsBac: true, pace: undefined, chipAuthenticationKey: undefined };
    case 'alteredData':
      return replacePortraitAfterSigning(original);
    case 'cloned': {
      const { privateKey } = getDevKey('clone');
      return { ...original, chipAuthenticationKey: { ...chipAuthenticationKey, privateKey } };
    }
    case 'unknownIssuer':
      return { ...original, signer: createDocumentSigner(country, getDevKey('unlisted csca')) };
    case 'removedMidRead':
      return removeDuringPortrait(original);
    case 'wrongKey':
      return { ...original, password: 'ANOTHER DOCUMENT' };
  }
}

function replacePortraitAfterSigning(options: ChipOptions): ChipOptions {
  return {
    ...options,
    portrait: options.portrait.subarray(1),
    editFiles: (files) => {
      files.set(getDataGroupFileId(DATA_GROUP.face), buildDataGroup2(options.portrait));
    },
  };
}

function removeDuringPortrait(options: ChipOptions): ChipOptions {
  return {
    ...options,
    interceptCommand: (command, handleCommand) => {
      if (command.ins === INS.readBinary && command.parameters > options.portrait.length / 2) {
        throw new ChipError('connectionLost', 'tag left the field');
      }
      return handleCommand(command);
    },
  };
}
