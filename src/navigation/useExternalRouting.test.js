import { screen } from '@testing-library/react-native';
import { openImport, sendSample } from '../../dev/testing/importSteps';
import { fillField, pressControl, renderApp, runOutsideApp } from '../../dev/testing/renderApp';
import { loadSampleFile } from '../../dev/testing/seedApp';

const TWO_PRODUCTIONS = {
  subscription: {},
  productions: [{ files: ['harbour-white'] }, { name: 'Spring Trainers', files: ['spring-trainers'] }],
};

function tapFirstReminder({ notifications }) {
  notifications.tapNotification(notifications.getScheduled()[0]);
}

describe('a PDF opened from another app', () => {
  test('reaches the changes of the production whose dates fit in one tap', async () => {
    const { services } = await renderApp({ seed: TWO_PRODUCTIONS });
    await sendSample(services, 'harbour-call-sheet');

    await pressControl('Read schedule');

    expect(await screen.findByLabelText(/^Day 1 changed, Monday 7 June/)).toBeOnTheScreen();
  });

  test('opens Import from a cold start', async () => {
    const file = await loadSampleFile('harbour-call-sheet');

    await renderApp({ seed: TWO_PRODUCTIONS, beforeLaunch: (services) => services.documents.sendIncomingPdf(file) });

    expect(await screen.findByText('Harbour Lights call sheet 1.pdf')).toBeOnTheScreen();
  });

  test('can start a new production', async () => {
    const { services } = await renderApp({ seed: {} });
    await sendSample(services, 'harbour-white');
    await pressControl('New production');
    await fillField('Name', 'Harbour Lights');
    await pressControl(/^Save/);

    await pressControl('Read schedule');

    expect(await screen.findByText('10 shoot days found')).toBeOnTheScreen();
  });

  test('replaces the cached PDF of an open import', async () => {
    const services = await openImport('harbour-white');

    await sendSample(services, 'harbour-blue');

    expect(services.documents.getCopies()).toHaveLength(1);
  });
});

describe('a tap on a kit prep notification', () => {
  const seed = { productions: [{ files: ['harbour-blue'] }] };

  test('opens the day', async () => {
    const { services } = await renderApp({ seed });

    await runOutsideApp(() => tapFirstReminder(services));

    expect(screen.getByRole('heading', { name: 'Day 1' })).toBeOnTheScreen();
  });

  test('opens the day from a cold start', async () => {
    await renderApp({ seed, beforeLaunch: tapFirstReminder });

    expect(await screen.findByRole('heading', { name: 'Day 1' })).toBeOnTheScreen();
  });

  test('says so when the production has been deleted', async () => {
    const { services } = await renderApp({ seed });

    await runOutsideApp(() => services.notifications.tapNotification({ productionId: 'deleted', dayId: 'deleted' }));

    expect(screen.getByText('That production has been deleted')).toBeOnTheScreen();
  });
});
