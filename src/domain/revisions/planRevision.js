import { applyManualEdit, createManualDay, listEditableFields } from '../storedDay';
import { createAddedDayFactory } from './addedDays';
import { joinNearestBlock } from './blocks';
import { createSections } from './candidates';
import { createRemovalConflict, getRemovalId } from './conflicts';
import { findDuplicateDays, findMissingDayNumbers } from './dayNumbers';
import { matchDays } from './matching';
import { mergeDay } from './mergeDay';
import { findOmittedDays } from './omission';
import { listPdfDays } from './pdfDays';
import { getDefaultScope, isScopeAmbiguous } from './scope';

/**
 * Decides what the import of `schedule` does to each day. The plan has one outcome for every stored or added day:
 * `{ storedDay, nextDay, conflicts, pdfDay?, removalReason? }`, where `storedDay` is null for an added day and
 * `nextDay` for a removed one.
 */
export function planRevision({ storedDays, schedule, choices, today }) {
  const sections = createSections(storedDays, listPdfDays(schedule, choices.edits));
  const scope = choices.scope ?? getDefaultScope(schedule.kind, sections, today);
  const matches = matchDays(sections, scope, today);
  const omittedDays = findOmittedDays(sections, matches, today);

  const listedOutcomes = planListedDays(sections, matches, createAddedDayFactory(storedDays, scope), choices);
  const listedDays = listedOutcomes.map(({ nextDay }) => nextDay);

  const matchedDays = new Set(listedOutcomes.map(({ storedDay }) => storedDay));
  const unmatchedDays = storedDays.filter((day) => !matchedDays.has(day));
  const removalReasons = new Map([
    ...findDuplicateDays(unmatchedDays, listedDays, today).map((day) => [day, 'duplicate']),
    ...(scope === 'replace' ? omittedDays : []).map((day) => [day, 'omitted']),
  ]);

  const handAddedDays = choices.handAddedDayIds
    .map((id) => joinNearestBlock(createManualDay({ id, ...choices.edits[id] }), [...listedDays, ...unmatchedDays]))
    .map((day) => applyDeletion(day, choices));

  const keepsOmittedDays = scope === 'update' && schedule.kind === 'schedule';
  return {
    scope,
    isScopeQuestionOpen: choices.scope === null && isScopeAmbiguous(schedule.kind, sections, today),
    omittedDayCount: keepsOmittedDays ? omittedDays.filter((day) => !day.isDeleted).length : 0,
    missingDayNumbers: findMissingDayNumbers(listedDays, handAddedDays),
    listedDays,
    outcomes: [
      ...unmatchedDays.map((day) => planUnmatchedDay(day, removalReasons.get(day), choices)),
      ...listedOutcomes,
      ...handAddedDays.map((nextDay) => ({ storedDay: null, nextDay, conflicts: [] })),
    ],
  };
}

/** Returns the StoredDays that the production has once `plan` is applied. */
export function listNextDays(plan) {
  return plan.outcomes.map(({ nextDay }) => nextDay).filter((day) => day !== null);
}

function planListedDays(sections, matches, createAddedDay, choices) {
  return sections.flatMap(({ pdfDays, candidates }) =>
    pdfDays.map((pdfDay) => {
      const storedDay = matches.get(pdfDay)?.day ?? null;
      const baseDay = storedDay ?? createAddedDay(pdfDay, candidates);
      const edits = { ...choices.edits[baseDay.id], ...choices.edits[pdfDay.id] };
      const { day, conflicts } = mergeDay(baseDay, pdfDay, edits, choices.resolutions);
      const labelledDay = pdfDay.block === null ? day : { ...day, block: pdfDay.block, isBlockInferred: false };
      const nextDay = applyDeletion({ ...labelledDay, isOmissionSettled: false }, choices);
      return { storedDay, nextDay, conflicts, pdfDay };
    }),
  );
}

function planUnmatchedDay(storedDay, removalReason, choices) {
  const edits = choices.edits[storedDay.id];
  const day = applyDeletion(edits ? applyManualEdit(storedDay, edits) : storedDay, choices);
  const keptDay = removalReason === 'omitted' ? { ...day, isOmissionSettled: true } : day;
  // A deleted day stays stored, so that it is still deleted if a later PDF lists it again.
  if (!removalReason || day.isDeleted) return { storedDay, nextDay: keptDay, conflicts: [] };

  const isEdited = listEditableFields(day.manual).length > 0;
  const defaultChoice = isEdited || removalReason === 'duplicate' ? 'keep' : 'use_new';
  const choice = choices.resolutions[getRemovalId(day.id)] ?? defaultChoice;
  return {
    storedDay,
    nextDay: choice === 'keep' ? keptDay : null,
    conflicts: isEdited && removalReason === 'omitted' ? [createRemovalConflict(day, choice)] : [],
    removalReason,
  };
}

function applyDeletion(day, choices) {
  const isDeleted = choices.deletions[day.id] ?? day.isDeleted;
  return isDeleted === day.isDeleted ? day : { ...day, isDeleted };
}
