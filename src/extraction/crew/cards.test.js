import { readCallSheetDay } from '../../../dev/testing/positionedText';

const CARDS = `
Art                  Jo
Reed                 Banks
1st AC               Sound Mixer
212-555-0123         212-555-0124
art@example.com      jo@example.com
Call: 7:00 AM        Call: 8:30 AM`;

test.each([
  ['Camera', '07:00'],
  ['Sound', '08:30'],
  ['Art', null],
])('gives %s the call %s from contact cards', (department, expected) => {
  expect(readCallSheetDay(CARDS, { department }).myCall).toBe(expected);
});

test('matches the name on a card', () => {
  expect(readCallSheetDay(CARDS, { matchTerms: ['Jo Banks'] }).myCall).toBe('08:30');
});

test('does not take a card’s call for the unit call', () => {
  expect(readCallSheetDay(CARDS).unitCall).toBeNull();
});
