import type { CalendarDate } from '../calendarDate';
import type { ParsedDocument } from '../document';
import { appendCheckDigit } from './checkDigit';
import { parseBirthDate, parseExpiryDate } from './dateFields';
import type { MrzFields } from './layouts';
import { parseName } from './nameField';
import { getFullNumber } from './numberField';
import { isListedState, parseStateCode } from './stateCodes';
import { verifyCheckDigits } from './verifyCheckDigits';

// Excludes visas (V) and driving licences (D, F). R is Estonia's residence permit.
const IDENTITY_DOCUMENT_CODE = /^[PIACR]/;

// The US passport card, both US green cards and the Russian internal passport.
const HEADERS_WITHOUT_CHIP = ['IPUSA', 'C1USA', 'C2USA', 'PNRUS'];

const SEXES: Record<string, string> = { M: 'M', F: 'F', X: 'X' };
const MEXICAN_CARD_SEXES: Record<string, string> = { ...SEXES, H: 'M', M: 'F' };

/** Returns null unless `fields` belong to a passport or identity card that has a number. */
export function buildDocument(fields: MrzFields, today: CalendarDate): ParsedDocument | null {
  const paddedNumber = getFullNumber(fields).slice(0, -1);
  const docNumber = paddedNumber.replace(/</g, '');
  if (!IDENTITY_DOCUMENT_CODE.test(fields.documentCode) || docNumber === '') return null;

  const header = fields.documentCode + fields.issuer;
  const hasChip = fields.layout !== 'frenchLegacy' && !HEADERS_WITHOUT_CHIP.includes(header);
  const expiry = parseExpiryDate(fields, today);
  const latestBirthDate = expiry?.isReliable && expiry.latest < today ? expiry.latest : today;
  return {
    kind: fields.layout === 'frenchLegacy' ? 'td2' : fields.layout,
    category: fields.documentCode.startsWith('P') ? 'passport' : 'idCard',
    issuer: parseStateCode(fields.issuer),
    ...parseName(fields),
    dob: parseBirthDate(fields.birthDate, latestBirthDate),
    expiry,
    sex: (header === 'IDMEX' ? MEXICAN_CARD_SEXES : SEXES)[fields.sex] ?? null,
    under21Layout: null,
    docNumber,
    chipPassword: hasChip
      ? appendCheckDigit(paddedNumber) + fields.birthDate + fields.expiryDate
      : null,
    checks: [
      { id: 'issuer', status: isListedState(fields.issuer) ? 'pass' : 'unknown' },
      { id: 'checkDigits', status: verifyCheckDigits(fields) },
    ],
  };
}
