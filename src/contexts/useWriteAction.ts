import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import { useMessages } from './LocalizationContext';
import { useDialogs } from './useDialogs';

/**
 * Returns a function that runs a user's write. It ignores a second tap while the first runs,
 * shows a failure in an alert, and then reloads the visible queries.
 */
export function useWriteAction(): (write: () => Promise<unknown>) => void {
  const queryClient = useQueryClient();
  const { showAlert } = useDialogs();
  const { writeFailed } = useMessages().common;
  const isRunningRef = useRef(false);

  return useCallback(
    (write) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      void write()
        .catch(() => showAlert(writeFailed))
        .finally(() => {
          isRunningRef.current = false;
          void queryClient.invalidateQueries();
        });
    },
    [queryClient, showAlert, writeFailed],
  );
}
