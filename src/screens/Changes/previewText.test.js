import { createFormats } from '../../text/formats';
import { describePreview, describeShiftedRun } from './previewText';

const FORMATS = createFormats({ locale: 'en-GB', uses24HourClock: true });

function getTitle(changes) {
  const counts = { added: 0, removed: 0, moved: 0, changed: 1, unchanged: 4 };
  const preview = { counts, dayChanges: [], gainedDates: [], freedDates: [], earlierCalls: [], ...changes };
  return describePreview(preview, FORMATS).title.replaceAll('\u00A0', ' ');
}

test('a gained date leads over a freed one', () => {
  expect(getTitle({ gainedDates: ['2027-03-13'], freedDates: ['2027-03-10'] })).toBe('You now work Sat 13 Mar');
});

test('an earlier call leads over a freed date', () => {
  const earlierCalls = [{ date: '2027-03-11', oldValue: '07:30', newValue: '06:30' }];

  expect(getTitle({ earlierCalls, freedDates: ['2027-03-10'] })).toBe('Your call is 1 h earlier on Thu 11 Mar');
});

test('more than two dates are counted, not listed', () => {
  expect(getTitle({ freedDates: ['2027-03-10', '2027-03-11', '2027-03-12'] })).toBe('3 dates are free');
});

test.each([
  [1, 'shoot_day', 'Days 3–20 are one shoot day later'],
  [-2, 'day', 'Days 3–20 are two days earlier'],
  [7, 'day', 'Days 3–20 are one week later'],
])('a shift of %i (%s) reads "%s"', (offset, offsetUnit, expectedText) => {
  expect(describeShiftedRun({ firstDayNumber: 3, lastDayNumber: 20, offset, offsetUnit })).toBe(expectedText);
});

test('a PDF whose new days all start deleted asks about them', () => {
  const counts = { added: 0, removed: 0, moved: 0, changed: 0, unchanged: 1 };

  expect(getTitle({ counts, dayChanges: [{ kind: 'skipped', conflicts: [] }] })).toBe('Are you on this day?');
});
