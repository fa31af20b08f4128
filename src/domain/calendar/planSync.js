import { groupBy, partition, sortBy } from 'es-toolkit';

import { endsWithSectionPrefix, mergeNotes, parseSections } from './eventNotes';
import { isPastKitEvent, reassignKitEvents } from './kitEvents';
import { matchEvents } from './matchEvents';
import { collapseWhitespace, hasSameLines } from './whitespace';

const RANGE_FIELDS = ['allDay', 'start', 'end'];
const SINGLE_LINE_FIELDS = ['title', 'location'];

/** Alarms and time zones are not compared: phones do not read them back reliably. */
function hasFields(event, fields) {
  return (
    RANGE_FIELDS.every((field) => event[field] === fields[field]) &&
    SINGLE_LINE_FIELDS.every((field) => collapseWhitespace(event[field]) === collapseWhitespace(fields[field]))
  );
}

/** Writing the same section again would only have it shortened again. */
function isSectionTruncated(event, sectionText, knownLink) {
  const hasMarker = parseSections(event.notes).length > 0;
  return (
    !hasMarker && knownLink?.sectionLength === sectionText.length && endsWithSectionPrefix(event.notes, sectionText)
  );
}

/** An event that the user moved to another calendar stays there; one left by a change of calendar does not. */
function isInFormerCalendar({ event, link }, calendarId) {
  return event.calendarId !== calendarId && link?.calendarId !== calendarId;
}

function createLink({ itemKey, hasAlarm, fields }, eventId, calendarId) {
  const { title, start, notes } = fields;
  return { itemKey, eventId, calendarId, title, start, hasAlarm, sectionLength: notes.length };
}

function planWrite({ desiredEvent, match, knownLink, calendarId }) {
  const { itemKey, hasAlarm } = desiredEvent;
  const { event, formerItemKey } = match ?? {};
  const sectionText = desiredEvent.fields.notes;
  const fields = { ...desiredEvent.fields, notes: mergeNotes(event?.notes, sectionText, formerItemKey) };
  const link = createLink(desiredEvent, event?.id, calendarId);
  const hadAlarm = (match?.link ?? knownLink)?.hasAlarm ?? false;
  const alarmChange = { hadAlarm, hasAlarm };
  const write = { itemKey, event, fields, link };

  if (!match) return { ...write, type: 'create', ...(hasAlarm && { alarmChange }), repair: knownLink && 'recreated' };
  if (isInFormerCalendar(match, calendarId)) return { ...write, type: 'create', alarmChange };
  if (hadAlarm !== hasAlarm) return { ...write, type: 'update', alarmChange };

  const hasNotes = hasSameLines(event.notes, fields.notes) || isSectionTruncated(event, sectionText, knownLink);
  if (hasNotes && hasFields(event, fields)) return { type: 'keep', itemKey, link };
  return { ...write, type: 'update', repair: 'repaired' };
}

function planDeletion({ itemKey, event }, repair) {
  return { type: 'delete', itemKey, event, repair };
}

function planItem({ desiredEvent, matches, linksByItemKey, calendarId }) {
  const [match, ...duplicates] = sortBy(matches, [
    (candidate) => Number(isInFormerCalendar(candidate, calendarId)),
    (candidate) => Number(candidate.link === null),
  ]);
  const knownLink = linksByItemKey[match?.formerItemKey ?? desiredEvent.itemKey]?.[0];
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
 * Returns the operations that turn `actualEvents` into `desiredEvents`, deletions last. `links` are ordered most recent
 * first. Each operation has a `type` (`keep`, `create`, `update` or `delete`), an `itemKey` and, where they apply:
 * - `event`: the event to update or delete, or the one in a former calendar that a new event replaces.
 * - `fields`, and the `alarmChange` for `mergeAlarms`: what to write. Without the latter, alarms are not written.
 * - `link`: what to store once it has run.
 * - `repair`: how a manual re-sync logs it.
 */
export function planSync({ productionId, calendarId, desiredEvents, actualEvents, links, now }) {
  const desiredItemKeys = new Set(desiredEvents.map((desiredEvent) => desiredEvent.itemKey));
  const [pastKitMatches, otherMatches] = partition(
    matchEvents({ productionId, events: actualEvents, links }),
    (match) => isPastKitEvent(match, desiredItemKeys, now),
  );
  const matches = reassignKitEvents(otherMatches, desiredEvents, desiredItemKeys);
  const matchesByItemKey = groupBy(matches, (match) => match.itemKey);
  const linksByItemKey = groupBy(links, (link) => link.itemKey);

  const operations = [
    ...desiredEvents.flatMap((desiredEvent) =>
      planItem({
        desiredEvent,
        matches: matchesByItemKey[desiredEvent.itemKey] ?? [],
        linksByItemKey,
        calendarId,
      }),
    ),
    ...pastKitMatches.map(planKeptKitEvent),
    ...matches.filter((match) => !desiredItemKeys.has(match.itemKey)).map((match) => planDeletion(match)),
  ];
  return partition(operations, (operation) => operation.type !== 'delete').flat();
}
