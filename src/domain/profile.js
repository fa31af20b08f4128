const DEFAULT_REMINDER_HOUR = 9;

export function createProfile(installId) {
  return {
    installId,
    department: null,
    matchTerms: [],
    reminderHour: DEFAULT_REMINDER_HOUR,
    defaultCalendarId: null,
    hasOnboarded: false,
  };
}
