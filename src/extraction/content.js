import { readDayTables } from './dayTables';

const FACT_KEYS = ['headings', 'tableRows', 'dayColumns', 'values', 'crewEntries', 'scenes', 'advances', 'blocks'];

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

function sortByPosition(facts) {
  return facts.sort((first, second) => first.position - second.position);
}

/** In a table with a row or a column for each day, its headings say what a cell states. That replaces what was read without them. */
export function applyDayTables(content) {
  const records = [...readDayTables(content.tableRows), ...content.dayColumns];
  if (records.length === 0) {
    return content;
  }
  const replacedPositions = new Set([
    ...content.tableRows.filter(({ columns }) => columns).map(({ position }) => position),
    ...records.flatMap(({ rowPositions }) => rowPositions),
  ]);
  const rowHeadings = new Map(content.headings.map((heading) => [heading.position, heading]));
  const recordPositions = new Set(records.flatMap(({ position, rowPositions }) => [position, ...rowPositions]));
  const tableHeadings = records.map(({ position, heading }) => {
    const rowHeading = rowHeadings.get(position);
    const date = { ...heading.date, weekday: heading.date.weekday ?? rowHeading?.date?.weekday ?? null };
    const dayNumber = heading.dayNumber ?? rowHeading?.dayNumber ?? null;
    return { ...rowHeading, ...heading, position, date, dayNumber, dateLabel: null, isTableRow: true };
  });
  const mergeFacts = (key) =>
    sortByPosition([
      ...records.flatMap((record) => record[key].map((fact) => ({ ...fact, position: record.position }))),
      ...content[key].filter(({ position }) => !replacedPositions.has(position)),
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
