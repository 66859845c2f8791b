// Generates the iOS and Android projects in a temporary directory, and checks their permissions and tones.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const INPUT_PATHS = ['app.config.ts', 'package.json', 'assets', 'targets'];

// The permissions table in docs/building-for-phones.md explains these lists.
const IOS_USAGE_KEYS = ['Camera', 'FaceID', 'LocalNetwork', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd'];
const IOS_ENTITLEMENTS = ['aps-environment', 'com.apple.developer.usernotifications.time-sensitive'];
const ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

/** Returns the first group of each match of `pattern` in the file at `path`, sorted. */
function listMatches(path, pattern) {
  return [...readFileSync(path, 'utf8').matchAll(pattern)].map((match) => match[1]).sort();
}

function listTones(directory) {
  return readdirSync(directory).filter((name) => name.endsWith('.wav'));
}

function generateProjects(projectDirectory) {
  for (const path of INPUT_PATHS) cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, APPLE_TEAM_ID: 'TEAM000000', IOS_CRITICAL_ALERTS: '' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkIosProject(appDirectory) {
  const infoPath = join(appDirectory, 'Info.plist');
  assert.deepEqual(listMatches(infoPath, /<key>NS(\w+)UsageDescription</g), IOS_USAGE_KEYS);
  assert.deepEqual(listMatches(infoPath, /<key>(UIBackgroundModes)</g), []);
  assert.deepEqual(listMatches(join(appDirectory, 'Nocturn.entitlements'), /<key>(.+?)</g), IOS_ENTITLEMENTS);
  assert.deepEqual(listTones(appDirectory), listTones('assets/tones'));
}

function checkAndroidProject(mainDirectory) {
  const grantedPermission = /<uses-permission android:name="android\.permission\.(\w+)"(?! tools:node="remove")/g;
  assert.deepEqual(listMatches(join(mainDirectory, 'AndroidManifest.xml'), grantedPermission), ANDROID_PERMISSIONS);
  assert.deepEqual(listTones(join(mainDirectory, 'res/raw')), listTones('assets/tones'));
}

const projectDirectory = mkdtempSync(join(tmpdir(), 'nocturn-prebuild-'));
try {
  generateProjects(projectDirectory);
  checkIosProject(join(projectDirectory, 'ios/Nocturn'));
  checkAndroidProject(join(projectDirectory, 'android/app/src/main'));
} finally {
  rmSync(projectDirectory, { recursive: true });
}
