import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { hideAsync } from 'expo-splash-screen';
import { AppState, Linking, Platform, Share } from 'react-native';

const DIRECTIONS_URL_PREFIXES = {
  ios: 'https://maps.apple.com/?daddr=',
  android: 'https://www.google.com/maps/dir/?api=1&destination=',
};

/** The date order follows the phone's region setting, which can differ from the region of its language. */
function getLocale() {
  const [{ languageTag, languageCode, regionCode }] = getLocales();
  return languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag;
}

function subscribeToForeground(listener) {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  return () => subscription.remove();
}

export function createDeviceService() {
  return {
    platform: Platform.OS,
    // Hermes keeps the zone that the app started in, so every call asks the operating system.
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    getLocale,
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
    getAppVersion: () => Constants.expoConfig.version,
    openSettings: () => Linking.openSettings(),
    openDirections: (address) => Linking.openURL(DIRECTIONS_URL_PREFIXES[Platform.OS] + encodeURIComponent(address)),
    shareText: (text) => Share.share({ message: text }),
    copyText: (text) => setStringAsync(text),
    playSuccessHaptic: () => notificationAsync(NotificationFeedbackType.Success),
    subscribeToForeground,
    hideSplashScreen: () => hideAsync(),
  };
}
