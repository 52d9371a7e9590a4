import type { Elements } from './elements';

interface HolderName {
  /** The first given name. Empty when the holder has only one name. */
  givenName: string;
  surname: string;
}

const FILLERS = ['NONE', 'UNAVL', 'UNAVAIL'];
const FIRST_WORD = /^[^\s,$@]+/;
const PART_SEPARATOR = /[,$@]/;
const TRAILING_SUFFIX = /[\s,](?:JR|SR|II|III|IV|2ND|3RD|4TH)[\s.,]*$/;

// Colorado and Tennessee write `DAA` as FIRST,MIDDLE,SURNAME.
const SURNAME_LAST_IINS = ['636020', '636053'];

/** Prefers the separate name elements to `DAA`, the full name of version 01. */
export function readHolderName(elements: Elements, iin: string): HolderName {
  const surname = elements.DCS || elements.DAB || '';
  const givenName = getFirstName(elements.DAC || elements.DCT);
  // Ontario ends the surname with a comma.
  if (surname.endsWith(',')) return { givenName, surname: surname.slice(0, -1).trimEnd() };

  const fullName = elements.DAA;
  if (surname !== '' || fullName === undefined) return { givenName, surname };
  // Pennsylvania writes FIRST MIDDLE SURNAME.
  if (!PART_SEPARATOR.test(fullName)) return parseSurnameLast(fullName, ' ');
  return SURNAME_LAST_IINS.includes(iin)
    ? parseSurnameLast(fullName, PART_SEPARATOR)
    : parseSurnameFirst(fullName);
}

/** Parses `SURNAME,FIRST,MIDDLE,SUFFIX` and the track layout's `SURNAME,$FIRST MIDDLE`. */
export function parseSurnameFirst(fullName: string): HolderName {
  const parts = splitName(fullName, PART_SEPARATOR);
  return { givenName: getFirstName(parts[1]), surname: parts[0] ?? '' };
}

function parseSurnameLast(fullName: string, separator: string | RegExp): HolderName {
  const parts = splitName(fullName.replace(TRAILING_SUFFIX, ''), separator);
  const surname = parts.pop() ?? '';
  return { givenName: getFirstName(parts[0]), surname };
}

function splitName(fullName: string, separator: string | RegExp): string[] {
  return fullName
    .split(separator)
    .map((part) => part.trim())
    .filter((part) => part !== '');
}

function getFirstName(givenNames = ''): string {
  const firstName = FIRST_WORD.exec(givenNames)?.[0] ?? '';
  return FILLERS.includes(firstName) ? '' : firstName;
}
