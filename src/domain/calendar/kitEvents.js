import { minBy } from 'es-toolkit';

import { isDayItemKey } from './itemKeys';

/** A passed kit prep that the user postponed in the calendar is past too, although its event is not. */
export function isPastKitEvent({ itemKey, event, link }, desiredItemKeys, now) {
  if (isDayItemKey(itemKey)) return false;
  const isPostponed = link !== null && new Date(link.start) <= now && !desiredItemKeys.has(itemKey);
  return isPostponed || new Date(event.start) <= now;
}

/**
 * A kit prep's item key changes with its first shoot day. Returns `matches` with the nearest obsolete kit prep event
 * assigned to each kit prep that has none, so that the user's notes and alarms on it survive.
 */
export function reassignKitEvents(matches, desiredEvents, desiredItemKeys) {
  const matchedItemKeys = new Set(matches.map((match) => match.itemKey));
  const unmatchedKitEvents = desiredEvents.filter(
    ({ itemKey }) => !isDayItemKey(itemKey) && !matchedItemKeys.has(itemKey),
  );
  const obsoleteMatches = matches.filter(({ itemKey }) => !isDayItemKey(itemKey) && !desiredItemKeys.has(itemKey));

  const reassignedMatches = new Map();
  for (const { itemKey, fields } of unmatchedKitEvents) {
    const availableMatches = obsoleteMatches.filter((match) => !reassignedMatches.has(match));
    const match = minBy(availableMatches, ({ event }) => Math.abs(new Date(event.start) - new Date(fields.start)));
    if (match) reassignedMatches.set(match, { ...match, itemKey, formerItemKey: match.itemKey });
  }
  return matches.map((match) => reassignedMatches.get(match) ?? match);
}
