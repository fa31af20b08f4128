import { convertToMinutes, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../domain/dates';
import { findMatches, getSpan, joinAlternatives } from './patterns';
import { vocabulary } from './vocabulary';

const HOURS_PER_HALF_DAY = 12;
export const MINUTES_PER_HALF_DAY = HOURS_PER_HALF_DAY * MINUTES_PER_HOUR;

const MIN_DAY_MINUTES = 5 * MINUTES_PER_HOUR;
export const MAX_DAY_MINUTES = 16 * MINUTES_PER_HOUR;
const HOURS_STEP_MINUTES = 5;
const TENTH_OF_HOUR_MINUTES = 6;

const NAMED_TIME = joinAlternatives(Object.keys(vocabulary.namedTimes));
const HOUR_SUFFIX = joinAlternatives(vocabulary.hourSuffixes);

/** "7", "07", but not the end of "1/8", "#7", "1.07" or "d7" */
const HOUR = /(?<![\d#$£]|\b\d\d?\/|\d[.:]|\b[a-z])(\d{1,2})/.source;
/** ":30", ".30", "30", "h30", ":30:00" and the mistyped ";30" and ": 30" */
const MINUTE = /([:;.h]?|: (?=\d\d ?[ap]m))([0-5]\d)(?::[0-5]\d)?/.source;
/** "am", " p.m", "a" and the mistyped ":pm", but not the start of "p/u" or "a.d." */
const MERIDIEM = /[ :]?([ap]\.?m|[ap](?![./-][a-z]))/.source;
/** "07:00", "0700", "7a", "7:30 pm", "0700hrs", and a bare "7", which is a time only at the start of a range */
const CLOCK = `${HOUR}(?:${MINUTE})?(?:${MERIDIEM}|( ?(?:${HOUR_SUFFIX})))?(?![\\da-z%°]|[.:]\\d)`;
/** A count before a lettered job: "1 a camera operator" */
const COUNTED_LETTER_PATTERN = /^\d+ [ap] +[a-z\d]/;
/** A clock time, or "12 noon" or "midnight" (group 1). */
const TIME_PATTERN = new RegExp(`(?:\\b12(?:[:.]00)? ?|\\b)(${NAMED_TIME})\\b|${CLOCK}`, 'g');
/** Between the two times of a range: " - ", "–", " to " */
const RANGE_SEPARATOR_PATTERN = new RegExp(`^\\.? *(?:[-–—]+|${joinAlternatives(vocabulary.rangeWords)})[ .:']*$`);

/**
 * Returns a token for each time or range of times in lower case `text`. Its value has:
 * - `minutes` after midnight, and `rangeEnd`, the value of a range's second time or null;
 * - `isMeridiemMissing` for "7:00", which could be morning or evening;
 * - `isAmbiguous` for "1015", "1.20" and "4a", which could be an address, a page count or a scene.
 */
export function findTimes(text) {
  const clocks = findMatches(TIME_PATTERN, text).map(readClock).filter(Boolean);
  const tokens = [];
  for (let index = 0; index < clocks.length; index += 1) {
    const clock = clocks[index];
    const next = clocks[index + 1];
    if (next && isRange(text, clock, next)) {
      tokens.push({ type: 'time', value: readRange(clock, next), start: clock.start, end: next.end });
      index += 1;
    } else if (!clock.isBareHour) {
      tokens.push({ type: 'time', value: clock, start: clock.start, end: clock.end });
    }
  }
  return tokens;
}

/** Returns the minutes from `startMinutes` to the next occurrence of `endMinutes`. */
export function getDuration(startMinutes, endMinutes) {
  return (endMinutes - startMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** True for a range of the length of a shooting day. Hours are set to five minutes; sunrise and sunset are not. */
export function isWorkingDay({ minutes, rangeEnd }) {
  const duration = rangeEnd ? getDuration(minutes, rangeEnd.minutes) : 0;
  const isRounded = minutes % HOURS_STEP_MINUTES === 0 && duration % HOURS_STEP_MINUTES === 0;
  const durations = rangeEnd?.isMeridiemMissing ? [duration, duration - MINUTES_PER_HALF_DAY] : [duration];
  return isRounded && durations.some((length) => length >= MIN_DAY_MINUTES && length <= MAX_DAY_MINUTES);
}

/** A call is set to five minutes, or to tenths of an hour in North America. Any other time is a stamp or a sunrise. */
export function isRoundTime({ minutes }) {
  return minutes % HOURS_STEP_MINUTES === 0 || minutes % TENTH_OF_HOUR_MINUTES === 0;
}

export function swapMeridiem(minutes) {
  return (minutes + MINUTES_PER_HALF_DAY) % MINUTES_PER_DAY;
}

function readClock(match) {
  const [, name, hourText, separator, minuteText, meridiem, suffix] = match;
  if (name) {
    const minutes = convertToMinutes(vocabulary.namedTimes[name]);
    return { minutes, rangeEnd: null, hasMeridiem: true, ...getSpan(match) };
  }
  const hour = Number(hourText);
  const isTwelveHour = hour >= 1 && hour <= HOURS_PER_HALF_DAY;
  const isUnpadded = hourText.length === 1;
  // "130" is a count and "0:30" is a duration.
  const isNumber = minuteText ? isUnpadded && (hour === 0 || !(separator || meridiem)) : !isTwelveHour || suffix;
  if (isNumber || hour > 2 * HOURS_PER_HALF_DAY || COUNTED_LETTER_PATTERN.test(match.input.slice(match.index))) {
    return null;
  }
  const hasMeridiem = Boolean(meridiem) && isTwelveHour;
  const hourOfDay = hasMeridiem ? (hour % HOURS_PER_HALF_DAY) + (meridiem[0] === 'p' ? HOURS_PER_HALF_DAY : 0) : hour;
  return {
    minutes: (hourOfDay * MINUTES_PER_HOUR + Number(minuteText ?? 0)) % MINUTES_PER_DAY,
    rangeEnd: null,
    hasMeridiem,
    isBareHour: !minuteText && !meridiem,
    isPadded: hourText[0] === '0',
    isMeridiemMissing: !meridiem && isTwelveHour && separator !== '' && hourText[0] !== '0',
    isAmbiguous: separator !== ':' && !meridiem?.endsWith('m'),
    ...getSpan(match),
  };
}

/** A bare hour starts a range in "9-5pm" and "9 to 5pm", but not in "day 9 - 5pm". */
function isRange(text, first, second) {
  const separator = text.slice(first.end, second.start);
  if (second.isBareHour || !RANGE_SEPARATOR_PATTERN.test(separator)) {
    return false;
  }
  return !first.isBareHour || (second.hasMeridiem && (separator.length === 1 || separator.trim().length > 1));
}

/** In "1:00 - 2:00 pm" the start takes the meridiem that keeps the range within 12 hours. */
function readRange(first, second) {
  if (!first.isMeridiemMissing || !second.hasMeridiem) {
    return { ...first, rangeEnd: second };
  }
  const isAfternoon = getDuration(first.minutes, second.minutes) > MINUTES_PER_HALF_DAY;
  return {
    ...first,
    minutes: isAfternoon ? swapMeridiem(first.minutes) : first.minutes,
    isAmbiguous: false,
    rangeEnd: second,
  };
}
