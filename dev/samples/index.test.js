import { listSamples } from '.';
import { extractSchedule } from '../../src/extraction';
import { createPdfTextService } from '../../src/services/pdfText';
import { readPdfPages } from '../../src/store/readPdfPages';

const TODAY = '2027-05-24';

function findSample(id, today) {
  return listSamples(today).find((sample) => sample.id === id);
}

async function readSample(id, today = TODAY) {
  const { fileName, createBytes } = findSample(id, today);
  const parsedPages = await readPdfPages(createPdfTextService(), await createBytes());
  return extractSchedule(parsedPages, { department: 'Camera', matchTerms: [], today, locale: 'en-GB', fileName });
}

test.each([
  ['harbour-white', 'white', 10, { date: '2027-06-07', myCall: null }],
  ['harbour-blue', 'blue', 10, { date: '2027-06-07', myCall: '06:30' }],
  ['harbour-call-sheet', null, 2, { date: '2027-06-07', myCall: '06:15' }],
  ['harbour-pink', 'pink', 4, { date: '2027-06-14', myCall: '06:15' }],
  ['harbour-block-2', 'white', 5, { date: '2027-07-05', myCall: '07:30', block: 'Block 2' }],
  ['spring-trainers', null, 2, { date: '2027-06-30', myCall: '05:30' }],
])('Basic reads %s', async (id, colour, dayCount, firstDay) => {
  const schedule = await readSample(id);

  expect([schedule.colour, schedule.days.length, schedule.days[0]]).toMatchObject([colour, dayCount, firstDay]);
});

test.each([
  ['day-out-of-days', { isDayOutOfDays: true }],
  ['scan', { hasText: false }],
])('%s needs Advanced', async (id, expected) => {
  expect(await readSample(id)).toMatchObject(expected);
});

test('starts on a Monday more than a week after today', async () => {
  const { days } = await readSample('harbour-white', '2027-12-26');

  expect(days[0].date).toBe('2028-01-03');
});

test('creates the same bytes each time', async () => {
  const { createBytes } = findSample('harbour-call-sheet', TODAY);

  expect(await createBytes()).toEqual(await createBytes());
});
