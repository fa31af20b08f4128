import { findMatches, getSpan, joinAlternatives } from './patterns';
import { vocabulary } from './vocabulary';

const CENTURY = 2000;
const MAX_DAY_OF_MONTH = 31;
export const MONTHS_PER_YEAR = 12;
/** Characters before a month or a date that can hold its day or its weekday. */
const PREFIX_LENGTH = 32;

const MONTH_INDEXES = indexNames(vocabulary.months);
const WEEKDAY_INDEXES = indexNames(vocabulary.weekdays);
const WEEKDAY = joinAlternatives(WEEKDAY_INDEXES.keys());
const ORDINAL = `(?: ?(${joinAlternatives(vocabulary.ordinalSuffixes)})(?![a-z]))?`;

/** "june", "sept", and the month in the letter-spaced "mondayjune7" */
const MONTH_PATTERN = new RegExp(`(?<![a-xz])(?:${joinAlternatives(MONTH_INDEXES.keys())})(?![a-z])`, 'g');
/** Before a month: "7 ", "15th of ", "25-". Group 1 is set when the number counts days, as in "day 3 ". */
const DAY_BEFORE_PATTERN = new RegExp(
  `(\\bday |# ?|of )?(?<![\\d:/])(\\d{1,2})${ORDINAL}(?: of |[./'’-]|[.,]? {0,2})$`,
);
/** After a month: " 7", ". 14th", " the 3rd" */
const DAY_AFTER_PATTERN = new RegExp(`^[.,/-]? {0,2}(?:the )?(\\d{1,2})${ORDINAL}(?![\\da-z]|:\\d)`);
/** The other day of a range: "-15" after "june 14", and "7th & tuesday " before "8th june" */
const LAST_DAY_PATTERN = new RegExp(`^(?:[-–]| ?& ?)\\d{1,2}${ORDINAL}(?![\\da-z/]|[.:]\\d)`);
const FIRST_DAY_PATTERN = new RegExp(`(?<!\\bday )\\b\\d{1,2}${ORDINAL}(?:[-–]| ?& ?)(?:(?:${WEEKDAY}) )?$`);
/** After a day and month: ", 2027", "-27", " '27", " 27" */
const YEAR_PATTERN =
  /^(?:[ ,./-]{0,3}(20\d\d)(?!\d|-\d{4})|(?:[./-]?|,? ?['’]|,? (?=[23]))(\d\d)(?![\da-z/]|[.:]\d| p))/;
/** "07/06/2027", "7.6.27", "07-06-27", "07 | 06 | 27" */
const NUMERIC_DATE_PATTERN =
  /(?<![\d/]|\d[.:])(\d{1,2})( ?\/ ?|[.–_|•-]| [.–|•-] )(\d{1,2})\2(20\d\d|\d\d)(?![\d/]|[.:]\d)/g;
/** "2027-06-07" */
const ISO_DATE_PATTERN = /\b(20\d\d)([./-])(\d{1,2})\2(\d{1,2})(?!\d)/g;
/** "7/6" after a weekday or a separator, or alone. It could also be a page count or a scene number. */
const SHORT_DATE_PATTERN = new RegExp(
  `(^|(?<!\\bday ?)[:–—-] |\\b(?:${WEEKDAY})[.,]? )(\\d{1,2})/(\\d{1,2})(?![\\d/a-z]| p)`,
  'g',
);
/** "monday 6.7". "monday 6.30" is a time. */
const DOTTED_DATE_PATTERN = new RegExp(
  `\\b((?:${WEEKDAY})[.,]? )(\\d{1,2})\\.(\\d[1-46-9]|\\d)(?![\\da-z]|\\.\\d| ?[ap]m)`,
  'g',
);
/** "monday, ", "saturday — ", "friday the " */
const WEEKDAY_BEFORE_PATTERN = new RegExp(`\\b(${WEEKDAY})[^a-z\\d]{0,4}(?:the )?$`);
/** " (mon)", " - monday" */
const WEEKDAY_AFTER_PATTERN = new RegExp(`^[^a-z\\d]{1,4}(${WEEKDAY})\\b(?![ ,.:]+\\d{1,2}\\b(?!:))`);
/** "7/6", "7.6", "7-6" */
const NUMERIC_HINT_PATTERN = /\d ?[./–_|•-] ?\d/;

function indexNames(nameLists) {
  return new Map(nameLists.flatMap((names, index) => names.map((name) => [name, index])));
}

/**
 * Returns a token for each date in lower case `text`. Its value is `{ day, month, year, weekday, isNumeric, isRange }`,
 * with null for what is not printed. A numeric date is stored day first until the document's date order is known.
 */
export function findDates(text) {
  const dates = findMatches(MONTH_PATTERN, text).map((match) => readNamedDate(text, match));
  if (NUMERIC_HINT_PATTERN.test(text)) {
    dates.push(
      ...findMatches(ISO_DATE_PATTERN, text).map(readIsoDate),
      ...findMatches(NUMERIC_DATE_PATTERN, text).map(readNumericDate),
      ...findMatches(SHORT_DATE_PATTERN, text).map(readShortDate),
      ...findMatches(DOTTED_DATE_PATTERN, text).map(readShortDate),
    );
  }
  return dates.filter((date) => date && isPossibleDate(date)).map((date) => createDateToken(text, date));
}

function readNamedDate(text, monthMatch) {
  const { start, end } = getSpan(monthMatch);
  const month = MONTH_INDEXES.get(monthMatch[0]) + 1;
  const before = DAY_BEFORE_PATTERN.exec(text.slice(Math.max(0, start - PREFIX_LENGTH), start));
  const after = DAY_AFTER_PATTERN.exec(text.slice(end));
  if (after) {
    const dayEnd = end + after[0].length;
    const lastDay = LAST_DAY_PATTERN.exec(text.slice(dayEnd));
    const isRange = lastDay !== null && after[0][0] !== '-';
    const ending = readYear(text, isRange ? dayEnd + lastDay[0].length : dayEnd);
    if (!before || before[1] || after[2] || ending.hasCentury) {
      return { day: Number(after[1]), month, start, isRange, ...ending };
    }
  }
  if (!before) {
    return null;
  }
  const dayLength = before[0].length - (before[1]?.length ?? 0);
  const dayStart = start - dayLength;
  const isRange = FIRST_DAY_PATTERN.test(text.slice(Math.max(0, dayStart - PREFIX_LENGTH), dayStart));
  return { day: Number(before[2]), month, start: dayStart, isRange, ...readYear(text, end) };
}

function readYear(text, offset) {
  const match = YEAR_PATTERN.exec(text.slice(offset));
  return {
    year: match && parseYear(match[1] ?? match[2]),
    hasCentury: Boolean(match?.[1]),
    end: offset + (match?.[0].length ?? 0),
  };
}

function parseYear(digits) {
  return CENTURY + Number(digits.slice(-2));
}

function readIsoDate(match) {
  return { year: Number(match[1]), month: Number(match[3]), day: Number(match[4]), ...getSpan(match) };
}

function readNumericDate(match) {
  const [, day, , month, year] = match;
  return { day: Number(day), month: Number(month), year: parseYear(year), isNumeric: true, ...getSpan(match) };
}

function readShortDate(match) {
  const [, prefix, day, month] = match;
  const { start, end } = getSpan(match);
  return { day: Number(day), month: Number(month), year: null, isNumeric: true, start: start + prefix.length, end };
}

function isPossibleDate({ day, month, isNumeric }) {
  const smallestMonth = isNumeric ? Math.min(day, month) : month;
  return Math.min(day, month) >= 1 && Math.max(day, month) <= MAX_DAY_OF_MONTH && smallestMonth <= MONTHS_PER_YEAR;
}

function createDateToken(text, { day, month, year, isNumeric = false, isRange = false, start, end }) {
  const before = WEEKDAY_BEFORE_PATTERN.exec(text.slice(Math.max(0, start - PREFIX_LENGTH), start));
  const after = before ? null : WEEKDAY_AFTER_PATTERN.exec(text.slice(end));
  return {
    type: 'date',
    value: { day, month, year, isNumeric, isRange, weekday: WEEKDAY_INDEXES.get((before ?? after)?.[1]) ?? null },
    start: start - (before?.[0].length ?? 0),
    end: end + (after?.[0].length ?? 0),
  };
}
