import { addSeconds } from 'date-fns/addSeconds';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { AlarmMethod } from 'expo-calendar';
import { Platform } from 'react-native';

import { addDaysToIsoDate } from '../../domain/dates';
import { convertToInstant, getLocalDate } from '../../domain/time';

/** Android stores all-day events between UTC midnights; iOS reads their dates in the device's zone. */
const getAllDayTimeZone = (deviceTimeZone) => (Platform.OS === 'android' ? 'UTC' : deviceTimeZone);

function convertAllDayRange({ start, end }, deviceTimeZone) {
  const timeZone = getAllDayTimeZone(deviceTimeZone);
  const startDate = convertToInstant(start, '00:00', timeZone);
  const nextMidnight = convertToInstant(addDaysToIsoDate(end, 1), '00:00', timeZone);
  if (Platform.OS === 'android') return { startDate, endDate: nextMidnight, timeZone, endTimeZone: timeZone };
  // On iOS an event that ends at the next midnight can show on two days.
  return { startDate, endDate: addSeconds(nextMidnight, -1), timeZone: null };
}

function convertTimedRange({ start, end, timeZone }) {
  const range = { startDate: new Date(start), endDate: new Date(end), timeZone };
  return Platform.OS === 'android' ? { ...range, endTimeZone: timeZone } : range;
}

/** Returns expo-calendar's form of `fields`. There, null clears a field and an omitted field is kept. */
export function convertToNativeFields(fields, deviceTimeZone) {
  const { title, location, notes, allDay, alarms } = fields;
  return {
    title,
    location: location || null,
    notes: notes || null,
    allDay,
    ...(allDay ? convertAllDayRange(fields, deviceTimeZone) : convertTimedRange(fields)),
    ...(alarms && { alarms: alarms.map(({ offsetMinutes, method }) => ({ relativeOffset: offsetMinutes, method })) }),
  };
}

function readRange(nativeEvent, deviceTimeZone) {
  const startDate = new Date(nativeEvent.startDate);
  const endDate = new Date(nativeEvent.endDate);
  if (!nativeEvent.allDay) return { start: startDate.toISOString(), end: endDate.toISOString() };
  const timeZone = getAllDayTimeZone(deviceTimeZone);
  return { start: getLocalDate(startDate, timeZone), end: getLocalDate(addSeconds(endDate, -1), timeZone) };
}

/** Copies a native event, whose fields are getters, into a plain object. */
export function convertFromNativeEvent(nativeEvent, deviceTimeZone) {
  return {
    id: nativeEvent.id,
    calendarId: nativeEvent.calendarId,
    title: nativeEvent.title ?? '',
    location: nativeEvent.location || null,
    notes: nativeEvent.notes || null,
    allDay: Boolean(nativeEvent.allDay),
    ...readRange(nativeEvent, deviceTimeZone),
  };
}

/** An iOS alarm has no method, and can have a fixed date or a fractional offset. Writes take whole minutes. */
export function convertFromNativeAlarms({ alarms, startDate }) {
  return (alarms ?? []).map(({ absoluteDate, relativeOffset, method }) => ({
    offsetMinutes: absoluteDate ? differenceInMinutes(absoluteDate, startDate) : Math.round(relativeOffset),
    method: method ?? AlarmMethod.ALERT,
  }));
}
