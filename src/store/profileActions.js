import { persistChange } from './persistence';
import { syncWaitingProductions } from './syncProduction';

export async function updateProfile(context, changes) {
  await persistChange(context, async (state, storage) => {
    const profile = { ...state.profile, ...changes };
    await storage.saveProfile(profile);
    return { profile };
  });
  if ('reminderHour' in changes) await syncWaitingProductions(context);
}
