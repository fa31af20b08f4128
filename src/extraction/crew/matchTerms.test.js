import { normalizeRole, parseMatchTerms } from './matchTerms';

test.each([
  ['Second Asst. Camera', '2nd ac'],
  ['Clapper/Loader', '2nd ac'],
  ['1st A.C.', '1st ac'],
  ['Dir. of Photography', 'dp'],
  ['Make-Up Artist', 'makeup artist'],
  ['Zoë Müller', 'zoë müller'],
])('normalises "%s" to "%s"', (role, expected) => {
  expect(normalizeRole(role)).toBe(expected);
});

test('drops terms that hold no word', () => {
  expect(parseMatchTerms(['.*', '(', '🎬', 'DIT'])).toEqual(['dit']);
});
