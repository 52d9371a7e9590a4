import { buildDataGroup1, buildSecurityObject } from '@dev/chip/chipFiles';
import {
  checkFixtureChip,
  createFixtureChip,
  HOLDER,
  readFixtureChip,
  verifyFixtureData,
} from '@dev/chip/chipFixture';
import { createDocumentSigner } from '@dev/chip/devCsca';
import { buildMrzLines } from '@dev/specimens/mrzLines';

import { FILE_ID } from './files/fileIds';

const DG1 = 0x0101;
const DATA_ALTERED = { status: 'invalid', cause: 'dataAltered' };
const UNVERIFIABLE = { status: 'unknown', cause: 'unverifiable' };
const OLDER_MRZ = buildMrzLines({ ...HOLDER, dob: '1980-04-12' });

test.each([
  ['bacOnly', { status: 'valid' }, 'notOffered'],
  ['paceOnly', { status: 'valid' }, 'original'],
  ['alteredData', DATA_ALTERED, 'inconclusive'],
  ['cloned', { status: 'invalid', cause: 'cloned' }, 'cloned'],
  ['unknownIssuer', { status: 'unknown', cause: 'issuerUnknown' }, 'inconclusive'],
])('the %s profile gives %j and the clone check %s', async (profile, outcome, cloneCheck) => {
  expect(await checkFixtureChip(profile)).toEqual({
    outcome,
    cloneCheck,
    matchesPrintedData: true,
    document: expect.objectContaining({ surname: 'BERG', docNumber: 'C01X00T47' }),
  });
});

test.each(['bacOnly', 'unknownIssuer'])(
  'an edited birth date on a %s chip is invalid',
  async (profile) => {
    const editFiles = (files) => files.set(DG1, buildDataGroup1(OLDER_MRZ));

    expect((await checkFixtureChip(profile, { editFiles })).outcome).toEqual(DATA_ALTERED);
  },
);

test.each([1, 2])('a SOD that covers only DG%i is invalid', async (groupNumber) => {
  const editFiles = (files) => {
    const dataGroups = new Map([[groupNumber, files.get(0x0100 + groupNumber)]]);
    files.set(FILE_ID.securityObject, buildSecurityObject(dataGroups, createDocumentSigner('DE')));
  };

  expect((await checkFixtureChip('bacOnly', { editFiles })).outcome).toEqual(DATA_ALTERED);
});

test('a document signed by another trusted country is invalid', async () => {
  const { outcome } = await checkFixtureChip('bacOnly', { signer: createDocumentSigner('FR') });

  expect(outcome).toEqual({ status: 'invalid', cause: 'countryMismatch' });
});

test('the nationality need not match the signing country', async () => {
  const [firstLine, secondLine] = buildMrzLines(HOLDER);
  const mrzLines = [firstLine, secondLine.replace('D<<', 'FRA')];

  expect((await checkFixtureChip('bacOnly', { mrzLines })).outcome).toEqual({ status: 'valid' });
});

test('an unmapped issuer code is unknown', async () => {
  const { outcome } = await checkFixtureChip('bacOnly', {
    mrzLines: buildMrzLines({ ...HOLDER, issuer: 'UTO' }),
  });

  expect(outcome).toEqual({ status: 'unknown', cause: 'issuerUnknown' });
});

test('a printed birth date that differs from the chip is invalid', async () => {
  const chipData = await readFixtureChip(createFixtureChip('bacOnly'));

  expect(verifyFixtureData(chipData, OLDER_MRZ)).toMatchObject({
    outcome: { status: 'invalid', cause: 'printedDataMismatch' },
    matchesPrintedData: false,
  });
});

test('an unparsable SOD is unverifiable', async () => {
  const editFiles = (files) => files.set(FILE_ID.securityObject, Uint8Array.of(0x77, 2, 0x30, 0));

  expect((await checkFixtureChip('bacOnly', { editFiles })).outcome).toEqual(UNVERIFIABLE);
});

test('a signed DG1 that holds no MRZ is unverifiable', async () => {
  const report = await checkFixtureChip('bacOnly', { mrzLines: ['NO MRZ'] });

  expect(report).toMatchObject({ outcome: UNVERIFIABLE, document: null });
});
