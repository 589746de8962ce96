const path = require('node:path');

const BACKGROUND_COLOR = '#060709';
const APPLICATION_ID = 'app.pacelight';
const HEALTH_CONNECT_READ_TYPES = [
  'EXERCISE',
  'DISTANCE',
  'HEART_RATE',
  'RESTING_HEART_RATE',
  'HEART_RATE_VARIABILITY',
  'SLEEP',
  'HEALTH_DATA_HISTORY',
];

/** Paths are relative to the project that loads this file: the root, or a dev entry. */
module.exports = ({ projectRoot }) => {
  const resolvePath = (file) => path.relative(projectRoot, path.join(__dirname, file));
  const usageTexts = require('./src/i18n/native/en.json').ios;

  return {
    name: 'Pacelight',
    slug: 'pacelight',
    version: '1.0.0',
    scheme: 'pacelight',
    // The navigator locks every screen to portrait except the form check's camera.
    orientation: 'default',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: resolvePath('assets/icon.png'),
    locales: {
      en: resolvePath('src/i18n/native/en.json'),
      tr: resolvePath('src/i18n/native/tr.json'),
    },
    ios: { bundleIdentifier: APPLICATION_ID, usesAppleSignIn: true, infoPlist: usageTexts },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-icon.png'),
        monochromeImage: resolvePath('assets/monochrome-icon.png'),
        backgroundColor: BACKGROUND_COLOR,
      },
      permissions: HEALTH_CONNECT_READ_TYPES.map(
        (type) => `android.permission.health.READ_${type}`,
      ),
    },
    plugins: [
      ['expo-build-properties', { android: { minSdkVersion: 26 } }],
      ['expo-localization', { supportedLocales: ['en', 'tr'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: resolvePath('assets/splash-icon.png'),
          imageWidth: 160,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
      ['expo-notifications', { icon: resolvePath('assets/notification-icon.png') }],
      [
        '@kingstinct/react-native-healthkit',
        {
          background: false,
          NSHealthShareUsageDescription: usageTexts.NSHealthShareUsageDescription,
          NSHealthUpdateUsageDescription: usageTexts.NSHealthUpdateUsageDescription,
        },
      ],
      'react-native-health-connect',
      'expo-apple-authentication',
      [
        'expo-camera',
        {
          cameraPermission: usageTexts.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: usageTexts.NSPhotoLibraryUsageDescription,
          cameraPermission: usageTexts.NSCameraUsageDescription,
          microphonePermission: false,
        },
      ],
    ],
  };
};
