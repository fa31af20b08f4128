import { isEqual, pick, uniqWith } from 'es-toolkit';

import { getShootDays } from '../shootDays';

/** The fields of a production that its events are built from. */
const SYNC_INPUT_FIELDS = ['name', 'calendarId', 'kitPrepEnabled', 'timeZone', 'formatSettings', 'days'];

function hasSameSyncInputs(production, otherProduction) {
  return SYNC_INPUT_FIELDS.every((field) => production[field] === otherProduction[field]);
}

/** A search scope bounds where a production's events can be, including any that an interrupted sync left unlinked. */
function createSearchScope(production, dates, formerTargets = []) {
  if (dates.length === 0) return null;
  const target = pick(production, ['calendarId', 'calendarTitle', 'calendarSourceName']);
  return {
    targets: uniqWith([...formerTargets, target], isEqual),
    firstDate: dates.reduce((firstDate, date) => (date < firstDate ? date : firstDate)),
    lastDate: dates.reduce((lastDate, date) => (date > lastDate ? date : lastDate)),
  };
}

/** Returns `production` as it must be stored before any of its events is written. */
export function markNeedsResync(production) {
  const { targets, firstDate, lastDate } = production.searchScope ?? {};
  const dates = [firstDate, lastDate, ...getShootDays(production).map((day) => day.date)].filter(Boolean);
  return {
    ...production,
    status: 'needs_resync',
    searchScope: createSearchScope(production, dates, targets),
  };
}

/** Returns `nextProduction`, marked as waiting for a sync when the change from `production` affects its events. */
export function trackSyncInputs(production, nextProduction, deviceTimeZone) {
  const isStillDraft = nextProduction.status === 'draft' && nextProduction.days.length === 0;
  if (isStillDraft || hasSameSyncInputs(production, nextProduction)) return nextProduction;
  return markNeedsResync({ ...nextProduction, timeZone: nextProduction.timeZone ?? deviceTimeZone });
}

/** Records a completed sync of `syncedProduction`. A `production` that was edited meanwhile still needs another. */
export function markSynced(production, { syncedProduction, eventLinks, kitReminders }) {
  const linkedProduction = { ...production, eventLinks, kitReminders, syncError: null };
  if (!hasSameSyncInputs(production, syncedProduction)) return linkedProduction;

  const dates = eventLinks.map((link) => link.start.slice(0, 10));
  return {
    ...linkedProduction,
    status: 'synced',
    // A former calendar can still hold past kit prep events.
    searchScope: createSearchScope(production, dates, production.searchScope?.targets),
  };
}
