const { version } = require('./package.json');

const APPLICATION_ID = 'app.evenpace';
const BACKGROUND_COLOR = '#0B0D10';
const BRAND_COLOR = '#4ADEB0';
const FACE_ID_PERMISSION = 'Evenpace uses Face ID to unlock your logs.';
const FONT_PATHS = ['400Regular', '600SemiBold', '700Bold', '800ExtraBold'].map(
  (weight) => `./node_modules/@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
);

/** A plugin, so that it does not apply to dev/app.config.js, which takes none. */
function withApiUrlCheck(config) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const isHttpsUrl = apiUrl.startsWith('https://') && URL.canParse(apiUrl);
  if (process.env.NODE_ENV === 'production' && !isHttpsUrl) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's https:// URL in a release build, got "${apiUrl}"`,
    );
  }
  return config;
}

module.exports = {
  name: 'Evenpace',
  slug: 'evenpace',
  scheme: 'evenpace',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    withApiUrlCheck,
    // Mods run in reverse order, so this one sees the entitlement that expo-notifications adds.
    './plugins/withoutPushEntitlement',
    './plugins/withAsyncStorageSize',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-font', { fonts: FONT_PATHS }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    // Both plugins write NSFaceIDUsageDescription.
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    'expo-localization',
  ],
};
