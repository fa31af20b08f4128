import { useEffect, useState } from 'react';
import { useToast } from '../../components/ToastProvider';
import { useActions, useAppState, useServices } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';

/** Any other error comes from the server, after the store may have taken the payment. */
const BILLING_ERROR_CODES = ['cancelled', 'refused', 'unavailable'];

/** Returns the store's plans: null while they load, and none while offline or the store is unavailable. */
export function usePlans() {
  const { getPlans } = useActions();
  const isOnline = useAppState((state) => state.isOnline);
  const [plans, setPlans] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    getPlans().then(setPlans, () => setPlans([]));
  }, [getPlans, isOnline, attemptCount]);

  function reloadPlans() {
    setPlans(null);
    setAttemptCount(attemptCount + 1);
  }

  return { plans: isOnline ? plans : [], reloadPlans };
}

/**
 * Runs one purchase or restore at a time. `pendingOperation` is 'purchase', 'restore' or null. `failureCode` is a
 * billing error code, 'unconfirmed' or 'nothing_to_restore' after an attempt that left the user without a subscription.
 */
export function usePurchase() {
  const { device } = useServices();
  const { purchasePlan, restorePurchases } = useActions();
  const showToast = useToast();
  const [attempt, setAttempt] = useState({ operation: null, failureCode: null });

  const [runOperation, isRunning] = useTask(async ({ operation, sendRequest, successMessage, inactiveCode }) => {
    setAttempt({ operation, failureCode: null });
    const failureCode = await sendRequest().then(
      (hasSubscription) => (hasSubscription ? null : inactiveCode),
      ({ code }) => (BILLING_ERROR_CODES.includes(code) ? code : 'unconfirmed'),
    );
    setAttempt({ operation, failureCode });
    if (!failureCode) {
      device.playSuccessHaptic();
      showToast(successMessage);
    }
  });

  return {
    pendingOperation: isRunning ? attempt.operation : null,
    failureCode: attempt.failureCode,
    hasSucceeded: attempt.operation !== null && !isRunning && !attempt.failureCode,
    startPurchase: (plan) =>
      runOperation({
        operation: 'purchase',
        sendRequest: () => purchasePlan(plan),
        successMessage: 'Welcome to Callslate Pro',
        inactiveCode: 'unconfirmed',
      }),
    startRestore: () =>
      runOperation({
        operation: 'restore',
        sendRequest: restorePurchases,
        successMessage: 'Subscription restored',
        inactiveCode: 'nothing_to_restore',
      }),
  };
}
