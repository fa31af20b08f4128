import { addDaysToIsoDate, convertToMinutes, formatMinutes, MINUTES_PER_DAY, MINUTES_PER_HOUR } from './dates';

const ESTIMATED_DAY_MINUTES = 11 * MINUTES_PER_HOUR;

/** Returns the end in minutes after midnight of the start date. A wrap at or before the start is on the next day. */
function getEndMinutes(startMinutes, wrap) {
  if (!wrap) return startMinutes + ESTIMATED_DAY_MINUTES;
  const wrapMinutes = convertToMinutes(wrap);
  return wrapMinutes > startMinutes ? wrapMinutes : wrapMinutes + MINUTES_PER_DAY;
}

/** Returns the user's working hours on a shoot day in wall-clock time, or null when the day has no call. */
export function getDayTimes({ date, myCall, unitCall, wrap }) {
  const startTime = myCall ?? unitCall;
  if (!startTime) return null;

  const startMinutes = convertToMinutes(startTime);
  const endMinutes = getEndMinutes(startMinutes, wrap);
  const isOvernight = endMinutes >= MINUTES_PER_DAY;
  return {
    startTime,
    endTime: formatMinutes(endMinutes),
    endDate: isOvernight ? addDaysToIsoDate(date, 1) : date,
    isOvernight,
    isEndEstimated: !wrap,
    durationMinutes: endMinutes - startMinutes,
  };
}
