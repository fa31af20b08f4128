import { screen } from '@testing-library/react-native';
import { getShootDates, getShootEvents, openProduction } from '../../../dev/testing/importSteps';
import { pressControl, runOutsideApp } from '../../../dev/testing/renderApp';
import { FIVE_DAYS, REVISED_DAYS } from '../../../dev/testing/scheduleDays';
import { createScheduleFile } from '../../../dev/testing/seedApp';

function openRevisedProduction() {
  return openProduction({
    files: [createScheduleFile({ days: FIVE_DAYS }), createScheduleFile({ colour: 'blue', days: REVISED_DAYS })],
  });
}

async function deleteProduction(answer) {
  await pressControl('More actions');
  await pressControl('Delete production');
  await pressControl(answer);
}

describe('acceptance 12: deleting a production with its events', () => {
  test('empties the calendar', async () => {
    const services = await openProduction();

    await deleteProduction('Delete and remove events');

    expect(services.calendar.getEvents()).toEqual([]);
  });

  test('cancels its reminders', async () => {
    const services = await openProduction();

    await deleteProduction('Delete and remove events');

    expect(services.notifications.getScheduled()).toEqual([]);
  });
});

test('closes once its production is deleted', async () => {
  await openProduction();

  await deleteProduction('Delete but keep events');

  expect(await screen.findByText('No productions yet')).toBeOnTheScreen();
});

test('a production can be deleted without its events', async () => {
  const services = await openProduction();

  await deleteProduction('Delete but keep events');

  expect(getShootEvents(services)).toHaveLength(5);
});

test('says why a production’s events could not be removed', async () => {
  const services = await openProduction();
  services.calendar.setPermission('denied');

  await deleteProduction('Delete and remove events');

  expect(screen.getByText('Your days are still here. Allow calendar access, or keep the events.')).toBeOnTheScreen();
});

test('a re-sync reports the event that it put back', async () => {
  const services = await openProduction();
  services.calendar.removeEvent(getShootEvents(services)[0].id);

  await pressControl('Re-sync calendar');

  expect(screen.getByText('1 calendar event added')).toBeOnTheScreen();
});

test('a waiting sync runs when the app returns with calendar access', async () => {
  const services = await openProduction({ permissionStatus: 'denied' });
  services.calendar.setPermission('granted');

  await runOutsideApp(services.device.enterForeground);

  expect(getShootEvents(services)).toHaveLength(5);
});

test('a deleted calendar can be replaced from the banner', async () => {
  const services = await openProduction();
  services.calendar.removeCalendar('personal');
  await pressControl('Re-sync calendar');
  await pressControl('Choose calendar');

  await pressControl(/^Work/, 'radio');

  expect(getShootEvents(services).map((event) => event.calendarId)).toEqual(Array(5).fill('work'));
});

test('one tap moves the calls to the phone’s new time zone', async () => {
  const services = await openProduction();
  services.device.updateSettings({ timeZone: 'America/New_York' });
  await runOutsideApp(services.device.enterForeground);

  await pressControl('Use New York time');

  expect(getShootEvents(services)[0].start).toBe('2027-06-07T10:30:00.000Z');
});

test('collapses past days', async () => {
  await openProduction({ now: '2027-06-09T09:00:00Z' });

  expect(screen.getAllByRole('button', { name: /^Day \d,/ })).toHaveLength(3);
});

test('marks the day that the latest revision moved', async () => {
  await openRevisedProduction();

  expect(screen.getByRole('button', { name: /^Day 3,.*, Moved$/ })).toBeOnTheScreen();
});

test('shares a change log entry as plain text', async () => {
  const services = await openRevisedProduction();
  await pressControl('Change log', 'tab');

  await pressControl('Share changes: Blue');

  expect(services.device.getCalls('shareText')).toEqual([
    'Harbour Lights · Blue · 2 changes\n- Day 3 moved: from Wed 9 Jun to Thu 10 Jun\n- Day 5 removed: Sat 12 Jun',
  ]);
});

test('Undo returns the calendar to the earlier schedule', async () => {
  const services = await openRevisedProduction();
  await pressControl('Change log', 'tab');
  await pressControl('Undo this revision');

  await pressControl('Undo revision');

  expect(getShootDates(services)).toEqual(['2027-06-07', '2027-06-08', '2027-06-09', '2027-06-11', '2027-06-12']);
});

test('lists revisions newest first', async () => {
  await openRevisedProduction();

  await pressControl('Revision history', 'tab');

  expect(screen.getAllByText(/\.pdf$/).map((text) => text.props.children)).toEqual([
    'Harbour Lights blue.pdf',
    'Harbour Lights white.pdf',
  ]);
});
