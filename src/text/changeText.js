import { partition } from 'es-toolkit';
import { convertToMinutes, MINUTES_PER_DAY } from '../domain/dates';
import { FIELD_LABELS, formatDayName, formatFieldValue, TIME_FIELDS } from './dayText';
import { formatDuration, formatList, joinDetails } from './formats';

export const CHANGE_KINDS = {
  added: { label: 'Added', icon: 'plus', tone: 'success' },
  moved: { label: 'Moved', icon: 'arrow-right', tone: 'primary' },
  removed: { label: 'Removed', icon: 'minus', tone: 'error' },
  changed: { label: 'Changed', icon: 'pencil-outline', tone: 'warning' },
};

const EVENT_REPAIR_TEXTS = {
  recreated: 'put back in the calendar',
  repaired: 'corrected in the calendar',
  duplicate_removed: 'duplicate event removed',
};

/** "1 h earlier". Takes the shorter way round the clock, so 23:00 to 01:00 is "2 h later". */
function formatWrapDifference(oldTime, newTime) {
  const minutesLater = (convertToMinutes(newTime) - convertToMinutes(oldTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return minutesLater <= MINUTES_PER_DAY / 2
    ? `${formatDuration(minutesLater)} later`
    : `${formatDuration(MINUTES_PER_DAY - minutesLater)} earlier`;
}

/** "1 h earlier". A call is always on its own date, so 06:00 to 20:00 is "14 h later". */
export function formatCallDifference(oldTime, newTime) {
  const minutesLater = convertToMinutes(newTime) - convertToMinutes(oldTime);
  return `${formatDuration(Math.abs(minutesLater))} ${minutesLater > 0 ? 'later' : 'earlier'}`;
}

/** Returns { label, oldText, newText, detail } for one field; a text is null where there was or is no value. */
export function describeFieldChange({ field, oldValue, newValue }, formats) {
  const formatValue = (value) => (value === null ? null : formatFieldValue(field, value, formats));
  const formatDifference = field === 'wrap' ? formatWrapDifference : formatCallDifference;
  const hasDifference = TIME_FIELDS.includes(field) && oldValue !== null && newValue !== null;
  return {
    label: field === 'date' ? null : FIELD_LABELS[field],
    oldText: formatValue(oldValue),
    newText: formatValue(newValue),
    detail: hasDifference ? formatDifference(oldValue, newValue) : null,
  };
}

/** The result of `describeFieldChange` as plain words: "Wrap from 18:30 to 17:30, 1 h earlier". */
export function formatValueChange({ label, oldText, newText, detail }) {
  const values = oldText ? `from ${oldText} to ${newText ?? 'none'}` : newText;
  return [[label, values].filter(Boolean).join(' '), detail].filter(Boolean).join(', ');
}

/** `fromDate` is null for an added scene, and `toDate` for a dropped one. */
function describeSceneChange({ sceneNumber, fromDate, fromDayNumber, toDate, toDayNumber }, formats) {
  const formatDay = (date, dayNumber) => (dayNumber === null ? formats.formatDate(date) : `Day ${dayNumber}`);
  if (!fromDate) {
    return `Scene ${sceneNumber} added to ${formatDay(toDate, toDayNumber)}`;
  }
  if (!toDate) {
    return `Scene ${sceneNumber} dropped from ${formatDay(fromDate, fromDayNumber)}`;
  }
  return `Scene ${sceneNumber} moved from ${formatDay(fromDate, fromDayNumber)} to ${formatDay(toDate, toDayNumber)}`;
}

/** One line for each moved scene of a day, then one for all that it gains and one for all that it drops. */
export function describeSceneChanges(sceneChanges, formats) {
  const [movedScenes, otherScenes] = partition(sceneChanges, (scene) => Boolean(scene.fromDate && scene.toDate));
  const [addedScenes, droppedScenes] = partition(otherScenes, (scene) => !scene.fromDate);
  const groupLines = Object.entries({ added: addedScenes, dropped: droppedScenes })
    .filter(([, scenes]) => scenes.length > 0)
    .map(
      ([verb, scenes]) =>
        `${scenes.length === 1 ? 'Scene' : 'Scenes'} ${formatList(scenes.map((scene) => scene.sceneNumber))} ${verb}`,
    );
  return [...movedScenes.map((scene) => describeSceneChange(scene, formats)), ...groupLines];
}

/** Returns { icon, tone, title, oldText, newText, detail } for one Change of a change log entry. */
export function describeLoggedChange(change, formats) {
  const dayName = formatDayName(change);
  const dateText = formats.formatDate(change.date);
  if (change.kind === 'moved') {
    const { oldText, newText } = describeFieldChange({ ...change, field: 'date' }, formats);
    return { ...CHANGE_KINDS.moved, title: `${dayName} moved`, oldText, newText };
  }
  if (change.kind !== 'field') {
    return { ...CHANGE_KINDS[change.kind], title: `${dayName} ${change.kind}`, detail: dateText };
  }
  if (change.field === 'scenes') {
    const title = describeSceneChange({ ...change, fromDate: change.oldValue, toDate: change.newValue }, formats);
    return { icon: 'movie-open-outline', tone: 'primary', title, detail: dateText };
  }
  if (change.field === 'event') {
    return {
      icon: 'sync',
      tone: 'success',
      title: `${dayName} ${EVENT_REPAIR_TEXTS[change.newValue]}`,
      detail: dateText,
    };
  }
  const { oldText, newText, detail } = describeFieldChange(change, formats);
  const fieldName =
    { myCall: 'call', dayNumber: 'renumbered' }[change.field] ?? FIELD_LABELS[change.field].toLowerCase();
  return {
    ...CHANGE_KINDS.changed,
    title: `${dayName} ${fieldName}`,
    oldText,
    newText,
    detail: joinDetails(detail, dateText),
  };
}

/** A logged change as one sentence, for sharing and for screen readers: "Day 8 moved: from Wed 10 Mar to Sat 13 Mar". */
export function formatLoggedChange(change, formats) {
  const { title, oldText, newText, detail } = describeLoggedChange(change, formats);
  return `${title}: ${formatValueChange({ oldText, newText, detail })}`;
}
