import type { ExpoConfig } from 'expo/config';

const APP_IDENTIFIER = process.env.APP_IDENTIFIER || 'app.nocturn.mobile';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
const BRAND_COLOR = '#101B4D';
const TONE_NAMES = ['drop', 'chime', 'ripple', 'pulse', 'beacon', 'siren'];

// Several plugins write the same Info.plist keys, and the last one wins.
const MICROPHONE_PERMISSION = 'Nocturn uses the microphone to record voice notes.';
const FACE_ID_PERMISSION = 'Nocturn uses Face ID to unlock the app and to confirm security changes.';

const config: ExpoConfig = {
  name: 'Nocturn',
  slug: 'nocturn',
  version: '1.0.0',
  scheme: 'nocturn',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: BUILD_NUMBER,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Nocturn connects to your company’s server when it is on the same network.',
      // The share sheet's "Save Image" needs it.
      NSPhotoLibraryAddUsageDescription: 'Nocturn adds a chart or a photo to your library when you save it.',
    },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      // Signing fails with this entitlement unless Apple has granted it to the team.
      ...(process.env.IOS_CRITICAL_ALERTS === 'true' && {
        'com.apple.developer.usernotifications.critical-alerts': true,
      }),
    },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    // A backup would hold cached incidents and messages.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    permissions: ['android.permission.ACCESS_NOTIFICATION_POLICY'],
    // WRITE_EXTERNAL_STORAGE stays: the image picker needs it for the camera on Android 9 and older.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: '#2563EB',
        sounds: TONE_NAMES.map((toneName) => `./assets/tones/tone_${toneName}.wav`),
      },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Nocturn uses your photos when you attach one to a message.',
        cameraPermission: 'Nocturn uses the camera when you take a photo for a message.',
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    'expo-web-browser',
    '@bacons/apple-targets',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
