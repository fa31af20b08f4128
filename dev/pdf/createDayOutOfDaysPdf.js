import { chunk, range } from 'es-toolkit';

import { addDaysToIsoDate, countDaysBetween } from '../../src/domain/dates';
import { CENTRED_STYLE, createRow } from './blocks';
import { createPdf, US_LETTER } from './createPdf';
import { formatDate } from './paperworkBlocks';

const DATES_PER_PAGE = 9;
const CAST_MEMBERS_PER_PAGE = 6;
const COLUMN_WIDTHS = [3, ...Array(DATES_PER_PAGE).fill(1)];

/**
 * Resolves to the bytes of a Day Out of Days report, whose columns repeat over pages for more dates and more cast.
 * A day is `{ date, dayNumber, castNumbers }`, in date order. `castNames[0]` is cast number "1".
 */
export function createDayOutOfDaysPdf({ title, printDate, days, castNames }) {
  const dates = range(countDaysBetween(days[0].date, days.at(-1).date) + 1).map((offset) =>
    addDaysToIsoDate(days[0].date, offset),
  );
  const cast = castNames.map((name, index) => ({ name, castNumber: String(index + 1) }));
  const grids = chunk(dates, DATES_PER_PAGE).flatMap((pageDates) =>
    chunk(cast, CAST_MEMBERS_PER_PAGE).map((pageCast) => createGrid(days, pageDates, pageCast)),
  );
  const pages = grids.map((grid, index) => [
    createRow(
      [
        `${formatDate(printDate, 'MMM d, yyyy')}\n4:12 PM`,
        { text: `${title.toUpperCase()}\nDay Out of Days Report for Cast Members`, align: 'centre' },
        { text: `Page ${index + 1} of ${grids.length}`, align: 'right' },
      ],
      { widths: [1, 3, 1], font: 'bold', fontSize: 11, hasBorder: false },
    ),
    grid,
  ]);
  return createPdf(pages, { paperSize: US_LETTER });
}

function createGrid(days, dates, cast) {
  const createGridRow = (label, getCellText) =>
    createRow([{ text: label, align: 'left' }, ...dates.map(getCellText)], { ...CENTRED_STYLE, widths: COLUMN_WIDTHS });

  return [
    createGridRow('Month/Day', (date) => formatDate(date, 'MM/dd')),
    createGridRow('Day of Week', (date) => formatDate(date, 'EEE')),
    createGridRow('Shooting Day', (date) => String(days.find((day) => day.date === date)?.dayNumber ?? '')),
    cast.map(({ castNumber, name }) =>
      createGridRow(`${castNumber}. ${name}`, (date) => getWorkCode(days, castNumber, date)),
    ),
  ];
}

/** Returns W (work), with S on the first day and F on the last; or nothing when `castNumber` is not called. */
function getWorkCode(days, castNumber, date) {
  const workDates = days.filter((day) => day.castNumbers.includes(castNumber)).map((day) => day.date);
  if (!workDates.includes(date)) {
    return '';
  }
  return `${date === workDates[0] ? 'S' : ''}W${date === workDates.at(-1) ? 'F' : ''}`;
}
