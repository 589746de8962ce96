// Usage: tsx checkPrebuild.ts. Fails when the generated native projects declare the wrong permissions.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import en from '@/i18n/native/en.json';
import tr from '@/i18n/native/tr.json';

const PROJECT_ROOT = path.join(__dirname, '../..');
const CONFIG_INPUTS = ['package.json', 'app.config.js', 'assets', 'src/i18n/native'];
const REQUIRED_USAGE_KEYS = ['NSCameraUsageDescription', 'NSHealthShareUsageDescription'] as const;
const FORBIDDEN_USAGE_KEYS = ['NSMicrophoneUsageDescription', 'NSFaceIDUsageDescription'];
const REQUIRED_ANDROID_PERMISSIONS = [
  'CAMERA',
  'health.READ_EXERCISE',
  'health.READ_DISTANCE',
  'health.READ_HEART_RATE',
  'health.READ_RESTING_HEART_RATE',
  'health.READ_HEART_RATE_VARIABILITY',
  'health.READ_SLEEP',
];

/** Prebuild writes ios/ and android/ and may edit package.json, so it runs on a copy. */
function runPrebuild(directory: string): void {
  for (const input of CONFIG_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: directory,
    env: { ...process.env, CI: 'true', EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  });
}

function checkIosProject(directory: string): void {
  const readFile = (name: string): string =>
    readFileSync(path.join(directory, 'ios/Pacelight', name), 'utf8');
  const infoPlist = readFile('Info.plist').replace(/>\s+</g, '><');

  for (const key of REQUIRED_USAGE_KEYS) {
    const entry = `<key>${key}</key><string>${en.ios[key]}</string>`;
    assert(infoPlist.includes(entry), `Info.plist lacks the English ${key}`);
    for (const [language, { ios }] of Object.entries({ en, tr })) {
      const stringsName = `Supporting/${language}.lproj/InfoPlist.strings`;
      assert(
        readFile(stringsName).includes(`${key} = "${ios[key]}";`),
        `${stringsName} lacks ${key}`,
      );
    }
  }
  for (const key of FORBIDDEN_USAGE_KEYS) {
    assert(!infoPlist.includes(key), `Info.plist declares ${key}`);
  }
  assert.match(
    readFile('Pacelight.entitlements'),
    /<key>com.apple.developer.healthkit<\/key>\s*<true\/>/,
  );
}

function checkAndroidProject(directory: string): void {
  const manifest = readFileSync(
    path.join(directory, 'android/app/src/main/AndroidManifest.xml'),
    'utf8',
  );
  // An element with tools:node="remove" blocks its permission.
  const permissions = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.([\w.]+)"[^>]*>/g),
  ]
    .filter(([element]) => !element.includes('tools:node="remove"'))
    .map(([, name]) => name);

  for (const name of REQUIRED_ANDROID_PERMISSIONS) {
    assert(permissions.includes(name), `AndroidManifest.xml lacks ${name}`);
  }
  assert(!permissions.includes('RECORD_AUDIO'), 'AndroidManifest.xml declares RECORD_AUDIO');
  assert(manifest.includes('android:allowBackup="false"'), 'AndroidManifest.xml allows backup');
}

const directory = mkdtempSync(path.join(tmpdir(), 'pacelight-prebuild-'));
try {
  runPrebuild(directory);
  checkIosProject(directory);
  checkAndroidProject(directory);
  console.log('The native projects declare the expected permissions');
} finally {
  rmSync(directory, { recursive: true });
}
