import { describeSyncResult } from '../text/syncText';
import { useServices } from './useApp';
import { useToast } from './useToast';

/** Returns `reportSync(syncResult)`, which tells the user what a sync did. */
export function useSyncReport() {
  const { device } = useServices();
  const showToast = useToast();
  return function reportSync(syncResult) {
    if (!syncResult.error) {
      device.playSuccessHaptic();
    }
    showToast(describeSyncResult(syncResult));
  };
}
