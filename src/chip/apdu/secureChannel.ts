import { encodeTlv, findByTag } from '../asn1/tlv';
import { createDataView, NO_BYTES } from '../bytes';
import type { Channel } from './channel';
import {
  CLA,
  type Command,
  encodeHeader,
  encodeLengthField,
  getMaxResponseLength,
  MAX_SHORT_RESPONSE_LENGTH,
} from './command';
import { type Response, STATUS } from './response';
import { type SecureMessaging, SM_TAG } from './secureMessaging';

/**
 * Passes a bare error status on as unprotected, after which the sequence counter is uncertain.
 * Unprotected data or an unprotected success rejects with a `MacError`.
 */
export function createSecureChannel(plainChannel: Channel, messaging: SecureMessaging): Channel {
  return async (command) => {
    const response = await plainChannel(protectCommand(messaging, command));
    const isBareError = response.data.length === 0 && response.status !== STATUS.success;
    return isBareError ? response : unprotectResponse(messaging, response);
  };
}

function protectCommand(messaging: SecureMessaging, command: Command): Command {
  const { cla = 0, ins, parameters, data = NO_BYTES, responseLength = 0 } = command;
  const header = { cla: cla | CLA.secureMessaging, ins, parameters };
  const le = encodeLengthField(responseLength, responseLength > MAX_SHORT_RESPONSE_LENGTH);
  const trailer = le.length > 0 ? encodeTlv(SM_TAG.responseLength, le) : NO_BYTES;
  const body = messaging.wrapMessage({ ins, data, trailer }, encodeHeader(header));
  return { ...header, data: body, responseLength: getMaxResponseLength(body, responseLength) };
}

function unprotectResponse(messaging: SecureMessaging, response: Response): Response {
  const { data, objects } = messaging.unwrapMessage(response.data);
  const status = findByTag(objects, SM_TAG.status);
  if (!status) throw new Error('protected response has no status object');
  return { data, status: createDataView(status.value).getUint16(0), isProtected: true };
}
