import type { DoorRules } from '@/rules/doorRules';
import type { Allowance } from '@/rules/scanLimit';
import type { KeyValueStore } from '@/services';
import {
  DEFAULT_PREFERENCES,
  doorRulesItem,
  entitlementItem,
  nightCountersItem,
  type Preferences,
  preferencesItem,
} from '@/storage/settingsItems';

export interface Settings {
  /** Null until the manager has chosen them. No default stands in for corrupt rules. */
  rules: DoorRules | null;
  areRulesCorrupt: boolean;
  preferences: Preferences;
}

export async function loadSettings(store: KeyValueStore): Promise<Settings> {
  const [rules, preferences] = await Promise.all([
    doorRulesItem.load(store),
    preferencesItem.load(store),
  ]);
  return {
    rules: rules.value,
    areRulesCorrupt: rules.isCorrupt,
    preferences: preferences.value ?? DEFAULT_PREFERENCES,
  };
}

export async function loadAllowance(store: KeyValueStore): Promise<Allowance> {
  const [entitlement, counters] = await Promise.all([
    entitlementItem.load(store),
    nightCountersItem.load(store),
  ]);
  return { entitlement: entitlement.value, counters: counters.value ?? [] };
}
