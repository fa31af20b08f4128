import { importWithDefaults } from '../importPdf/importWithDefaults';
import { createSchedulePdf } from '../pdf/createSchedulePdf';
import { addProduction, createTestApp } from './createTestApp';

/** Returns a day for `createSchedulePdf`, with a Camera call half an hour before the unit call. */
export function createPdfDay(dayNumber, date, values) {
  const details = { unitCall: '07:00', wrap: '18:00', unitBase: 'Mill Road', departmentCalls: { Camera: '06:30' } };
  return { dayNumber, date, ...details, ...values };
}

export async function createScheduleFile(days, header) {
  return { name: 'Schedule.pdf', bytes: await createSchedulePdf({ days, ...header }) };
}

/** Days 1 to 3, from Monday 7 June 2027. */
export function createWhiteFile() {
  const days = [createPdfDay(1, '2027-06-07'), createPdfDay(2, '2027-06-08'), createPdfDay(3, '2027-06-09')];
  return createScheduleFile(days, { colour: 'white' });
}

/** Moves Day 2 of the white file to 10 June, and drops Day 3. */
export function createBlueFile() {
  return createScheduleFile([createPdfDay(1, '2027-06-07'), createPdfDay(2, '2027-06-10')], { colour: 'blue' });
}

/** Resolves to a test app for a member of the Camera department, with one draft production and the import steps. */
export async function createImportApp(options) {
  const app = await createTestApp(options);
  await app.actions.updateProfile({ department: 'Camera' });
  const productionId = await addProduction(app, { name: 'Harbour Lights', days: [] });

  async function pickFile(file) {
    app.documents.queueFile(file);
    await app.actions.startImport(productionId);
    await app.actions.pickImportFile();
  }

  return {
    ...app,
    productionId,
    getSession: () => app.getState().importSession,
    pickFile,
    async readFile(file, mode = 'basic') {
      await pickFile(file);
      return app.actions.readImportFile({ mode });
    },
    importFile(file) {
      app.documents.queueFile(file);
      return importWithDefaults(app, productionId);
    },
  };
}
