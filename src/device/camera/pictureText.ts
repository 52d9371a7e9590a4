/**
 * iOS orients a picture like the preview. Android orients it by the accelerometer, so a phone held
 * flat over a document can return it sideways or upside down.
 */
import { frameReader, type NativeImage } from '@modules/frame-reader';
import type { PictureRef } from 'expo-camera';
import { Platform } from 'react-native';

import { assembleTextRows } from './textRows';

// Degrees clockwise, the most probable first. A landscape picture is upright when the phone is
// held sideways.
const PORTRAIT_ROTATIONS = [0, 180];
const LANDSCAPE_ROTATIONS = [90, 270, 0];
const ALL_ROTATIONS = [0, 90, 180, 270];

// Upside down, the MRZ filler reads as ">".
const MRZ_FILLER = /[<«]/;

/** Returns the rows of the rotation that shows an MRZ, or else of the most probable rotation. */
export async function readDocumentRows(picture: PictureRef): Promise<string[]> {
  if (Platform.OS === 'ios') return readUprightRows(picture);

  const rotations = picture.width > picture.height ? LANDSCAPE_ROTATIONS : PORTRAIT_ROTATIONS;
  let firstRows: string[] | undefined;
  for (const rotationDegrees of rotations) {
    const rows = await readRotatedRows(picture, rotationDegrees);
    if (rows.some((row) => MRZ_FILLER.test(row))) return rows;
    firstRows ??= rows;
  }
  return firstRows ?? [];
}

/** Returns the rows found in any rotation, possibly repeated. */
export async function readAllRows(image: NativeImage): Promise<string[]> {
  if (Platform.OS === 'ios') return readUprightRows(image);

  const rows: string[] = [];
  for (const rotationDegrees of ALL_ROTATIONS) {
    rows.push(...(await readRotatedRows(image, rotationDegrees)));
  }
  return rows;
}

async function readUprightRows(image: NativeImage): Promise<string[]> {
  return assembleTextRows(await frameReader.readTextBoxes(image));
}

async function readRotatedRows(image: NativeImage, rotationDegrees: number): Promise<string[]> {
  return assembleTextRows(await frameReader.readTextBoxes(image, rotationDegrees));
}
