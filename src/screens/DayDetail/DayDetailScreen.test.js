import { screen } from '@testing-library/react-native';
import { openProduction } from '../../../dev/testing/importSteps';
import { pressControl } from '../../../dev/testing/renderApp';
import { FIVE_DAYS } from '../../../dev/testing/scheduleDays';
import { createScheduleFile } from '../../../dev/testing/seedApp';

async function openFirstDay(options) {
  const services = await openProduction(options);
  await pressControl(/^Day 1,/);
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

test('AM has the line height of the digits, which Android would otherwise clip', async () => {
  await openFirstDay({ beforeLaunch: ({ device }) => device.updateSettings({ uses24HourClock: false }) });

  expect(screen.getByText('AM')).toHaveStyle({ fontSize: 22, lineHeight: 60 });
});
