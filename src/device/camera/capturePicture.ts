import type { CameraView, PictureRef } from 'expo-camera';

import { applyTimeout, ignoreRejection } from '../promises';

const CAPTURE_TIMEOUT_MS = 4000;

/** Captures one still into native memory. The caller releases it. */
export async function capturePicture(view: CameraView): Promise<PictureRef> {
  // Without `pictureRef`, or with `skipProcessing`, expo-camera writes the picture to a file.
  const capture: Promise<PictureRef | undefined> = view.takePictureAsync({
    pictureRef: true,
    shutterSound: false,
    quality: 0.8,
  });
  try {
    // On Android, a capture that overlaps a rebind or an unmount may never settle.
    const picture = await applyTimeout(capture, CAPTURE_TIMEOUT_MS);
    if (!picture) throw new Error('The camera view was unmounted before the capture');
    return picture;
  } catch (error) {
    ignoreRejection(capture.then((latePicture) => latePicture?.release()));
    throw error;
  }
}
