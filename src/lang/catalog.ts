import { articlesMessages } from './messages/articles';
import { checksMessages } from './messages/checks';
import { chipMessages } from './messages/chip';
import { commonMessages } from './messages/common';
import { failureMessages } from './messages/failure';
import { listsMessages } from './messages/lists';
import { logMessages } from './messages/log';
import { manualCheckMessages } from './messages/manualCheck';
import { onboardingMessages } from './messages/onboarding';
import { paywallMessages } from './messages/paywall';
import { pinMessages } from './messages/pin';
import { resultMessages } from './messages/result';
import { scanMessages } from './messages/scan';
import { settingsMessages } from './messages/settings';
import { statsMessages } from './messages/stats';

export const LANGUAGES = ['en', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];

// Each file types its French text as its English text, so a missing key is a type error.
const MESSAGES_BY_AREA = {
  articles: articlesMessages,
  checks: checksMessages,
  chip: chipMessages,
  common: commonMessages,
  failure: failureMessages,
  lists: listsMessages,
  log: logMessages,
  manualCheck: manualCheckMessages,
  onboarding: onboardingMessages,
  paywall: paywallMessages,
  pin: pinMessages,
  result: resultMessages,
  scan: scanMessages,
  settings: settingsMessages,
  stats: statsMessages,
};

export type Messages = {
  [Area in keyof typeof MESSAGES_BY_AREA]: (typeof MESSAGES_BY_AREA)[Area][Language];
};

export function getMessages(language: Language): Messages {
  const entries = Object.entries(MESSAGES_BY_AREA).map(([area, text]) => [area, text[language]]);
  return Object.fromEntries(entries) as Messages;
}
