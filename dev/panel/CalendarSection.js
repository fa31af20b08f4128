import { format } from 'date-fns/format';
import { sortBy } from 'es-toolkit';
import { useStore } from 'zustand';

import { parseIsoDate } from '../../src/domain/dates';
import { ListSection } from './ListSection';

function formatEventTime({ allDay, start, end }) {
  if (allDay) return `${format(parseIsoDate(start), 'EEE d MMM')}, all day`;
  return `${format(start, 'EEE d MMM, HH:mm')}–${format(end, 'HH:mm')}`;
}

export function CalendarSection({ calendar }) {
  const { calendars, events } = useStore(calendar.stateStore);

  function renderEvent(event) {
    const calendarTitle = calendars.find(({ id }) => id === event.calendarId).title;
    return (
      <>
        <details>
          <summary>
            {event.title}
            <small>
              {formatEventTime(event)} · {calendarTitle}
              {event.alarms.length > 0 && ' · alarm'}
            </small>
            <small>{event.location}</small>
          </summary>
          <small>{event.notes}</small>
        </details>
        <button
          className="text-button"
          title="Delete this event outside the app"
          onClick={() => calendar.removeEvent(event.id)}
        >
          Delete
        </button>
      </>
    );
  }

  return (
    <ListSection
      title="Calendar events"
      items={sortBy(events, ['start'])}
      emptyText="Add a production and import a sample. Its events appear here."
      renderItem={renderEvent}
    />
  );
}
