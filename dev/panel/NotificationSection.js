import { format } from 'date-fns/format';
import { sortBy } from 'es-toolkit';
import { useStore } from 'zustand';

import { ListSection } from './ListSection';

export function NotificationSection({ notifications }) {
  const requests = useStore(notifications.stateStore, (state) => state.notifications);

  function renderNotification(notification) {
    return (
      <>
        <span>
          {notification.title}
          <small>{format(notification.fireAt, 'EEE d MMM, HH:mm')}</small>
          <small>{notification.body}</small>
        </span>
        <button className="text-button" onClick={() => notifications.tapNotification(notification)}>
          Tap
        </button>
      </>
    );
  }

  return (
    <ListSection
      title="Scheduled notifications"
      items={sortBy(requests, ['fireAt'])}
      emptyText="Kit prep reminders appear here."
      renderItem={renderNotification}
    />
  );
}
