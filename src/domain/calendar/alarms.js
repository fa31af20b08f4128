import { isEqual } from 'es-toolkit';

/** The alarm of a kit prep event that has no notification. `offsetMinutes` is negative before the start. */
const KIT_PREP_ALARM = { offsetMinutes: 0, method: 'alert' };

/** Returns `alarms` with ours added or removed and the user's kept. `hadAlarm` says whether ours is among them. */
export function mergeAlarms(alarms, { hadAlarm, hasAlarm }) {
  const otherAlarms = alarms.filter((alarm) => !isEqual(alarm, KIT_PREP_ALARM));
  if (hasAlarm) return [...otherAlarms, KIT_PREP_ALARM];
  return hadAlarm ? otherAlarms : alarms;
}
