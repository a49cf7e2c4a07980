// What a build of the phone app would declare, once every library's config plugin has had its say.
import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

let extra, infoPlist, manifest;

beforeAll(async () => {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO, 'config', '--type', 'introspect', '--json'], {
    cwd: new URL('../mobile', import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', GOOGLE_MAPS_ANDROID_KEY: 'for-android', GOOGLE_MAPS_IOS_KEY: 'for-ios' },
  });
  const config = JSON.parse(stdout);
  const { android, ios } = config._internal.modResults;
  [extra, infoPlist, manifest] = [config.extra, ios.infoPlist, android.manifest.manifest];
});

test('Android asks only for what the app uses', () => {
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(kept.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
});

test("iOS gives each reason in the app's own words, and runs nothing in the background", () => {
  const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(reasons.map(([key]) => key.match(/^NS(.+)UsageDescription$/)[1]).sort()).toEqual([
    'Camera',
    'LocalNetwork',
    'LocationWhenInUse',
    'Motion',
    'PhotoLibrary',
  ]);
  for (const [, reason] of reasons) expect(reason).toMatch(/^Jobsite /);
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

test('each platform gets its Google Maps key, and the app knows that it has one', () => {
  expect(infoPlist.GMSApiKey).toBe('for-ios');
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'for-android' },
  });
  expect(extra.hasMapsKey).toEqual({ android: true, ios: true });
});

test("a release build reaches a plain-http server on the site's network", () => {
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
});
