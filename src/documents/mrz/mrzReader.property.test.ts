import * as fc from 'fast-check';

import { buildMrzLines } from '@dev/specimens/mrzLines';

import { normalizeDocumentNumber } from '../documentNumber';
import { createMrzReader } from './mrzReader';
import { parseMrz } from './parseMrz';

const TODAY = '2027-01-08';
const PARAMETERS = { seed: 9303, numRuns: 200 };

function generateDate(min, max) {
  return fc
    .date({ min: new Date(min), max: new Date(max), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
}

const holders = fc.record(
  {
    kind: fc.constantFrom('td1', 'td2', 'td3'),
    issuer: fc.constantFrom('GBR', 'DEU', 'FRA', 'ITA', 'USA', 'ISL'),
    givenName: fc.stringMatching(/^[A-Z]{2,7}( [A-Z]{3,6})?$/).filter((name) => !/KK/.test(name)),
    surname: fc.stringMatching(/^[A-Z]{2,12}$/).filter((name) => !/KKK/.test(name)),
    dob: generateDate('1930-01-01', '2019-12-31'),
    expiry: generateDate('2020-01-01', '2040-12-31'),
    docNumber: fc.stringMatching(/^[A-Z]{0,2}[0-9]{6,7}$/),
    sex: fc.constantFrom('M', 'F'),
  },
  { noNullPrototype: true },
);

// Replaces, deletes or inserts at one index of the joined lines.
const edits = fc.record({ index: fc.nat(92), text: fc.stringMatching(/^[A-Z0-9<«cs ]{0,2}$/) });

function applyEdits(lines, frameEdits) {
  const edited = frameEdits.reduce(
    (frame, { index, text }) => frame.slice(0, index) + text + frame.slice(index + 1),
    lines.join('\n'),
  );
  return edited.split('\n');
}

function readFrames(frames) {
  const reader = createMrzReader(TODAY);
  for (const frame of frames) {
    const result = reader.addFrame(frame);
    if (result.status === 'confirmed') return result.document;
  }
  return reader.getBestDocument();
}

function summarizeDocument({ kind, issuer, givenName, surname, dob, expiry, docNumber, sex }) {
  return normalizeNumber({
    kind,
    issuer,
    givenName,
    surname,
    dob: dob?.latest,
    expiry: expiry?.latest,
    docNumber,
    sex,
  });
}

function normalizeNumber(holder) {
  return { ...holder, docNumber: normalizeDocumentNumber(holder.docNumber, holder.kind) };
}

test('no text makes the reader throw', () => {
  const lines = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[A-Z0-9<« ]{20,95}$/));
  const damagedFrames = fc
    .tuple(holders, fc.array(edits), fc.array(lines, { maxLength: 3 }))
    .map(([holder, frameEdits, otherLines]) => [
      ...otherLines,
      ...applyEdits(buildMrzLines(holder), frameEdits),
    ]);
  fc.assert(
    fc.property(fc.array(damagedFrames, { maxLength: 3 }), (frames) => {
      expect(() => readFrames(frames)).not.toThrow();
    }),
    PARAMETERS,
  );
});

test('no text makes parseMrz throw', () => {
  const texts = fc.stringMatching(/^[PI]([A-Z0-9<]{71}|[0-9<]{87}|[0-9<]{89})$/);
  fc.assert(
    fc.property(texts, (text) => {
      expect(() => parseMrz(text, TODAY)).not.toThrow();
    }),
    PARAMETERS,
  );
});

test('the reader returns the fields that the lines were built from', () => {
  fc.assert(
    fc.property(holders, (holder) => {
      const lines = buildMrzLines(holder);
      expect(summarizeDocument(readFrames([lines, lines]))).toEqual(normalizeNumber(holder));
    }),
    PARAMETERS,
  );
});

test('noise never gives a wrong date that is marked reliable', () => {
  const noise = fc.array(fc.array(edits, { maxLength: 4 }), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(holders, noise, (holder, editsByFrame) => {
      const document = readFrames(
        editsByFrame.map((frameEdits) => applyEdits(buildMrzLines(holder), frameEdits)),
      );
      const wrongDates = ['dob', 'expiry'].filter(
        (name) =>
          document?.[name]?.isReliable &&
          document[name].earliest === document[name].latest &&
          document[name].latest !== holder[name],
      );
      expect(wrongDates).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('documents swapped between frames never mix their fields', () => {
  const sharedFields = fc.subarray(['surname', 'dob', 'expiry']);
  const views = fc.array(fc.record({ holderIndex: fc.nat(1), hiddenLineIndex: fc.nat(5) }));
  fc.assert(
    fc.property(holders, holders, sharedFields, views, (first, other, fieldNames, frameViews) => {
      const shared = Object.fromEntries(
        ['kind', 'issuer', ...fieldNames].map((name) => [name, first[name]]),
      );
      const pair = [
        { ...first, docNumber: '537190428' },
        { ...other, ...shared, docNumber: '537190429' },
      ];
      const document = readFrames(
        frameViews.map(({ holderIndex, hiddenLineIndex }) =>
          buildMrzLines(pair[holderIndex]).filter((_line, index) => index !== hiddenLineIndex),
        ),
      );
      fc.pre(document !== null);
      expect(pair).toContainEqual(summarizeDocument(document));
    }),
    PARAMETERS,
  );
});
