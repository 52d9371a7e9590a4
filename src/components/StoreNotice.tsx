import type { ReactNode } from 'react';

import { useMessages } from '@/contexts/LocalizationContext';
import { useAnnouncement } from '@/contexts/useAnnouncement';
import type { StoreOutcome, StoreRequest } from '@/contexts/useStoreRequest';
import type { ColorRole } from '@/theme';

import type { IconName } from './Icon';
import { Notice } from './Notice';

const OUTCOME_ICONS: Record<StoreOutcome, { icon: IconName; iconColor: ColorRole }> = {
  timeout: { icon: 'hourglass-outline', iconColor: 'caution' },
  unreachable: { icon: 'cloud-offline-outline', iconColor: 'caution' },
  cancelled: { icon: 'information-circle-outline', iconColor: 'secondary' },
  refused: { icon: 'information-circle-outline', iconColor: 'secondary' },
  pending: { icon: 'time-outline', iconColor: 'accent' },
  nothingToRestore: { icon: 'search-outline', iconColor: 'secondary' },
  subscribed: { icon: 'checkmark-circle', iconColor: 'pass' },
};

/** The outcome of Buy or Restore. Empty while there is none. */
export function StoreNotice({ status }: Pick<StoreRequest, 'status'>): ReactNode {
  const { notices } = useMessages().paywall;
  const outcome = status === 'idle' || status === 'waiting' ? null : status;
  useAnnouncement(outcome && notices[outcome].title);
  return outcome && <Notice {...OUTCOME_ICONS[outcome]} {...notices[outcome]} />;
}
