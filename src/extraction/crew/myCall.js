import { groupBy, maxBy, minBy, uniqBy } from 'es-toolkit';

import { LOW_CONFIDENCE } from '../../constants/limits';
import { formatMinutes, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../domain/dates';
import { cleanText, createEvidence } from '../evidence';
import { getDuration, MINUTES_PER_HALF_DAY, swapMeridiem } from '../times';
import { findMatchingEntries } from './matchTerms';

/** Stands in for the unit call on a sheet that has none, to order calls and to choose a missing meridiem. */
const TYPICAL_CALL_MINUTES = 10.5 * MINUTES_PER_HOUR;
/** A call further than this from the unit call is probably a typing error, or not a call. */
const MAX_USUAL_OFFSET_MINUTES = 6 * MINUTES_PER_HOUR;
/** A call this long before the unit call on the clock is after midnight on a night shoot. */
const MIN_NEXT_DAY_OFFSET_MINUTES = 14 * MINUTES_PER_HOUR;
/** The confidence of the earliest of a department's calls, unless it is one person's and far ahead of the rest. */
const EARLIEST_CALL_CONFIDENCE = 0.7;
const MAX_USUAL_LEAD_MINUTES = 2 * MINUTES_PER_HOUR;
const MAX_DURATION_MINUTES = 3 * MINUTES_PER_HOUR;
const MAX_OPTION_COUNT = 20;

/**
 * Returns `{ myCall, isMyCallFallback, callStatus, callOptions, evidence }` from a day's crew entries: the row that names
 * a match term, else the department's earliest call, else `unitCall`, which is a value with `minutes` or null.
 */
export function findMyCall(allEntries, unitCall, { department, matchTerms }) {
  const entries = allEntries.flatMap((entry) => applyUnitCall(entry, unitCall));
  const matching = findMatchingEntries(entries, matchTerms, department);
  const members = entries.filter(({ departments }) => departments.includes(department));
  const certainMembers = members.filter(isCertainMember);
  const rows = [matching, certainMembers, members].find((candidates) => candidates.length > 0) ?? [];
  const calls = resolveCalls(rows, unitCall);
  if (calls.length === 0) {
    return createFallback(unitCall, rows === members ? null : rows.find(({ status }) => status), entries);
  }
  const earliest = minBy(calls, ({ offset }) => offset);
  const candidates = rows === matching ? calls : resolveCalls(members, unitCall);
  const hasChoice = candidates.some(({ minutes }) => minutes !== earliest.minutes);
  return {
    myCall: formatMinutes(earliest.minutes),
    isMyCallFallback: false,
    callStatus: null,
    callOptions: hasChoice ? listOptions(candidates) : [],
    evidence:
      explainUncertainTime(earliest, calls, unitCall) ??
      (rows === matching
        ? createEvidence(earliest, hasChoice || calls.length < rows.length ? 'ambiguous_row' : 'match_term_row')
        : explainDepartmentCall(earliest, calls, candidates, { department, matchTerms })),
  };
}

function isCertainMember({ basis }) {
  return basis === 'role' || basis === 'heading';
}

/** Times a relative pre-call. An activity in a running order may be a call only if it is before the unit call. */
function applyUnitCall(entry, unitCall) {
  if (entry.leadMinutes !== null && unitCall) {
    return {
      ...entry,
      time: { minutes: getDuration(entry.leadMinutes % MINUTES_PER_DAY, unitCall.minutes), hasMeridiem: true },
    };
  }
  if (entry.isActivity) {
    return unitCall && entry.time?.minutes >= unitCall.minutes ? [] : { ...entry, basis: 'guess' };
  }
  return entry;
}

/** Adds `minutes`, with a missing meridiem resolved, and `offset`, the minutes after the unit call. */
function resolveCalls(entries, unitCall) {
  const getOffset = (minutes) => {
    const offset = minutes - (unitCall?.minutes ?? TYPICAL_CALL_MINUTES);
    return offset < -MIN_NEXT_DAY_OFFSET_MINUTES ? offset + MINUTES_PER_DAY : offset;
  };
  // "Lighting 01:00" on a strip is an estimated duration, unless the unit is called at about that hour.
  const isDuration = ({ time, isInTable, offset }) =>
    !isInTable &&
    !time.hasMeridiem &&
    time.minutes < MAX_DURATION_MINUTES &&
    (!unitCall || Math.abs(offset) > MAX_USUAL_LEAD_MINUTES);
  return entries
    .filter(({ time }) => time)
    .map((entry) => {
      const { minutes: printed, isMeridiemMissing } = entry.time;
      const isSwapped =
        isMeridiemMissing && Math.abs(getOffset(printed)) > MINUTES_PER_HALF_DAY / 2 && printed < MINUTES_PER_HALF_DAY;
      const minutes = isSwapped ? swapMeridiem(printed) : printed;
      return { ...entry, minutes, isSwapped, offset: getOffset(minutes) };
    })
    .filter((call) => !isDuration(call));
}

/** A missing call cites the page that lists most of the crew's calls, since that is where the user would look. */
function createFallback(unitCall, untimedRow, entries) {
  const crewEntries = entries.filter(({ departments }) => departments.length > 0);
  const [crewEntry] =
    maxBy(Object.values(groupBy(crewEntries, ({ pageNumber }) => pageNumber)), ({ length }) => length) ?? [];
  const source = untimedRow ?? (unitCall && { ...unitCall, pageNumber: (crewEntry ?? unitCall).pageNumber });
  return {
    myCall: unitCall ? formatMinutes(unitCall.minutes) : null,
    isMyCallFallback: true,
    callStatus: untimedRow?.status ?? null,
    callOptions: [],
    evidence: source && createEvidence(source, untimedRow ? 'call_not_timed' : 'no_department_call'),
  };
}

function listOptions(calls) {
  return uniqBy(calls, ({ roleWords, minutes }) => `${roleWords} ${minutes}`)
    .sort((first, second) => first.offset - second.offset)
    .slice(0, MAX_OPTION_COUNT)
    .map(({ role, minutes, pageNumber }) => ({ role: cleanText(role), time: formatMinutes(minutes), pageNumber }));
}

function explainUncertainTime(call, calls, unitCall) {
  const reason = [
    calls.every(({ minutes, isUncertain }) => isUncertain || minutes !== call.minutes) && 'scan_uncertain',
    call.isSwapped && 'meridiem_guessed',
    unitCall && Math.abs(call.offset) > MAX_USUAL_OFFSET_MINUTES && 'ambiguous_row',
  ].find(Boolean);
  return reason ? createEvidence(call, reason) : null;
}

/**
 * The earliest call is ambiguous when a row that may belong to the department is earlier still, or when the rows that
 * state it are less surely the department's than the rows that state another.
 */
function explainDepartmentCall(earliest, calls, candidates, { department, matchTerms }) {
  const getCertainty = ({ basis, departments, headingDepartments, isInTable }) =>
    Number(basis === 'role' && (departments.length === 1 || !isInTable)) +
    Number(headingDepartments.includes(department) || !isInTable);
  const agreeing = calls.filter(({ minutes }) => minutes === earliest.minutes);
  const certainty = agreeing.reduce((best, call) => Math.max(best, getCertainty(call)), 0);
  const isAmbiguous =
    !isCertainMember(earliest) ||
    candidates.some(({ offset }) => offset < earliest.offset) ||
    calls.some((call) => getCertainty(call) > certainty);
  if (isAmbiguous) {
    return createEvidence(earliest, 'ambiguous_row');
  }
  if (agreeing.length === calls.length) {
    return createEvidence(earliest, 'department_row');
  }
  // A match term that names no row means that the user's own row was not found.
  const isUsual =
    matchTerms.length === 0 &&
    calls.filter(({ offset }) => offset - earliest.offset <= MAX_USUAL_LEAD_MINUTES).length > 1;
  return createEvidence(earliest, 'earliest_of_several', isUsual ? EARLIEST_CALL_CONFIDENCE : LOW_CONFIDENCE);
}
