import { cryptoProvider } from './cryptoProvider';

// getRandomBytes is left out: it must never be called.
jest.mock('expo-crypto', () => {
  const { randomFillSync, subtle } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: jest.requireActual('expo-crypto').CryptoDigestAlgorithm,
    digest: (algorithm, message) => subtle.digest(algorithm, message),
    getRandomValues: randomFillSync,
  };
});

test.each([0, 32, 4096])('generates %i random bytes', (byteCount) => {
  expect(cryptoProvider.getRandomBytes(byteCount)).toHaveLength(byteCount);
});

test('generates different bytes on each call', () => {
  expect(cryptoProvider.getRandomBytes(32)).not.toEqual(cryptoProvider.getRandomBytes(32));
});

test('computes the FIPS 180 SHA-256 example', async () => {
  const hash = await cryptoProvider.digestSha256(Uint8Array.of(0x61, 0x62, 0x63));

  expect(Buffer.from(hash).toString('hex')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
