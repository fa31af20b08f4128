import { addDaysToIsoDate } from '../../src/domain/dates';
import { createSchedulePdf } from '../pdf/createSchedulePdf';

/** Returns the sample of an invented two-day commercial that starts on `firstDate`. */
export function createSpringTrainersSample(firstDate) {
  const days = [
    {
      date: firstDate,
      dayNumber: 1,
      unitCall: '06:00',
      wrap: '17:00',
      unitBase: 'Riverside Athletics Track',
      departmentCalls: { Camera: '05:30', Grip: '05:15', 'Make-up': '05:30' },
      scenes: [
        { number: '1', description: 'EXT. RUNNING TRACK - DAWN', castNumbers: ['1'], pages: '4/8' },
        { number: '2', description: 'EXT. TOWPATH - DAY', castNumbers: ['1', '2'], pages: '3/8' },
      ],
    },
    {
      date: addDaysToIsoDate(firstDate, 1),
      dayNumber: 2,
      unitCall: '08:00',
      wrap: '19:00',
      unitBase: 'Foundry Studios',
      departmentCalls: { Camera: '07:30', Electric: '07:00', Art: '06:30' },
      scenes: [{ number: '3', description: 'INT. PACK SHOT TABLE - DAY', pages: '2/8' }],
    },
  ];
  return {
    id: 'spring-trainers',
    fileName: 'Spring Trainers schedule.pdf',
    description: 'A two-day commercial',
    createBytes: () => createSchedulePdf({ title: 'Spring Trainers', days }),
  };
}
