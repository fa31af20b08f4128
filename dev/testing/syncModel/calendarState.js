import { millisecondsInHour } from 'date-fns/constants';
import { keyBy, pick } from 'es-toolkit';

import { parseSections } from '../../../src/domain/calendar/eventNotes';
import { getKitPreps } from '../../../src/domain/kitPrep';

// Restates what the calendar should hold, in UTC, independently of the sync code.

const COMPARED_FIELDS = ['calendarTitle', 'title', 'location', 'start', 'end'];

const isKitEvent = (event) => event.title.startsWith('Kit prep');
export const getItemKey = (event) => parseSections(event.notes)[0].itemKey;
export const listOwnEvents = ({ app }) => app.calendar.getEvents().filter((event) => !event.isForeign);

/** Returns the production's events other than past kit preps, which stay as they are. */
export function listCurrentEvents(model) {
  return listOwnEvents(model).filter((event) => !isKitEvent(event) || new Date(event.start) > model.app.clock.getNow());
}

export function listExpectedItemKeys({ app, productionId }) {
  const kitPreps = getKitPreps(app.getProduction(productionId), { reminderHour: 9, now: app.clock.getNow() });
  return [
    ...app.getDays(productionId).map((day) => `day:${day.id}`),
    ...kitPreps.filter((kitPrep) => !kitPrep.hasPassed).map((kitPrep) => `kit:${kitPrep.firstShootDayId}`),
  ];
}

function getExpectedRange({ date, myCall, unitCall, wrap }) {
  const call = myCall ?? unitCall;
  if (!call) return { start: date, end: date };
  const start = Date.parse(`${date}T${call}Z`);
  const end = wrap ? Date.parse(`${date}T${wrap}Z`) : start + 11 * millisecondsInHour;
  return {
    start: new Date(start).toISOString(),
    end: new Date(end > start ? end : end + 24 * millisecondsInHour).toISOString(),
  };
}

function getExpectedEvent({ name, calendarTitle }, day) {
  const titleParts = [name, day.dayNumber && `– Day ${day.dayNumber}`, day.unit && `(${day.unit})`];
  return {
    calendarTitle,
    title: titleParts.filter(Boolean).join(' '),
    location: day.unitBase,
    ...getExpectedRange(day),
  };
}

const serializeEvents = (events) => events.map((event) => JSON.stringify(pick(event, COMPARED_FIELDS))).sort();

export function observeDayEvents(model) {
  const { app, productionId } = model;
  const production = app.getProduction(productionId);
  const calendarsById = keyBy(app.calendar.stateStore.getState().calendars, ({ id }) => id);
  const dayEvents = listOwnEvents(model)
    .filter((event) => !isKitEvent(event))
    .map((event) => ({ ...event, calendarTitle: calendarsById[event.calendarId].title }));
  return {
    actual: serializeEvents(dayEvents),
    expected: serializeEvents(app.getDays(productionId).map((day) => getExpectedEvent(production, day))),
  };
}

export function observeItemKeys(model) {
  return { actual: listCurrentEvents(model).map(getItemKey).sort(), expected: listExpectedItemKeys(model).sort() };
}
