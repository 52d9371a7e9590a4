/** DG2, the encoded face (ICAO Doc 9303 part 10, section 4.7.2). */
import { decodeTlv, findByTag, getDescendant } from '../asn1/tlv';
import { createDataView } from '../bytes';

export const FACE_TAG = { group: 0x7f61, template: 0x7f60, iso19794Record: 0x5f2e };

const ISO_39794_IMAGE_PATH = [0x7f2e, 0xa1, 0x65, 0xa1, 0x30, 0xa1, 0xa0, 0xa0, 0x80];

// ISO 19794-5: record header, face block, feature points, image block, image.
const RECORD_HEADER_LENGTH = 14;
const FACE_BLOCK_LENGTH = 20;
const FEATURE_POINT_LENGTH = 8;
const IMAGE_BLOCK_LENGTH = 12;
const FEATURE_POINT_COUNT_OFFSET = RECORD_HEADER_LENGTH + 4;

/** Returns the first face image. Throws when `dataGroup2` is malformed. */
export function extractFaceImage(dataGroup2: Uint8Array): Uint8Array {
  const template = getDescendant(decodeTlv(dataGroup2), FACE_TAG.group, FACE_TAG.template);
  const record = findByTag(template.children, FACE_TAG.iso19794Record)?.value;
  if (!record) return getDescendant(template, ...ISO_39794_IMAGE_PATH).value;

  // The record's own lengths are ignored: UK and New Zealand passports misstate them.
  const pointCount = createDataView(record).getUint16(FEATURE_POINT_COUNT_OFFSET);
  const pointsEnd = RECORD_HEADER_LENGTH + FACE_BLOCK_LENGTH + pointCount * FEATURE_POINT_LENGTH;
  return record.subarray(pointsEnd + IMAGE_BLOCK_LENGTH);
}
