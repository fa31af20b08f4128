import { pick, sortBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { stepSequence } from '../../dev/testing/syncModel/arbitraries';
import { runSteps } from '../../dev/testing/syncModel/runSteps';
import { listOwnEvents } from '../../dev/testing/syncModel/steps';
import { parseSections } from '../domain/calendar/eventNotes';
import { getKitPreps } from '../domain/kitPrep';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 40);
const HOUR_MILLISECONDS = 3_600_000;
const COMPARED_FIELDS = ['calendarId', 'title', 'location', 'start', 'end'];

/** Runs `checkModel` after each random sequence of steps. Each property has its own seed, and so its own sequences. */
function checkProperty(seed, checkModel) {
  const property = fc.asyncProperty(stepSequence, async (steps) => {
    await checkModel(await runSteps(steps));
  });
  return fc.assert(property, { seed, numRuns: RUN_COUNT });
}

// These restate the rules for an event in UTC, independently of the code under test.
function getExpectedRange({ date, myCall, unitCall, wrap }) {
  const call = myCall ?? unitCall;
  if (!call) return { start: date, end: date };
  const start = Date.parse(`${date}T${call}Z`);
  const end = wrap ? Date.parse(`${date}T${wrap}Z`) : start + 11 * HOUR_MILLISECONDS;
  return {
    start: new Date(start).toISOString(),
    end: new Date(end > start ? end : end + 24 * HOUR_MILLISECONDS).toISOString(),
  };
}

function getExpectedEvent({ name, calendarId }, day) {
  const title = [name, day.dayNumber && `– Day ${day.dayNumber}`, day.unit && `(${day.unit})`]
    .filter(Boolean)
    .join(' ');
  return { calendarId, title, location: day.unitBase, ...getExpectedRange(day) };
}

const normalizeEvents = (events) =>
  sortBy(
    events.map((event) => pick(event, COMPARED_FIELDS)),
    [JSON.stringify],
  );

describe('after any sequence of imports, edits, undos, outside changes, failures and restarts', () => {
  test('a re-sync makes the calendar equal the stored days', () =>
    checkProperty(1, (model) => {
      const { app, productionId } = model;
      const expectedEvents = app
        .getDays(productionId)
        .map((day) => getExpectedEvent(app.getProduction(productionId), day));
      const dayEvents = listOwnEvents(model).filter((event) => !event.title.startsWith('Kit prep'));

      expect(normalizeEvents(dayEvents)).toEqual(normalizeEvents(expectedEvents));
    }));

  test('no event is duplicated or orphaned', () =>
    checkProperty(2, (model) => {
      const { app, productionId } = model;
      const now = app.clock.getNow();
      const kitPreps = getKitPreps(app.getProduction(productionId), { reminderHour: 9, now });
      const expectedItemKeys = [
        ...app.getDays(productionId).map((day) => `day:${day.id}`),
        ...kitPreps.filter((kitPrep) => !kitPrep.hasPassed).map((kitPrep) => `kit:${kitPrep.firstShootDayId}`),
      ];
      const isPastKitEvent = (event) => event.title.startsWith('Kit prep') && new Date(event.start) <= now;
      const itemKeys = listOwnEvents(model)
        .filter((event) => !isPastKitEvent(event))
        .map((event) => parseSections(event.notes)[0].itemKey);

      expect(itemKeys.sort()).toEqual(expectedItemKeys.sort());
    }));

  test('no other event has been touched', () =>
    checkProperty(3, ({ foreignWrites }) => {
      expect(foreignWrites).toEqual([]);
    }));

  test('no manual edit has been lost unless the user chose the new value', () =>
    checkProperty(4, ({ lostEdits }) => {
      expect(lostEdits).toEqual([]);
    }));

  test('a second sync writes nothing', () =>
    checkProperty(5, async ({ app, productionId }) => {
      app.calendar.clearWriteLog();

      await app.actions.resyncProduction(productionId);

      expect(app.calendar.getWriteLog()).toEqual([]);
    }));

  test('every undo has restored the days from before the import', () =>
    checkProperty(6, ({ undoResults }) => {
      expect(undoResults.map((result) => result.actualDays)).toEqual(undoResults.map((result) => result.expectedDays));
    }));

  test('deleting the production removes all its events', () =>
    checkProperty(7, async (model) => {
      await model.app.actions.deleteProduction(model.productionId, { shouldRemoveEvents: true });

      expect(listOwnEvents(model)).toEqual([]);
    }));
});
