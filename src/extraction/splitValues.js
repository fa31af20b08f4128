import { findCellAbove, findLeftCell, getHorizontalGap, getVerticalDistance } from './neighbours';
import { joinAlternatives } from './patterns';
import { vocabulary } from './vocabulary';

/** In ems. */
const MAX_PART_DISTANCE = 3;

const WEEKDAY = `(?:${joinAlternatives(vocabulary.weekdays.flat())}),? `;
const MONTH = `(?:${joinAlternatives(vocabulary.months.flat())})`;
const ORDINAL = `(?:${joinAlternatives(vocabulary.ordinalSuffixes)})`;
const YEAR = ',? 20\\d\\d';

const SPLIT_VALUES = [
  ['(?:^|\\s)\\d{1,2}(?:[:.]\\d\\d)?', '[ap]\\.?m\\.?'], // "7:00" and "PM"
  [`(?:^|${WEEKDAY})\\d{1,2}${ORDINAL}?`, `${MONTH}${YEAR}`], // "Monday 7th" and "June 2027"
  [`(?:^|${WEEKDAY}|: )${MONTH}\\.?`, `\\d{1,2}(?:${ORDINAL},?|${ORDINAL}?${YEAR})`], // "Monday, June" and "7th, 2027"
].map(([start, end]) => ({ startPattern: new RegExp(`${start}$`, 'i'), endPattern: new RegExp(`^${end}$`, 'i') }));
const ANY_END_PATTERN = new RegExp(`^(?:${SPLIT_VALUES.map(({ endPattern }) => endPattern.source).join('|')})`, 'i');

/** Joins a time or a date whose end is a cell of its own, in smaller type, in the next column or on the next line. */
export function joinSplitValues(rows) {
  for (const row of rows) {
    for (const cell of row.cells.filter(({ text }) => ANY_END_PATTERN.test(text))) {
      const { startPattern } = SPLIT_VALUES.find(({ endPattern }) => endPattern.test(cell.text));
      const start = findStart(rows, cell, startPattern);
      if (start) {
        start.text += ` ${cell.text}`;
        row.cells = row.cells.filter((other) => other !== cell);
      }
    }
  }
}

function findStart(rows, cell, startPattern) {
  return [findLeftCell(rows, cell), findCellAbove(rows, cell)].find(
    (other) =>
      other &&
      startPattern.test(other.text) &&
      Math.max(getHorizontalGap(cell, other), getVerticalDistance(cell, other)) <= MAX_PART_DISTANCE,
  );
}
