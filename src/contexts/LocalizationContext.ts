import { createContext, use } from 'react';

import type { Messages } from '@/lang/catalog';
import type { Localization } from '@/lang/localization';

export const LocalizationContext = createContext<Localization | null>(null);

export function useLocalization(): Localization {
  const localization = use(LocalizationContext);
  if (localization === null) {
    throw new Error('useLocalization requires a LocalizationContext provider');
  }
  return localization;
}

export function useMessages(): Messages {
  return useLocalization().messages;
}
