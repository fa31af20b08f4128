import { createStore } from 'zustand/vanilla';

const INITIAL_CALENDARS = [
  { id: 'personal', title: 'Personal', sourceName: 'iCloud', colour: '#1461CC', isPrimary: true },
  { id: 'work', title: 'Work', sourceName: 'sam@example.com', colour: '#1B7339', isPrimary: false },
];

/**
 * Returns the phone's calendar database, shared by the calendar stand-in and the fake native module.
 * `controls` holds what the user or the operating system can do to it, and what tests read from it.
 */
export function createCalendarDatabase({ permissionStatus = 'granted' } = {}) {
  const stateStore = createStore(() => ({
    permissionStatus,
    calendars: INITIAL_CALENDARS,
    hiddenCalendarIds: [],
    canCreateCalendars: true,
    events: [],
    idCount: 0,
  }));
  const { getState, setState } = stateStore;
  const writeLog = [];
  let writeFault = null;

  function createId(prefix) {
    setState(({ idCount }) => ({ idCount: idCount + 1 }));
    return `${prefix}-${getState().idCount}`;
  }

  function addCalendar(fields) {
    const calendar = { id: createId('calendar'), isPrimary: false, ...fields };
    setState(({ calendars }) => ({ calendars: [...calendars, calendar] }));
    return calendar;
  }

  function addEvent(fields) {
    const event = { id: createId('event'), location: null, notes: null, allDay: false, alarms: [], ...fields };
    setState(({ events }) => ({ events: [...events, event] }));
    return event.id;
  }

  function editEvent(eventId, changes) {
    setState(({ events }) => ({
      events: events.map((event) => (event.id === eventId ? { ...event, ...changes } : event)),
    }));
    return eventId;
  }

  function removeEvent(eventId) {
    setState(({ events }) => ({ events: events.filter((event) => event.id !== eventId) }));
    return eventId;
  }

  /** Runs and logs one write by the app. `applyWrite` returns the event id; an injected fault throws `createError()`. */
  function runWrite(type, applyWrite, createError) {
    const fault = writeFault?.remainingCount === 1 ? writeFault : null;
    if (writeFault) writeFault.remainingCount -= 1;
    if (fault && !fault.isApplied) throw createError();
    const eventId = applyWrite();
    writeLog.push({ type, eventId });
    if (fault) throw createError();
    return eventId;
  }

  const controls = {
    stateStore,
    addCalendar,
    addEvent,
    editEvent,
    removeEvent,
    getWriteLog: () => [...writeLog],
    clearWriteLog() {
      writeLog.length = 0;
    },
    /** Fails the `writeNumber`th write from now (1 is the next), once. With `isApplied` it takes effect first. */
    failWrite(writeNumber, { isApplied = false } = {}) {
      writeFault = { remainingCount: writeNumber, isApplied };
    },
    changeEventIds: () => getState().events.forEach(({ id }) => editEvent(id, { id: createId('event') })),
    /** Replaces the event with an unrelated one that has the same id. */
    reuseEventId: (eventId) => editEvent(eventId, { title: 'Dentist', location: null, notes: null }),
    setCanCreateCalendars: (canCreateCalendars) => setState({ canCreateCalendars }),
    setCalendarHidden(calendarId, isHidden) {
      const otherIds = getState().hiddenCalendarIds.filter((id) => id !== calendarId);
      setState({ hiddenCalendarIds: isHidden ? [...otherIds, calendarId] : otherIds });
    },
    /** Gives the calendar a new id, as an account resync can, and returns it. */
    changeCalendarId(calendarId) {
      const id = createId('calendar');
      setState(({ calendars, events }) => ({
        calendars: calendars.map((calendar) => (calendar.id === calendarId ? { ...calendar, id } : calendar)),
        events: events.map((event) => (event.calendarId === calendarId ? { ...event, calendarId: id } : event)),
      }));
      return id;
    },
    removeCalendar(calendarId) {
      setState(({ calendars, events }) => ({
        calendars: calendars.filter((calendar) => calendar.id !== calendarId),
        events: events.filter((event) => event.calendarId !== calendarId),
      }));
    },
  };

  return {
    controls,
    getState,
    runWrite,
    findCalendar: (calendarId) => getState().calendars.find((calendar) => calendar.id === calendarId),
    findEvent: (eventId) => getState().events.find((event) => event.id === eventId),
    isHidden: (calendarId) => getState().hiddenCalendarIds.includes(calendarId),
  };
}
