import { rmSync } from 'node:fs';
import { remove } from 'es-toolkit';
import { AppDriver } from '../../e2e/support/AppDriver';
import { createFakeApi } from '../fakeApi';
import { measureOverflow, scaleText } from './pageScripts';
import { routeFakeApi } from './routeFakeApi';

/** Longer than the press feedback and the fade of a sheet or toast. */
const ANIMATION_DURATION_MS = 400;
const MAX_FULL_HEIGHT = 3000;

const TYPICAL_TEXT = { productionName: 'Harbour Lights', unitBase: 'North Quay car park, Whitby' };
const LONG_TEXT = {
  productionName: 'The Extraordinary Disappearance of the Lighthouse Keeper’s Daughter: Series Four',
  unitBase: 'Overflow car park behind the Old Cannery, 1420 North Harbourside Boulevard, Whitby YO21 3PU',
};

/** Adds capturing to `AppDriver`. States take `productionName` and `unitBase` from it, which are long when small. */
export class ScreenshotDriver extends AppDriver {
  constructor(page, { hasLongText, ...options }) {
    super(page, createFakeApi());
    Object.assign(this, hasLongText ? LONG_TEXT : TYPICAL_TEXT);
    this.options = options;
  }

  async installApp() {
    await routeFakeApi(this.page, this.fakeApi);
    await this.page.evaluate((scale) => globalThis.callslateDev.setFontScale(scale), this.options.fontScale);
    await super.installApp();
  }

  /** Accepts the console errors so far that contain `text`, for a state that provokes them. */
  acceptConsoleErrors(text) {
    remove(this.options.consoleErrors, (error) => error.includes(text));
  }

  waitForSyncToastToHide() {
    return this.getText(/^\d+ calendar events? /).waitFor({ state: 'hidden' });
  }

  async waitForLayout() {
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    if (this.options.fontScale !== 1) await this.page.evaluate(scaleText, this.options.fontScale);
  }

  async captureScreen(path) {
    await this.page.mouse.move(0, 0);
    await this.waitForLayout();
    await this.page.screenshot({ path, animations: 'disabled' });
    await this.checkAccessibility();
  }

  /** Captures all the content of a screen that scrolls, and nothing for one that does not. */
  async captureFullHeight(path) {
    const { page } = this;
    rmSync(path, { force: true });
    const overflow = await page.evaluate(measureOverflow);
    if (overflow === 0) return;

    const height = Math.min(page.viewportSize().height + overflow, MAX_FULL_HEIGHT);
    const style = await page.addStyleTag({
      content: `body { overflow: visible !important } .preview { position: absolute; height: ${height}px }`,
    });
    await this.waitForLayout();
    await page.screenshot({ path, fullPage: true, scale: 'css' });
    await style.evaluate((element) => element.remove());
  }
}
