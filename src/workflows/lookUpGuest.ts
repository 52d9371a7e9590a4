import type { NightKey } from '@/rules/night';
import type { ScanFlag } from '@/rules/verdict';
import type { SqlExecutor } from '@/storage/database';
import { findLatestScanTime, type GuestHistory, loadGuestHistory } from '@/storage/guestHistory';
import { findBanByName, findEntryByDocument, type ListEntryWithPhoto } from '@/storage/listEntries';

export interface GuestLookup extends GuestHistory {
  /** This document's entry on either list. */
  listEntry: ListEntryWithPhoto | null;
  /** A ban on another document with the same name and birth date. */
  possibleBan: ListEntryWithPhoto | null;
  /** The latest scan time of any guest, which reveals a clock that moved back. */
  latestScanAt: number | null;
}

interface GuestKeys {
  docHash: string;
  nameHash: string | null;
  nightKey: NightKey;
}

export async function lookUpGuest(
  executor: SqlExecutor,
  { docHash, nameHash, nightKey }: GuestKeys,
): Promise<GuestLookup> {
  const listEntry = await findEntryByDocument(executor, docHash);
  return {
    ...(await loadGuestHistory(executor, docHash, nightKey)),
    listEntry,
    possibleBan: listEntry?.list === 'ban' ? null : await findBanByName(executor, nameHash),
    latestScanAt: await findLatestScanTime(executor),
  };
}

export function listGuestFlags(guest: GuestLookup | null): ScanFlag[] {
  if (guest === null) return ['listsUnchecked'];
  const flags: ScanFlag[] = [];
  if (guest.listEntry !== null) flags.push(guest.listEntry.list === 'ban' ? 'banned' : 'vip');
  if (guest.possibleBan !== null) flags.push('possibleBan');
  if (guest.firstAdmittedAt !== null) flags.push('passback');
  return flags;
}
