import { readFileSync, writeFileSync } from 'node:fs';

import { buildExactDate } from '@tests/support/documents';
import {
  admitDocument,
  openTestContext,
  scanDocument,
  selectColumn,
} from '@tests/support/workflowDriver';

import { listLogPage } from '@/storage/scanRecords';
import { addGuestToList } from '@/workflows/recordDecision';

const PAGE_BYTE_COUNT = 4096;

let context;

beforeEach(async () => {
  context = await openTestContext();
});

test('a ban that fills the disk fails and keeps the VIP entry that it would replace', async () => {
  await addGuestToList(context, await scanDocument(context), 'vip', '');
  const scan = { ...(await scanDocument(context)), chip: { portraitUri: 'x'.repeat(50_000) } };
  // SQLite clamps the limit to the current size, and then reports SQLITE_FULL for any growth.
  await context.database.selectRows('PRAGMA max_page_count = 1', []);

  await expect(addGuestToList(context, scan, 'ban', '')).rejects.toMatchObject({
    message: expect.stringContaining('disk is full'),
  });
  expect(await selectColumn(context, 'list', 'list_entries')).toEqual(['vip']);
});

test('a banned guest is not green when the page that holds the ban is corrupt', async () => {
  await addGuestToList(context, await scanDocument(context), 'ban', '');
  const [{ rootpage }] = await context.database.selectRows(
    "SELECT rootpage FROM sqlite_master WHERE name = 'list_entries'",
    [],
  );
  await context.database.close();
  const bytes = readFileSync(context.services.databasePath);
  bytes[(rootpage - 1) * PAGE_BYTE_COUNT] ^= 1;
  writeFileSync(context.services.databasePath, bytes);

  const { record } = await scanDocument(await openTestContext(context.services));

  expect(record).toMatchObject({
    verdict: 'amber',
    flags: expect.arrayContaining(['listsUnchecked']),
  });
});

describe('after the clock moves back', () => {
  beforeEach(() => admitDocument(context));

  test('a document that had expired is not green', async () => {
    context.setTime('2026-11-01T22:00:00-05:00');
    const overrides = { surname: 'OTHER', docNumber: 'A1', expiry: buildExactDate('2026-12-01') };
    expect((await scanDocument(context, overrides)).record.verdict).toBe('amber');
  });

  test('a passback is still flagged', async () => {
    context.setTime('2027-01-07T23:35:00-05:00');
    expect((await scanDocument(context)).record.flags).toEqual(['passback']);
  });

  test('the log keeps the order of scanning', async () => {
    context.setTime('2027-01-08T22:00:00-05:00');
    await admitDocument(context, { givenName: 'SECOND' });
    const page = await listLogPage(context.database, {
      nightKey: '2027-01-08',
      outcome: null,
      offset: 0,
    });
    expect(page.map(({ initials }) => initials)).toEqual(['SO', 'MO']);
  });
});
