import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { PinEntry } from '@/components/PinEntry';
import { useMessages } from '@/contexts/LocalizationContext';
import { useRequestAuthorization } from '@/contexts/managerStore';
import { useStorage } from '@/contexts/StorageContext';
import { useWriteAction } from '@/contexts/useWriteAction';
import { setPin } from '@/workflows/managerPin';

/** Asks for a new PIN twice and stores it. */
export function NewPinEntry({ onClose }: { onClose: () => void }): ReactNode {
  const { pin: text } = useMessages();
  const storage = useStorage();
  const requestAuthorization = useRequestAuthorization();
  const runWrite = useWriteAction();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);

  async function savePin(pin: string): Promise<void> {
    // The authorization that opened this screen may have expired since.
    if (await requestAuthorization()) await setPin(storage, pin);
    onClose();
  }

  function submitPin(pin: string): void {
    if (firstPin === null) {
      setFirstPin(pin);
      setError(null);
    } else if (pin === firstPin) {
      runWrite(() => savePin(pin));
    } else {
      setFirstPin(null);
      setError(text.mismatch);
    }
  }

  return (
    <>
      <Stack.Screen options={{ headerShown: false }} />
      <PinEntry
        instruction={firstPin === null ? text.choose : text.repeat}
        error={error}
        onComplete={submitPin}
        onCancel={onClose}
      />
    </>
  );
}
