import type { Messages } from '@/lang/catalog';
import type { ScanRecord } from '@/storage/scanRecords';

const TAGGED_FLAGS = ['vip', 'passback', 'possiblePassback', 'possibleBan'] as const;

/** For example `Denied · Underage` or `Admitted · Override`. */
export function describeOutcome({ log, result }: Messages, record: ScanRecord): string {
  const parts = [log.outcomes[record.outcome]];
  if (record.denyReason !== null) parts.push(result.denyReasons[record.denyReason]);
  if (record.outcome === 'admitted' && record.verdict === 'red') parts.push(log.tags.override);
  const flags = TAGGED_FLAGS.filter((flag) => record.flags.includes(flag));
  return [...parts, ...flags.map((flag) => log.tags[flag])].join(' · ');
}
