import { type CardRecord, createExactDate } from './cardRecord';
import { parseDateElement } from './dateElement';
import { readElements } from './elements';
import { readHolderName } from './holderName';
import { findHolderSubfile } from './holderSubfile';

// The width of `DAQ` in the standard. A longer value has merged with the next element.
const MAX_NUMBER_LENGTH = 25;

const SEX_BY_CODE: Record<string, string> = { 1: 'M', 2: 'F', 9: 'X', M: 'M', F: 'F', X: 'X' };

/** Reads any version of the AAMVA standard. Returns null without a number and a birth date. */
export function readSubfileLayout(text: string): CardRecord | null {
  const subfile = findHolderSubfile(text);
  if (subfile === null) return null;
  const elements = readElements(subfile.body);
  if (elements === null) return null;

  const docNumber = (elements.DAQ ?? '').replace(/[^A-Z0-9]/g, '');
  const birth = parseDateElement(elements.DBB);
  if (birth.date === null || docNumber === '' || docNumber.length > MAX_NUMBER_LENGTH) return null;

  const expiry = parseDateElement(elements.DBA);
  const issue = parseDateElement(elements.DBD);
  const { givenName, surname } = readHolderName(elements, subfile.iin);
  return {
    iin: subfile.iin,
    version: subfile.version,
    category: subfile.type === 'ID' ? 'idCard' : 'licence',
    addressState: elements.DAJ || elements.DAO || null,
    givenName,
    surname,
    sex: SEX_BY_CODE[elements.DBC ?? ''] ?? null,
    docNumber,
    dob: birth.date,
    expiry: expiry.date === null ? null : createExactDate(expiry.date),
    issueDate: issue.date,
    dateFormats: [birth.format, expiry.format, issue.format],
    statedBirthdays: [
      { age: 18, value: elements.DDH },
      { age: 19, value: elements.DDI },
      { age: 21, value: elements.DDJ },
    ],
  };
}
