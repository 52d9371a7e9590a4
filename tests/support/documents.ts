import type { ParsedDocument } from '@/documents/document';

export function buildExactDate(date: string) {
  return { earliest: date, latest: date, isReliable: true };
}

/** An adult's valid licence, with `overrides`. */
export function buildDocument(overrides = {}): ParsedDocument {
  return {
    kind: 'aamva',
    category: 'licence',
    issuer: 'CA',
    givenName: 'MAYA',
    surname: 'OKAFOR',
    dob: buildExactDate('1999-06-14'),
    expiry: buildExactDate('2030-06-14'),
    sex: 'F',
    under21Layout: false,
    docNumber: 'D4827193',
    chipPassword: null,
    checks: [{ id: 'issuer', status: 'pass' }],
    ...overrides,
  };
}
