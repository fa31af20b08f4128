import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { queueFile, SEED_NOW, seedApp } from '../../dev/testing/seedApp';

const BLOCKING_IMPACTS = ['serious', 'critical'];

function createProxy(getProperty) {
  return new Proxy({}, { get: (target, name) => getProperty(name) });
}

export async function loadDevEntry(page) {
  // Unconnected sockets keep Metro from reloading the page when a source file changes.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});
  await page.goto('/');
  await page.getByText('What’s your department?').waitFor();
}

/** Drives the dev entry in `page`. With `fakeApi`, a seed can hold a subscription. */
export class AppDriver {
  constructor(page, fakeApi) {
    this.page = page;
    this.fakeApi = fakeApi;
    /** The page's services: every method is called there, and returns a promise. */
    this.services = createProxy((serviceName) =>
      createProxy((methodName) => (...args) => {
        const callMethod = (call) => globalThis.callslateDev.services[call.serviceName][call.methodName](...call.args);
        return page.evaluate(callMethod, { serviceName, methodName, args });
      }),
    );
  }

  /** Starts a fresh install, with new stand-ins, at `SEED_NOW`. */
  async installApp() {
    await this.page.evaluate((now) => {
      globalThis.callslateDev.reinstall();
      // React mounts the app after this task, so its store never reads the real clock.
      globalThis.callslateDev.services.clock.getNow = () => new Date(now);
    }, SEED_NOW);
    await this.waitForText('What’s your department?');
  }

  /** Fixes the app's clock. `Date` keeps running, because animations read it. */
  setNow(now) {
    return this.page.evaluate((instant) => {
      globalThis.callslateDev.services.clock.getNow = () => new Date(instant);
    }, now);
  }

  relaunchApp() {
    return this.page.evaluate(() => globalThis.callslateDev.remount());
  }

  /** Stores `seed` (see `seedApp`) at `SEED_NOW`, then relaunches on Productions at `now`. */
  async launchWithSeed({ now = SEED_NOW, permissionStatus = 'granted', ...seed } = {}) {
    await this.services.calendar.setPermission(permissionStatus);
    await this.services.notifications.setPermission(permissionStatus);
    const store = await this.page.evaluateHandle(() => globalThis.callslateDev.createStore());
    const actions = createProxy((name) => (...args) => {
      const callAction = ({ getState }, call) => getState().actions[call.name](...call.args);
      return store.evaluate(callAction, { name, args });
    });
    const getInstallId = () => store.evaluate(({ getState }) => getState().profile.installId);

    const productionIds = await seedApp(
      { actions, services: this.services, fakeApi: this.fakeApi, getInstallId },
      seed,
    );
    await this.setNow(now);
    await actions.refreshEntitlement();
    await this.relaunchApp();
    await this.getControl('Productions', 'heading').waitFor();
    return productionIds;
  }

  /** Makes `file` (a sample ID, or a file or its promise) the next choice in the document picker. */
  queueFile(file) {
    return queueFile(this.services, file);
  }

  /** Makes a method of a service never settle, which holds the app in its loading state. */
  suspendMethod(serviceName, methodName) {
    return this.page.evaluate(
      (target) => {
        globalThis.callslateDev.services[target.serviceName][target.methodName] = () => new Promise(() => {});
      },
      { serviceName, methodName },
    );
  }

  /** Locates by accessible `name` (a whole string or a RegExp). Of several matches, the last is the topmost. */
  getControl(name, role = 'button') {
    return this.page.locator('.phone').getByRole(role, { name, exact: true }).last();
  }

  /** Locates visible text that contains `text` (a string or a RegExp). */
  getText(text) {
    return this.page.locator('.phone').getByText(text).filter({ visible: true }).last();
  }

  pressControl(name, role) {
    return this.getControl(name, role).click();
  }

  fillField(label, text) {
    return this.getControl(label, 'textbox').fill(text);
  }

  waitForText(text) {
    return this.getText(text).waitFor();
  }

  /** Fails the test, without stopping it, when axe finds a serious violation in the app. */
  async checkAccessibility() {
    const { violations } = await new AxeBuilder({ page: this.page }).include('.phone').setLegacyMode().analyze();
    const descriptions = violations
      .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
      .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
    expect.soft(descriptions, 'axe violations').toEqual([]);
  }
}
