import { act, configure, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { delay, escapeRegExp, mapValues } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';
import { App } from '../../App';
import { createPdfTextService } from '../../src/services/pdfText';
import { loadPdfjs } from '../../src/services/pdfText/loadPdfjs';
import { createAppStore } from '../../src/store/createAppStore';
import { createFakeServices } from '../createFakeServices';
import { FakeDateTimePicker } from '../FakeDateTimePicker';
import { SEED_NOW, seedApp } from './seedApp';

// With a cold cache Babel takes a long time over pdf.js. Loading it here keeps that out of every timeout.
loadPdfjs();

// One query over the whole app can take the default of a second on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

afterEach(() => jest.useRealTimers());

/** Testing Library includes an icon's private-use glyph in the accessible name, although the icon is hidden. */
const ICON_GLYPHS_PATTERN = '[\\p{Private_Use} ]*';

const pendingPdfReads = [];

/** Returns the real PDF reader, with each of its reads recorded in `pendingPdfReads`. */
function createTrackedPdfText() {
  return mapValues(createPdfTextService(), (readPdf) => (...readArguments) => {
    pendingPdfReads.push(readPdf(...readArguments));
    return pendingPdfReads.at(-1);
  });
}

/** The stand-ins resolve in microtasks, so only reading a PDF outlasts a macrotask. */
async function waitForServices() {
  do {
    await Promise.allSettled(pendingPdfReads.splice(0));
    await delay(0);
  } while (pendingPdfReads.length > 0);
}

async function advanceTimersUntilSettled(promise) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => {
    isSettled = true;
  });
  while (!isSettled) await jest.advanceTimersByTimeAsync(1);
  return promise;
}

/** Runs `change` on a stand-in, and waits until the app has reacted to it. */
export function runOutsideApp(change) {
  return act(() => advanceTimersUntilSettled(Promise.resolve(change()).then(waitForServices)));
}

const flushPendingWork = () => runOutsideApp(() => {});

/** Makes calls to a method of `service` wait. Returns the function that resumes them. */
export function pauseMethod(service, methodName) {
  const { promise: resumption, resolve: resumeCalls } = Promise.withResolvers();
  const callMethod = service[methodName];
  service[methodName] = (...methodArguments) => resumption.then(() => callMethod(...methodArguments));
  return resumeCalls;
}

function seedServices(services, seed) {
  const store = createAppStore(services);
  const getInstallId = () => store.getState().profile.installId;
  return seedApp({ actions: store.getState().actions, services, fakeApi: services.fakeApi, getInstallId }, seed);
}

/**
 * Renders the whole app on stand-ins, and resolves to `{ services, productionIds }`. Without `seed` (see `seedApp`) it
 * is a fresh install. `beforeLaunch(services)` runs after seeding. Other options go to `createFakeServices`.
 */
export async function renderApp({ seed, beforeLaunch, ...serviceOptions } = {}) {
  const services = createFakeServices({
    now: SEED_NOW,
    DateTimePicker: FakeDateTimePicker,
    pdfText: createTrackedPdfText(),
    ...serviceOptions,
  });
  const productionIds = seed ? await seedServices(services, seed) : [];
  await beforeLaunch?.(services);
  // With real timers, lists and animations would update between steps, outside `act`.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  await render(<App services={services} />);
  await flushPendingWork();
  return { services, productionIds };
}

function createNamePattern(name) {
  const source = typeof name === 'string' ? `^${escapeRegExp(name)}${ICON_GLYPHS_PATTERN}$` : name.source;
  return new RegExp(source.replace(/^\^/, `^${ICON_GLYPHS_PATTERN}`), 'u');
}

/** Waits for the enabled control with the accessible `name` (a string or a RegExp), and presses it. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name: createNamePattern(name), disabled: false }));
  await flushPendingWork();
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPendingWork();
}
