import { CalendarSection } from './CalendarSection';
import { NotificationSection } from './NotificationSection';
import { PhoneSection } from './PhoneSection';

function resetData() {
  if (!window.confirm('Delete the app’s data, the calendar events and the notifications?')) return;
  localStorage.clear();
  window.location.reload();
}

/** Shows and controls what the stand-ins hold. */
export function Panel({ services }) {
  return (
    <aside aria-label="Simulated phone" className="dev-ui panel">
      <div className="row">
        <h2>Simulated phone</h2>
        <button className="text-button" onClick={resetData}>
          Reset data
        </button>
      </div>
      <PhoneSection services={services} />
      <NotificationSection notifications={services.notifications} />
      <CalendarSection calendar={services.calendar} />
    </aside>
  );
}
