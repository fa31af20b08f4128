import { groupBy, partition, sortBy } from 'es-toolkit';
import { CHANGE_KINDS, describeFieldChange, describeSceneChanges, formatValueChange } from '../../text/changeText';
import { formatDayName } from '../../text/dayText';

const EVENT_REPAIR_TEXTS = {
  recreated: 'Its event was missing, and is back',
  repaired: 'Its event had changed, and is corrected',
  duplicate_removed: 'A duplicate of its event is removed',
};

/** Groups the `changes` of a change log entry by day. Days that were added, moved or removed come first. */
export function groupChangesByDay(changes) {
  const groups = Object.values(groupBy(changes, (change) => change.dayId));
  return sortBy(groups, [(dayChanges) => Number(dayChanges.every((change) => change.kind === 'field'))]);
}

/** Returns { icon, tone, title, dateText, lines } for one day's changes. `lines` are props of `ValueChange`. */
export function describeLoggedDay(dayChanges, formats) {
  const [[dayLevelChange], fieldChanges] = partition(dayChanges, (change) => change.kind !== 'field');
  const dayName = formatDayName(dayChanges[0]);
  const dateText = formats.formatDate(dayChanges[0].date);
  if (dayChanges[0].field === 'event') {
    const lines = dayChanges.map((change) => ({ detail: EVENT_REPAIR_TEXTS[change.newValue] }));
    return { icon: 'sync', tone: 'success', title: `${dayName} repaired`, dateText, lines };
  }

  const kind = dayLevelChange?.kind ?? 'changed';
  const [sceneChanges, valueChanges] = partition(fieldChanges, (change) => change.field === 'scenes');
  const dateChanges = kind === 'moved' ? [{ ...dayLevelChange, field: 'date' }] : [];
  const sceneMoves = sceneChanges.map((change) => ({ ...change, fromDate: change.oldValue, toDate: change.newValue }));
  return {
    ...CHANGE_KINDS[kind],
    title: `${dayName} ${kind}`,
    dateText: kind === 'moved' ? null : dateText,
    lines: [
      ...[...dateChanges, ...valueChanges].map((change) => describeFieldChange(change, formats)),
      ...describeSceneChanges(sceneMoves, formats).map((detail) => ({ detail })),
    ],
  };
}

/** The result of `describeLoggedDay` as one sentence: "Day 8 moved: from Wed 10 Mar to Sat 13 Mar". */
export function formatLoggedDay({ title, dateText, lines }) {
  return `${title}: ${[dateText, ...lines.map(formatValueChange)].filter(Boolean).join('; ')}`;
}
