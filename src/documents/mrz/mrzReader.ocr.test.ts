import { createMrzReader } from './mrzReader';
import { parseMrz } from './parseMrz';

const TODAY = '2027-01-08';

const NAME_LINE = 'P<GBRASHENFORD<<IMOGEN<ROSE<<<<<<<<<<<<<<<<<';
const DATA_LINE = '5371904287GBR0204093F3208140<<<<<<<<<<<<<<06';
const PASSPORT = [NAME_LINE, DATA_LINE];
const CARD = [
  'IDD<<L8M30XT642<<<<<<<<<<<<<<<',
  '0406277<2909129D<<<<<<<<<<<<<6',
  'BRUNNHOLZ<<JONAS<<<<<<<<<<<<<<',
];
const FRENCH_CARD = [
  'IDFRADUMESNARD<<<<<<<<<<<<<<<<693041',
  '1804693041721CAMILLE<<<<<<<9903229F9',
];

function readTwice(lines) {
  const reader = createMrzReader(TODAY);
  reader.addFrame(lines);
  reader.addFrame(lines);
  return reader.getBestDocument();
}

function editLines(original, replacement) {
  return (lines) => lines.map((line) => line.replace(original, replacement));
}

describe.each([
  ['passport', PASSPORT],
  ['TD1 card', CARD],
  ['French card', FRENCH_CARD],
])('a %s reads the same', (_documentName, lines) => {
  test.each([
    ['reversed lines', (frame) => [...frame].reverse()],
    ['line breaks in one string', (frame) => [frame.join('\r\n')]],
    ['concatenated lines', (frame) => [frame.join('')]],
    ['concatenated lines that lost a filler', (frame) => [frame.join(' ').replace('<<<<', '<<<')]],
    ['split lines', (frame) => frame.flatMap((line) => [line.slice(0, 12), line.slice(12)])],
    [
      'swapped halves of a line',
      ([first, second, ...rest]) => [first, second.slice(17), second.slice(0, 17), ...rest],
    ],
    ['a repeated line', (frame) => [...frame, frame[1]]],
    [
      'printed text around it',
      (frame) => ['Date of birth (4)', 'PLACE OF BIRTH', ...frame, 'SIGNATURE'],
    ],
    ['inserted spaces', editLines(/\d{3}/g, '$& ')],
    ['stray punctuation', editLines(/.+/, '_ $& —')],
    ['lower case', editLines(/[OPUVZ]/g, (letter) => letter.toLowerCase())],
    [
      'Cyrillic homoglyphs',
      editLines(/[ABEM]/g, (letter) => ({ A: 'А', B: 'В', E: 'Е', M: 'М' })[letter]),
    ],
    ['« for two fillers', editLines(/<</g, '«')],
    ['« for one filler', editLines(/</g, '«')],
    ['‹ for a filler', editLines(/</g, '‹')],
    ['a bracket for a filler', editLines('<<<<', '<(<<')],
    ['K, S, C and E in a filler run', editLines('<<<<<<<', '<<<KSCE')],
    ['lower-case letters in a filler run', editLines('<<<<<<', '<<sce<')],
    ['dropped fillers', editLines('<<<<<<<', '<<<<')],
    ['added fillers', editLines('<<<<<<<', '<<<<<<<<<')],
    ['O for 0', editLines(/0/g, 'O')],
    ['0 for O and 5 for S', editLines(/[OS]/g, (letter) => (letter === 'O' ? '0' : '5'))],
  ])('with %s', (_errorName, addErrors) => {
    expect(readTwice(addErrors(lines))).toEqual(parseMrz(lines.join(''), TODAY));
  });
});

test.each([
  ['a space for a filler', 'P<GBRASHENFORD<<IMOGEN ROSE<<<<<<<<'],
  ['a space in the separator', 'P<GBRASHENFORD< IMOGEN<ROSE<<<<<<<<<<<<<<<<<'],
  ['a space inside a word', 'P<GBRASHEN FORD<<IMOGEN<ROSE<<<<<<<<<<<<<<<<<'],
  ['K inside the separator', 'P<GBRASHENFORD<K<IMOGEN<ROSE<<<<<<<<<<<<<<<<<'],
  ['s for half of the separator', 'P<GBRASHENFORDs<IMOGEN<ROSE<<<<<<<<<<<<<<<<<'],
  ['a lengthened separator', 'P<GBRASHENFORD<<<IMOGEN<ROSE<<<<<<<<<<<<<<<<<'],
  ['K in the document code', 'PKGBRASHENFORD<<IMOGEN<ROSE<<<<<<<<<<<<<<<<<'],
  ['no filler in the document code', 'PGBRASHENFORD<<IMOGEN<ROSE<<<<<<<<<<<<<<<<<'],
])('repairs a name line with %s', (_name, nameLine) => {
  expect(readTwice([nameLine, DATA_LINE])).toMatchObject({
    issuer: 'GBR',
    surname: 'ASHENFORD',
    givenName: 'IMOGEN ROSE',
  });
});

test.each([
  ['a name of filler-like letters', ['P<GBRECK<<KEES<ECE<<<<<<<<<<<<<<<<<<<<<<<<<<', DATA_LINE]],
  ['the initial K', ['P<GBRASHENFORD<<IMOGEN<K<<<<<<<<<<<<<<<<<<<<', DATA_LINE]],
  ['a name inside another name', ['P<GBRANDRES<<ANDRE<<<<<<<<<<<<<<<<<<<<<<<<<<', DATA_LINE]],
  ['an issuer other than the nationality', [NAME_LINE.replace('GBR', 'EUE'), DATA_LINE]],
  ['an unlisted issuer', editLines('GBR', 'UTO')(PASSPORT)],
  [
    'the letter O in a number',
    [
      'P<BRAALVARENGO<<THIAGO<<<<<<<<<<<<<<<<<<<<<<',
      'FO047193<9BRA9208304M2811213<<<<<<<<<<<<<<02',
    ],
  ],
  [
    'the digits in a Russian name',
    [
      'PNRUS3ERNY4EVA<<NATAL98<IL9INI3NA<<<<<<<<<<<',
      '4513827169RUS9403121F<<<<<<<7140420770093<86',
    ],
  ],
  [
    'the code of a US green card',
    [
      'C1USA2048173658MSC2190417352<<',
      '8802141M3109052BRA<<<<<<<<<<<4',
      'TEIXEIRAL<<BRUNO<<J<M<<<<<<<<<',
    ],
  ],
  ['the code of an Estonian permit', editLines('IDD<<', 'RPEST')(CARD)],
])('leaves %s unchanged', (_name, lines) => {
  expect(readTwice(lines)).toMatchObject(parseMrz(lines.join(''), TODAY));
});

test.each([
  [
    'a homoglyph in a digit column',
    ['P<GBRWREN<<ADA<<<<', 'S37I9O42B7GBR0204093F3208140<<<<06'],
    '537190428',
  ],
  [
    'a homoglyph in a letter column',
    ['P<AUSWREN<<ADA<<<<', 'P847103681AUS9806216<3010127<41827305K<<<<80'],
    'PB4710368',
  ],
  ['OO for 00', ['IDSLVOO47391628<<<<', '9405125F3008063SLV<<<<2', 'WREN<<ADA<<<<'], '004739162'],
  ['K for its filler', ['P<INDWREN<<ADA<<<<', 'U5820413K7IND9509023F3001190<<<<6'], 'U5820413'],
  [
    'K for its filler and no known format',
    ['P<LKAWREN<<ADA<<<<', 'N9038461k2LKA0002299F3107221<<<<02'],
    'N9038461',
  ],
  ['K among its fillers', ['P<PRYWREN<<ADA<<<<', 'R204718<K1PRY8911148M2902050<<<<06'], 'R204718'],
  ['a dropped filler', ['P<PRYWREN<<ADA<<<<', 'R204718<1PRY8911148M2902050<<<<06'], 'R204718'],
  [
    'K for the overflow marker',
    ['IDBEL595204718K3350<<<<', '0007098F3201255BEL000709214483', 'WREN<<ADA<<<<'],
    '595204718335',
  ],
])('repairs a number with %s', (_name, lines, docNumber) => {
  expect(readTwice(lines).docNumber).toBe(docNumber);
});

test('does not turn a series letter into a digit to make an altered number pass', () => {
  const { checks } = readTwice([
    'P<MYSWREN<<ADA<<<<',
    'A513041822MYS9403154M2808082940315105927<<20',
  ]);
  expect(checks).toContainEqual({ id: 'checkDigits', status: 'fail' });
});

test('does not pass when OCR stops before the composite check digit', () => {
  const { checks } = readTwice([NAME_LINE, DATA_LINE.slice(0, -4)]);
  expect(checks).toContainEqual({ id: 'checkDigits', status: 'unknown' });
});
