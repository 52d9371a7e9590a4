import { getName, registerLocale } from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import frenchNames from 'i18n-iso-countries/langs/fr.json';

import type { Language } from './catalog';

registerLocale(englishNames);
registerLocale(frenchNames);

/** Everyday forms of long official names, and ICAO issuers that are not in ISO 3166. */
const NAME_OVERRIDES: Record<string, Record<Language, string>> = {
  CHN: { en: 'China', fr: 'Chine' },
  COD: { en: 'DR Congo', fr: 'RD Congo' },
  CZE: { en: 'Czechia', fr: 'Tchéquie' },
  FSM: { en: 'Micronesia', fr: 'Micronésie' },
  GMB: { en: 'Gambia', fr: 'Gambie' },
  IRN: { en: 'Iran', fr: 'Iran' },
  LAO: { en: 'Laos', fr: 'Laos' },
  MDA: { en: 'Moldova', fr: 'Moldavie' },
  MKD: { en: 'North Macedonia', fr: 'Macédoine du Nord' },
  RUS: { en: 'Russia', fr: 'Russie' },
  SYR: { en: 'Syria', fr: 'Syrie' },
  TWN: { en: 'Taiwan', fr: 'Taïwan' },
  TZA: { en: 'Tanzania', fr: 'Tanzanie' },
  USA: { en: 'United States', fr: 'États-Unis' },
  EUE: { en: 'European Union', fr: 'Union européenne' },
  RKS: { en: 'Kosovo', fr: 'Kosovo' },
  UNA: { en: 'United Nations', fr: 'Nations unies' },
  UNO: { en: 'United Nations', fr: 'Nations unies' },
  XOM: { en: 'Order of Malta', fr: 'Ordre de Malte' },
  XPO: { en: 'Interpol', fr: 'Interpol' },
};

export function getCountryName(alpha3Code: string, language: Language): string | null {
  return NAME_OVERRIDES[alpha3Code]?.[language] ?? getName(alpha3Code, language) ?? null;
}
