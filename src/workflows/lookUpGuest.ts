import type { IdentityHashes } from '@/rules/identityHash';
import type { NightKey } from '@/rules/night';
import { computeVerdict, type ScanFlag } from '@/rules/verdict';
import type { SqlExecutor } from '@/storage/database';
import {
  findLatestScanTime,
  type GuestHistory,
  hasAdmissionByNumberOrName,
  loadGuestHistory,
} from '@/storage/guestHistory';
import {
  findBanByNumberOrName,
  findEntryByDocument,
  type ListEntryWithPhoto,
} from '@/storage/listEntries';
import type { ScanRecord } from '@/storage/scanRecords';

export interface GuestLookup extends GuestHistory {
  /** This document's entry on either list. */
  listEntry: ListEntryWithPhoto | null;
  /** A ban that matches only by number, or only by name and birth date. */
  possibleBan: ListEntryWithPhoto | null;
  /** Whether an admission tonight has this number, or this name and birth date. */
  hasSimilarAdmission: boolean;
  /** The latest scan time of any guest, which reveals a clock that moved back. */
  latestScanAt: number | null;
}

export async function lookUpGuest(
  executor: SqlExecutor,
  hashes: IdentityHashes,
  nightKey: NightKey,
): Promise<GuestLookup> {
  const listEntry = await findEntryByDocument(executor, hashes.docHash);
  return {
    ...(await loadGuestHistory(executor, hashes.docHash, nightKey)),
    listEntry,
    possibleBan: listEntry?.list === 'ban' ? null : await findBanByNumberOrName(executor, hashes),
    hasSimilarAdmission: await hasAdmissionByNumberOrName(executor, hashes, nightKey),
    latestScanAt: await findLatestScanTime(executor),
  };
}

/** Applies the bans and admissions that were stored after the undecided `record`. */
export async function refreshPendingRecord(
  executor: SqlExecutor,
  record: ScanRecord,
): Promise<ScanRecord> {
  const flags = listGuestFlags(await lookUpGuest(executor, record, record.nightKey));
  return { ...record, flags, verdict: computeVerdict(record.checks, flags) };
}

export function listGuestFlags(guest: GuestLookup | null): ScanFlag[] {
  if (guest === null) return ['listsUnchecked'];
  const flags: ScanFlag[] = [];
  if (guest.listEntry !== null) flags.push(guest.listEntry.list === 'ban' ? 'banned' : 'vip');
  if (guest.possibleBan !== null) flags.push('possibleBan');
  if (guest.firstAdmittedAt !== null) flags.push('passback');
  else if (guest.hasSimilarAdmission) flags.push('possiblePassback');
  return flags;
}
