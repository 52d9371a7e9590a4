import type { Preferences } from '@/storage/settingsItems';

import { getMessages, type Language, LANGUAGES, type Messages } from './catalog';
import { type Conventions, createFormatters, type Formatters } from './formatters';

const MONTH_FIRST_TAG = /^en$|-(US|CA|PH)\b/;

export interface Localization extends Conventions, Formatters {
  messages: Messages;
}

interface DeviceLocale {
  languageTags: string[];
  uses24HourClock: boolean | null;
}

export function createLocalization(
  preference: Preferences['language'],
  { languageTags, uses24HourClock }: DeviceLocale,
): Localization {
  const language = preference === 'system' ? selectLanguage(languageTags) : preference;
  const conventions: Conventions = {
    language,
    isMonthFirst: language === 'en' && MONTH_FIRST_TAG.test(languageTags[0] ?? 'en'),
    uses24HourClock: language === 'fr' || uses24HourClock === true,
  };
  return { ...conventions, ...createFormatters(conventions), messages: getMessages(language) };
}

function selectLanguage(languageTags: string[]): Language {
  const supported = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag.split('-')[0]),
  );
  return supported[0] ?? 'en';
}
