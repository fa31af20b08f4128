import { millisecondsInDay } from 'date-fns/constants';

const CACHE_LIFETIME_MILLISECONDS = 7 * millisecondsInDay;

/** Trusts the server's last answer for seven days. Setting the device clock back does not extend that for ever. */
export function isSubscribed({ entitlement, now }) {
  if (!entitlement?.active) return false;
  return Math.abs(now - new Date(entitlement.checkedAt)) <= CACHE_LIFETIME_MILLISECONDS;
}

/** Returns whether an import or a manual re-sync of `productionId` may go ahead without the Paywall. */
export function canSyncProduction(state, productionId) {
  return !state.freeSync || state.freeSync.productionId === productionId || isSubscribed(state);
}

/** A production that has been synced stays editable after a subscription lapses, so its events follow those edits. */
export function canWriteEvents(state, production) {
  return production.hasWrittenEvents || canSyncProduction(state, production.id);
}

function getAdvancedStatus(state, remainingCount) {
  if (!state.isOnline) return 'offline';
  if (!isSubscribed(state)) return 'locked';
  return remainingCount > 0 ? 'available' : 'used_up';
}

export function getAdvancedAccess(state) {
  const { advancedLimit = 0, advancedUsed = 0, resetDate = null } = state.entitlement ?? {};
  const remainingCount = isSubscribed(state) ? Math.max(0, advancedLimit - advancedUsed) : 0;
  return { status: getAdvancedStatus(state, remainingCount), remainingCount, limit: advancedLimit, resetDate };
}
