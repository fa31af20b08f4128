import { CHANGE_KINDS, describeFieldChange, describeSceneChanges, formatValueChange } from '../../text/changeText';
import { formatDayName, TIME_FIELDS } from '../../text/dayText';

export const CHIP_BY_KIND = {
  ...CHANGE_KINDS,
  kept: { label: 'Kept', tone: 'neutral' },
  skipped: { label: 'Not added', tone: 'neutral' },
  duplicate: { label: 'Duplicate', tone: 'warning' },
};

const NOTE_BY_KIND = {
  removed: 'This date isn’t in the PDF',
  kept: 'This date isn’t in the PDF',
  duplicate: 'This PDF has that day number on another date',
};

function listFieldChanges({ before, after, fieldChanges }) {
  if (before) {
    return fieldChanges;
  }
  return [...TIME_FIELDS, 'unitBase']
    .filter((field) => after[field] && !(field === 'unitCall' && after.isMyCallFallback))
    .map((field) => ({ field, oldValue: null, newValue: after[field] }));
}

/**
 * Returns a day's change as one `sentence` for a screen reader, and as `lines` for `ValueChanges`. When the day
 * `hasFirstTimes`, which replace no others, `lines` leave them out.
 */
export function describeDayChange(dayChange, formats) {
  const { kind, before, after, sceneChanges } = dayChange;
  const day = after ?? before;
  const fieldChanges = listFieldChanges(dayChange);
  const isTimeChange = ({ field }) => TIME_FIELDS.includes(field);
  const hasFirstTimes = fieldChanges.some(isTimeChange) && !TIME_FIELDS.some((field) => before?.[field]);
  const notes = [
    ...describeSceneChanges(sceneChanges, formats),
    NOTE_BY_KIND[kind],
    !before && !day.myCall && 'No call yet',
  ];
  const createLines = (changes) => [
    ...changes.map((change) => describeFieldChange(change, formats)),
    ...notes.filter(Boolean).map((detail) => ({ detail })),
  ];
  const subject = `${formatDayName(day)} ${CHIP_BY_KIND[kind].label.toLowerCase()}, ${formats.formatLongDate(day.date)}`;
  return {
    sentence: [subject, ...createLines(fieldChanges).map(formatValueChange)].join('; '),
    lines: createLines(fieldChanges.filter((change) => !(hasFirstTimes && isTimeChange(change)))),
    hasFirstTimes,
  };
}
