import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { ErrorState } from '@/components/MessageState';
import { useClockStore } from '@/contexts/clockStore';
import { useMessages } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';

import { ChipFrame } from './ChipFrame';
import type { ChipFailureCode } from './useChipCheck';

const FAILURE_ICONS: Record<ChipFailureCode, IconName> = {
  unsupported: 'phone-portrait-outline',
  disabled: 'radio-outline',
  connectionLost: 'move-outline',
  accessDenied: 'lock-closed-outline',
  noChip: 'hardware-chip-outline',
  unreadable: 'hardware-chip-outline',
  cancelled: 'stop-circle-outline',
};

interface ChipFailureProps {
  code: ChipFailureCode;
  onRetry: () => void;
  onRescan: () => void;
}

export function ChipFailure({ code, onRetry, onRescan }: ChipFailureProps): ReactNode {
  const { chip, common } = useMessages();
  const { nfc } = useServices();

  // Returning from the system's NFC settings starts the check again.
  useEffect(() => {
    if (code !== 'disabled') return;
    return useClockStore.subscribe((clock, previousClock) => {
      if (clock.isForeground && !previousClock.isForeground) onRetry();
    });
  }, [code, onRetry]);

  function renderNextStep(): ReactNode {
    switch (code) {
      case 'unsupported':
        return null;
      case 'disabled':
        return <Button label={chip.openNfcSettings} onPress={() => nfc.openSettings()} />;
      case 'accessDenied':
        return <Button label={chip.rescan} onPress={onRescan} />;
      default:
        return <Button label={common.retry} onPress={onRetry} />;
    }
  }

  return (
    <ChipFrame
      footer={
        <>
          {renderNextStep()}
          <Button label={chip.backToResult} variant="secondary" onPress={() => router.back()} />
        </>
      }
    >
      <ErrorState icon={FAILURE_ICONS[code]} {...chip.errors[code]} />
    </ChipFrame>
  );
}
