import { intersection, pick, uniq } from 'es-toolkit';
import { deriveShootDay, getShootDays } from '../shootDays';
import { getBlockKey } from './blocks';
import { countChanges, findEarlierCalls, listChanges, subtractDates } from './changes';
import { compareDays } from './dayChanges';
import { listNextDays, planRevision } from './planRevision';
import { findShiftedRuns } from './shiftedRuns';

/**
 * Returns what importing `schedule` (with day IDs) into `production` would do, given the user's `choices`.
 * A first import is a revision of a production with no days. `storedDays`, `blockKeys` and `editIds` are for the store.
 */
export function createPreview({ production, schedule, choices, today }) {
  const plan = planRevision({ storedDays: production.days, schedule, choices, today });
  const storedDays = listNextDays(plan);
  const days = getShootDays({ days: storedDays });
  const comparedDays = compareDays(plan.outcomes);
  const dayChanges = comparedDays.filter(({ kind }) => kind !== 'unchanged');

  const isFirstImport = production.days.length === 0;
  const hasOpenConflict = dayChanges.some(({ conflicts }) => conflicts.some(({ choice }) => choice === null));
  return {
    isFirstImport,
    ...pick(schedule, ['kind', 'issueDate', 'dateOrder', 'isDateOrderAmbiguous']),
    ...getColour(schedule, choices),
    ...compareWithRevision(schedule, findSupersededRevision(production, schedule, plan)),
    ...pick(plan, ['isScopeQuestionOpen', 'omittedDayCount', 'missingDayNumbers']),
    importScope: plan.scope,
    scopeBlocks: uniq(plan.listedDays.map((day) => deriveShootDay(day).block)).filter((block) => block !== null),
    days,
    dayChanges,
    changes: listChanges(dayChanges),
    counts: countChanges(comparedDays),
    shiftedRuns: findShiftedRuns(plan.outcomes, comparedDays),
    gainedDates: subtractDates(days, getShootDays(production)),
    freedDates: subtractDates(getShootDays(production), days),
    earlierCalls: findEarlierCalls(dayChanges),
    canConfirm: !plan.isScopeQuestionOpen && !hasOpenConflict && (!isFirstImport || days.length > 0),
    storedDays,
    blockKeys: uniq(plan.listedDays.map(getBlockKey)),
    editIds: getEditIds(plan),
  };
}

function getColour(schedule, { colour = schedule.colour }) {
  return { colour, colourName: colour === schedule.colour ? schedule.colourName : null };
}

/** Returns the latest schedule of the blocks that this one revises. A call sheet or a new block supersedes none. */
function findSupersededRevision(production, schedule, plan) {
  if (schedule.kind !== 'schedule' || plan.scope === 'append') return null;
  const revisedDays = plan.outcomes
    .filter(({ pdfDay }) => pdfDay)
    .map(({ storedDay, nextDay }) => storedDay ?? nextDay);
  const blockKeys = uniq(revisedDays.map(getBlockKey));
  return production.revisions.findLast(
    (revision) => revision.kind === 'schedule' && intersection(revision.blockKeys, blockKeys).length > 0,
  );
}

function compareWithRevision({ issueDate }, revision) {
  const currentIssueDate = revision?.issueDate ?? null;
  return {
    previousColour: revision?.colour ?? null,
    previousColourName: revision?.colourName ?? null,
    currentIssueDate,
    isOlderRevision: issueDate !== null && currentIssueDate !== null && issueDate < currentIssueDate,
  };
}

/** Returns, by day ID, the key of `choices.edits` under which an edit of that day belongs. */
function getEditIds(plan) {
  const outcomes = plan.outcomes.filter(({ nextDay }) => nextDay !== null);
  return Object.fromEntries(outcomes.map(({ nextDay, pdfDay }) => [nextDay.id, pdfDay?.id ?? nextDay.id]));
}
