import { useState } from 'react';
import { DeletionSheet } from '../../components/DeletionSheet';
import { ListRow } from '../../components/ListRow';
import { useActions, useAppState } from '../../hooks/useApp';
import { useToast } from '../../hooks/useToast';

const DELETION_MESSAGE =
  'Every production and setting is deleted from this phone, for good. A subscription isn’t cancelled. Callslate ' +
  'keeps only your install ID and the record of your free sync.';

export function DeleteAllDataRow() {
  const { deleteAllData } = useActions();
  const showToast = useToast();
  const hasEvents = useAppState((state) => Object.values(state.productions).some((item) => item.hasWrittenEvents));
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function deleteData(options) {
    await deleteAllData(options);
    setIsSheetVisible(false);
    showToast('All data deleted');
  }

  return (
    <>
      <ListRow icon="trash-can-outline" tone="error" title="Delete all data" onPress={() => setIsSheetVisible(true)} />
      <DeletionSheet
        isVisible={isSheetVisible}
        title="Delete all data?"
        message={DELETION_MESSAGE}
        deleteLabel="Delete everything"
        hasEvents={hasEvents}
        onDelete={deleteData}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
