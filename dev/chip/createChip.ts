import { concatBytes, numberToBytesBE } from '@noble/curves/utils.js';

import { CLA, encodeHeader, INS } from '@/chip/apdu/command';
import { STATUS } from '@/chip/apdu/response';
import { type SecureMessaging, SM_TAG } from '@/chip/apdu/secureMessaging';
import { encodeTlv, findByTag } from '@/chip/asn1/tlv';
import { NO_BYTES } from '@/chip/bytes';
import type { Transceive } from '@/chip/transport';
import { tryOrNull } from '@/chip/tryOrNull';

import { createBacHandler } from './bacCommands';
import { buildChipFiles } from './chipFiles';
import type { ChipCommand, ChipOptions, ChipReply, CommandHandler } from './chipOptions';
import { type ChipState, ERROR_STATUS } from './chipState';
import { decodeCommand, decodeLengthField } from './decodeCommand';
import { handleReadBinary, handleSelect } from './fileCommands';
import { handleActiveAuthentication, handleChipAuthentication } from './keyProofCommands';
import { createPaceHandler } from './paceCommands';

/** Returns a passport chip that answers APDUs and checks the MAC of each protected one. */
export function createChip(options: ChipOptions): Transceive {
  // iOS delivers a tag with the application selected.
  const state: ChipState = {
    messaging: null,
    isApplicationSelected: true,
    selectedFile: undefined,
  };
  const dispatchCommand = createDispatcher(state, options);

  function handleCommand(command: ChipCommand): ChipReply {
    return options.interceptCommand?.(command, dispatchCommand) ?? dispatchCommand(command);
  }

  function endSession(): void {
    if (state.messaging) state.selectedFile = undefined;
    state.messaging = null;
  }

  function handleApdu(apdu: ChipCommand): ChipReply {
    if ((apdu.cla & CLA.secureMessaging) === 0) {
      endSession();
      return handleCommand(apdu);
    }
    const { messaging } = state;
    const command = messaging && tryOrNull(() => unprotectCommand(messaging, apdu));
    const reply = command ? handleCommand(command) : { status: STATUS.secureMessagingIncorrect };
    if (command && reply.isProtected !== false) return protectReply(messaging, apdu.ins, reply);
    endSession();
    return reply;
  }

  return (apdu) =>
    new Promise((resolve) => {
      const { data = NO_BYTES, status } = handleApdu(decodeCommand(apdu));
      resolve(concatBytes(data, encodeStatus(status)));
    });
}

function createDispatcher(state: ChipState, options: ChipOptions): CommandHandler {
  const files = buildChipFiles(options);
  const handleBac = createBacHandler(state, options);
  const handlePace = createPaceHandler(state, options);

  return (command) => {
    switch (command.ins) {
      case INS.select:
        return handleSelect(state, files, command);
      case INS.readBinary:
      case INS.readBinaryOdd:
        return handleReadBinary(state, command);
      case INS.getChallenge:
      case INS.externalAuthenticate:
        return handleBac(command);
      case INS.manageSecurityEnvironment:
      case INS.generalAuthenticate:
        return state.messaging
          ? handleChipAuthentication(state, options, command)
          : handlePace(command);
      case INS.internalAuthenticate:
        return handleActiveAuthentication(state, options, command);
      default:
        return { status: ERROR_STATUS.instructionUnsupported };
    }
  };
}

function unprotectCommand(messaging: SecureMessaging, apdu: ChipCommand): ChipCommand {
  const { data, objects } = messaging.unwrapMessage(apdu.data, encodeHeader(apdu));
  const responseLength = decodeLengthField(findByTag(objects, SM_TAG.responseLength)?.value);
  return { ...apdu, data, responseLength };
}

function protectReply(messaging: SecureMessaging, ins: number, reply: ChipReply): ChipReply {
  const { data = NO_BYTES, status } = reply;
  const trailer = encodeTlv(SM_TAG.status, encodeStatus(status));
  return { data: messaging.wrapMessage({ ins, data, trailer }), status };
}

function encodeStatus(status = STATUS.success): Uint8Array {
  return numberToBytesBE(status, 2);
}
