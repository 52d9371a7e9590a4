/** The editors of the door rules, shared by onboarding and Settings. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization, useMessages } from '@/contexts/LocalizationContext';
import {
  AGE_LIMITS,
  type DoorRules,
  MAX_RETENTION_DAYS,
  MIN_RETENTION_DAYS,
} from '@/rules/doorRules';
import { listNightHours } from '@/rules/night';

import { AppText } from './AppText';
import { NumberPicker } from './NumberPicker';
import { Stepper } from './Stepper';
import { Card } from './Surface';

export interface RuleFieldProps {
  rules: DoorRules;
  onChange: (rules: DoorRules) => void;
}

export function AgeLimitField({ rules, onChange }: RuleFieldProps): ReactNode {
  const { settings } = useMessages();
  return (
    <RuleCard title={settings.ageLimit} detail={settings.ageLimitDetail}>
      <NumberPicker
        label={settings.ageLimit}
        values={AGE_LIMITS}
        selectedValue={rules.ageLimit}
        formatValue={String}
        onSelect={(ageLimit) => onChange({ ...rules, ageLimit })}
      />
    </RuleCard>
  );
}

export function CutoffField({ rules, onChange }: RuleFieldProps): ReactNode {
  const { messages, formatHour } = useLocalization();
  return (
    <RuleCard title={messages.settings.cutoff} detail={messages.settings.cutoffDetail}>
      <NumberPicker
        label={messages.settings.cutoff}
        values={listNightHours(0)}
        selectedValue={rules.nightCutoffHour}
        formatValue={formatHour}
        onSelect={(nightCutoffHour) => onChange({ ...rules, nightCutoffHour })}
      />
    </RuleCard>
  );
}

export function RetentionField({ rules, onChange }: RuleFieldProps): ReactNode {
  const { common, settings } = useMessages();
  return (
    <RuleCard title={settings.retention} detail={settings.retentionDetail}>
      <Stepper
        value={rules.retentionDays}
        minimum={MIN_RETENTION_DAYS}
        maximum={MAX_RETENTION_DAYS}
        formatValue={common.days}
        decrementLabel={settings.fewerDays}
        incrementLabel={settings.moreDays}
        onChange={(retentionDays) => onChange({ ...rules, retentionDays })}
      />
    </RuleCard>
  );
}

interface RuleCardProps {
  title: string;
  detail: string;
  children: ReactNode;
}

function RuleCard({ title, detail, children }: RuleCardProps): ReactNode {
  return (
    <Card>
      <View>
        <AppText variant="section">{title}</AppText>
        <AppText variant="detail" color="secondary">
          {detail}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
