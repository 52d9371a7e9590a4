import { buildDocument, buildExactDate } from '@tests/support/documents';
import { nodeCrypto } from '@tests/support/storageServices';

import { createKeyedHash } from './hmac';
import { computeIdentityHashes } from './identityHash';

const computeKeyedHash = createKeyedHash(nodeCrypto.digestSha256, new Uint8Array(32).fill(7));
const computeHashes = (overrides) =>
  computeIdentityHashes(computeKeyedHash, buildDocument(overrides));
const hashName = async (overrides) => (await computeHashes(overrides)).nameHash;

// The expected hashes come from OpenSSL. A change to one of them orphans every stored ban.

test.each([
  [{}, '0d55bad179b57ab9694b07d419c4b8a012e474b766028d941a74295ecadc1ffd'],
  [
    { kind: 'td3', issuer: 'DEU', docNumber: 'OLGSW123K' },
    '7726d6663278e04558abe6229563629d5f53e37ae3827b51c76219e50e79c735',
  ],
])('the document hash of %j is stable', async (overrides, expected) => {
  expect((await computeHashes(overrides)).docHash).toBe(expected);
});

test('the number hash is stable', async () => {
  expect((await computeHashes({})).numberHash).toBe(
    '4b5a84b764c319fb4efda6be5badb57c8b1556cfeef4eb98f0b009b113d1e133',
  );
});

test('the name hash is stable', async () => {
  expect(await hashName({})).toBe(
    'a115f6c302834b4940bed3cd82dcf4d8efa336f95e77d502b6ef5bf1154536de',
  );
});

test.each([
  [{ surname: "O'NEIL" }, { surname: 'ONEIL' }],
  [{ surname: 'SMITH-JONES' }, { surname: 'SMITH JONES' }],
  [{ surname: 'Côté' }, { surname: 'COTE' }],
  [{ givenName: 'MAYA' }, { givenName: 'MAYA ROSE' }],
  [{ givenName: 'JEAN-LUC' }, { givenName: 'JEAN LUC' }],
])('the licence name %j and the MRZ name %j have one hash', async (licenceName, mrzName) => {
  expect(await hashName(licenceName)).toBe(await hashName(mrzName));
});

test.each([{ givenName: 'MIA' }, { dob: buildExactDate('1999-06-15') }])(
  'a holder who differs in %j has another name hash',
  async (overrides) => {
    expect(await hashName(overrides)).not.toBe(await hashName({}));
  },
);

test.each([{ givenName: '', surname: '' }, { dob: null }])(
  '%j has no name hash',
  async (overrides) => {
    expect(await hashName(overrides)).toBeNull();
  },
);
