import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.sipdex';

function readServerUrl(): URL {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address");
  const url = new URL(address);
  if (process.env.NODE_ENV === 'production' && url.protocol !== 'https:') {
    throw new Error(`A release build requires an HTTPS EXPO_PUBLIC_API_URL, got ${address}`);
  }
  return url;
}

const { hostname } = readServerUrl();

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
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: [`applinks:${hostname}`],
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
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
  ],
};

export default config;
