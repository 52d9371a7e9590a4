import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import { system } from './system';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.reject(new Error('Haptics are unavailable'))),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'fr-CA' }, { languageTag: 'en-CA' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

beforeEach(() => jest.clearAllMocks());

test('lists the language tags in order of preference', () => {
  expect(system.getLanguageTags()).toEqual(['fr-CA', 'en-CA']);
});

test('reads the clock format', () => {
  expect(system.getUses24HourClock()).toBe(true);
});

test.each(['success', 'warning', 'error'])('requests the %s haptic', (pattern) => {
  system.playHaptic(pattern);

  expect(notificationAsync).toHaveBeenCalledWith(pattern);
});

test.each([
  [true, activateKeepAwakeAsync],
  [false, deactivateKeepAwake],
])('setKeepAwake(%s) uses the named tag', (isEnabled, expectedFunction) => {
  system.setKeepAwake(isEnabled);

  expect(expectedFunction).toHaveBeenCalledWith('doorlamp');
});

test.each([
  ['system', 'auto'],
  ['light', 'light'],
  ['dark', 'dark'],
])('the %s appearance sets the native scheme to %s', (scheme, expectedScheme) => {
  system.setAppearance(scheme, '#000000');

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

test('setAppearance colours the root view', () => {
  system.setAppearance('dark', '#000000');

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#000000');
});

if (Platform.OS === 'ios') {
  test('blurs the app switcher instead of preventing capture', () => {
    system.protectAppSwitcher();

    expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
    expect(preventScreenCaptureAsync).not.toHaveBeenCalled();
  });
} else {
  test('prevents capture under a new key on each call', () => {
    system.protectAppSwitcher();
    system.protectAppSwitcher();

    expect(new Set(preventScreenCaptureAsync.mock.calls.flat()).size).toBe(2);
  });
}
