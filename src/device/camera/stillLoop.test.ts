import { frameReader } from '@modules/frame-reader';
import { createPicture } from '@tests/native/cameraView.fake';
import { AppState } from 'react-native';

import { runStillLoop } from './stillLoop';

jest.mock('@modules/frame-reader', () => ({ frameReader: {} }));

const takePictureAsync = jest.fn();
const onFrame = jest.fn();
const onError = jest.fn();
let controller;
let picture;

async function runLoopFor(durationMs) {
  runStillLoop({ takePictureAsync }, { signal: controller.signal, onFrame, onError });
  await jest.advanceTimersByTimeAsync(durationMs);
}

function setCaptureDuration(durationMs) {
  takePictureAsync.mockImplementation(
    () => new Promise((resolve) => setTimeout(() => resolve(picture), durationMs)),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  controller = new AbortController();
  picture = createPicture();
  takePictureAsync.mockResolvedValue(picture);
  frameReader.readTextBoxes = jest.fn(async () => []);
  frameReader.readPdf417Payloads = jest.fn(async () => []);
});

afterEach(() => jest.clearAllTimers());

test('captures silently and into memory', async () => {
  await runLoopFor(0);

  expect(takePictureAsync).toHaveBeenCalledWith({
    pictureRef: true,
    shutterSound: false,
    quality: 0.8,
  });
});

test('reports a frame that has no text', async () => {
  await runLoopFor(0);

  expect(onFrame).toHaveBeenCalledWith({ barcodePayloads: [], textRows: [] });
});

test('keeps one capture in flight', async () => {
  setCaptureDuration(3000);

  await runLoopFor(2999);

  expect(takePictureAsync).toHaveBeenCalledTimes(1);
});

test('releases every picture', async () => {
  await runLoopFor(250);

  expect(picture.release).toHaveBeenCalledTimes(3);
});

test('releases a picture whose recognition fails', async () => {
  frameReader.readTextBoxes.mockRejectedValue(new Error('Recognition failed'));

  await runLoopFor(0);

  expect(picture.release).toHaveBeenCalledTimes(1);
});

test('releases a picture that arrives after the timeout', async () => {
  setCaptureDuration(6000);

  await runLoopFor(6000);

  expect(picture.release).toHaveBeenCalledTimes(1);
});

test('continues after a capture that never settles', async () => {
  takePictureAsync.mockReturnValueOnce(new Promise(jest.fn()));

  await runLoopFor(4500);

  expect(onFrame).toHaveBeenCalledTimes(1);
});

test.each(['inactive', 'background'])('captures nothing while the app is %s', async (appState) => {
  AppState.currentState = appState;

  await runLoopFor(1000);

  expect(takePictureAsync).not.toHaveBeenCalled();
});

test('resumes when the app becomes active', async () => {
  AppState.currentState = 'inactive';
  await runLoopFor(1000);

  AppState.currentState = 'active';
  await jest.advanceTimersByTimeAsync(100);

  expect(onFrame).toHaveBeenCalledTimes(1);
});

test('drops the frame in flight when aborted', async () => {
  setCaptureDuration(300);
  await runLoopFor(100);

  controller.abort();
  await jest.advanceTimersByTimeAsync(1000);

  expect(onFrame).not.toHaveBeenCalled();
});

test.each([
  ['capture rejects', () => takePictureAsync.mockRejectedValue(new Error('Capture failed'))],
  ['capture resolves to undefined', () => takePictureAsync.mockResolvedValue(undefined)],
  ['recognition rejects', () => frameReader.readTextBoxes.mockRejectedValue(new Error('No model'))],
])('reports one error when every %s', async (_description, injectFailure) => {
  injectFailure();

  await runLoopFor(10_000);

  expect(onError).toHaveBeenCalledTimes(1);
});

test('tolerates failures between successful frames', async () => {
  takePictureAsync.mockImplementation(async () =>
    takePictureAsync.mock.calls.length % 5 === 0 ? picture : undefined,
  );

  await runLoopFor(10_000);

  expect(onError).not.toHaveBeenCalled();
});
