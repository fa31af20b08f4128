import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { queueFile } from '../../../dev/testing/seedApp';

const loadProductions = async (services) => (await services.storage.load()).productions;
const switchKitPrepOff = () => fireEvent.press(screen.getByText('Kit prep reminders'));

describe('a new production', () => {
  async function openForm({ name = 'Night Ferry', seed = {}, ...options } = {}) {
    const { services } = await renderApp({ seed, ...options });
    await pressControl('Add production');
    await fillField('Name', name);
    return services;
  }

  test('is stored with a trimmed name, the phone’s own calendar and kit prep on', async () => {
    const services = await openForm({ name: '  Night Ferry ' });

    await pressControl('Save and import');

    expect(await loadProductions(services)).toMatchObject([
      { name: 'Night Ferry', type: 'Drama', calendarId: 'personal', kitPrepEnabled: true, status: 'draft' },
    ]);
  });

  test('leads to Import', async () => {
    await openForm();

    await pressControl('Save and import');

    expect(await screen.findByRole('button', { name: 'Choose PDF' })).toBeOnTheScreen();
  });

  test('opens the document picker without another tap', async () => {
    await queueFile(await openForm(), 'harbour-white');

    await pressControl('Save and import');

    expect(await screen.findByText('Harbour Lights one-liner WHITE.pdf')).toBeOnTheScreen();
  });

  test('is stored with the chosen type, calendar and kit prep setting', async () => {
    const services = await openForm();
    await pressControl('Commercial', 'radio');
    await switchKitPrepOff();
    await pressControl(/^Calendar/);
    await pressControl(/^Work/, 'radio');

    await pressControl('Save and import');

    expect(await loadProductions(services)).toMatchObject([
      { type: 'Commercial', calendarId: 'work', kitPrepEnabled: false },
    ]);
  });

  test('starts with the default calendar of the profile', async () => {
    await openForm({ seed: { profile: { defaultCalendarId: 'work' } } });

    expect(screen.getByText('Work · sam@example.com')).toBeOnTheScreen();
  });

  test.each([
    ['a blank name', '   ', 'Give this production a name.'],
    ['81 characters', 'x'.repeat(81), 'Use 80 characters or fewer. This name has 81.'],
  ])('is refused with %s', async (description, name, expectedMessage) => {
    const services = await openForm({ name });

    await pressControl('Save and import');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await loadProductions(services)).toEqual([]);
  });

  test('counts an emoji in the name as one character', async () => {
    const services = await openForm({ name: '🎬'.repeat(80) });

    await pressControl('Save and import');

    expect(await loadProductions(services)).toHaveLength(1);
  });

  test('can use a newly created "Shoots" calendar', async () => {
    const services = await openForm();
    await pressControl(/^Calendar/);
    await pressControl(/^Create “Shoots”/);

    await pressControl('Save and import');

    expect(await loadProductions(services)).toMatchObject([{ calendarTitle: 'Shoots' }]);
  });

  test('explains when "Shoots" cannot be created', async () => {
    const services = await openForm();
    services.calendar.setCanCreateCalendars(false);
    await pressControl(/^Calendar/);

    await pressControl(/^Create “Shoots”/);

    expect(screen.getByText('Couldn’t create “Shoots”')).toBeOnTheScreen();
  });

  test('says on Android that "Shoots" stays on the phone', async () => {
    await openForm({ platform: 'android' });

    await pressControl(/^Calendar/);

    expect(screen.getByText(/^Stays on this phone/)).toBeOnTheScreen();
  });

  test('is stored without a calendar when access is denied', async () => {
    const services = await openForm({ permissionStatus: 'denied' });

    await pressControl('Save and import');

    expect(await loadProductions(services)).toMatchObject([{ name: 'Night Ferry', calendarId: null }]);
  });

  test('gets a calendar as soon as access is allowed', async () => {
    await openForm({ permissionStatus: 'undetermined' });

    await pressControl('Allow access');

    expect(await screen.findByText('Personal · iCloud')).toBeOnTheScreen();
  });

  test('keeps the typed name when saving fails', async () => {
    const services = await openForm();
    services.asyncStorage.setWriteFailure(true);

    await pressControl('Save and import');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night Ferry');
  });

  test('asks before Back discards the typed name', async () => {
    await openForm();

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing a production', () => {
  async function openForm() {
    const days = [{ date: '2027-06-07', dayNumber: 1, unitCall: '07:00' }];
    const { services } = await renderApp({ seed: { productions: [{ days }] } });
    await pressControl(/^Harbour Lights/);
    await pressControl('More actions');
    await pressControl(/^Edit production/);
    return services.calendar;
  }

  async function pickNewYork() {
    await pressControl(/^Time zone/);
    await fillField('Where is it shooting?', 'new york');
    await pressControl(/^New York/, 'radio');
  }

  test('a new name retitles its events', async () => {
    const calendar = await openForm();
    await fillField('Name', 'Night Ferry');

    await pressControl('Save');

    expect(calendar.getEvents().map(({ title }) => title)).toEqual(['Kit prep – Night Ferry', 'Night Ferry – Day 1']);
  });

  test('another calendar moves its events', async () => {
    const calendar = await openForm();
    await pressControl(/^Calendar/);
    await pressControl(/^Work/, 'radio');

    await pressControl('Save');

    expect(calendar.getEvents().map(({ calendarId }) => calendarId)).toEqual(['work', 'work']);
  });

  test('switching kit prep off removes its event', async () => {
    const calendar = await openForm();
    await switchKitPrepOff();

    await pressControl('Save');

    expect(calendar.getEvents().map(({ title }) => title)).toEqual(['Harbour Lights – Day 1']);
  });

  test('another time zone keeps the wall-clock call', async () => {
    const calendar = await openForm();
    await pickNewYork();

    await pressControl('Save');

    expect(calendar.getEvents()[1]).toMatchObject({ start: '2027-06-07T11:00:00.000Z', timeZone: 'America/New_York' });
  });

  test('picking a time zone keeps the other edits', async () => {
    await openForm();
    await fillField('Name', 'Night Ferry');

    await pickNewYork();

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Night Ferry');
  });
});
