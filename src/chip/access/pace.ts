/** PACE with generic mapping (ICAO Doc 9303 part 11, section 4.4). */
import { bytesToNumberBE, equalBytes } from '@noble/curves/utils.js';

import { type Channel, executeCommand } from '../apdu/channel';
import { CLA, type Command } from '../apdu/command';
import {
  buildGeneralAuthenticate,
  buildManageEnvironment,
  MSE_MODE,
  MSE_TAG,
} from '../apdu/commandBuilders';
import { MacError, SecureMessaging } from '../apdu/secureMessaging';
import { decodeTlv, encodeTlv, getDescendant } from '../asn1/tlv';
import { encodeOid } from '../asn1/values';
import { NO_BYTES } from '../bytes';
import { deriveKey, deriveSessionKeys } from '../crypto/cipherSuites';
import { generateKeyPair, type Group } from '../crypto/keyAgreement';
import { type Credentials, hashPassword } from './credentials';
import type { PaceProtocol } from './paceProtocol';

interface PaceStep {
  terminalTag?: number;
  chipTag: number;
}

export const PACE_STEP = {
  nonce: { chipTag: 0x80 },
  mapping: { terminalTag: 0x81, chipTag: 0x82 },
  agreement: { terminalTag: 0x83, chipTag: 0x84 },
  token: { terminalTag: 0x85, chipTag: 0x86 },
};

const MRZ_PASSWORD_REFERENCE = Uint8Array.of(0x01);
const PUBLIC_KEY_TAG = 0x7f49;
const ELEMENT_TAGS = { dh: 0x84, ecdh: 0x86 };

export async function performPace(
  channel: Channel,
  { password, getRandomBytes }: Credentials,
  protocol: PaceProtocol,
  { sendsParameterId } = { sendsParameterId: false },
): Promise<SecureMessaging> {
  const { suite, group } = protocol;

  async function exchangeKeys(step: PaceStep, terminalKey: Uint8Array): Promise<Uint8Array> {
    const chipKey = group.validateElement(await executeStep(channel, step, terminalKey));
    if (equalBytes(chipKey, terminalKey)) throw new Error('chip repeated the terminal public key');
    return chipKey;
  }

  await executeCommand(channel, buildSetTemplate(protocol, sendsParameterId));
  const passwordKey = deriveKey(suite, hashPassword(password), 'password');
  const nonce = suite.decrypt(passwordKey, await executeStep(channel, PACE_STEP.nonce, NO_BYTES));

  const mappingPair = generateKeyPair(group, getRandomBytes);
  const chipMappingKey = await exchangeKeys(PACE_STEP.mapping, mappingPair.publicKey);
  const generator = mapGenerator(group, nonce, chipMappingKey, mappingPair.privateKey);

  const { privateKey, publicKey } = generateKeyPair(group, getRandomBytes, generator);
  const chipKey = await exchangeKeys(PACE_STEP.agreement, publicKey);
  const keys = deriveSessionKeys(suite, group.computeSharedSecret(chipKey, privateKey));

  const terminalToken = computeToken(protocol, keys.macKey, chipKey);
  const chipToken = await executeStep(channel, PACE_STEP.token, terminalToken);
  if (!equalBytes(chipToken, computeToken(protocol, keys.macKey, publicKey))) throw new MacError();
  return new SecureMessaging(suite, keys);
}

/** Generic mapping: the nonce and a first key agreement give the generator of the second. */
export function mapGenerator(
  group: Group,
  nonce: Uint8Array,
  peerKey: Uint8Array,
  privateKey: bigint,
): Uint8Array {
  const sharedElement = group.multiply(peerKey, privateKey);
  return group.addGeneratorMultiple(sharedElement, bytesToNumberBE(nonce) % group.order);
}

export function computeToken(
  { oid, suite, group }: PaceProtocol,
  macKey: Uint8Array,
  publicKey: Uint8Array,
): Uint8Array {
  const elementObject = encodeTlv(ELEMENT_TAGS[group.type], publicKey);
  return suite.computeTokenMac(macKey, encodeTlv(PUBLIC_KEY_TAG, encodeOid(oid), elementObject));
}

function buildSetTemplate({ oid, parameterId }: PaceProtocol, sendsParameterId: boolean): Command {
  return buildManageEnvironment(
    MSE_MODE.pace,
    encodeOid(oid, MSE_TAG.protocol),
    encodeTlv(MSE_TAG.password, MRZ_PASSWORD_REFERENCE),
    sendsParameterId ? encodeTlv(MSE_TAG.keyReference, Uint8Array.of(parameterId)) : NO_BYTES,
  );
}

async function executeStep(
  channel: Channel,
  step: PaceStep,
  value: Uint8Array,
): Promise<Uint8Array> {
  const object = step.terminalTag ? encodeTlv(step.terminalTag, value) : NO_BYTES;
  const cla = step === PACE_STEP.token ? 0 : CLA.chaining;
  const data = await executeCommand(channel, { ...buildGeneralAuthenticate(object), cla });
  return getDescendant(decodeTlv(data), step.chipTag).value;
}
