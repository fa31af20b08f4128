import { takeRightWhile } from 'es-toolkit';

import { isOnlyCrewWords } from './crew/roles';
import { createSource } from './evidence';
import { findNeighbourTime, isBareLabel, isTimeLabel } from './timeLabels';
import { isWorkingDay } from './times';
import { endsClause, hasLabel, isDoubtful, isText, isTime } from './tokens';

/** Among a day's values for one field, the lowest rank wins. A reason makes the value low-confidence. */
const READINGS = {
  unitCall: { field: 'unitCall', rank: 0, reason: null },
  wrap: { field: 'wrap', rank: 0, reason: null },
  hours: { field: 'unitCall', rank: 1, reason: null },
  weakUnitCall: { field: 'unitCall', rank: 2, reason: null, isWeak: true },
  qualifiedCall: { field: 'unitCall', rank: 3, reason: 'weak_label' },
  qualifiedWrap: { field: 'wrap', rank: 3, reason: 'weak_label' },
  cameraWrap: { field: 'wrap', rank: 4, reason: 'camera_wrap' },
  unlabelledHours: { field: 'unitCall', rank: 5, reason: 'weak_label' },
};

const MAX_WORDS_BEFORE_VALUE = 3;

/** Between two labels of one time: " / ", " & " */
const LABEL_JOINER_BEFORE_PATTERN = /[/&+] ?$/;
const LABEL_JOINER_AFTER_PATTERN = /^ ?[/&+]/;

/**
 * Pairs each time label on a page with its time. Returns the unit calls and wraps as `values`, and in `labelledTimes`
 * every time token that has a label, meals and sunsets included. `tableTimes` are the tokens in crew and cast tables.
 */
export function findLabelledTimes(rows, tableTimes) {
  const values = [];
  const labelledTimes = new Set();
  for (const row of rows.filter((candidate) => candidate.hasLabel || candidate.hasTime)) {
    for (const cell of row.cells) {
      cell.tokens.forEach((token, index) => {
        const match = isTimeLabel(token)
          ? matchLabel(rows, cell, index, tableTimes)
          : isTime(token) && !labelledTimes.has(token) && matchHours(cell, token, tableTimes);
        if (match) {
          labelledTimes.add(match.token);
          values.push(...createValues(cell, match));
        }
      });
    }
  }
  return { values, labelledTimes };
}

/** Returns the values that `cell` states in a table column headed `label`. */
export function readColumnTimes(label, headingCell, cell) {
  const token = cell.tokens.find(isTime);
  return token ? createValues(headingCell, { reading: READINGS[label], cell, token }) : [];
}

function matchLabel(rows, cell, index, tableTimes) {
  const label = qualifyLabel(cell, index);
  if (!label) {
    return null;
  }
  const isFirstLabel = isBareLabel(cell) && cell.tokens.findIndex(isTimeLabel) === index;
  const labelsCell = isFirstLabel || (label !== 'otherTime' && isJoinedLabel(cell, index));
  const time = findInlineTime(cell, index) ?? (labelsCell ? findNeighbourTime(rows, cell, tableTimes) : null);
  // In a crew table, "Dawn Reed" is a name.
  const isName = label === 'otherTime' && tableTimes.has(time?.token);
  return time && !isName && (label !== 'hours' || time.token.value.rangeEnd)
    ? { reading: READINGS[label], ...time }
    : null;
}

/** "Load in / Crew call" is one label for one time. */
function isJoinedLabel(cell, index) {
  return (
    index > 0 && isBareLabel(cell) && LABEL_JOINER_BEFORE_PATTERN.test(cell.text.slice(0, cell.tokens[index].start))
  );
}

/** Words around a label change its meaning: "Grip call" is a department's, and "Maya wrap" is an actor's. */
function qualifyLabel(cell, index) {
  const { tokens } = cell;
  const { meaning, startsClause } = tokens[index];
  const previous = startsClause ? null : tokens[index - 1];
  const hasSubject = isText(previous) && !previous.meaning.isFiller && !previous.meaning.unit;
  const isComplete = endsClause(tokens, index) || tokens[index + 1].meaning.isFiller;
  switch (meaning.label) {
    case 'unitCall':
      return previous && (previous.meaning.departments || previous.meaning.isOtherCrew) ? null : 'unitCall';
    case 'weakUnitCall':
      if (hasSubject || followsJob(cell, index) || !(isComplete || meaning.isCallWord)) {
        return null;
      }
      return isComplete ? 'weakUnitCall' : 'qualifiedCall';
    case 'wrap':
      if (hasSubject && !isJoinedLabel(cell, index)) {
        return 'otherTime';
      }
      return isComplete && !hasSubject && !followsJob(cell, index) ? 'wrap' : 'qualifiedWrap';
    default:
      return meaning.label;
  }
}

/** In "Gaffer | Sam Reed | Call: 0700" the label is one person's. */
function followsJob(cell, index) {
  const namesJob = ({ tokens, left }) =>
    left < cell.left && isOnlyCrewWords(tokens) && tokens.some(({ meaning }) => meaning.departments);
  const hasOwnTime = isTime(cell.tokens[index + 1]);
  const ownTokens = takeRightWhile(cell.tokens.slice(0, index), (token) => !isTime(token));
  return (
    ownTokens.some(isOtherSubject) ||
    (index === 0 && hasOwnTime && cell.tokens[0].meaning.isCallWord && cell.row.cells.some(namesJob))
  );
}

/** "Unit call (on set): 0800", or "4:30 AM Crew call" in a timeline. */
function findInlineTime(cell, index) {
  const { tokens } = cell;
  const following = tokens.slice(index + 1, index + MAX_WORDS_BEFORE_VALUE + 2);
  const timeIndex = following.findIndex(isTime);
  const isTimeFirst = isTime(tokens[0]) && !isTime(tokens[tokens.length - 1]);
  // "Day 2 - 12P call"
  const isUnlabelledTimeBefore =
    timeIndex !== 0 && !tokens.slice(0, index).some((token) => isTimeLabel(token) || isOtherSubject(token));
  if (isTime(tokens[index - 1]) && (isTimeFirst || isUnlabelledTimeBefore)) {
    return { cell, token: tokens[index - 1] };
  }
  const isListed = tokens[index].startsClause || tokens[index - 1].text === 'and';
  if (isTimeFirst && isListed && tokens.filter(isTime).length === 1) {
    return { cell, token: tokens[0] };
  }
  const between = following.slice(0, timeIndex).filter((token) => !token.meaning.isFiller && token.type !== 'date');
  // "Wrap / Tail lights 9:00 PM" is one time with two labels.
  const isJoined = LABEL_JOINER_AFTER_PATTERN.test(cell.text.slice(tokens[index].end));
  if (timeIndex < 0 || between.some((token) => (isTimeLabel(token) && !isJoined) || isOtherSubject(token))) {
    return null;
  }
  const token = following[timeIndex];
  return between.length > 0 && token.value.isLoose && !token.value.rangeEnd ? null : { cell, token };
}

function isOtherSubject({ meaning }) {
  return meaning.departments || meaning.callStatus || meaning.isOutside || meaning.label === 'preCall';
}

/** A range as long as a working day states the day's hours, with or without a label. */
function matchHours(cell, token, tableTimes) {
  if (!isWorkingDay(token.value) || tableTimes.has(token)) {
    return null;
  }
  const rowTokens = cell.row.cells.flatMap(({ tokens }) => tokens);
  const isInHeading = hasLabel(rowTokens, 'hours', 'dayNumber', 'dayEnd') || cell.row.hasDate;
  const previous = rowTokens[rowTokens.indexOf(token) - 1];
  if (previous && (isOtherSubject(previous) || previous.meaning.isOtherCrew)) {
    return null;
  }
  if (isInHeading || (!previous && cell.row.cells.length === 1)) {
    return { reading: READINGS.hours, cell, token };
  }
  return cell.row.isScene ? null : { reading: READINGS.unlabelledHours, cell, token };
}

function createValues(labelCell, { reading, cell, token }) {
  if (!reading) {
    return [];
  }
  const { rangeEnd } = token.value;
  const reason = rangeEnd && reading === READINGS.wrap ? 'several_values' : reading.reason;
  const value = {
    ...reading,
    ...createSource([labelCell, cell]),
    reason: isDoubtful(cell, token) ? 'scan_uncertain' : reason,
    time: token.value,
    height: cell.height,
  };
  const statesWrap =
    reading.field === 'unitCall' && (reading === READINGS.hours ? rangeEnd : isWorkingDay(token.value));
  return statesWrap ? [value, { ...value, field: 'wrap', rank: Math.max(value.rank, 1), time: rangeEnd }] : [value];
}
