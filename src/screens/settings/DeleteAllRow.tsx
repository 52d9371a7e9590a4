import type { ReactNode } from 'react';

import { ActionRow } from '@/components/rows';
import { useMessages } from '@/contexts/LocalizationContext';
import { useRequestAuthorization } from '@/contexts/managerStore';
import { useStorage } from '@/contexts/StorageContext';
import { useDialogs } from '@/contexts/useDialogs';
import { useWriteAction } from '@/contexts/useWriteAction';

export function DeleteAllRow(): ReactNode {
  const { settings } = useMessages();
  const { eraseAllData } = useStorage();
  const { requestConfirmation, showAlert } = useDialogs();
  const requestAuthorization = useRequestAuthorization();
  const runWrite = useWriteAction();

  async function deleteAllData(): Promise<void> {
    if (!(await requestAuthorization())) return;
    if (!(await requestConfirmation(settings.deleteAllConfirmation))) return;
    if (await eraseAllData()) showAlert(settings.deleteAllDone);
  }

  return (
    <ActionRow
      icon="trash-outline"
      label={settings.deleteAll}
      color="fail"
      onPress={() => runWrite(deleteAllData)}
    />
  );
}
