import { addStoredDay, editStoredDay, setStoredDaysDeleted } from '../../src/domain/dayEdits';
import { applyRevision } from '../../src/domain/revisions/applyRevision';
import { DEFAULT_CHOICES } from '../../src/domain/revisions/choices';
import { assignDayIds } from '../../src/domain/revisions/pdfDays';
import { createPreview } from '../../src/domain/revisions/preview';
import { getShootDays } from '../../src/domain/shootDays';
import { createFakeCrypto } from '../fakeCrypto';

// Drives the pure revision rules without a store.

export const EMPTY_PRODUCTION = {
  id: 'production',
  days: [],
  currentRevisionId: null,
  revisions: [],
  changeLog: [],
  undoSnapshot: null,
};

const { createId } = createFakeCrypto();

/** Returns the preview of `schedule`, which is given day IDs unless it has them. Other options are the choices. */
export function previewSchedule(production, schedule, { today = '2027-05-17', ...choices } = {}) {
  return createPreview({
    production,
    schedule: schedule.days.every(({ id }) => id) ? schedule : assignDayIds(schedule, createId),
    choices: { ...DEFAULT_CHOICES, ...choices },
    today,
  });
}

/** Returns `production` after confirming the preview of `schedule`. */
export function importSchedule(production, schedule, options) {
  const id = createId();
  return applyRevision(production, previewSchedule(production, schedule, options), {
    id,
    importedAt: '2027-05-17T09:00:00.000Z',
    fileName: 'Harbour Lights call sheet.pdf',
    fileHash: id.padEnd(64, '0'),
    pageCount: 1,
    mode: 'basic',
    department: 'Camera',
    matchTerms: ['2nd AC', 'DIT'],
  });
}

/** Returns a production that has imported `schedules` in order, with the default choices. */
export function createProductionFrom(...schedules) {
  return schedules.reduce((production, schedule) => importSchedule(production, schedule), EMPTY_PRODUCTION);
}

export function getDayId(production, dayNumber) {
  return getShootDays(production).find((day) => day.dayNumber === dayNumber).id;
}

export function editDay(production, dayNumber, values) {
  return { ...production, days: editStoredDay(production.days, getDayId(production, dayNumber), values) };
}

export function addDay(production, values) {
  return { ...production, days: addStoredDay(production.days, createId(), values) };
}

export function deleteDays(production, dayNumbers) {
  const dayIds = dayNumbers.map((dayNumber) => getDayId(production, dayNumber));
  return { ...production, days: setStoredDaysDeleted(production.days, dayIds, true) };
}

/** Returns text such as `3 06-09 Block 1` for each of `shootDays`. */
export function describeDays(shootDays) {
  return shootDays.map(({ dayNumber, date, block, unit }) =>
    [dayNumber, date.slice(5), block, unit].filter((part) => part !== null).join(' '),
  );
}

/** Returns text such as `moved 3 06-10` for each row of `preview`. */
export function describeChanges(preview) {
  return preview.dayChanges.map(({ kind, before, after }) => `${kind} ${describeDays([after ?? before])}`);
}
