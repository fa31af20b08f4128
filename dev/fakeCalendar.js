import { pick, sortBy } from 'es-toolkit';

import { AppError } from '../src/domain/AppError';
import { createCalendarDatabase } from './calendarDatabase';
import { createFakePermission } from './fakePermission';

const EVENT_KEYS = ['id', 'calendarId', 'title', 'location', 'notes', 'allDay', 'start', 'end'];
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/; // 2027-06-07

const createWriteError = () => new AppError('calendar_write_failed', 'The calendar write failed');
const getStartDate = ({ allDay, start }) => new Date(allDay ? `${start}T00:00:00Z` : start);
const getEndDate = ({ allDay, end }) => new Date(allDay ? `${end}T23:59:59Z` : end);

function hasValidRange({ allDay, start, end }) {
  if (allDay) return ISO_DATE_PATTERN.test(start) && end === start;
  return !ISO_DATE_PATTERN.test(start) && new Date(start) < new Date(end);
}

/** Returns `fields` as a phone reads them back: instants in UTC, and empty text as null. */
function normalizeFields(fields) {
  const { title, location, notes, allDay, start, end, timeZone, alarms } = fields;
  if (!hasValidRange(fields)) {
    throw new AppError('calendar_write_failed', `Invalid range: allDay=${allDay} start=${start} end=${end}`);
  }
  return {
    title,
    location: location || null,
    notes: notes || null,
    allDay,
    start: allDay ? start : new Date(start).toISOString(),
    end: allDay ? end : new Date(end).toISOString(),
    timeZone,
    ...(alarms && { alarms }),
  };
}

/** Returns an in-memory calendar service, with the controls of `createCalendarDatabase`. */
export function createFakeCalendar(options) {
  const database = createCalendarDatabase(options);
  const { controls, getState } = database;

  function requirePermission() {
    const { permissionStatus } = getState();
    if (permissionStatus !== 'granted') {
      throw new AppError('calendar_permission_denied', `permissionStatus=${permissionStatus}`);
    }
  }

  function requireCalendar(calendarId) {
    requirePermission();
    if (!database.findCalendar(calendarId)) {
      throw new AppError('calendar_missing', `calendarId=${calendarId} not found`);
    }
  }

  async function listCalendars() {
    requirePermission();
    return getState().calendars.filter(({ id }) => !database.isHidden(id));
  }

  return {
    ...createFakePermission(controls.stateStore),
    listCalendars,
    async createShootsCalendar() {
      const existingCalendar = (await listCalendars()).find(({ title }) => title === 'Shoots');
      if (existingCalendar) return existingCalendar;
      if (!getState().canCreateCalendars) throw new AppError('calendar_create_refused', 'canCreateCalendars=false');
      return controls.addCalendar({ title: 'Shoots', sourceName: 'iCloud', colour: '#E8710A' });
    },
    async listEvents(calendarId, startDate, endDate) {
      requireCalendar(calendarId);
      if (database.isHidden(calendarId)) return [];
      const events = getState().events.filter(
        (event) => event.calendarId === calendarId && getStartDate(event) <= endDate && getEndDate(event) >= startDate,
      );
      return sortBy(events, ['start']).map((event) => pick(event, EVENT_KEYS));
    },
    async findEvent(eventId) {
      requirePermission();
      const event = database.findEvent(eventId);
      return event ? pick(event, EVENT_KEYS) : null;
    },
    async listAlarms({ id }) {
      requirePermission();
      return database.findEvent(id)?.alarms ?? [];
    },
    async createEvent(calendarId, fields) {
      requireCalendar(calendarId);
      const event = { calendarId, ...normalizeFields(fields) };
      return database.runWrite('create', () => controls.addEvent(event), createWriteError);
    },
    async updateEvent({ id }, fields) {
      requirePermission();
      if (!database.findEvent(id)) throw createWriteError();
      return database.runWrite('update', () => controls.editEvent(id, normalizeFields(fields)), createWriteError);
    },
    async deleteEvent({ id }) {
      requirePermission();
      if (database.findEvent(id)) database.runWrite('delete', () => controls.removeEvent(id), createWriteError);
    },

    ...controls,
    /** Returns the events of every calendar by start, with `timeZone` and `alarms`, whatever the permission. */
    getEvents: () => sortBy(getState().events, ['start']),
  };
}
