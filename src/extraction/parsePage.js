import { findCrewEntries } from './crew/entries';
import { splitIntoLines } from './crew/lines';
import { findDayHeadings } from './dayHeadings';
import { findTableRows } from './dayTables';
import { getPosition } from './evidence';
import { findLabelledPlaces } from './labelledPlaces';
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
  const { lines, tableTimes } = splitIntoLines(rows);
  const { values, labelledTimes } = findLabelledTimes(rows, tableTimes);
  return {
    hasText: rows.length > 0,
    title: readTitle(rows),
    headings: findDayHeadings(rows),
    tableRows: findTableRows(rows),
    values: [...values, ...findLabelledPlaces(rows)],
    crewEntries: findCrewEntries(rows, lines, labelledTimes),
    scenes: rows.filter(({ isScene }) => isScene).map((row) => ({ position: getPosition(row) })),
    advances: findAdvanceHeadings(rows),
    blocks: findBlocks(rows),
  };
}
