import { noop, range } from 'es-toolkit';

import { addProduction, createSyncedApp, launchApp } from '../../dev/testing/createTestApp';
import { addDaysToIsoDate } from '../domain/dates';

async function recordWrittenKeys(app, runAction) {
  const earlierWriteCount = app.asyncStorage.getWrittenKeys().length;
  await runAction();
  return app.asyncStorage.getWrittenKeys().slice(earlierWriteCount);
}

let app, productionId;
const editDay = (index, values) => app.actions.editDay(productionId, app.getDays(productionId)[index].id, values);

beforeEach(async () => {
  ({ app, productionId } = await createSyncedApp());
});

describe.each([
  ['storage is full', 'storage_write_failed', 0, 'Rain cover'],
  ['the production would be too large', 'storage_value_too_large', Infinity, 'x'.repeat(1024 * 1024)],
])('when %s, an edit', (description, code, capacityBytes, notes) => {
  beforeEach(() => app.asyncStorage.setCapacity(capacityBytes));

  test('rejects', async () => {
    await expect(editDay(0, { notes })).rejects.toMatchObject({ code });
  });

  test('leaves the state as it was', async () => {
    const production = app.getProduction(productionId);

    await editDay(0, { notes }).catch(noop);

    expect(app.getProduction(productionId)).toBe(production);
  });

  test('writes no event', async () => {
    await editDay(0, { notes }).catch(noop);

    expect(app.calendar.getWriteLog()).toEqual([]);
  });
});

test('stores both of two concurrent edits', async () => {
  await Promise.all([editDay(0, { wrap: '20:00' }), editDay(1, { wrap: '21:00' })]);

  const restartedApp = await launchApp(app.services);

  expect(restartedApp.getDays(productionId).map((day) => day.wrap)).toEqual(['20:00', '21:00', '19:00']);
});

test('an edit stores nothing of another production', async () => {
  await app.actions.purchasePlan('monthly');
  await addProduction(app, { name: 'Advert' });

  const writtenKeys = await recordWrittenKeys(app, () => editDay(0, { date: '2027-06-08' }));

  expect(writtenKeys.filter((key) => !key.includes(productionId))).toEqual([]);
});

test('an edit that changes no reminder does not read the scheduled notifications', async () => {
  const listScheduled = jest.spyOn(app.notifications, 'listScheduled');

  await editDay(0, { wrap: '20:00' });

  expect(listScheduled).not.toHaveBeenCalled();
});

test('adding and syncing 100 days stores the production twice', async () => {
  await app.actions.startImport(productionId);
  app.actions.startManualImport();
  range(100).forEach((offset) => app.actions.addImportDay({ date: addDaysToIsoDate('2027-06-12', offset) }));

  const writtenKeys = await recordWrittenKeys(app, app.actions.confirmImport);

  expect(writtenKeys.filter((key) => key === `callslate/production/${productionId}`)).toHaveLength(2);
});
