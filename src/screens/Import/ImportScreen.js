import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getAdvancedAccess, isSubscribed } from '../../domain/entitlement';
import { useActions, useAppState, useAppStore, useRetainedAppState } from '../../hooks/useApp';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useFormats } from '../../hooks/useFormats';
import { usePaywall } from '../../hooks/usePaywall';
import { describeImportError } from './describeImportError';
import { FileCard } from './FileCard';
import { ModeChoice } from './ModeChoice';
import { ProductionChoice } from './ProductionChoice';
import { ReadingProgress } from './ReadingProgress';

/** Shown for the moment between the screen opening and its session starting. */
const OPENING_SESSION = { productionId: null, file: null, status: 'picking', error: null };

/** Imports into the production `productionId`, or opens the PDF at `incomingUrl`. See `useImportLifetime`. */
export function ImportScreen({ navigation, route }) {
  const isIncoming = Boolean(route.params.incomingUrl);
  const store = useAppStore();
  const formats = useFormats();
  const isCompact = useCompactLayout();
  const openPaywall = usePaywall();
  const { cancelReading, dismissImportError, pickImportFile, readImportFile, refreshEntitlement, startManualImport } =
    useActions();
  const session = useRetainedAppState((state) => state.importSession) ?? OPENING_SESSION;
  const isAdvancedAvailable = useAppState((state) => getAdvancedAccess(state).status === 'available');
  const [preferredMode, setPreferredMode] = useState('basic');
  const { productionId, file, status, error } = session;
  const mode = isAdvancedAvailable ? preferredMode : 'basic';

  function openPreview() {
    navigation.navigate(store.getState().importSession.preview.isFirstImport ? 'Review' : 'Changes');
  }

  async function readFile(options) {
    setPreferredMode(options.mode);
    if (await readImportFile(options)) {
      openPreview();
    } else if (store.getState().importSession?.error?.code === 'subscription_required') {
      await offerSubscription(() => readFile(options));
    }
  }

  // The Paywall closes at once for a subscriber, so a cached entitlement that the server has refused must go first.
  async function offerSubscription(resumeAction) {
    if (isSubscribed(store.getState())) {
      await refreshEntitlement();
    }
    if (!isSubscribed(store.getState())) {
      dismissImportError();
      openPaywall({ reason: 'advanced', productionId }, resumeAction);
    }
  }

  async function addDaysManually() {
    await startManualImport();
    openPreview();
    navigation.navigate('DayForm', { productionId, isImport: true });
  }

  function selectMode(nextMode) {
    dismissImportError();
    setPreferredMode(nextMode);
  }

  const errorView =
    error && describeImportError(session, formats, { readFile, addDaysManually, chooseFile: pickImportFile });

  function getPrimaryAction() {
    if (status === 'reading') {
      return { label: 'Cancel', variant: 'secondary', onPress: cancelReading };
    }
    if (errorView) {
      return errorView.primaryAction;
    }
    if (!file) {
      return { label: 'Choose PDF', icon: 'file-search-outline', onPress: pickImportFile };
    }
    return { label: 'Read schedule', isDisabled: !productionId, onPress: () => readFile({ mode }) };
  }

  return (
    <Screen
      header={<ScreenHeader title="Import schedule" />}
      footer={<AppButton isLoading={status === 'picking'} {...getPrimaryAction()} />}
    >
      {errorView && <Notice shouldAnnounce {...errorView.notice} />}
      <FileCard
        file={file}
        hasIllustration={!isCompact && !errorView && !isIncoming}
        onChange={status === 'idle' ? pickImportFile : undefined}
      />
      {status === 'reading' ? (
        <ReadingProgress progress={session.progress} />
      ) : (
        <>
          {isIncoming && file && <ProductionChoice productionId={productionId} />}
          <ModeChoice
            mode={mode}
            onSelect={selectMode}
            onUnlock={() => openPaywall({ reason: 'advanced', productionId }, () => selectMode('advanced'))}
          />
        </>
      )}
    </Screen>
  );
}
