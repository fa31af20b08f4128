/** Monday evening in the second week of Harbour Lights. */
const MID_SHOOT = '2027-06-14T19:41:00Z';

const COMMERCIAL = { name: 'Spring Trainers', type: 'Commercial', files: ['spring-trainers'] };
const WRAPPED_FEATURE = {
  name: 'The Long Winter',
  type: 'Feature',
  days: ['2027-02-08', '2027-03-19'].map((date, index) => ({ date, dayNumber: index + 1, unitCall: '08:00' })),
};

const createDrama = (app, sampleId = 'harbour-blue') => ({ name: app.productionName, files: [sampleId] });

function createWeek(app) {
  const days = ['07:00', '06:30', '06:30', '10:30', '16:00'].map((myCall, index) => ({
    date: `2027-06-${14 + index}`,
    dayNumber: index + 1,
    myCall,
    unitCall: index < 3 ? '07:00' : myCall,
    wrap: index < 4 ? '18:00' : '03:00',
    unitBase: app.unitBase,
  }));
  return { name: app.productionName, days };
}

export const states = {
  empty: (app) => app.launchWithSeed(),
  'next-call': (app) =>
    app.launchWithSeed({
      now: '2027-06-07T19:41:00Z',
      subscription: { advancedUsed: 2 },
      productions: [createDrama(app), COMMERCIAL],
    }),
  'unit-call-only': (app) => app.launchWithSeed({ now: MID_SHOOT, productions: [createDrama(app)] }),
  'shooting-now': (app) => app.launchWithSeed({ now: '2027-06-17T12:00:00Z', productions: [createWeek(app)] }),
  'no-call-yet': (app) => app.launchWithSeed({ productions: [createDrama(app, 'harbour-white')] }),
  'nothing-upcoming': (app) => app.launchWithSeed({ now: '2027-07-05T09:00:00Z', productions: [createDrama(app)] }),
  draft: (app) => app.launchWithSeed({ productions: [{ name: app.productionName }] }),
  'needs-resync': (app) =>
    app.launchWithSeed({ now: MID_SHOOT, permissionStatus: 'denied', productions: [createWeek(app)] }),
  wrapped: (app) => app.launchWithSeed({ subscription: {}, productions: [COMMERCIAL, WRAPPED_FEATURE] }),
};
