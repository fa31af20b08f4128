import { useState } from 'react';
import { usePermission } from '../hooks/usePermission';
import { useTask } from '../hooks/useTask';
import { describeError } from '../text/errorText';
import { ConfirmSheet } from './ConfirmSheet';
import { Notice } from './Notice';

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
      message={`Your days are still here. ${isAccessDenied ? 'Allow calendar access' : 'Try again'}, or keep the events.`}
      actions={isAccessDenied ? [allowAction] : []}
    />
  );
}

/** Confirms a deletion, asks about calendar events if `hasEvents`, and runs `onDelete({ shouldRemoveEvents })`. */
export function DeletionSheet({ message, deleteLabel, hasEvents, onDelete, onDismiss, ...sheetProps }) {
  const [attempt, setAttempt] = useState({});

  const [runDeletion, isDeleting] = useTask(async (shouldRemoveEvents) => {
    setAttempt({ shouldRemoveEvents });
    await onDelete({ shouldRemoveEvents }).catch((error) => setAttempt({ error }));
  });

  function dismissSheet() {
    if (!isDeleting) {
      setAttempt({});
      onDismiss();
    }
  }

  function createAction(label, shouldRemoveEvents) {
    return {
      label,
      variant: 'destructive',
      isLoading: isDeleting && attempt.shouldRemoveEvents === shouldRemoveEvents,
      onPress: () => runDeletion(shouldRemoveEvents),
    };
  }

  const actions = hasEvents
    ? [createAction('Delete and remove events', true), createAction('Delete but keep events', false)]
    : [createAction(deleteLabel, false)];
  return (
    <ConfirmSheet
      message={hasEvents ? `${message}\n\nRemove its calendar events too?` : message}
      actions={actions}
      onDismiss={dismissSheet}
      {...sheetProps}
    >
      {attempt.error && <DeletionErrorNotice error={attempt.error} />}
    </ConfirmSheet>
  );
}
