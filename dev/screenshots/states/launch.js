async function relaunchWithRecord(app, key, value) {
  await app.launchWithSeed();
  await app.page.evaluate((record) => localStorage.setItem(record.key, record.value), { key, value });
  await app.relaunchApp();
}

export const states = {
  // The splash screen is native. This is what it covers, and what a retry shows.
  async loading(app) {
    await app.suspendMethod('storage', 'load');
    await app.relaunchApp();
    await app.getControl('Opening Callslate', 'progressbar').waitFor();
  },
  async unreadable(app) {
    await relaunchWithRecord(app, 'callslate/profile', '{');
    await app.waitForText('Couldn’t open your productions');
  },
  async 'newer-version'(app) {
    await relaunchWithRecord(app, 'callslate/profile', JSON.stringify({ formatVersion: 2, data: {} }));
    await app.waitForText('Update Callslate');
  },
  async 'unexpected-error'(app) {
    await app.launchWithSeed();
    await app.page.evaluate(() => {
      globalThis.callslateDev.services.device.getAppVersion = () => {
        throw new Error('Injected rendering error');
      };
    });
    await app.pressControl('Settings');
    await app.waitForText('Something went wrong');
    app.acceptConsoleErrors('Injected rendering error');
  },
};
