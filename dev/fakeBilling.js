import axios from 'axios';

import { AppError } from '../src/domain/AppError';

const PLANS = [
  { plan: 'monthly', priceText: '£4.99' },
  { plan: 'annual', priceText: '£39.99' },
];
const INACTIVE_STATUS = { active: false, plan: 'none', periodStart: null };
const ERROR_CODES_BY_OUTCOME = { cancel: 'cancelled', refuse: 'refused', unavailable: 'unavailable' };
const GRANT_TIMEOUT_MS = 10_000;

/** Returns a `grantSubscription` that records the purchase on the development server at `baseUrl`. */
export function createServerGrant(baseUrl) {
  return async function grantSubscription(installId, plan) {
    try {
      const config = { baseURL: baseUrl, headers: { 'X-Install-Id': installId }, timeout: GRANT_TIMEOUT_MS };
      const { data: entitlement } = await axios.put('/dev/subscription', { plan }, config);
      return entitlement;
    } catch (error) {
      throw new AppError('unavailable', `The development server at ${baseUrl} granted nothing: ${error.message}`);
    }
  };
}

/**
 * A stand-in for store billing. `grantSubscription(installId, plan)` takes the role of the store's notification to the
 * server, and resolves to the new entitlement.
 */
export function createFakeBilling({ grantSubscription }) {
  let outcome = 'succeed';
  let status = INACTIVE_STATUS;

  function throwOnOutcomes(...failingOutcomes) {
    if (failingOutcomes.includes(outcome)) {
      throw new AppError(ERROR_CODES_BY_OUTCOME[outcome], `The billing stand-in has outcome=${outcome}`);
    }
  }

  async function activatePlan(plan, installId) {
    const { active, periodStart } = await grantSubscription(installId, plan);
    status = { active, plan, periodStart };
    return status;
  }

  return {
    async getPlans() {
      throwOnOutcomes('unavailable');
      return PLANS;
    },

    async purchase(plan, installId) {
      throwOnOutcomes('cancel', 'refuse', 'unavailable');
      return activatePlan(plan, installId);
    },

    async restore(installId) {
      throwOnOutcomes('cancel', 'refuse', 'unavailable');
      return status.active ? activatePlan(status.plan, installId) : status;
    },

    async getStatus() {
      throwOnOutcomes('unavailable');
      return status;
    },

    /** @param {'succeed' | 'cancel' | 'refuse' | 'unavailable'} nextOutcome */
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },

    /** Gives the store account a purchase that the server does not know of, as after a reinstall. */
    setRestorablePlan(plan) {
      status = { active: true, plan, periodStart: null };
    },
  };
}
