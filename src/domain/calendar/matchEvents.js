import { groupBy, partition, uniqBy } from 'es-toolkit';

import { hasHeaderForTitle, isSectionForTitle, parseSections } from './eventNotes';

/** A stale event ID can name any other event, so it counts only beside our marker or the title that we last wrote. */
function matchByEventId(event, sections, productionId, linksByEventId) {
  const link = linksByEventId[event.id]?.find(({ itemKey, title }) =>
    sections.length === 0
      ? title === event.title
      : sections.some((section) => section.productionId === productionId && section.itemKey === itemKey),
  );
  return link && { itemKey: link.itemKey, event, link, isCertain: true };
}

function matchByMarker(event, sections, productionId) {
  const ownSections = sections.filter((section) => section.productionId === productionId);
  const titledSection = ownSections.find((section) => isSectionForTitle(section, event.title));
  const section = titledSection ?? ownSections[0];
  return section && { itemKey: section.itemKey, event, link: null, isCertain: section === titledSection };
}

/** An account that shortens notes cuts off the marker, which leaves our header and what we last wrote. */
function matchByHeader(event, sections, links) {
  if (sections.length > 0 || !hasHeaderForTitle(event.notes, event.title)) return null;
  const link = links.find(({ title, start }) => title === event.title && start === event.start);
  return link && { itemKey: link.itemKey, event, link: null, isCertain: false };
}

/**
 * Returns `{ itemKey, event, link }` for each of `events` that belongs to the production; `link` is null when the
 * event's ID is not a stored one.
 *
 * An event with our marker, an unknown ID and another title is either ours, renamed, or the user's own with our notes
 * pasted in. It counts as ours only when its item has no other event and it starts when the linked event did.
 */
export function matchEvents({ productionId, events, links }) {
  const linksByEventId = groupBy(links, (link) => link.eventId);
  const linksByItemKey = groupBy(links, (link) => link.itemKey);
  const matches = events.flatMap((event) => {
    const sections = parseSections(event.notes);
    return (
      matchByEventId(event, sections, productionId, linksByEventId) ??
      matchByMarker(event, sections, productionId) ??
      matchByHeader(event, sections, links) ??
      []
    );
  });

  const [certainMatches, uncertainMatches] = partition(matches, (match) => match.isCertain);
  const matchedItemKeys = new Set(certainMatches.map((match) => match.itemKey));
  const acceptedMatches = uncertainMatches.filter(
    ({ itemKey, event }) =>
      !matchedItemKeys.has(itemKey) && linksByItemKey[itemKey]?.some((link) => link.start === event.start),
  );
  return [...certainMatches, ...uniqBy(acceptedMatches, (match) => match.itemKey)];
}
