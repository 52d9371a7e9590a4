import portraits from '../portraits.json';

/** Returns one of the drawn faces. Any index is valid. */
export function getPortraitBase64(portraitIndex: number): string {
  return portraits.jpeg[portraitIndex % portraits.jpeg.length] ?? '';
}

export function getPortraitUri(portraitIndex: number): string {
  return `data:image/jpeg;base64,${getPortraitBase64(portraitIndex)}`;
}
