import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { createResetAction } from '../navigation/createResetAction';
import { useActions, useAppState, useRetainedAppState } from './useApp';
import { useDiscardGuard } from './useDiscardGuard';
import { usePaywall } from './usePaywall';
import { useSyncReport } from './useSyncReport';
import { useTask } from './useTask';

const DISCARD_TEXTS = {
  title: 'Discard this import?',
  message: 'Nothing from this PDF has been saved, and your calendar stays as it is.',
  discardLabel: 'Discard import',
  dismissLabel: 'Keep checking',
};

/** What Review and Changes share: the preview, editing one of its days, confirming and cancelling. */
export function useImportPreview() {
  const navigation = useNavigation();
  const { confirmImport } = useActions();
  const { productionId, mode } = useRetainedAppState((state) => state.importSession);
  const preview = useRetainedAppState((state) => state.importSession?.preview);
  const isSessionOpen = useAppState((state) => state.importSession !== null);
  const [initialPreview] = useState(preview);
  const openPaywall = usePaywall();
  const reportSync = useSyncReport();

  const [confirmPreview, isConfirming] = useTask(applyImport);
  const { discardSheetProps, closeScreen } = useDiscardGuard({
    // An Advanced result counts even unedited, because reading it again uses the allowance.
    hasUnsavedChanges: isSessionOpen && (preview !== initialPreview || mode === 'advanced'),
    isSaving: isConfirming,
    texts: DISCARD_TEXTS,
  });
  const productionResetAction = createResetAction([{ name: 'ProductionDetail', params: { productionId } }]);

  async function applyImport() {
    const syncResult = await confirmImport();
    if (syncResult.error === 'subscription_required') {
      openPaywall({ reason: 'sync', productionId }, confirmPreview);
      return;
    }
    closeScreen(productionResetAction);
    // Production detail explains a failed sync in its banner.
    if (!syncResult.error) {
      reportSync(syncResult);
    }
  }

  function cancelImport() {
    navigation.dispatch(productionResetAction);
  }

  function openDayForm(dayId) {
    if (!isConfirming) {
      navigation.navigate('DayForm', { productionId, dayId, isImport: true });
    }
  }

  return { preview, confirmPreview, isConfirming, cancelImport, openDayForm, discardSheetProps };
}
