import { createSpecimens } from '@dev/specimens/specimens';
import { START_TIME } from '@tests/support/storageServices';

import { DocumentDetector } from './documentDetector';

const { adult, vip, damaged, passport, idCard, wrongCheckDigit } = createSpecimens(START_TIME);
const EMPTY = {};
const VISA = { lines: [passport.lines[0].replace('P', 'V'), passport.lines[1]] };

let detector;

beforeEach(() => {
  detector = new DocumentDetector();
});

const getTime = (elapsedMs) => new Date(START_TIME.getTime() + elapsedMs);

/** Adds one camera event for each time in `elapsedTimesMs` and returns the last detection. */
function addEvents({ payload, lines = [] }, ...elapsedTimesMs) {
  const detections = elapsedTimesMs
    .map(getTime)
    .map((now) =>
      payload ? detector.addBarcode(payload, now) : detector.addTextFrame(lines, now),
    );
  return detections.at(-1);
}

test('a barcode is a document at once', () => {
  expect(addEvents(adult, 0).document.surname).toBe('OKAFOR');
});

test.each([
  [[0], 'reading'],
  [[0, 300], 'document'],
])('MRZ frames at %j ms give "%s"', (times, expected) => {
  expect(addEvents(passport, ...times).type).toBe(expected);
});

test.each([
  [2999, 'reading'],
  [3000, 'document'],
])('a wrong check digit gives, after %i ms, "%s"', (elapsedMs, expected) => {
  expect(addEvents(wrongCheckDigit, 0, 300, elapsedMs).type).toBe(expected);
});

test('a visa is unreadable after the read timeout', () => {
  expect(addEvents(VISA, 0, 3000).type).toBe('unreadable');
});

test('unreadable text that left the view before the timeout is ignored', () => {
  addEvents(VISA, 0);
  expect(addEvents(EMPTY, 3000).type).toBe('nothing');
});

test('ordinary text never times out', () => {
  expect(addEvents({ lines: ['CALIFORNIA DRIVER LICENSE'] }, 0, 9000).type).toBe('nothing');
});

test('a swapped document restarts the timeout', () => {
  addEvents(wrongCheckDigit, 0, 2900);
  expect(addEvents(idCard, 3100).type).toBe('reading');
});

test('a damaged barcode is unreadable when the next frame has no MRZ', () => {
  addEvents(damaged, 0);
  expect(addEvents(EMPTY, 200).type).toBe('unreadable');
});

test('a damaged barcode that stays in view is reported once', () => {
  addEvents(damaged, 0);
  addEvents(EMPTY, 200);
  addEvents(damaged, 300);
  expect(addEvents(EMPTY, 400).type).toBe('nothing');
});

test('a foreign barcode does not interrupt the MRZ beside it', () => {
  addEvents(damaged, 0);
  expect(addEvents(idCard, 200, 400).document.surname).toBe('VELDKAMP');
});

test('a passport that stays in view is a repeat however slow the frames are', () => {
  expect(addEvents(passport, 0, 300, 9000).type).toBe('repeat');
});

describe('after a document', () => {
  beforeEach(() => {
    addEvents(adult, 0);
  });

  test('it is a repeat for as long as it stays in view', () => {
    expect(addEvents(adult, 2000, 4000, 6000).type).toBe('repeat');
  });

  test('it scans again after 3 s out of view', () => {
    addEvents(EMPTY, 3000);
    expect(addEvents(adult, 3100).type).toBe('document');
  });

  test('time without a camera does not count as out of view', () => {
    detector.restartDetection();
    addEvents(EMPTY, 60_000);
    expect(addEvents(adult, 61_000).type).toBe('repeat');
  });

  test('a text frame between two of its barcodes keeps the repeat state', () => {
    addEvents(adult, 100);
    expect(addEvents(EMPTY, 200).type).toBe('repeat');
  });

  test('another document scans at once', () => {
    expect(addEvents(vip, 1).document.surname).toBe('NAIR');
  });

  test('scanning again reads the document that is in view', () => {
    detector.clearLastDocument();
    const payload = adult.payload.replace('DBA06132030', 'DBA06132026');
    expect(addEvents({ payload }, 100).document.expiry.latest).toBe('2026-06-13');
  });
});
