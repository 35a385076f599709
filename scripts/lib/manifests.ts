import assert from 'node:assert/strict';
import { outputOf } from './shell';

const ANDROID_PERMISSIONS = [
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  // expo-image-picker refuses the camera without it before Android 10.
  'WRITE_EXTERNAL_STORAGE',
];
const IOS_PERMISSIONS = ['Camera', 'Microphone', 'PhotoLibrary', 'SpeechRecognition'];

type ManifestElement = { $: Record<string, string> };

/** Checks that the generated Android manifest and Info.plist declare what the app needs, and no more. */
export function checkManifests(): void {
  const { android, ios } = JSON.parse(outputOf('npx expo config --type introspect --json'))._internal
    .modResults;
  const { manifest } = android.manifest;

  const requested = (manifest['uses-permission'] as ManifestElement[])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
  assert.deepEqual(requested.sort(), ANDROID_PERMISSIONS);
  const [{ $: application }]: [ManifestElement] = manifest.application;
  assert.equal(application['android:allowBackup'], 'false', 'Android must not copy notes to a cloud');
  assert.equal(
    application['tools:replace'],
    'android:allowBackup',
    'A library allows backup, so the manifests cannot be merged unless the app overrules it',
  );
  const strings: (ManifestElement & { _: string })[] = android.strings.resources.string;
  assert.equal(
    strings.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')?._,
    'false',
    'The screens are in English, so an Arabic or Hebrew phone must not mirror them',
  );

  const explained = Object.keys(ios.infoPlist).flatMap(
    (key) => /^NS(\w+)UsageDescription$/.exec(key)?.[1] ?? [],
  );
  assert.deepEqual(explained.sort(), IOS_PERMISSIONS);
  assert.equal(ios.entitlements['aps-environment'], undefined, 'The app takes no push notifications');
  assert.ok(
    ios.infoPlist.UIApplicationSceneManifest,
    'Built with Xcode 27, an app without scenes does not launch',
  );
}
