import { buildMrzLines } from '@dev/specimens/mrzLines';

import { parseMrz } from './parseMrz';

const TODAY = '2027-01-08';

const PASSPORT = [
  'P<GBRPENHALLICK<<OLIVER<JAMES<<<<<<<<<<<<<<<',
  '5488301926GBR9912315M3103094<<<<<<<<<<<<<<06',
];
const TD1_CARD = [
  'IDCHEE3920571<7<<<<<<<<<<<<<<<',
  '8903048M3206283CHE<<<<<<<<<<<4',
  'AEBERHOLD<<RETO<<<<<<<<<<<<<<<',
];
const TD2_CARD = ['ITD<<HOLZAMMER<<PAULA<<<<<<<<<<<<<<<', 'G4820173<5D<<0705110<2703017<<<<<<<4'];
const FRENCH_CARD = [
  'IDFRALE<GUERNEC<<<<<<<<<<<<<<<352018',
  '1907352018466YANN<<ERWAN<<L0412133M4',
];
const BELGIAN_CARD = [
  'IDBEL595204718<3350<<<<<<<<<<<',
  '0007098F3201255BEL000709214483',
  'VERSTRAELEN<<LOTTE<<<<<<<<<<<<',
];
const BELGIAN_MARKER_CARD = [
  'IDBEL592618304<7298<<<<<<<<<<<',
  '8711186M2809034BEL871118307523',
  'DELVAUXIN<<THIBAULT<R<<<<<<<<<',
];
const MEXICAN_CARD = [
  'IDMEX2390418573<<1408127503961',
  '0211200H3112319MEX<01<<20847<1',
  'OLVERAN<CRUZ<<EMILIANO<<<<<<<<',
];
const MOLDOVAN_CARD = [
  'IDMDAROTARESCU<<ELENA<<<<<<<<<<<<<<<',
  'A420917388MDA5102231F<<<<<<0<<<<<<<2',
];

function parseLines(lines) {
  return parseMrz(lines.join(''), TODAY);
}

function parseEdited(lines, original, replacement) {
  return parseMrz(lines.join('').replace(original, replacement), TODAY);
}

function parseSpecimen(overrides) {
  return parseLines(
    buildMrzLines({
      kind: 'td3',
      issuer: 'GBR',
      givenName: 'ADA',
      surname: 'WREN',
      dob: '1990-05-17',
      expiry: '2031-03-09',
      docNumber: '548830192',
      ...overrides,
    }),
  );
}

describe('layouts', () => {
  test('reads every field of a passport', () => {
    expect(parseLines(PASSPORT)).toEqual({
      kind: 'td3',
      category: 'passport',
      issuer: 'GBR',
      givenName: 'OLIVER JAMES',
      surname: 'PENHALLICK',
      dob: { earliest: '1999-12-31', latest: '1999-12-31', isReliable: true },
      expiry: { earliest: '2031-03-09', latest: '2031-03-09', isReliable: true },
      sex: 'M',
      under21Layout: null,
      docNumber: '548830192',
      chipPassword: '548830192699123153103094',
      checks: [
        { id: 'issuer', status: 'pass' },
        { id: 'checkDigits', status: 'pass' },
      ],
    });
  });

  test.each([
    ['TD1', TD1_CARD, { kind: 'td1', givenName: 'RETO', docNumber: 'E3920571' }],
    ['TD2', TD2_CARD, { kind: 'td2', givenName: 'PAULA', docNumber: 'G4820173' }],
    ['French', FRENCH_CARD, { kind: 'td2', givenName: 'YANN ERWAN L', docNumber: '190735201846' }],
  ])('reads a %s card', (_name, lines, expected) => {
    expect(parseLines(lines)).toMatchObject({ category: 'idCard', ...expected });
  });

  test('appends the overflow of a long number', () => {
    expect(parseLines(BELGIAN_CARD).docNumber).toBe('595204718335');
  });

  test.each([
    ['a visa', ['VCFRABENSALLAH<<KARIM<<<<<<<<<<<<<<<', '6047182930DZA9112274M2705206<M901121']],
    ['a one-line licence', ['D1NLD15730418296K4T82MW7R31X54']],
    ['lower case', PASSPORT.map((line) => line.toLowerCase())],
    ['a blank number', [PASSPORT[0], '<<<<<<<<<0GBR9912315M3103094<<<<<<<<<<<<<<06']],
    ['empty text', []],
  ])('returns null for %s', (_name, lines) => {
    expect(parseLines(lines)).toBeNull();
  });
});

describe('check digits', () => {
  test.each([
    ['TD1', TD1_CARD],
    ['TD2', TD2_CARD],
    ['the French card', FRENCH_CARD],
    ['a long number', BELGIAN_CARD],
    ['a long number whose checksum includes the marker', BELGIAN_MARKER_CARD],
    ['a blank expiry', MOLDOVAN_CARD],
  ])('pass on %s', (_name, lines) => {
    expect(parseLines(lines).checks).toContainEqual({ id: 'checkDigits', status: 'pass' });
  });

  test.each([
    ['number', '1926GBR', '1921GBR'],
    ['birth date', '9912315', '9912316'],
    ['expiry', '3103094', '3103095'],
    ['optional data', '<06', '<17'],
    ['composite', '<06', '<07'],
  ])('fail when the %s check digit is altered', (_name, original, replacement) => {
    const { checks } = parseEdited(PASSPORT, original, replacement);
    expect(checks).toContainEqual({ id: 'checkDigits', status: 'fail' });
  });
});

describe('birth date', () => {
  test.each(['2027-01-08', '1927-01-09', '1949-06-30', '2000-02-29'])(
    'chooses the century of %s',
    (dob) => {
      expect(parseSpecimen({ dob }).dob.latest).toBe(dob);
    },
  );

  test('precedes the expiry', () => {
    expect(parseSpecimen({ dob: '1925-10-03', expiry: '2024-06-17' }).dob.latest).toBe(
      '1925-10-03',
    );
  });

  test.each([
    ['1971-06-<<', '1971-06-01', '1971-06-30'],
    ['2002-<<-<<', '2002-01-01', '2002-12-31'],
    ['1966-00-00', '1966-01-01', '1966-12-31'],
    ['2027-<<-<<', '2027-01-01', '2027-01-08'],
  ])('is a range for %s', (dob, earliest, latest) => {
    expect(parseSpecimen({ dob }).dob).toEqual({ earliest, latest, isReliable: true });
  });

  test.each(['<<<<-<<-<<', '2001-02-29', '1990-13-01'])('is null for %s', (dob) => {
    expect(parseSpecimen({ dob }).dob).toBeNull();
  });

  test('stays as printed and is unreliable when its check digit fails', () => {
    const { dob } = parseEdited(PASSPORT, '9912315', '9812315');
    expect(dob).toEqual({ earliest: '1998-12-31', latest: '1998-12-31', isReliable: false });
  });
});

describe('expiry', () => {
  test.each([
    ['td3', 'GBR', '2077-01-01'],
    ['td3', 'GBR', '1978-01-01'],
    ['td3', 'VNM', '1999-12-31'],
    ['td1', 'VNM', '2099-12-31'],
    ['td1', 'ESP', '2099-01-01'],
  ])('chooses the century on a %s of %s for %s', (kind, issuer, expiry) => {
    expect(parseSpecimen({ kind, issuer, expiry }).expiry.latest).toBe(expiry);
  });

  test.each([
    ['blank', MOLDOVAN_CARD],
    ['not in the layout', FRENCH_CARD],
  ])('is null when %s', (_name, lines) => {
    expect(parseLines(lines).expiry).toBeNull();
  });
});

describe('issuer', () => {
  test('is DEU for the code D', () => {
    expect(parseLines(TD2_CARD).issuer).toBe('DEU');
  });

  test.each([
    ['DEU', 'pass'],
    ['RKS', 'pass'],
    ['UNO', 'pass'],
    ['XOM', 'pass'],
    ['UTO', 'unknown'],
  ])('%s gives %s', (issuer, status) => {
    expect(parseSpecimen({ issuer }).checks).toContainEqual({ id: 'issuer', status });
  });
});

describe('holder', () => {
  test.each([
    { surname: 'MEHRUNA', givenName: '' },
    { surname: '', givenName: 'HARLEEN DEVIKA' },
  ])('may have the single name $surname$givenName', (name) => {
    expect(parseSpecimen(name)).toMatchObject(name);
  });

  test.each([
    ['F', 'F'],
    ['X', 'X'],
    ['<', null],
  ])('has sex %s as %s', (sex, expected) => {
    expect(parseSpecimen({ sex }).sex).toBe(expected);
  });

  test.each([
    ['H', 'M'],
    ['M', 'F'],
  ])('has sex %s as %s on a Mexican voter card', (sex, expected) => {
    expect(parseEdited(MEXICAN_CARD, 'H', sex).sex).toBe(expected);
  });
});

describe('chip password', () => {
  test('keeps the fillers of a short number', () => {
    expect(parseLines(TD1_CARD).chipPassword).toBe('E3920571<789030483206283');
  });

  test('holds all of a long number', () => {
    expect(parseLines(BELGIAN_CARD).chipPassword).toBe('595204718335000070983201255');
  });

  test.each([
    ['IDFRA', FRENCH_CARD],
    ['IPUSA', TD1_CARD],
    ['C1USA', TD1_CARD],
    ['PNRUS', PASSPORT],
  ])('is null for %s, which has no chip', (header, lines) => {
    expect(parseEdited(lines, /^.{5}/, header).chipPassword).toBeNull();
  });
});
