import { useEffect, useState } from 'react';
import { useActions, useAppState } from '../../hooks/useApp';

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
