import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DeletionSheet } from '../../components/DeletionSheet';
import { IconAction } from '../../components/IconAction';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SPACING } from '../../constants/theme';
import { useActions } from '../../hooks/useApp';
import { useToast } from '../../hooks/useToast';

/** The ⋮ button, its list of actions, and the question that Delete asks. */
export function ProductionMenu({ production }) {
  const navigation = useNavigation();
  const { deleteProduction } = useActions();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isDraft = production.status === 'draft';

  async function confirmDeletion(options) {
    await deleteProduction(production.id, options);
    closeSheet();
    showToast('Production deleted');
  }

  function openScreen(routeName) {
    closeSheet();
    navigation.navigate(routeName, { productionId: production.id });
  }

  return (
    <>
      <IconAction
        icon="dots-vertical"
        label="More actions"
        onPress={() => setOpenSheet('menu')}
        style={styles.button}
      />
      <Sheet isVisible={openSheet === 'menu'} title="Production" onDismiss={closeSheet}>
        <ListRow
          icon="pencil-outline"
          title="Edit production"
          description="Name, calendar and kit prep"
          onPress={() => openScreen('ProductionForm')}
        />
        <ListRow
          icon="calendar-plus"
          title="Add a day"
          description="For a day that isn’t on the schedule"
          onPress={() => openScreen('DayForm')}
        />
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title="Delete production"
          onPress={() => setOpenSheet('delete')}
        />
      </Sheet>
      <DeletionSheet
        isVisible={openSheet === 'delete'}
        title="Delete this production?"
        message={isDraft ? 'It has nothing in your calendar yet.' : 'Its days, change log and reminders go for good.'}
        deleteLabel="Delete"
        hasEvents={!isDraft}
        onDelete={confirmDeletion}
        onDismiss={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginRight: -SPACING.md } });
