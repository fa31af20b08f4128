const SUBSCRIBED = { subscription: { plan: 'annual', advancedUsed: 2 } };

async function openSettings(app, seed) {
  await app.launchWithSeed({
    profile: { matchTerms: ['2nd AC', 'DIT'] },
    productions: [{ name: app.productionName, days: [{ date: '2027-06-07' }] }],
    ...seed,
  });
  await app.pressControl('Settings');
  await app.waitForText('Permissions');
}

async function openRow(app, rowName) {
  await openSettings(app);
  await app.pressControl(rowName);
}

export const states = {
  free: (app) => openSettings(app),
  subscribed: (app) => openSettings(app, SUBSCRIBED),
  async offline(app) {
    await openSettings(app, SUBSCRIBED);
    await app.services.network.setOnline(false);
    await app.waitForText('You’re offline');
  },
  async 'offline-too-long'(app) {
    await openSettings(app, SUBSCRIBED);
    await app.services.network.setOnline(false);
    await app.setNow('2027-06-02T09:00:00Z');
    await app.services.device.enterForeground();
    await app.waitForText('Callslate Pro needs a connection');
  },
  'permissions-off': (app) => openSettings(app, { permissionStatus: 'denied' }),
  department: (app) => openRow(app, /^Department/),
  'default-calendar': (app) => openRow(app, /^Default calendar/),
  'reminder-time': (app) => openRow(app, /^Reminder time/),
  'delete-all-data': (app) => openRow(app, 'Delete all data'),
};
