async function chooseDepartment(app) {
  await app.fillField('Also look for (optional)', '2nd AC, DIT');
  await app.pressControl('Camera', 'radio');
}

async function openCalendarStep(app) {
  await chooseDepartment(app);
  await app.pressControl('Continue');
  await app.waitForText('Calls in your calendar');
}

async function openNotificationStep(app) {
  await openCalendarStep(app);
  await app.pressControl('Continue');
  await app.waitForText('Never miss kit prep');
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
