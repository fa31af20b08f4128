import { screen } from '@testing-library/react-native';
import { chooseFile } from '../../../dev/testing/importSteps';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

describe('when a second production is synced without a subscription', () => {
  /** Deletes Day 1 in Review, so that the interrupted import holds an edit. */
  async function syncSecondProduction() {
    const productions = [{ days: [{ date: '2027-06-07' }] }, { name: 'Spring Trainers', kitPrepEnabled: false }];
    const { services } = await renderApp({ seed: { productions } });
    await pressControl(/^Spring Trainers/);
    await chooseFile(services, 'spring-trainers');
    await pressControl('Read schedule');
    await pressControl('Select');
    await pressControl(/Day 1/, 'checkbox');
    await pressControl('Delete 1 day');
    await pressControl('Sync to calendar');
    return services;
  }

  function listEventTitles({ calendar }) {
    return calendar
      .getEvents()
      .map(({ title }) => title)
      .filter((title) => title.startsWith('Spring Trainers'));
  }

  test('acceptance 8: the Paywall opens', async () => {
    await syncSecondProduction();

    expect(
      screen.getByText('Your free sync is on Harbour Lights. Subscribe to sync Spring Trainers too.'),
    ).toBeOnTheScreen();
  });

  test('acceptance 8: no event is written', async () => {
    const services = await syncSecondProduction();

    expect(listEventTitles(services)).toEqual([]);
  });

  test('a purchase completes the sync with the user’s edits', async () => {
    const services = await syncSecondProduction();

    await pressControl('Subscribe and sync');

    expect(await screen.findByText('Synced to Personal')).toBeOnTheScreen();
    expect(listEventTitles(services)).toEqual(['Spring Trainers – Day 2']);
  });

  test('a restore completes the sync', async () => {
    const services = await syncSecondProduction();
    services.billing.setRestorablePlan('annual');

    await pressControl('Restore purchases');

    expect(await screen.findByText('Synced to Personal')).toBeOnTheScreen();
  });

  test.each(['cancel', 'refuse', 'unavailable'])(
    'the purchase outcome %s keeps the edits in Review',
    async (outcome) => {
      const services = await syncSecondProduction();
      services.billing.setOutcome(outcome);
      await pressControl('Subscribe and sync');

      await pressControl('Close');

      expect(await screen.findByText('1 shoot day found')).toBeOnTheScreen();
      expect(listEventTitles(services)).toEqual([]);
    },
  );

  test('a second attempt after a failure still completes the sync', async () => {
    const services = await syncSecondProduction();
    services.billing.setOutcome('unavailable');
    await pressControl('Subscribe and sync');
    services.billing.setOutcome('succeed');

    await pressControl('Subscribe and sync');

    expect(await screen.findByText('Synced to Personal')).toBeOnTheScreen();
  });
});

describe('when opened from the badge', () => {
  async function openPaywall(beforeLaunch) {
    const { services } = await renderApp({ seed: {}, beforeLaunch });
    await pressControl('1 free sync left');
    return services;
  }

  test('shows the store’s prices, with the annual plan selected', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { name: /Annual.*£39.99/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /Monthly.*£4.99/ })).not.toBeChecked();
  });

  test('states the server’s allowance', async () => {
    await openPaywall();

    expect(screen.getByText('10 Advanced extractions a month')).toBeOnTheScreen();
  });

  test('repeats the chosen price beside the button', async () => {
    await openPaywall();

    await pressControl(/^Monthly/, 'radio');

    expect(screen.getByText('£4.99 a month until you cancel')).toBeOnTheScreen();
  });

  test('buys the chosen plan', async () => {
    const { billing } = await openPaywall();
    await pressControl(/^Monthly/, 'radio');

    await pressControl('Subscribe');

    expect(await billing.getStatus()).toMatchObject({ active: true, plan: 'monthly' });
  });

  test.each([
    ['cancel', 'Cancelled'],
    ['refuse', 'The store refused the payment'],
    ['unavailable', 'The store isn’t available'],
  ])('the purchase outcome %s says "%s"', async (outcome, expectedTitle) => {
    const { billing } = await openPaywall();
    billing.setOutcome(outcome);

    await pressControl('Subscribe');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('a purchase that the server could not confirm is finished without buying again', async () => {
    const { billing, fakeApi } = await openPaywall();
    const purchaseSpy = jest.spyOn(billing, 'purchase');
    fakeApi.setFailure('offline');
    await pressControl('Subscribe');
    fakeApi.setFailure(null);

    await pressControl('Check again');

    expect(await screen.findByText('10 Advanced left')).toBeOnTheScreen();
    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressControl('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('offers no plan while the store is unavailable', async () => {
    await openPaywall(({ billing }) => billing.setOutcome('unavailable'));

    expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  test('asks for a connection while offline', async () => {
    await openPaywall(({ network }) => network.setOnline(false));

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });

  test('"Try again" loads the plans once the store is back', async () => {
    const { billing } = await openPaywall((services) => services.billing.setOutcome('unavailable'));
    billing.setOutcome('succeed');

    await pressControl('Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });
});
