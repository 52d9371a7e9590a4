import { normalizeDocumentNumber } from '@/documents/documentNumber';

import { inspectLine } from '../../scripts/inspectLine';
import { readDataJsonLines } from './dataDirectory';

const NOW = new Date(2027, 0, 8, 12);
const samples = readDataJsonLines('mrz-ocr.jsonl');

let passedSamples;
let readSamples;
let exactNameCount;

function hasExpectedFields({ document, expected }, fieldNames) {
  return fieldNames.every((name) => document[name] === expected[name]);
}

function normalizeNumber({ docNumber, kind }) {
  return normalizeDocumentNumber(docNumber, kind);
}

beforeAll(async () => {
  const results = await Promise.all(
    samples.map(async ({ id, frames, expected }) => ({
      id,
      expected,
      ...(await inspectLine(JSON.stringify({ frames }), NOW)),
    })),
  );
  passedSamples = results.filter(({ document }) =>
    document?.checks.some(({ id, status }) => id === 'checkDigits' && status === 'pass'),
  );
  readSamples = passedSamples.filter((sample) =>
    hasExpectedFields(sample, ['docNumber', 'dob', 'expiry', 'issuer']),
  );
  exactNameCount = readSamples.filter((sample) =>
    hasExpectedFields(sample, ['givenName', 'surname']),
  ).length;
  process.stdout.write(
    `MRZ: read ${readSamples.length} of ${samples.length}, ${exactNameCount} with the exact name\n`,
  );
});

test('at least 62% of documents are read within four frames', () => {
  expect(readSamples.length / samples.length).toBeGreaterThanOrEqual(0.62);
});

test.each(['dob', 'expiry', 'issuer'])('no document passes with a wrong %s', (fieldName) => {
  expect(passedSamples.filter((sample) => !hasExpectedFields(sample, [fieldName]))).toEqual([]);
});

test('at most one document passes with a number that hashes differently', () => {
  const wrongSamples = passedSamples.filter(
    ({ document, expected }) => normalizeNumber(document) !== normalizeNumber(expected),
  );
  expect(wrongSamples.length).toBeLessThanOrEqual(1);
});

test('at least 80% of the documents read have the exact name', () => {
  expect(exactNameCount / readSamples.length).toBeGreaterThanOrEqual(0.8);
});
