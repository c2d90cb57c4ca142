// Bundles the app for iOS and Android, generates both native projects, and checks what they declare.
// It compiles no native code.
import assert from 'node:assert/strict';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { ROOT, run } from './run';

const WORK = '.cache/phones';
const read = (path: string): string => readFileSync(`${ROOT}${WORK}/${path}`, 'latin1');

rmSync(ROOT + WORK, { recursive: true, force: true });
mkdirSync(`${ROOT}${WORK}/project`, { recursive: true });

// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
const exportBoth = `npx expo export --platform ios --platform android --output-dir ../${WORK}/bundles ${bytecode}`;
const RELEASE = {
  EXPO_PUBLIC_SERVER_URL: 'https://pfra.example',
  EXPO_PUBLIC_PUBLISHER_NAME: 'Example Publisher',
  EXPO_PUBLIC_PUBLISHER_CONTACT: 'help@pfra.example',
};

// A release that lacks a setting stops, and names it: in a cloud build, and on the publisher's own machine.
for (const name of Object.keys(RELEASE))
  for (const [command, EAS_BUILD_PROFILE] of [['npx expo config', 'production'], [exportBoth]] as const)
    assert.throws(
      () => run(command, 'app', { ...RELEASE, EAS_BUILD_PROFILE, [name]: '' }, 'pipe'),
      new RegExp(`${name}: `),
    );

// Without Metro's cache, which may hold a developer's own settings.
run(`${exportBoth} --clear`, 'app', { ...RELEASE, EXPO_PUBLIC_BILLING: 'sandbox' });
for (const platform of ['ios', 'android']) {
  const folder = `bundles/_expo/static/js/${platform}`;
  const bundle = readdirSync(`${ROOT}${WORK}/${folder}`)
    .map((name) => read(`${folder}/${name}`))
    .join('');
  assert(bundle.includes('createStorefront'), `The ${platform} bundle lacks the store's billing`);
  assert(!bundle.includes('sandbox-plan'), `The ${platform} release bundle holds the sandbox's billing`);
  for (const value of Object.values(RELEASE))
    assert(bundle.includes(value), `The ${platform} bundle lacks ${value}`);
  console.log(`${platform} bundle: ${(bundle.length / 1e6).toFixed(2)} MB`);
}

// In a copy, since prebuild rewrites package.json and a developer may have native projects of their own.
for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
  cpSync(`${ROOT}app/${name}`, `${ROOT}${WORK}/project/${name}`, { recursive: true });
symlinkSync(`${ROOT}node_modules`, `${ROOT}${WORK}/project/node_modules`);
run('npx expo prebuild --no-install', `${WORK}/project`, { EXPO_NO_GIT_STATUS: '1' });

const manifest = read('project/android/app/src/main/AndroidManifest.xml');
const permissionsIn = (xml: string): unknown[] =>
  [...xml.matchAll(/<uses-permission android:name="([^"]+)"(?![^>]*tools:node="remove")/g)]
    .map((match) => match[1]?.split('.').pop())
    .sort();
assert.deepEqual(permissionsIn(manifest), [
  'BILLING',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'VIBRATE',
]);
// Reminders are local. These come from the push and badge libraries inside expo-notifications.
for (const unused of ['c2dm.permission.RECEIVE', 'READ_APP_BADGE'])
  assert(manifest.includes(`${unused}" tools:node="remove"`), `${unused} is not removed`);
assert.match(manifest, /expo\.modules\.notifications\.default_notification_icon/);
// Gradle adds the module's own permissions later: to show a reminder, and to set it again after a restart.
const notifications = read('project/node_modules/expo-notifications/android/src/main/AndroidManifest.xml');
assert.deepEqual(permissionsIn(notifications), ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED']);
assert.match(manifest, /android:allowBackup="false"/);
assert.match(read('project/android/app/src/main/res/values/styles.xml'), /windowSplashScreenAnimatedIcon/);
assert(read('project/android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp').length > 0);

const ios = (name: string): string => read(`project/ios/PFRACalculator/${name}`);
// The development client asks for the local network, and its own build phase removes that from a release.
assert.doesNotMatch(
  ios('Info.plist').replace(/NS(LocalNetwork|Camera|Calendars)UsageDescription/g, ''),
  /UsageDescription|UIBackgroundModes/,
);
assert.match(ios('Info.plist'), /NSCameraUsageDescription<\/key>\s*<string>The camera reads a code/);
// Only iOS 16 reads this one. The event editor of later versions needs no access.
assert.match(ios('Info.plist'), /NSCalendarsUsageDescription<\/key>\s*<string>The calendar opens/);
assert.match(ios('Info.plist'), /ITSAppUsesNonExemptEncryption<\/key>\s*<false\/>/);
assert.match(ios('Info.plist'), /ChivoMono_600SemiBold\.ttf/);
assert.match(ios('PrivacyInfo.xcprivacy'), /NSPrivacyTracking<\/key>\s*<false\/>/);
// Built with Xcode 27, an app that does not adopt scenes stops at launch.
assert.match(
  ios('Info.plist'),
  /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
);
assert.match(ios('AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
assert.doesNotMatch(ios('AppDelegate.swift'), /UIWindow\(frame/);
assert.match(ios('AppDelegate.swift'), /isExcludedFromBackup = true/);
assert.doesNotMatch(ios('PFRACalculator.entitlements'), /<key>/);
assert.match(ios('Images.xcassets/AppIcon.appiconset/Contents.json'), /\.png/);
assert.match(ios('SplashScreen.storyboard'), /SplashScreenLogo/);
console.log('Both native projects declare what they should.');
