import { mapValues } from 'es-toolkit';
import { getCalendarPermissions, requestCalendarPermissions } from 'expo-calendar';
import { Platform } from 'react-native';

import { AppError } from '../../domain/AppError';
import { convertPermission } from '../convertPermission';
import { createShootsCalendar, listCalendars } from './calendars';
import { convertFromNativeAlarms, convertFromNativeEvent, convertToNativeFields } from './eventFields';
import { findNativeEvent, getNativeCalendar, listNativeEvents, reloadNativeEvent } from './nativeLookups';

async function getPermission() {
  return convertPermission(await getCalendarPermissions());
}

/** Requests full access: with write-only access an event can be neither found nor updated. */
async function requestPermission() {
  return convertPermission(await requestCalendarPermissions());
}

/** Only a lookup by ID loads alarms on Android. */
async function listAlarms(event) {
  const nativeEvent = await findNativeEvent(event.id);
  return nativeEvent ? convertFromNativeAlarms(nativeEvent) : [];
}

/** Makes `operation` reject with AppErrors only. Native permission errors have several codes, so none is matched. */
function wrapNativeErrors(operation) {
  return async (...args) => {
    try {
      return await operation(...args);
    } catch (error) {
      if (error instanceof AppError) throw error;
      const { isGranted } = await getPermission();
      const code = isGranted ? 'calendar_write_failed' : 'calendar_permission_denied';
      throw new AppError(code, `${operation.name} failed with code=${error.code}: ${error.message}`);
    }
  };
}

export function createCalendarService({ getTimeZone }) {
  async function listEvents(calendarId, startDate, endDate) {
    const nativeEvents = await listNativeEvents(calendarId, startDate, endDate);
    const deviceTimeZone = getTimeZone();
    return nativeEvents.map((nativeEvent) => convertFromNativeEvent(nativeEvent, deviceTimeZone));
  }

  async function findEvent(eventId) {
    const nativeEvent = await findNativeEvent(eventId);
    return nativeEvent && convertFromNativeEvent(nativeEvent, getTimeZone());
  }

  async function createEvent(calendarId, fields) {
    const nativeCalendar = await getNativeCalendar(calendarId);
    const nativeEvent = await nativeCalendar.createEvent(convertToNativeFields(fields, getTimeZone()));
    return nativeEvent.id;
  }

  async function updateEvent(event, fields) {
    const nativeEvent = await reloadNativeEvent(event);
    if (!nativeEvent) throw new AppError('calendar_write_failed', `No event has id=${event.id}`);
    // iOS assigns dates before it clears allDay, which may round them to whole days.
    if (Platform.OS === 'ios' && nativeEvent.allDay && !fields.allDay) await nativeEvent.update({ allDay: false });
    await nativeEvent.update(convertToNativeFields(fields, getTimeZone()));
    return nativeEvent.id;
  }

  async function deleteEvent(event) {
    const nativeEvent = await reloadNativeEvent(event);
    await nativeEvent?.delete();
  }

  return {
    getPermission,
    requestPermission,
    ...mapValues(
      { listCalendars, createShootsCalendar, listEvents, findEvent, listAlarms, createEvent, updateEvent, deleteEvent },
      wrapNativeErrors,
    ),
  };
}
