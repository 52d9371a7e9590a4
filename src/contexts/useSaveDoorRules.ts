import type { DoorRules } from '@/rules/doorRules';
import { countExpiredRecords } from '@/storage/retention';

import { useMessages } from './LocalizationContext';
import { useRequestAuthorization } from './managerStore';
import { useServices } from './ServicesContext';
import { saveDoorRules, useSettingsStore } from './settingsStore';
import { useStorage } from './StorageContext';
import { useDialogs } from './useDialogs';

/** The returned function resolves to false when the manager declines the PIN or the deletion. */
export function useSaveDoorRules(): (rules: DoorRules) => Promise<boolean> {
  const { getNow, keyValueStore } = useServices();
  const { database } = useStorage();
  const { common, settings } = useMessages();
  const { requestConfirmation } = useDialogs();
  const requestAuthorization = useRequestAuthorization();
  const currentRetentionDays = useSettingsStore(({ rules }) => rules?.retentionDays ?? Infinity);

  async function confirmRetention(retentionDays: number): Promise<boolean> {
    if (retentionDays >= currentRetentionDays) return true;
    const scanCount = await countExpiredRecords(database, retentionDays, getNow());
    if (scanCount === 0) return true;
    return requestConfirmation({
      title: settings.retentionTitle(scanCount),
      message: settings.retentionMessage(retentionDays),
      destructiveLabel: common.delete,
    });
  }

  return async (rules) => {
    const isApproved =
      (await requestAuthorization()) && (await confirmRetention(rules.retentionDays));
    if (isApproved) await saveDoorRules(keyValueStore, rules);
    return isApproved;
  };
}
