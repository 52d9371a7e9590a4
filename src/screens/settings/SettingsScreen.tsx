import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import { RowGroup } from '@/components/RowGroup';
import { ActionRow } from '@/components/rows';
import { StackScreen } from '@/components/StackScreen';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useDoorRules, useSettingsStore } from '@/contexts/settingsStore';
import { useDatabaseQuery } from '@/contexts/useDatabaseQuery';
import { isPinSet } from '@/workflows/managerPin';

import { DeleteAllRow } from './DeleteAllRow';
import { SubscriptionGroup } from './SubscriptionGroup';

export function SettingsScreen(): ReactNode {
  const { messages, formatHour } = useLocalization();
  const { articles, common, pin, settings } = messages;
  const rules = useDoorRules();
  const { theme, language } = useSettingsStore(({ preferences }) => preferences);
  const pinQuery = useDatabaseQuery(['isPinSet'], isPinSet);
  const pinStatus = pinQuery.data ? settings.on : settings.off;

  return (
    <StackScreen>
      <RowGroup title={settings.groups.door}>
        <LinkRow
          href="/settings/age-limit"
          icon="person-outline"
          label={settings.ageLimit}
          value={String(rules.ageLimit)}
        />
        <LinkRow
          href="/settings/night-cutoff"
          icon="moon-outline"
          label={settings.cutoff}
          value={formatHour(rules.nightCutoffHour)}
        />
        <LinkRow
          href="/settings/pin"
          icon="lock-closed-outline"
          label={pin.title}
          value={pinQuery.isSuccess ? pinStatus : undefined}
        />
      </RowGroup>
      <SubscriptionGroup />
      <RowGroup title={settings.groups.appearance}>
        <LinkRow
          href="/settings/theme"
          icon="contrast-outline"
          label={settings.theme}
          value={settings.themes[theme]}
        />
        <LinkRow
          href="/settings/language"
          icon="language-outline"
          label={settings.language}
          value={settings.languages[language]}
        />
      </RowGroup>
      <RowGroup title={settings.groups.privacy} footnote={common.disclaimer}>
        <LinkRow
          href="/settings/retention"
          icon="calendar-clear-outline"
          label={settings.retention}
          value={common.days(rules.retentionDays)}
        />
        <DeleteAllRow />
      </RowGroup>
      <RowGroup title={common.appName}>
        <LinkRow href="/about" icon="information-circle-outline" label={articles.about.title} />
        <LinkRow href="/privacy" icon="shield-outline" label={articles.privacy.title} />
        <LinkRow href="/terms" icon="document-text-outline" label={articles.terms.title} />
      </RowGroup>
    </StackScreen>
  );
}

interface LinkRowProps {
  href: string;
  icon: IconName;
  label: string;
  value?: string;
}

function LinkRow({ href, ...rowProps }: LinkRowProps): ReactNode {
  return <ActionRow {...rowProps} onPress={() => router.navigate(href)} />;
}
