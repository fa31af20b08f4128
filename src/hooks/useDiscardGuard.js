import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Asks before Back, a swipe or the Android back button drops unsaved changes. Spread `discardSheetProps` on a
 * `ConfirmSheet`, and call `allowExit` before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const isExitAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isExitAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function allowExit() {
    isExitAllowedRef.current = true;
  }

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const discardSheetProps = {
    isVisible: blockedAction !== null,
    title: 'Discard your changes?',
    message: 'They haven’t been saved yet.',
    actions: [
      { label: 'Discard changes', variant: 'destructive', isDisabled: !blockedAction, onPress: discardChanges },
    ],
    dismissLabel: 'Keep editing',
    onDismiss: () => setBlockedAction(null),
  };
  return { discardSheetProps, allowExit };
}
