import { equalBytes } from '@noble/curves/utils.js';

import { hashPassword } from '@/chip/access/credentials';
import { computeToken, mapGenerator, PACE_STEP } from '@/chip/access/pace';
import { getPaceProtocol } from '@/chip/access/paceProtocol';
import { INS } from '@/chip/apdu/command';
import { AUTHENTICATION_DATA_TAG } from '@/chip/apdu/commandBuilders';
import { SecureMessaging } from '@/chip/apdu/secureMessaging';
import { decodeTlv, encodeTlv } from '@/chip/asn1/tlv';
import { NO_BYTES } from '@/chip/bytes';
import { deriveKey, deriveSessionKeys } from '@/chip/crypto/cipherSuites';
import { generateKeyPair } from '@/chip/crypto/keyAgreement';

import type { ChipOptions, ChipReply, CommandHandler } from './chipOptions';
import { type ChipState, ERROR_STATUS } from './chipState';

const NONCE_LENGTH = 16;

export function createPaceHandler(
  state: ChipState,
  { pace, password, getRandomBytes }: ChipOptions,
): CommandHandler {
  let nonce = NO_BYTES;
  let terminalKey = NO_BYTES;
  let agreementPair = { privateKey: 0n, publicKey: NO_BYTES };

  return ({ ins, data, responseLength }) => {
    if (!pace) return { status: ERROR_STATUS.instructionUnsupported };
    if (ins === INS.manageSecurityEnvironment) {
      return responseLength > 0 ? { status: ERROR_STATUS.wrongLength } : {};
    }
    const protocol = getPaceProtocol(pace.oid, pace.parameterId);
    const { suite, group } = protocol;
    const [request] = decodeTlv(data).children;

    if (!request) {
      nonce = getRandomBytes(NONCE_LENGTH);
      const passwordKey = deriveKey(suite, hashPassword(password), 'password');
      return buildReply(PACE_STEP.nonce.chipTag, suite.encrypt(passwordKey, nonce));
    }
    if (request.tag === PACE_STEP.mapping.terminalTag) {
      const { privateKey, publicKey } = generateKeyPair(group, getRandomBytes);
      const generator = mapGenerator(group, nonce, request.value, privateKey);
      agreementPair = generateKeyPair(group, getRandomBytes, generator);
      return buildReply(PACE_STEP.mapping.chipTag, publicKey);
    }
    if (request.tag === PACE_STEP.agreement.terminalTag) {
      terminalKey = request.value;
      return buildReply(PACE_STEP.agreement.chipTag, agreementPair.publicKey);
    }

    const secret = group.computeSharedSecret(terminalKey, agreementPair.privateKey);
    const keys = deriveSessionKeys(suite, secret);
    if (!equalBytes(request.value, computeToken(protocol, keys.macKey, agreementPair.publicKey))) {
      return { status: ERROR_STATUS.authenticationFailed };
    }
    state.messaging = new SecureMessaging(suite, keys);
    return buildReply(PACE_STEP.token.chipTag, computeToken(protocol, keys.macKey, terminalKey));
  };
}

function buildReply(tag: number, value: Uint8Array): ChipReply {
  return { data: encodeTlv(AUTHENTICATION_DATA_TAG, encodeTlv(tag, value)) };
}
