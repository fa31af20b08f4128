import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createEmitter } from '../../dev/createEmitter';
import { createNotificationsService } from './notifications';

jest.mock('expo', () => require('../../dev/testing/createExpoMock').createExpoMock());
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const TAP = { productionId: 'production-1', dayId: 'day-1' };
const REMINDER = { id: 'kit-prep-1', title: 'Kit prep', body: 'Day 1', fireAt: '2027-06-04T08:00:00.000Z', ...TAP };

let notifications;
let requestsById;
let responseEmitter;
let lastResponse;

function tapNotification(date = 1) {
  lastResponse = { notification: { date, request: { identifier: REMINDER.id, content: { data: TAP } } } };
  responseEmitter.emit(lastResponse);
}

function collectTaps(service = notifications) {
  const taps = [];
  return { taps, unsubscribe: service.subscribeToTaps((tap) => taps.push(tap)) };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  notifications = createNotificationsService();
  requestsById = new Map();
  responseEmitter = createEmitter();
  lastResponse = null;
  ExpoNotifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    requestsById.set(request.identifier, request);
  });
  ExpoNotifications.cancelScheduledNotificationAsync.mockImplementation(async (id) => requestsById.delete(id));
  ExpoNotifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [...requestsById.values()]);
  ExpoNotifications.addNotificationResponseReceivedListener.mockImplementation((listener) => ({
    remove: responseEmitter.subscribe(listener),
  }));
  ExpoNotifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  ExpoNotifications.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
});

test('takes the permission from status when granted disagrees', async () => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true, canAskAgain: true });

  expect(await notifications.getPermission()).toEqual({ isGranted: false, canAskAgain: true });
});

test('creates the Android channel before the prompt, which needs it', async () => {
  ExpoNotifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  ExpoNotifications.setNotificationChannelAsync.mockImplementation(async () => {
    await Promise.resolve();
    ExpoNotifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
  });

  expect(await notifications.requestPermission()).toEqual({ isGranted: true, canAskAgain: true });
});

test('schedules with a typed date trigger', async () => {
  await notifications.schedule(REMINDER);

  expect(requestsById.get('kit-prep-1').trigger).toEqual({
    type: 'date',
    date: new Date('2027-06-04T08:00:00Z'),
    channelId: 'kit-prep',
  });
});

test('creates the Android channel when scheduling', async () => {
  await notifications.schedule(REMINDER);

  expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledWith('kit-prep', expect.anything());
});

test('lists a notification as it was scheduled', async () => {
  await notifications.schedule(REMINDER);

  expect(await notifications.listScheduled()).toEqual([REMINDER]);
});

test('cancels a notification by its id', async () => {
  await notifications.schedule(REMINDER);

  await notifications.cancel('kit-prep-1');

  expect(await notifications.listScheduled()).toEqual([]);
});

test('delivers a tap on each notification', () => {
  const { taps } = collectTaps();

  tapNotification(1);
  tapNotification(2);

  expect(taps).toEqual([TAP, TAP]);
});

test('delivers the tap that launched the app', () => {
  tapNotification();

  expect(collectTaps().taps).toEqual([TAP]);
});

test('delivers the launching tap once when it also arrives as an event', () => {
  tapNotification();
  const { taps } = collectTaps();

  tapNotification();

  expect(taps).toEqual([TAP]);
});

test('does not repeat a handled tap after the JavaScript reloads', () => {
  collectTaps();
  tapNotification();

  expect(collectTaps(createNotificationsService()).taps).toEqual([]);
});

test('delivers no tap after unsubscribing', () => {
  const { taps, unsubscribe } = collectTaps();

  unsubscribe();
  tapNotification();

  expect(taps).toEqual([]);
});
