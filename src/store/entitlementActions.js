import { noop } from 'es-toolkit';

import { isSubscribed } from '../domain/entitlement';
import { persistChange } from './persistence';
import { syncWaitingProductions } from './syncProduction';

/** Fetches and caches the server's answer, then runs any sync that was waiting for a subscription. */
async function fetchEntitlement(context) {
  const { api, clock } = context.services;
  const { entitlementRequests } = context;
  entitlementRequests.sentCount += 1;
  const requestNumber = entitlementRequests.sentCount;
  const response = await api.getEntitlement(context.getState().profile.installId);
  const hadSubscription = isSubscribed(context.getState());

  await persistChange(context, async (state, storage) => {
    // A slow response from before a purchase must not replace the one from after it.
    if (requestNumber < entitlementRequests.lastAppliedNumber) return null;
    entitlementRequests.lastAppliedNumber = requestNumber;

    const now = clock.getNow();
    const entitlement = { ...response, checkedAt: now.toISOString() };
    // The stored copy is only a cache: a subscriber keeps access when storage is full.
    await storage.saveEntitlement(entitlement).catch(noop);
    return { entitlement, now };
  });

  const hasSubscription = isSubscribed(context.getState());
  if (hasSubscription && !hadSubscription) await syncWaitingProductions(context);
  return hasSubscription;
}

/** Never rejects: when the server cannot be reached, the cached entitlement stays in force. */
export async function refreshEntitlement(context) {
  await fetchEntitlement(context).catch(noop);
}

export function getPlans(context) {
  return context.services.billing.getPlans();
}

/** Resolves to whether the server, which alone grants access, now reports a subscription. */
export async function purchasePlan(context, plan) {
  await context.services.billing.purchase(plan, context.getState().profile.installId);
  return fetchEntitlement(context);
}

export async function restorePurchases(context) {
  await context.services.billing.restore(context.getState().profile.installId);
  return fetchEntitlement(context);
}
