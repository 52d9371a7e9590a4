import { type ReactNode, useState } from 'react';

import type { CalendarDate } from '@/documents/calendarDate';

import { BirthDateEntry } from './BirthDateEntry';
import { TypedAgeResult } from './TypedAgeResult';

/** For documents that cannot be scanned. It writes no record and counts no scan. */
export function ManualCheckScreen(): ReactNode {
  const [birthDate, setBirthDate] = useState<CalendarDate | null>(null);
  return birthDate === null ? (
    <BirthDateEntry onComplete={setBirthDate} />
  ) : (
    <TypedAgeResult birthDate={birthDate} onRestart={() => setBirthDate(null)} />
  );
}
