// Steps that the browser flows and the screenshots share. `app` is an `AppDriver`.

/** The app's own limit for an extraction is 60 s. */
const EXTRACTION_TIMEOUT_MS = 65_000;

const ONBOARDING_HEADINGS = ['What’s your department?', 'Calls in your calendar', 'Never miss kit prep'];

/** Locates the events in the panel that contain `text`, in order of their start. */
export function getPanelEvents(app, text) {
  return app.page.getByRole('region', { name: 'Calendar events' }).locator('summary', { hasText: text });
}

export async function completeOnboarding(app) {
  await app.pressControl('Camera', 'radio');
  for (const heading of ONBOARDING_HEADINGS) {
    await app.getControl(heading, 'heading').waitFor();
    await app.pressControl('Continue');
  }
}

export async function subscribeFromBadge(app) {
  await app.pressControl('1 free sync left');
  await app.pressControl('Subscribe');
  await app.getControl('10 Advanced left').waitFor();
}

/** Creates a production from the Productions screen, which leads to Import and opens the picker stand-in. */
export async function addProduction(app, name) {
  await app.pressControl(/^Add( production)?$/);
  await app.fillField('Name', name);
  await app.pressControl('Save and import');
}

/** Chooses a sample in the open picker stand-in. */
export async function chooseSample(app, fileNamePattern) {
  await app.pressControl(fileNamePattern);
  await app.getControl('Change file').waitFor();
}

/** Starts an import from Production detail, and picks `file` (see `queueFile`). */
export async function chooseFile(app, file) {
  await app.queueFile(file);
  await app.pressControl(/^Import (schedule|revision)$/);
  await app.getControl('Change file').waitFor();
}

/** `modeName` is 'Basic' or 'Advanced'. */
export async function startReading(app, modeName) {
  await app.pressControl(new RegExp(`^${modeName}`), 'radio');
  await app.pressControl('Read schedule');
}

/** Reads the chosen file, as far as Review or Changes. */
export async function openPreview(app, modeName = 'Basic') {
  await startReading(app, modeName);
  await app.getControl(/^(Review|Changes)$/, 'heading').waitFor({ timeout: EXTRACTION_TIMEOUT_MS });
}

export async function readFile(app, file, modeName) {
  await chooseFile(app, file);
  await openPreview(app, modeName);
}

/** Presses the main button of Review or Changes, and waits for Production detail. */
export async function confirmPreview(app) {
  await app.checkAccessibility();
  await app.pressControl(/^(Sync to calendar|Confirm)/);
  await app.getControl('Days', 'tab').waitFor();
}

/** From Production detail, sets the time `label` of a day and returns there. */
export async function editDayTime(app, dayNumber, label, time) {
  await app.pressControl(new RegExp(`^Day ${dayNumber},`));
  await app.pressControl('Edit');
  await app.pressControl(new RegExp(`^${label}: `));
  await app.fillField(`${label} value`, time);
  await app.pressControl('Done');
  await app.pressControl('Save');
  await app.getControl('Edit').waitFor();
  await app.pressControl('Back');
}
