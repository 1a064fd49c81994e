import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// Expo evaluates this file without the project's path alias or TypeScript imports, so the colors repeat
// constants/colors.ts.
const PRIMARY = '#1C4A37';
const DARK_BACKGROUND = '#151B17';

// A development build loads its bundle from Metro. Every other build has no network access.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Fairmind',
  slug: 'fairmind',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: 'app.fairmind.golf',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.fairmind.golf',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY,
    },
    blockedPermissions: [
      ...(isDevelopmentBuild ? [] : ['android.permission.INTERNET']),
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-sqlite',
    'expo-font',
    'expo-asset',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: PRIMARY,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
