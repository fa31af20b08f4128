import { listLowConfidenceFields, readSchedule } from '../../dev/testing/positionedText';

function readDates(printedDates, options) {
  const schedule = readSchedule(printedDates.map((date, index) => `Day ${index + 1} - ${date}`).join('\n'), options);
  return { ...schedule, dates: schedule.days.map(({ date }) => date), evidence: schedule.days[0]?.evidence.date };
}

describe('date order', () => {
  test.each([
    ['a part above 12', ['06/07/2027', '06/14/2027'], '2027-06-07'],
    ['a weekday', ['Thursday 03/04/2027'], '2027-03-04'],
    ['days that are close together', ['06/07/2027', '06/08/2027'], '2027-06-07'],
  ])('is decided against the locale by %s', (_, printedDates, expected) => {
    const { dates, isDateOrderAmbiguous } = readDates(printedDates);

    expect([dates[0], isDateOrderAmbiguous]).toEqual([expected, false]);
  });

  test.each([
    ['en-GB', '2027-07-06'],
    ['en-US', '2027-06-07'],
  ])('follows the locale %s last, and is then flagged', (locale, expected) => {
    expect(readDates(['06/07/2027'], { locale })).toMatchObject({
      dates: [expected],
      isDateOrderAmbiguous: true,
      evidence: { confidence: 0.5, reason: 'date_order_guessed' },
    });
  });

  test('is not ambiguous when day and month are equal', () => {
    expect(readDates(['06/06/2027']).isDateOrderAmbiguous).toBe(false);
  });

  test('follows the user’s choice without a flag', () => {
    expect(readDates(['06/07/2027'], { dateOrder: 'month_first' })).toMatchObject({
      dates: ['2027-06-07'],
      dateOrder: 'month_first',
      isDateOrderAmbiguous: true,
      evidence: undefined,
    });
  });
});

describe('missing year', () => {
  test('rolls over from December to January', () => {
    expect(readDates(['Fri 17 Dec', 'Tue 4 Jan'], { today: '2027-12-01' }).dates).toEqual(['2027-12-17', '2028-01-04']);
  });

  test('is the one in which the weekdays agree', () => {
    expect(readDates(['Mon 8 Jun', 'Tue 9 Jun']).dates).toEqual(['2026-06-08', '2026-06-09']);
  });

  test.each([
    ['20 March', '2027-03-20'],
    ['10 March', '2028-03-10'],
  ])('of %s is its first occurrence from 60 days ago', (printedDate, expected) => {
    expect(readDates([printedDate]).dates).toEqual([expected]);
  });

  test('follows a year printed on another day', () => {
    expect(readDates(['30 Dec 2024', '2 Jan']).dates).toEqual(['2024-12-30', '2025-01-02']);
  });

  test('is not flagged for an upcoming date', () => {
    expect(listLowConfidenceFields(readDates(['Mon 7 Jun']).days[0])).toEqual([]);
  });

  test('is flagged when a single weekday selects a distant year', () => {
    expect(readDates(['Mon 8 Jun']).evidence).toMatchObject({ confidence: 0.5, reason: 'year_inferred' });
  });
});

test('flags a date that its weekday contradicts', () => {
  expect(readDates(['Tuesday 7 June 2027'])).toMatchObject({
    dates: ['2027-06-07'],
    evidence: { confidence: 0.5, reason: 'weekday_mismatch', pageNumber: 1, sourceText: 'Day 1 - Tuesday 7 June 2027' },
  });
});

test('drops a date that does not exist', () => {
  expect(readDates(['30 June 2027', '31 June 2027']).dates).toEqual(['2027-06-30']);
});
