import { removeContactDetails } from './contactDetails';

test.each([
  'sam@example.com',
  'sam @example.com',
  'sam@exam',
  'https://example.com/a?b=1',
  '+44 7700 900123',
  '07700 900123',
  '020 7946 0123',
  '0491 570 123',
  '(212) 555-0123',
  '212.555.0123',
  '555-0123',
])('removes %s', (detail) => {
  expect(removeContactDetails(`Gaffer ${detail} 7:00 AM`)).toBe('Gaffer 7:00 AM');
});

test.each(['0700 - 1800', '0700 0730 0800', '07/06/2027', '7:00 AM @ base'])('keeps %s', (text) => {
  expect(removeContactDetails(text)).toBe(text);
});
