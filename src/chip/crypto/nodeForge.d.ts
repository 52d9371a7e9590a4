/** node-forge's DES module and its buffers. Its entry point would bundle the whole library. */
declare module 'node-forge/lib/des' {
  import type { util } from 'node-forge';

  export interface DesCipher {
    start(iv: string): void;
    update(input: util.ByteStringBuffer): void;
    output: util.ByteStringBuffer;
  }

  /** An 8-byte `key` selects DES and a 24-byte one 3DES. */
  export function createEncryptionCipher(key: string, mode: 'CBC'): DesCipher;
  export function createDecryptionCipher(key: string, mode: 'CBC'): DesCipher;
}

declare module 'node-forge/lib/util' {
  import type { util } from 'node-forge';

  export function createBuffer(bytes: string): util.ByteStringBuffer;
}
