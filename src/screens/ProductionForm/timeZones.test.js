import { searchTimeZones } from './timeZones';

const searchIds = (query, pinnedTimeZones = []) => searchTimeZones(query, pinnedTimeZones).map(({ id }) => id);

test.each([
  ['glasgow', 'Europe/London'],
  ['  New York ', 'America/New_York'],
  ['Hungary', 'Europe/Budapest'],
  ['sao paulo', 'America/Sao_Paulo'],
  ['Montréal, Canada', 'America/Toronto'],
])('the query "%s" finds %s', (query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

test('treats regular expression characters as text', () => {
  expect(searchIds('.*(')).toEqual([]);
});

test('lists each pinned zone once, before the others', () => {
  expect(searchIds('', ['UTC', 'Europe/London', 'UTC']).slice(0, 3)).toEqual([
    'UTC',
    'Europe/London',
    'Africa/Abidjan',
  ]);
});
