import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

const DEFAULT_TEXTS = {
  title: 'Discard your changes?',
  message: 'They haven’t been saved yet.',
  discardLabel: 'Discard changes',
  dismissLabel: 'Keep editing',
};

/**
 * Asks before Back, a swipe or the Android back button drops unsaved changes. Spread `discardSheetProps` on a
 * `ConfirmSheet`, and call `allowExit` before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedChanges, { discardLabel, ...sheetTexts } = DEFAULT_TEXTS) {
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
    ...sheetTexts,
    isVisible: blockedAction !== null,
    actions: [{ label: discardLabel, variant: 'destructive', isDisabled: !blockedAction, onPress: discardChanges }],
    onDismiss: () => setBlockedAction(null),
  };
  return { discardSheetProps, allowExit };
}
