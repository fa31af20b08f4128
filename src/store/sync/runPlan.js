import { mergeAlarms } from '../../domain/calendar/alarms';
import { recordFirstEvent } from './recordFirstEvent';

/** Android lists events without their alarms, so these are read only for an event whose alarms are to be written. */
async function resolveFields(calendar, { event, fields, alarmChange }) {
  if (!alarmChange) return fields;
  const currentAlarms = event ? await calendar.listAlarms(event) : [];
  return { ...fields, alarms: mergeAlarms(currentAlarms, alarmChange) };
}

/** Runs a create or update `operation`, and resolves to the link of its event. */
async function writeEvent(calendar, operation) {
  const { type, event, link } = operation;
  const fields = await resolveFields(calendar, operation);
  const write = type === 'create' ? calendar.createEvent(link.calendarId, fields) : calendar.updateEvent(event, fields);
  return { ...link, eventId: await write };
}

/**
 * Runs `plan`, passing each completed operation to `onCompleted`. A failed create or update stops it, so nothing is
 * deleted before its replacement exists. A failed deletion lets the others run, and rejects afterwards.
 */
export async function runPlan(context, productionId, plan, onCompleted) {
  const { calendar, storage } = context.services;
  const deletionErrors = [];
  for (const operation of plan) {
    if (operation.type === 'keep') {
      onCompleted(operation);
    } else if (operation.type === 'delete') {
      await calendar.deleteEvent(operation.event).then(
        () => onCompleted(operation),
        (error) => deletionErrors.push(error),
      );
    } else {
      const link = await writeEvent(calendar, operation);
      onCompleted({ ...operation, link });
      await storage.appendToJournal(productionId, link);
      await recordFirstEvent(context, productionId);
    }
  }
  if (deletionErrors.length > 0) throw deletionErrors[0];
}
