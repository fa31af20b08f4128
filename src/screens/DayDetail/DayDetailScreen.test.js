import { screen } from '@testing-library/react-native';
import { FIVE_DAYS, getShootDates, getShootEvents, openProduction, pickValue } from '../../../dev/testing/importSteps';
import { fillField, pressControl } from '../../../dev/testing/renderApp';
import { createScheduleFile } from '../../../dev/testing/seedApp';

async function openFirstDay(options) {
  const services = await openProduction(options);
  await pressControl(/^Day 1,/);
  return services;
}

async function editFirstDay() {
  const services = await openFirstDay();
  await pressControl('Edit');
  return services;
}

test('shows the kit prep date', async () => {
  await openFirstDay();

  expect(screen.getByText('Wed 2 Jun at 09:00, for Mon 7 Jun')).toBeOnTheScreen();
});

test('says when the kit prep date has passed', async () => {
  await openFirstDay({ now: '2027-06-05T09:00:00Z' });

  expect(screen.getByText('Kit prep date passed')).toBeOnTheScreen();
});

test('marks the end of a day without a wrap as estimated', async () => {
  await openFirstDay({ files: [createScheduleFile({ days: [{ ...FIVE_DAYS[0], wrap: null }] })] });

  expect(screen.getByText('Est. wrap')).toBeOnTheScreen();
});

test('Directions opens the unit base in the maps app', async () => {
  const services = await openFirstDay();

  await pressControl('Directions');

  expect(services.device.getCalls('openDirections')).toEqual(['Mill Road']);
});

test('saving an edit updates the event in place', async () => {
  const services = await editFirstDay();
  const [{ id: eventId }] = getShootEvents(services);
  await pickValue('Wrap', '20:00');

  await pressControl('Save');

  expect(getShootEvents(services)[0]).toMatchObject({ id: eventId, end: '2027-06-07T19:00:00.000Z' });
});

test('refuses a day number that is not a number', async () => {
  await editFirstDay();
  await fillField('Day number', '1a');

  await pressControl('Save');

  expect(screen.getByText('Use a number up to 999, or leave it empty.')).toBeOnTheScreen();
});

test('asks before closing the form with unsaved text', async () => {
  await editFirstDay();
  await fillField('Notes', 'Bring the long lens');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the typed text when the save fails', async () => {
  const services = await editFirstDay();
  await fillField('Notes', 'Bring the long lens');
  services.asyncStorage.setWriteFailure(true);

  await pressControl('Save');
  await screen.findByText(/^Couldn’t save/);

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring the long lens');
});

test('deleting a day removes its event', async () => {
  const services = await editFirstDay();

  await pressControl('Delete this day');

  expect(getShootDates(services)).not.toContain('2027-06-07');
});

test('a deleted day can be restored', async () => {
  const services = await editFirstDay();
  await pressControl('Delete this day');
  await pressControl('1 deleted day');

  await pressControl('Restore Day 1');

  expect(getShootDates(services)).toContain('2027-06-07');
});
