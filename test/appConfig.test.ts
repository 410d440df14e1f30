import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { z } from 'zod';

const attributesSchema = z.array(z.object({ $: z.record(z.string(), z.string()) }));

const introspectionSchema = z.object({
  _internal: z.object({
    modResults: z.object({
      android: z.object({
        manifest: z.object({
          manifest: z.object({ 'uses-permission': attributesSchema, application: attributesSchema }),
        }),
      }),
      ios: z.object({ entitlements: z.record(z.string(), z.unknown()), infoPlist: z.record(z.string(), z.unknown()) }),
    }),
  }),
});

/** Runs the config plugins as a prebuild would. A removed permission is also stripped from every library's manifest. */
function introspectConfig(appVariant: string) {
  const output = execFileSync(
    process.execPath,
    ['--env-file=dev/offline.env', 'node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { cwd: path.resolve(__dirname, '..'), env: { ...process.env, APP_VARIANT: appVariant }, encoding: 'utf8' },
  );
  const { android, ios } = introspectionSchema.parse(JSON.parse(output))._internal.modResults;
  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  const listPermissions = (mergeRule: string | undefined) =>
    permissions.filter((entry) => entry.$['tools:node'] === mergeRule).map((entry) => entry.$['android:name']);
  return {
    ...ios,
    application: application[0].$,
    requestedPermissions: listPermissions(undefined),
    removedPermissions: listPermissions('remove'),
  };
}

const release = introspectConfig('');

test('Android requests exact alarms', () => {
  expect(release.requestedPermissions).toContain('android.permission.SCHEDULE_EXACT_ALARM');
});

test.each([
  'android.permission.INTERNET',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
])('the Android release removes %s', (permission) => {
  expect(release.removedPermissions).toContain(permission);
  expect(release.requestedPermissions).not.toContain(permission);
});

test('an Android development build can reach Metro', () => {
  expect(introspectConfig('development').requestedPermissions).toContain('android.permission.INTERNET');
});

test('Android does not copy the data to a cloud backup', () => {
  expect(release.application['android:allowBackup']).toBe('false');
});

test('the only iOS entitlement is time-sensitive notifications', () => {
  expect(release.entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
});

test('iOS asks only for the camera and the photo library', () => {
  const usageKeys = Object.keys(release.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});
