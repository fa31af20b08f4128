import { groupBy, maxBy } from 'es-toolkit';

import { NUMBER_STRENGTH } from './dayNumbers';
import { getDateKey, isSamePrintedDate } from './resolveDates';

/** What makes a date the call sheet's own, as opposed to a stamp, a deadline or a header left over from another day. */
const DATE_SCORES = {
  weekday: 3,
  dateLabel: 3,
  dayNumber: 1,
  firstPage: 2,
  largestType: 1.5,
  repeated: 1,

  otherLabel: -3.5,
  clockTime: -2,
  sentence: -4,
  advance: -4,
};
/** A different date that scores within this margin of the chosen one makes it low-confidence. */
const CONFLICTING_DATE_MARGIN = 2;
const NEAR_ROW_COUNT = 3;
const HEADER_ROW_COUNT = 12;

export function chooseMainDate(headings) {
  const largestHeight = maxBy(headings, ({ height }) => height).height;
  const headingsByDate = groupBy(headings, ({ date }) => getDateKey(date));
  const candidates = headings.map((heading) => {
    const features = {
      weekday: heading.date.weekday !== null,
      dateLabel: heading.dateLabel === 'date',
      dayNumber: heading.dayNumber !== null,
      firstPage: heading.pageNumber === headings[0].pageNumber,
      largestType: heading.height === largestHeight,
      repeated: headingsByDate[getDateKey(heading.date)].length > 1,

      otherLabel: heading.hasOtherLabel,
      clockTime: heading.hasClockTime,
      sentence: heading.isInSentence || heading.isInScene,
      advance: heading.isAdvance || heading.isNonShoot,
    };
    const score = Object.entries(DATE_SCORES).reduce((sum, [name, points]) => sum + (features[name] ? points : 0), 0);
    return { heading, score };
  });
  const best = maxBy(candidates, ({ score }) => score);
  const isConflicting = ({ heading, score }) =>
    !isSamePrintedDate(heading.date, best.heading.date) &&
    score >= best.score - CONFLICTING_DATE_MARGIN &&
    !(heading.dayNumber > (best.heading.dayNumber ?? Infinity));
  return { dateHeading: best.heading, hasConflictingDate: candidates.some(isConflicting) };
}

/** A plain "Day 3" far from the header and from the date is a story day. The date's own page outranks any other. */
export function chooseDayNumber(headings, dateHeading) {
  const hasMinimumStrength = (heading) => {
    const isProminent = isNear(heading, dateHeading) || heading.rowIndex < HEADER_ROW_COUNT;
    return (
      heading === dateHeading || heading.numberStrength >= (isProminent ? NUMBER_STRENGTH.plain : NUMBER_STRENGTH.sheet)
    );
  };
  const isOtherDay = (heading) =>
    heading.position > dateHeading.position && isDayDate(heading) && !isSamePrintedDate(heading.date, dateHeading.date);
  const candidates = headings.filter(
    (heading) => heading.dayNumber !== null && hasMinimumStrength(heading) && !isOtherDay(heading),
  );
  const getScore = ({ numberStrength, pageNumber }) =>
    numberStrength + (pageNumber === dateHeading.pageNumber ? NUMBER_STRENGTH.explicit : 0);
  return maxBy(candidates, getScore) ?? null;
}

export function isDayDate({ date, dateLabel }) {
  return Boolean(date) && (!dateLabel || dateLabel === 'date');
}

export function isNear(first, second) {
  return Math.abs(first.position - second.position) <= NEAR_ROW_COUNT;
}
