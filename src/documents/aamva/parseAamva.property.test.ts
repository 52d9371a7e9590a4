import issuerTable from '@assets/issuers.json';
import { buildAamvaPayload } from '@dev/specimens/aamvaPayload';
import * as fc from 'fast-check';

import { parseAamva } from './parseAamva';

const TODAY = '2027-01-08';
const PARAMETERS = { seed: 417, numRuns: 500 };

const dateArbitrary = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2070-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
// The prefixes imitate element IDs and subfile types.
const nameArbitrary = fc.stringMatching(/^(DBB|DAQ|DAC|ZCZC|IDDA|MA)[A-Z]{1,12}$/);
const fieldsArbitrary = fc.record({
  issuer: fc.constantFrom(...Object.keys(issuerTable)),
  givenName: nameArbitrary,
  surname: nameArbitrary,
  dob: dateArbitrary,
  expiry: dateArbitrary,
  issueDate: dateArbitrary,
  docNumber: fc.stringMatching(/^[A-Z0-9]{1,20}$/),
  subfileType: fc.constantFrom('DL', 'ID'),
});
const tokenArbitrary = fc.oneof(
  fc.constantFrom('\n', '\r', 'DL', 'ZC', 'DAQ', 'DBB', 'DAA', '^', '?;636028', '=', '19900312'),
  fc.string({ unit: 'binary', maxLength: 4 }),
);

function moveNumberToEnd(payload) {
  return payload.replace(/(DAQ.*)\n([^\r]*)/, '$2\n$1');
}

test('reads back the fields of a built payload', () => {
  const property = fc.property(fieldsArbitrary, (fields) => {
    expect(parseAamva(buildAamvaPayload(fields), TODAY)).toMatchObject({
      issuer: fields.issuer,
      givenName: fields.givenName,
      surname: fields.surname,
      dob: { earliest: fields.dob, latest: fields.dob },
      expiry: { earliest: fields.expiry, latest: fields.expiry },
      docNumber: fields.docNumber,
    });
  });

  fc.assert(property, PARAMETERS);
});

test.each(['', '%BC', '@\n\u001e\rANSI 636014090001DL00310100DLDAQ1\nDBB03121990\n'])(
  'never throws on arbitrary text after %j',
  (prefix) => {
    const property = fc.property(fc.array(tokenArbitrary, { size: 'medium' }), (tokens) => {
      expect(() => parseAamva(prefix + tokens.join(''), TODAY)).not.toThrow();
    });

    fc.assert(property, PARAMETERS);
  },
);

test('truncation never gives another birth date or number', () => {
  const property = fc.property(fieldsArbitrary, (fields) => {
    const payload = moveNumberToEnd(buildAamvaPayload(fields));

    for (let length = 0; length < payload.length; length++) {
      const document = parseAamva(payload.slice(0, length), TODAY);
      if (document === null) continue;
      expect([document.dob.latest, document.docNumber]).toEqual([fields.dob, fields.docNumber]);
    }
  });

  fc.assert(property, PARAMETERS);
});

// One digit replaced by another is undetectable here; PDF417 error correction prevents it.
test.each([
  ['deleting a character', 1, fc.constant('')],
  ['inserting a character', 0, fc.constantFrom(...'0129\n\rDZ -\0')],
  ['replacing a character with a non-digit', 1, fc.constantFrom(...'\n\rABDZ -\0')],
])('%s never gives another birth date', (_name, deleteCount, insertionArbitrary) => {
  const property = fc.property(fieldsArbitrary, insertionArbitrary, (fields, insertion) => {
    const payload = buildAamvaPayload(fields);

    const documents = Array.from(payload, (_character, index) =>
      parseAamva(payload.slice(0, index) + insertion + payload.slice(index + deleteCount), TODAY),
    );

    expect(documents.filter((document) => document && document.dob.latest !== fields.dob)).toEqual(
      [],
    );
  });

  fc.assert(property, { ...PARAMETERS, numRuns: 100 });
});
