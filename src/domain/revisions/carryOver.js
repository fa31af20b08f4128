import { omit } from 'es-toolkit';
import { LOW_CONFIDENCE } from '../../constants/limits';
import { DETAIL_FIELDS, getDate, getDayNumber, setEvidence } from '../storedDay';

const CARRIED_FIELDS = [...DETAIL_FIELDS, 'scenes'];
const CARRIED_OVER_EVIDENCE = {
  confidence: LOW_CONFIDENCE,
  reason: 'carried_over',
  pageNumber: null,
  sourceText: null,
};

/** Giving a number to a day that had none is not a renumbering. */
export function isMovedOrRenumbered(storedDay, nextDay) {
  const storedNumber = getDayNumber(storedDay);
  return getDate(storedDay) !== getDate(nextDay) || (storedNumber !== null && storedNumber !== getDayNumber(nextDay));
}

/** Returns `day` without its call sheet, which was for another date or number, and with its other values flagged. */
export function carryOverValues(day) {
  return { ...day, manual: flagValues(day.manual), callSheet: {}, schedule: flagValues(day.schedule) };
}

/** Returns `day` without the carried-over flag on the manual edits of `fields`. */
export function confirmManualValues(day, fields) {
  return { ...day, manual: setEvidence(day.manual, omit(day.manual.evidence ?? {}, fields)) };
}

function flagValues(sourceValues) {
  const entries = CARRIED_FIELDS.filter((field) => sourceValues[field]?.length > 0).map((field) => [
    field,
    CARRIED_OVER_EVIDENCE,
  ]);
  return setEvidence(sourceValues, { ...sourceValues.evidence, ...Object.fromEntries(entries) });
}
