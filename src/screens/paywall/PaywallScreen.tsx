import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FullScreen } from '@/components/FullScreen';
import { CloseButton } from '@/components/headerControls';
import { layout } from '@/components/layout';
import { MessageState } from '@/components/MessageState';
import { StoreNotice } from '@/components/StoreNotice';
import { useIsSubscribed } from '@/contexts/allowanceStore';
import { useMessages } from '@/contexts/LocalizationContext';
import { useAnnouncement } from '@/contexts/useAnnouncement';
import { useStoreRequest } from '@/contexts/useStoreRequest';
import { useIsLargeText } from '@/contexts/windowSize';
import type { Plan } from '@/services';

import { PaywallPitch } from './PaywallPitch';
import { PlanOption, PlanPlaceholders } from './PlanOption';
import { PlanTerms } from './PlanTerms';
import { usePlansQuery } from './usePlansQuery';

export function PaywallScreen(): ReactNode {
  return useIsSubscribed() ? <SubscribedState /> : <PlanOffer />;
}

function SubscribedState(): ReactNode {
  const { common, paywall } = useMessages();
  useAnnouncement(paywall.notices.subscribed.title);
  return (
    <FullScreen
      leading={<CloseButton />}
      footer={<Button label={common.done} onPress={() => router.back()} />}
    >
      <MessageState icon="infinite" iconColor="pass" {...paywall.notices.subscribed} />
    </FullScreen>
  );
}

function PlanOffer(): ReactNode {
  const { common, paywall } = useMessages();
  const isLargeText = useIsLargeText();
  const request = useStoreRequest();
  const plansQuery = usePlansQuery();
  const [selectedPeriod, setSelectedPeriod] = useState<Plan['period']>('year');
  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find(({ period }) => period === selectedPeriod) ?? plans[0];
  const retryLoading = plansQuery.isLoadingError ? () => void plansQuery.refetch() : null;

  function renderMainButton(): ReactNode {
    const retry = request.retry ?? retryLoading;
    if (retry) return <Button label={common.retry} onPress={retry} />;
    if (request.status === 'waiting' || !selectedPlan)
      return <Button label={paywall.waiting} isBusy />;
    const { id, trialDays } = selectedPlan;
    return (
      <Button
        label={trialDays ? paywall.startTrial(trialDays) : paywall.subscribe}
        onPress={() => request.purchasePlan(id)}
      />
    );
  }

  return (
    <FullScreen
      leading={<CloseButton />}
      trailing={
        <Button
          label={paywall.restore}
          variant="link"
          size="compact"
          onPress={request.restorePurchases}
        />
      }
      footer={
        <>
          <StoreNotice
            status={retryLoading && request.status === 'idle' ? 'unreachable' : request.status}
          />
          {renderMainButton()}
          {!isLargeText && <PlanTerms plan={selectedPlan} />}
        </>
      }
    >
      <PaywallPitch>
        <View role="radiogroup" style={layout.tileColumn}>
          {plansQuery.isPending && <PlanPlaceholders />}
          {plans.map((plan) => (
            <PlanOption
              key={plan.id}
              plan={plan}
              isSelected={plan === selectedPlan}
              isDisabled={request.status === 'waiting'}
              onSelect={() => {
                setSelectedPeriod(plan.period);
                // Retry would otherwise buy the plan that was selected before.
                request.clearOutcome();
              }}
            />
          ))}
        </View>
      </PaywallPitch>
      {isLargeText && <PlanTerms plan={selectedPlan} />}
    </FullScreen>
  );
}
