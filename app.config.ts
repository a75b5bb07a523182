import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { ANDROID_ABIS, ANDROID_MIN_SDK } from './plugins/androidTargets';
import { makerEnvironment } from './plugins/keptSettings';
import { readMakerSettings } from './plugins/makerSettings';
import { permissionTexts, readTranslations, widgetTexts } from './plugins/translations';

const PURPLE = '#6155AC';
const permission = (name: string) => `android.permission.${name}`;

const { appId, appleTeamId, linkHost, buildSettings } = readMakerSettings(makerEnvironment());
const translations = readTranslations();
// The stores refuse an update whose number has not grown. 1.2.3 gives 1002003.
const buildNumber = version.split('.').reduce((sum, part) => sum * 1000 + parseInt(part, 10), 0);

const config: ExpoConfig = {
  name: 'Tacit',
  slug: 'tacit-wallet',
  scheme: ['tacit', 'monero'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/app/icon.png',
  extra: { buildSettings },
  locales: Object.fromEntries(
    Object.entries(translations).map(([tag, texts]) => [
      tag,
      { ios: permissionTexts(texts), android: widgetTexts(texts) },
    ]),
  ),
  web: { output: 'single', bundler: 'metro', favicon: './src/assets/app/icon.png' },
  ios: {
    bundleIdentifier: appId,
    appleTeamId,
    buildNumber: `${buildNumber}`,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    entitlements: { 'com.apple.security.application-groups': [`group.${appId}`] },
    infoPlist: { ...permissionTexts(translations.en), CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './src/assets/app/mark-with-margin.png',
      monochromeImage: './src/assets/app/mark-with-margin.png',
      backgroundColor: PURPLE,
    },
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkHost, pathPrefix: '/claim' },
          },
        ]
      : undefined,
    permissions: ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_DATA_SYNC', 'POST_NOTIFICATIONS'].map(
      permission,
    ),
    // The template and the libraries ask for these, and the app uses none of them.
    blockedPermissions: [
      'ACCESS_NOTIFICATION_POLICY',
      'ACCESS_WIFI_STATE',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ].map(permission),
  },
  plugins: [
    // First, since the first plugin has the last word on a file.
    './plugins/withIosLaunch',
    ['expo-router', { root: './src/app', asyncRoutes: false }],
    [
      'expo-splash-screen',
      { image: './src/assets/app/mark.png', imageWidth: 120, backgroundColor: PURPLE },
    ],
    [
      'expo-camera',
      { barcodeScannerEnabled: false, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: { ios: Object.keys(translations) } }],
    'expo-local-authentication',
    'expo-background-task',
    [
      'expo-build-properties',
      {
        android: {
          minSdkVersion: ANDROID_MIN_SDK,
          buildArchs: ANDROID_ABIS,
          // R8 would strip constructors that WorkManager finds by reflection as the app starts.
          enableMinifyInReleaseBuilds: false,
        },
      },
    ],
    './plugins/keptSettings',
    './plugins/withAndroidBuild',
    './plugins/withGuardedActivity',
    './plugins/withNoBackup',
    './plugins/withSyncService',
    './plugins/withWidgets',
  ],
};

export default config;
