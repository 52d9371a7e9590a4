import {
  admitDocument,
  openTestContext,
  scanDocument,
  selectColumn,
} from '@tests/support/workflowDriver';

import { addGuestToList } from '@/workflows/recordDecision';

import { deleteExpiredRecords } from './retention';

test.each([
  ['2027-01-08T23:30:00-05:00', '2027-01-09T23:30:00-05:00', 1],
  ['2027-01-08T23:30:00-05:00', '2027-01-09T23:31:00-05:00', 0],
  ['2027-11-06T06:10:00-04:00', '2027-11-07T05:50:00-05:00', 1],
])('one day of retention, from %s to %s, keeps %i records', async (scanTime, now, expected) => {
  const context = await openTestContext();
  context.setTime(scanTime);
  await admitDocument(context);

  await deleteExpiredRecords(context.database, 1, new Date(now));

  expect(await selectColumn(context, 'id', 'scan_records')).toHaveLength(expected);
});

test('retention keeps list entries', async () => {
  const context = await openTestContext();
  await addGuestToList(context, await scanDocument(context), 'ban', '');

  await deleteExpiredRecords(context.database, 1, new Date('2030-01-01T00:00:00Z'));

  expect(await selectColumn(context, 'list', 'list_entries')).toEqual(['ban']);
});
