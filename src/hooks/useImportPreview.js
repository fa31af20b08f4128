import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { createResetAction } from '../navigation/createResetAction';
import { useActions, useAppState, useRetainedAppState } from './useApp';
import { useDiscardGuard } from './useDiscardGuard';
import { usePaywall } from './usePaywall';
import { useSyncReport } from './useSyncReport';
import { useTask } from './useTask';

/** What Review and Changes share: the preview, editing one of its days, confirming, and the discard question. */
export function useImportPreview() {
  const navigation = useNavigation();
  const { confirmImport } = useActions();
  const { productionId, mode } = useRetainedAppState((state) => state.importSession);
  const preview = useRetainedAppState((state) => state.importSession?.preview);
  const isSessionOpen = useAppState((state) => state.importSession !== null);
  const [initialPreview] = useState(preview);
  const openPaywall = usePaywall();
  const reportSync = useSyncReport();

  // An Advanced result is worth keeping even unedited, because reading it again uses the allowance.
  const hasUnsavedWork = isSessionOpen && (preview !== initialPreview || mode === 'advanced');
  const { discardSheetProps, allowExit } = useDiscardGuard(hasUnsavedWork, {
    title: 'Discard this import?',
    message: 'Nothing from this PDF has been saved, and your calendar stays as it is.',
    discardLabel: 'Discard import',
    dismissLabel: 'Keep checking',
  });

  const [confirmPreview, isConfirming] = useTask(applyImport);

  async function applyImport() {
    const syncResult = await confirmImport();
    if (syncResult.error === 'subscription_required') {
      openPaywall({ reason: 'sync', productionId }, confirmPreview);
      return;
    }
    allowExit();
    navigation.dispatch(createResetAction([{ name: 'ProductionDetail', params: { productionId } }]));
    // Production detail explains a failed sync in its banner.
    if (!syncResult.error) {
      reportSync(syncResult);
    }
  }

  function openDayForm(dayId) {
    navigation.navigate('DayForm', { productionId, dayId, isImport: true });
  }

  return { preview, productionId, confirmPreview, isConfirming, openDayForm, discardSheetProps };
}
