import { useState } from 'react';
import { useActions, useServices } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';
import { useToast } from '../../hooks/useToast';

/** Any other error comes from the server, after the store may have taken the payment. */
const BILLING_ERROR_CODES = ['cancelled', 'refused', 'unavailable'];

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
