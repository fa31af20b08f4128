import { useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/ToastProvider';
import { useActions, useAppState } from '../../hooks/useApp';
import { usePermission } from '../../hooks/usePermission';
import { useTask } from '../../hooks/useTask';
import { describeError } from '../../text/errorText';

const DELETION_MESSAGE =
  'Every production and setting is deleted from this phone, for good. Callslate keeps only your install ID and the ' +
  'record of your free sync. A subscription isn’t cancelled.';

function DeletionErrorNotice({ error }) {
  const { allowAction } = usePermission('calendar');
  if (!error.code?.startsWith('calendar_')) {
    return <Notice tone="error" {...describeError(error.code)} />;
  }
  const isAccessDenied = error.code === 'calendar_permission_denied';
  return (
    <Notice
      tone="error"
      title="Couldn’t remove the events"
      message={`Your data is still here. ${isAccessDenied ? 'Allow calendar access' : 'Try again'}, or keep the events.`}
      actions={isAccessDenied ? [allowAction] : []}
    />
  );
}

export function DeleteAllDataRow() {
  const { deleteAllData } = useActions();
  const showToast = useToast();
  const hasEvents = useAppState((state) => Object.values(state.productions).some((item) => item.hasWrittenEvents));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [attempt, setAttempt] = useState({});

  const [deleteData, isDeleting] = useTask(async (shouldRemoveEvents) => {
    setAttempt({ shouldRemoveEvents });
    try {
      await deleteAllData({ shouldRemoveEvents });
      showToast('All data deleted');
    } catch (error) {
      setAttempt({ error });
    }
  });

  function openSheet() {
    setAttempt({});
    setIsSheetVisible(true);
  }

  function createAction(label, shouldRemoveEvents) {
    return {
      label,
      variant: 'destructive',
      isLoading: isDeleting && attempt.shouldRemoveEvents === shouldRemoveEvents,
      onPress: () => deleteData(shouldRemoveEvents),
    };
  }

  return (
    <>
      <ListRow icon="trash-can-outline" tone="error" title="Delete all data" onPress={openSheet} />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title="Delete all data?"
        message={hasEvents ? `${DELETION_MESSAGE}\n\nRemove Callslate’s calendar events too?` : DELETION_MESSAGE}
        actions={
          hasEvents
            ? [createAction('Delete and remove events', true), createAction('Delete but keep events', false)]
            : [createAction('Delete everything', false)]
        }
        onDismiss={() => setIsSheetVisible(false)}
      >
        {attempt.error && <DeletionErrorNotice error={attempt.error} />}
      </ConfirmSheet>
    </>
  );
}
