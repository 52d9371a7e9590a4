import { subDays } from 'date-fns/subDays';

import { parseAamva } from '@/documents/aamva/parseAamva';
import { getLocalDate } from '@/documents/calendarDate';
import { computeIdentityHashes } from '@/rules/identityHash';
import type { EncryptedStorage } from '@/storage/encryptedStorage';
import { insertListEntry, type ListName } from '@/storage/listEntries';

import { buildLicence } from '../specimens/buildSpecimen';
import { LICENCE_HOLDERS } from '../specimens/holders';
import { getPortraitUri } from '../specimens/portraits';

type SeedEntry = Parameters<typeof buildLicence>[1] & { list: ListName; note: string };

const { banned, vip, longName } = LICENCE_HOLDERS;
const DAYS_BETWEEN_ENTRIES = 13;

export const TYPICAL_ENTRIES: SeedEntry[] = [
  { ...vip, list: 'vip', note: 'Owner’s guest. Table 4.' },
  { ...banned, list: 'ban', note: 'Started a fight at the bar' },
  createEntry('ban', 'Andre Whitlock', 'Harassed staff twice', 2),
  createEntry('ban', 'Kira Sandoval', 'Passed her ID to a friend'),
  createEntry('vip', 'Hannah Lindqvist', 'Friday DJ, plus two', 0),
  createEntry('ban', 'Owen Takeda', 'Left without paying', 4),
];

export const LONG_ENTRY: SeedEntry = {
  ...longName,
  list: 'ban',
  note: 'Said "it’s 100% mine" 🙃 and climbed the fence by the smoking area twice. '.repeat(6),
};

function createEntry(
  list: ListName,
  name: string,
  note: string,
  portraitIndex?: number,
): SeedEntry {
  return { ...banned, list, name, note, portraitIndex, docNumber: name };
}

export async function seedLists(
  { database, computeKeyedHash }: EncryptedStorage,
  entries: SeedEntry[],
  now: Date,
): Promise<void> {
  for (const [index, entry] of entries.entries()) {
    const document = parseAamva(buildLicence(now, entry).payload, getLocalDate(now));
    if (document === null) throw new Error(`entries[${index}] must be a readable licence`);
    const hashes = await computeIdentityHashes(computeKeyedHash, document);
    await insertListEntry(database, {
      id: hashes.docHash.slice(0, 8),
      list: entry.list,
      ...hashes,
      displayName: entry.name,
      note: entry.note,
      createdAt: subDays(now, (index + 1) * DAYS_BETWEEN_ENTRIES).getTime(),
      photoUri: entry.portraitIndex === undefined ? null : getPortraitUri(entry.portraitIndex),
    });
  }
}
