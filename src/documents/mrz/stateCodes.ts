import { states } from 'mrz';

const GERMANY = 'D<<';
const LISTED_CODES = new Set([...Object.keys(states).filter((code) => code.length === 3), GERMANY]);

/** `field` is the three columns of an issuer or nationality: ISO 3166 alpha-3 or an ICAO code. */
export function isListedState(field: string): boolean {
  return LISTED_CODES.has(field);
}

export function parseStateCode(field: string): string {
  return field === GERMANY ? 'DEU' : field.replace(/</g, '');
}
