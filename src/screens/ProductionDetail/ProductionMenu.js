import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconAction } from '../../components/IconAction';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../components/ToastProvider';
import { SPACING } from '../../constants/theme';
import { useActions } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';
import { describeError } from '../../text/errorText';

function DeleteSheet({ production, isVisible, onDismiss }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { deleteProduction } = useActions();
  const [failure, setFailure] = useState(null);

  const [runDeletion, isDeleting] = useTask(async (shouldRemoveEvents) => {
    try {
      await deleteProduction(production.id, { shouldRemoveEvents });
    } catch (error) {
      setFailure(describeError(error.code));
      return;
    }
    onDismiss();
    navigation.goBack();
    showToast('Production deleted');
  });

  const createAction = (label, variant, shouldRemoveEvents) => ({
    label,
    variant,
    isDisabled: isDeleting,
    onPress: () => runDeletion(shouldRemoveEvents),
  });
  const question =
    production.status === 'draft'
      ? { message: 'It has nothing in your calendar yet.', actions: [createAction('Delete', 'destructive', false)] }
      : {
          message: 'Its days, change log and kit prep reminders go for good. Should its calendar events go too?',
          actions: [
            createAction('Delete and remove events', 'destructive', true),
            createAction('Delete but keep events', 'secondary', false),
          ],
        };
  return (
    <ConfirmSheet isVisible={isVisible} title="Delete this production?" onDismiss={onDismiss} {...question}>
      {failure && (
        <Notice
          tone="error"
          title={failure.title}
          message="The production is still here. Try again, or delete it and keep its events."
        />
      )}
    </ConfirmSheet>
  );
}

/** The ⋮ button, its list of actions, and the question that Delete asks. */
export function ProductionMenu({ production }) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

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
          description="Name, calendar, kit prep and time zone"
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
      <DeleteSheet production={production} isVisible={openSheet === 'delete'} onDismiss={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginRight: -SPACING.md } });
