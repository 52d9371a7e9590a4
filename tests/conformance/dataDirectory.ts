import { readFileSync } from 'node:fs';
import path from 'node:path';

export function resolveDataPath(relativePath: string): string {
  const directory = process.env.CONFORMANCE_DATA_DIRECTORY;
  if (!directory) {
    throw new Error('CONFORMANCE_DATA_DIRECTORY must name the directory of the conformance data');
  }
  return path.resolve(directory, relativePath);
}

export function readDataBytes(relativePath: string): Uint8Array {
  return new Uint8Array(readFileSync(resolveDataPath(relativePath)));
}

export function readDataJson(relativePath: string) {
  return JSON.parse(readFileSync(resolveDataPath(relativePath), 'utf8'));
}

export function readDataJsonLines(relativePath: string) {
  const lines = readFileSync(resolveDataPath(relativePath), 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}
