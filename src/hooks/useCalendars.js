import { useEffect, useState } from 'react';
import { useActions, useAppState } from './useApp';

/**
 * Returns the phone's writable calendars: null while they load, and none when they cannot be listed. They are listed
 * again when the permission is rechecked or `reloadKey` changes.
 */
export function useCalendars(reloadKey) {
  const { listCalendars } = useActions();
  const permission = useAppState((state) => state.permissions.calendar);
  const [calendars, setCalendars] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    listCalendars()
      .catch(() => [])
      .then((listedCalendars) => isCurrent && setCalendars(listedCalendars));
    return () => {
      isCurrent = false;
    };
  }, [listCalendars, permission, reloadKey]);

  return calendars;
}

/** Returns the calendar that a new production starts with: the user's default, else the phone's, else null. */
export function useDefaultCalendar() {
  const defaultCalendarId = useAppState((state) => state.profile.defaultCalendarId);
  const calendars = useCalendars(defaultCalendarId) ?? [];
  return (
    calendars.find(({ id }) => id === defaultCalendarId) ??
    calendars.find(({ isPrimary }) => isPrimary) ??
    calendars[0] ??
    null
  );
}
