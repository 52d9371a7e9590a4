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

/** The input of `buildAamvaPayload` for a valid licence. */
export const LICENCE_FIELDS = {
  issuer: 'CA',
  givenName: 'WREN',
  surname: 'ORR',
  dob: '1990-03-12',
  expiry: '2030-03-12',
  issueDate: '2025-02-20',
  docNumber: 'W7092301',
};
