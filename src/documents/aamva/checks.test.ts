import { buildAamvaPayload } from '@dev/specimens/aamvaPayload';
import { LICENCE_FIELDS } from '@tests/support/documents';

import { parseAamva } from './parseAamva';

const TODAY = '2027-01-08';

function buildPayload(fields = {}) {
  return buildAamvaPayload({ ...LICENCE_FIELDS, ...fields });
}

function getStatus(checkId, payload) {
  return parseAamva(payload, TODAY).checks.find(({ id }) => id === checkId)?.status;
}

describe('issuer', () => {
  test('passes when the address is in another state', () => {
    expect(getStatus('issuer', buildPayload({ elements: { DAJ: 'NV' } }))).toBe('pass');
  });

  test('is unknown for an unlisted IIN', () => {
    expect(getStatus('issuer', buildPayload().replace('636014', '636099'))).toBe('unknown');
  });
});

describe('numberFormat', () => {
  test.each([
    ['CA', 'W7092301', 'pass'],
    ['CA', '77092301', 'fail'],
    ['CA', 'W70923011', 'fail'],
    ['WA', 'ORR**OK274PB', 'pass'],
    ['ON', 'P0195-22017-45711', 'pass'],
    ['ON', '123-AB45-67890', 'pass'],
    ['NY', 'NONE', 'fail'],
  ])('%s number %s is a %s', (issuer, docNumber, status) => {
    expect(getStatus('numberFormat', buildPayload({ issuer, docNumber }))).toBe(status);
  });

  test('is omitted for an issuer with no known format', () => {
    expect(getStatus('numberFormat', buildPayload({ issuer: 'GU' }))).toBeUndefined();
  });
});

describe('dates', () => {
  const YEAR_FIRST = { DBB: '19900312', DBA: '20300312', DBD: '20250220' };
  const MONTH_FIRST = { DBB: '03121990', DBA: '03122030', DBD: '02202025' };

  test.each([
    ['an expired card', { expiry: '2026-03-12' }],
    ['a 41-year term', { expiry: '2066-03-12' }],
    ['an issue date of tomorrow', { issueDate: '2027-01-09' }],
    ['no issue date', { elements: { DBD: 'NONE' } }],
    ['no expiry date', { elements: { DBA: '00000000' } }],
  ])('passes with %s', (_name, fields) => {
    expect(getStatus('dates', buildPayload(fields))).toBe('pass');
  });

  test.each([
    ['a future birth date', { dob: '2027-01-09', elements: { DBD: '' } }],
    ['a future issue date', { issueDate: '2027-01-10' }],
    ['issue before birth', { issueDate: '1990-03-11' }],
    ['expiry before issue', { expiry: '2025-02-19' }],
    ['an invalid expiry date', { elements: { DBA: '02302030' } }],
    ['an invalid issue date', { elements: { DBD: '2025' } }],
    ['mixed date orders', { elements: { DBB: '19900312' } }],
  ])('fails with %s', (_name, fields) => {
    expect(getStatus('dates', buildPayload(fields))).toBe('fail');
  });

  test.each([
    ['CA', 'fail', YEAR_FIRST],
    ['WV', 'pass', YEAR_FIRST],
    ['WY', 'pass', YEAR_FIRST],
    ['ON', 'fail', MONTH_FIRST],
    ['NB', 'pass', MONTH_FIRST],
    ['QC', 'pass', MONTH_FIRST],
  ])("the other country's order in %s is a %s", (issuer, status, elements) => {
    expect(getStatus('dates', buildPayload({ issuer, elements }))).toBe(status);
  });

  test.each(['01', '02'])('passes with year-first US dates in version %s', (version) => {
    const payload = buildPayload({ elements: YEAR_FIRST }).replace('63601410', `636014${version}`);

    expect(getStatus('dates', payload)).toBe('pass');
  });
});

describe('under21Layout', () => {
  test.each([
    [{}, 'pass'],
    [{ DDH: '03122008', DDI: '03122009', DDJ: '03122011' }, 'pass'],
    [{ DDJ: '03112011' }, 'pass'],
    [{ DDJ: '3122011' }, 'pass'],
    [{ DDJ: '00000000' }, 'pass'],
    [{ DDJ: '03142011' }, 'fail'],
    [{ DDH: '03122026' }, 'fail'],
    [{ DDI: '03122027' }, 'fail'],
  ])('%j with birth date 1990-03-12 is a %s', (elements, status) => {
    expect(getStatus('under21Layout', buildPayload({ elements }))).toBe(status);
  });

  test.each(['02282029', '03012029'])('accepts DDJ %s for a 29 February birthday', (value) => {
    const payload = buildPayload({ dob: '2008-02-29', elements: { DDJ: value } });

    expect(getStatus('under21Layout', payload)).toBe('pass');
  });

  test('is omitted for a Canadian card', () => {
    expect(getStatus('under21Layout', buildPayload({ issuer: 'ON' }))).toBeUndefined();
  });
});
