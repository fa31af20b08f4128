import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking, Platform } from 'react-native';

import { createEmitter } from '../../dev/createEmitter';
import { createDeviceService } from './device';

jest.mock('expo-localization');

const device = createDeviceService();

test('follows a change of time zone while the app runs', () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'Europe/London' }]).mockReturnValueOnce([{ timeZone: 'Europe/Malta' }]);

  expect([device.getTimeZone(), device.getTimeZone()]).toEqual(['Europe/London', 'Europe/Malta']);
});

test('follows the 12-hour clock setting', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);

  expect(device.uses24HourClock()).toBe(false);
});

test.each([
  ['en-GB', { languageTag: 'en-US', languageCode: 'en', regionCode: 'GB' }],
  ['en', { languageTag: 'en', languageCode: 'en', regionCode: null }],
])('returns the locale %s for %j', (expectedLocale, nativeLocale) => {
  getLocales.mockReturnValue([nativeLocale]);

  expect(device.getLocale()).toBe(expectedLocale);
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=B%26Q%20car%20park%20%232'],
  ['android', 'https://www.google.com/maps/dir/?api=1&destination=B%26Q%20car%20park%20%232'],
])('opens directions on %s with the address escaped', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await device.openDirections('B&Q car park #2');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('reports a return to the foreground until unsubscribed', () => {
  const appStateEmitter = createEmitter();
  AppState.addEventListener.mockImplementation((type, onChange) => ({ remove: appStateEmitter.subscribe(onChange) }));
  const listener = jest.fn();
  const unsubscribe = device.subscribeToForeground(listener);

  ['inactive', 'background', 'active'].forEach((appState) => appStateEmitter.emit(appState));
  unsubscribe();
  appStateEmitter.emit('active');

  expect(listener).toHaveBeenCalledTimes(1);
});
