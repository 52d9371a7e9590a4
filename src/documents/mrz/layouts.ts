// ICAO Doc 9303 parts 4 to 6, and the French identity card issued before 2021.

export type MrzLayout = 'td1' | 'td2' | 'td3' | 'frenchLegacy';

/** MRZ text by field, with fillers. A field that the layout lacks or that was not read is empty. */
export interface MrzFields {
  layout: MrzLayout;
  documentCode: string;
  issuer: string;
  /** The whole name, or only the surname when the layout has `givenNames`. */
  name: string;
  givenNames: string;
  /** Ends with its check digit, as do both dates and the `optionalData` of TD3. */
  number: string;
  nationality: string;
  birthDate: string;
  sex: string;
  expiryDate: string;
  optionalData: string;
  secondOptionalData: string;
  compositeCheckDigit: string;
}

export type MrzFieldName = Exclude<keyof MrzFields, 'layout'>;

export const EMPTY_FIELDS: Record<MrzFieldName, string> = {
  documentCode: '',
  issuer: '',
  name: '',
  givenNames: '',
  number: '',
  nationality: '',
  birthDate: '',
  sex: '',
  expiryDate: '',
  optionalData: '',
  secondOptionalData: '',
  compositeCheckDigit: '',
};

export const LINE_WIDTHS: Record<MrzLayout, number> = {
  td1: 30,
  td2: 36,
  td3: 44,
  frenchLegacy: 36,
};

const HEADER = { documentCode: 2, issuer: 3 };
const DATE_BLOCK = { birthDate: 7, sex: 1, expiryDate: 7 };

/** The width of each field, in printed order. */
export const FIELD_WIDTHS = {
  td1: {
    ...HEADER,
    number: 10,
    optionalData: 15,
    ...DATE_BLOCK,
    nationality: 3,
    secondOptionalData: 11,
    compositeCheckDigit: 1,
    name: 30,
  },
  td2: {
    ...HEADER,
    name: 31,
    number: 10,
    nationality: 3,
    ...DATE_BLOCK,
    optionalData: 7,
    compositeCheckDigit: 1,
  },
  td3: {
    ...HEADER,
    name: 39,
    number: 10,
    nationality: 3,
    ...DATE_BLOCK,
    optionalData: 15,
    compositeCheckDigit: 1,
  },
  frenchLegacy: {
    ...HEADER,
    name: 25,
    optionalData: 6,
    number: 13,
    givenNames: 14,
    birthDate: 7,
    sex: 1,
    compositeCheckDigit: 1,
  },
} satisfies Record<MrzLayout, Partial<Record<MrzFieldName, number>>>;

/** `text` is every line of the MRZ, without line breaks. */
export function splitFields(text: string, layout: MrzLayout): MrzFields {
  const fields = { ...EMPTY_FIELDS, layout };
  let offset = 0;
  for (const [name, width] of Object.entries(FIELD_WIDTHS[layout])) {
    fields[name as MrzFieldName] = text.slice(offset, offset + width);
    offset += width;
  }
  return fields;
}
