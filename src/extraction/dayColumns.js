import { maxBy, takeWhile, uniqBy } from 'es-toolkit';

import { getCellLabel, readDayNumberCell, readFields } from './dayTables';
import { createSource, getPosition } from './evidence';
import { findCellAbove, getOverlap } from './neighbours';
import { getDateKey } from './resolveDates';
import { countUnknownWords, hasLabel, isUncertain } from './tokens';

const MIN_DAY_COUNT = 2;
/** In ems: how far a value can be from the date that heads its column. */
const MAX_COLUMN_OFFSET = 2;

/**
 * Reads tables with a column for each day, under a row of dates, and a label or a job at the start of each row.
 * Returns records as readDayTables does, each with the `rowPositions` of its table.
 */
export function findDayColumns(rows) {
  return rows
    .filter(({ hasDate, hasTime, isScene }) => hasDate && !hasTime && !isScene)
    .flatMap((row) => readTable(rows, row));
}

function readTable(rows, header) {
  const dateCells = header.cells.filter(findHeaderDate);
  if (uniqBy(dateCells, (cell) => getDateKey(findHeaderDate(cell).value)).length < MIN_DAY_COUNT) {
    return [];
  }
  const bodyRows = takeWhile(rows.slice(header.index + 1), ({ hasDate, isScene }) => !hasDate || isScene);
  const fields = bodyRows.flatMap((row) => readRowFields(row, dateCells));
  const rowPositions = [header, ...fields.map(({ cell }) => cell.row)].map(getPosition);
  const records = dateCells.map((dateCell, index) => ({
    ...createRecord(
      rows,
      dateCell,
      fields.filter((field) => field.dateCell === dateCell),
    ),
    // The days share a row, so each takes a fraction of its position.
    position: getPosition(header) + index / dateCells.length,
    rowPositions,
  }));
  const hasTime = ({ values, crewEntries }) => [...values, ...crewEntries].some(({ time }) => time);
  return records.filter(hasTime).length >= MIN_DAY_COUNT ? records : [];
}

/** "4/8" is a page count, and a labelled date is not a day's. */
function findHeaderDate({ tokens, text }) {
  const isPlain =
    countUnknownWords(tokens) === 0 && !hasLabel(tokens, 'issueDate', 'otherDate') && text.length > '4/8'.length;
  return isPlain ? tokens.find(({ type }) => type === 'date') : undefined;
}

function readRowFields({ cells }, dateCells) {
  const cell = cells.find((candidate) => candidate.right < dateCells[0].left && getCellLabel(candidate));
  return (cell ? cells : []).flatMap((valueCell) => {
    const dateCell = maxBy(dateCells, (candidate) => getOverlap(candidate, valueCell));
    const isInColumn = valueCell !== cell && getOverlap(dateCell, valueCell) > -MAX_COLUMN_OFFSET * valueCell.height;
    return isInColumn ? { cell, label: getCellLabel(cell), lines: [valueCell], valueCell, dateCell } : [];
  });
}

function createRecord(rows, dateCell, fields) {
  const token = findHeaderDate(dateCell);
  const above = findCellAbove(rows, dateCell);
  const numberCells = fields.filter(({ label }) => label === 'dayNumber').map(({ valueCell }) => valueCell);
  return {
    heading: {
      ...createSource([dateCell]),
      ...readDayNumberCell(above && hasLabel(above.tokens, 'dayNumber') ? [above] : numberCells),
      date: token.value,
      isDateUncertain: isUncertain(dateCell, token),
      isTableColumn: true,
    },
    ...readFields(fields),
  };
}
