/** The unencrypted items. None of them describes a guest. */
import * as z from 'zod/mini';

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

/** Present once onboarding is complete. */
export const doorRulesItem = defineJsonItem<DoorRules>(
  'doorlamp.doorRules',
  z.object({
    ageLimit: z.literal(AGE_LIMITS),
    retentionDays: z.int().check(z.gte(MIN_RETENTION_DAYS), z.lte(MAX_RETENTION_DAYS)),
    nightCutoffHour: z.int().check(z.gte(0), z.lt(HOURS_PER_DAY)),
  }),
);

export const preferencesItem = defineJsonItem<Preferences>(
  'doorlamp.preferences',
  z.object({ theme: z.enum(THEME_PREFERENCES), language: z.enum(LANGUAGE_PREFERENCES) }),
);

export const nightCountersItem = defineJsonItem<NightCounter[]>(
  'doorlamp.nightCounters',
  z.array(z.object({ nightKey: z.string(), scansUsed: z.int().check(z.gte(0)) })),
);

export const entitlementItem = defineJsonItem<Entitlement>(
  'doorlamp.entitlement',
  z.object({ pro: z.boolean(), expiresAt: z.nullable(z.number()), checkedAt: z.number() }),
);
