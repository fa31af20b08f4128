import { readSchedule } from '../../dev/testing/positionedText';

test.each([
  ['a titled single day', 'Shooting Schedule\nDay 1 - Mon 7 Jun 2027', 'schedule'],
  ['an untitled list of days', 'Mon 7 Jun 2027\nCall 07:00\nTue 8 Jun 2027\nCall 08:00', 'schedule'],
  ['an advance schedule on its own', 'Advance Schedule\nDay 1 - Mon 7 Jun 2027\nDay 2 - Tue 8 Jun 2027', 'schedule'],
  ['an untitled single day', 'Mon 7 Jun 2027\nCrew Call 07:00', 'call_sheet'],
  ['one day with a running order', 'Mon 7 Jun 2027\nCrew Call 07:00\nSCHEDULE\n08:00    First shot', 'call_sheet'],
])('the kind of %s is decided', (_, text, kind) => {
  expect(readSchedule(text).kind).toBe(kind);
});

test.each([
  ['an invoice', 'INVOICE\nDate: 7 June 2027\nCamera hire    12.50\nDue 7 July 2027'],
  ['a statement', 'Date          Details\n07/06/2027    Groceries\n14/06/2027    Fuel'],
  ['a letter', 'Monday 7 June 2027\nDear Sam,\nThank you for your time.'],
])('finds no day in %s', (_, text) => {
  expect(readSchedule(text)).toMatchObject({ hasText: true, days: [] });
});

test('reports a document without text', () => {
  expect(readSchedule('')).toMatchObject({ hasText: false, days: [] });
});
