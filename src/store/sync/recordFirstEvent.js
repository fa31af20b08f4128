import { getProduction, persistChange, updateProduction } from '../persistence';

/** The first event that an install writes uses its free sync. */
export async function recordFirstEvent(context, productionId) {
  const { name: productionName, hasWrittenEvents } = getProduction(context, productionId);
  if (hasWrittenEvents) return;

  await persistChange(context, async (state, storage) => {
    if (state.freeSync) return null;
    const freeSync = { productionId, productionName };
    await storage.saveFreeSync(freeSync);
    return { freeSync };
  });
  const usedFreeSync = context.getState().freeSync.productionId === productionId;
  await updateProduction(context, productionId, (current) => ({ ...current, hasWrittenEvents: true, usedFreeSync }));
}
