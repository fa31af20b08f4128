import { uniqBy } from 'es-toolkit';

import { findCallSheetSections } from './callSheetSections';
import { applyDayTables } from './content';
import { isAligned } from './neighbours';
import { getDateKey } from './resolveDates';
import { findScheduleSections } from './scheduleSections';

/** An untitled document with a crew table is a call sheet unless it lists more days than this. */
const MAX_CALL_SHEET_DAY_COUNT = 3;

/** Decides the document's kind and divides it into one section for each day. */
export function findSections(content) {
  const scheduleSections = findScheduleSections(applyDayTables(content));
  if (listsDays(content, scheduleSections)) {
    return { kind: content.title.isCallSheet ? 'call_sheet' : 'schedule', sections: scheduleSections };
  }
  const sections = findCallSheetSections(content);
  const isShootDay = ({ numberHeading, values, crewEntries }) =>
    numberHeading ||
    crewEntries.some(
      ({ time, isInTable }) => time && (!time.isAmbiguous || (isInTable && (time.hasMeridiem || time.isPadded))),
    ) ||
    values.some(
      ({ field, time, reason }) =>
        time && (reason !== 'weak_label' || (time.hasMeridiem && !time.rangeEnd && field === 'unitCall')),
    );
  return { kind: 'call_sheet', sections: content.title.isCallSheet || sections.some(isShootDay) ? sections : [] };
}

/** True when `sections` are days of equal standing, as opposed to a main day and its advance. */
function listsDays({ title, advances, values, crewEntries }, sections) {
  const hasCrewTable = crewEntries.some(({ isInTable }) => isInTable);
  const advanceStart = advances[0]?.position ?? Infinity;
  const isAdvance = ({ dateHeading }) => dateHeading.isAdvance || dateHeading.position >= advanceStart;
  // "Advance schedule" above everything else is the document's title.
  const isAdvanceTitle = sections.every(isAdvance) && values.every(({ position }) => position >= advanceStart);
  const days = listDistinctDays(isAdvanceTitle ? sections : sections.filter((section) => !isAdvance(section)));
  const isSeries =
    days.every(({ dateHeading }) => dateHeading.isTableRow || dateHeading.isClosing) ||
    days.some(({ dateHeading }) => dateHeading.isTableColumn);
  if (days.length > 1 && isSeries) {
    return true;
  }
  if (title.isCallSheet || hasCrewTable) {
    const hasOwnCall = ({ values }) => values.some(({ field }) => field === 'unitCall');
    const sharesPage = days.length > 1 && days[0].dateHeading.pageNumber === days[1].dateHeading.pageNumber;
    const isUnnumbered = days.every(
      ({ numberHeading, dateHeading }) => !numberHeading && dateHeading.height === days[0].dateHeading.height,
    );
    const hasDayCalls = sharesPage && days.every(hasOwnCall);
    return title.isCallSheet
      ? hasDayCalls && isUnnumbered && !hasCrewTable
      : hasDayCalls || days.length > MAX_CALL_SHEET_DAY_COUNT;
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
