/** ISO 9797-1 padding method 2: one marker byte, then zeros up to the block boundary. */
const MARKER = 0x80;

export function addPadding(data: Uint8Array, blockSize: number): Uint8Array {
  const padded = new Uint8Array(data.length + blockSize - (data.length % blockSize));
  padded.set(data);
  padded[data.length] = MARKER;
  return padded;
}

export function removePadding(padded: Uint8Array): Uint8Array {
  let index = padded.length - 1;
  while (padded[index] === 0) index--;
  if (padded[index] !== MARKER) throw new Error('padding marker is missing');
  return padded.subarray(0, index);
}
