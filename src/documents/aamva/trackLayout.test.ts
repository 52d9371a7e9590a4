import { parseAamva } from './parseAamva';

const TODAY = '2027-01-08';

function parseTracks({
  track1 = '%BCMARLOVEN^BRASK,$OTIS ARLO^63 FERN AV$MARLOVEN BC  V5T 2K6^?',
  track2 = ';6360283759160=300819900817=?',
  track3 = '_%0AV5T2K6                     M176 74BLKBRN9704182635                H#)!B(T7K4M?',
} = {}) {
  return parseAamva(track1 + track2 + track3, TODAY);
}

test('reads a British Columbia licence', () => {
  expect(parseTracks()).toEqual({
    kind: 'aamva',
    category: 'licence',
    issuer: 'BC',
    givenName: 'OTIS',
    surname: 'BRASK',
    dob: { earliest: '1990-08-17', latest: '1990-08-17', isReliable: true },
    expiry: { earliest: '2030-08-17', latest: '2030-08-31', isReliable: true },
    sex: 'M',
    under21Layout: null,
    docNumber: '3759160',
    chipPassword: null,
    checks: [
      { id: 'issuer', status: 'pass' },
      { id: 'numberFormat', status: 'pass' },
      { id: 'dates', status: 'pass' },
    ],
  });
});

test('reads a nine-digit number as an ID card', () => {
  expect(parseTracks({ track2: ';636028007318452=300819900817=?' }).category).toBe('idCard');
});

test.each([
  ['no start sentinel', 'BCMARLOVEN^BRASK,$OTIS^63 FERN AV^?', 'BRASK'],
  ['a full city', '%BCNORTH VANCOUVBRASK,$OTIS^63 FERN AV^?', 'BRASK'],
  ['a full city and its caret', '%BCPRINCE GEORGE^BRASK,$OTIS^63 FERN AV^?', 'BRASK'],
  [
    'a full name',
    '%BCMARLOVEN^BRAMWORTH-CORVELLI DU LO VANE,$OTIS63 FERN AV^?',
    'BRAMWORTH-CORVELLI DU LO VANE',
  ],
])('reads the name from a track with %s', (_name, track1, surname) => {
  expect(parseTracks({ track1 })).toMatchObject({ givenName: 'OTIS', surname });
});

test.each([
  ['3002', '20000229', '2030-02-28', '2030-02-28'],
  ['3004', '19900817', '2030-04-17', '2030-04-30'],
  ['3099', '19900817', '2030-08-17', '2030-08-17'],
  ['3088', '19900817', '2031-08-31', '2031-08-31'],
])('reads expiry %s with birth date %s as %s to %s', (expiry, dob, earliest, latest) => {
  const document = parseTracks({ track2: `;6360283759160=${expiry}${dob}=?` });

  expect(document.expiry).toEqual({ earliest, latest, isReliable: true });
});

test.each([
  ['77', 'pass'],
  ['13', 'fail'],
])('expiry month %s gives no expiry and a dates %s', (month, status) => {
  expect(parseTracks({ track2: `;6360283759160=30${month}19900817=?` })).toMatchObject({
    expiry: null,
    checks: expect.arrayContaining([{ id: 'dates', status }]),
  });
});

test('reads a card without track 3', () => {
  expect(parseTracks({ track3: '' })).toMatchObject({ docNumber: '3759160', sex: null });
});

test.each([
  ['is absent', ''],
  ['is truncated', ';6360283759160=3008199008'],
  ['has an invalid birth date', ';6360283759160=300819900231=?'],
])('returns null when track 2 %s', (_name, track2) => {
  expect(parseTracks({ track2, track3: '' })).toBeNull();
});
