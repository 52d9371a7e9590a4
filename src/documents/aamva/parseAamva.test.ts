import { buildAamvaPayload } from '@dev/specimens/aamvaPayload';
import { LICENCE_FIELDS } from '@tests/support/documents';

import { parseAamva } from './parseAamva';

const TODAY = '2027-01-08';
const PAYLOAD =
  '@\n\u001e\rANSI 636014090002DL00410102ZC01430009DLDAQW7092301\nDCSTREVANE\nDACMILOS\nDADUNA\n' +
  'DBD03052024\nDBB03261973\nDBA03262029\nDBC1\nDAJCA\nDCGUSA\rZCZCAGRN\r';
const DOCUMENT = {
  kind: 'aamva',
  category: 'licence',
  issuer: 'CA',
  givenName: 'MILOS',
  surname: 'TREVANE',
  dob: { earliest: '1973-03-26', latest: '1973-03-26', isReliable: true },
  expiry: { earliest: '2029-03-26', latest: '2029-03-26', isReliable: true },
  sex: 'M',
  under21Layout: false,
  docNumber: 'W7092301',
  chipPassword: null,
  checks: [
    { id: 'issuer', status: 'pass' },
    { id: 'numberFormat', status: 'pass' },
    { id: 'dates', status: 'pass' },
    { id: 'under21Layout', status: 'pass' },
  ],
};

function parseSpecimen(fields) {
  return parseAamva(buildAamvaPayload({ ...LICENCE_FIELDS, ...fields }), TODAY);
}

test('reads a California licence', () => {
  expect(parseAamva(PAYLOAD, TODAY)).toEqual(DOCUMENT);
});

test.each([
  ['LF separators', PAYLOAD.replaceAll('\r', '\n')],
  ['CR separators', PAYLOAD.replaceAll('\n', '\r')],
  ['CRLF separators', PAYLOAD.replace(/[\r\n]/g, '\r\n')],
  ['no CR', PAYLOAD.replaceAll('\r', '')],
  ['U+0090 around each separator', PAYLOAD.replaceAll('\n', '\u0090\n\u0090')],
  ['lower case', PAYLOAD.toLowerCase()],
  ['a byte order mark and leading spaces', `\ufeff  ${PAYLOAD}`],
  ['trailing spaces', PAYLOAD.replace(/[\r\n]|$/g, '  $&')],
  ['exactly 8 KB', PAYLOAD.padEnd(8192)],
])('reads the same document from a payload with %s', (_name, payload) => {
  expect(parseAamva(payload, TODAY)).toEqual(DOCUMENT);
});

test.each([
  ['an empty payload', ''],
  ['a boarding pass', 'M1DACOSTA/DAQUAN      EK7R2TB YULFRAAC 0412 014Y027C0063 100'],
  ['a vehicle registration', '@\n\u001e\rAAMVA6360360201VH00290046VHVAD2K7RM41T8PB603172\r'],
  ['binary data', '\u0001\u009b\u0009E\0\0\u00ff\u00fe'],
  ["Android's display value", 'DL Brask  Otis'],
  ['a payload over 8 KB', PAYLOAD.padEnd(8193)],
  ['a payload with no separators', PAYLOAD.replace(/[\r\n]/g, '')],
  ['a payload with printable separators', PAYLOAD.replace(/[\r\n]/g, '|')],
  ['no birth date', PAYLOAD.replace('DBB03261973\n', '')],
  ['an invalid birth date', PAYLOAD.replace('DBB0326', 'DBB0230')],
  ['no number', PAYLOAD.replace('W7092301', ' - ')],
  ['a number over 25 characters', PAYLOAD.replace('W7092301', '1'.repeat(26))],
])('returns null for %s', (_name, payload) => {
  expect(parseAamva(payload, TODAY)).toBeNull();
});

test.each([
  ['636014', 'NV', 'CA'],
  ['636099', 'NV', 'NV'],
  ['636099', '', '636099'],
])('IIN %s with address state %p gives issuer %s', (iin, addressState, issuer) => {
  const payload = PAYLOAD.replace('636014', iin).replace('DAJCA', `DAJ${addressState}`);

  expect(parseAamva(payload, TODAY).issuer).toBe(issuer);
});

test.each([
  ['EN', 'licence'],
  ['ID', 'idCard'],
])('subfile type %s gives category %s', (type, category) => {
  expect(parseAamva(PAYLOAD.replaceAll('DL', type), TODAY).category).toBe(category);
});

test.each([
  ['Q 916 609 137 896', 'Q916609137896'],
  ['H3966-63629-16006', 'H39666362916006'],
  ['00003812582', '00003812582'],
])('reads the number %s as %s', (docNumber, expected) => {
  expect(parseSpecimen({ docNumber }).docNumber).toBe(expected);
});

test.each([
  ['2', 'F'],
  ['F', 'F'],
  ['9', 'X'],
  ['', null],
])('reads the sex code %p as %p', (code, sex) => {
  expect(parseSpecimen({ elements: { DBC: code } }).sex).toBe(sex);
});

test('reads a non-expiring card with a null expiry', () => {
  expect(parseSpecimen({ elements: { DBA: 'NONE' } }).expiry).toBeNull();
});

test.each([
  [true, 'issued the day before the 21st birthday', { issueDate: '2011-03-11' }],
  [false, 'issued on the 21st birthday', { issueDate: '2011-03-12' }],
  [null, 'with no issue date', { elements: { DBD: 'NONE' } }],
  [null, 'from Canada', { issuer: 'ON', issueDate: '2011-03-11' }],
])('under21Layout is %p for a card %s', (expected, _name, fields) => {
  expect(parseSpecimen(fields).under21Layout).toBe(expected);
});
