import { addMinutes } from 'date-fns/addMinutes';

import { getDayTimes } from '../dayTimes';
import { getShootDays } from '../shootDays';
import { convertToInstant } from '../time';
import { describeShootDay } from './dayDescription';
import { formatSection } from './eventNotes';
import { getDayItemKey, getKitItemKey } from './itemKeys';

const KIT_PREP_EVENT_MINUTES = 60;

function formatDayTitle(productionName, { dayNumber, unit }) {
  const title = dayNumber === null ? productionName : `${productionName} – Day ${dayNumber}`;
  return unit ? `${title} (${unit})` : title;
}

function getDayRange(day, timeZone) {
  const times = getDayTimes(day);
  if (!times) return { allDay: true, start: day.date, end: day.date };

  const start = convertToInstant(day.date, times.startTime, timeZone);
  const wrap = times.isEndEstimated ? null : convertToInstant(times.endDate, times.endTime, timeZone);
  // A call in the hour that a clock change skips moves forward, possibly beyond the wrap.
  const end = wrap && wrap > start ? wrap : addMinutes(start, times.durationMinutes);
  return { allDay: false, start: start.toISOString(), end: end.toISOString() };
}

function buildDayEvent(production, day) {
  const itemKey = getDayItemKey(day.id);
  const title = formatDayTitle(production.name, day);
  const body = describeShootDay(day, production.formatSettings);
  return {
    itemKey,
    hasAlarm: false,
    fields: {
      title,
      location: day.unitBase?.trim() || null,
      notes: formatSection({ productionId: production.id, itemKey, title, body }),
      ...getDayRange(day, production.timeZone),
      timeZone: production.timeZone,
    },
  };
}

function buildKitEvent(production, { firstShootDayId, fireAt, title, body, notificationId }) {
  const itemKey = getKitItemKey(firstShootDayId);
  return {
    itemKey,
    hasAlarm: notificationId === null,
    fields: {
      title,
      location: null,
      notes: formatSection({ productionId: production.id, itemKey, title, body }),
      allDay: false,
      start: fireAt,
      end: addMinutes(new Date(fireAt), KIT_PREP_EVENT_MINUTES).toISOString(),
      timeZone: production.timeZone,
    },
  };
}

/** Returns `{ itemKey, fields, hasAlarm }` for each event that the calendar should hold for `production`. */
export function buildDesiredEvents(production, reminders) {
  return [
    ...getShootDays(production).map((day) => buildDayEvent(production, day)),
    ...reminders.map((reminder) => buildKitEvent(production, reminder)),
  ];
}
