import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from 'expo-crypto';

import type { CryptoProvider } from '@/services';

export const cryptoProvider: CryptoProvider = {
  // expo-crypto's own getRandomBytes falls back to Math.random in development builds.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  digestSha256: async (message) =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(message))),
  createUuid: randomUUID,
};
