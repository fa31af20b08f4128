import { uniqBy } from 'es-toolkit';

import { findCallSheetSections } from './callSheetSections';
import { readDayTables } from './dayTables';
import { isAligned } from './neighbours';
import { getDateKey } from './resolveDates';
import { findScheduleSections } from './scheduleSections';

const FACT_KEYS = ['headings', 'tableRows', 'values', 'crewEntries', 'scenes', 'advances', 'blocks'];
/** An untitled document with a crew table is a call sheet unless it lists more days than this. */
const MAX_CALL_SHEET_DAY_COUNT = 3;

/** Joins the facts of all pages, in document order. The title is read up to the first page that has a day. */
export function collectContent(pages) {
  const content = Object.fromEntries(FACT_KEYS.map((key) => [key, pages.flatMap((page) => page[key])]));
  const firstDayIndex = pages.findIndex(
    ({ headings, values }) => values.length > 0 || headings.some(({ dayNumber }) => dayNumber !== null),
  );
  const titles = pages.slice(0, Math.max(firstDayIndex, 0) + 1).map(({ title }) => title);
  const findInTitles = (key) => titles.find((title) => title[key])?.[key] ?? null;
  const title = Object.fromEntries(
    ['isCallSheet', 'isSchedule', 'unit', 'colour'].map((key) => [key, findInTitles(key)]),
  );
  return {
    ...content,
    title,
    values: sortByPosition(content.values),
    crewEntries: sortByPosition(content.crewEntries),
  };
}

/** Decides the document's kind and divides it into one section for each day. */
export function findSections(content) {
  const scheduleSections = findScheduleSections(applyDayTables(content));
  if (isSchedule(content, scheduleSections)) {
    return { kind: 'schedule', sections: scheduleSections };
  }
  const sections = findCallSheetSections(content);
  const isShootDay = ({ numberHeading, values, crewEntries }) =>
    numberHeading ||
    crewEntries.some(({ time }) => time && !time.isLoose) ||
    values.some(({ field, reason }) => field === 'unitCall' && reason !== 'weak_label');
  return { kind: 'call_sheet', sections: content.title.isCallSheet || sections.some(isShootDay) ? sections : [] };
}

function sortByPosition(facts) {
  return facts.sort((first, second) => first.position - second.position);
}

/** In a table with one row a day, the columns say what a row states. That replaces what was read without them. */
function applyDayTables(content) {
  const records = readDayTables(content.tableRows);
  if (records.length === 0) {
    return content;
  }
  const headerPositions = new Set(content.tableRows.filter(({ columns }) => columns).map(({ position }) => position));
  const rowHeadings = new Map(content.headings.map((heading) => [heading.position, heading]));
  const recordPositions = new Set(records.map(({ position }) => position));
  const tableHeadings = records.map(({ position, heading }) => {
    const rowHeading = rowHeadings.get(position);
    const date = { ...heading.date, weekday: heading.date.weekday ?? rowHeading?.date?.weekday ?? null };
    const dayNumber = heading.dayNumber ?? rowHeading?.dayNumber ?? null;
    return { ...rowHeading, ...heading, date, dayNumber, dateLabel: null, isTableRow: true };
  });
  const mergeFacts = (key) =>
    sortByPosition([
      ...records.flatMap((record) => record[key].map((fact) => ({ ...fact, position: record.position }))),
      ...content[key].filter(({ position }) => !headerPositions.has(position)),
    ]);
  return {
    ...content,
    headings: sortByPosition([
      ...tableHeadings,
      ...content.headings.filter(({ position }) => !recordPositions.has(position)),
    ]),
    values: mergeFacts('values'),
    crewEntries: mergeFacts('crewEntries'),
  };
}

function isSchedule({ title, advances, values, crewEntries }, sections) {
  const hasCrewTable = crewEntries.some(({ isInTable }) => isInTable);
  const advanceStart = advances[0]?.position ?? Infinity;
  const isAdvance = ({ dateHeading }) => dateHeading.isAdvance || dateHeading.position >= advanceStart;
  // "Advance schedule" above everything else is the document's title.
  const isAdvanceTitle = sections.every(isAdvance) && values.every(({ position }) => position >= advanceStart);
  const days = listDistinctDays(isAdvanceTitle ? sections : sections.filter((section) => !isAdvance(section)));
  if (days.length > 1 && days.every(({ dateHeading }) => dateHeading.isTableRow || dateHeading.isClosing)) {
    return true;
  }
  if (title.isCallSheet || hasCrewTable) {
    const hasOwnCall = ({ values }) => values.some(({ field }) => field === 'unitCall');
    const sharesPage = days.length > 1 && days[0].dateHeading.pageNumber === days[1].dateHeading.pageNumber;
    return !title.isCallSheet && (days.length > MAX_CALL_SHEET_DAY_COUNT || (sharesPage && days.every(hasOwnCall)));
  }
  return (
    days.length > 1 ||
    (days.length === 1 && advances.length === 0 && (title.isSchedule || days[0].dateHeading.isClosing))
  );
}

/** Counts only the sections that form a series: numbered days, table rows, and headings aligned with one another. */
function listDistinctDays(sections) {
  const numbered = sections.filter(({ numberHeading }) => numberHeading);

  const model = (numbered[0] ?? sections[sections.length - 1])?.dateHeading;
  const isInSeries = ({ numberHeading, dateHeading }) =>
    numberHeading || dateHeading.isTableRow || isAligned(dateHeading, model);
  return uniqBy(sections.filter(isInSeries), ({ dateHeading }) => getDateKey(dateHeading.date));
}
