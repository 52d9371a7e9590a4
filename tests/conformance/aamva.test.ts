import { readFileSync } from 'node:fs';

import issuerTable from '@assets/issuers.json';

import { parseAamva } from '@/documents/aamva/parseAamva';
import { getExactDate } from '@/documents/document';

import { readDataJsonLines, resolveDataPath } from './dataDirectory';

const TODAY = '2027-01-08';

const cases = readDataJsonLines('aamva-cases.jsonl');
const readableCases = cases.filter(({ expected }) => expected !== null);

function readFields(payload) {
  const document = parseAamva(payload, TODAY);
  if (document === null) return null;
  const { issuer, givenName, surname, docNumber } = document;
  const expiry = document.expiry?.latest ?? null;
  return { issuer, givenName, surname, dob: getExactDate(document.dob), expiry, docNumber };
}

function readIssuerRows() {
  const lines = readFileSync(resolveDataPath('issuers.csv'), 'utf8').trim().split(/\r?\n/);
  const [columns, ...rows] = lines.map((line) =>
    Array.from(line.matchAll(/(?:^|,)(?:"([^"]*)"|([^,]*))/g), (match) => match[1] ?? match[2]),
  );
  return rows.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
}

describe('aamva-cases.jsonl', () => {
  test.each(cases)('$id gives the expected fields', ({ payload, expected }) => {
    expect(readFields(payload)).toEqual(expected);
  });

  test.each(cases.filter(({ formatChecksPass }) => formatChecksPass))(
    '$id passes every format check',
    ({ payload }) => {
      const { checks } = parseAamva(payload, TODAY);

      expect(checks.filter(({ status }) => status !== 'pass')).toEqual([]);
    },
  );

  test.each([
    ['LF separators', (payload) => payload.replace(/\r\n?/g, '\n')],
    ['CR separators', (payload) => payload.replace(/\r?\n/g, '\r')],
    ['CRLF separators', (payload) => payload.replace(/\r\n|\r|\n/g, '\r\n')],
    ['lower case', (payload) => payload.toLowerCase()],
    ['a byte order mark and leading spaces', (payload) => `\ufeff  ${payload}`],
    ['trailing spaces on each line', (payload) => payload.replace(/\r\n|\r|\n|$/g, '  $&')],
  ])('every case gives the same result with %s', (_name, transform) => {
    const documents = cases.map(({ payload }) => parseAamva(transform(payload), TODAY));

    expect(documents).toEqual(cases.map(({ payload }) => parseAamva(payload, TODAY)));
  });

  test.each(readableCases)('no prefix of $id gives another identity', ({ payload, expected }) => {
    const { issuer, docNumber, dob } = expected;

    for (let length = 0; length < payload.length; length++) {
      const fields = readFields(payload.slice(0, length));
      if (fields !== null) expect(fields).toMatchObject({ issuer, docNumber, dob });
    }
  });
});

describe('issuers.csv', () => {
  const rows = readIssuerRows();

  test('has the same issuers as issuers.json', () => {
    expect(Object.keys(issuerTable).sort()).toEqual(rows.map(({ code }) => code).sort());
  });

  test.each(rows)('agrees with issuers.json on $code', (row) => {
    expect(issuerTable[row.code]).toMatchObject({
      name: row.name,
      country: row.country,
      iins: row.iins.split(' '),
      numberPatterns: [...new Set([row.licence_pattern, row.id_card_pattern])].filter(Boolean),
      dateOrder: row.standard_date_order,
    });
  });
});
