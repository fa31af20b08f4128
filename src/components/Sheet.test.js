import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { openProduction } from '../../dev/testing/importSteps';
import { pressControl, runOutsideApp } from '../../dev/testing/renderApp';

async function openMenuSheet() {
  const services = await openProduction();
  await pressControl('More actions');
  return services;
}

test('hides the screen behind it from screen readers', async () => {
  await openMenuSheet();

  expect(screen.queryByRole('tab', { name: 'Days' })).not.toBeOnTheScreen();
});

test('limits its height in points, since iOS would apply a percentage to its own content', async () => {
  await openMenuSheet();

  expect(screen.getByTestId('modal-surface')).toHaveStyle({ maxHeight: 1302 });
});

test('the Android back button closes the sheet and keeps the screen', async () => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await openMenuSheet();
  const [, handleBackPress] = addListenerSpy.mock.lastCall;

  await runOutsideApp(handleBackPress);

  expect(await screen.findByRole('tab', { name: 'Days' })).toBeOnTheScreen();
});

test('closes when a notification tap opens a screen above its own', async () => {
  const { notifications } = await openMenuSheet();

  await runOutsideApp(() => notifications.tapNotification(notifications.getScheduled()[0]));

  expect(await screen.findByRole('heading', { name: 'Day 1' })).toBeOnTheScreen();
});
