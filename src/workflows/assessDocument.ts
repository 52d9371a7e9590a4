import type { SignatureOutcome } from '@/chip/report';
import { getLocalDate } from '@/documents/calendarDate';
import type { CheckStatus, ParsedDocument } from '@/documents/document';
import { assessAge } from '@/rules/age';
import { checkExpiry } from '@/rules/expiry';
import { formatHolderName, getInitials } from '@/rules/holderName';
import { computeIdentityHashes } from '@/rules/identityHash';
import type { ScanCheck } from '@/rules/scanCheck';
import { computeVerdict } from '@/rules/verdict';
import type { ScanRecord } from '@/storage/scanRecords';

import { listGuestFlags, lookUpGuest } from './lookUpGuest';
import type { ChipResult, Scan } from './scan';
import type { WorkflowContext } from './workflowContext';

const CHIP_CHECK_STATUSES: Record<SignatureOutcome['status'], CheckStatus> = {
  valid: 'pass',
  invalid: 'fail',
  unknown: 'unknown',
};

/** The fields of a record that stay fixed when its document is assessed again. */
type RecordIdentity = Pick<ScanRecord, 'id' | 'nightKey' | 'scannedAt' | 'localHour'>;

/** Looks the guest up and computes the verdict. Writes nothing. */
export async function assessDocument(
  { services, database, computeKeyedHash, rules }: WorkflowContext,
  identity: RecordIdentity,
  document: ParsedDocument,
  chip: ChipResult | null,
): Promise<Scan> {
  const hashes = await computeIdentityHashes(computeKeyedHash, document);
  // A failed look-up becomes the `listsUnchecked` flag, so that staff still see the age.
  const guest = await lookUpGuest(database, hashes, identity.nightKey).catch(() => null);
  const flags = listGuestFlags(guest);

  const now = services.getNow();
  const today = getLocalDate(now);
  const latestScanDate = getLocalDate(new Date(guest?.latestScanAt ?? now));
  const { age, check: ageCheck } = assessAge(document, rules.ageLimit, today);
  const expiryCheck = checkExpiry(document.expiry, today, latestScanDate);
  const checks: ScanCheck[] = [ageCheck, expiryCheck, ...document.checks];
  if (chip !== null) {
    checks.push({ id: 'chipSignature', status: CHIP_CHECK_STATUSES[chip.outcome.status] });
  }

  const record: ScanRecord = {
    ...identity,
    ...hashes,
    kind: document.kind,
    category: document.category,
    issuer: document.issuer,
    age,
    ageLimit: rules.ageLimit,
    initials: getInitials(formatHolderName(document)),
    verdict: computeVerdict(checks, flags),
    outcome: 'pending',
    denyReason: null,
    chipVerified: chip?.outcome.status === 'valid',
    flags,
    checks,
  };
  return { document, record, guest, chip };
}
