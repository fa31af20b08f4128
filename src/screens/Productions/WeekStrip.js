import { StyleSheet } from 'react-native';
import { WeekGrid } from '../../components/WeekGrid';
import { SPACING } from '../../constants/theme';
import { getWeekStartDate } from '../../domain/dates';
import { getDayTimes } from '../../domain/dayTimes';
import { useNarrowWindow } from '../../hooks/useCompactLayout';
import { useFormats } from '../../hooks/useFormats';
import { formatDayName } from '../../text/dayText';
import { listCallsOnDate } from './agenda';

/** The week of `nextDay`, with the user's call on each shoot day of any production. */
export function WeekStrip({ productions, nextDay, today, onOpenDay }) {
  const { formatCompactTime, formatLongDate, formatShortDate, formatTime } = useFormats();
  const isNarrow = useNarrowWindow();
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

  return <WeekGrid weeks={[{ startDate, label }]} getCell={getCell} style={isNarrow && styles.fullWidth} />;
}

const styles = StyleSheet.create({
  // Seven 44 pt touch targets fit a 320 pt window only without the screen's margins.
  fullWidth: {
    marginHorizontal: -SPACING.lg,
    paddingHorizontal: 6,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
});
