import { frameReader } from '@modules/frame-reader';
import { createPicture } from '@tests/native/cameraView.fake';
import { createTextBox } from '@tests/native/textBoxes';
import { Platform } from 'react-native';

import { readAllRows, readDocumentRows } from './pictureText';

jest.mock('@modules/frame-reader', () => ({ frameReader: {} }));

function setTextByRotation(textByRotation) {
  frameReader.readTextBoxes = jest.fn(async (_image, rotationDegrees) =>
    rotationDegrees in textByRotation ? [createTextBox(textByRotation[rotationDegrees])] : [],
  );
}

if (Platform.OS === 'ios') {
  test.each([readDocumentRows, readAllRows])('%p passes no rotation to iOS', async (readRows) => {
    const picture = createPicture();
    setTextByRotation({});

    await readRows(picture);

    expect(frameReader.readTextBoxes.mock.calls).toStrictEqual([[picture]]);
  });
} else {
  test.each([
    [1920, 2560, 0],
    [1920, 2560, 180],
    [2560, 1920, 90],
    [2560, 1920, 270],
    [2560, 1920, 0],
  ])('finds the MRZ in a %ix%i picture at %i degrees', async (width, height, rotationDegrees) => {
    setTextByRotation({ 0: '>>>', 90: '>>>', [rotationDegrees]: 'P<UTOERIKSSON' });

    expect(await readDocumentRows(createPicture(width, height))).toEqual(['P<UTOERIKSSON']);
  });

  test('reads an upright MRZ once', async () => {
    setTextByRotation({ 0: 'P<UTOERIKSSON' });

    await readDocumentRows(createPicture());

    expect(frameReader.readTextBoxes).toHaveBeenCalledTimes(1);
  });

  test('returns the upright rows when no rotation shows an MRZ', async () => {
    setTextByRotation({ 0: 'EXIT', 180: 'LIX3' });

    expect(await readDocumentRows(createPicture())).toEqual(['EXIT']);
  });

  test('readAllRows combines every rotation', async () => {
    setTextByRotation({ 0: 'STAFF', 270: 'D1234567' });

    expect(await readAllRows(createPicture())).toEqual(['STAFF', 'D1234567']);
  });
}
