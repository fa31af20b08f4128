import { screen } from '@testing-library/react-native';
import { createFakeAsyncStorage } from '../../../dev/fakeAsyncStorage';
import { pressControl, renderApp, runOutsideApp } from '../../../dev/testing/renderApp';

const SEED = { productions: [{ name: 'Night Ferry' }] };

describe('while stored data is loading', () => {
  async function renderWithPausedReads() {
    const asyncStorage = createFakeAsyncStorage();
    const resumeReads = asyncStorage.pauseReads();
    const { services } = await renderApp({ asyncStorage });
    return { device: services.device, resumeReads };
  }

  test('keeps the splash screen', async () => {
    const { device } = await renderWithPausedReads();

    expect(device.getCalls('hideSplashScreen')).toHaveLength(0);
  });

  test('hides the splash screen when the read ends', async () => {
    const { device, resumeReads } = await renderWithPausedReads();

    await runOutsideApp(resumeReads);

    expect(device.getCalls('hideSplashScreen')).toHaveLength(1);
  });
});

describe('when stored data is unreadable', () => {
  const renderWithFailingReads = () =>
    renderApp({ seed: SEED, beforeLaunch: ({ asyncStorage }) => asyncStorage.setReadFailure(true) });

  test('explains the failure', async () => {
    await renderWithFailingReads();

    expect(screen.getByText('Couldn’t open your productions')).toBeOnTheScreen();
  });

  test('hides the splash screen', async () => {
    const { services } = await renderWithFailingReads();

    expect(services.device.getCalls('hideSplashScreen')).toHaveLength(1);
  });

  test('Retry opens the stored productions', async () => {
    const { services } = await renderWithFailingReads();
    services.asyncStorage.setReadFailure(false);

    await pressControl('Retry');

    expect(await screen.findByText('Night Ferry')).toBeOnTheScreen();
  });
});

test('asks for an update when a newer version wrote the data', async () => {
  const entries = { 'callslate/profile': JSON.stringify({ formatVersion: 2, data: {} }) };

  await renderApp({ asyncStorage: createFakeAsyncStorage(entries) });

  expect(screen.getByText('Update Callslate')).toBeOnTheScreen();
});

describe('when a screen throws while rendering', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { services } = await renderApp({ seed: SEED });
    services.device.getAppVersion = () => {
      throw new Error('Injected rendering error');
    };
    await pressControl('Settings');
  });

  afterEach(() => console.error.mockRestore());

  test('shows the unexpected error state', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('Retry returns to Productions', async () => {
    await pressControl('Retry');

    expect(await screen.findByText('Night Ferry')).toBeOnTheScreen();
  });
});
