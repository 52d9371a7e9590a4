import type { Messages } from '@/lang/catalog';
import type { ColorRole } from '@/theme';
import type { ChipResult } from '@/workflows/scan';

import type { IconName } from '../Icon';

interface ChipOutcomeDescription {
  icon: IconName;
  iconColor: ColorRole;
  title: string;
  detail: string;
}

export function describeChipOutcome(
  { chip: text }: Messages,
  { outcome, portraitUri }: ChipResult,
): ChipOutcomeDescription {
  switch (outcome.status) {
    case 'valid':
      return {
        icon: 'shield-checkmark',
        iconColor: 'pass',
        title: text.headlines.valid,
        detail: portraitUri === null ? text.photoUnavailable : text.comparePhoto,
      };
    case 'invalid':
      return {
        icon: 'close-circle',
        iconColor: 'fail',
        title: text.headlines.invalid,
        detail: text.causes[outcome.cause],
      };
    case 'unknown':
      return {
        icon: 'help-circle',
        iconColor: 'caution',
        title: text.headlines[outcome.cause === 'issuerUnknown' ? 'issuerUnknown' : 'unknown'],
        detail: text.causes[outcome.cause],
      };
  }
}
