// Fakes expo-calendar's native modules as its Swift and Kotlin sources behave, beneath the package's real JavaScript.
import { addYears } from 'date-fns/addYears';
import { isNil, omitBy, pick, sortBy } from 'es-toolkit';
import { Platform } from 'react-native';

import { convertToInstant, getLocalDate } from '../../src/domain/time';
import { createCalendarDatabase } from '../calendarDatabase';
import { createFakePermission } from '../fakePermission';

const EVENT_KEYS = ['id', 'calendarId', 'title', 'location', 'notes', 'allDay', 'startDate', 'endDate', 'alarms'];
const IOS_NULLABLE_KEYS = ['location', 'notes', 'alarms', 'timeZone'];
const IOS_MAX_RANGE_YEARS = 4;
const IOS_SOURCES = [
  { id: 'local', type: 'local', name: 'Default' },
  { id: 'exchange', type: 'exchange', name: 'Exchange' },
  { id: 'fastmail', type: 'caldav', name: 'Fastmail' },
  { id: 'icloud', type: 'caldav', name: 'iCloud' },
];
const NATIVE_DATE_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/; // 2027-06-07T05:30:00.000Z
const UTC_MIDNIGHT_SUFFIX = 'T00:00:00.000Z';

let phone;

const isIos = () => Platform.OS === 'ios';
const createNativeError = (code = 'ERR_UNEXPECTED') => Object.assign(new Error(code), { code });

function requirePermission(androidCode) {
  if (phone.database.getState().permissionStatus === 'granted') return;
  throw createNativeError(isIos() ? 'ERR_MISSING_PERMISSIONS' : androidCode);
}
const requireReadPermission = () => requirePermission('ERR_PERMISSION');
const requireWritePermission = () => requirePermission('ERR_CALENDAR_PERMISSION');

function validateEvent({ title, allDay, startDate, endDate, timeZone, endTimeZone }) {
  const dates = [startDate, endDate];
  if (isNil(title) || !dates.every((date) => NATIVE_DATE_PATTERN.test(date))) throw createNativeError();
  if (isIos() || !allDay) return;
  const isUtc = timeZone === 'UTC' && endTimeZone === 'UTC';
  if (!isUtc || !dates.every((date) => date.endsWith(UTC_MIDNIGHT_SUFFIX))) throw createNativeError();
}

function roundToLocalMidnight(date) {
  const timeZone = phone.device.getTimeZone();
  return convertToInstant(getLocalDate(date, timeZone), '00:00', timeZone).toISOString();
}

/** Null clears only a listed field. Dates are assigned before `allDay` is cleared, so they lose their time. */
function getIosChanges(event, details, nullableKeys) {
  const changes = { ...omitBy(details, isNil), ...pick(pick(details, nullableKeys), IOS_NULLABLE_KEYS) };
  if (event.allDay && details.startDate) changes.startDate = roundToLocalMidnight(details.startDate);
  return changes;
}

class NativeEvent {
  #event;

  constructor(event) {
    this.#event = event;
    // Native fields are getters, which spreading does not copy.
    EVENT_KEYS.forEach((key) => Object.defineProperty(this, key, { get: () => this.#event?.[key] ?? null }));
  }

  async update(details, nullableKeys) {
    requireWritePermission();
    const { database } = phone;
    const event = database.findEvent(this.id);
    if (!event) throw createNativeError();
    const changes = isIos() ? getIosChanges(event, details, nullableKeys) : details;
    validateEvent({ ...event, ...changes });
    database.runWrite('update', () => database.controls.editEvent(event.id, changes), createNativeError);
    this.#event = database.findEvent(event.id);
  }

  async delete() {
    requireWritePermission();
    const { database } = phone;
    if (isIos() && !database.findEvent(this.id)) throw createNativeError('ERR_ITEM_NO_LONGER_EXISTS');
    database.runWrite('delete', () => database.controls.removeEvent(this.id), createNativeError);
    this.#event = null;
  }
}

class NativeCalendar {
  constructor({ id, title, sourceName, colour, isPrimary, isReadOnly }) {
    Object.assign(this, { id, title, color: colour, source: { name: sourceName }, allowsModifications: !isReadOnly });
    if (!isIos()) Object.assign(this, { isPrimary, isVisible: !phone.database.isHidden(id), isSynced: true });
  }

  async listEvents(startDate, requestedEndDate) {
    requireReadPermission();
    if (!isIos() && phone.database.isHidden(this.id)) return [];
    const maxEndDate = addYears(startDate, IOS_MAX_RANGE_YEARS).toISOString();
    const endDate = isIos() && requestedEndDate > maxEndDate ? maxEndDate : requestedEndDate;
    return sortBy(phone.database.getState().events, ['startDate'])
      .filter((event) => event.calendarId === this.id && event.startDate <= endDate && event.endDate >= startDate)
      .map((event) => new NativeEvent(isIos() ? event : { ...event, alarms: [] }));
  }

  async createEvent(details) {
    requireWritePermission();
    validateEvent(details);
    const { database } = phone;
    const addEvent = () => database.controls.addEvent({ ...details, calendarId: this.id });
    return new NativeEvent(database.findEvent(database.runWrite('create', addEvent, createNativeError)));
  }
}

async function createCalendar({ title, entityType, sourceId, source, accessLevel }) {
  requireWritePermission();
  const { controls, getState } = phone.database;
  const outcome = phone.outcomesBySourceId[sourceId];
  const hasValidAccount = isIos() ? entityType === 'event' : source?.isLocalAccount;
  if (!getState().canCreateCalendars || !hasValidAccount || outcome === 'refuse') throw createNativeError();
  const calendar = controls.addCalendar({
    title,
    sourceName: (isIos() ? IOS_SOURCES.find(({ id }) => id === sourceId) : source).name,
    isReadOnly: !isIos() && accessLevel !== 'owner',
  });
  controls.setCalendarHidden(calendar.id, outcome === 'hide');
  return new NativeCalendar(calendar);
}

const convertToResponse = ({ isGranted, canAskAgain }) => ({
  status: phone.database.getState().permissionStatus,
  granted: isGranted,
  canAskAgain,
});

export const nativeCalendarModules = {
  CalendarNext: {
    ExpoCalendar: NativeCalendar,
    ExpoCalendarEvent: NativeEvent,
    ExpoCalendarAttendee: class {},
    ExpoCalendarReminder: class {},
    createCalendar,
    getCalendarPermissions: () => phone.permission.getPermission().then(convertToResponse),
    requestCalendarPermissions(isWriteOnly) {
      // iOS reports write-only access as denied.
      if (isIos() && isWriteOnly) phone.permission.setPermission('denied');
      return phone.permission.requestPermission().then(convertToResponse);
    },
    getSourcesSync: () => IOS_SOURCES,
    getDefaultCalendarSync() {
      const calendar = phone.database.getState().calendars.find(({ isPrimary }) => isPrimary);
      if (!calendar) throw createNativeError('ERR_DEFAULT_CALENDAR_NOT_FOUND');
      return new NativeCalendar(calendar);
    },
    async getCalendars(entityType) {
      requireReadPermission();
      if (isIos() && entityType !== 'event') throw createNativeError('ERR_MISSING_PERMISSIONS');
      return phone.database
        .getState()
        .calendars.filter(({ id }) => !isIos() || !phone.database.isHidden(id))
        .map((calendar) => new NativeCalendar(calendar));
    },
    async getCalendarById(calendarId) {
      requireReadPermission();
      const calendar = phone.database.findCalendar(calendarId);
      if (!calendar && isIos()) throw createNativeError('ERR_CALENDAR_ID_NOT_FOUND');
      return calendar ? new NativeCalendar(calendar) : null;
    },
    async getEventById(eventId) {
      requireReadPermission();
      // The worst case on iOS, which looks up a different identifier from the one in `event.id`.
      if (isIos()) throw createNativeError('ERR_EVENT_NOT_FOUND');
      const event = phone.database.findEvent(eventId);
      return event ? new NativeEvent(event) : null;
    },
  },
  ExpoCalendar: {
    async getEventByIdAsync(eventId) {
      requireReadPermission();
      const event = phone.database.findEvent(eventId);
      if (!event) throw createNativeError('ERR_EVENT_NOT_FOUND');
      return pick(event, EVENT_KEYS);
    },
  },
};

/** Gives the native modules an empty database. Returns the same controls as the calendar stand-in has. */
export function resetNativeCalendar(device) {
  const database = createCalendarDatabase();
  phone = { device, database, permission: createFakePermission(database.controls.stateStore), outcomesBySourceId: {} };
  return {
    ...database.controls,
    ...pick(phone.permission, ['setPermission', 'setPromptAnswer']),
    getEvents: () => database.getState().events,
    /** Makes iOS sources 'refuse' a new calendar, or accept and then 'hide' it. */
    setSourceOutcomes: (outcomesBySourceId) => Object.assign(phone.outcomesBySourceId, outcomesBySourceId),
  };
}
