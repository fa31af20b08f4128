import { WeekGrid } from '../../components/WeekGrid';
import { getWeekStartDate } from '../../domain/dates';
import { getDayTimes } from '../../domain/dayTimes';
import { useFormats } from '../../hooks/useFormats';
import { formatDayName } from '../../text/dayText';
import { listCallsOnDate } from './agenda';

/** The week of `nextDay`, with the user's call on each shoot day of any production. */
export function WeekStrip({ productions, nextDay, today, onOpenDay }) {
  const { formatCompactTime, formatLongDate, formatShortDate, formatTime } = useFormats();
  const startDate = getWeekStartDate(nextDay.date);
  const label = startDate === getWeekStartDate(today) ? null : `Week of ${formatShortDate(startDate)}`;

  function describeCall({ production, day }) {
    const startTime = getDayTimes(day)?.startTime;
    return `${production.name}, ${formatDayName(day)}, ${startTime ? `call ${formatTime(startTime)}` : 'no call yet'}`;
  }

  function getCell(date) {
    const calls = listCallsOnDate(productions, date);
    if (calls.length === 0) {
      return null;
    }
    const { production, day } = calls.find((call) => call.day === nextDay) ?? calls[0];
    const startTime = getDayTimes(day)?.startTime;
    return {
      tone: day === nextDay ? 'accent' : 'primary',
      caption: startTime ? formatCompactTime(startTime) : 'TBC',
      accessibilityLabel: `${formatLongDate(date)}: ${calls.map(describeCall).join('; ')}`,
      onPress: () => onOpenDay(production.id, day.id),
    };
  }

  return <WeekGrid weeks={[{ startDate, label }]} getCell={getCell} />;
}
