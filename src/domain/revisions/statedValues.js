import { isNil, omitBy, pick, pickBy } from 'es-toolkit';
import { LOW_CONFIDENCE } from '../../constants/limits';
import { IDENTITY_FIELDS, encodeScene, getDayNumber, omitFields, setEvidence } from '../storedDay';

/** Returns `day` with the date and day number that `extractedDay` states. */
export function applyStatedIdentity(day, extractedDay) {
  const keepsNumber = extractedDay.isAdvance && getDayNumber(day) !== null;
  const statedValues = omitBy(pick(extractedDay, keepsNumber ? ['date'] : IDENTITY_FIELDS), isNil);
  // An uncertain reading that agrees with the stored value does not make that value uncertain.
  const values = omitBy(
    statedValues,
    (value, field) => value === day.schedule[field] && isLowConfidence(extractedDay.evidence[field]),
  );
  return { ...day, schedule: overwriteValues(day.schedule, values, extractedDay.evidence) };
}

/** Returns `day` with the times, base, notes and scenes that `extractedDay` states, stored under `source`. */
export function applyStatedDetails(day, extractedDay, source) {
  const storedValues = day[source];
  const values = {
    ...omitBy(pick(extractedDay, ['unitCall', 'wrap', 'unitBase', 'notes', 'castNumbers']), isNil),
    ...(statesMyCall(extractedDay, storedValues) && getCallValues(extractedDay)),
    ...(extractedDay.scenes && { scenes: extractedDay.scenes.map(encodeScene) }),
  };
  const isWrapOutdated = Boolean(storedValues.unitCall) && changesUnitCall(extractedDay, storedValues);
  const retainedValues = isWrapOutdated ? omitFields(storedValues, ['wrap']) : storedValues;
  return { ...day, [source]: overwriteValues(retainedValues, values, extractedDay.evidence) };
}

function changesUnitCall(extractedDay, storedValues) {
  return extractedDay.unitCall !== null && extractedDay.unitCall !== storedValues.unitCall;
}

/** An advance rarely prints department calls, so its silence withdraws one only if the unit call changed. */
function statesMyCall(extractedDay, storedValues) {
  if (getPersonalCall(extractedDay) !== null || extractedDay.callStatus !== null) return true;
  return extractedDay.isAdvance ? changesUnitCall(extractedDay, storedValues) : extractedDay.unitCall !== null;
}

function getPersonalCall({ myCall, isMyCallFallback }) {
  return isMyCallFallback ? null : myCall;
}

function getCallValues(extractedDay) {
  const { callStatus, callOptions } = extractedDay;
  return {
    myCall: getPersonalCall(extractedDay),
    ...(callStatus !== null && { callStatus }),
    ...(callOptions.length > 0 && { callOptions }),
  };
}

/** Evidence is stored only where the user is shown it: for their own call, and for a low-confidence value. */
function overwriteValues(storedValues, values, evidence) {
  const retainedValues = omitFields(storedValues, Object.keys(values));
  const shownEvidence = pickBy(
    pick(evidence, Object.keys(values)),
    (fieldEvidence, field) => field === 'myCall' || isLowConfidence(fieldEvidence),
  );
  return setEvidence({ ...retainedValues, ...values }, { ...retainedValues.evidence, ...shownEvidence });
}

function isLowConfidence(fieldEvidence) {
  return (fieldEvidence?.confidence ?? 1) <= LOW_CONFIDENCE;
}
