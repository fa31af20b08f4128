// The paperwork of an invented drama, in the order in which a crew member receives it.
import { pick, uniq } from 'es-toolkit';

import { addDaysToIsoDate } from '../../src/domain/dates';
import { createCallSheetPdf } from '../pdf/createCallSheetPdf';
import { createDayOutOfDaysPdf } from '../pdf/createDayOutOfDaysPdf';
import { createSchedulePdf } from '../pdf/createSchedulePdf';
import { CAST_NAMES, getScenes } from './harbourLightsScript';

const TITLE = 'Harbour Lights';

// Each row: day number, days after the first Monday, unit call, wrap, unit base, scenes, department calls.
const BLUE_ROWS = [
  [1, 0, '07:00', '18:00', 'North Quay car park', '1 2 4', { Camera: '06:30', Grip: '06:30', 'Make-up': '06:00' }],
  [2, 1, '07:30', '18:30', 'North Quay car park', '5 7', { Camera: '07:00', Electric: '06:45', Costume: '06:30' }],
  [3, 2, '08:00', '19:00', 'Trewin Farm', '9 10', { Art: '07:00', 'Make-up': '07:00' }],
  [4, 3, '08:00', '19:00', 'Trewin Farm', '12 12A', { Camera: '07:30', Sound: '07:45', Locations: '06:00' }],
  [5, 4, '07:00', '17:00', 'Lifeboat Lane', '14 15', { Camera: '06:30', Grip: '06:15', Costume: '06:00' }],
  [6, 7, '08:00', '19:00', 'Old Cannery yard', '17 18', { Camera: '07:30', Electric: '07:00' }],
  [7, 8, '08:00', '19:00', 'Old Cannery yard', '20 21', { Electric: '07:00', 'Make-up': '06:45' }],
  [8, 9, '11:00', '22:00', 'South Pier', '23 24', { Camera: '10:30', Electric: '10:00' }],
  [9, 10, '10:00', '19:00', 'South Pier', '26', { Camera: '09:30', Grip: '09:00' }],
  [10, 14, '08:00', '14:00', 'Beacon lay-by', '28', { Camera: '07:30' }],
];

// Day 6 starts earlier, scene 18 moves to Day 7, Day 8 becomes a night, Day 9 moves to Friday and Day 10 is dropped.
const PINK_ROWS = [
  [6, 7, '07:00', '18:00', 'Old Cannery yard', '17', { Camera: '06:15', Electric: '06:00' }],
  [7, 8, '08:00', '20:00', 'Old Cannery yard', '18 20 21', { Electric: '07:00', 'Make-up': '06:45' }],
  [8, 9, '17:00', '04:00', 'South Pier', '23 24', { Camera: '16:30', Electric: '15:00' }],
  [9, 11, '10:00', '19:00', 'South Pier', '26', { Camera: '09:30', Grip: '09:00' }],
];

const BLOCK_2_ROWS = [
  [1, 28, '08:00', '19:00', 'Market Square', '31 32', { Camera: '07:30', 'Make-up': '06:45' }],
  [2, 29, '08:00', '19:00', 'Pascoe Boatyard', '34', { Camera: '07:30', Art: '06:30' }],
  [3, 30, '07:00', '18:00', 'South Pier', '36', { Camera: '06:00', Grip: '06:00' }],
  [4, 31, '07:00', '17:00', 'Lighthouse Road', '38', { Electric: '06:00' }],
  [5, 32, '05:30', '15:30', 'Lighthouse Road', '40', { Camera: '05:00', Costume: '04:45' }],
];

const CREW = [
  ['Production', '1st AD', 'Imogen Clarke', '06:30'],
  ['Production', '2nd AD', 'Rafi Haddad', '05:45'],
  ['Camera', 'Director of Photography', 'Anneke Visser', '07:00'],
  ['Camera', '1st AC', 'Joel Mensah', '06:15'],
  ['Camera', '2nd AC', 'Priya Nair', '06:15'],
  ['Camera', 'DIT', 'Callum Reid', '06:45'],
  ['Grip', 'Key Grip', 'Dev Lomax', '06:15'],
  ['Electric', 'Gaffer', 'Sian Probert', '06:30'],
  ['Electric', 'Best Boy', 'Marek Zielinski', '06:30'],
  ['Sound', 'Sound Mixer', 'Hattie Brook', '06:45'],
  ['Sound', 'Boom Operator', 'Leon Achebe', '06:45'],
  ['Art', 'Art Director', 'Noor Rahman', '06:00'],
  ['Art', 'Standby Props', 'Gil Tanner', '06:00'],
  ['Costume', 'Costume Supervisor', 'Bea Fontaine', '05:45'],
  ['Make-up', 'Make-up Designer', 'Yuki Mori', '05:45'],
  ['Make-up', 'Make-up Artist', 'Orla Keane', '05:45'],
  ['Locations', 'Location Manager', 'Tom Hosken', '05:00'],
].map(([department, role, name, call]) => ({ department, role, name, call }));

/** Returns the samples of a shoot whose Day 1 is on `firstMonday`. */
export function listHarbourLightsSamples(firstMonday) {
  const getDate = (offset) => addDaysToIsoDate(firstMonday, offset);
  const createDay = ([dayNumber, offset, unitCall, wrap, unitBase, sceneNumbers, departmentCalls]) => {
    const scenes = getScenes(...sceneNumbers.split(' '));
    return { date: getDate(offset), dayNumber, unitCall, wrap, unitBase, scenes, departmentCalls };
  };
  const createSchedule = (schedule) => createSchedulePdf({ title: TITLE, block: 'Block 1', ...schedule });
  const blueDays = BLUE_ROWS.map(createDay);

  return [
    {
      id: 'harbour-white',
      fileName: 'Harbour Lights one-liner WHITE.pdf',
      description: 'The first one-liner: ten days, no times yet',
      createBytes: () =>
        createSchedule({
          colour: 'white',
          documentName: 'One-line schedule',
          issueDate: getDate(-28),
          days: blueDays.map((day) => pick(day, ['date', 'dayNumber', 'scenes'])),
        }),
    },
    {
      id: 'harbour-blue',
      fileName: 'Harbour Lights schedule BLUE.pdf',
      description: 'The same days with calls, wraps and unit bases',
      createBytes: () => createSchedule({ colour: 'blue', issueDate: getDate(-21), days: blueDays }),
    },
    {
      id: 'harbour-call-sheet',
      fileName: 'Harbour Lights call sheet 1.pdf',
      description: 'Day 1, with a crew list and the advance for Day 2',
      createBytes: () =>
        createCallSheetPdf({
          title: TITLE,
          day: { ...blueDays[0], departmentCalls: null, notes: 'Life jackets must be worn on the harbour wall.' },
          advanceDays: [blueDays[1]],
          crew: CREW,
        }),
    },
    {
      id: 'harbour-pink',
      fileName: 'Harbour Lights schedule PINK.pdf',
      description: 'Day 6 onwards: an earlier call, a night shoot, a day moved and a day dropped',
      createBytes: () => createSchedule({ colour: 'pink', issueDate: getDate(-11), days: PINK_ROWS.map(createDay) }),
    },
    {
      id: 'harbour-block-2',
      fileName: 'Harbour Lights Block 2.pdf',
      description: 'Five more days, numbered from 1 again',
      createBytes: () =>
        createSchedule({
          colour: 'white',
          block: 'Block 2',
          issueDate: getDate(-10),
          days: BLOCK_2_ROWS.map(createDay),
        }),
    },
    {
      id: 'day-out-of-days',
      fileName: 'Harbour Lights Day Out of Days.pdf',
      description: 'A cast grid, which needs Advanced',
      createBytes: () =>
        createDayOutOfDaysPdf({
          title: TITLE,
          printDate: getDate(-21),
          castNames: CAST_NAMES,
          days: blueDays.map((day) => ({
            ...day,
            castNumbers: uniq(day.scenes.flatMap((scene) => scene.castNumbers)),
          })),
        }),
    },
  ];
}
