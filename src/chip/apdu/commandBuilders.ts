/** The commands that more than one protocol sends. */
import { concatBytes, hexToBytes, numberToBytesBE } from '@noble/curves/utils.js';

import { encodeTlv } from '../asn1/tlv';
import { type Command, getMaxResponseLength, INS } from './command';

export const SELECT_MODE = { masterFile: 0x000c, elementaryFile: 0x020c, application: 0x040c };

export const MSE_MODE = { pace: 0xc1a4, chipAuthentication: 0x41a4, keyAgreement: 0x41a6 };

export const MSE_TAG = { protocol: 0x80, password: 0x83, keyReference: 0x84, publicKey: 0x91 };

export const AUTHENTICATION_DATA_TAG = 0x7c;

export const APPLICATION_ID = hexToBytes('a0000002471001');

export const SELECT_APPLICATION: Command = {
  ins: INS.select,
  parameters: SELECT_MODE.application,
  data: APPLICATION_ID,
};

export function buildSelectFile(fileId: number): Command {
  const data = numberToBytesBE(fileId, 2);
  return { ins: INS.select, parameters: SELECT_MODE.elementaryFile, data };
}

export function buildManageEnvironment(mode: number, ...objects: Uint8Array[]): Command {
  return { ins: INS.manageSecurityEnvironment, parameters: mode, data: concatBytes(...objects) };
}

export function buildGeneralAuthenticate(object: Uint8Array): Command {
  const data = encodeTlv(AUTHENTICATION_DATA_TAG, object);
  const responseLength = getMaxResponseLength(data);
  return { ins: INS.generalAuthenticate, parameters: 0, data, responseLength };
}
