import type { Messages } from '@/lang/catalog';
import { findRefusalCause, type Verdict } from '@/rules/verdict';
import type { ScanRecord } from '@/storage/scanRecords';

import type { IconName } from '../Icon';

export type Assessment = Pick<ScanRecord, 'verdict' | 'age' | 'ageLimit' | 'checks' | 'flags'>;

/** Green and red are close in brightness, so each verdict also has its own icon and words. */
export const VERDICT_ICONS: Record<Verdict, IconName> = {
  green: 'checkmark-circle',
  amber: 'warning',
  red: 'close-circle',
};

export function getHeadline({ result }: Messages, assessment: Assessment): string {
  const cause = findRefusalCause(assessment.checks, assessment.flags);
  if (cause === 'underage') return result.underLimit(assessment.ageLimit);
  if (cause !== null) return result.headlines[cause];
  return assessment.verdict === 'green' ? result.headlines.green : result.headlines.amber;
}
