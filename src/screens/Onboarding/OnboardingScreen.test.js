import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp, runOutsideApp } from '../../../dev/testing/renderApp';

const renderFreshInstall = () => renderApp({ permissionStatus: 'undetermined' });

async function openCalendarStep() {
  const app = await renderFreshInstall();
  await pressControl('Camera', 'radio');
  await pressControl('Continue');
  return app;
}

test('acceptance 1: a fresh install reaches the empty Productions screen with one free sync left', async () => {
  await openCalendarStep();

  await pressControl('Continue');
  await pressControl('Continue');

  expect(await screen.findByText('No productions yet')).toBeOnTheScreen();
  expect(screen.getByText('1 free sync left')).toBeOnTheScreen();
});

test('disables Continue until a department is chosen', async () => {
  await renderFreshInstall();

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('stores the department and the match terms without blanks or repeats', async () => {
  const { services } = await renderFreshInstall();
  await pressControl('Grip', 'radio');
  await fillField('Also look for (optional)', ' Key Grip, ,dolly, key grip,');

  await pressControl('Continue');

  const { profile } = await services.storage.load();
  expect(profile).toMatchObject({ department: 'Grip', matchTerms: ['Key Grip', 'dolly'], hasOnboarded: false });
});

test('requests calendar permission before notification permission', async () => {
  const { services } = await openCalendarStep();

  await pressControl('Continue');

  expect(await services.calendar.getPermission()).toMatchObject({ isGranted: true });
  expect(await services.notifications.getPermission()).toEqual({ isGranted: false, canAskAgain: true });
});

describe('when calendar access is denied', () => {
  async function denyCalendarAccess() {
    const app = await openCalendarStep();
    app.services.calendar.setPromptAnswer('denied');
    await pressControl('Continue');
    return app;
  }

  test('links to the phone’s settings', async () => {
    const { services } = await denyCalendarAccess();

    await pressControl('Open Settings');

    expect(services.device.getCalls('openSettings')).toHaveLength(1);
  });

  test('continues to the notification step', async () => {
    await denyCalendarAccess();

    await pressControl('Continue without calendar');

    expect(await screen.findByText('Never miss kit prep')).toBeOnTheScreen();
  });

  test('removes the notice once access is allowed in the phone’s settings', async () => {
    const { services } = await denyCalendarAccess();
    services.calendar.setPermission('granted');

    await runOutsideApp(services.device.enterForeground);

    expect(screen.queryByText('Calendar access is off')).not.toBeOnTheScreen();
  });
});

test('finishes when notifications are denied', async () => {
  const { services } = await openCalendarStep();
  services.notifications.setPromptAnswer('denied');
  await pressControl('Continue');
  await pressControl('Continue');

  await pressControl('Continue without them');

  expect(await screen.findByText('No productions yet')).toBeOnTheScreen();
});
