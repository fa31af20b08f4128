import { addDays } from 'date-fns/addDays';
import { min } from 'date-fns/min';
import { uniqBy } from 'es-toolkit';
import { ExpoCalendar, ExpoCalendarEvent } from 'expo-calendar';
import { getEventAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { AppError } from '../../domain/AppError';

/** iOS silently truncates a range to four years. */
const MAX_RANGE_DAYS = 1000;
const IOS_NOT_FOUND_CODES = ['ERR_EVENT_NOT_FOUND', 'ERR_CALENDAR_ID_NOT_FOUND'];

/** For a missing id Android returns null, on which the package's JavaScript throws a TypeError without a code. */
function isNotFoundError(error) {
  if (Platform.OS === 'android') return error.name === 'TypeError' && !error.code;
  return IOS_NOT_FOUND_CODES.includes(error.code);
}

function convertNotFoundToNull(error) {
  if (isNotFoundError(error)) return null;
  throw error;
}

export async function getNativeCalendar(calendarId) {
  const nativeCalendar = await ExpoCalendar.get(calendarId).catch(convertNotFoundToNull);
  if (!nativeCalendar) throw new AppError('calendar_missing', `No calendar has calendarId=${calendarId}`);
  return nativeCalendar;
}

export async function listNativeEvents(calendarId, startDate, endDate) {
  // The package's top-level listEvents returns objects whose update() cannot clear a field; this method's can.
  const nativeCalendar = await getNativeCalendar(calendarId);
  const eventLists = [];
  for (let rangeStart = startDate; rangeStart < endDate; rangeStart = addDays(rangeStart, MAX_RANGE_DAYS)) {
    eventLists.push(await nativeCalendar.listEvents(rangeStart, min([addDays(rangeStart, MAX_RANGE_DAYS), endDate])));
  }
  return uniqBy(eventLists.flat(), ({ id }) => id);
}

async function findListedEvent(eventId, calendarId, start) {
  const startDate = new Date(start);
  const nativeEvents = await listNativeEvents(calendarId, addDays(startDate, -1), addDays(startDate, 1));
  return nativeEvents.find(({ id }) => id === eventId) ?? null;
}

/** On iOS, ExpoCalendarEvent.get takes a different identifier from `event.id`. Only the legacy lookup matches it. */
async function findIosEvent(eventId) {
  const legacyEvent = await getEventAsync(eventId).catch(convertNotFoundToNull);
  return legacyEvent && findListedEvent(eventId, legacyEvent.calendarId, legacyEvent.startDate);
}

/** Resolves to null only when the event is known not to exist; any other failure rejects. */
export function findNativeEvent(eventId) {
  if (Platform.OS === 'ios') return findIosEvent(eventId);
  return ExpoCalendarEvent.get(eventId).catch(convertNotFoundToNull);
}

/** Returns the native object of an event that was read earlier, or null when it has since been deleted. */
export async function reloadNativeEvent({ id, calendarId, start }) {
  return (await findListedEvent(id, calendarId, start)) ?? findNativeEvent(id);
}
