import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { AndroidConfig } from 'expo/config-plugins';
import { parse } from 'plist';
import { beforeAll, describe, expect, it } from 'vitest';

const ROOT = join(import.meta.dirname, '../..');
const SETTINGS = { APP_ID: 'test.acme.office', EXPO_PUBLIC_SERVER_URL: 'https://office.acme.test' };

let app;
const read = (path) => readFile(join(app, path), 'utf8');

// In a copy, since prebuild would replace the projects that a developer has made.
beforeAll(async () => {
  const copy = await mkdtemp(join(tmpdir(), 'office-prebuild-'));
  app = join(copy, 'apps/mobile');
  for (const path of ['app.config.ts', 'package.json', 'assets', '../../package.json']) {
    await cp(join(import.meta.dirname, path), join(app, path), { recursive: true });
  }
  await symlink(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  await promisify(execFile)(join(ROOT, 'node_modules/.bin/expo'), ['prebuild', '--no-install'], {
    cwd: app,
    env: { ...process.env, ...SETTINGS, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return () => rm(copy, { recursive: true });
});

describe('the iOS project', () => {
  const plist = async (name) => parse(await read(`ios/CompanyOffice/${name}`));

  it('uses the scene life cycle', async () => {
    const { UIApplicationSceneManifest } = await plist('Info.plist');
    expect(UIApplicationSceneManifest?.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
    const delegate = await read('ios/CompanyOffice/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('startReactNative');
  });

  it('opens the app’s links, runs in the background, and asks for no more than it uses', async () => {
    const info = await plist('Info.plist');
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('officecollab');
    expect(info.UIBackgroundModes).toContain('processing');
    expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    expect(asked.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('asks for each permission in each language', async () => {
    const info = await plist('Info.plist');
    const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    expect(info.CFBundleLocalizations).toEqual(['en', 'de', 'zh-Hans']);
    for (const locale of info.CFBundleLocalizations) {
      const prompts = await read(`ios/CompanyOffice/Supporting/${locale}.lproj/InfoPlist.strings`);
      for (const key of asked) {
        expect(prompts).toContain(`${key} = "`);
        expect(prompts.includes(info[key])).toBe(locale === 'en');
      }
    }
  });

  it('is entitled to the passkeys of the server’s domain', async () => {
    expect(await plist('CompanyOffice.entitlements')).toEqual({
      'aps-environment': 'development',
      'com.apple.developer.associated-domains': ['webcredentials:office.acme.test'],
    });
  });
});

describe('the Android project', () => {
  const { Manifest, Scheme } = AndroidConfig;
  const readManifest = () =>
    Manifest.readAndroidManifestAsync(join(app, 'android/app/src/main/AndroidManifest.xml'));

  it('asks for exact alarms, and for no more than it uses', async () => {
    const asked = (await readManifest()).manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(asked.sort()).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('opens the app’s links, reports the keyboard and Back, and stays out of backups', async () => {
    const manifest = await readManifest();
    expect(Scheme.getSchemesFromManifest(manifest)).toEqual(['officecollab']);
    expect(Manifest.getMainActivityOrThrow(manifest).$).toMatchObject({
      'android:launchMode': 'singleTask',
      'android:windowSoftInputMode': 'adjustResize',
    });
    expect(Manifest.getMainApplicationOrThrow(manifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:enableOnBackInvokedCallback': 'false',
    });
  });

  it('signs only its debug build with the public debug key', async () => {
    const [debug, release] = (await read('android/app/build.gradle')).split('release {');
    expect(debug).toContain('signingConfig signingConfigs.debug');
    expect(release).not.toContain('signingConfig');
  });
});
