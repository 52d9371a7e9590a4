import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { MessageState } from '@/components/MessageState';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryFallback';
import { StackScreen } from '@/components/StackScreen';
import { useMessages } from '@/contexts/LocalizationContext';
import { useRequestAuthorization } from '@/contexts/managerStore';
import { useStorage } from '@/contexts/StorageContext';
import { useDatabaseQuery } from '@/contexts/useDatabaseQuery';
import { useWriteAction } from '@/contexts/useWriteAction';
import { deletePinRecord } from '@/storage/pinRecord';
import { isPinSet } from '@/workflows/managerPin';

import { NewPinEntry } from './NewPinEntry';

export function PinSettingsScreen(): ReactNode {
  const { pin } = useMessages();
  const { database } = useStorage();
  const requestAuthorization = useRequestAuthorization();
  const runWrite = useWriteAction();
  const query = useDatabaseQuery(['isPinSet'], isPinSet);
  const [isChoosing, setIsChoosing] = useState(false);
  if (!query.isSuccess) return <QueryFallback query={query} />;
  const hasPin = query.data;

  async function choosePin(): Promise<void> {
    setIsChoosing(await requestAuthorization());
  }

  async function removePin(): Promise<void> {
    if (await requestAuthorization()) await deletePinRecord(database);
  }

  if (isChoosing) return <NewPinEntry onClose={() => setIsChoosing(false)} />;
  return (
    <StackScreen
      footer={
        <>
          {hasPin && (
            <Button label={pin.turnOff} variant="destructive" onPress={() => runWrite(removePin)} />
          )}
          <Button label={hasPin ? pin.change : pin.set} onPress={() => runWrite(choosePin)} />
        </>
      }
    >
      <Stack.Screen options={{ headerShown: true }} />
      <MessageState
        icon={hasPin ? 'lock-closed' : 'lock-open-outline'}
        title={hasPin ? pin.isOn : pin.isOff}
        message={pin.purpose}
      />
      <Notice icon="warning" iconColor="caution" message={pin.warning} />
    </StackScreen>
  );
}
