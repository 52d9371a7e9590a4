import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FullScreen } from '@/components/FullScreen';
import { IconButton } from '@/components/IconButton';
import { MessageState } from '@/components/MessageState';
import { useMessages } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSettingsStore } from '@/contexts/settingsStore';
import { useAndroidBackButton } from '@/contexts/useAndroidBackButton';
import { useSaveDoorRules } from '@/contexts/useSaveDoorRules';
import { useWriteAction } from '@/contexts/useWriteAction';
import { DEFAULT_DOOR_RULES } from '@/rules/doorRules';

import { RulesStep } from './RulesStep';
import { WelcomeStep } from './WelcomeStep';

type Step = 'welcome' | 'rules' | 'camera';

const FIRST_LAUNCH_STEPS: Step[] = ['welcome', 'rules', 'camera'];
const RECOVERY_STEPS: Step[] = ['rules'];

export function OnboardingScreen(): ReactNode {
  const { common, onboarding } = useMessages();
  const { camera } = useServices();
  const saveRules = useSaveDoorRules();
  const runWrite = useWriteAction();
  const [isRecovery] = useState(() => useSettingsStore.getState().areRulesCorrupt);
  const [rules, setRules] = useState(DEFAULT_DOOR_RULES);
  const [stepIndex, setStepIndex] = useState(0);

  const steps = isRecovery ? RECOVERY_STEPS : FIRST_LAUNCH_STEPS;
  const step = steps[stepIndex];
  const canGoBack = stepIndex > 0;
  const goBack = (): void => setStepIndex(stepIndex - 1);
  useAndroidBackButton(canGoBack, goBack);

  async function finishOnboarding(): Promise<void> {
    // Scan explains a refused or failed request.
    if (step === 'camera') await Promise.allSettled([camera.requestPermission()]);
    await saveRules(rules);
  }

  function goForward(): void {
    if (stepIndex < steps.length - 1) setStepIndex(stepIndex + 1);
    else runWrite(finishOnboarding);
  }

  return (
    <FullScreen
      key={step}
      leading={canGoBack && <IconButton icon="chevron-back" label={common.back} onPress={goBack} />}
      trailing={
        canGoBack && (
          <AppText variant="caption" color="secondary">
            {onboarding.step(stepIndex + 1, steps.length)}
          </AppText>
        )
      }
      footer={
        <Button
          label={step === 'welcome' ? onboarding.start : onboarding.continue}
          onPress={goForward}
        />
      }
    >
      {step === 'welcome' && <WelcomeStep />}
      {step === 'rules' && <RulesStep isRecovery={isRecovery} rules={rules} onChange={setRules} />}
      {step === 'camera' && (
        <MessageState
          icon="camera"
          iconColor="text"
          title={onboarding.cameraTitle}
          message={onboarding.cameraMessage}
        />
      )}
    </FullScreen>
  );
}
