import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { getShootDates, getShootEvents, openProduction, pickValue } from '../../../dev/testing/importSteps';
import { fillField, pressControl } from '../../../dev/testing/renderApp';

async function editFirstDay() {
  const services = await openProduction();
  await pressControl(/^Day 1,/);
  await pressControl('Edit');
  return services;
}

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

test('closes the keyboard, which would cover the message about a failed save', async () => {
  const services = await editFirstDay();
  await fillField('Notes', 'Bring the long lens');
  services.asyncStorage.setWriteFailure(true);
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

  await pressControl('Save');

  expect(dismissSpy).toHaveBeenCalledTimes(1);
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
