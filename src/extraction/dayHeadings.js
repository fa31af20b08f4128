import { takeRightWhile } from 'es-toolkit';

import { MONTHS_PER_YEAR } from './dates';
import { findDayNumber, NUMBER_STRENGTH } from './dayNumbers';
import { createSource } from './evidence';
import { findCellAbove, findCellBelow, findLeftCell, getHorizontalGap, getVerticalDistance } from './neighbours';
import { isRoundTime } from './times';
import { countUnknownWords, endsClause, hasLabel, isSentence, isText, isTime, isUncertain } from './tokens';

/** In ems. */
const MAX_LINE_SPACING = 2;
const MAX_LABEL_GAP = 15;
/** In words. */
const MAX_DATE_LABEL_DISTANCE = 3;
const DATE_LABELS = new Set(['date', 'issueDate', 'otherDate', 'schedule', 'revision']);

/** A cast number and a name: "4. April", "12 May Chen" */
const CAST_NAME_PATTERN = /^\d+(?:\. (?:april|may|june|august)|\.? (?:april|may|june|august) [a-z]+)$/i;
/** "Gear return: ", "Job # ", but not "Video shoot: " */
const LABEL_END_PATTERN = /^(?!.*shoot).*[:#] ?$/i;
/** "2027" */
const YEAR_CELL_PATTERN = /^20[1-9]\d$/;

/**
 * Returns a heading for each date in a row, or for the row's day number when it has no date. Later stages decide which
 * headings are shoot days. `date` is a printed date (see findDates) and `dateLabel` the label before it.
 */
export function findDayHeadings(rows) {
  return rows.filter((row) => row.hasDate || row.hasLabel).flatMap((row) => readRowHeadings(rows, row));
}

function readRowHeadings(rows, row) {
  const number = findDayNumber(rows, row);

  const dates = readRowDates(rows, row).filter(
    ({ date, dateLabel, isPadded, isCastName }) =>
      !(isFragment(date) || isCastName) ||
      dateLabel === 'date' ||
      (number && isPadded) ||
      (!number && isTitleRow(row) && Math.max(date.day, date.month) > MONTHS_PER_YEAR),
  );
  const isStoryDay = row.isScene && number?.strength < NUMBER_STRENGTH.explicit;
  if (dates.length === 0 && (!number || isStoryDay)) {
    return [];
  }
  const tokens = row.cells.flatMap((cell) => cell.tokens);
  const heading = {
    ...createSource(row.cells),
    ...readNonShootLabel(tokens),
    dayNumber: number?.value ?? null,
    numberStrength: number?.strength ?? NUMBER_STRENGTH.mentioned,
    isNumberUncertain: number?.isUncertain ?? false,
    isClosing: tokens.some(({ meaning, startsClause }) => meaning.label === 'dayEnd' && startsClause),
    isInScene: row.isScene,
    isAdvance: hasLabel(tokens, 'advance', 'weakAdvance'),
    dateCount: dates.length,
  };
  if (dates.length === 0) {
    return [{ ...heading, date: null, isLeading: number.cell === row.cells[0], ...describeCell(number.cell) }];
  }
  return dates.map((date) => ({ ...heading, ...date }));
}

function readRowDates(rows, row) {
  const isDate = ({ type, value }) => type === 'date' && !(row.isScene && isFragment(value));
  return (row.hasDate ? row.cells : []).flatMap((cell) =>
    cell.tokens.flatMap((token, index) => (isDate(token) ? readDate(rows, cell, index) : [])),
  );
}

/** "4/8" and "5/20" are dates only with a weekday, a date label, a day number or a call sheet's title. */
function isFragment({ isNumeric, year, weekday }) {
  return isNumeric && year === null && weekday === null;
}

function isTitleRow({ cells }) {
  return cells.some(({ tokens }) => hasLabel(tokens, 'callSheet'));
}

function describeCell({ left, right, middle, height }) {
  return { left, right, middle, height };
}

/** "Day off" and "Travel day" are clauses of their own. "Holiday Inn" and "Drop off" only mention such a word. */
function readNonShootLabel(tokens) {
  const index = tokens.findIndex(({ meaning }) => meaning.label === 'nonShootDay');
  const isWholeClause =
    index >= 0 && tokens[index].startsClause && (endsClause(tokens, index) || !isText(tokens[index + 1]));
  return { mentionsNonShoot: index >= 0, isNonShoot: isWholeClause && !tokens[index].meaning.isWorkable };
}

function readDate(rows, cell, index) {
  const token = cell.tokens[index];
  const before = cell.tokens.slice(0, index);
  const { cells } = cell.row;
  const rowTokensBefore = [...cells.slice(0, cells.indexOf(cell)).flatMap(({ tokens }) => tokens), ...before];
  const next = cell.tokens.slice(index + 1).find(({ meaning }) => !meaning.isFiller);
  return {
    ...describeCell(cell),
    text: cell.text,
    date: completeDate(rows, cell, token.value),
    dateLabel: isTime(next) && !isRoundTime(next.value) ? 'issueDate' : findDateLabel(rows, cell, before, token.value),
    isPadded: token.end - token.start >= 'dd/mm'.length,
    isLeading: countUnknownWords(rowTokensBefore) === 0 && !hasLabel(rowTokensBefore, 'otherTime', 'notes'),
    isInSentence: isSentence(before),
    isCastName: CAST_NAME_PATTERN.test(cell.text) && cell.tokens.slice(1).every(({ type }) => type === 'word'),
    hasOtherLabel:
      LABEL_END_PATTERN.test(cell.text.slice(0, token.start)) &&
      !hasLabel(before, 'callSheet', 'dayNumber', 'date', 'unitCall', 'weakUnitCall'),
    hasClockTime: isTime(next) && !next.value.rangeEnd,
    isDateUncertain: isUncertain(cell, token),
  };
}

/** The weekday or the year can be in a cell of its own, beside the date or on the next line. */
function completeDate(rows, cell, date) {
  if (date.weekday !== null && date.year !== null) {
    return date;
  }
  const stacked = [findCellAbove(rows, cell), findCellBelow(rows, cell)].filter(
    (other) => other && getVerticalDistance(cell, other) <= MAX_LINE_SPACING,
  );
  const neighbours = [...cell.row.cells, ...stacked].filter(({ tokens }) => tokens.length === 1);
  const weekdayCell = neighbours.find(({ tokens }) => tokens[0].meaning.weekday !== undefined);
  const yearCell = stacked.find(({ text }) => YEAR_CELL_PATTERN.test(text));
  return {
    ...date,
    weekday: date.weekday ?? weekdayCell?.tokens[0].meaning.weekday ?? null,
    year: date.year ?? (yearCell ? Number(yearCell.text) : null),
  };
}

/** "Script: Blue revision 12/05/27" is the script's date, so `otherDate` outranks a nearer label. */
function findDateLabel(rows, cell, tokensBefore, date) {
  if (hasLabel(tokensBefore, 'dayNumber', 'dayEnd')) {
    return null;
  }
  // In "CALL SHEET | REVISED | Monday 7 June", the date is still the sheet's own.
  const isTitleDate = date.weekday !== null && isTitleRow(cell.row);
  const labelCell =
    !isTitleDate && tokensBefore.every(({ meaning }) => meaning.colour) && findDateLabelCell(rows, cell);
  // In "Revised call sheet - Monday 7 June", "revised" describes the sheet.
  const tokens = takeRightWhile(
    labelCell ? labelCell.tokens : tokensBefore,
    ({ meaning }) => meaning.label !== 'callSheet',
  );
  if (hasLabel(tokens, 'otherDate', 'otherHeading')) {
    return 'otherDate';
  }
  const labels = tokens.filter(isText).map(({ meaning }) => meaning.label);
  const label = labels.slice(-MAX_DATE_LABEL_DISTANCE).find((candidate) => DATE_LABELS.has(candidate));
  // "Schedule for Monday 7 June" heads a day.
  if (!label || (label === 'schedule' && date.weekday !== null)) {
    return null;
  }
  return label === 'revision' ? 'issueDate' : label;
}

function findDateLabelCell(rows, cell) {
  const isNear = (other) =>
    getHorizontalGap(cell, other) <= MAX_LABEL_GAP && getVerticalDistance(cell, other) <= MAX_LINE_SPACING;
  return [findLeftCell(rows, cell), findCellAbove(rows, cell)].find((other) => isDateLabelCell(other) && isNear(other));
}

function isDateLabelCell(cell) {
  if (!cell?.tokens.every(({ type }) => type === 'term') || hasLabel(cell.tokens, 'callSheet')) {
    return false;
  }
  const isCitation = cell.text.endsWith(':') && hasLabel(cell.tokens, 'schedule', 'revision');
  return isCitation || hasLabel(cell.tokens, 'date', 'issueDate', 'otherDate');
}
