import { frameReader } from '@modules/frame-reader';
import { act, render } from '@testing-library/react-native';
import { cameraView, createPicture } from '@tests/native/cameraView.fake';
import { createTextBox } from '@tests/native/textBoxes';
import { createRef } from 'react';

import { PortraitCamera } from './PortraitCamera';

jest.mock('expo-camera', () => jest.requireActual('@tests/native/cameraView.fake'));
jest.mock('@modules/frame-reader', () => ({ frameReader: {} }));

const cameraRef = createRef();
let picture;
let square;

beforeEach(async () => {
  picture = createPicture();
  square = createPicture(1920, 1920);
  cameraView.takePictureAsync.mockResolvedValue(picture);
  frameReader.cropCenterSquare = jest.fn(async () => square);
  frameReader.encodeJpeg = jest.fn(async () => '/9j/4AAQ');
  frameReader.readTextBoxes = jest.fn(async (image) => [
    createTextBox(image === square ? 'INSIDE' : 'OUTSIDE'),
  ]);
  await render(<PortraitCamera ref={cameraRef} isTorchOn={false} onError={jest.fn()} />);
});

test('rejects a capture before the camera is ready', async () => {
  await expect(cameraRef.current.capturePortrait()).rejects.toThrow('before the camera was ready');
});

describe('a ready camera', () => {
  beforeEach(async () => {
    await act(async () => cameraView.props.onCameraReady());
  });

  test('returns a JPEG data URI', async () => {
    const { photoUri } = await cameraRef.current.capturePortrait();

    expect(photoUri).toBe('data:image/jpeg;base64,/9j/4AAQ');
  });

  test('encodes the centre square at 480 pixels', async () => {
    await cameraRef.current.capturePortrait();

    expect(frameReader.encodeJpeg).toHaveBeenCalledWith(square, 480, 0.8);
  });

  test('returns only the text inside the square', async () => {
    const { textLines } = await cameraRef.current.capturePortrait();

    expect(new Set(textLines)).toEqual(new Set(['INSIDE']));
  });

  test('releases both images', async () => {
    await cameraRef.current.capturePortrait();

    expect(picture.release).toHaveBeenCalledTimes(1);
    expect(square.release).toHaveBeenCalledTimes(1);
  });

  test('returns no photo when its text cannot be checked', async () => {
    frameReader.readTextBoxes.mockRejectedValue(new Error('Recognition failed'));

    await expect(cameraRef.current.capturePortrait()).rejects.toThrow('Recognition failed');
  });
});
