async function openNewForm(app, seed) {
  await app.launchWithSeed(seed);
  await app.pressControl('Add production');
  await app.waitForText('New production');
}

async function openCalendarPicker(app) {
  await openNewForm(app);
  await app.fillField('Name', app.productionName);
  await app.pressControl(/^Calendar/);
  await app.waitForText('Create “Shoots”');
}

async function openEditForm(app) {
  await app.launchWithSeed({ productions: [{ name: app.productionName, files: ['harbour-blue'] }] });
  await app.pressControl(/Drama · /);
  await app.pressControl('More actions');
  await app.pressControl(/^Edit production/);
  await app.waitForText('London time');
}

async function searchTimeZones(app, query) {
  await openEditForm(app);
  await app.pressControl(/^Time zone/);
  await app.fillField('Where is it shooting?', query);
}

export const states = {
  blank: (app) => openNewForm(app),
  async 'name-invalid'(app) {
    await openNewForm(app);
    await app.pressControl('Save and import');
    await app.waitForText('Give this production a name.');
  },
  'calendar-picker': openCalendarPicker,
  async 'shoots-created'(app) {
    await openCalendarPicker(app);
    await app.pressControl(/^Create “Shoots”/);
    await app.waitForText('Shoots · ');
  },
  async 'shoots-refused'(app) {
    await app.services.calendar.setCanCreateCalendars(false);
    await openCalendarPicker(app);
    await app.pressControl(/^Create “Shoots”/);
    await app.waitForText('Couldn’t create “Shoots”');
  },
  'no-calendar-access': (app) => openNewForm(app, { permissionStatus: 'denied' }),
  edit: openEditForm,
  async 'unsaved-changes'(app) {
    await openNewForm(app);
    await app.fillField('Name', app.productionName);
    await app.pressControl('Back');
    await app.waitForText('Discard your changes?');
  },
  'time-zones': (app) => searchTimeZones(app, ''),
  'time-zone-search': (app) => searchTimeZones(app, 'canada'),
  'time-zone-no-match': (app) => searchTimeZones(app, 'Whitby'),
};
