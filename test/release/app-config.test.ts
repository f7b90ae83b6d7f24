import { execSync } from 'node:child_process';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '@/content/languages';
import { SHIFT_FILE_EXTENSION, SHIFT_FILE_MIME_TYPE } from '@/formats/shift-file/shift-file-layout';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', { env: { ...process.env, EXPO_OFFLINE: '1' } }),
);
const { android, ios } = config._internal.modResults;

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  /** `mergeRule` is the value of `tools:node`, which is absent on a requested permission. */
  const getPermissionNames = (mergeRule) =>
    manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] === mergeRule)
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''));

  test('the package name is set', () => {
    expect(config.android.package).toBe('app.rotalark');
  });

  test('the manifest requests only the permissions that the app uses', () => {
    expect(getPermissionNames(undefined).sort()).toEqual([
      'READ_CALENDAR',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });

  test.each([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('%s is removed from library manifests', (permission) => {
    expect(getPermissionNames('remove')).toContain(permission);
  });

  test.each(['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'])(
    '%s from expo-notifications is kept',
    (permission) => {
      expect(getPermissionNames('remove')).not.toContain(permission);
    },
  );

  test('cloud backup is off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('the AsyncStorage database may grow to 256 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });

  test('a notification icon is set', () => {
    expect(application['meta-data'].map((entry) => entry.$['android:name'])).toContain(
      'expo.modules.notifications.default_notification_icon',
    );
  });

  test('the main activity opens content: URIs of each MIME type that senders give a shift file', () => {
    const mimeTypes = application.activity[0]['intent-filter']
      .flatMap((filter) => filter.data ?? [])
      .filter((data) => data.$['android:scheme'] === 'content')
      .map((data) => data.$['android:mimeType']);
    expect(mimeTypes).toEqual([SHIFT_FILE_MIME_TYPE, 'application/json', 'application/octet-stream']);
  });

  test('right-to-left layout is off', () => {
    const resource = android.strings.resources.string.find(
      (entry) => entry.$.name === 'ExpoLocalization_supportsRTL',
    );
    expect(resource._).toBe('false');
  });
});

describe('iOS', () => {
  const CALENDAR_USAGE_KEYS = ['NSCalendarsUsageDescription', 'NSCalendarsFullAccessUsageDescription'];
  const [shiftFileType] = ios.infoPlist.UTExportedTypeDeclarations;

  test('the bundle identifier is set', () => {
    expect(config.ios.bundleIdentifier).toBe('app.rotalark');
  });

  test('there is no push or other entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('there is no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('over-the-air updates are off', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });

  test('only the calendar has usage descriptions', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      CALENDAR_USAGE_KEYS,
    );
  });

  test.each(CALENDAR_USAGE_KEYS)('%s has a distinct text in every language', (key) => {
    const distinctTexts = new Set(LANGUAGES.map((language) => config.locales[language].ios[key]));
    expect([...distinctTexts]).toEqual(LANGUAGES.map(() => expect.stringContaining('Rotalark')));
  });

  test('the exported type matches the extension and MIME type of a shift file', () => {
    expect(shiftFileType.UTTypeTagSpecification).toEqual({
      'public.filename-extension': [SHIFT_FILE_EXTENSION],
      'public.mime-type': [SHIFT_FILE_MIME_TYPE],
    });
  });

  test('the app opens copies of files of the exported type', () => {
    expect(ios.infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
      shiftFileType.UTTypeIdentifier,
    ]);
    expect(ios.infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test('right-to-left layout is off', () => {
    expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });
});
