import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.evenside';
const BACKGROUND_COLOUR = '#0f0f1a';
const ACCENT_COLOUR = '#5cb8ff';

/** A debug build loads its JavaScript from Metro, so only `APP_VARIANT=development` may use the network. */
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

/** Expo's template and libraries declare these, but the app does not use them. */
const UNUSED_PERMISSIONS = ['android.permission.SYSTEM_ALERT_WINDOW', 'com.google.android.c2dm.permission.RECEIVE'];

const config: ExpoConfig = {
  name: 'Evenside',
  slug: 'evenside',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOUR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Lets an alert through Focus modes.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    // Children's names and photos leave the phone only in a backup that the coach exports.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOUR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.VIBRATE'],
    blockedPermissions: isDevelopmentBuild
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, 'android.permission.INTERNET'],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOUR },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: ACCENT_COLOUR,
        sounds: ['./assets/sounds/silence.wav'],
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Evenside uses the camera to take a player’s photo, which stays on this phone.',
        photosPermission: 'Evenside uses the photo you choose as a player’s picture, which stays on this phone.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
