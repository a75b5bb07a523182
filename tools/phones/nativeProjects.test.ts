// Generates both native projects in a copy of the app, and reads them with the modules that they link.
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { version } from '../../package.json';
import { readTranslations } from '../../plugins/translations';
import { PROJECT_ROOT } from '../support/projectRoot';
import { removeDirectory, temporaryDirectory } from '../support/temporaryDirectory';
import { autolinking, linkedModules } from './linkedModules';

const copy = temporaryDirectory('prebuild');
const read = (path) => readFileSync(join(copy, path), 'utf8');
const filesIn = (folder, pattern) =>
  globSync(pattern, { cwd: folder }).map((file) => join(folder, file));
const english = readTranslations().en;
const androidModules = linkedModules('android');
let manifest;
let application;

beforeAll(async () => {
  for (const path of [
    'package.json',
    'app.config.ts',
    'plugins',
    'src/locales',
    'src/assets/app',
    'modules/home-widgets',
  ]) {
    cpSync(join(PROJECT_ROOT, path), join(copy, path), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(copy, 'node_modules'));
  const added = {
    permissions: { ...english.permissions, camera: '相机 "QR"' },
    widgets: { ...english.widgets, priceName: "Prix d'un XMR & 价" },
  };
  writeFileSync(join(copy, 'src/locales/zh-Hant.json'), JSON.stringify(added));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      TACIT_LINK_ORIGIN: 'https://pay.example.org',
      TACIT_NODE_URL: 'https://node.example.org:18089',
    },
  });
  const file = join(copy, 'android/app/src/main/AndroidManifest.xml');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file));
  [application] = manifest.application;
});

afterAll(() => removeDirectory(copy));

describe('Android', () => {
  test('nothing is backed up or copied to a new phone', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/no_backup',
    });
    const rules = read('android/app/src/main/res/xml/no_backup.xml');
    expect(rules).toMatch(/<device-transfer>\s*<exclude domain="root"/);
    expect(rules).not.toContain('<include');
  });

  test('with its linked modules, the app asks for these permissions and no others', () => {
    const manifests = [...androidModules.values()].flatMap((folder) => [
      ...filesIn(folder, 'android/src/main/AndroidManifest.xml').map((file) =>
        readFileSync(file, 'utf8'),
      ),
      ...filesIn(folder, 'android/libs/**/*.aar').map((file) =>
        execFileSync('unzip', ['-p', file, 'AndroidManifest.xml'], { encoding: 'utf8' }),
      ),
    ]);
    const asked = new Set(
      manifests.flatMap((text) =>
        [...text.matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g)].map(([, name]) => name),
      ),
    );
    for (const { $ } of manifest['uses-permission']) {
      asked[$['tools:node'] === 'remove' ? 'delete' : 'add']($['android:name']);
    }
    expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      // expo-screen-capture crashes without it.
      'DETECT_SCREEN_CAPTURE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WAKE_LOCK',
    ]);
  });

  test('no linked module brings ML Kit, Play services or Firebase', () => {
    const refused = new RegExp(
      readFileSync(join(__dirname, 'refusedLibraries.txt'), 'utf8').trim().replaceAll('\n', '|'),
    );
    const mentions = [...androidModules].flatMap(([name, folder]) =>
      filesIn(folder, ['android/**/*.{gradle,gradle.kts,pom}', 'local-maven-repo/**/*.pom'])
        .flatMap((file) =>
          readFileSync(file, 'utf8')
            .split('\n')
            .map((line) => ({ name, file, line })),
        )
        .filter(({ line }) => refused.test(line)),
    );

    // expo-camera names them. Built from source its POM is not used, and two switches make them compile-only.
    const { autolinking } = JSON.parse(read('package.json')).expo;
    expect(autolinking.android.buildFromSource).toContain('expo-camera');
    expect(read('android/gradle.properties').split('\n')).toEqual(
      expect.arrayContaining(
        ['barcode', 'document'].map((kind) => `expo.camera.${kind}-scanner-enabled=false`),
      ),
    );
    const isSwitchedOff = ({ name, file, line }) =>
      name === 'expo-camera' &&
      (file.endsWith('.pom') ||
        /^\s*add\((barcode|documentScanner)DependencyConfiguration,/.test(line));
    expect(mentions.filter(isSwitchedOff)).not.toEqual([]);
    expect(mentions.filter((mention) => !isSwitchedOff(mention))).toEqual([]);
  });

  test('payment and claim links open the app, and the sync service may run for hours', () => {
    const data = application.activity[0]['intent-filter']
      .flatMap((filter) => filter.data ?? [])
      .map(({ $ }) => $);
    expect(data).toEqual(
      expect.arrayContaining([
        { 'android:scheme': 'monero' },
        { 'android:scheme': 'tacit' },
        {
          'android:scheme': 'https',
          'android:host': 'pay.example.org',
          'android:pathPrefix': '/claim',
        },
      ]),
    );
    expect(application.service.map(({ $ }) => $['android:foregroundServiceType'])).toEqual([
      'dataSync',
    ]);
  });

  test('P1: a release is not minified', () => {
    expect(read('android/gradle.properties')).toMatch(
      /^android.enableMinifyInReleaseBuilds=false$/m,
    );
  });

  test("P10: nothing comes from JitPack, and Notifee's core only from its package", () => {
    const gradle = read('android/build.gradle');
    expect(gradle).not.toMatch(/jitpack/i);
    expect(read('android/gradle.properties')).toMatch(/^react.includeJitpackRepository=false$/m);
    const [, folder] = /exclusiveContent[^"]+"\$\{rootDir\}(.+)"[^']+'app.notifee'/.exec(gradle);
    const [, forced] = /force 'app.notifee:core:(\d+)'/.exec(gradle);
    expect(filesIn(join(copy, 'android', folder), `app/notifee/core/${forced}/*.aar`)).toHaveLength(
      1,
    );
  });

  test('P10: no dependency of a linked module floats', () => {
    const floating = [...androidModules.values()]
      .flatMap((folder) => filesIn(folder, ['android/*.gradle*', 'local-maven-repo/**/*.pom']))
      .flatMap((file) => readFileSync(file, 'utf8').split('\n'))
      .filter((line) => /[:'">][\d.]*\+['"<]|latest\.(release|integration)/.test(line))
      .map((line) => /app.notifee|com.facebook.react|org.webkit/.exec(line)?.[0] ?? line);
    // The first is forced above, and the second by React Native's plugin. Only Expo's tests use the third.
    expect(new Set(floating)).toEqual(new Set(['app.notifee', 'com.facebook.react', 'org.webkit']));
  });

  test('P14, P15: no other app joins our task, and a restored activity drops its old link', () => {
    for (const { $ } of [application, ...application.activity]) {
      expect($['android:taskAffinity']).toBe('');
    }
    expect(read('android/app/src/main/java/com/anonymous/tacit/MainActivity.kt')).toMatch(
      /intent.data = null[^]+super.onCreate/,
    );
  });

  test('it is built only where the core is, and no release is signed with the public debug key', () => {
    expect(read('android/gradle.properties')).toMatch(
      /^reactNativeArchitectures=arm64-v8a,x86_64$/m,
    );
    const [debug, release] = read('android/app/build.gradle')
      .split('buildTypes {')[1]
      .split('release {');
    expect(debug).toContain('signingConfigs.debug');
    expect(release).not.toContain('signingConfigs.debug');
  });
});

describe('iOS', () => {
  const readPlist = (path) => plist.parse(read(path));

  test('Info.plist has the links, the background modes and three permission texts', () => {
    const info = readPlist('ios/Tacit/Info.plist');
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(
      expect.arrayContaining(['monero', 'tacit']),
    );
    expect(info.UIBackgroundModes).toEqual(['processing']);
    expect(info.UIFileSharingEnabled).toBeUndefined();
    expect(
      Object.fromEntries(Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'))),
    ).toEqual({
      NSCameraUsageDescription: english.permissions.camera,
      NSFaceIDUsageDescription: english.permissions.faceId,
      NSLocalNetworkUsageDescription: english.permissions.localNetwork,
    });
  });

  test('P8, P13: the app starts without a scene, and refuses other keyboards', () => {
    const delegate = read('ios/Tacit/AppDelegate.swift');
    expect(delegate).toMatch(/reactNativeFactory = factory[^]+initializeReactHost[^]+return super/);
    expect(delegate).toMatch(/shouldAllowExtensionPointIdentifier[^}]+identifier != .keyboard/);
  });

  test('the widgets are embedded, and share a folder with the app', () => {
    const group = { 'com.apple.security.application-groups': ['group.com.anonymous.tacit'] };
    expect({ ...readPlist('ios/Tacit/Tacit.entitlements') }).toEqual({
      ...group,
      'com.apple.developer.associated-domains': ['applinks:pay.example.org'],
    });
    expect({ ...readPlist('ios/.targets/widgets/generated.entitlements') }).toEqual(group);
    expect(read('ios/Tacit.xcodeproj/project.pbxproj')).toContain(
      'widgets.appex in Embed Foundation Extensions',
    );
  });
});

test.each(['android', 'ios'])('%s links our two modules', (platform) => {
  expect([...linkedModules(platform).keys()]).toEqual(
    expect.arrayContaining(['wallet-engine', 'home-widgets']),
  );
});

test.each([
  ['android', 'tacit.engine.PrivacyPackage'],
  ['apple', 'PlainTyping'],
])('P4, P5, P13: %s starts %s', (platform, name) => {
  expect(JSON.stringify(autolinking('resolve', platform))).toContain(`"${name}"`);
});

test('P11: a later build without the variables still gets the settings', () => {
  const script = join(PROJECT_ROOT, 'node_modules/expo-constants/scripts/getAppConfig.js');
  const env = { PATH: process.env.PATH, NODE_ENV: 'production' };
  execFileSync(process.execPath, [script, copy, copy, 'ios', 'false', 'production'], {
    env,
    stdio: 'pipe',
  });
  expect(JSON.parse(read('app.config')).extra.buildSettings).toEqual({
    defaultNodeUrl: 'https://node.example.org:18089',
    linkOrigin: 'https://pay.example.org',
  });
});

test('P15: the build number follows the version', () => {
  const [major, minor, patch] = version.split('.').map((part) => parseInt(part, 10));
  const number = `${major * 1e6 + minor * 1e3 + patch}`;
  expect(/versionCode (\d+)/.exec(read('android/app/build.gradle'))[1]).toBe(number);
  expect(plist.parse(read('ios/Tacit/Info.plist')).CFBundleVersion).toBe(number);
});

test('every locale file reaches the permission and widget texts', () => {
  expect(read('ios/Tacit/Supporting/zh-Hant.lproj/InfoPlist.strings')).toContain('"相机 \\"QR\\""');
  const { strings } = JSON.parse(read('modules/home-widgets/extension/Localizable.xcstrings'));
  expect(strings.widget_price_name.localizations['zh-Hant'].stringUnit.value).toBe(
    "Prix d'un XMR & 价",
  );
  expect(read('android/app/src/main/res/values-b+zh+Hant/strings.xml')).toContain(
    "Prix d\\'un XMR &amp; 价",
  );
});
