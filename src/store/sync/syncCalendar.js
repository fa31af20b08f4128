import { keyBy, noop, pick } from 'es-toolkit';

import { AppError } from '../../domain/AppError';
import { buildDesiredEvents } from '../../domain/calendar/desiredEvents';
import { getKitItemKey } from '../../domain/calendar/itemKeys';
import { planSync } from '../../domain/calendar/planSync';
import { markNeedsResync, markSynced } from '../../domain/calendar/syncState';
import { findTargetCalendar, getCalendarFields } from '../../domain/calendar/targetCalendar';
import { canWriteEvents } from '../../domain/entitlement';
import { getProduction, updateProductionIfChanged } from '../persistence';
import { readCandidateEvents, readEventLinks, requireCalendarPermission } from './readCalendar';
import { recordFirstEvent } from './recordFirstEvent';
import { runPlan } from './runPlan';
import { getScheduledReminders } from './syncNotifications';

/** A production that was created without calendar access has no calendar yet. */
async function chooseDefaultCalendar(context, calendars) {
  const { defaultCalendarId } = context.getState().profile;
  return (
    calendars.find((calendar) => calendar.id === defaultCalendarId) ??
    calendars.find((calendar) => calendar.isPrimary) ??
    context.services.calendar.createShootsCalendar()
  );
}

/** Stores the current ID and names of the production's calendar; rejects when it no longer exists. */
async function resolveCalendar(context, production, calendars) {
  const calendar = production.calendarId
    ? findTargetCalendar(production, calendars)
    : await chooseDefaultCalendar(context, calendars);
  if (!calendar) throw new AppError('calendar_missing', `calendarId=${production.calendarId} is not writable`);

  await updateProductionIfChanged(context, production.id, (current) =>
    current.calendarId === production.calendarId ? { ...current, ...getCalendarFields(calendar) } : current,
  );
}

async function createPlan(context, production, { calendars, reminders }) {
  const { calendar, clock } = context.services;
  const links = await readEventLinks(context, production);
  return planSync({
    productionId: production.id,
    calendarId: production.calendarId,
    desiredEvents: buildDesiredEvents(production, reminders),
    now: clock.getNow(),
    actualEvents: await readCandidateEvents(calendar, { searchScope: production.searchScope, calendars, links }),
    links,
  });
}

async function saveCompletedSync(context, syncedProduction, { operations, reminders }) {
  const productionId = syncedProduction.id;
  const eventLinks = operations.map((operation) => operation.link).filter(Boolean);
  // A past kit event can share its item key with an upcoming one, whose link comes first.
  const linksByItemKey = keyBy([...eventLinks].reverse(), (link) => link.itemKey);
  const kitReminders = reminders.map((reminder) => ({
    ...pick(reminder, ['id', 'productionId', 'firstShootDayId', 'fireAt', 'notificationId']),
    eventId: linksByItemKey[getKitItemKey(reminder.firstShootDayId)].eventId,
  }));

  if (eventLinks.length > 0) await recordFirstEvent(context, productionId);
  await updateProductionIfChanged(context, productionId, (production) =>
    markSynced(production, { syncedProduction, eventLinks, kitReminders }),
  );
  await context.services.storage.clearJournal(productionId);
}

/**
 * Makes the calendar match one production, and resolves to `{ operations, error }` with the operations that ran. The
 * stored links change only after every operation has succeeded, so whatever failed is planned again by the next sync.
 * The caller holds `context.syncMutex`.
 */
export async function syncCalendar(context, productionId, { shouldPrompt }) {
  const operations = [];
  context.setState({ syncingProductionId: productionId });
  try {
    if (!canWriteEvents(context.getState(), getProduction(context, productionId))) {
      throw new AppError('subscription_required', `productionId=${productionId} is not the free production`);
    }
    await requireCalendarPermission(context, { shouldPrompt });
    const calendars = await context.services.calendar.listCalendars();
    await resolveCalendar(context, getProduction(context, productionId), calendars);

    const production = getProduction(context, productionId);
    const reminders = getScheduledReminders(context, productionId);
    const plan = await createPlan(context, production, { calendars, reminders });
    if (plan.some((operation) => operation.type !== 'keep')) {
      await updateProductionIfChanged(context, productionId, markNeedsResync);
    }
    await runPlan(context, productionId, plan, (operation) => operations.push(operation));
    await saveCompletedSync(context, production, { operations, reminders });
    return { operations, error: null };
  } catch (error) {
    const syncError = error instanceof AppError ? error.code : 'calendar_write_failed';
    // When storage itself is failing, the result alone carries the error.
    await updateProductionIfChanged(context, productionId, (production) => ({
      ...markNeedsResync(production),
      syncError,
    })).catch(noop);
    return { operations, error: syncError };
  } finally {
    context.setState({ syncingProductionId: null });
  }
}
