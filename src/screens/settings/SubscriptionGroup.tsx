import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { RowGroup } from '@/components/RowGroup';
import { ActionRow } from '@/components/rows';
import { StoreNotice } from '@/components/StoreNotice';
import { useIsSubscribed } from '@/contexts/allowanceStore';
import { useMessages } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/contexts/useDialogs';
import { useStoreRequest } from '@/contexts/useStoreRequest';

export function SubscriptionGroup(): ReactNode {
  const { common, paywall, settings } = useMessages();
  const { billing } = useServices();
  const { showAlert } = useDialogs();
  const isSubscribed = useIsSubscribed();
  const { status, restorePurchases, retry } = useStoreRequest();

  function openManagement(): void {
    billing.openSubscriptionManagement().catch(() => showAlert(paywall.notices.unreachable));
  }

  return (
    <View style={layout.tileColumn}>
      <RowGroup title={settings.groups.subscription}>
        <ActionRow
          icon="infinite-outline"
          label={isSubscribed ? settings.proPlan : settings.freePlan}
          value={isSubscribed ? settings.proAllowance : settings.freeAllowance}
          onPress={() => router.navigate('/paywall')}
        />
        {isSubscribed && (
          <ActionRow
            icon="open-outline"
            label={settings.manageSubscription}
            color="accent"
            onPress={openManagement}
          />
        )}
        <ActionRow
          icon="refresh-outline"
          label={settings.restorePurchases}
          color="accent"
          onPress={restorePurchases}
        />
      </RowGroup>
      {status === 'waiting' && <Button label={paywall.waiting} variant="secondary" isBusy />}
      <StoreNotice status={status} />
      {retry && <Button label={common.retry} variant="secondary" onPress={retry} />}
    </View>
  );
}
