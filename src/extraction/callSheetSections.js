import { groupBy, maxBy } from 'es-toolkit';

import { isSamePrintedDate } from './resolveDates';

/** What makes a date the call sheet's own, as opposed to a stamp, a deadline or a header left over from another day. */
const DATE_SCORES = {
  weekday: 3,
  dateLabel: 3,
  dayNumber: 1,
  firstPage: 2,
  largestType: 1.5,
  repeated: 1,
  clockTime: -2,
  sentence: -4,
  advance: -4,
};
/** A different date that scores within this margin of the chosen one makes it low-confidence. */
const RIVAL_DATE_MARGIN = 2;
const NEAR_ROW_COUNT = 3;
const HEADER_ROW_COUNT = 12;
const MAX_ALIGNMENT_POINTS = 4;

/**
 * Divides a call sheet into its main day and its advance days, as `{ dateHeading, numberHeading, values, crewEntries }`.
 * An advance day has `mainSection`. A file can hold several days' call sheets.
 */
export function findCallSheetSections(content) {
  const pageNumbers = findFrontPageNumbers(content);
  return pageNumbers.flatMap((pageNumber, index) => {
    const isInSheet = (fact) =>
      (index === 0 || fact.pageNumber >= pageNumber) && !(fact.pageNumber >= pageNumbers[index + 1]);
    const [headings, values, crewEntries, advances] = ['headings', 'values', 'crewEntries', 'advances'].map((key) =>
      content[key].filter(isInSheet),
    );
    return splitSheet({ headings, values, crewEntries, advances });
  });
}

function isDayDate({ date, dateLabel }) {
  return Boolean(date) && (!dateLabel || dateLabel === 'date');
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

function splitSheet({ headings, values, crewEntries, advances }) {
  const dated = headings.filter(isDayDate);
  const advanceStart = advances.find(({ position }) => position > dated[0].position)?.position ?? Infinity;
  const isAboveAdvance = ({ position }) => position < advanceStart;
  const { dateHeading, hasRivalDate } = chooseMainDate(dated.filter(isAboveAdvance));
  const numberHeading = chooseDayNumber(headings.filter(isAboveAdvance), dateHeading);
  // Where the only dates follow an advance heading, the sheet's own date may be missing or drawn as a picture.
  const isDateDoubtful = hasRivalDate || advances[0]?.position <= dateHeading.position;
  const mainSection = { dateHeading, numberHeading, hasRivalDate: isDateDoubtful, values: [], crewEntries: [] };
  const advanceSections = findAdvanceSections(headings, mainSection, advanceStart);
  const start = Math.min(advanceStart, advanceSections[0]?.dateHeading.position ?? Infinity);
  const backPageNumbers = new Set(crewEntries.filter(({ isInTable }) => isInTable).map(({ pageNumber }) => pageNumber));

  const findSection = (fact) => {
    if (fact.position < start || fact.isInTable) {
      return mainSection;
    }
    const section =
      advanceSections.filter((advance) => advance.dateHeading.position <= fact.position).pop() ?? advanceSections[0];
    const advancePageNumber = (section?.dateHeading ?? advances[advances.length - 1]).pageNumber;
    return fact.pageNumber > advancePageNumber && backPageNumbers.has(fact.pageNumber) ? mainSection : section;
  };
  values.forEach((value) => findSection(value)?.values.push(value));
  crewEntries.forEach((entry) => findSection(entry)?.crewEntries.push(entry));
  return [mainSection, ...advanceSections];
}

function chooseMainDate(headings) {
  const largestHeight = maxBy(headings, ({ height }) => height).height;
  const countsByDate = groupBy(headings, ({ date }) => `${date.day}/${date.month}`);
  const candidates = headings.map((heading) => {
    const features = {
      weekday: heading.date.weekday !== null,
      dateLabel: heading.dateLabel === 'date',
      dayNumber: heading.dayNumber !== null,
      firstPage: heading.pageNumber === headings[0].pageNumber,
      largestType: heading.height === largestHeight,
      repeated: countsByDate[`${heading.date.day}/${heading.date.month}`].length > 1,
      clockTime: heading.hasClockTime,
      sentence: heading.isInSentence || heading.isInScene,
      advance: heading.isAdvance || heading.isNonShoot,
    };
    const score = Object.entries(DATE_SCORES).reduce((sum, [name, points]) => sum + (features[name] ? points : 0), 0);
    return { heading, score };
  });
  const best = maxBy(candidates, ({ score }) => score);
  const isRival = ({ heading, score }) =>
    !isSamePrintedDate(heading.date, best.heading.date) &&
    score >= best.score - RIVAL_DATE_MARGIN &&
    !(heading.dayNumber > (best.heading.dayNumber ?? Infinity));
  return { dateHeading: best.heading, hasRivalDate: candidates.some(isRival) };
}

/** A plain "Day 3" far from the header and from the date is a story day. */
function chooseDayNumber(headings, dateHeading) {
  const isNearDate = ({ position }) => Math.abs(position - dateHeading.position) <= NEAR_ROW_COUNT;
  const candidates = headings.filter(
    (heading) =>
      heading.dayNumber !== null &&
      (heading === dateHeading ||
        heading.numberStrength > 1 ||
        (heading.numberStrength > 0 && (isNearDate(heading) || heading.rowIndex < HEADER_ROW_COUNT))),
  );
  const isOtherDay = (heading) =>
    heading.position > dateHeading.position && isDayDate(heading) && !isSamePrintedDate(heading.date, dateHeading.date);
  const getScore = (heading) => heading.numberStrength + (heading.pageNumber === dateHeading.pageNumber ? 3 : 0);
  return (
    maxBy(
      candidates.filter((heading) => !isOtherDay(heading)),
      getScore,
    ) ?? null
  );
}

/** Without an advance heading, an advance day is marked "Tomorrow" or has a later day number. */
function findAdvanceSections(headings, mainSection, advanceStart) {
  const { dateHeading: mainDate, numberHeading: mainNumber } = mainSection;
  const sections = [];
  headings.forEach((heading, index) => {
    const isLaterDay =
      heading.isAdvance || (heading.dayNumber > (mainNumber?.dayNumber ?? Infinity) && heading.isLeading);
    const isBanner =
      heading.position >= advanceStart ? !heading.isInScene : isLaterDay && heading.position > mainDate.position;
    const isNewDate = () =>
      [mainSection, ...sections].every(({ dateHeading }) => !isSamePrintedDate(dateHeading.date, heading.date));
    if (isDayDate(heading) && isBanner && !heading.isInSentence && !heading.isNonShoot && isNewDate()) {
      const isOwnNumber = (other) =>
        other?.dayNumber > (mainNumber?.dayNumber ?? 0) &&
        (other === heading || (!other.date && Math.abs(other.position - heading.position) <= NEAR_ROW_COUNT));
      const numberHeading = [heading, headings[index - 1], headings[index + 1]].find(isOwnNumber) ?? null;
      if (numberHeading || heading.isLeading || Math.abs(heading.position - advanceStart) <= NEAR_ROW_COUNT) {
        sections.push({ dateHeading: heading, numberHeading, mainSection, values: [], crewEntries: [] });
      }
    }
  });
  return sections;
}
