import { maxBy } from 'es-toolkit';

import { createCallEntry } from './crew/createEntry';
import { isOnlyCrewWords } from './crew/roles';
import { createSource, getPosition } from './evidence';
import { readColumnAddress } from './labelledAddresses';
import { readColumnTimes } from './labelledTimes';
import { getOverlap, getVerticalDistance } from './neighbours';
import { isUncertain, tokenizeCell } from './tokens';

const COLUMN_LABELS = new Set([
  ...['date', 'dayNumber', 'block', 'unitCall', 'weakUnitCall', 'hours', 'wrap', 'cameraWrap'],
  ...['unitBase', 'weakUnitBase', 'location', 'scene'],
]);
const MIN_COLUMN_COUNT = 2;
/** In ems. */
const MAX_HEADER_LINE_SPACING = 1.5;
/** In ems: how far a wrapped line can be from the line that holds its row's date. */
const MAX_WRAPPED_LINE_DISTANCE = 2.8;

/** "3", "Day 3", "D3", "#3", "3 of 20" */
const DAY_NUMBER_CELL_PATTERN = /^(?:[a-z ]*day|s?d)? ?#? ?(\d{1,3})(?: ?(?:of|\/) ?\d+)?$/i;

/**
 * Returns the rows of a page that a table with one row a day needs: headers (`columns`) and rows that hold a date
 * (`cells`, with their wrapped lines). A table can continue on a page without its header, so readDayTables pairs them.
 */
export function findTableRows(rows) {
  const tableRows = [];
  let hasHeader = false;
  for (const row of rows) {
    const columns = row.hasLabel && row.cells.some(isDateHeading) ? readColumns(rows, row) : null;
    if (columns) {
      hasHeader = true;
      tableRows.push({ row, position: getPosition(row), columns });
    } else if (row.hasDate && (hasHeader || (row.cells.length >= MIN_COLUMN_COUNT && row.cells.some(hasFullDate)))) {
      tableRows.push({ row, cells: row.cells });
    }
  }
  tableRows.forEach((tableRow, index) => addWrappedLines(rows, tableRow, tableRows[index + 1]));
  return tableRows;
}

function isDateHeading({ tokens }) {
  return tokens.length <= 2 && tokens.some(({ meaning }) => meaning.label === 'date');
}

/** Returns the columns of the header at `row`, whose headings can wrap onto the lines around it, or null. */
function readColumns(rows, row) {
  const isHeaderLine = ({ hasDate, hasTime, cells }) =>
    !hasDate &&
    !hasTime &&
    cells.length >= MIN_COLUMN_COUNT &&
    getVerticalDistance(cells[0], row.cells[0]) <= MAX_HEADER_LINE_SPACING;
  const lines = rows
    .slice(Math.max(0, row.index - 1), row.index + 2)
    .filter((line) => line === row || isHeaderLine(line));
  const stacks = [];
  for (const cell of lines.flatMap(({ cells }) => cells)) {
    const stack = stacks.find(([first]) => getOverlap(first, cell) > 0);
    if (stack) {
      stack.push(cell);
    } else {
      stacks.push([cell]);
    }
  }
  const columns = stacks.map(readColumn);
  return !row.hasDate && !row.hasTime && columns.filter(({ label }) => label).length >= MIN_COLUMN_COUNT
    ? columns
    : null;
}

function readColumn(stack) {
  const text = stack.map((line) => line.text).join(' ');
  const cell = { ...stack[0], text, tokens: tokenizeCell({ text }) };
  return { cell, label: stack.some(isDateHeading) ? 'date' : getCellLabel(cell) };
}

/** Returns what the values under or beside a table's heading `cell` are: one of COLUMN_LABELS, `crew` or null. */
export function getCellLabel(cell) {
  const label = cell.tokens.find(({ meaning }) => !meaning.isFiller)?.meaning.label;
  if (COLUMN_LABELS.has(label)) {
    return label;
  }
  return isOnlyCrewWords(cell.tokens) ? 'crew' : null;
}

function findDate({ tokens }) {
  return tokens.find(({ type }) => type === 'date');
}

/** Away from a header, "4/8" is a page count. */
function hasFullDate(cell) {
  return cell.text.length > '4/8'.length && findDate(cell) !== undefined;
}

/** A cell can be aligned top, middle or bottom, so the lines between two dates divide at a weekday or the widest gap. */
function addWrappedLines(rows, upper, lower) {
  const between = rows.slice(upper.row.index + 1, lower ? lower.row.index + 1 : upper.row.index + 1);
  const getGapAbove = (row) => Math.round(row.middle - rows[row.index - 1].middle);
  const startsWithWeekday = ({ cells }) =>
    cells[0]?.tokens.length === 1 && cells[0].tokens[0].meaning.weekday !== undefined;
  const splitIndex = (between.reverse().find(startsWithWeekday) ?? maxBy(between, getGapAbove))?.index ?? rows.length;
  const listLines = ({ row }, start, end) =>
    rows
      .slice(start, end)
      .filter(({ middle }) => Math.abs(middle - row.middle) <= MAX_WRAPPED_LINE_DISTANCE * row.cells[0].height)
      .flatMap(({ cells }) => cells);
  if (upper.cells) {
    upper.cells = [...upper.cells, ...listLines(upper, upper.row.index + 1, splitIndex)];
  }
  if (lower?.cells) {
    lower.cells = [...listLines(lower, splitIndex, lower.row.index), ...lower.cells];
  }
}

/** Returns `{ position, heading, values, crewEntries }` for each row that has a date under a date column. */
export function readDayTables(tableRows) {
  const records = [];
  let columns = null;
  for (const tableRow of tableRows) {
    columns = tableRow.columns ?? columns;
    const record = columns && tableRow.cells && readRecord(columns, tableRow);
    if (record) {
      records.push(record);
    }
  }
  return records;
}

function readRecord(columns, { row, cells }) {
  const fields = groupByColumn(columns, row, cells);
  const dateCell = fields.find(({ label }) => label === 'date')?.lines.find(findDate);
  if (!dateCell) {
    return null;
  }
  const numberFields = fields.filter(({ label, cell }) => label === 'dayNumber' || cell.text === '#');
  const blockCell = fields.find(({ label }) => label === 'block')?.valueCell;
  return {
    position: getPosition(row),
    rowPositions: [],
    heading: {
      ...createSource(row.cells),
      ...readDayNumberCell(numberFields.map(({ valueCell }) => valueCell)),
      date: findDate(dateCell).value,
      isDateUncertain: isUncertain(dateCell, findDate(dateCell)),
      blockName: blockCell?.tokens.find(({ type }) => type === 'number')?.text,
    },
    ...readFields(fields),
  };
}

/** Returns the columns that hold any of `cells`, with those `lines`. `valueCell` is the line in `row`, else the first. */
function groupByColumn(columns, row, cells) {
  const fields = columns.map((column) => ({ ...column, lines: [] }));
  for (const cell of cells) {
    maxBy(fields, (field) => getOverlap(field.cell, cell)).lines.push(cell);
  }
  return fields
    .filter(({ lines }) => lines.length > 0)
    .map((field) => ({ ...field, valueCell: field.lines.find((cell) => cell.row === row) ?? field.lines[0] }));
}

/** Reads the first of `cells` that is a day number. */
export function readDayNumberCell(cells) {
  const cell = cells.find(({ text }) => DAY_NUMBER_CELL_PATTERN.test(text));
  return {
    dayNumber: cell ? Number(DAY_NUMBER_CELL_PATTERN.exec(cell.text)[1]) : null,
    isNumberUncertain: cell?.uncertainSpans.length > 0,
  };
}

/** Returns what one day's `fields` state. A field has its heading `cell`, that cell's `label`, `lines` and a `valueCell`. */
export function readFields(fields) {
  return {
    values: fields.flatMap(({ label, cell, lines, valueCell }) => [
      ...readColumnTimes(label, cell, valueCell),
      ...readColumnAddress(label, lines),
    ]),
    crewEntries: fields
      .filter(({ label }) => label === 'crew')
      .flatMap(({ cell, valueCell }) => createCallEntry(cell, valueCell)),
  };
}
