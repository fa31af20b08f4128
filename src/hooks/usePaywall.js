import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { isSubscribed } from '../domain/entitlement';
import { useAppState } from './useApp';

/**
 * Returns `openPaywall({ reason, productionId }, resumeAction)`. `resumeAction` runs when the user comes back to this
 * screen with a subscription. `reason` is 'sync', 'import' or 'advanced'.
 */
export function usePaywall() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasSubscription = useAppState(isSubscribed);
  const pendingActionRef = useRef(null);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const resumeAction = pendingActionRef.current;
    pendingActionRef.current = null;
    if (hasSubscription) {
      resumeAction?.();
    }
  }, [isFocused, hasSubscription]);

  return function openPaywall(params, resumeAction) {
    pendingActionRef.current = resumeAction;
    navigation.navigate('Paywall', params);
  };
}
