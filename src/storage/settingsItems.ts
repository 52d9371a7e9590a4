/** The unencrypted items. None of them describes a guest. */
import * as v from 'valibot';

import {
  AGE_LIMITS,
  type DoorRules,
  MAX_RETENTION_DAYS,
  MIN_RETENTION_DAYS,
} from '@/rules/doorRules';
import { HOURS_PER_DAY } from '@/rules/night';
import type { NightCounter } from '@/rules/scanLimit';
import type { Entitlement } from '@/services';

import { defineJsonItem } from './jsonItem';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_PREFERENCES = ['system', 'en', 'fr'] as const;

export interface Preferences {
  theme: (typeof THEME_PREFERENCES)[number];
  language: (typeof LANGUAGE_PREFERENCES)[number];
}

export const DEFAULT_PREFERENCES: Preferences = { theme: 'system', language: 'system' };

function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

/** Present once onboarding is complete. */
export const doorRulesItem = defineJsonItem<DoorRules>(
  'doorlamp.doorRules',
  v.object({
    ageLimit: v.picklist(AGE_LIMITS),
    retentionDays: createIntegerSchema(MIN_RETENTION_DAYS, MAX_RETENTION_DAYS),
    nightCutoffHour: createIntegerSchema(0, HOURS_PER_DAY - 1),
  }),
);

export const preferencesItem = defineJsonItem<Preferences>(
  'doorlamp.preferences',
  v.object({ theme: v.picklist(THEME_PREFERENCES), language: v.picklist(LANGUAGE_PREFERENCES) }),
);

export const nightCountersItem = defineJsonItem<NightCounter[]>(
  'doorlamp.nightCounters',
  v.array(v.object({ nightKey: v.string(), scansUsed: createIntegerSchema(0, Infinity) })),
);

export const entitlementItem = defineJsonItem<Entitlement>(
  'doorlamp.entitlement',
  v.object({ pro: v.boolean(), expiresAt: v.nullable(v.number()), checkedAt: v.number() }),
);
