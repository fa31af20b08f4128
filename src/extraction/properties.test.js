import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import * as fc from 'fast-check';

import { createItem, createPage, readSchedule } from '../../dev/testing/positionedText';
import { vocabulary } from './vocabulary';

const RUN_OPTIONS = { seed: 20270607, numRuns: 300 };

const DATE_FORMATS = [
  'EEE d MMM yyyy',
  'EEEE, MMMM do, yyyy',
  "EEEE do 'of' MMMM yyyy",
  'EEEE, d MMMM, yyyy',
  'EEE d MMM',
  'MMMM d/yy',
  'dd-MMM-yy',
  'dd/MM/yyyy',
  'M/d/yy',
  'MM.dd.yy',
  'EEE dd/MM',
  'yyyy-MM-dd',
];
const TIME_FORMATS = [
  'HH:mm',
  'HHmm',
  'HH.mm',
  "HHmm'hrs'",
  'h:mm a',
  'h:mmaaaaa',
  'h.mmaaa',
  'h:mm aaaa',
  'h:mm:ss a',
];
const LETTER_CASES = [(text) => text, (text) => text.toUpperCase(), (text) => text.toLowerCase()];

const shootArbitrary = fc.record({
  firstDayOffset: fc.integer({ min: 0, max: 280 }),
  dayCount: fc.integer({ min: 3, max: 6 }),
  callQuarterHour: fc.integer({ min: 20, max: 88 }),
});
const spellingArbitrary = fc.record({
  dateFormat: fc.constantFrom(...DATE_FORMATS),
  timeFormat: fc.constantFrom(...TIME_FORMATS),
  changeCase: fc.constantFrom(...LETTER_CASES),
  isScan: fc.boolean(),
});

function describeDays({ firstDayOffset, dayCount, callQuarterHour }, dateFormat, timeFormat) {
  const formatTime = (offsetMinutes) =>
    format(new Date(2027, 0, 1, 0, callQuarterHour * 15 + offsetMinutes), timeFormat);
  return Array.from({ length: dayCount }, (_, index) => ({
    dayNumber: index + 1,
    date: format(addDays(new Date(2027, 4, 17), firstDayOffset + index), dateFormat),
    unitCall: formatTime(0),
    myCall: formatTime(-30),
    wrap: formatTime(660),
  }));
}

function printDay({ dayNumber, date, unitCall, myCall, wrap }) {
  return `Day ${dayNumber} - ${date}\nUnit Call: ${unitCall}    Camera ${myCall}    Wrap: ${wrap}`;
}

test('a schedule gives the same days in any date spelling, time spelling and letter case', () => {
  fc.assert(
    fc.property(shootArbitrary, spellingArbitrary, (shoot, { dateFormat, timeFormat, changeCase, isScan }) => {
      const text = ['Shooting Schedule', ...describeDays(shoot, dateFormat, timeFormat).map(printDay)].join('\n\n');

      const { days } = readSchedule(createPage(changeCase(text), { isScan }));

      expect(days).toMatchObject(describeDays(shoot, 'yyyy-MM-dd', 'HH:mm'));
    }),
    RUN_OPTIONS,
  );
});

const wordArbitrary = fc.oneof(
  fc.constantFrom(...Object.values(vocabulary.labels).map(([phrase]) => phrase)),
  fc.constantFrom(
    'Camera',
    '1st AC',
    'Gaffer',
    'Name',
    'Call',
    'Cast',
    'O/C',
    'TBC',
    'Blue',
    '2nd Unit',
    'Mon',
    '-',
    ':',
    '&',
  ),
  fc.constantFrom('7 June 2027', '8/6', '31/02/27', 'Tue 29 Feb', '07:00', '7A', '0700-1800', '1', '2 of 5', '2027'),
  fc.string({ unit: 'binary', maxLength: 6 }),
);
const coordinateArbitrary = (step) =>
  fc.oneof({ weight: 30, arbitrary: fc.nat(7).map((index) => index * step) }, { weight: 1, arbitrary: fc.double() });
const itemArbitrary = fc
  .tuple(
    fc.array(wordArbitrary, { minLength: 1, maxLength: 3 }),
    coordinateArbitrary(90),
    coordinateArbitrary(9),
    fc.constantFrom(0, 6, 10, 10, 1e9),
  )
  .map(([words, x, y, height]) => createItem(words.join(' '), x, y, { height }));
const pagesArbitrary = fc
  .array(fc.array(itemArbitrary, { maxLength: 60, size: 'max' }), { maxLength: 3 })
  .map((pages) => pages.map((extraItems, index) => createPage('', { pageNumber: index + 1, extraItems })));

test('arbitrary positioned text gives well-formed days', () => {
  fc.assert(
    fc.property(pagesArbitrary, fc.array(wordArbitrary, { maxLength: 2 }), (pages, matchTerms) => {
      const { days } = readSchedule(pages, { matchTerms });

      for (const { date, unitCall, myCall, wrap } of days) {
        expect([date, unitCall, myCall, wrap].map(String).join(' ')).toMatch(
          /^\d{4}-\d\d-\d\d( (null|([01]\d|2[0-3]):[0-5]\d)){3}$/,
        );
      }
    }),
    RUN_OPTIONS,
  );
});
