import { minBy, takeRightWhile } from 'es-toolkit';

import { isOnlyCrewWords } from './crew/roles';
import { createSource } from './evidence';
import {
  findCellAbove,
  findCellBelow,
  findLeftCell,
  findRightCell,
  getHorizontalGap,
  getVerticalDistance,
} from './neighbours';
import { isWorkingDay } from './times';
import { countUnknownWords, endsClause, hasLabel, isDoubtful, isText, isTime } from './tokens';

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
const TIME_LABELS = new Set(['unitCall', 'weakUnitCall', 'hours', 'wrap', 'cameraWrap', 'otherTime']);

const MAX_WORDS_BEFORE_VALUE = 3;
const MAX_UNKNOWN_WORDS_IN_LABEL = 2;
/** In ems: a time this near to its label is the label's even when another label stands above it. */
const MAX_ADJACENT_GAP = 12;
/** A line's spacing is much smaller than the gap between columns, so a vertical em counts as several horizontal ones. */
const VERTICAL_DISTANCE_WEIGHT = 4;

/** Between two labels of one time: " / ", " & " */
const JOINED_LABEL_PATTERN = /^ ?[/&+]/;

/**
 * Pairs each time label on a page with its time. Returns the unit calls and wraps as `values`, and in `labelledTimes`
 * every time token that has a label, meals and sunsets included. `tableTimes` are the tokens in crew and cast tables.
 */
export function findLabelledTimes(rows, tableTimes) {
  const values = [];
  const labelledTimes = new Set();
  for (const row of rows) {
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
  const values = token ? createValues(headingCell, { reading: READINGS[label], cell, token }) : [];
  return values.map((value) => ({ ...value, ...createSource([cell]), text: value.text }));
}

function isTimeLabel(token) {
  return TIME_LABELS.has(token.meaning.label);
}

function matchLabel(rows, cell, index, tableTimes) {
  const label = qualifyLabel(cell, index);
  const value = label && (findInlineValue(cell, index) ?? findNeighbourValue(rows, cell, index, tableTimes));
  // In a crew table, "Dawn Reed" is a name.
  if (
    !value ||
    (label === 'otherTime' && tableTimes.has(value.token)) ||
    (label === 'hours' && !value.token.value.rangeEnd)
  ) {
    return null;
  }
  return { reading: READINGS[label], ...value };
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
      if (hasSubject) {
        return 'otherTime';
      }
      return isComplete && !followsJob(cell, index) ? 'wrap' : 'qualifiedWrap';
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
function findInlineValue(cell, index) {
  const { tokens } = cell;
  const following = tokens.slice(index + 1, index + MAX_WORDS_BEFORE_VALUE + 2);
  const timeIndex = following.findIndex(isTime);
  const isTimeFirst = isTime(tokens[0]) && !isTime(tokens[tokens.length - 1]);
  if (isTime(tokens[index - 1]) && (isTimeFirst || (index === 1 && timeIndex !== 0))) {
    return { cell, token: tokens[index - 1] };
  }
  const isListed = tokens[index].startsClause || tokens[index - 1].text === 'and';
  if (isTimeFirst && isListed && tokens.filter(isTime).length === 1) {
    return { cell, token: tokens[0] };
  }
  const between = following.slice(0, timeIndex).filter((token) => !token.meaning.isFiller && token.type !== 'date');
  // "Wrap / Tail lights 9:00 PM" is one time with two labels.
  const isJoined = JOINED_LABEL_PATTERN.test(cell.text.slice(tokens[index].end));
  if (timeIndex < 0 || between.some((token) => (isTimeLabel(token) && !isJoined) || isOtherSubject(token))) {
    return null;
  }
  const token = following[timeIndex];
  return between.length > 0 && token.value.isLoose && !token.value.rangeEnd ? null : { cell, token };
}

function isOtherSubject({ meaning }) {
  return meaning.departments || meaning.callStatus || meaning.isOutside || meaning.label === 'preCall';
}

/** Takes the nearest time right of, below or left of the label that no other label has a better claim to. */
function findNeighbourValue(rows, cell, index, tableTimes) {
  if (!isBareLabel(cell) || cell.tokens.slice(0, index).some(isTimeLabel)) {
    return null;
  }
  const right = readValue(findRightCell(rows, cell));
  const below = readValue(findCellBelow(rows, cell));
  const left = cell.text.endsWith(':') ? null : readValue(findLeftCell(rows, cell));
  const candidates = [
    right && { ...right, distance: getHorizontalGap(cell, right.cell), rival: findCellAbove(rows, right.cell) },
    below &&
      !tableTimes.has(below.token) && {
        ...below,
        distance: VERTICAL_DISTANCE_WEIGHT * getVerticalDistance(cell, below.cell),
        rival: findLeftCell(rows, below.cell),
      },
    left &&
      left.cell.tokens.length === 1 &&
      !tableTimes.has(left.token) &&
      !isLabelledFromLeftOrAbove(rows, left.cell, cell) && {
        ...findTimelineStart(rows, left, tableTimes),
        distance: right?.token.value.isMeridiemMissing ? 0 : Number.MAX_VALUE,
      },
  ].filter(Boolean);
  const unclaimed = candidates.filter(({ rival }) => !isBareLabel(rival));
  const isAlone =
    candidates.length === 1 &&
    (right ? candidates[0].distance <= MAX_ADJACENT_GAP : hasOtherValue(rows, candidates[0].rival));
  return minBy(isAlone ? candidates : unclaimed, ({ distance }) => distance) ?? null;
}

function hasOtherValue(rows, labelCell) {
  return Boolean(labelCell && readValue(findCellBelow(rows, labelCell)));
}

function isLabelledFromLeftOrAbove(rows, valueCell, labelCell) {
  const left = findLeftCell(rows, valueCell);
  const isLeftNearer = left && getHorizontalGap(left, valueCell) < 2 * getHorizontalGap(valueCell, labelCell);
  const isLeftLabel = isBareLabel(left) && (isLeftNearer || left.text.endsWith(':'));
  return isLeftLabel || isBareLabel(findCellAbove(rows, valueCell));
}

/** A timeline can have a column for each item's start and another for its end. */
function findTimelineStart(rows, value, tableTimes) {
  const start = readValue(findLeftCell(rows, value.cell));
  return start?.cell.tokens.length === 1 && !tableTimes.has(start.token) ? start : value;
}

/** True for a cell that is a time label without a time of its own. */
function isBareLabel(cell) {
  return (
    Boolean(cell) &&
    cell.tokens.some(isTimeLabel) &&
    !cell.tokens.some((token) => isTime(token) || token.meaning.callStatus || token.meaning.isReference) &&
    countUnknownWords(cell.tokens) <= MAX_UNKNOWN_WORDS_IN_LABEL
  );
}

/** Returns the time that `cell` starts with. "1015 Mill Road" is an address. */
function readValue(cell) {
  const index = cell ? cell.tokens.findIndex((token) => token.type !== 'date' && !token.meaning.isFiller) : -1;
  const token = cell?.tokens[index];
  const isAddress = isTime(token) && token.value.isLoose && cell.tokens[index + 1]?.type === 'word';
  return isTime(token) && (!isAddress || token.value.rangeEnd) ? { cell, token } : null;
}

/** A range as long as a working day states the day's hours, with or without a label. */
function matchHours(cell, token, tableTimes) {
  if (!isWorkingDay(token.value) || tableTimes.has(token)) {
    return null;
  }
  const rowTokens = cell.row.cells.flatMap(({ tokens }) => tokens);
  const isInHeading =
    hasLabel(rowTokens, 'hours', 'dayNumber', 'dayEnd') || rowTokens.some(({ type }) => type === 'date');
  const previous = rowTokens[rowTokens.indexOf(token) - 1];
  if (previous && (isOtherSubject(previous) || previous.meaning.isOtherCrew)) {
    return null;
  }
  if (isInHeading || (!previous && cell.row.cells.length === 1)) {
    return { reading: READINGS.hours, cell, token };
  }
  return rowTokens.some(({ meaning }) => meaning.isSceneSetting)
    ? null
    : { reading: READINGS.unlabelledHours, cell, token };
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
