import { create } from 'zustand';

import type { DoorRules } from '@/rules/doorRules';
import type { KeyValueStore } from '@/services';
import {
  DEFAULT_PREFERENCES,
  doorRulesItem,
  type Preferences,
  preferencesItem,
} from '@/storage/settingsItems';
import type { Settings } from '@/workflows/loadSettings';

export const useSettingsStore = create<Settings>(() => ({
  rules: null,
  areRulesCorrupt: false,
  preferences: DEFAULT_PREFERENCES,
}));

/** For routes, which are mounted only after onboarding. */
export function useDoorRules(): DoorRules {
  const rules = useSettingsStore((settings) => settings.rules);
  if (rules === null) throw new Error('useDoorRules requires completed onboarding');
  return rules;
}

// A change applies only after it is stored, so a failed write leaves the previous value in force.

export async function saveDoorRules(store: KeyValueStore, rules: DoorRules): Promise<void> {
  await doorRulesItem.save(store, rules);
  useSettingsStore.setState({ rules, areRulesCorrupt: false });
}

export async function savePreferences(
  store: KeyValueStore,
  changes: Partial<Preferences>,
): Promise<void> {
  const preferences = { ...useSettingsStore.getState().preferences, ...changes };
  await preferencesItem.save(store, preferences);
  useSettingsStore.setState({ preferences });
}
