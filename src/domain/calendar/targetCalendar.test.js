import { findTargetCalendar } from './targetCalendar';

const TARGET = { calendarId: '1', calendarTitle: 'Work', calendarSourceName: 'iCloud' };
const createCalendar = (id, title, sourceName = 'iCloud') => ({ id, title, sourceName });

test('finds a renamed calendar by its ID', () => {
  expect(findTargetCalendar(TARGET, [createCalendar('1', 'Jobs')]).id).toBe('1');
});

test('finds a calendar by its names when another has taken its ID', () => {
  expect(findTargetCalendar(TARGET, [createCalendar('1', 'Family'), createCalendar('2', 'Work')]).id).toBe('2');
});

test('tells calendars with the same names apart by ID', () => {
  expect(findTargetCalendar(TARGET, [createCalendar('2', 'Work'), createCalendar('1', 'Work')]).id).toBe('1');
});

test('does not guess between calendars with the same names and new IDs', () => {
  expect(findTargetCalendar(TARGET, [createCalendar('2', 'Work'), createCalendar('3', 'Work')])).toBeNull();
});

test('rejects an unrelated calendar that has the stored ID', () => {
  expect(findTargetCalendar(TARGET, [createCalendar('1', 'Family', 'jo@example.com')])).toBeNull();
});
