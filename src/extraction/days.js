import { maxBy, minBy } from 'es-toolkit';

import { LOW_CONFIDENCE } from '../constants/limits';
import { formatMinutes, MINUTES_PER_HOUR } from '../domain/dates';
import { findMyCall } from './crew/myCall';
import { createEvidence } from './evidence';
import { formatEpochDay } from './resolveDates';
import { MIN_DISPLAY_SIZE_RATIO } from './timeLabels';
import { getDuration, MAX_DAY_MINUTES, swapMeridiem } from './times';

/** A unit call printed as "1:00" to "4:59" is taken to be in the afternoon. */
const EARLIEST_USUAL_CALL_MINUTES = 5 * MINUTES_PER_HOUR;
const MIN_USUAL_DAY_MINUTES = 3 * MINUTES_PER_HOUR;

/** Builds the ExtractedDay of a section. `section.date` is its resolved date. */
export function buildDay(section, { department, matchTerms, isDateOrderGuessed }) {
  const { dateHeading, numberHeading } = section;
  const unitCall = resolveUnitCall(chooseUnitCall(section), section);
  const wrap = resolveWrap(chooseWrap(section, unitCall), unitCall);
  const unitBase = listBestValues(section.values, 'unitBase')[0];
  const { evidence: myCallEvidence, ...myCall } = findMyCall(section.crewEntries, unitCall, { department, matchTerms });
  const evidence = {
    date: createDateEvidence(section, isDateOrderGuessed && dateHeading.date.isNumeric),
    dayNumber: numberHeading?.isNumberUncertain && createEvidence(numberHeading, 'scan_uncertain'),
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
    unitBase: unitBase?.address ?? null,
    notes: null,
    scenes: null,
    castNumbers: null,
    evidence: Object.fromEntries(Object.entries(evidence).filter(([, entry]) => entry)),
  };
}

function createDateEvidence({ date, dateHeading, hasConflictingDate }, isOrderGuessed) {
  const { day, month, year, isRange } = dateHeading.date;
  const reason = [
    date.hasWeekdayMismatch && 'weekday_mismatch',
    isOrderGuessed && day !== month && 'date_order_guessed',
    dateHeading.isDateUncertain && 'scan_uncertain',
    (hasConflictingDate || isRange) && 'several_values',
    date.isYearUncertain && 'year_inferred',
  ].find(Boolean);
  if (reason) {
    return createEvidence(dateHeading, reason, LOW_CONFIDENCE);
  }
  return year === null ? createEvidence(dateHeading, 'year_inferred') : null;
}

function listBestValues(values, field) {
  const candidates = values.filter((value) => value.field === field);
  const bestRank = minBy(candidates, ({ rank }) => rank)?.rank;
  return candidates.filter(({ rank }) => rank === bestRank);
}

/** Among equal labels the unit call in the largest type wins, then the first. A larger time under a weaker label conflicts. */
function chooseUnitCall(section) {
  const candidates = listBestValues(section.values, 'unitCall');
  const value = maxBy(candidates, ({ height }) => height);
  const isLarger = ({ isWeak, height }) => isWeak && height >= MIN_DISPLAY_SIZE_RATIO * value.height;
  return value && flagConflict(value, [...candidates, ...section.values.filter(isLarger)]);
}

/**
 * A wrap at the unit call is the call itself, beside a box that is filled in on the day. A range without a label is the
 * day's hours only if it starts with the day.
 */
function isPossibleWrap({ time, unlabelledStart }, unitCall) {
  const isOtherRange = Math.abs(unlabelledStart - unitCall?.minutes) > MINUTES_PER_HOUR;
  return !isOtherRange && (time.isMeridiemMissing || time.minutes !== unitCall?.minutes);
}

/** The last wrap ends the day. */
function chooseWrap({ values }, unitCall) {
  const getDayLength = ({ time }) => getDuration(unitCall?.minutes ?? EARLIEST_USUAL_CALL_MINUTES, time.minutes);
  const candidates = listBestValues(
    values.filter((value) => value.time && isPossibleWrap(value, unitCall)),
    'wrap',
  );
  const value = maxBy(candidates, getDayLength);
  return value && flagConflict(value, candidates);
}

function flagConflict(value, candidates) {
  const { minutes } = value.time;
  const hasConflict = candidates.some(({ time }) => time.minutes !== minutes);
  return { ...value, minutes, reason: value.reason ?? (hasConflict ? 'several_values' : null) };
}

/** A bare "Call" could be anyone's on a sheet that lists people's calls, unless some of them share it. */
function resolveUnitCall(value, { crewEntries }) {
  if (value?.time.isMeridiemMissing && isAfternoonCall(value.minutes, crewEntries)) {
    return guessMeridiem(value);
  }
  const tableEntries = value?.isWeak ? crewEntries.filter(({ isInTable }) => isInTable) : [];
  const isUnconfirmed = tableEntries.length > 0 && tableEntries.every(({ time }) => time?.minutes !== value.minutes);
  return isUnconfirmed ? { ...value, reason: value.reason ?? 'weak_label' } : value;
}

/** A crew member with the same call shows its meridiem. */
function isAfternoonCall(minutes, crewEntries) {
  const isStated = (candidate) => crewEntries.some(({ time }) => time?.hasMeridiem && time.minutes === candidate);
  return !isStated(minutes) && (isStated(swapMeridiem(minutes)) || minutes < EARLIEST_USUAL_CALL_MINUTES);
}

function resolveWrap(value, unitCall) {
  const duration = value && unitCall ? getDuration(unitCall.minutes, value.minutes) : 0;
  if (!value || (duration >= MIN_USUAL_DAY_MINUTES && duration <= MAX_DAY_MINUTES)) {
    return value;
  }
  if (value.time.isMeridiemMissing) {
    return guessMeridiem(value);
  }
  return unitCall ? { ...value, reason: value.reason ?? 'weak_label' } : value;
}

function guessMeridiem(value) {
  return { ...value, minutes: swapMeridiem(value.minutes), reason: value.reason ?? 'meridiem_guessed' };
}
