import * as fc from 'fast-check';

import { addDaysToIsoDate } from '../../../src/domain/dates';

// Values come from small sets, so that imports, edits and deletions often concern the same day.
const FIRST_DATE = '2027-06-07';
const date = fc.oneof(
  { weight: 9, arbitrary: fc.nat(6).map((offset) => addDaysToIsoDate(FIRST_DATE, offset)) },
  { weight: 1, arbitrary: fc.constant('2027-11-01') },
);
const call = fc.constantFrom('06:00', '07:00', '08:00', '18:00');
const wrap = fc.constantFrom('05:00', '18:00', '19:00');
const unitBase = fc.constantFrom('Mill Road', 'Quay Street');
const createNullable = (arbitrary) => fc.option(arbitrary, { freq: 3 });

/** Selects an element of a list whose length is known only when the step runs. */
const index = fc.nat(20);

const scheduleDay = fc.record({
  daysToNext: fc.constantFrom(1, 1, 2, 4),
  unitCall: createNullable(call),
  myCall: createNullable(call),
  wrap: createNullable(wrap),
  unitBase: createNullable(unitBase),
});

const importFields = {
  kind: fc.constantFrom('schedule', 'schedule', 'call_sheet'),
  block: fc.constantFrom(null, null, null, 'Block 1', 'Block 2'),
  unit: fc.constantFrom(null, null, null, null, null, '2nd Unit'),
  firstDate: date,
  firstDayNumber: fc.constantFrom(1, 1, 2, 3, null),
  days: fc.array(scheduleDay, { minLength: 1, maxLength: 5 }),
  scope: fc.constantFrom(null, null, 'replace', 'update', 'append'),
  conflictChoices: fc.array(fc.constantFrom('default', 'keep', 'use_new'), { minLength: 1, maxLength: 3 }),
};

const editedValues = fc.record(
  { date, unitCall: call, myCall: call, wrap: createNullable(wrap), unitBase: fc.constantFrom('Typed base', null) },
  { requiredKeys: [] },
);

/** A failure of one calendar or storage write or, with `isRestart`, the app stopping at that write. */
const fault = fc.option(
  fc.record({
    writeNumber: fc.integer({ min: 1, max: 12 }),
    isApplied: fc.boolean(),
    isRestart: fc.boolean(),
    shouldChangeEventIds: fc.boolean(),
  }),
  { freq: 2 },
);

const createStep = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const importStep = createStep('importSchedule', { ...importFields, fault });
const undoStep = createStep('undoRevision', { fault });

const step = fc.oneof(
  { weight: 7, arbitrary: importStep },
  { weight: 4, arbitrary: createStep('editDay', { index, values: editedValues, fault }) },
  { weight: 4, arbitrary: undoStep },
  { weight: 2, arbitrary: createStep('toggleDayDeleted', { index, fault }) },
  { weight: 2, arbitrary: createStep('changeEventIds') },
  { weight: 2, arbitrary: createStep('annotateEvents') },
  { weight: 2, arbitrary: createStep('changeCalendar', { index, fault }) },
  createStep('addDay', { values: fc.record({ date, unitCall: call }), fault }),
  createStep('resyncProduction', { fault }),
  createStep('renameProduction', { name: fc.constantFrom('Night Shift', 'Day Shift'), fault }),
  createStep('setNotificationPermission', { status: fc.constantFrom('granted', 'denied'), fault }),
  createStep('advanceClock', { dayCount: fc.integer({ min: 1, max: 12 }), fault }),
  createStep('changeCalendarId', { index }),
  createStep('deleteEvent', { index }),
  createStep('reuseEventId', { index }),
  createStep('duplicateEvent', { index }),
  createStep('pasteNotes', { index }),
);

/** Any edit ends the undo, so most undos that follow an import only by chance do nothing. */
const stepGroup = fc.oneof({ weight: 9, arbitrary: fc.tuple(step) }, fc.tuple(importStep, undoStep));

/** A first import, then random steps by the user and by the phone. */
export const stepSequence = fc
  .tuple(importStep, fc.array(stepGroup, { maxLength: 20, size: 'max' }))
  .map(([firstStep, stepGroups]) => [firstStep, ...stepGroups.flat()]);
