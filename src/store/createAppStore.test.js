import { mapValues } from 'es-toolkit';

import { createFakeServices } from '../../dev/createFakeServices';
import { createFakeAsyncStorage } from '../../dev/fakeAsyncStorage';
import { launchApp } from '../../dev/testing/createTestApp';
import formatVersion1 from '../../fixtures/storage/format-version-1.json';
import { getDeletedDays } from '../domain/shootDays';

// The fixture is what phones already hold. If a change breaks these tests, it needs a migration, not a new fixture.
describe('stored data in format version 1', () => {
  let app, production;

  beforeEach(async () => {
    const asyncStorage = createFakeAsyncStorage(mapValues(formatVersion1.entries, (entry) => JSON.stringify(entry)));
    const services = createFakeServices({ asyncStorage });
    formatVersion1.calendarEvents.forEach((event) => services.calendar.addEvent(event));
    services.fakeApi.setFailure('offline');
    app = await launchApp(services);
    production = Object.values(app.getState().productions).find(({ name }) => name === 'Harbour Lights');
  });

  test('gives the profile, the free sync and the cached entitlement', () => {
    expect(app.getState()).toMatchObject({
      profile: { department: 'Camera', matchTerms: ['2nd AC'], hasOnboarded: true },
      freeSync: { productionId: production.id },
      entitlement: { active: true, plan: 'annual', advancedUsed: 1 },
    });
  });

  test('gives days from a schedule, a call sheet and a manual edit', () => {
    expect(app.getDays(production.id)).toMatchObject([
      { date: '2027-06-07', myCall: '06:15', scenes: [{ number: '12' }, { number: '14' }] },
      { date: '2027-06-08', myCall: '06:30', notes: 'Bring the long lens', manuallyEdited: true },
      { date: '2027-06-10', myCall: '07:00', isMyCallFallback: true },
    ]);
  });

  test('gives the deleted day', () => {
    expect(getDeletedDays(production)).toMatchObject([{ date: '2027-06-12' }]);
  });

  test('gives the change log from its page and from the production', () => {
    expect(production.changeLog.map(({ changes }) => changes[0].field)).toEqual(['myCall', 'date']);
  });

  test('lets the latest revision be undone', async () => {
    await app.actions.undoRevision(production.id);

    expect(app.getDays(production.id).map((day) => day.date)).toEqual(['2027-06-07', '2027-06-08', '2027-06-09']);
  });

  test('finds its events by their markers', async () => {
    app.calendar.changeEventIds();

    expect(await app.actions.resyncProduction(production.id)).toMatchObject({
      error: null,
      createdCount: 0,
      updatedCount: 0,
    });
  });

  test('resumes the interrupted sync of the second production', () => {
    const workEvents = app.calendar.getEvents().filter((event) => event.calendarId === 'work');

    expect(workEvents.map((event) => event.title)).toEqual(['Kit prep – Spring Trainers', 'Spring Trainers']);
  });
});
