import { buildMrzLines } from '@dev/specimens/mrzLines';

import { createMrzReader } from './mrzReader';

const TODAY = '2027-01-08';

const NAME_LINE = 'P<GBRASHENFORD<<IMOGEN<ROSE<<<<<<<<<<<<<<<<<';
const DATA_LINE = '5371904287GBR0204093F3208140<<<<<<<<<<<<<<06';
const PASSPORT = [NAME_LINE, DATA_LINE];
const TWIN = {
  kind: 'td3',
  issuer: 'GBR',
  givenName: 'FREYA',
  surname: 'ASHENFORD',
  dob: '2002-04-09',
  expiry: '2032-08-14',
  docNumber: '537190429',
  sex: 'F',
};
const TWIN_PASSPORT = buildMrzLines(TWIN);
const PENDING = { status: 'pending', isNewDocument: false };

/** Returns the result of the last frame, and the best document after it. */
function readFrames(...frames) {
  const reader = createMrzReader(TODAY);
  const results = frames.map((frame) => reader.addFrame(frame));
  return { result: results.at(-1), document: reader.getBestDocument() };
}

function editPassport(original, replacement) {
  return PASSPORT.map((line) => line.replace(original, replacement));
}

describe('frames without an MRZ', () => {
  test.each([
    ['no text', []],
    [
      'the front of a licence',
      ['NEW YORK STATE', 'DRIVER LICENSE', 'ID 123 456 789', 'DOB 04/09/2002 (21+)'],
    ],
    [
      'the back of a licence',
      ['CLASS C VEHICLES <26,001 LBS', 'RESTRICTIONS: NONE', '21154N96830170401'],
    ],
    ['a poster with arrows', ['<<< LAST ENTRY MIDNIGHT >>>', '<<< CLOAKROOM AND TOILETS']],
    ['quotation marks', ['FESTIVAL «LES NUITS SONORES»', 'CE SOIR « ENTREE LIBRE']],
    ['a long upper-case line', ['THEQUICKBROWNFOXJUMPSOVERTHELAZYDOGTONIGHT27']],
    ['barcode digits', ['000000000000000000000000000000']],
  ])('%s is absent', (_name, lines) => {
    expect(readFrames(lines).result).toEqual({ status: 'absent' });
  });

  test.each([
    ['over 200 lines', [...Array(199).fill('TEXT'), ...PASSPORT]],
    ['over 200 lines inside its strings', ['A\n'.repeat(199), ...PASSPORT]],
    ['only overlong lines', PASSPORT.map((line) => line.padEnd(201))],
  ])('a frame with %s is refused', (_name, lines) => {
    expect(readFrames(lines).result).toEqual({ status: 'absent' });
  });
});

describe('unreadable MRZ text', () => {
  const card = buildMrzLines({ ...TWIN, kind: 'td1' });
  const otherCard = buildMrzLines({
    ...TWIN,
    kind: 'td1',
    givenName: 'IMOGEN',
    docNumber: '537190428',
  });

  test.each([
    [
      'a visa',
      [
        'VNUSAPRAKASHAN<<ANIKA<<<<<<<<<<<<<<<<<<<<<<<',
        'T4820917<4IND9803190F3306046B3BMB04K7M281946',
      ],
    ],
    [
      'a visa with a split first line',
      [
        'VNUSA',
        'PRAKASHAN<<ANIKA<<<<<<<<<<<<<<<<<<<<<<<',
        'T4820917<4IND9803190F3306046B3BMB04K7M281946',
      ],
    ],
    ['a one-line licence', ['D1NLD15730418296K4T82MW7R31X54']],
    [
      'a Swiss licence',
      ['KTR418D<<', 'FACHE007319482003<<010914<<<<<', 'IMHOLZER<<SVEN<<<<<<<<<<<<<<<<'],
    ],
    ['a name line alone', [NAME_LINE]],
    ['a data line alone, which could be a visa', [DATA_LINE]],
    ['two passports', [...PASSPORT, ...TWIN_PASSPORT]],
    ['one data line and two name lines', [TWIN_PASSPORT[0], ...PASSPORT]],
    ['the cards of twins', [...card, ...otherCard]],
    ['a card and a second name line', [...card, otherCard[2]]],
  ])('%s stays pending without a document', (_name, lines) => {
    expect(readFrames(lines, lines)).toEqual({ result: PENDING, document: null });
  });
});

describe('confirmation', () => {
  test('one frame is pending', () => {
    expect(readFrames(PASSPORT).result).toEqual(PENDING);
  });

  test('one frame does not pass at the timeout', () => {
    expect(readFrames(PASSPORT).document.checks).toContainEqual({
      id: 'checkDigits',
      status: 'unknown',
    });
  });

  test('a birth date from one frame is unreliable', () => {
    expect(readFrames(PASSPORT).document.dob.isReliable).toBe(false);
  });

  test.each([
    ['consecutive', [PASSPORT, PASSPORT]],
    ['around an empty frame', [PASSPORT, [], PASSPORT]],
    ['around a misread date', [PASSPORT, editPassport('0204093', '0206093'), PASSPORT]],
    ['of which one has the composite', [PASSPORT, editPassport('<06', '')]],
  ])('two agreeing frames confirm: %s', (_name, frames) => {
    expect(readFrames(...frames).result).toMatchObject({
      status: 'confirmed',
      document: { docNumber: '537190428', dob: { latest: '2002-04-09' } },
    });
  });

  test('a failing check digit stays pending', () => {
    const frames = Array(10).fill(editPassport('<06', '<07'));
    expect(readFrames(...frames).result).toEqual(PENDING);
  });

  test('an altered birth date stays as printed', () => {
    const altered = editPassport('0204093', '0104093');
    expect(readFrames(altered, altered).document.dob).toMatchObject({
      latest: '2001-04-09',
      isReliable: false,
    });
  });

  test('one misread frame does not make an altered composite pass', () => {
    const altered = editPassport('<06', '<08');
    const { checks } = readFrames(altered, altered, PASSPORT).document;
    expect(checks).toContainEqual({ id: 'checkDigits', status: 'fail' });
  });

  test('only the last eight readings are kept', () => {
    expect(readFrames(PASSPORT, ...Array(8).fill([DATA_LINE])).document).toBeNull();
  });
});

describe('names', () => {
  test('a disputed name delays confirmation', () => {
    expect(readFrames(PASSPORT, editPassport('IMOGEN', 'TMOGEN')).result).toEqual(PENDING);
  });

  test.each([
    ['a misread letter', 'IMOGEN', 'TMOGEN'],
    ['a letter for a filler', 'N<R', 'NKR'],
    ['a letter beside a filler', 'ROSE<', 'ROSEK<'],
  ])('other frames outvote %s', (_name, original, replacement) => {
    const { document } = readFrames(PASSPORT, PASSPORT, editPassport(original, replacement));
    expect(document.givenName).toBe('IMOGEN ROSE');
  });

  test('the printed name locates a filler that every frame misreads', () => {
    const frame = ['Given names IMOGEN ROSE', ...editPassport('N<R', 'NKR')];
    expect(readFrames(frame, frame).document.givenName).toBe('IMOGEN ROSE');
  });

  test.each([
    ['Given names IMOGEN ROSÉ', 'ROSE'],
    ['09 MAR 2022', 'MARK'],
  ])('the printed text "%s" removes no letter from %s', (printedLine, name) => {
    const frame = [printedLine, ...editPassport('ROSE', name)];
    expect(readFrames(frame, frame).document.givenName).toBe(`IMOGEN ${name}`);
  });
});

describe('a swapped document', () => {
  test('is reported as new', () => {
    expect(readFrames(PASSPORT, TWIN_PASSPORT).result).toEqual({
      status: 'pending',
      isNewDocument: true,
    });
  });

  test('is not reported for a misread number', () => {
    expect(readFrames(PASSPORT, editPassport('5371', '5571')).result).toEqual(PENDING);
  });

  test('replaces an earlier document that has more frames', () => {
    const altered = editPassport('<06', '<07');
    const { document } = readFrames(altered, altered, altered, TWIN_PASSPORT);
    expect(document).toMatchObject({ givenName: 'FREYA', docNumber: '537190429' });
  });

  test('takes no name from a twin whose number was misread', () => {
    const misread = editPassport('4287', '4297');
    const { document } = readFrames(misread, misread, misread, TWIN_PASSPORT, TWIN_PASSPORT);
    expect(document).toMatchObject({ givenName: 'FREYA', docNumber: '537190429' });
  });

  test('takes no name line from the earlier document', () => {
    expect(readFrames(PASSPORT, [TWIN_PASSPORT[1]], [TWIN_PASSPORT[1]]).document).toBeNull();
  });
});
