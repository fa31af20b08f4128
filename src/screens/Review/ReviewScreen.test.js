import { userEvent, screen } from '@testing-library/react-native';
import { createText } from '../../../dev/pdf/blocks';
import { createPdf } from '../../../dev/pdf/createPdf';
import { confirmPreview, getShootDates, getShootEvents, openReview, pickValue } from '../../../dev/testing/importSteps';
import { pauseMethod, pressControl, runOutsideApp } from '../../../dev/testing/renderApp';
import { FIVE_DAYS, reviseDays } from '../../../dev/testing/scheduleDays';
import { createScheduleFile } from '../../../dev/testing/seedApp';

const reviewDays = (days, options) => openReview(createScheduleFile({ days }), options);

test('acceptance 2: a schedule of five days shows five rows with call, wrap and unit base', async () => {
  await reviewDays(FIVE_DAYS);

  expect(
    screen.getAllByRole('button', { name: /Your call 06:30, Unit call 07:00, Wrap 18:00, Unit base Mill Road$/ }),
  ).toHaveLength(5);
});

test('acceptance 3: the event starts at the department’s call, not the unit call', async () => {
  const services = await reviewDays(FIVE_DAYS);

  await confirmPreview();

  expect(getShootEvents(services)[0].start).toBe('2027-06-07T05:30:00.000Z');
});

test.each([
  [4, 'Wednesday', '2027-06-09'],
  [5, 'Thursday', '2027-06-10'],
])(
  'acceptance %i: a shoot that starts on a %s has kit prep at 09:00 on the Friday before',
  async (checkNumber, weekday, date) => {
    const services = await reviewDays([{ ...FIVE_DAYS[0], date }]);

    await confirmPreview();

    expect(services.notifications.getScheduled()).toMatchObject([{ fireAt: '2027-06-04T08:00:00.000Z' }]);
  },
);

test('acceptance 11: a sync without calendar access saves the production as needing a re-sync', async () => {
  await reviewDays(FIVE_DAYS, { permissionStatus: 'denied' });

  await confirmPreview();

  expect(screen.getByText('Needs re-sync')).toBeOnTheScreen();
});

test('acceptance 11: a sync without calendar access shows a banner that opens the phone’s settings', async () => {
  const services = await reviewDays(FIVE_DAYS, { permissionStatus: 'denied' });
  await confirmPreview();

  await pressControl('Open Settings');

  expect(services.device.getCalls('openSettings')).toHaveLength(1);
});

test('writes kit prep to the calendar too', async () => {
  const services = await reviewDays(FIVE_DAYS);

  await confirmPreview();

  expect(services.calendar.getEvents()[0]).toMatchObject({
    title: 'Kit prep – Harbour Lights',
    start: '2027-06-02T08:00:00.000Z',
  });
});

test('explains a call that is only the unit call', async () => {
  await reviewDays(reviseDays(FIVE_DAYS, { 2: { departmentCalls: {} } }));

  expect(screen.getByText('No Camera call on page 1, so this is the unit call.')).toBeOnTheScreen();
});

test('syncs an edited call', async () => {
  const services = await reviewDays(FIVE_DAYS);
  await pressControl(/^Edit Day 1,/);
  await pickValue('Your call', '05:45');
  await pressControl('Save');

  await confirmPreview();

  expect(getShootEvents(services)[0].start).toBe('2027-06-07T04:45:00.000Z');
});

test('syncs a day added by hand', async () => {
  const services = await reviewDays([FIVE_DAYS[0]]);
  await pressControl('Add a day');
  await pickValue('Date', '2027-06-15');
  await pressControl('Add day');

  await confirmPreview();

  expect(getShootDates(services)).toEqual(['2027-06-07', '2027-06-15']);
});

test('leaves out days that were selected and deleted', async () => {
  const services = await reviewDays(FIVE_DAYS);
  await pressControl('Select');
  await pressControl(/^Day 1,/, 'checkbox');
  await pressControl(/^Day 5,/, 'checkbox');
  await pressControl('Delete 2 days');

  await confirmPreview();

  expect(getShootDates(services)).toEqual(['2027-06-08', '2027-06-09', '2027-06-11']);
});

test('points out a gap in the day numbers', async () => {
  await reviewDays(reviseDays(FIVE_DAYS, { 3: null }));

  expect(screen.getByText('Day 3 is missing')).toBeOnTheScreen();
});

test('one tap swaps an ambiguous day and month', async () => {
  const bytes = await createPdf([[createText('Day 1 - 06/07/2027'), createText('Unit call 07:00')]]);
  const services = await openReview({ name: 'Schedule.pdf', bytes });
  await pressControl('Swap day and month');

  await confirmPreview();

  expect(getShootDates(services)).toEqual(['2027-06-07']);
});

test('syncs the call of the crew row that the user picks', async () => {
  const services = await openReview('harbour-call-sheet');
  await pressControl('DIT, 06:45', 'radio');

  await confirmPreview();

  expect(getShootEvents(services)[0].start).toBe('2027-06-07T05:45:00.000Z');
});

test('saves the picked role as a match term', async () => {
  await openReview('harbour-call-sheet');
  await pressControl('DIT, 06:45', 'radio');
  await pressControl('Always look for “DIT”');
  await confirmPreview();
  await pressControl('Back');

  await pressControl('Settings');

  expect(screen.getByRole('button', { name: /DIT/ })).toBeOnTheScreen();
});

test('a double tap on Sync writes each event once', async () => {
  const services = await reviewDays(FIVE_DAYS);
  const syncButton = screen.getByRole('button', { name: 'Sync to calendar' });
  const resumeSync = pauseMethod(services.calendar, 'createEvent');

  await userEvent.press(syncButton);
  await userEvent.press(syncButton);
  await runOutsideApp(resumeSync);
  await screen.findByRole('tab', { name: 'Days' });

  expect(getShootEvents(services)).toHaveLength(5);
});

test('asks before Back discards an edit', async () => {
  await reviewDays(FIVE_DAYS);
  await pressControl(/^Edit Day 1,/);
  await pressControl('Delete this day');

  await pressControl('Back');

  expect(screen.getByText('Discard this import?')).toBeOnTheScreen();
});

test('removes the cached PDF after the sync', async () => {
  const services = await reviewDays(FIVE_DAYS);

  await confirmPreview();

  expect(services.documents.getCopies()).toEqual([]);
});
