import { millisecondsInMinute } from 'date-fns/constants';
import { type ReactNode, useEffect, useState } from 'react';
import { Modal } from 'react-native';

import { PinEntry } from '@/components/PinEntry';
import { useIsForeground } from '@/contexts/clockStore';
import { useMessages } from '@/contexts/LocalizationContext';
import { grantAuthorization, revokeAuthorization, useManagerStore } from '@/contexts/managerStore';
import { useServices } from '@/contexts/ServicesContext';
import { useStorage } from '@/contexts/StorageContext';
import { useWriteAction } from '@/contexts/useWriteAction';
import { verifyPin } from '@/workflows/managerPin';

/** Answers `useRequestAuthorization`. Leaving the app ends the manager's authorization. */
export function PinPrompt(): ReactNode {
  const isOpen = useManagerStore(({ resolvePrompt }) => resolvePrompt !== null);
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) revokeAuthorization();
  }, [isForeground]);
  return isOpen && <PinVerification />;
}

function PinVerification(): ReactNode {
  const { pin: text } = useMessages();
  const { getNow } = useServices();
  const storage = useStorage();
  const runWrite = useWriteAction();
  const [error, setError] = useState<string | null>(null);

  async function submitPin(pin: string): Promise<void> {
    setError(null);
    const result = await verifyPin(storage, pin, getNow());
    if (result.status === 'accepted') grantAuthorization(getNow());
    else if (result.status === 'rejected') setError(text.wrong);
    else setError(text.delayed(Math.ceil(result.delayMs / millisecondsInMinute)));
  }

  return (
    <Modal animationType="fade" onRequestClose={revokeAuthorization}>
      <PinEntry
        instruction={text.enter}
        error={error}
        onComplete={(pin) => runWrite(() => submitPin(pin))}
        onCancel={revokeAuthorization}
      />
    </Modal>
  );
}
