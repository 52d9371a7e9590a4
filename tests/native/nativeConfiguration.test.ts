import { execFileSync } from 'node:child_process';
import path from 'node:path';

import englishPrompts from '@/lang/native/en.json';
import frenchPrompts from '@/lang/native/fr.json';

import packageManifest from '../../package.json';

function runExpoTool(executable, ...options) {
  const output = execFileSync(
    process.execPath,
    [require.resolve(executable), ...options, '--json'],
    {
      cwd: path.dirname(require.resolve('../../package.json')),
      env: { ...process.env, EXPO_OFFLINE: '1' },
      stdio: 'pipe',
    },
  );
  return JSON.parse(output);
}

function findPluginOptions(pluginName) {
  return config.plugins.find((plugin) => plugin[0] === pluginName)[1];
}

function listAndroidPermissions(mergeRule) {
  return manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] === mergeRule)
    .map((permission) => permission.$['android:name'])
    .sort();
}

const config = runExpoTool('expo/bin/cli', 'config', '--type', 'introspect');
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

describe('iOS', () => {
  test('builds SQLite with SQLCipher', () => {
    expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
  });

  test('never links a precompiled expo-sqlite, which has no SQLCipher', () => {
    expect(packageManifest.expo.autolinking.ios.buildFromSource).toContain('expo-sqlite');
  });

  test('has the NFC tag entitlement without NDEF, which the App Store rejects', () => {
    expect(ios.entitlements['com.apple.developer.nfc.readersession.formats']).toEqual(['TAG']);
  });

  test('lists the travel document application identifier', () => {
    const key = 'com.apple.developer.nfc.readersession.iso7816.select-identifiers';
    expect(ios.infoPlist[key]).toEqual(['A0000002471001']);
  });

  test('does not link ZXing', () => {
    expect(ios.podfileProperties['expo.camera.barcode-scanner-enabled']).toBe('false');
  });

  test.each([
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSFaceIDUsageDescription',
  ])('does not declare %s', (key) => {
    expect(ios.infoPlist).not.toHaveProperty(key);
  });

  test('falls back to the English permission prompts', () => {
    expect(ios.infoPlist).toMatchObject(englishPrompts.ios);
  });

  test('has every permission prompt in French', () => {
    expect(Object.keys(frenchPrompts.ios)).toEqual(Object.keys(englishPrompts.ios));
  });
});

describe('Android', () => {
  const gradleProperties = Object.fromEntries(
    android.gradleProperties.map(({ key, value }) => [key, value]),
  );

  test('builds SQLite with SQLCipher', () => {
    expect(gradleProperties['expo.sqlite.useSQLCipher']).toBe('true');
  });

  test('keeps the ML Kit barcode scanner', () => {
    expect(gradleProperties['expo.camera.barcode-scanner-enabled']).toBeUndefined();
  });

  test('turns cloud backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('uses device transfer rules that omit databases', () => {
    expect(application.$['android:dataExtractionRules']).toBe(
      '@xml/secure_store_data_extraction_rules',
    );
  });

  test.each([
    '-keep class com.google.mlkit.** { *; }',
    '-keep class com.google.android.gms.internal.mlkit_** { *; }',
  ])('has the R8 rule %s', (rule) => {
    // Introspection does not generate proguard-rules.pro.
    expect(findPluginOptions('expo-build-properties').android.extraProguardRules).toContain(rule);
  });

  test('removes the service that ML Kit telemetry needs', () => {
    expect(application.service.map((service) => service.$)).toContainEqual({
      'android:name': 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'tools:node': 'remove',
    });
  });

  test('requests only the permissions that the app uses', () => {
    expect(listAndroidPermissions(undefined)).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.NFC',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test('removes the microphone, storage, media and overlay permissions that libraries add', () => {
    expect(listAndroidPermissions('remove')).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });
});

test.each([
  ['apple', ['backup-exclusion', 'frame-reader']],
  ['android', ['frame-reader']],
])('autolinking for %s finds the local modules %j', (platform, expectedNames) => {
  const { modules } = runExpoTool('expo/bin/autolinking', 'resolve', '--platform', platform);

  expect(modules.map((module) => module.packageName)).toEqual(
    expect.arrayContaining(expectedNames),
  );
});
