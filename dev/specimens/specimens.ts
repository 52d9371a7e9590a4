import portraits from '../portraits.json';
import { buildLicence, buildMrzDocument, type Specimen } from './buildSpecimen';
import { LICENCE_HOLDERS, MRZ_HOLDERS } from './holders';

const TRUNCATED_PAYLOAD_LENGTH = 48;

export type SpecimenName =
  keyof typeof LICENCE_HOLDERS | keyof typeof MRZ_HOLDERS | 'wrongCheckDigit' | 'damaged';

/** Returns every specimen, in the order of the preview's arrows. */
export function createSpecimens(now: Date): Record<SpecimenName, Specimen> {
  const { adult, ...otherLicences } = mapValues(LICENCE_HOLDERS, (holder) =>
    buildLicence(now, holder),
  );
  const { passport, ...otherMrzDocuments } = mapValues(MRZ_HOLDERS, (holder) =>
    buildMrzDocument(now, holder),
  );
  return {
    adult,
    passport: { ...passport, chip: { profile: 'paceOnly', portraitBase64: portraits.jpeg2000 } },
    ...otherLicences,
    wrongCheckDigit: {
      ...passport,
      label: 'Passport, wrong check digit',
      lines: passport.lines.map(incrementLastDigit),
    },
    damaged: {
      label: 'Damaged barcode',
      payload: adult.payload.slice(0, TRUNCATED_PAYLOAD_LENGTH),
    },
    ...otherMrzDocuments,
  };
}

function incrementLastDigit(line: string): string {
  return line.replace(/\d$/, (digit) => String((Number(digit) + 1) % 10));
}

function mapValues<Source extends object, Result>(
  source: Source,
  transform: (value: Source[keyof Source]) => Result,
): Record<keyof Source, Result> {
  const keys = Object.keys(source) as (keyof Source)[];
  const entries = keys.map((key) => [key, transform(source[key])]);
  return Object.fromEntries(entries) as Record<keyof Source, Result>;
}
