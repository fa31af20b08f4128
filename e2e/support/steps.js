/** Locates the shoot days and kit prep events of `productionName` in the panel, in order of their start. */
export function getPanelEvents(app, productionName) {
  return app.page.getByRole('region', { name: 'Calendar events' }).locator('summary', { hasText: productionName });
}

/** Creates a production from the Productions screen, which leads to Import. */
export async function addProduction(app, name) {
  await app.pressControl(/^Add( production)?$/);
  await app.fillField('Name', name);
  await app.checkAccessibility();
  await app.pressControl('Save and import');
}

/** Chooses a sample in the picker stand-in, from the Import screen. */
export async function chooseSample(app, fileNamePattern) {
  await app.pressControl('Choose PDF');
  await app.pressControl(fileNamePattern);
  await app.getControl('Change file').waitFor();
  await app.checkAccessibility();
}
