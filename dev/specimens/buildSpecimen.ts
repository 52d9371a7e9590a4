import { add } from 'date-fns/add';

import { type CalendarDate, getLocalDate } from '@/documents/calendarDate';

import type { ChipProfile } from '../chip/simulatedChip';
import { buildAamvaPayload } from './aamvaPayload';
import { buildMrzLines } from './mrzLines';
import { getPortraitBase64 } from './portraits';

/** An invented document, as the camera and the NFC reader would see it. */
export interface Specimen {
  label: string;
  payload?: string;
  lines?: string[];
  chip?: { profile: ChipProfile; portraitBase64: string };
  portraitIndex?: number;
}

interface Holder {
  label: string;
  /** Given names, then one surname. */
  name: string;
  age: number;
  issuer: string;
  docNumber: string;
  daysSinceBirthday?: number;
  daysUntilExpiry?: number;
  portraitIndex?: number;
}

interface MrzHolder extends Holder {
  kind?: 'td1' | 'td2' | 'td3';
  chipProfile?: ChipProfile;
}

interface DocumentFields extends Pick<Holder, 'issuer' | 'docNumber'> {
  givenName: string;
  surname: string;
  dob: CalendarDate;
  expiry: CalendarDate;
  issueDate: CalendarDate;
}

export function buildLicence(now: Date, holder: Holder): Specimen & { payload: string } {
  const { label, portraitIndex } = holder;
  return { label, portraitIndex, payload: buildAamvaPayload(buildFields(now, holder)) };
}

export function buildMrzDocument(now: Date, holder: MrzHolder): Specimen & { lines: string[] } {
  const { label, kind = 'td3', chipProfile, portraitIndex = 0 } = holder;
  return {
    label,
    portraitIndex,
    lines: buildMrzLines({ ...buildFields(now, holder), kind }),
    chip: chipProfile && { profile: chipProfile, portraitBase64: getPortraitBase64(portraitIndex) },
  };
}

/** Dates are relative to `now`, so each specimen keeps its verdict. */
function buildFields(now: Date, holder: Holder): DocumentFields {
  const { name, age, issuer, docNumber, daysSinceBirthday = 208, daysUntilExpiry = 1252 } = holder;
  const words = name.toUpperCase().split(' ');
  return {
    issuer,
    docNumber,
    givenName: words.slice(0, -1).join(' '),
    surname: words.slice(-1).join(),
    dob: getLocalDate(add(now, { years: -age, days: -daysSinceBirthday })),
    expiry: getLocalDate(add(now, { days: daysUntilExpiry })),
    issueDate: getLocalDate(add(now, { years: -2 })),
  };
}
