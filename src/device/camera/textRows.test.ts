import { createTextBox } from '@tests/native/textBoxes';

import { assembleTextRows } from './textRows';

// The ICAO 9303 specimen, with each line split in two and the parts out of order.
const SPLIT_MRZ = [
  createTextBox('1204159ZE184226B<<<<<10', { left: 420, top: 60 }),
  createTextBox('P<UTOERIKSSON<<', { left: 0, top: 0 }),
  createTextBox('L898902C36UTO7408122F', { left: 0, top: 62 }),
  createTextBox('ANNA<MARIA<<<<<<<<<<<<<<<<<<<', { left: 300, top: -3 }),
];

function rotateTextBox({ text, corners }, degrees) {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return {
    text,
    corners: corners.map(({ x, y }) => ({ x: x * cosine - y * sine, y: x * sine + y * cosine })),
  };
}

test('an empty frame has no rows', () => {
  expect(assembleTextRows([])).toEqual([]);
});

test.each([0, 4, -12, 30, 90, -90, 180])('joins split lines tilted by %i degrees', (degrees) => {
  const boxes = SPLIT_MRZ.map((box) => rotateTextBox(box, degrees));

  expect(assembleTextRows(boxes)).toEqual([
    'P<UTOERIKSSON<< ANNA<MARIA<<<<<<<<<<<<<<<<<<<',
    'L898902C36UTO7408122F 1204159ZE184226B<<<<<10',
  ]);
});

test('joins boxes across a run of unread fillers', () => {
  const boxes = [createTextBox('6', { left: 580 }), createTextBox('7408122F1204159UTO')];

  expect(assembleTextRows(boxes)).toEqual(['7408122F1204159UTO 6']);
});

test('keeps stacked lines apart when their boxes are taller than the line spacing', () => {
  const boxes = [
    createTextBox('7408122F1204159UTO<<<<<<<<<<<6', { top: 50, height: 120 }),
    createTextBox('I<UTOD231458907<<<<<<<<<<<<<<<', { top: 0, height: 120 }),
  ];

  expect(assembleTextRows(boxes)).toEqual([
    'I<UTOD231458907<<<<<<<<<<<<<<<',
    '7408122F1204159UTO<<<<<<<<<<<6',
  ]);
});

test('keeps vertical text out of the row beside it', () => {
  const verticalBox = rotateTextBox(createTextBox('EDGE', { left: -20, top: -730 }), 90);
  const boxes = [createTextBox('I<UTOD231458907<<<<<<<<<<<<<<<'), verticalBox];

  expect(assembleTextRows(boxes)).toEqual(['I<UTOD231458907<<<<<<<<<<<<<<<', 'EDGE']);
});
