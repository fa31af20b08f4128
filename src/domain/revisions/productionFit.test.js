import { EMPTY_PRODUCTION, createProductionFrom } from '../../../dev/testing/revisions';
import { createExtractedDay, createExtractedDays, createSchedule } from '../../../dev/testing/schedules';
import { findFittingProduction } from './productionFit';

const createNamedProduction = (name, firstDate) => ({
  ...createProductionFrom(createSchedule(createExtractedDays(1, 5, firstDate))),
  name,
});
const productions = [
  EMPTY_PRODUCTION,
  createNamedProduction('Drama', '2027-06-07'),
  createNamedProduction('Advert', '2027-06-10'),
];

test.each([
  ['the production that shares the date', createExtractedDay(null, '2027-06-08'), 'Drama'],
  ['the production that also shares the day number', createExtractedDay(2, '2027-06-11'), 'Advert'],
  ['the nearest production for a following block', createExtractedDay(1, '2027-06-28'), 'Advert'],
  ['none when two fit equally', createExtractedDay(null, '2027-06-11'), undefined],
  ['none for distant dates', createExtractedDay(1, '2027-10-04'), undefined],
])('chooses %s', (name, day, expectedName) => {
  expect(findFittingProduction(productions, [day])?.name).toBe(expectedName);
});

test('chooses none for a PDF with no days', () => {
  expect(findFittingProduction(productions, [])).toBeNull();
});
