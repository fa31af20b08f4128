const { version } = require('./package.json');

const APP_ID = 'com.callslate.app';
const HERO_NAVY = '#0E2A57';
const HTTPS_URL_PATTERN = /^https:\/\/\S+$/; // https://api.example.com

/** Returns the server's address. Only a development build, which takes the address from Expo's host, may omit it. */
function getApiBaseUrl() {
  const apiBaseUrl = process.env.CALLSLATE_API_URL;
  if (!apiBaseUrl && process.env.NODE_ENV !== 'production') return undefined;
  if (!HTTPS_URL_PATTERN.test(apiBaseUrl)) {
    throw new Error(`Set CALLSLATE_API_URL to the server's https:// address (received "${apiBaseUrl ?? ''}").`);
  }
  return apiBaseUrl;
}

module.exports = {
  name: 'Callslate',
  slug: 'callslate',
  version,
  scheme: 'callslate',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'PDF',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['com.adobe.pdf'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: HERO_NAVY,
    },
    // expo-file-system requests these, but the app reads only files that the user hands to it.
    blockedPermissions: ['android.permission.READ_EXTERNAL_STORAGE', 'android.permission.WRITE_EXTERNAL_STORAGE'],
    intentFilters: [
      { action: 'VIEW', category: ['DEFAULT'], data: [{ scheme: 'content', mimeType: 'application/pdf' }] },
    ],
  },
  plugins: [
    [
      'expo-calendar',
      {
        calendarPermission:
          'Callslate adds your shoot days to your calendar, and updates or removes them when the schedule changes.',
        remindersPermission: false,
      },
    ],
    ['expo-file-system', { supportsOpeningDocumentsInPlace: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#1461CC', enableRemoteNotifications: false },
    ],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: HERO_NAVY }],
  ],
  extra: { apiBaseUrl: getApiBaseUrl() },
};
