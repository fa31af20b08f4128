import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { getDeletedDays } from '../../domain/shootDays';
import { useActions } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { useSyncReport } from '../../hooks/useSyncReport';
import { useTask } from '../../hooks/useTask';
import { formatDayName } from '../../text/dayText';
import { formatCount } from '../../text/formats';

/** A button that lists the days which the user deleted, each with Restore. */
export function DeletedDays({ production }) {
  const { formatLongDate } = useFormats();
  const { setDaysDeleted } = useActions();
  const reportSync = useSyncReport();
  const [isOpen, setIsOpen] = useState(false);
  const deletedDays = getDeletedDays(production);
  const [restoreDay] = useTask(async (dayId) => {
    setIsOpen(false);
    reportSync(await setDaysDeleted(production.id, [dayId], false));
  });

  if (deletedDays.length === 0) {
    return null;
  }
  return (
    <>
      <TextButton
        icon="restore"
        label={formatCount(deletedDays.length, 'deleted day')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <Sheet
        isVisible={isOpen}
        title="Deleted days"
        message="They stay out of your calendar through every revision, until you restore them."
        onDismiss={() => setIsOpen(false)}
      >
        {deletedDays.map((day) => (
          <ListRow key={day.id} title={formatDayName(day)} description={formatLongDate(day.date)}>
            <TextButton
              label="Restore"
              accessibilityLabel={`Restore ${formatDayName(day)}`}
              onPress={() => restoreDay(day.id)}
            />
          </ListRow>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center' } });
