async function chooseDepartment(app) {
  await app.fillField('Also look for (optional)', '2nd AC, DIT');
  await app.pressControl('Camera', 'radio');
}

async function openCalendarStep(app) {
  await chooseDepartment(app);
  await app.pressControl('Continue');
  await app.waitForText('Put your calls in your calendar');
}

async function openNotificationStep(app) {
  await openCalendarStep(app);
  await app.pressControl('Continue');
  await app.waitForText('Get a reminder to prep your kit');
}

export const states = {
  blank: (app) => app.waitForText('What’s your department?'),
  department: chooseDepartment,
  calendar: openCalendarStep,
  async 'calendar-denied'(app) {
    await app.services.calendar.setPromptAnswer('denied');
    await openCalendarStep(app);
    await app.pressControl('Continue');
    await app.waitForText('Calendar access is off');
  },
  notifications: openNotificationStep,
  async 'notifications-denied'(app) {
    await app.services.notifications.setPromptAnswer('denied');
    await openNotificationStep(app);
    await app.pressControl('Continue');
    await app.waitForText('Notifications are off');
  },
};
