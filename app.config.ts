import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.beres';
const BRAND_COLOR = '#0A4A3B';

const config: ExpoConfig = {
  name: 'Beres',
  slug: 'beres',
  scheme: 'beres',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    // A restored cache would be unreadable, because its key stays in the device's keystore.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { root: './app' }],
    'expo-font',
    'expo-background-task',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#F3F6F5',
        dark: { backgroundColor: '#0A0F0D' },
      },
    ],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'id'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['./plugins/withAsyncStorageSize', { sizeMb: 256 }],
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl: process.env.API_URL },
};

export default config;
