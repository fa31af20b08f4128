export const TIMED_FIELDS = {
  title: 'Harbour Lights – Day 1',
  location: 'Quay Road car park',
  notes: 'Scenes 4, 5 "Café" 🎬\nSecond line',
  allDay: false,
  start: '2027-06-07T05:30:00.000Z',
  end: '2027-06-07T18:00:00.000Z',
  timeZone: 'Europe/London',
};

export const USER_ALARM = { offsetMinutes: -90, method: 'alert' };

export function createAllDayFields(date) {
  return { ...TIMED_FIELDS, allDay: true, start: date, end: date };
}
