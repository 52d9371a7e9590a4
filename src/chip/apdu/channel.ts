import { concatBytes } from '@noble/curves/utils.js';

import { createDataView } from '../bytes';
import { ChipError, type Transceive } from '../transport';
import { type Command, encodeCommand, INS, MAX_SHORT_RESPONSE_LENGTH } from './command';
import { type Response, splitStatus, STATUS, SW1 } from './response';

export type Channel = (command: Command) => Promise<Response>;

const STATUS_LENGTH = 2;
const MAX_GET_RESPONSE_COUNT = 8;

/** The chip answered a command with a status word other than success. */
export class StatusError extends Error {
  readonly cla: number;
  readonly ins: number;
  readonly status: number;

  constructor({ cla = 0, ins }: Command, status: number) {
    super(`instruction ${ins.toString(16)} returned status ${status.toString(16)}`);
    this.name = 'StatusError';
    this.cla = cla;
    this.ins = ins;
    this.status = status;
  }
}

export function createPlainChannel(transceive: Transceive): Channel {
  return async (command) => {
    let response = await exchangeApdu(transceive, command);
    for (let count = 0; count < MAX_GET_RESPONSE_COUNT; count++) {
      const { sw1, sw2 } = splitStatus(response.status);
      if (sw1 !== SW1.moreData) break;
      const responseLength = sw2 === 0 ? MAX_SHORT_RESPONSE_LENGTH : sw2;
      const getResponse = { ins: INS.getResponse, parameters: 0, responseLength };
      const next = await exchangeApdu(transceive, getResponse);
      response = { ...next, data: concatBytes(response.data, next.data) };
    }
    return response;
  };
}

/** Resolves to the response data, or rejects with a `StatusError`. */
export async function executeCommand(channel: Channel, command: Command): Promise<Uint8Array> {
  const { data, status } = await channel(command);
  if (status !== STATUS.success) throw new StatusError(command, status);
  return data;
}

async function exchangeApdu(transceive: Transceive, command: Command): Promise<Response> {
  let bytes: Uint8Array;
  try {
    bytes = await transceive(encodeCommand(command));
  } catch (error) {
    // Callers treat every other error class as the chip's fault, and may fall back.
    throw error instanceof ChipError ? error : new ChipError('connectionLost', 'transceive failed');
  }
  if (bytes.length < STATUS_LENGTH) {
    throw new ChipError('connectionLost', `response of ${bytes.length} bytes has no status word`);
  }
  return {
    data: bytes.subarray(0, -STATUS_LENGTH),
    status: createDataView(bytes).getUint16(bytes.length - STATUS_LENGTH),
    isProtected: false,
  };
}
