import { noop } from 'es-toolkit';

import { matchEvents } from '../../domain/calendar/matchEvents';
import { markNeedsResync } from '../../domain/calendar/syncState';
import { checkPermission } from '../permissions';
import { updateProduction } from '../persistence';
import { readCandidateEvents, readEventLinks, requireCalendarPermission } from './readCalendar';

/** Deletes every event of `production`, past kit preps included. The caller holds `context.syncMutex`. */
export async function removeEvents(context, production) {
  if (!production.searchScope) return;
  const { calendar } = context.services;
  const links = await readEventLinks(context, production);
  // A production that was never written to the calendar can be deleted without calendar access.
  if (links.length === 0 && !(await checkPermission(context, 'calendar')).isGranted) return;
  await requireCalendarPermission(context, { shouldPrompt: true });

  const calendars = await calendar.listCalendars();
  const events = await readCandidateEvents(calendar, { searchScope: production.searchScope, calendars, links });

  // If a deletion fails the production stays, with events missing. Full storage must not prevent deleting it, though.
  await updateProduction(context, production.id, markNeedsResync).catch(noop);
  for (const { event } of matchEvents({ productionId: production.id, events, links })) {
    await calendar.deleteEvent(event);
  }
}
