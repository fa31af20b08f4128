import { useRef } from 'react';
import { useAppStore } from '../hooks/useApp';

const PREVIEW_ROUTE_NAMES = ['Review', 'Changes'];

async function startSession(actions, { incomingUrl, productionId }) {
  if (incomingUrl) {
    await actions.receiveImportFile(incomingUrl);
  } else {
    await actions.startImport(productionId);
    await actions.pickImportFile();
  }
}

/**
 * Ties the import session to its screens, however they open and close. Returns a navigation state listener that starts
 * a session when Import enters the stack, discards it (and the cached PDF) when Import leaves, and discards the preview
 * when Review or Changes does.
 */
export function useImportLifetime() {
  const store = useAppStore();
  const previousRef = useRef({ importRouteKey: undefined, hasPreviewRoute: false });

  return function updateImportSession({ routes }) {
    const { actions, importSession } = store.getState();
    const importRoute = routes.find((route) => route.name === 'Import');
    const hasPreviewRoute = routes.some((route) => PREVIEW_ROUTE_NAMES.includes(route.name));
    const previous = previousRef.current;
    previousRef.current = { importRouteKey: importRoute?.key, hasPreviewRoute };

    const hasImportRouteChanged = importRoute?.key !== previous.importRouteKey;
    if (importSession && previous.importRouteKey && hasImportRouteChanged) {
      actions.discardImport();
    } else if (importSession && previous.hasPreviewRoute && !hasPreviewRoute) {
      actions.closeImportPreview();
    }
    if (hasImportRouteChanged && importRoute) {
      startSession(actions, importRoute.params);
    }
  };
}
