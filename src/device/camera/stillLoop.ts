import { frameReader } from '@modules/frame-reader';
import type { CameraView } from 'expo-camera';
import { AppState, Platform } from 'react-native';

import { waitMilliseconds } from '../promises';
import { capturePicture } from './capturePicture';
import { readDocumentRows } from './pictureText';

const FRAME_INTERVAL_MS = 100;
const RETRY_INTERVAL_MS = 500;
const MAX_CONSECUTIVE_FAILURES = 5;

export interface StillFrame {
  barcodePayloads: string[];
  textRows: string[];
}

interface StillLoopOptions {
  signal: AbortSignal;
  onFrame: (frame: StillFrame) => void;
  /** Called once, when the loop ends after repeated failures. */
  onError: () => void;
}

/** Reads stills one at a time until `signal` aborts. expo-camera has no frame callback. */
export async function runStillLoop(
  view: CameraView,
  { signal, onFrame, onError }: StillLoopOptions,
): Promise<void> {
  const isRunning = (): boolean => !signal.aborted;
  let failureCount = 0;

  while (isRunning()) {
    // AVFoundation raises an uncatchable exception for a capture on a stopped session.
    if (AppState.currentState === 'active') {
      const frame = await readStillFrame(view).catch(() => null);
      if (!isRunning()) return;

      failureCount = frame ? 0 : failureCount + 1;
      if (failureCount === MAX_CONSECUTIVE_FAILURES) {
        onError();
        return;
      }
      if (frame) onFrame(frame);
    }
    await waitMilliseconds(failureCount > 0 ? RETRY_INTERVAL_MS : FRAME_INTERVAL_MS);
  }
}

async function readStillFrame(view: CameraView): Promise<StillFrame> {
  const picture = await capturePicture(view);
  try {
    return {
      // A second decoder for dense codes. Android's live analysis already has full resolution.
      barcodePayloads: Platform.OS === 'ios' ? await frameReader.readPdf417Payloads(picture) : [],
      textRows: await readDocumentRows(picture),
    };
  } finally {
    picture.release();
  }
}
