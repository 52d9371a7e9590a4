import { getMessages } from './catalog';
import { createLocalization } from './localization';

function localizeDevice(languageTag, uses24HourClock = false) {
  return createLocalization('system', { languageTags: [languageTag], uses24HourClock });
}

test.each([
  ['system', ['fr-CA'], 'fr'],
  ['system', ['de-CH', 'fr-CH', 'en-GB'], 'fr'],
  ['system', ['ja-JP'], 'en'],
  ['en', ['fr-FR'], 'en'],
])('the preference %s on a device with %j selects %s', (preference, languageTags, expected) => {
  expect(createLocalization(preference, { languageTags, uses24HourClock: null }).language).toBe(
    expected,
  );
});

test.each([
  ['en-US', 'Jun 1, 1999'],
  ['en-GB', '1 Jun 1999'],
  ['fr-FR', '1 juin 1999'],
])('%s formats a calendar date as %s', (languageTag, expected) => {
  expect(localizeDevice(languageTag).formatDate('1999-06-01')).toBe(expected);
});

test.each([
  ['en-US', false, '11:00\u00a0PM'],
  ['en-US', true, '23:00'],
  ['fr-FR', false, '23:00'],
])('%s with 24-hour clock %s formats hour 23 as %s', (languageTag, uses24HourClock, expected) => {
  expect(localizeDevice(languageTag, uses24HourClock).formatHour(23)).toBe(expected);
});

test.each([
  ['en-US', 'aamva', 'CA', 'California'],
  ['fr-FR', 'aamva', 'BC', 'Colombie-Britannique'],
  ['en-US', 'td3', 'USA', 'United States'],
  ['fr-FR', 'td3', 'DEU', 'Allemagne'],
  ['en-US', 'td3', 'RKS', 'Kosovo'],
  ['en-US', 'td3', 'UTO', 'UTO'],
])('%s names the %s issuer %s %s', (languageTag, kind, issuer, expected) => {
  expect(localizeDevice(languageTag).formatIssuer({ kind, issuer })).toBe(expected);
});

test.each([
  ['en', ['0 scans', '1 scan', '2 scans']],
  ['fr', ['0 scan', '1 scan', '2 scans']],
])('%s plurals are %j', (language, expected) => {
  expect([0, 1, 2].map((count) => getMessages(language).common.scans(count))).toEqual(expected);
});

test.each(['en', 'fr'])('no %s text calls a document genuine', (language) => {
  const serializeFunctions = (_, value) => (typeof value === 'function' ? String(value) : value);
  expect(JSON.stringify(getMessages(language), serializeFunctions)).not.toMatch(
    /genuine|authenti/i,
  );
});
