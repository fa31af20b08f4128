import { uniq } from 'es-toolkit';

import { AppError } from '../../domain/AppError';
import { findTargetCalendar } from '../../domain/calendar/targetCalendar';
import { addDaysToIsoDate, parseIsoDate } from '../../domain/dates';
import { checkPermission } from '../permissions';

/** Covers kit prep events before the first day, and events that the user dragged to a nearby date. */
const SEARCH_PADDING_DAYS = 31;

export async function requireCalendarPermission(context, { shouldPrompt }) {
  const { isGranted } = await checkPermission(context, 'calendar', { shouldPrompt });
  if (!isGranted) throw new AppError('calendar_permission_denied', 'Calendar permission isGranted=false');
}

/** Returns the links in the journal of an unfinished sync, then those of the last completed one. */
export async function readEventLinks(context, production) {
  return [...(await context.services.storage.readJournal(production.id)), ...production.eventLinks];
}

/**
 * Returns every event that could belong to a production: those in `searchScope`, and those that `links` name. Only a
 * lookup by ID finds an event in a calendar that is hidden on Android, or one that the user moved out of the scope.
 */
export async function readCandidateEvents(calendar, { searchScope, calendars, links }) {
  const events = [];
  const targetCalendars = (searchScope?.targets ?? []).map((target) => findTargetCalendar(target, calendars));
  for (const { id } of uniq(targetCalendars.filter(Boolean))) {
    const startDate = parseIsoDate(addDaysToIsoDate(searchScope.firstDate, -SEARCH_PADDING_DAYS));
    const endDate = parseIsoDate(addDaysToIsoDate(searchScope.lastDate, SEARCH_PADDING_DAYS));
    events.push(...(await calendar.listEvents(id, startDate, endDate)));
  }

  const listedIds = new Set(events.map((event) => event.id));
  for (const eventId of uniq(links.map((link) => link.eventId)).filter((id) => !listedIds.has(id))) {
    events.push(await calendar.findEvent(eventId));
  }
  return events.filter(Boolean);
}
