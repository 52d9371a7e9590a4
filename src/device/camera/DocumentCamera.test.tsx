import { frameReader } from '@modules/frame-reader';
import { act, render } from '@testing-library/react-native';
import { cameraView, createPicture } from '@tests/native/cameraView.fake';
import { createTextBox } from '@tests/native/textBoxes';
import { AppState, Platform } from 'react-native';

import { DocumentCamera } from './DocumentCamera';

jest.mock('expo-camera', () => jest.requireActual('@tests/native/cameraView.fake'));
jest.mock('@modules/frame-reader', () => ({ frameReader: {} }));

const onBarcode = jest.fn();
const onTextFrame = jest.fn();
const onError = jest.fn();
const props = { isTorchOn: true, zoom: 0.2, onBarcode, onTextFrame, onError };

function emitEvent(handlerName, event) {
  return act(async () => cameraView.props[handlerName](event));
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderReadyCamera() {
  const result = await render(<DocumentCamera {...props} />);
  await emitEvent('onCameraReady');
  await advanceTime(0);
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  cameraView.takePictureAsync.mockResolvedValue(createPicture());
  frameReader.readTextBoxes = jest.fn(async () => [createTextBox('P<UTOERIKSSON')]);
  frameReader.readPdf417Payloads = jest.fn(async () => []);
});

test('uses continuous autofocus', async () => {
  await renderReadyCamera();

  expect(cameraView.props).not.toHaveProperty('autofocus');
});

test('configures the view for scanning', async () => {
  await renderReadyCamera();

  expect(cameraView.props).toMatchObject({
    zoom: 0.2,
    enableTorch: true,
    animateShutter: false,
    barcodeScannerSettings: { barcodeTypes: ['pdf417'] },
    pictureSize: Platform.select({ ios: '3840x2160', android: '2560x1920' }),
  });
});

test('keeps the torch off until the camera is ready', async () => {
  await render(<DocumentCamera {...props} />);

  expect(cameraView.props.enableTorch).toBe(false);
});

test('captures nothing until the camera is ready', async () => {
  await render(<DocumentCamera {...props} />);
  await advanceTime(1000);

  expect(cameraView.takePictureAsync).not.toHaveBeenCalled();
});

test('starts no second loop when the ready event repeats', async () => {
  await renderReadyCamera();

  await emitEvent('onCameraReady');

  expect(cameraView.takePictureAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['raw', { type: 'pdf417', data: 'ANNA ERIKSSON', raw: '@\n\x1e\rANSI 636014' }],
  ['data when there is no raw', { type: 'pdf417', data: '@\n\x1e\rANSI 636014' }],
])('takes the barcode payload from %s', async (_description, event) => {
  await renderReadyCamera();

  await emitEvent('onBarcodeScanned', event);

  expect(onBarcode.mock.calls).toEqual([['@\n\x1e\rANSI 636014']]);
});

test.each([
  { type: 'code39', data: '0123456' },
  { type: 'pdf417', data: 'null', raw: 'null' },
  { type: 'pdf417' },
])('ignores the barcode event %j', async (event) => {
  await renderReadyCamera();

  await emitEvent('onBarcodeScanned', event);

  expect(onBarcode).not.toHaveBeenCalled();
});

test('decodes PDF417 in stills on iOS only', async () => {
  frameReader.readPdf417Payloads.mockResolvedValue(['ANSI 636014']);

  await renderReadyCamera();

  expect(onBarcode.mock.calls).toEqual(Platform.select({ ios: [['ANSI 636014']], android: [] }));
});

test('reports the text rows of a still', async () => {
  await renderReadyCamera();

  expect(onTextFrame.mock.calls).toEqual([[['P<UTOERIKSSON']]]);
});

test('calls a new onTextFrame without restarting the loop', async () => {
  const nextOnTextFrame = jest.fn();
  const { rerender } = await renderReadyCamera();

  await rerender(<DocumentCamera {...props} onTextFrame={nextOnTextFrame} />);
  await advanceTime(100);

  expect(nextOnTextFrame).toHaveBeenCalledTimes(1);
});

test('stops capturing when unmounted', async () => {
  const { unmount } = await renderReadyCamera();

  await unmount();
  await advanceTime(1000);

  expect(cameraView.takePictureAsync).toHaveBeenCalledTimes(1);
});

test('reports a camera that cannot start', async () => {
  await render(<DocumentCamera {...props} />);

  await emitEvent('onMountError', { message: 'Camera could not be started' });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('reports captures that keep failing', async () => {
  cameraView.takePictureAsync.mockRejectedValue(new Error('Capture failed'));

  await renderReadyCamera();
  await advanceTime(2000);

  expect(onError).toHaveBeenCalledTimes(1);
});
