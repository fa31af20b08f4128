import { groupBy, sortBy } from 'es-toolkit';
import { getWeekStartDate, isSameMonth } from '../../domain/dates';

function isSameCard(day, otherDay) {
  return (
    Boolean(otherDay) &&
    isSameMonth(day.date, otherDay.date) &&
    getWeekStartDate(day.date) === getWeekStartDate(otherDay.date)
  );
}

/**
 * Returns the rows of the day list: a heading for each block, then its days in one card a week. `isVisible(day)`
 * filters the days; a heading still gives the dates of its whole block.
 */
export function buildDayRows(days, isVisible) {
  const blocks = sortBy(Object.values(groupBy(days, (day) => `block ${day.block}`)), [
    (blockDays) => blockDays[0].date,
  ]);
  return blocks.flatMap((blockDays) => {
    const [{ block, date: startDate }] = blockDays;
    const visibleDays = blockDays.filter(isVisible);
    const dayRows = visibleDays.map((day, index) => ({
      key: day.id,
      day,
      isFirst: !isSameCard(day, visibleDays[index - 1]),
      isLast: !isSameCard(day, visibleDays[index + 1]),
      isNewMonth: !isSameMonth(day.date, visibleDays[index - 1]?.date ?? startDate),
    }));
    const heading = { key: `block ${block}`, block, startDate, endDate: blockDays.at(-1).date };
    return dayRows.length > 0 ? [heading, ...dayRows] : [];
  });
}
