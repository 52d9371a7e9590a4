import { fromByteArray as encodeBase64 } from 'base64-js';

import { hasPrefix } from '../bytes';
import type { ChipData } from '../chipData';
import { DATA_GROUP } from '../files/fileIds';
import { tryOrNull } from '../tryOrNull';
import { assertPortraitSize } from './bitmap';
import { decodeJpeg2000 } from './decodeJpeg2000';
import { encodePng } from './encodePng';
import { extractFaceImage } from './extractFaceImage';
import { readJpegSize } from './readJpegSize';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** Returns the face as a JPEG or PNG data URI, or null when it cannot be decoded. Never throws. */
export function decodePortrait({ dataGroups }: ChipData): string | null {
  const dataGroup2 = dataGroups.get(DATA_GROUP.face);
  return dataGroup2 ? tryOrNull(() => createDataUri(extractFaceImage(dataGroup2))) : null;
}

function createDataUri(image: Uint8Array): string {
  if (hasPrefix(image, JPEG_SIGNATURE)) {
    assertPortraitSize(readJpegSize(image));
    return `data:image/jpeg;base64,${encodeBase64(image)}`;
  }
  // Android has no JPEG 2000 decoder, and that of iOS fails on some passports.
  return `data:image/png;base64,${encodeBase64(encodePng(decodeJpeg2000(image)))}`;
}
