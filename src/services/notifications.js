import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { convertPermission } from './convertPermission';

const CHANNEL_ID = 'kit-prep';

async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, { name: 'Kit prep reminders', importance: AndroidImportance.HIGH });
}

async function requestPermission() {
  // Android 13 may show no prompt until a channel exists.
  await createAndroidChannel();
  return convertPermission(await requestPermissionsAsync());
}

async function listScheduled() {
  const requests = await getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => {
    const { fireAt, productionId, dayId } = content.data;
    return { id: identifier, title: content.title, body: content.body, fireAt, productionId, dayId };
  });
}

/** Replaces any request that has the same `id`. `fireAt` must be in the future. */
async function schedule({ id, title, body, fireAt, productionId, dayId }) {
  await createAndroidChannel();
  await scheduleNotificationAsync({
    identifier: id,
    // iOS stores a date trigger as an interval, so `fireAt` can be read back only from the data.
    content: { title, body, sound: true, data: { fireAt, productionId, dayId } },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: new Date(fireAt), channelId: CHANNEL_ID },
  });
}

export function createNotificationsService() {
  let lastTapKey = null;

  function subscribeToTaps(listener) {
    function handleResponse({ notification: { request, date } }) {
      clearLastNotificationResponse();
      // The tap that launches the app can arrive both as the last response and as an event.
      const tapKey = `${request.identifier}:${date}`;
      if (tapKey === lastTapKey) return;
      lastTapKey = tapKey;
      const { productionId, dayId } = request.content.data;
      listener({ productionId, dayId });
    }

    const subscription = addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  }

  return {
    getPermission: async () => convertPermission(await getPermissionsAsync()),
    requestPermission,
    listScheduled,
    schedule,
    cancel: cancelScheduledNotificationAsync,
    subscribeToTaps,
  };
}
