import { useServices } from '../hooks/useApp';
import { usePermission } from '../hooks/usePermission';
import { Notice } from './Notice';

/** Says that calendar access is off, and offers to turn it on. */
export function CalendarAccessNotice() {
  const { device } = useServices();
  const { allowAction } = usePermission('calendar');
  const accessName = device.platform === 'ios' ? 'Full Access' : 'access';
  return (
    <Notice
      icon="calendar-lock-outline"
      title="Calendar access is off"
      message={`You can still import schedules. Your days sync once you allow ${accessName} to your calendars.`}
      actions={[allowAction]}
    />
  );
}
