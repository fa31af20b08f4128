import { DETAIL_FIELDS, IDENTITY_FIELDS, applyManualEdit } from '../storedDay';
import { carryOverValues, confirmManualValues, isMovedOrRenumbered } from './carryOver';
import { applyConflictChoices, findConflicts } from './conflicts';
import { applyStatedDetails, applyStatedIdentity } from './statedValues';

/**
 * Returns `{ day, conflicts }`: `storedDay` after the import of `pdfDay`. `edits` are the values that the user typed
 * in the preview; they saw the PDF's value there, so those fields raise no conflict.
 */
export function mergeDay(storedDay, pdfDay, edits, resolutions) {
  const { extractedDay, source } = pdfDay;

  function resolveFields(fields, updatedSource, previousDay, day) {
    const uneditedFields = fields.filter((field) => edits[field] === undefined);
    const conflicts = findConflicts({ previousDay, day, source: updatedSource, fields: uneditedFields, resolutions });
    return { day: applyManualEdit(applyConflictChoices(day, updatedSource, conflicts), edits), conflicts };
  }

  // The date and number come first, since they decide whether the stored call sheet still applies.
  const identity = resolveFields(IDENTITY_FIELDS, 'schedule', storedDay, applyStatedIdentity(storedDay, extractedDay));
  const datedDay = isMovedOrRenumbered(storedDay, identity.day) ? carryOverValues(identity.day) : identity.day;
  const details = resolveFields(DETAIL_FIELDS, source, datedDay, applyStatedDetails(datedDay, extractedDay, source));

  const confirmedFields = [
    ...DETAIL_FIELDS.filter((field) => extractedDay[field] === details.day.manual[field]),
    ...details.conflicts.map(({ field }) => field),
  ];
  return {
    day: confirmManualValues(details.day, confirmedFields),
    conflicts: [...identity.conflicts, ...details.conflicts],
  };
}
