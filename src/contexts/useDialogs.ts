import { useMemo } from 'react';

import type { AlertOptions, ConfirmationOptions } from '@/services';

import { useMessages } from './LocalizationContext';
import { useServices } from './ServicesContext';

interface LocalizedDialogs {
  showAlert: (options: Omit<AlertOptions, 'dismissLabel'>) => void;
  requestConfirmation: (
    options: Omit<ConfirmationOptions, 'dismissLabel'> | ConfirmationOptions,
  ) => Promise<boolean>;
}

/** The native dialogs, with OK and Cancel in the current language. */
export function useDialogs(): LocalizedDialogs {
  const { dialogs } = useServices();
  const { ok, cancel } = useMessages().common;
  return useMemo(
    () => ({
      showAlert: (options) => dialogs.showAlert({ dismissLabel: ok, ...options }),
      requestConfirmation: (options) =>
        dialogs.requestConfirmation({ dismissLabel: cancel, ...options }),
    }),
    [dialogs, ok, cancel],
  );
}
