import type { ExpoConfig } from 'expo/config';

import nativeTexts from './plugins/native-texts.json';

const APP_ID = 'app.sipdex';

/** Gradle and Xcode evaluate this file with NODE_ENV=production to bundle a release build. */
function readServerUrl(): URL {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address");
  const url = new URL(address);
  if (process.env.NODE_ENV === 'production' && url.protocol !== 'https:') {
    throw new Error(`A release build requires an HTTPS EXPO_PUBLIC_API_URL, got ${address}`);
  }
  return url;
}

const { hostname, protocol } = readServerUrl();
const isHttps = protocol === 'https:';

const buildNumber = process.env.BUILD_NUMBER ?? '1';

const cameraPermission = nativeTexts.en.permissions.NSCameraUsageDescription;
const photosPermission = nativeTexts.en.permissions.NSPhotoLibraryUsageDescription;

const locales = Object.fromEntries(
  Object.entries(nativeTexts).map(([language, { permissions, labels }]) => [
    language,
    { ios: { ...permissions, 'Localizable.strings': labels }, android: labels },
  ]),
);

const config: ExpoConfig = {
  name: 'Sipdex',
  slug: 'sipdex',
  version: '1.0.0',
  scheme: 'sipdex',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  locales,
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    buildNumber,
    associatedDomains: isHttps ? [`applinks:${hostname}`] : [],
    entitlements: { 'com.apple.security.application-groups': [`group.${APP_ID}`] },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      RCTAsyncStorageExcludeFromBackup: false,
      // On Android, only the debug manifest allows cleartext traffic.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isHttps },
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(buildNumber),
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker requires it to take a photo before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#0A60B8',
    },
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: hostname, pathPrefix: '/t/' }],
      },
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0B1017' },
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(locales), supportsRTL: false }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    // Google Sign-In has no plugin here: Android identifies its OAuth client by package and
    // signing certificate, and iOS uses iCloud.
    ['react-native-cloud-storage', { iCloudContainerIdentifier: `iCloud.${APP_ID}` }],
    ['./plugins/with-async-storage-size.ts', { megabytes: 100 }],
    './plugins/with-android-shortcuts.ts',
    './plugins/with-android-widgets.ts',
    './plugins/with-ios-shortcuts.ts',
    './plugins/with-ios-widgets.ts',
  ],
};

export default config;
