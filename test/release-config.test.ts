import { execFileSync } from 'node:child_process';

import { scripts } from '@/package.json';

/** Returns the configuration with the native projects that Expo's plugins generate from it. */
function introspectConfig(appVariant) {
  const env = { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(
    execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { env, encoding: 'utf8' }),
  );
}

const getManifest = (config) => config._internal.modResults.android.manifest.manifest;
const getPermissions = (config) =>
  getManifest(config)
    ['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

let releaseConfig;
beforeAll(() => {
  releaseConfig = introspectConfig('');
});

test('Android has no permission but VIBRATE', () => {
  expect(getPermissions(releaseConfig)).toEqual(['android.permission.VIBRATE']);
});

test('Android cloud backup is off', () => {
  expect(getManifest(releaseConfig).application[0].$['android:allowBackup']).toBe('false');
});

test('iOS has no usage string', () => {
  const keys = Object.keys(releaseConfig._internal.modResults.ios.infoPlist);
  expect(keys).toContain('CFBundleDisplayName');
  expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('the update service is off', () => {
  expect(releaseConfig._internal.modResults.ios.expoPlist.EXUpdatesEnabled).toBe(false);
});

test('a development build may reach Metro', () => {
  expect(getPermissions(introspectConfig('development'))).toContain('android.permission.INTERNET');
});

test('store builds download the full catalog', () => {
  expect(scripts['eas-build-post-install']).toBe('npm run catalog:download');
});
