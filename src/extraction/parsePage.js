import { findCards } from './crew/cards';
import { findCrewEntries } from './crew/entries';
import { splitIntoLines } from './crew/lines';
import { findDayColumns } from './dayColumns';
import { findDayHeadings } from './dayHeadings';
import { findTableRows } from './dayTables';
import { getPosition } from './evidence';
import { findLabelledAddresses } from './labelledAddresses';
import { findLabelledTimes } from './labelledTimes';
import { buildRows } from './rows';
import { joinSplitValues } from './splitValues';
import { findAdvanceHeadings, findBlocks, readTitle } from './titles';
import { tokenizeRows } from './tokens';

/** Reduces a page of positioned text to the facts that it states. It depends on no other page and on no user setting. */
export function parsePage(page) {
  const rows = buildRows(page);
  joinSplitValues(rows);
  tokenizeRows(rows);
  const { lines, tableCalls } = splitIntoLines(rows);
  const cards = findCards(rows);
  const { values, labelledTimes } = findLabelledTimes(rows, tableCalls, cards);
  return {
    hasText: rows.length > 0,
    title: readTitle(rows),
    headings: findDayHeadings(rows),
    tableRows: findTableRows(rows),
    dayColumns: findDayColumns(rows),
    values: [...values, ...findLabelledAddresses(rows)],
    crewEntries: findCrewEntries(rows, { lines, cards, labelledTimes }),
    scenes: rows.filter(({ isScene }) => isScene).map((row) => ({ position: getPosition(row) })),
    advances: findAdvanceHeadings(rows),
    blocks: findBlocks(rows),
  };
}
