import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';

const require = createRequire(import.meta.url);
const { AndroidConfig } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

let projectDirectory;

function runCli(script, args, cwd) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

const readProjectFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');

async function readManifest(sourceSet) {
  const manifestPath = path.join(
    projectDirectory,
    `android/app/src/${sourceSet}/AndroidManifest.xml`,
  );
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

/** The unqualified names of the elements that the manifest merger keeps, or removes. */
function listElementNames(elements, { removed }) {
  return elements
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].split('.').at(-1))
    .sort();
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'inkveil-prebuild-'));
  for (const entry of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runCli('expo/bin/cli', ['prebuild', '--no-install'], projectDirectory);
  return () => rmSync(projectDirectory, { recursive: true });
}, 300_000);

describe('Android', () => {
  it('requests only the expected permissions', async () => {
    const manifest = await readManifest('main');
    expect(listElementNames(manifest['uses-permission'], { removed: false })).toEqual([
      'CAMERA',
      'INTERNET',
      'READ_CONTACTS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_CONTACTS',
    ]);
  });

  it('blocks the microphone, media and storage permissions of libraries', async () => {
    const manifest = await readManifest('main');
    expect(listElementNames(manifest['uses-permission'], { removed: true })).toEqual(
      expect.arrayContaining([
        'RECORD_AUDIO',
        'READ_MEDIA_IMAGES',
        'READ_MEDIA_VIDEO',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });

  it('removes network access from release builds', async () => {
    const manifest = await readManifest('release');
    expect(listElementNames(manifest['uses-permission'], { removed: true })).toEqual(['INTERNET']);
  });

  it('turns system backup off', async () => {
    expect((await readManifest('main')).application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes private files from %s', (section) => {
    expect(readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
      new RegExp(`<${section}>.*<exclude domain="file" path="." />.*</${section}>`),
    );
  });

  it("removes the components that upload ML Kit's metrics", async () => {
    const { service, receiver } = (await readManifest('main')).application[0];
    expect(listElementNames([...service, ...receiver], { removed: true })).toEqual([
      'AlarmManagerSchedulerBroadcastReceiver',
      'JobInfoSchedulerService',
      'TransportBackendDiscovery',
    ]);
  });
});

describe('iOS', () => {
  const readPlist = (fileName) => plist.parse(readProjectFile(`ios/Inkveil/${fileName}`));

  it.each(['Camera', 'Contacts', 'FaceID', 'PhotoLibrary'])('explains its use of %s', (name) => {
    expect(readPlist('Info.plist')[`NS${name}UsageDescription`]).toMatch(/^Inkveil /);
  });

  it('does not request the microphone', () => {
    expect(readPlist('Info.plist').NSMicrophoneUsageDescription).toBeUndefined();
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

it.each([
  ['apple', ['RecognitionModule', 'KeyDerivationModule', 'BackupExclusionSubscriber']],
  ['android', ['RecognitionModule', 'KeyDerivationModule']],
])('autolinking finds the local modules on %s', (platform, classNames) => {
  const output = runCli(
    'expo/bin/autolinking',
    ['resolve', '--platform', platform, '--json'],
    process.cwd(),
  );
  expect(classNames.filter((className) => output.includes(className))).toEqual(classNames);
});
