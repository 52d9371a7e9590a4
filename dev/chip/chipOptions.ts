import type { Credentials } from '@/chip/access/credentials';
import type { Command } from '@/chip/apdu/command';
import type { Response } from '@/chip/apdu/response';
import type { Group } from '@/chip/crypto/keyAgreement';

import type { Signer } from './buildSignedData';
import type { SigningKey } from './signingKey';

export type ChipCommand = Required<Command>;

/** Under secure messaging, `isProtected: false` sends a bare status and ends the session. */
export type ChipReply = Partial<Response>;

export type CommandHandler = (command: ChipCommand) => ChipReply;

export interface PaceOffer {
  oid: string;
  parameterId: number;
}

export interface ChipAuthenticationKey {
  /** Null leaves the protocol out of DG14. The chip then uses 3DES. */
  protocolOid: string | null;
  group: Group;
  publicKeyInfo: Uint8Array;
  privateKey: bigint;
}

export interface ChipOptions extends Credentials {
  mrzLines: string[];
  portrait: Uint8Array;
  signer: Signer;
  supportsBac: boolean;
  pace?: PaceOffer;
  activeAuthenticationKey?: SigningKey;
  chipAuthenticationKey?: ChipAuthenticationKey;
  /** Changes the files, by identifier, after they are signed. */
  editFiles?: (files: Map<number, Uint8Array>) => void;
  /** Receives each decrypted command. `handleCommand` gives the regular reply. */
  interceptCommand?: (command: ChipCommand, handleCommand: CommandHandler) => ChipReply;
}
