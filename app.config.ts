import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { ANDROID_ABIS, ANDROID_MIN_SDK } from './plugins/androidTargets';
import { readMakerSettings } from './plugins/makerSettings';
import { permissionTexts, readTranslations, widgetTexts } from './plugins/translations';

const PURPLE = '#6155AC';
const permission = (name: string) => `android.permission.${name}`;

const { appId, appleTeamId, linkHost, buildSettings } = readMakerSettings(process.env);
const translations = readTranslations();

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
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    entitlements: { 'com.apple.security.application-groups': [`group.${appId}`] },
    infoPlist: { ...permissionTexts(translations.en), CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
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
          // Notifee adds its own folder too late for a Gradle that configures on demand.
          extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'],
        },
      },
    ],
    './plugins/withAndroidBuild',
    './plugins/withNoBackup',
    './plugins/withSyncService',
    './plugins/withWidgets',
  ],
};

export default config;
