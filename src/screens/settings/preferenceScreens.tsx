import type { ReactNode } from 'react';

import { RowGroup } from '@/components/RowGroup';
import { OptionRow } from '@/components/rows';
import { StackScreen } from '@/components/StackScreen';
import { useMessages } from '@/contexts/LocalizationContext';
import { useRequestAuthorization } from '@/contexts/managerStore';
import { useServices } from '@/contexts/ServicesContext';
import { savePreferences, useSettingsStore } from '@/contexts/settingsStore';
import { useWriteAction } from '@/contexts/useWriteAction';
import { LANGUAGE_PREFERENCES, type Preferences, THEME_PREFERENCES } from '@/storage/settingsItems';

export function ThemeScreen(): ReactNode {
  const labels = useMessages().settings.themes;
  return <PreferenceOptions name="theme" values={THEME_PREFERENCES} labels={labels} />;
}

export function LanguageScreen(): ReactNode {
  const labels = useMessages().settings.languages;
  return <PreferenceOptions name="language" values={LANGUAGE_PREFERENCES} labels={labels} />;
}

interface PreferenceOptionsProps<Name extends keyof Preferences> {
  name: Name;
  values: readonly Preferences[Name][];
  labels: Record<Preferences[Name], string>;
}

function PreferenceOptions<Name extends keyof Preferences>({
  name,
  values,
  labels,
}: PreferenceOptionsProps<Name>): ReactNode {
  const { settings } = useMessages();
  const { keyValueStore } = useServices();
  const requestAuthorization = useRequestAuthorization();
  const runWrite = useWriteAction();
  const selectedValue = useSettingsStore(({ preferences }) => preferences[name]);

  async function selectValue(value: Preferences[Name]): Promise<void> {
    if (await requestAuthorization()) await savePreferences(keyValueStore, { [name]: value });
  }

  return (
    <StackScreen>
      <RowGroup footnote={settings.automaticDetail}>
        {values.map((value) => (
          <OptionRow
            key={value}
            label={labels[value]}
            isSelected={value === selectedValue}
            onPress={() => runWrite(() => selectValue(value))}
          />
        ))}
      </RowGroup>
    </StackScreen>
  );
}
