import { maxBy } from 'es-toolkit';

import { createSource } from './evidence';
import { findCellAbove, findCellBelow, findLeftCell, findRightCell, getVerticalDistance } from './neighbours';
import { isRoundTime } from './times';
import { countUnknownWords, endsClause, hasLabel, isDoubtful, isText, isTime } from './tokens';

const MAX_DAY_NUMBER = 366;
/** A cell with more unknown words than this before a date or a day number is a sentence. */
const MAX_LEADING_WORD_COUNT = 4;
/** In ems. */
const MAX_LINE_SPACING = 2;
const DATE_LABEL_REACH = 3;
const DATE_LABELS = new Set(['date', 'issueDate', 'otherDate', 'schedule', 'revision']);

/** How surely a number is the shoot day's. */
const NUMBER_STRENGTH = { mentioned: 0, plain: 1, sheet: 2, explicit: 3 };

/** After a number that starts a page count: " 3/8" */
const EIGHTHS_PATTERN = /^ [0-7]\/8/;
/** After a day number: " of 20", " / 39" */
const TOTAL_PATTERN = /^\s*(?:of|\/)\s*\d/i;
/** The cell beside or below a day label: "17", "#3", "1 of 5", "5/20" */
const NUMBER_CELL_PATTERN = /^#? ?(\d{1,3})( ?(?:of|\/) ?\d+)?$/i;
/** " of 20", or "OF" in a cell of its own */
const OF_TOTAL_PATTERN = /^ ?of(?![a-z])/i;
/** "2027" */
const YEAR_CELL_PATTERN = /^20[1-9]\d$/;

/**
 * Returns a heading for each date in a row, or for the row's day number when it has no date. Later stages decide which
 * headings are shoot days. `date` is a printed date (see findDates) and `dateLabel` the label before it.
 */
export function findDayHeadings(rows) {
  return rows.filter(mentionsDay).flatMap((row) => readRowHeadings(rows, row));
}

export function isSceneRow(row) {
  return row.cells.some(({ tokens }) => tokens.some(({ meaning }) => meaning.isSceneSetting));
}

function mentionsDay(row) {
  return row.cells.some(({ tokens }) => tokens.some((token) => token.type === 'date' || isNumberLabel(token)));
}

function isNumberLabel({ meaning: { label } }) {
  return label === 'dayNumber' || label === 'dayEnd' || label === 'callSheet' || label === 'sheetNumber';
}

function readRowHeadings(rows, row) {
  const isInScene = isSceneRow(row);
  const numbers = [];
  const dates = [];
  for (const cell of row.cells) {
    cell.tokens.forEach((token, index) => {
      if (token.type === 'date' && !(isInScene && isFragment(token.value))) {
        dates.push(readDate(rows, cell, index));
      } else if (isNumberLabel(token)) {
        numbers.push(readInlineNumber(cell, index) ?? (isInScene ? null : readNeighbourNumber(rows, cell)));
      }
    });
  }
  const number = maxBy(numbers.filter(Boolean), ({ strength }) => strength);
  const usableDates = dates.filter(
    (date) => !isFragment(date.date) || date.dateLabel === 'date' || (number && date.isPadded),
  );
  const tokens = row.cells.flatMap((cell) => cell.tokens);
  const isClosing = tokens.some(({ meaning, startsClause }) => meaning.label === 'dayEnd' && startsClause);
  if (usableDates.length === 0 && (!number || (isInScene && number.strength < NUMBER_STRENGTH.explicit))) {
    return [];
  }
  const heading = {
    ...createSource(row.cells),
    dayNumber: number?.value ?? null,
    numberStrength: number?.strength ?? 0,
    isNumberDoubtful: number?.isDoubtful ?? false,
    isClosing,
    isInScene,
    isAdvance: hasLabel(tokens, 'advance', 'weakAdvance'),
    dateCount: usableDates.length,
    ...readNonShootLabel(tokens),
  };
  if (usableDates.length === 0) {
    return [{ ...heading, date: null, isLeading: number.cell === row.cells[0], ...describeCell(number.cell) }];
  }
  return usableDates.map((date) => ({ ...heading, ...date }));
}

/** "4/8" and "5/20" are dates only with a weekday, a date label or a day number. */
function isFragment({ isNumeric, year, weekday }) {
  return isNumeric && year === null && weekday === null;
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

function readInlineNumber(cell, index) {
  const { tokens, text } = cell;
  const [label, token] = [tokens[index], tokens[index + 1]];
  const value = token?.type === 'number' ? token.value : token?.meaning.number;
  if (value === undefined || value > MAX_DAY_NUMBER) {
    return null;
  }
  const rest = text.slice(token.end);
  if (label.meaning.label === 'dayNumber' && EIGHTHS_PATTERN.test(rest)) {
    return null;
  }
  return { cell, value, strength: getNumberStrength(tokens, index, rest), isDoubtful: isDoubtful(cell, token) };
}

function getNumberStrength(tokens, index, textAfterNumber) {
  const { meaning, text } = tokens[index];
  if (meaning.label === 'callSheet' || meaning.label === 'sheetNumber') {
    return NUMBER_STRENGTH.sheet;
  }
  if (text !== 'day' || TOTAL_PATTERN.test(textAfterNumber)) {
    return NUMBER_STRENGTH.explicit;
  }
  const isInSentence =
    countUnknownWords(tokens.slice(0, index)) > MAX_LEADING_WORD_COUNT ||
    (tokens[index + 2]?.type === 'word' && !endsClause(tokens, index + 1));
  return isInSentence ? NUMBER_STRENGTH.mentioned : NUMBER_STRENGTH.plain;
}

/** A lone "Day" is also a strip's time of day, so it needs a colon or a number such as "1 of 5". */
function readNeighbourNumber(rows, cell) {
  if (cell.tokens.length > 1) {
    return null;
  }
  const [{ text, meaning }] = cell.tokens;
  const isClearLabel =
    cell.text.includes(':') || cell.text.includes('#') || (text !== 'day' && meaning.label !== 'callSheet');
  for (const findCell of [findRightCell, findCellBelow]) {
    const valueCell = findCell(rows, cell);
    const match = valueCell && NUMBER_CELL_PATTERN.exec(valueCell.text);
    const hasTotal = match && OF_TOTAL_PATTERN.test(match[2] ?? findRightCell(rows, valueCell)?.text ?? '');
    if (match && (isClearLabel || hasTotal)) {
      const isDoubtfulNumber = valueCell.doubtfulSpans.length > 0;
      return { cell, value: Number(match[1]), strength: NUMBER_STRENGTH.explicit, isDoubtful: isDoubtfulNumber };
    }
  }
  return null;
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
    dateLabel: isTime(next) && !isRoundTime(next.value) ? 'issueDate' : findDateLabel(rows, cell, before),
    isPadded: token.end - token.start >= 'dd/mm'.length,
    isLeading: countUnknownWords(rowTokensBefore) === 0 && !hasLabel(rowTokensBefore, 'otherTime', 'notes'),
    isInSentence: countUnknownWords(before) > MAX_LEADING_WORD_COUNT || before.some(({ meaning }) => meaning.isProse),
    hasClockTime: isTime(next) && !next.value.rangeEnd,
    isDateDoubtful: isDoubtful(cell, token),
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
function findDateLabel(rows, cell, tokensBefore) {
  if (hasLabel(tokensBefore, 'dayNumber', 'dayEnd')) {
    return null;
  }
  const isFirst = tokensBefore.every(({ meaning }) => meaning.colour);
  const labelCell = isFirst && [findLeftCell(rows, cell), findCellAbove(rows, cell)].find(isDateLabelCell);
  const tokens = labelCell ? labelCell.tokens : tokensBefore;
  if (hasLabel(tokens, 'otherDate')) {
    return 'otherDate';
  }
  const labels = tokens
    .filter(isText)
    .slice(-DATE_LABEL_REACH)
    .map(({ meaning }) => meaning.label);
  const label = labels.find((candidate) => DATE_LABELS.has(candidate));
  return label === 'revision' ? 'issueDate' : (label ?? null);
}

function isDateLabelCell(cell) {
  if (!cell?.tokens.every(({ type }) => type === 'term')) {
    return false;
  }
  const isCitation = cell.text.endsWith(':') && hasLabel(cell.tokens, 'schedule', 'revision');
  return isCitation || hasLabel(cell.tokens, 'date', 'issueDate', 'otherDate');
}
