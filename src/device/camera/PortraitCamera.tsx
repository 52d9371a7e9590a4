import { frameReader } from '@modules/frame-reader';
import type { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useState } from 'react';

import type { CapturedPortrait, PortraitCameraProps } from '@/services';

import { CameraPreview } from './CameraPreview';
import { capturePicture } from './capturePicture';
import { readAllRows } from './pictureText';

const PHOTO_SIDE_PIXELS = 480;
const PHOTO_QUALITY = 0.8;

export function PortraitCamera({ ref, isTorchOn, onError }: PortraitCameraProps): ReactElement {
  const [readyView, setReadyView] = useState<CameraView | null>(null);

  useImperativeHandle(ref, () => ({ capturePortrait: () => capturePortrait(readyView) }), [
    readyView,
  ]);

  return <CameraPreview isTorchOn={isTorchOn} onReady={setReadyView} onError={onError} />;
}

async function capturePortrait(readyView: CameraView | null): Promise<CapturedPortrait> {
  if (!readyView) throw new Error('capturePortrait was called before the camera was ready');

  const picture = await capturePicture(readyView);
  const square = await frameReader.cropCenterSquare(picture).finally(() => picture.release());
  try {
    // Read before scaling: recognition can miss a small number that a person could still read.
    const textLines = await readAllRows(square);
    const jpegBase64 = await frameReader.encodeJpeg(square, PHOTO_SIDE_PIXELS, PHOTO_QUALITY);
    return { photoUri: `data:image/jpeg;base64,${jpegBase64}`, textLines };
  } finally {
    square.release();
  }
}
