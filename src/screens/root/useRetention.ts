import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useClockStore, useIsForeground } from '@/contexts/clockStore';
import { useMessages } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSettingsStore } from '@/contexts/settingsStore';
import { useStorage } from '@/contexts/StorageContext';
import { useDialogs } from '@/contexts/useDialogs';
import { getNightKey } from '@/rules/night';
import { deleteExpiredRecords } from '@/storage/retention';

/** Deletes old scans at launch, at each new night, in the foreground and when the rules change. */
export function useRetention(): void {
  const { getNow } = useServices();
  const { database } = useStorage();
  const queryClient = useQueryClient();
  const { showAlert } = useDialogs();
  const { failure } = useMessages();
  const rules = useSettingsStore((settings) => settings.rules);
  const nightKey = useClockStore(({ now }) => rules && getNightKey(now, rules.nightCutoffHour));
  const isForeground = useIsForeground();
  const reportFailure = useEffectEvent(() => showAlert(failure.retention));

  useEffect(() => {
    if (rules === null || !isForeground) return;
    deleteExpiredRecords(database, rules.retentionDays, getNow()).then(
      // A query that is still on its first load ignores invalidation unless it is cancelled.
      () => queryClient.cancelQueries().then(() => queryClient.invalidateQueries()),
      () => reportFailure(),
    );
  }, [database, getNow, queryClient, rules, nightKey, isForeground]);
}
