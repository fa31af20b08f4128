import { parseOptions } from './parseOptions';

test('splits match terms and accepts a department in any letter case', () => {
  expect(parseOptions(['--department', 'make-up', '--match-terms', '2nd AC, DIT,', 'a.pdf'])).toMatchObject({
    department: 'Make-up',
    matchTerms: ['2nd AC', 'DIT'],
    paths: ['a.pdf'],
  });
});

test.each([
  ['--department', 'Catering'],
  ['--today', '17/05/2027'],
  ['--mode', 'cloud'],
  ['--time-zone', 'Mars/Olympus'],
])('names the invalid value of %s', (flag, value) => {
  expect(() => parseOptions([flag, value, 'a.pdf'])).toThrow(value);
});

test('requires a PDF path', () => {
  expect(() => parseOptions([])).toThrow('At least one PDF path is required');
});
