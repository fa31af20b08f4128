import { findSharedWrap } from './crew/wraps';
import { createSource } from './evidence';
import { isJoinedLabel, isOtherSubject, qualifyLabel } from './labelSubjects';
import { findCellAbove, findCellBelow } from './neighbours';
import { findNeighbourTime, findTimelineTime, isBareLabel, isTimeLabel } from './timeLabels';
import { isRoundTime, isWorkingDay } from './times';
import { hasLabel, isText, isTime, isUncertain } from './tokens';

/** Among a day's values for one field, the lowest rank wins. A reason makes the value low-confidence. */
const READINGS = {
  unitCall: { field: 'unitCall', rank: 0, reason: null },
  wrap: { field: 'wrap', rank: 0, reason: null },
  hours: { field: 'unitCall', rank: 1, reason: null },
  weakUnitCall: { field: 'unitCall', rank: 2, reason: null, isWeak: true },
  groupCall: { field: 'unitCall', rank: 2, reason: null },
  bannerHours: { field: 'unitCall', rank: 3, reason: null, isUnlabelled: true },
  qualifiedCall: { field: 'unitCall', rank: 4, reason: 'weak_label' },
  qualifiedWrap: { field: 'wrap', rank: 4, reason: 'weak_label' },
  cameraWrap: { field: 'wrap', rank: 4, reason: 'camera_wrap' },
  unlabelledHours: { field: 'unitCall', rank: 5, reason: 'weak_label', isUnlabelled: true },
};

const MAX_WORDS_BEFORE_VALUE = 3;
const MAX_BOX_LINE_COUNT = 4;

/** Between two labels of one time: " / ", " & " */
const LABEL_JOINER_AFTER_PATTERN = /^ ?[/&+]/;

/**
 * Pairs each time label on a page with its time. Returns the unit calls and wraps as `values`, and in `labelledTimes`
 * every time token that has a label, meals and sunsets included. The times of `tableCalls` and `cards` are people's.
 */
export function findLabelledTimes(rows, tableCalls, cards) {
  const cardCalls = cards.filter(({ isContactCard }) => isContactCard).map(({ call }) => call);
  const cardCells = new Set(cardCalls.map(({ cell }) => cell));
  const tableTimes = new Set([...tableCalls, ...cardCalls].map(({ token }) => token));
  const values = [];
  const labelledTimes = new Set();
  for (const row of rows.filter((candidate) => candidate.hasLabel || candidate.hasTime)) {
    for (const cell of row.cells.filter((candidate) => !cardCells.has(candidate))) {
      cell.tokens.forEach((token, index) => {
        const match = isTime(token)
          ? !labelledTimes.has(token) && matchHours(cell, token, tableTimes)
          : token.type === 'term' && matchLabel(rows, cell, index, tableTimes);
        if (match) {
          labelledTimes.add(match.token);
          values.push(...(isOpeningHours(rows, cell, match) ? [] : createValues(cell, match)));
        }
      });
    }
  }
  return { values: [...values, ...readSharedWrap(tableCalls)], labelledTimes };
}

function readSharedWrap(tableCalls) {
  const wrap = findSharedWrap(tableCalls);
  return wrap
    ? [{ ...READINGS.qualifiedWrap, ...createSource([wrap.cell]), time: wrap.time, height: wrap.cell.height }]
    : [];
}

/** A range in the hospital's or the office's box is when it is open. */
function isOpeningHours(rows, labelCell, { token }) {
  const isPlainRange =
    token.value.rangeEnd &&
    !labelCell.row.hasDate &&
    labelCell.tokens.filter(isText).every(({ text, type }) => text === 'hours' || type === 'word');
  let cell = isPlainRange && labelCell;
  for (let count = 0; cell && count < MAX_BOX_LINE_COUNT; count += 1) {
    cell = findCellAbove(rows, cell);
    if (cell?.tokens[0]?.meaning.label === 'excludedPlace' && !cell.row.isScene) {
      return true;
    }
  }
  return false;
}

/** Returns the values that `cell` states in a table column headed `label`. */
export function readColumnTimes(label, headingCell, cell) {
  const token = cell.tokens.find(isTime);
  return token ? createValues(headingCell, { reading: READINGS[label], cell, token }) : [];
}

function matchLabel(rows, cell, index, tableTimes) {
  if (!isTimeLabel(cell.tokens[index])) {
    return index === 0 && matchVagueLabel(rows, cell, tableTimes);
  }
  const label = qualifyLabel(rows, cell, index);
  const time = label && (findInlineTime(cell, index) ?? findOuterTime(rows, cell, index, tableTimes));
  // In a crew table, "Dawn Reed" is a name.
  const isName = label === 'otherTime' && tableTimes.has(time?.token);
  return time && !isName && (label !== 'hours' || time.token.value.rangeEnd)
    ? { reading: READINGS[label], ...time }
    : null;
}

/** Returns the time in another cell. In a timeline, a call or a wrap can start a longer description. */
function findOuterTime(rows, cell, index, tableTimes) {
  const { label } = cell.tokens[index].meaning;
  const isJoined = label !== 'otherTime' && isJoinedLabel(cell, index);
  if (isBareLabel(cell)) {
    return isJoined || cell.tokens.findIndex(isTimeLabel) === index ? findNeighbourTime(rows, cell, tableTimes) : null;
  }
  const isEvent =
    ['unitCall', 'wrap', 'cameraWrap'].includes(label) && (index === 0 || isJoined) && !cell.tokens.some(isTime);
  return isEvent ? findTimelineTime(rows, cell, tableTimes) : null;
}

/** "Crew: 7:00" and "Arrival: 7:00" may be the unit call. */
function matchVagueLabel(rows, cell, tableTimes) {
  const [label, next] = cell.tokens;
  if (!label.meaning.isVagueCallLabel) {
    return null;
  }
  const time = next ? isTime(next) && { cell, token: next } : findNeighbourTime(rows, cell, tableTimes);
  const isColumnHeading = time && time.cell.row !== cell.row && isTime(findCellBelow(rows, time.cell)?.tokens[0]);
  return time && !isColumnHeading && !tableTimes.has(time.token) ? { reading: READINGS.qualifiedCall, ...time } : null;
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
  const previous = tokens[index - (tokens[index - 1]?.meaning.isFiller ? 2 : 1)];
  if (isTime(previous) && (isTimeFirst || isUnlabelledTimeBefore)) {
    return { cell, token: previous };
  }
  const isListed = tokens[index].startsClause || isJoinedLabel(cell, index);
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
  return between.length > 0 && token.value.isAmbiguous && !token.value.rangeEnd ? null : { cell, token };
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
    return { reading: hasLabel(rowTokens, 'hours') ? READINGS.hours : READINGS.bannerHours, cell, token };
  }
  return cell.row.isScene ? null : { reading: READINGS.unlabelledHours, cell, token };
}

function createValues(labelCell, { reading, cell, token }) {
  // An ambiguous time that is not round, such as "2026", is a number.
  if (!reading || (token.value.isAmbiguous && !isRoundTime(token.value))) {
    return [];
  }
  const { rangeEnd } = token.value;
  const reason = rangeEnd && reading === READINGS.wrap ? 'several_values' : reading.reason;
  const value = {
    ...reading,
    ...createSource([labelCell, cell]),
    reason: isUncertain(cell, token) ? 'scan_uncertain' : reason,
    time: token.value,
    height: cell.height,
  };
  const statesWrap =
    reading.field === 'unitCall' && (reading === READINGS.hours ? rangeEnd : isWorkingDay(token.value));
  const unlabelledStart = reading.isUnlabelled ? token.value.minutes : undefined;
  const wrap = { ...value, field: 'wrap', rank: Math.max(value.rank, 1), time: rangeEnd, unlabelledStart };
  return statesWrap ? [value, wrap] : [value];
}
