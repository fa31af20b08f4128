import { persistChange } from './persistence';
import { syncWaitingProductions } from './syncProduction';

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

export async function updateProfile(context, changes) {
  await persistChange(context, async (state, storage) => {
    const profile = { ...state.profile, ...changes };
    await storage.saveProfile(profile);
    return { profile };
  });
  if ('reminderHour' in changes) await syncWaitingProductions(context);
}
