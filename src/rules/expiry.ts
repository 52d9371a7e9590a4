import type { CalendarDate } from '@/documents/calendarDate';
import type { DocumentDate } from '@/documents/document';

import type { ScanCheck, UncertaintyCause } from './scanCheck';

/**
 * A document is valid through its expiry day. `latestScanDate` is the latest date in the log:
 * a document that had expired by then is valid today only because the clock moved back.
 */
export function checkExpiry(
  expiry: DocumentDate | null,
  today: CalendarDate,
  latestScanDate: CalendarDate,
): ScanCheck {
  if (expiry === null) return createUnknownCheck('expiryMissing');
  if (!expiry.isReliable) return createUnknownCheck('expiryUnreliable');
  if (today > expiry.latest) return { id: 'expiry', status: 'fail' };
  if (latestScanDate > expiry.latest) return createUnknownCheck('clockMovedBack');
  if (expiry.earliest !== expiry.latest && today >= expiry.earliest) {
    return createUnknownCheck('expiryDayMissing');
  }
  return { id: 'expiry', status: 'pass' };
}

function createUnknownCheck(cause: UncertaintyCause): ScanCheck {
  return { id: 'expiry', status: 'unknown', cause };
}
