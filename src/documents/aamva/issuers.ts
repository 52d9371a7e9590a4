import issuerTable from '@assets/issuers.json';

export interface Issuer {
  /** The postal abbreviation of the state, province or territory. */
  code: string;
  name: string;
  /** Present only where it differs from `name`. */
  frenchName?: string;
  /** `USA` or `CAN`. */
  country: string;
  /** Issuer identification numbers. The registered one is first. */
  iins: string[];
  /** Licence and ID card formats. Empty when there is too little evidence to enforce one. */
  numberPatterns: RegExp[];
  /** `MMDDCCYY` or `CCYYMMDD`: the order that the standard prescribes from version 03. */
  dateOrder: string;
  /** False when real cards deviate from `dateOrder`, or when no real card confirms it. */
  isDateOrderEnforced: boolean;
}

const ISSUERS: Issuer[] = Object.entries(issuerTable).map(([code, entry]) => ({
  ...entry,
  code,
  numberPatterns: entry.numberPatterns.map((pattern) => new RegExp(pattern)),
}));

const ISSUERS_BY_CODE = new Map(ISSUERS.map((issuer) => [issuer.code, issuer]));
const ISSUERS_BY_IIN = new Map(
  ISSUERS.flatMap((issuer) => issuer.iins.map((iin) => [iin, issuer] as const)),
);

export function findIssuerByCode(code: string): Issuer | null {
  return ISSUERS_BY_CODE.get(code) ?? null;
}

export function findIssuerByIin(iin: string): Issuer | null {
  return ISSUERS_BY_IIN.get(iin) ?? null;
}

/** Returns null when `code` is no US or Canadian issuer. */
export function getIssuerName(code: string, language: 'en' | 'fr'): string | null {
  const issuer = findIssuerByCode(code);
  if (issuer === null) return null;
  return language === 'fr' ? (issuer.frenchName ?? issuer.name) : issuer.name;
}
