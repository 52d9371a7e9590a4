import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { FullScreen } from '@/components/FullScreen';
import type { IconName } from '@/components/Icon';
import { ErrorState } from '@/components/MessageState';
import { useMessages } from '@/contexts/LocalizationContext';
import { useDialogs } from '@/contexts/useDialogs';

import type { StartupFailure } from './useStartup';

const FAILURE_ICONS: Record<StartupFailure['code'], IconName> = {
  unexpected: 'alert-circle-outline',
  keyMissing: 'key-outline',
  unreadable: 'file-tray-outline',
  newerSchema: 'arrow-up-circle-outline',
  notEncrypted: 'lock-open-outline',
};

export function StartupFailureScreen({ failure }: { failure: StartupFailure }): ReactNode {
  const { common, failure: text } = useMessages();
  const { requestConfirmation } = useDialogs();
  // After any other failure the data is intact, so erasing it is not offered.
  const isDataLost = failure.code === 'keyMissing' || failure.code === 'unreadable';

  async function confirmReset(): Promise<void> {
    if (await requestConfirmation(text.resetConfirmation)) await failure.eraseAllData();
  }

  return (
    <FullScreen
      footer={
        <>
          {isDataLost && (
            <Button label={text.reset} variant="destructive" onPress={() => void confirmReset()} />
          )}
          <Button label={common.retry} onPress={() => void failure.openStorage()} />
        </>
      }
    >
      <ErrorState icon={FAILURE_ICONS[failure.code]} {...text.startup[failure.code]} />
    </FullScreen>
  );
}
