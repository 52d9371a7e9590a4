import type { ScanFlag } from '@/rules/verdict';
import type { ColorRole } from '@/theme';

import type { IconName } from '../Icon';

export const FLAG_ICONS: Record<ScanFlag, { icon: IconName; iconColor: ColorRole }> = {
  banned: { icon: 'ban', iconColor: 'fail' },
  possibleBan: { icon: 'ban', iconColor: 'caution' },
  vip: { icon: 'star', iconColor: 'vip' },
  passback: { icon: 'repeat', iconColor: 'caution' },
  possiblePassback: { icon: 'repeat', iconColor: 'caution' },
  listsUnchecked: { icon: 'alert-circle', iconColor: 'caution' },
  writeFailed: { icon: 'alert-circle', iconColor: 'caution' },
};
