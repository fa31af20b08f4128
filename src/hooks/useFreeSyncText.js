import { useAppState } from './useApp';

function selectFreeSyncText({ freeSync, productions }) {
  if (!freeSync) {
    return null;
  }
  const production = productions[freeSync.productionId];
  if (production) {
    return `Your free sync is on ${production.name}.`;
  }
  return freeSync.productionName
    ? `You used your free sync on ${freeSync.productionName}.`
    : 'You’ve used your free sync.';
}

/** Returns a sentence that says where the free sync went, or null while it is unused. */
export function useFreeSyncText() {
  return useAppState(selectFreeSyncText);
}
