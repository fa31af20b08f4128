import { getKitPreps } from './kitPrep';
import { createManualDay } from './storedDay';

const createDays = (dates) => dates.map((date) => createManualDay({ id: date, date }));

function listKitPreps(dates, { reminderHour = 9, now = '2027-01-01T00:00:00Z', ...overrides } = {}) {
  const production = { kitPrepEnabled: true, timeZone: 'Europe/London', days: createDays(dates), ...overrides };
  return getKitPreps(production, { reminderHour, now: new Date(now) });
}

test.each([
  ['Monday', 'Wednesday', '2027-06-07', '2027-06-02'],
  ['Wednesday', 'Friday', '2027-06-09', '2027-06-04'],
  ['Thursday', 'Friday', '2027-06-10', '2027-06-04'],
  ['Friday', 'Friday', '2027-06-11', '2027-06-04'],
  ['Saturday', 'Monday', '2027-06-12', '2027-06-07'],
])('a first day on %s has kit prep on the %s before', (shootWeekday, kitPrepWeekday, shootDate, expectedDate) => {
  expect(listKitPreps([shootDate])).toMatchObject([{ date: expectedDate }]);
});

test('a weekend off does not start a new run', () => {
  expect(listKitPreps(['2027-06-11', '2027-06-14'])).toMatchObject([{ dayIds: ['2027-06-11', '2027-06-14'] }]);
});

test('three days off start a new run', () => {
  expect(listKitPreps(['2027-06-11', '2027-06-15'])).toMatchObject([
    { firstShootDayId: '2027-06-11' },
    { firstShootDayId: '2027-06-15' },
  ]);
});

test('ignores deleted days', () => {
  const [firstDay, secondDay] = createDays(['2027-06-07', '2027-06-08']);

  expect(listKitPreps([], { days: [{ ...firstDay, isDeleted: true }, secondDay] })).toMatchObject([
    { date: '2027-06-03' },
  ]);
});

test.each([
  ['2027-06-04T07:59:00Z', false],
  ['2027-06-04T08:00:00Z', true],
])('at %s a kit prep at 09:00 in London has hasPassed=%s', (now, hasPassed) => {
  expect(listKitPreps(['2027-06-09'], { now })).toMatchObject([{ hasPassed }]);
});

test('has none when kit prep is switched off', () => {
  expect(listKitPreps(['2027-06-09'], { kitPrepEnabled: false })).toEqual([]);
});

test.each([
  ['Europe/London', '2027-03-31', '2027-03-26T18:00:00.000Z'],
  ['America/Los_Angeles', '2027-03-17', '2027-03-13T02:00:00.000Z'],
  ['Pacific/Auckland', '2027-04-07', '2027-04-02T05:00:00.000Z'],
])('fires at the reminder hour in %s when the clocks change before the shoot', (timeZone, shootDate, fireAt) => {
  expect(listKitPreps([shootDate], { timeZone, reminderHour: 18 })).toMatchObject([{ fireAt }]);
});
