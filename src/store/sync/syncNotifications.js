import { groupBy, isEqual, omit, sortBy } from 'es-toolkit';

import { canWriteEvents } from '../../domain/entitlement';
import { getUpcomingReminders } from '../../domain/kitPrep';
import { checkPermission } from '../permissions';

/** iOS keeps 64 pending notifications and drops the rest without an error. */
const MAX_NOTIFICATION_COUNT = 60;

/** A trigger date can pass on its way to the system, which then rejects or ignores it. */
const MIN_LEAD_MILLISECONDS = 5000;

function listProductionReminders(state, production, now) {
  if (!canWriteEvents(state, production)) return [];
  return getUpcomingReminders(production, { reminderHour: state.profile.reminderHour, now });
}

const getNotificationId = (reminder) => `kit-prep-${reminder.id}`;
const isDue = ({ fireAt }, now) => new Date(fireAt) - now < MIN_LEAD_MILLISECONDS;

function selectNotifications(reminders, now) {
  const schedulableReminders = reminders.filter((reminder) => !isDue(reminder, now));
  return sortBy(schedulableReminders, ['fireAt', 'id'])
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map((reminder) => {
      const { title, body, fireAt, productionId, firstShootDayId: dayId } = reminder;
      return { id: getNotificationId(reminder), title, body, fireAt, productionId, dayId };
    });
}

/** Writes only the difference, and returns the IDs of the notifications that are known to be scheduled. */
async function scheduleNotifications(context, reminders, now) {
  const { notifications } = context.services;
  const scheduledIds = new Set();
  try {
    const { isGranted } = await checkPermission(context, 'notifications');
    const desiredNotifications = isGranted ? selectNotifications(reminders, now) : [];
    const desiredById = new Map(desiredNotifications.map((notification) => [notification.id, notification]));

    for (const notification of await notifications.listScheduled()) {
      const desiredNotification = desiredById.get(notification.id);
      // Android can deliver late, so a notification that is due and still pending is left to arrive.
      const isKept = desiredNotification ? isEqual(notification, desiredNotification) : isDue(notification, now);
      if (isKept) scheduledIds.add(notification.id);
      else await notifications.cancel(notification.id);
    }
    for (const notification of desiredNotifications.filter(({ id }) => !scheduledIds.has(id))) {
      await notifications.schedule(notification);
      scheduledIds.add(notification.id);
    }
  } catch {
    // A reminder without a notification gets an alarm on its event, and the next foreground tries again.
  }
  return scheduledIds;
}

/** Schedules the soonest reminders of all productions, and records which of them have a notification. */
export async function syncNotifications(context) {
  const state = context.getState();
  const now = context.services.clock.getNow();
  const reminders = Object.values(state.productions).flatMap((production) =>
    listProductionReminders(state, production, now),
  );
  const scheduledIds = await scheduleNotifications(context, reminders, now);

  context.remindersByProductionId = groupBy(
    reminders.map((reminder) => {
      const notificationId = getNotificationId(reminder);
      return { ...reminder, notificationId: scheduledIds.has(notificationId) ? notificationId : null };
    }),
    (reminder) => reminder.productionId,
  );
}

/** Returns the reminders of `productionId` as of the last `syncNotifications`, each with its `notificationId`. */
export function getScheduledReminders(context, productionId) {
  return context.remindersByProductionId[productionId] ?? [];
}

export function areNotificationsStale(context, production) {
  return !isEqual(
    listProductionReminders(context.getState(), production, context.services.clock.getNow()),
    getScheduledReminders(context, production.id).map((reminder) => omit(reminder, ['notificationId'])),
  );
}
