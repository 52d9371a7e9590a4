import { bytesToNumberBE, equalBytes } from '@noble/curves/utils.js';

import { INS } from '@/chip/apdu/command';
import { APPLICATION_ID, SELECT_MODE } from '@/chip/apdu/commandBuilders';
import { STATUS } from '@/chip/apdu/response';
import { decodeTlv, encodeTlv } from '@/chip/asn1/tlv';
import { FILE_ID } from '@/chip/files/fileIds';

import type { ChipCommand, ChipReply } from './chipOptions';
import { type ChipState, ERROR_STATUS } from './chipState';

const FILE_DATA_TAG = 0x53;
const SHORT_FILE_ID_FLAG = 0x8000;

export function handleSelect(
  state: ChipState,
  files: Map<number, Uint8Array>,
  { parameters, data, responseLength }: ChipCommand,
): ChipReply {
  if (responseLength > 0) return { status: ERROR_STATUS.wrongLength };
  state.selectedFile = undefined;
  if (parameters === SELECT_MODE.masterFile) {
    state.isApplicationSelected = false;
    return {};
  }
  if (parameters === SELECT_MODE.application) {
    state.isApplicationSelected = equalBytes(data, APPLICATION_ID);
    return state.isApplicationSelected ? {} : { status: STATUS.fileNotFound };
  }

  if (state.isApplicationSelected && !state.messaging) return { status: ERROR_STATUS.accessDenied };
  const fileId = Number(bytesToNumberBE(data));
  const isApplicationFile = fileId !== FILE_ID.cardAccess;
  if (isApplicationFile === state.isApplicationSelected) state.selectedFile = files.get(fileId);
  return state.selectedFile ? {} : { status: STATUS.fileNotFound };
}

export function handleReadBinary(
  { selectedFile }: ChipState,
  { ins, parameters, data, responseLength }: ChipCommand,
): ChipReply {
  if (!selectedFile) return { status: ERROR_STATUS.noFileSelected };
  if (parameters >= SHORT_FILE_ID_FLAG) return { status: STATUS.fileNotFound };

  const isOdd = ins === INS.readBinaryOdd;
  const offset = isOdd ? Number(bytesToNumberBE(decodeTlv(data).value)) : parameters;
  if (offset >= selectedFile.length) return { status: ERROR_STATUS.offsetOutsideFile };

  const objectHeaderLength = responseLength < 0x82 ? 2 : 3;
  const length = isOdd ? responseLength - objectHeaderLength : responseLength;
  const chunk = selectedFile.subarray(offset, offset + length);
  return {
    data: isOdd ? encodeTlv(FILE_DATA_TAG, chunk) : chunk,
    status: chunk.length < length ? STATUS.endOfFile : STATUS.success,
  };
}
