import { createManualDay } from '../../domain/storedDay';
import { createAgenda, listCallsOnDate } from './agenda';

const MONDAY = { date: '2027-06-07', unitCall: '07:00', wrap: '18:00' };
const TUESDAY = { ...MONDAY, date: '2027-06-08' };

function createProduction(id, days, fields) {
  const storedDays = days.map((day, index) => createManualDay({ id: `${id}-${index + 1}`, ...day }));
  return { id, timeZone: 'Europe/London', createdAt: '2027-05-01T00:00:00Z', days: storedDays, ...fields };
}

const getNext = (productions, now) => createAgenda(productions, new Date(now)).next;
const listIds = (progressList) => progressList.map(({ production }) => production.id);

test.each([
  ['before the call', '2027-06-07T04:00:00Z', { nextDay: { id: 'a-1' }, isShooting: false, completedDayCount: 0 }],
  ['between call and wrap', '2027-06-07T12:00:00Z', { nextDay: { id: 'a-1' }, isShooting: true, completedDayCount: 0 }],
  ['at the wrap', '2027-06-07T17:00:00Z', { nextDay: { id: 'a-2' }, isShooting: false, completedDayCount: 1 }],
])('finds the next day %s', (description, now, expectedProgress) => {
  expect(getNext([createProduction('a', [MONDAY, TUESDAY])], now)).toMatchObject(expectedProgress);
});

test('keeps a night shoot current after midnight', () => {
  const production = createProduction('a', [{ ...MONDAY, unitCall: '17:00', wrap: '04:00' }]);

  expect(getNext([production], '2027-06-08T01:00:00Z')).toMatchObject({ nextDay: { id: 'a-1' }, isShooting: true });
});

test('keeps a day without a call upcoming until midnight', () => {
  const production = createProduction('a', [{ date: '2027-06-07' }]);

  expect(getNext([production], '2027-06-07T22:30:00Z')).toMatchObject({ nextDay: { id: 'a-1' }, isShooting: false });
});

test.each([
  ['in one production', [createProduction('a', [{ date: MONDAY.date }, MONDAY])], 'a-2'],
  ['across productions', [createProduction('a', [{ date: MONDAY.date }]), createProduction('b', [MONDAY])], 'b-1'],
])('prefers a known call to a day without one on the same date %s', (description, productions, expectedDayId) => {
  expect(getNext(productions, '2027-06-06T12:00:00Z').nextDay.id).toBe(expectedDayId);
});

test('compares calls in different time zones as instants', () => {
  const losAngeles = createProduction('a', [{ ...MONDAY, unitCall: '05:00' }], { timeZone: 'America/Los_Angeles' });
  const london = createProduction('b', [{ ...MONDAY, unitCall: '09:00' }]);

  expect(getNext([losAngeles, london], '2027-06-06T12:00:00Z').production.id).toBe('b');
});

test('orders current productions by next call, with those that have no days last', () => {
  const productions = [createProduction('a', []), createProduction('b', [TUESDAY]), createProduction('c', [MONDAY])];

  expect(listIds(createAgenda(productions, new Date('2027-06-01T12:00:00Z')).current)).toEqual(['c', 'b', 'a']);
});

test('orders wrapped productions by last day, latest first', () => {
  const productions = [createProduction('a', [MONDAY]), createProduction('b', [TUESDAY])];

  expect(listIds(createAgenda(productions, new Date('2027-07-01T12:00:00Z')).wrapped)).toEqual(['b', 'a']);
});

test('lists the calls of every production on a date, earliest first', () => {
  const productions = [
    createProduction('a', [MONDAY, TUESDAY]),
    createProduction('b', [{ ...MONDAY, myCall: '05:00' }]),
  ];

  expect(listCallsOnDate(productions, '2027-06-07').map(({ day }) => day.id)).toEqual(['b-1', 'a-1']);
});
