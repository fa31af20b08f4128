import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, runOutsideApp } from '../../../dev/testing/renderApp';

const TIMES = { myCall: '06:30', unitCall: '07:00', wrap: '18:00', unitBase: 'North Quay' };
const LAST_FRIDAY = { date: '2027-05-21', dayNumber: 1, ...TIMES };
const TOMORROW = { date: '2027-05-25', dayNumber: 2, ...TIMES };
const THURSDAY = { date: '2027-05-27', dayNumber: 3, ...TIMES, myCall: '05:45' };

const renderWithDays = (days, options) => renderApp({ seed: { productions: [{ days }] }, ...options });
const getNextCallCard = () => screen.getByRole('button', { name: /[Nn]ext call/ });
const getProductionCard = () => screen.getByRole('button', { name: /^Harbour Lights/ });

describe('the next call', () => {
  test('is the soonest across all productions', async () => {
    const productions = [{ days: [THURSDAY] }, { name: 'Night Ferry', days: [TOMORROW] }];

    await renderApp({ seed: { subscription: {}, productions } });

    expect(getNextCallCard()).toHaveTextContent(/Tomorrow06:30.*Night Ferry · Day 2/u);
  });

  test('shows the unit call, the wrap and the unit base', async () => {
    await renderWithDays([TOMORROW]);

    expect(getNextCallCard()).toHaveTextContent(/Unit call 07:00.*Wrap 18:00.*North Quay/u);
  });

  test('says when it is only the unit call', async () => {
    const beforeLaunch = ({ clock }) => clock.setNow('2027-06-08T20:00:00Z');

    await renderApp({ seed: { productions: [{ files: ['harbour-blue'] }] }, beforeLaunch });

    expect(getNextCallCard()).toHaveTextContent(/This is the unit call; yours isn’t listed/);
  });

  test('opens its day', async () => {
    await renderWithDays([TOMORROW]);

    await pressControl(/[Nn]ext call/);

    expect(screen.getByRole('heading', { name: 'Day 2' })).toBeOnTheScreen();
  });

  test('says when a day has no call yet', async () => {
    await renderWithDays([{ date: '2027-05-27' }]);

    expect(screen.getByRole('button', { name: /Your next shoot day/ })).toHaveTextContent(/Thu 27 May.*No call yet/u);
  });

  test('names the production’s time zone when the phone is in another', async () => {
    const { services } = await renderWithDays([TOMORROW]);
    services.device.updateSettings({ timeZone: 'Europe/Prague' });

    await runOutsideApp(services.device.enterForeground);

    expect(getNextCallCard()).toHaveTextContent(/London time/);
  });
});

test('a day in the week strip opens that day', async () => {
  await renderWithDays([TOMORROW, THURSDAY]);

  await pressControl('Thursday 27 May: Harbour Lights, Day 3, call 05:45');

  expect(screen.getByRole('heading', { name: 'Day 3' })).toBeOnTheScreen();
});

describe('a production card', () => {
  test('shows the type, dates, revision colour, sync status and kit prep date', async () => {
    await renderApp({ seed: { productions: [{ files: ['harbour-blue'] }] } });

    expect(getProductionCard()).toHaveTextContent(/Drama · 7 – 21 JunBlue.*SyncedKit prep Wed 2 Jun/u);
  });

  test('shows progress during the shoot', async () => {
    await renderWithDays([LAST_FRIDAY, TOMORROW, THURSDAY]);

    expect(getProductionCard()).toHaveTextContent(/1 of 3 days/);
  });

  test('marks a production without days as a draft', async () => {
    await renderWithDays([]);

    expect(getProductionCard()).toHaveTextContent(/DraftNo schedule yet/);
  });

  test('shows "Needs re-sync" when calendar access is denied', async () => {
    await renderWithDays([TOMORROW], { permissionStatus: 'denied' });

    expect(getProductionCard()).toHaveTextContent(/Needs re-sync/);
  });
});

test('sets a wrapped production apart', async () => {
  await renderWithDays([LAST_FRIDAY]);

  expect(screen.getByRole('heading', { name: 'Wrapped' })).toBeOnTheScreen();
});

test('says when nothing is upcoming', async () => {
  await renderWithDays([LAST_FRIDAY]);

  expect(screen.getByText('Nothing coming up')).toBeOnTheScreen();
});

test.each([
  ['1 free sync left', { productions: [{ days: [] }] }],
  ['Free sync used', { productions: [{ days: [TOMORROW] }] }],
  ['8 Advanced left', { subscription: { advancedUsed: 2 } }],
])('the badge reads "%s"', async (expectedLabel, seed) => {
  await renderApp({ seed });

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});
