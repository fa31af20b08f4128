import { screen } from '@testing-library/react-native';
import {
  chooseFile,
  confirmPreview,
  getShootDates,
  getShootEvents,
  openImport,
  openProduction,
  pickValue,
  readRevision,
  readWithAdvanced,
} from '../../../dev/testing/importSteps';
import { pressControl } from '../../../dev/testing/renderApp';
import { FIVE_DAYS, REVISED_DAYS, reviseDays } from '../../../dev/testing/scheduleDays';
import { createScheduleFile } from '../../../dev/testing/seedApp';
import { setSceneNumbers } from '../../../dev/testing/setSceneNumbers';
import { addDaysToIsoDate } from '../../domain/dates';

const shiftDays = (dayCount) => FIVE_DAYS.map((day) => ({ ...day, date: addDaysToIsoDate(day.date, dayCount) }));

async function previewRevision(days) {
  const services = await openProduction();
  services.calendar.clearWriteLog();
  await readRevision(services, createScheduleFile({ colour: 'blue', days }));
  return services;
}

/** The user sets Day 2's call to 07:30, then Blue changes it to `revisedCall`. */
async function previewConflict(revisedCall) {
  const services = await openProduction();
  await pressControl(/^Day 2,/);
  await pressControl('Edit');
  await pickValue('Your call', '07:30');
  await pressControl('Save');
  await pressControl('Back');
  const days = reviseDays(FIVE_DAYS, { 2: { departmentCalls: { Camera: revisedCall } } });
  await readRevision(services, createScheduleFile({ colour: 'blue', days }));
  return services;
}

describe('acceptance 6: a revision that moves Day 3 and drops Day 5', () => {
  test('lists one moved and one removed day', async () => {
    await previewRevision(REVISED_DAYS);

    expect(screen.getAllByText(/^\d+ (added|moved|removed|changed)$/).map((chip) => chip.props.children)).toEqual([
      '1 moved',
      '1 removed',
    ]);
  });

  test('makes the calendar match', async () => {
    const services = await previewRevision(REVISED_DAYS);

    await confirmPreview();

    expect(getShootDates(services)).toEqual(['2027-06-07', '2027-06-08', '2027-06-10', '2027-06-11']);
  });

  test('writes a change log entry', async () => {
    await previewRevision(REVISED_DAYS);
    await confirmPreview();

    await pressControl('Change log', 'tab');

    expect(screen.getByText('Today, 10:00 · 2 changes')).toBeOnTheScreen();
  });
});

test('lists moved and removed days before days with other changes', async () => {
  await previewRevision(reviseDays(REVISED_DAYS, { 1: { wrap: '17:00' } }));

  expect(screen.getAllByLabelText(/^Day \d (moved|removed|changed),/).at(-1)).toHaveAccessibleName(/^Day 1 changed/);
});

test('reads a change out as one sentence', async () => {
  await previewRevision(reviseDays(FIVE_DAYS, { 2: { wrap: '17:00' } }));

  expect(
    screen.getByLabelText('Day 2 changed, Tuesday 8 June; Wrap from 18:00 to 17:00, 1 h earlier'),
  ).toBeOnTheScreen();
});

test('"Keep this day" keeps a removed day in the calendar', async () => {
  const services = await previewRevision(REVISED_DAYS);
  await pressControl('Keep this day: Day 5');

  await confirmPreview();

  expect(getShootDates(services)).toContain('2027-06-12');
});

test('Cancel writes nothing to the calendar', async () => {
  const services = await previewRevision(REVISED_DAYS);

  await pressControl('Cancel');

  expect(services.calendar.getWriteLog()).toEqual([]);
});

test('Cancel removes the cached PDF', async () => {
  const services = await previewRevision(REVISED_DAYS);

  await pressControl('Cancel');

  expect(services.documents.getCopies()).toEqual([]);
});

test('a misread day can be corrected before it is confirmed', async () => {
  const services = await previewRevision(reviseDays(FIVE_DAYS, { 2: { wrap: '17:00' } }));
  await pressControl(/^Day 2 changed/);
  await pickValue('Wrap', '19:00');
  await pressControl('Save');

  await confirmPreview();

  expect(getShootEvents(services)[1].end).toBe('2027-06-08T18:00:00.000Z');
});

test('an edited call is kept by default against a later one', async () => {
  await previewConflict('08:00');

  expect(screen.getByRole('radio', { name: 'Keep mine, 07:30' })).toBeChecked();
});

test('an earlier call than the edited one must be decided before Confirm', async () => {
  await previewConflict('06:15');

  expect(screen.getByRole('button', { name: '1 choice to make' })).toBeDisabled();
});

test('choosing the revision’s call writes it to the event', async () => {
  const services = await previewConflict('06:15');
  await pressControl('Use Blue, 06:15', 'radio');

  await confirmPreview();

  expect(getShootEvents(services)[1].start).toBe('2027-06-08T05:15:00.000Z');
});

test('a new file with the same content says "No changes"', async () => {
  await previewRevision(FIVE_DAYS);

  expect(screen.getByRole('heading', { name: 'No changes' })).toBeOnTheScreen();
});

test('a schedule that shares no date cannot be confirmed until the question is answered', async () => {
  await previewRevision(shiftDays(14));

  expect(screen.getByRole('button', { name: 'Choose one' })).toBeDisabled();
});

test('"Extra days" keeps the stored days', async () => {
  const services = await previewRevision(shiftDays(14));
  await pressControl(/^Extra days/, 'radio');

  await confirmPreview();

  expect(getShootEvents(services)).toHaveLength(10);
});

test('a shifted run expands into its days', async () => {
  await previewRevision(shiftDays(14));
  await pressControl(/^New dates/, 'radio');

  await pressControl(/^Days 1–5 are two weeks later/);

  expect(screen.getAllByRole('button', { name: /^Day \d moved/ })).toHaveLength(5);
});

test('the scope control turns a replacement into an update', async () => {
  const services = await previewRevision(reviseDays(FIVE_DAYS, { 5: null }));
  await pressControl('Change what this PDF covers');
  await pressControl(/^Part of the schedule/, 'radio');

  await confirmPreview();

  expect(getShootEvents(services)).toHaveLength(5);
});

test('the revision colour can be corrected', async () => {
  await previewRevision(REVISED_DAYS);
  await pressControl('Revision colour: Blue');

  await pressControl('Pink', 'radio');

  expect(await screen.findByRole('button', { name: 'Revision colour: Pink' })).toBeOnTheScreen();
});

test('warns about a schedule that was issued before the current one', async () => {
  const services = await openProduction({ files: ['harbour-blue'] });

  await readRevision(services, 'harbour-white');

  expect(screen.getByText('This looks like an older revision')).toBeOnTheScreen();
});

test('says that a day can be tapped to correct it', async () => {
  await previewRevision(REVISED_DAYS);

  expect(screen.getByText('Tap a day to correct it')).toBeOnTheScreen();
});

describe('a scene that moves to another day', () => {
  beforeEach(async () => {
    const services = await openImport(createScheduleFile({ days: FIVE_DAYS }), { seed: { subscription: {} } });
    setSceneNumbers(services.fakeApi, [['12', '14'], ['20']]);
    await readWithAdvanced();
    await confirmPreview();
    setSceneNumbers(services.fakeApi, [['12'], ['14', '20']]);
    await chooseFile(services, createScheduleFile({ colour: 'blue', days: FIVE_DAYS }));
    await readWithAdvanced();
  });

  test('is named in Changes', () => {
    expect(
      screen.getByLabelText('Day 2 changed, Tuesday 8 June; Scene 14 moved from Day 1 to Day 2'),
    ).toBeOnTheScreen();
  });

  test('is named in the change log', async () => {
    await confirmPreview();

    await pressControl('Change log', 'tab');

    expect(screen.getByLabelText('Day 2 changed: Tue 8 Jun; Scene 14 moved from Day 1 to Day 2')).toBeOnTheScreen();
  });
});
