import { groupBy } from 'es-toolkit';

import { chooseDayNumber, chooseMainDate, isDayDate, isNear } from './mainDay';
import { isSamePrintedDate } from './resolveDates';

const MAX_ALIGNMENT_POINTS = 4;

/**
 * Divides a call sheet into its main day and its advance days, as `{ dateHeading, numberHeading, values, crewEntries }`.
 * An advance day has `mainSection`. A file can hold several days' call sheets.
 */
export function findCallSheetSections(content) {
  const pageNumbers = findFrontPageNumbers(content);
  return pageNumbers.flatMap((pageNumber, index) => {
    const [firstPageNumber, nextPageNumber] = [index === 0 ? 0 : pageNumber, pageNumbers[index + 1] ?? Infinity];
    const isInSheet = (fact) => fact.pageNumber >= firstPageNumber && fact.pageNumber < nextPageNumber;
    const [headings, values, crewEntries, advances] = ['headings', 'values', 'crewEntries', 'advances'].map((key) =>
      content[key].filter(isInSheet),
    );
    return splitSheet({ headings, values, crewEntries, advances });
  });
}

/** Another day's front page has a different date, and its first call, in the same places as the first front page. */
function findFrontPageNumbers({ headings, values, crewEntries, advances }) {
  const groupByPage = (facts) => groupBy(facts, ({ pageNumber }) => pageNumber);
  const callsByPage = groupByPage([...values.filter(({ field }) => field === 'unitCall'), ...crewEntries]);
  const advancesByPage = groupByPage(advances);
  const isLevel = (first, second) => Math.abs(first?.middle - second?.middle) <= MAX_ALIGNMENT_POINTS;
  const fronts = [];
  for (const [heading] of Object.values(groupByPage(headings.filter(isDayDate)))) {
    const call = callsByPage[heading.pageNumber]?.[0];
    const isAdvance = advancesByPage[heading.pageNumber]?.[0].position <= heading.position;
    const isRepeat = fronts.some((front) => isSamePrintedDate(front.heading.date, heading.date));
    const [first] = fronts;
    if (!first || (isLevel(first.heading, heading) && isLevel(first.call, call) && !isAdvance && !isRepeat)) {
      fronts.push({ heading, call });
    }
  }
  return fronts.map(({ heading }) => heading.pageNumber);
}

function splitSheet(sheet) {
  const { headings, values, advances } = sheet;
  const dated = headings.filter(isDayDate);
  const advance = advances.find(({ position }) => position > dated[0].position);
  const advanceStart = advance?.position ?? Infinity;
  const isAboveAdvance = ({ position }) => position < advanceStart;
  const { dateHeading, hasConflictingDate } = chooseMainDate(dated.filter(isAboveAdvance));
  const mainSection = {
    dateHeading,
    numberHeading: chooseDayNumber(headings.filter(isAboveAdvance), dateHeading),
    // Where the only dates follow an advance heading, the sheet's own date may be missing or drawn as a picture.
    hasConflictingDate: hasConflictingDate || advances.some(({ position }) => position <= dateHeading.position),
    values: [],
    crewEntries: [],
  };
  const firstCall = values.find(({ field }) => field === 'unitCall');
  const mainEnd = Math.min(Math.max(dateHeading.position, firstCall?.position ?? 0), advanceStart - 1);
  const advanceSections = findAdvanceSections(
    headings.filter(({ position }) => position > mainEnd),
    mainSection,
    advanceStart,
  );
  distributeFacts(sheet, mainSection, advanceSections, advance);
  return [mainSection, ...advanceSections];
}

/** What follows an advance heading is the advance day's, except the main day's crew list and the page that it is on. */
function distributeFacts({ values, crewEntries }, mainSection, advanceSections, advance) {
  const start = Math.min(advance?.position ?? Infinity, advanceSections[0]?.dateHeading.position ?? Infinity);
  const namedEntries = crewEntries.filter(({ isInTable, words, roleWords }) => isInTable && words !== roleWords);
  const listedPeople = new Set(namedEntries.filter(({ position }) => position < start).map(({ words }) => words));
  const mainCrew = new Set(namedEntries.filter(({ words }) => !listedPeople.has(words)));
  const crewPageNumbers = new Set(Array.from(mainCrew, ({ pageNumber }) => pageNumber));

  const findSection = (fact) => {
    if (fact.position < start || mainCrew.has(fact)) {
      return mainSection;
    }
    const section =
      advanceSections.filter(({ dateHeading }) => dateHeading.position <= fact.position).pop() ?? advanceSections[0];
    const isOnCrewPage =
      fact.pageNumber > (section?.dateHeading ?? advance).pageNumber && crewPageNumbers.has(fact.pageNumber);
    return isOnCrewPage ? mainSection : section;
  };
  values.forEach((value) => findSection(value)?.values.push(value));
  crewEntries.forEach((entry) => findSection(entry)?.crewEntries.push(entry));
}

function findAdvanceSections(headings, mainSection, advanceStart) {
  const mainNumber = mainSection.numberHeading?.dayNumber ?? null;
  const sections = [mainSection];
  headings.forEach((heading, index) => {
    if (!isDayDate(heading) || heading.isInSentence || heading.isInScene || heading.isNonShoot) {
      return;
    }
    const isOwnNumber = (other) =>
      other?.dayNumber > (mainNumber ?? 0) && (other === heading || (!other.date && isNear(other, heading)));
    const numberHeading = [heading, headings[index - 1], headings[index + 1]].find(isOwnNumber) ?? null;
    // Without an advance heading above it, an advance day is marked "Tomorrow" or has a later day number.
    const isBanner =
      heading.position >= advanceStart
        ? numberHeading ||
          heading.isLeading ||
          heading.date.weekday !== null ||
          isNear(heading, { position: advanceStart })
        : heading.isAdvance || (mainNumber !== null && numberHeading && heading.isLeading);
    if (isBanner && !sections.some(({ dateHeading }) => isSamePrintedDate(dateHeading.date, heading.date))) {
      sections.push({ dateHeading: heading, numberHeading, mainSection, values: [], crewEntries: [] });
    }
  });
  return sections.slice(1);
}
