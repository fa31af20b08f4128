import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp, runOutsideApp } from '../../../dev/testing/renderApp';

const SUBSCRIBED = { seed: { subscription: { plan: 'annual', advancedUsed: 2 } } };

async function openSettings({ seed, ...options } = {}) {
  const productions = [{ days: [{ date: '2027-06-09', dayNumber: 1 }] }];
  const { services } = await renderApp({ seed: { productions, ...seed }, ...options });
  await pressControl('Settings');
  return services;
}

const loadProfile = async (services) => (await services.storage.load()).profile;

describe('the department', () => {
  async function editDepartment() {
    await openSettings();
    await pressControl(/^Department/);
    await pressControl('Sound', 'radio');
    await fillField('Also look for (optional)', 'Boom Op,1st AS');
  }

  test('shows in Settings after a save', async () => {
    await editDepartment();

    await pressControl('Save');

    expect(await screen.findByText('Sound · Boom Op, 1st AS')).toBeOnTheScreen();
  });

  test('asks before Back discards a change', async () => {
    await editDepartment();

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('stores the default calendar', async () => {
  const services = await openSettings();
  await pressControl(/^Default calendar/);

  await pressControl(/^Work/, 'radio');

  expect(await loadProfile(services)).toMatchObject({ defaultCalendarId: 'work' });
});

describe('a new reminder time', () => {
  async function setEveningReminder() {
    const services = await openSettings();
    await pressControl(/^Reminder time/);
    await pressControl('18:00', 'radio');
    return services;
  }

  test('reschedules the notification', async () => {
    const { notifications } = await setEveningReminder();

    expect(notifications.getScheduled()).toMatchObject([{ fireAt: '2027-06-04T17:00:00.000Z' }]);
  });

  test('moves the kit prep event', async () => {
    const { calendar } = await setEveningReminder();

    expect(calendar.getEvents()[0]).toMatchObject({ start: '2027-06-04T17:00:00.000Z' });
  });
});

describe.each(['Calendar access', 'Notifications'])('the %s row', (title) => {
  test('opens the phone’s settings after a denial', async () => {
    const { device } = await openSettings({ permissionStatus: 'denied' });

    await pressControl(new RegExp(`^${title}.*Off`));

    expect(device.getCalls('openSettings')).toHaveLength(1);
  });

  test('asks for a permission that has not been asked for', async () => {
    await openSettings({ permissionStatus: 'undetermined', seed: { productions: [] } });

    await pressControl(new RegExp(`^${title}.*Off`));

    expect(screen.getByRole('button', { name: new RegExp(`${title} On`) })).toBeOnTheScreen();
  });
});

describe('the subscription', () => {
  test('names the production that has the free sync', async () => {
    await openSettings();

    expect(screen.getByText('Your free sync is on Harbour Lights.')).toBeOnTheScreen();
  });

  test('shows the plan after a purchase', async () => {
    await openSettings();
    await pressControl('See Callslate Pro');

    await pressControl('Subscribe');

    expect(await screen.findByText(/^Annual plan/)).toBeOnTheScreen();
  });

  test('shows Advanced usage with its reset date', async () => {
    await openSettings(SUBSCRIBED);

    expect(screen.getByText('2 of 10 used · Resets Thu 1 Jul')).toBeOnTheScreen();
  });

  test('says offline when the cached status was checked', async () => {
    const { network } = await openSettings(SUBSCRIBED);

    await runOutsideApp(() => network.setOnline(false));

    expect(screen.getByText(/^Last checked Mon 24 May/)).toBeOnTheScreen();
  });

  test('asks for a connection, not a purchase, once the cache has expired', async () => {
    const { clock, device, fakeApi } = await openSettings(SUBSCRIBED);
    fakeApi.setFailure('offline');
    clock.setNow('2027-06-01T09:00:00Z');

    await runOutsideApp(device.enterForeground);

    expect(screen.getByText('Callslate Pro needs a connection')).toBeOnTheScreen();
  });
});

test('copies the install ID', async () => {
  const services = await openSettings();

  await pressControl('Copy install ID');

  expect(services.device.getCalls('copyText')).toEqual([(await loadProfile(services)).installId]);
});

test('shows the version', async () => {
  await openSettings();

  expect(screen.getByText('Callslate 1.0.0')).toBeOnTheScreen();
});

describe('Delete all data', () => {
  async function openDeleteSheet() {
    const services = await openSettings();
    await pressControl('Delete all data');
    return services;
  }

  test('returns to onboarding', async () => {
    await openDeleteSheet();

    await pressControl('Delete but keep events');

    expect(await screen.findByText('What’s your department?')).toBeOnTheScreen();
  });

  test('deletes the productions', async () => {
    const { storage } = await openDeleteSheet();

    await pressControl('Delete but keep events');

    expect((await storage.load()).productions).toEqual([]);
  });

  test.each([
    ['Delete and remove events', 0],
    ['Delete but keep events', 2],
  ])('"%s" leaves %i events', async (label, expectedEventCount) => {
    const { calendar } = await openDeleteSheet();

    await pressControl(label);

    expect(calendar.getEvents()).toHaveLength(expectedEventCount);
  });

  test('keeps the data when the events cannot be removed', async () => {
    const { calendar, storage } = await openDeleteSheet();
    calendar.setPermission('denied');

    await pressControl('Delete and remove events');

    expect(screen.getByText('Couldn’t remove the events')).toBeOnTheScreen();
    expect((await storage.load()).productions).toHaveLength(1);
  });

  test('works for a subscriber, whose cached status is deleted too', async () => {
    await openSettings({ seed: { subscription: {}, productions: [] } });
    await pressControl('Delete all data');

    await pressControl('Delete everything');

    expect(await screen.findByText('What’s your department?')).toBeOnTheScreen();
  });
});
