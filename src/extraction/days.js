import { maxBy, minBy } from 'es-toolkit';

import { LOW_CONFIDENCE } from '../constants/limits';
import { formatMinutes, MINUTES_PER_HOUR } from '../domain/dates';
import { findMyCall } from './crew/myCall';
import { createEvidence } from './evidence';
import { formatEpochDay } from './resolveDates';
import { getDuration, MAX_DAY_MINUTES, swapMeridiem } from './times';

/** A unit call printed as "1:00" to "4:59" is taken to be in the afternoon. */
const EARLIEST_USUAL_CALL_MINUTES = 5 * MINUTES_PER_HOUR;
const MIN_USUAL_DAY_MINUTES = 3 * MINUTES_PER_HOUR;

/** Builds the ExtractedDay of a section. `section.date` is its resolved date. */
export function buildDay(section, { department, matchTerms, isDateOrderGuessed }) {
  const { dateHeading, numberHeading } = section;
  const unitCall = resolveUnitCall(chooseTime(section, 'unitCall'), section);
  const wrap = resolveWrap(chooseTime(section, 'wrap'), unitCall);
  const unitBase = listBestValues(section, 'unitBase')[0];
  const { evidence: myCallEvidence, ...myCall } = findMyCall(section.crewEntries, unitCall, { department, matchTerms });
  const evidence = {
    date: createDateEvidence(section, isDateOrderGuessed && dateHeading.date.isNumeric),
    dayNumber: numberHeading?.isNumberDoubtful && createEvidence(numberHeading, 'scan_uncertain'),
    unitCall: unitCall?.reason && createEvidence(unitCall, unitCall.reason),
    myCall: myCallEvidence,
    wrap: wrap?.reason && createEvidence(wrap, wrap.reason),
    unitBase: unitBase?.reason && createEvidence(unitBase, unitBase.reason),
  };
  return {
    date: formatEpochDay(section.date.epochDay),
    dayNumber: numberHeading?.dayNumber ?? null,
    isAdvance: Boolean(section.mainSection),
    unitCall: unitCall ? formatMinutes(unitCall.minutes) : null,
    ...myCall,
    wrap: wrap ? formatMinutes(wrap.minutes) : null,
    unitBase: unitBase?.place ?? null,
    notes: null,
    scenes: null,
    castNumbers: null,
    evidence: Object.fromEntries(Object.entries(evidence).filter(([, entry]) => entry)),
  };
}

function createDateEvidence({ date, dateHeading, hasRivalDate }, isOrderGuessed) {
  const { day, month, year, isRange } = dateHeading.date;
  const reason = [
    date.hasWeekdayMismatch && 'weekday_mismatch',
    isOrderGuessed && day !== month && 'date_order_guessed',
    dateHeading.isDateDoubtful && 'scan_uncertain',
    (hasRivalDate || isRange) && 'several_values',
    date.isYearDoubtful && 'year_inferred',
  ].find(Boolean);
  if (reason) {
    return createEvidence(dateHeading, reason, LOW_CONFIDENCE);
  }
  return year === null ? createEvidence(dateHeading, 'year_inferred') : null;
}

function listBestValues({ values }, field) {
  const candidates = values.filter((value) => value.field === field);
  const bestRank = minBy(candidates, ({ rank }) => rank)?.rank;
  return candidates.filter(({ rank }) => rank === bestRank);
}

/** Among equal labels the one in the largest type wins, then the first. */
function chooseTime(section, field) {
  const candidates = listBestValues(section, field);
  const value = maxBy(candidates, ({ height }) => height);
  if (!value) {
    return null;
  }
  const { minutes } = value.time;
  const hasRival = candidates.some(({ time }) => time.minutes !== minutes);
  return { ...value, minutes, reason: value.reason ?? (hasRival ? 'several_values' : null) };
}

/** A bare "Call" could be anyone's on a sheet that lists people's calls, unless some of them share it. */
function resolveUnitCall(value, { crewEntries }) {
  if (value?.time.isMeridiemMissing && value.minutes < EARLIEST_USUAL_CALL_MINUTES) {
    return guessMeridiem(value);
  }
  const tableEntries = value?.isWeak ? crewEntries.filter(({ isInTable }) => isInTable) : [];
  const isUnconfirmed = tableEntries.length > 0 && tableEntries.every(({ time }) => time?.minutes !== value.minutes);
  return isUnconfirmed ? { ...value, reason: value.reason ?? 'weak_label' } : value;
}

function resolveWrap(value, unitCall) {
  if (!value?.time.isMeridiemMissing) {
    return value;
  }
  const duration = unitCall ? getDuration(unitCall.minutes, value.minutes) : 0;
  return duration >= MIN_USUAL_DAY_MINUTES && duration <= MAX_DAY_MINUTES ? value : guessMeridiem(value);
}

function guessMeridiem(value) {
  return { ...value, minutes: swapMeridiem(value.minutes), reason: value.reason ?? 'meridiem_guessed' };
}
