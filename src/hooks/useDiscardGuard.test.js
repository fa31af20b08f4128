import { screen } from '@testing-library/react-native';
import { getShootEvents, openProduction, openReview, sendSample } from '../../dev/testing/importSteps';
import { fillField, pauseMethod, pressControl, runOutsideApp } from '../../dev/testing/renderApp';

describe('while an import is being applied', () => {
  async function startSync() {
    const services = await openReview('harbour-blue');
    const resumeSync = pauseMethod(services.calendar, 'createEvent');
    await pressControl('Sync to calendar');
    return { services, resumeSync };
  }

  test('Back stays on Review', async () => {
    await startSync();

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Syncing…' })).toBeOnTheScreen();
  });

  test('a day cannot be opened, since its edit would be lost', async () => {
    await startSync();

    await pressControl(/^Edit Day 1,/);

    expect(screen.getByRole('heading', { name: 'Review' })).toBeOnTheScreen();
  });

  test('an incoming PDF opens once the sync has ended', async () => {
    const { services, resumeSync } = await startSync();
    await sendSample(services, 'harbour-call-sheet');

    await runOutsideApp(resumeSync);

    expect(await screen.findByText('Harbour Lights call sheet 1.pdf')).toBeOnTheScreen();
  });
});

describe('while a day is being deleted', () => {
  async function startDeletion() {
    const services = await openProduction();
    const [reminder] = services.notifications.getScheduled();
    await pressControl(/^Day 1,/);
    await pressControl('Edit');
    const resumeDeletion = pauseMethod(services.calendar, 'deleteEvent');
    await pressControl('Delete this day');
    return { services, reminder, resumeDeletion };
  }

  test('Close does not also close the production', async () => {
    const { resumeDeletion } = await startDeletion();
    await pressControl('Close');

    await runOutsideApp(resumeDeletion);

    expect(await screen.findByRole('tab', { name: 'Days' })).toBeOnTheScreen();
  });

  test('a tap on that day’s notification ends on its production', async () => {
    const { services, reminder, resumeDeletion } = await startDeletion();
    await runOutsideApp(() => services.notifications.tapNotification(reminder));

    await runOutsideApp(resumeDeletion);

    expect(await screen.findByRole('tab', { name: 'Days' })).toBeOnTheScreen();
  });
});

describe('when a PDF arrives over unsaved text', () => {
  async function interruptEdit() {
    const services = await openProduction();
    await pressControl(/^Day 1,/);
    await pressControl('Edit');
    await fillField('Notes', 'Bring the long lens');
    await sendSample(services, 'harbour-call-sheet');
    return services;
  }

  test('"Keep editing" keeps the text', async () => {
    const services = await interruptEdit();

    await pressControl('Keep editing');
    await pressControl('Save');

    expect(getShootEvents(services)[0].notes).toContain('Bring the long lens');
  });

  test('"Discard changes" opens the PDF', async () => {
    await interruptEdit();

    await pressControl('Discard changes');

    expect(await screen.findByText('Harbour Lights call sheet 1.pdf')).toBeOnTheScreen();
  });
});
