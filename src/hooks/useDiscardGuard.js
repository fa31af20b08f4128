import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

const DEFAULT_TEXTS = {
  title: 'Discard your changes?',
  message: 'They haven’t been saved yet.',
  discardLabel: 'Discard changes',
  dismissLabel: 'Keep editing',
};

/**
 * Asks before any navigation drops unsaved changes, and blocks it while `isSaving`. Spread `discardSheetProps` on a
 * `ConfirmSheet`, and call `closeScreen(action)` after a save; `action` defaults to going back.
 */
export function useDiscardGuard({ hasUnsavedChanges, isSaving, texts = DEFAULT_TEXTS }) {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);
  const blockedActionRef = useRef(null);
  const [isBlocked, setIsBlocked] = useState(false);

  usePreventRemove(hasUnsavedChanges || isSaving, ({ data }) => {
    if (isSavedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    Keyboard.dismiss();
    blockedActionRef.current = data.action;
    setIsBlocked(true);
  });

  function takeBlockedAction() {
    const blockedAction = blockedActionRef.current;
    blockedActionRef.current = null;
    setIsBlocked(false);
    return blockedAction;
  }

  function closeScreen(action = CommonActions.goBack()) {
    isSavedRef.current = true;
    const blockedAction = takeBlockedAction();
    // A reset that arrived during the save (an incoming PDF or a notification tap) names its own destination.
    navigation.dispatch(blockedAction?.type === 'RESET' ? blockedAction : action);
  }

  const { discardLabel, ...sheetTexts } = texts;
  const discardChanges = () => navigation.dispatch(takeBlockedAction());
  const discardSheetProps = {
    ...sheetTexts,
    isVisible: isBlocked && !isSaving,
    actions: [{ label: discardLabel, variant: 'destructive', isDisabled: !isBlocked, onPress: discardChanges }],
    onDismiss: takeBlockedAction,
  };
  return { discardSheetProps, closeScreen };
}
