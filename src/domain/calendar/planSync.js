import { groupBy, partition, sortBy } from 'es-toolkit';

import { mergeNotes, normalizeLineBreaks } from './eventNotes';
import { isDayItemKey } from './itemKeys';
import { matchEvents } from './matchEvents';

// Alarms and time zones are not compared: phones do not read them back reliably.
const TEXT_FIELDS = ['title', 'location', 'notes'];
const RANGE_FIELDS = ['allDay', 'start', 'end'];

function hasFields(event, fields) {
  return (
    RANGE_FIELDS.every((field) => event[field] === fields[field]) &&
    TEXT_FIELDS.every((field) => normalizeLineBreaks(event[field]) === normalizeLineBreaks(fields[field]))
  );
}

/** A passed kit prep that the user postponed in the calendar is past too, although its event is not. */
function isPastKitEvent({ itemKey, event, link }, desiredItemKeys, now) {
  if (isDayItemKey(itemKey)) return false;
  const isPostponed = link !== null && new Date(link.start) <= now && !desiredItemKeys.has(itemKey);
  return isPostponed || new Date(event.start) <= now;
}

/** An event that the user moved to another calendar stays there; one left by a change of calendar does not. */
function isInFormerCalendar({ event, link }, calendarId) {
  return event.calendarId !== calendarId && link?.calendarId !== calendarId;
}

function planWrite({ desiredEvent, match, knownLink, calendarId }) {
  const { itemKey, hasAlarm } = desiredEvent;
  const fields = { ...desiredEvent.fields, notes: mergeNotes(match?.event.notes, desiredEvent.fields.notes) };
  const link = { itemKey, eventId: match?.event.id, calendarId, title: fields.title, start: fields.start, hasAlarm };

  if (!match || isInFormerCalendar(match, calendarId)) {
    const repair = !match && knownLink ? 'recreated' : null;
    return { type: 'create', itemKey, fields: { ...fields, ...(hasAlarm && { hasAlarm }) }, link, repair };
  }
  // `hasAlarm` replaces the user's own alarms, so it is sent only when our alarm is added or removed.
  const isAlarmChanged = hasAlarm !== ((match.link ?? knownLink)?.hasAlarm ?? false);
  if (!isAlarmChanged && hasFields(match.event, fields)) return { type: 'keep', itemKey, link };
  return {
    type: 'update',
    itemKey,
    event: match.event,
    fields: { ...fields, ...(isAlarmChanged && { hasAlarm }) },
    link,
    repair: 'repaired',
  };
}

function planDeletion({ itemKey, event }, repair = null) {
  return { type: 'delete', itemKey, event, repair };
}

function planItem({ desiredEvent, matches, knownLink, calendarId }) {
  const [match, ...duplicates] = sortBy(matches, [
    (candidate) => Number(isInFormerCalendar(candidate, calendarId)),
    (candidate) => Number(candidate.link === null),
  ]);
  const write = planWrite({ desiredEvent, match, knownLink, calendarId });
  return [
    write,
    ...(match && write.type === 'create' ? [planDeletion(match)] : []),
    ...duplicates.map((duplicate) => planDeletion(duplicate, 'duplicate_removed')),
  ];
}

function planKeptKitEvent({ itemKey, event, link }) {
  const { id: eventId, calendarId, title, start } = event;
  return { type: 'keep', itemKey, link: link ?? { itemKey, eventId, calendarId, title, start, hasAlarm: false } };
}

/**
 * Returns the operations that turn `actualEvents` into `desiredEvents`, deletions last. Each is
 * `{ type: 'keep' | 'create' | 'update' | 'delete', itemKey, event?, fields?, link?, repair? }`, where `link` is what to
 * store once it has run and `repair` is how a manual re-sync logs it. `links` are ordered most recent first.
 */
export function planSync({ productionId, calendarId, desiredEvents, actualEvents, links, now }) {
  const desiredItemKeys = new Set(desiredEvents.map((desiredEvent) => desiredEvent.itemKey));
  const [pastKitMatches, matches] = partition(matchEvents({ productionId, events: actualEvents, links }), (match) =>
    isPastKitEvent(match, desiredItemKeys, now),
  );
  const matchesByItemKey = groupBy(matches, (match) => match.itemKey);
  const linksByItemKey = groupBy(links, (link) => link.itemKey);

  const operations = [
    ...desiredEvents.flatMap((desiredEvent) =>
      planItem({
        desiredEvent,
        matches: matchesByItemKey[desiredEvent.itemKey] ?? [],
        knownLink: linksByItemKey[desiredEvent.itemKey]?.[0],
        calendarId,
      }),
    ),
    ...pastKitMatches.map(planKeptKitEvent),
    ...matches.filter((match) => !desiredItemKeys.has(match.itemKey)).map((match) => planDeletion(match)),
  ];
  return partition(operations, (operation) => operation.type !== 'delete').flat();
}
