import { useEffect } from 'react';
import { getShootDays } from '../domain/shootDays';
import { useAppStore, useServices } from '../hooks/useApp';
import { useToast } from '../hooks/useToast';
import { createResetAction } from './createResetAction';

function getDayRoutes(production, dayId) {
  const productionRoute = { name: 'ProductionDetail', params: { productionId: production.id } };
  const dayRoute = { name: 'DayDetail', params: { productionId: production.id, dayId } };
  return getShootDays(production).some((day) => day.id === dayId) ? [productionRoute, dayRoute] : [productionRoute];
}

/** Routes kit prep notification taps and PDFs opened from other apps, including the one that launched the app. */
export function useExternalRouting(navigationRef, isEnabled) {
  const store = useAppStore();
  const { crypto, documents, notifications } = useServices();
  const showToast = useToast();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return notifications.subscribeToTaps(({ productionId, dayId }) => {
      const production = store.getState().productions[productionId];
      if (production) {
        navigationRef.dispatch(createResetAction(getDayRoutes(production, dayId)));
      } else {
        showToast('That production has been deleted');
      }
    });
  }, [isEnabled, navigationRef, notifications, showToast, store]);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return documents.subscribeToIncomingPdfs((incomingUrl) => {
      // `requestId` makes a second opening of the same URL a new screen.
      navigationRef.dispatch(
        createResetAction([{ name: 'Import', params: { incomingUrl, requestId: crypto.createId() } }]),
      );
    });
  }, [crypto, documents, isEnabled, navigationRef]);
}
