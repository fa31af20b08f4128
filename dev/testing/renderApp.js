import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';
import { App } from '../../App';
import { loadPdfjs } from '../../src/services/pdfText/loadPdfjs';
import { createAppStore } from '../../src/store/createAppStore';
import { createFakeServices } from '../createFakeServices';
import { FakeDateTimePicker } from '../FakeDateTimePicker';
import { SEED_NOW, seedApp } from './seedApp';

// With a cold cache Babel takes a long time over pdf.js. Loading it here keeps that out of every timeout.
loadPdfjs();

// Long enough to read a PDF.
configure({ asyncUtilTimeout: 10_000 });

/** Testing Library includes an icon's private-use glyph in the accessible name, although the icon is hidden. */
const ICON_GLYPHS_PATTERN = '[\\p{Private_Use} ]*';

/** Runs `change` on a stand-in, and lets the app react to it. */
export function runOutsideApp(change) {
  return act(async () => {
    await change();
    // The stand-ins resolve in microtasks, so a store action that reads no PDF ends before the next macrotask.
    await new Promise((resolve) => setTimeout(resolve));
  });
}

const flushPendingWork = () => runOutsideApp(() => {});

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
  const services = createFakeServices({ now: SEED_NOW, DateTimePicker: FakeDateTimePicker, ...serviceOptions });
  const productionIds = seed ? await seedServices(services, seed) : [];
  await beforeLaunch?.(services);
  // Without transitions, no animation updates the app after a step has ended.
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
  await fireEvent.press(await screen.findByRole(role, { name: createNamePattern(name), disabled: false }));
  await flushPendingWork();
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPendingWork();
}
