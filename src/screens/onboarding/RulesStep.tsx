import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { Footnote } from '@/components/RowGroup';
import {
  AgeLimitField,
  CutoffField,
  RetentionField,
  type RuleFieldProps,
} from '@/components/ruleFields';
import { useMessages } from '@/contexts/LocalizationContext';
import { SPACING } from '@/theme';

interface RulesStepProps extends RuleFieldProps {
  /** The stored rules were corrupt, so the manager confirms the cutoff hour too. */
  isRecovery: boolean;
}

export function RulesStep({ isRecovery, ...fieldProps }: RulesStepProps): ReactNode {
  const { common, onboarding } = useMessages();
  return (
    <>
      <AppText variant="title" role="heading" style={{ marginVertical: SPACING.sm }}>
        {onboarding.rulesTitle}
      </AppText>
      {isRecovery && (
        <Notice icon="warning" iconColor="caution" message={onboarding.rulesCorrupt} />
      )}
      <AgeLimitField {...fieldProps} />
      <RetentionField {...fieldProps} />
      {isRecovery && <CutoffField {...fieldProps} />}
      <Footnote text={`${onboarding.legalNotice} ${common.disclaimer}`} />
    </>
  );
}
