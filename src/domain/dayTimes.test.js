import { getDayTimes } from './dayTimes';

const getTimes = (values) => getDayTimes({ date: '2027-06-30', myCall: null, unitCall: null, wrap: null, ...values });

test('runs from my call to the wrap', () => {
  expect(getTimes({ myCall: '06:30', unitCall: '07:00', wrap: '18:00' })).toEqual({
    startTime: '06:30',
    endTime: '18:00',
    endDate: '2027-06-30',
    isOvernight: false,
    isEndEstimated: false,
    durationMinutes: 690,
  });
});

test('starts at the unit call when there is no personal call', () => {
  expect(getTimes({ unitCall: '07:00' }).startTime).toBe('07:00');
});

test('estimates the end at 11 hours after the start', () => {
  expect(getTimes({ unitCall: '16:00' })).toMatchObject({
    endTime: '03:00',
    endDate: '2027-07-01',
    isEndEstimated: true,
  });
});

test.each(['05:00', '18:00'])('puts a wrap of %s after a call of 18:00 on the next day', (wrap) => {
  expect(getTimes({ unitCall: '18:00', wrap })).toMatchObject({ endDate: '2027-07-01', isOvernight: true });
});

test('has no times without a call', () => {
  expect(getTimes({ wrap: '18:00' })).toBeNull();
});
