import { memoize } from 'es-toolkit';
import * as fc from 'fast-check';

import { stepSequence } from '../../dev/testing/syncModel/arbitraries';
import { findViolations } from '../../dev/testing/syncModel/findViolations';

const SEED = 1;
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 200);

/** Every property has the same seed, so each sequence runs once and is checked against all of them. */
const findViolationsOnce = memoize(findViolations, { getCacheKey: JSON.stringify });

describe('in any sequence of imports, edits, undos, outside changes, failures and restarts', () => {
  test.each([
    ['a completed sync makes the calendar equal the stored days', 'dayEvents'],
    ['a completed sync leaves no event duplicated or orphaned', 'itemKeys'],
    ['no other event is touched', 'foreignWrites'],
    ['no manual edit is lost unless the user chose the new value', 'manualEdits'],
    ['notes and alarms that the user added to an event survive', 'annotations'],
    ['an undo restores the days from before the import', 'undoneDays'],
    ['a second sync writes nothing', 'secondSyncWrites'],
    ['deleting the production removes all its events', 'remainingEvents'],
  ])('%s', async (description, propertyName) => {
    const property = fc.asyncProperty(stepSequence, async (steps) => {
      expect((await findViolationsOnce(steps))[propertyName]).toEqual([]);
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  });
});
