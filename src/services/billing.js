import { AppError } from '../domain/AppError';

/**
 * @typedef {'monthly' | 'annual'} Plan
 * @typedef {{ active: boolean, plan: Plan | 'none', periodStart: string | null }} BillingStatus
 *
 * @typedef {object} BillingService Methods reject with `AppError`: `cancelled`, `unavailable` or `refused`.
 * @property {() => Promise<{ plan: Plan, priceText: string }[]>} getPlans
 * @property {(plan: Plan, installId: string) => Promise<BillingStatus>} purchase
 * @property {(installId: string) => Promise<BillingStatus>} restore
 * @property {(installId: string) => Promise<BillingStatus>} getStatus
 */

async function rejectAsUnavailable() {
  throw new AppError('unavailable', 'Store billing is not connected');
}

/**
 * The release's billing adapter. No store is connected, so every method rejects with `unavailable`.
 * @returns {BillingService}
 */
export function createBillingService() {
  return {
    getPlans: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getStatus: rejectAsUnavailable,
  };
}
