import { sortBy, uniqBy } from 'es-toolkit';
import { getWeekStartDate, isSameMonth } from '../../domain/dates';
import { CHANGE_KINDS } from '../../text/changeText';
import { formatDayName } from '../../text/dayText';

function buildCells({ days, dayChanges, freedDates }, { formatLongDate }) {
  const kindByDayId = new Map(dayChanges.map(({ dayId, kind }) => [dayId, CHANGE_KINDS[kind]]));
  const cellByDate = new Map();

  function setDayCell(day, extraProps) {
    const kind = kindByDayId.get(day.id);
    cellByDate.set(day.date, {
      tone: kind === CHANGE_KINDS.moved ? 'accent' : (kind?.tone ?? 'subtle'),
      caption: day.dayNumber === null ? 'shoot' : `D${day.dayNumber}`,
      accessibilityLabel: `${formatLongDate(day.date)}: ${formatDayName(day)}, ${kind?.label ?? 'Unchanged'}`,
      isAffected: Boolean(kind),
      ...extraProps,
    });
  }

  // Where several days share a date, a later call here wins the cell.
  for (const date of freedDates) {
    const accessibilityLabel = `${formatLongDate(date)}: now free`;
    cellByDate.set(date, { caption: 'free', accessibilityLabel, isOutlined: true, isAffected: true });
  }
  dayChanges
    .filter(({ kind }) => kind === 'removed')
    .forEach(({ before }) => setDayCell(before, { isStruckThrough: true }));
  sortBy(days, [(day) => Number(Boolean(kindByDayId.get(day.id)))]).forEach((day) => setDayCell(day));
  return cellByDate;
}

/** Returns the `weeks` that hold a change, each labelled where the month changes, and the grid cell of each date. */
export function buildGrid(preview, formats) {
  const cellByDate = buildCells(preview, formats);
  const affectedDates = [...cellByDate.keys()].filter((date) => cellByDate.get(date).isAffected).sort();
  const firstDatesOfWeeks = uniqBy(affectedDates, getWeekStartDate);
  const weeks = firstDatesOfWeeks.map((date, index) => ({
    startDate: getWeekStartDate(date),
    label: index > 0 && isSameMonth(date, firstDatesOfWeeks[index - 1]) ? null : formats.formatMonth(date),
  }));
  return { weeks, cellByDate };
}
