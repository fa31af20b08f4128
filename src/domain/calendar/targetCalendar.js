/** Returns the fields that a production stores about its `calendar`, which may be null. */
export function getCalendarFields(calendar) {
  return {
    calendarId: calendar?.id ?? null,
    calendarTitle: calendar?.title ?? null,
    calendarSourceName: calendar?.sourceName ?? null,
  };
}

/**
 * Returns the production's calendar among `calendars`, or null. A calendar's ID can change, and Android can give an old
 * ID to a new calendar, so the title and the account name are compared too.
 */
export function findTargetCalendar({ calendarId, calendarTitle, calendarSourceName }, calendars) {
  const hasTitle = (calendar) => calendar.title === calendarTitle;
  const hasSource = (calendar) => calendar.sourceName === calendarSourceName;

  const idMatch = calendars.find((calendar) => calendar.id === calendarId);
  const nameMatches = calendars.filter((calendar) => hasTitle(calendar) && hasSource(calendar));
  if (nameMatches.length === 1) return nameMatches[0];
  return idMatch && (hasTitle(idMatch) || hasSource(idMatch)) ? idMatch : null;
}
