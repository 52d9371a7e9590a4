import { bytesToHex, hexToBytes } from '@noble/curves/utils.js';

import { createPlainChannel } from '@/chip/apdu/channel';

/** Answers with the recorded responses in order, and collects the commands that it receives. */
export function createReplay(exchanges) {
  const commands = [];
  const channel = createPlainChannel(async (command) => {
    commands.push(bytesToHex(command).toUpperCase());
    return hexToBytes(exchanges[commands.length - 1].response);
  });
  return { channel, commands };
}

export function listCommands(exchanges) {
  return exchanges.map(({ command }) => command);
}

/** Returns `hexValues` in order, each padded with leading zeros to the requested length. */
export function createFixedRandom(...hexValues) {
  return (byteCount) => hexToBytes(hexValues.shift().padStart(2 * byteCount, '0'));
}
