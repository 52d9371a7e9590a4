import { INS } from '@/chip/apdu/command';
import { AUTHENTICATION_DATA_TAG, MSE_MODE } from '@/chip/apdu/commandBuilders';
import { SecureMessaging } from '@/chip/apdu/secureMessaging';
import { decodeTlv, encodeTlv, getChild } from '@/chip/asn1/tlv';
import { deriveSessionKeys, getCipherSuite, TRIPLE_DES } from '@/chip/crypto/cipherSuites';

import type { ChipCommand, ChipOptions, ChipReply } from './chipOptions';
import { type ChipState, ERROR_STATUS } from './chipState';

export function handleActiveAuthentication(
  { messaging }: ChipState,
  { activeAuthenticationKey: key }: ChipOptions,
  { data }: ChipCommand,
): ChipReply {
  if (!key) return { status: ERROR_STATUS.instructionUnsupported };
  return messaging ? { data: key.signMessage(data) } : { status: ERROR_STATUS.accessDenied };
}

export function handleChipAuthentication(
  state: ChipState,
  { chipAuthenticationKey: key }: ChipOptions,
  { ins, parameters, data }: ChipCommand,
): ChipReply {
  if (!key) return { status: ERROR_STATUS.instructionUnsupported };
  const suite = key.protocolOid ? getCipherSuite(key.protocolOid) : TRIPLE_DES;
  const isTripleDesCommand = parameters === MSE_MODE.keyAgreement;
  if (isTripleDesCommand !== (suite === TRIPLE_DES))
    return { status: ERROR_STATUS.referenceNotFound };
  if (parameters === MSE_MODE.chipAuthentication) return {};

  const isWrapped = ins === INS.generalAuthenticate;
  const terminalKey = isWrapped ? getChild(decodeTlv(data), 0) : decodeTlv(data);
  const secret = key.group.computeSharedSecret(terminalKey.value, key.privateKey);
  state.messaging = new SecureMessaging(suite, deriveSessionKeys(suite, secret));
  return isWrapped ? { data: encodeTlv(AUTHENTICATION_DATA_TAG) } : {};
}
