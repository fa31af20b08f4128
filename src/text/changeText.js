import { partition } from 'es-toolkit';
import { convertToMinutes, MINUTES_PER_DAY } from '../domain/dates';
import { FIELD_LABELS, formatFieldValue, TIME_FIELDS } from './dayText';
import { formatDuration, formatList } from './formats';

export const CHANGE_KINDS = {
  added: { label: 'Added', icon: 'plus', tone: 'success' },
  moved: { label: 'Moved', icon: 'arrow-right', tone: 'primary' },
  removed: { label: 'Removed', icon: 'minus', tone: 'error' },
  changed: { label: 'Changed', icon: 'pencil-outline', tone: 'warning' },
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

function describeSceneMove({ sceneNumber, fromDate, fromDayNumber, toDate, toDayNumber }, formats) {
  const formatDay = (date, dayNumber) => (dayNumber === null ? formats.formatDate(date) : `Day ${dayNumber}`);
  return `Scene ${sceneNumber} moved from ${formatDay(fromDate, fromDayNumber)} to ${formatDay(toDate, toDayNumber)}`;
}

/** One line for each moved scene, then one for all added (`fromDate` is null) and one for all dropped (`toDate` is). */
export function describeSceneChanges(sceneChanges, formats) {
  const [movedScenes, otherScenes] = partition(sceneChanges, (scene) => Boolean(scene.fromDate && scene.toDate));
  const [addedScenes, droppedScenes] = partition(otherScenes, (scene) => !scene.fromDate);
  const groupLines = Object.entries({ added: addedScenes, dropped: droppedScenes })
    .filter(([, scenes]) => scenes.length > 0)
    .map(
      ([verb, scenes]) =>
        `${scenes.length === 1 ? 'Scene' : 'Scenes'} ${formatList(scenes.map((scene) => scene.sceneNumber))} ${verb}`,
    );
  return [...movedScenes.map((scene) => describeSceneMove(scene, formats)), ...groupLines];
}
