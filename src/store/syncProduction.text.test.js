import { createSyncedApp } from '../../dev/testing/createTestApp';

describe.each(['"Bob\'s" 🎬 \\d+ $&', 'Two\nlines', '[Callslate] x [callslate:p1:day:d1]'])('the text %j', (text) => {
  const productionOptions = { name: text, days: [{ date: '2027-06-09', unitBase: text, notes: text }] };

  test('is written unchanged as title and location', async () => {
    const { app } = await createSyncedApp(productionOptions);

    expect(app.getDayEvents()).toMatchObject([{ title: text, location: text }]);
  });

  test('does not prevent matching by marker', async () => {
    const { app, productionId } = await createSyncedApp(productionOptions);
    app.calendar.changeEventIds();

    await app.actions.resyncProduction(productionId);

    expect(app.calendar.getWriteLog()).toEqual([]);
  });
});

describe.each([
  ['changes line endings', ({ notes }) => ({ notes: `${notes.replaceAll('\n', '\r\n')}\r\n` })],
  ['trims lines and drops empty ones', ({ notes }) => ({ notes: notes.replace(/\s*\n\s*/g, '\n') })],
  ['collapses spaces in the title', () => ({ title: 'Night Shift' })],
  ['puts the location on one line', () => ({ location: 'Mill Road Truro' })],
  ['cuts off the end of the notes', ({ notes }) => ({ notes: notes.slice(0, 60) })],
])('when the calendar account %s', (description, getChanges) => {
  const day = {
    date: '2027-06-09',
    unitCall: '07:00',
    wrap: '18:00',
    unitBase: 'Mill Road\nTruro',
    notes: 'Rain cover \n\n Tide at noon',
  };
  let app, productionId;

  beforeEach(async () => {
    ({ app, productionId } = await createSyncedApp({ name: 'Night  Shift', days: [day], kitPrepEnabled: false }));
    const [event] = app.getDayEvents();
    app.calendar.editEvent(event.id, getChanges(event));
    app.calendar.changeEventIds();
  });

  test('a re-sync writes nothing', async () => {
    await app.actions.resyncProduction(productionId);

    expect(app.calendar.getWriteLog()).toEqual([]);
  });

  test('an edit leaves no outdated call in the calendar', async () => {
    await app.actions.editDay(productionId, app.getDays(productionId)[0].id, { unitCall: '06:00' });

    expect(app.calendar.getEvents().flatMap(({ notes }) => notes.match(/Unit call: .*/g))).toEqual([
      'Unit call: 06:00',
    ]);
  });
});
