import { xor } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { CardSegment } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { ReadingNotices } from '../../components/ReadingNotices';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../constants/theme';
import { isSameMonth } from '../../domain/dates';
import { useActions } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { useImportPreview } from '../../hooks/useImportPreview';
import { formatCount } from '../../text/formats';
import { ReviewDayRow, SelectableDayRow } from './ReviewDayRow';
import { ReviewSummary } from './ReviewSummary';

export function ReviewScreen() {
  const { formatMonth } = useFormats();
  const { setImportDaysDeleted } = useActions();
  const { preview, confirmPreview, isConfirming, openDayForm, discardSheetProps } = useImportPreview();
  const [selectedIds, setSelectedIds] = useState(null);
  const { days } = preview;
  const hasDays = days.length > 0;
  const isSelecting = selectedIds !== null;
  const deletedIds = preview.dayChanges.filter((change) => change.kind === 'skipped').map((change) => change.dayId);

  const toggleSelection = useCallback((dayId) => setSelectedIds((dayIds) => xor(dayIds, [dayId])), []);

  function deleteSelectedDays() {
    setImportDaysDeleted(selectedIds, true);
    setSelectedIds(null);
  }

  function renderDay({ item: day, index }) {
    const sharesMonthWith = (otherDay) => otherDay && isSameMonth(day.date, otherDay.date);
    const isFirst = !sharesMonthWith(days[index - 1]);
    const hasSeveralMonths = !isSameMonth(days[0].date, days.at(-1).date);
    return (
      <View style={index === 0 && styles.firstRow}>
        {isFirst && hasSeveralMonths && (
          <SectionLabel style={[styles.month, index > 0 && styles.laterMonth]}>{formatMonth(day.date)}</SectionLabel>
        )}
        <CardSegment isFirst={isFirst} isLast={!sharesMonthWith(days[index + 1])}>
          {isSelecting ? (
            <SelectableDayRow day={day} isSelected={selectedIds.includes(day.id)} onToggle={toggleSelection} />
          ) : (
            <ReviewDayRow day={day} onEdit={() => openDayForm(day.id)} />
          )}
        </CardSegment>
      </View>
    );
  }

  function getPrimaryAction() {
    if (isSelecting) {
      const label =
        selectedIds.length > 0 ? `Delete ${formatCount(selectedIds.length, 'day')}` : 'Select days to delete';
      return { label, variant: 'destructive', isDisabled: selectedIds.length === 0, onPress: deleteSelectedDays };
    }
    if (!hasDays) {
      return { label: 'Add a day', icon: 'plus', onPress: openDayForm };
    }
    return {
      label: isConfirming ? 'Syncing…' : 'Sync to calendar',
      icon: 'calendar-check',
      isLoading: isConfirming,
      onPress: confirmPreview,
    };
  }

  const restoreButton = deletedIds.length > 0 && (
    <TextButton
      icon="restore"
      label={`Restore ${formatCount(deletedIds.length, 'deleted day')}`}
      onPress={() => setImportDaysDeleted(deletedIds, false)}
    />
  );
  const listFooter = (
    <View style={styles.listFooter}>
      <TextButton icon="plus" label="Add a day" onPress={openDayForm} />
      {restoreButton}
    </View>
  );
  const header = (
    <ScreenHeader title="Review">
      {isSelecting && (
        <TextButton
          label="All"
          accessibilityLabel="Select all"
          onPress={() => setSelectedIds(days.map((day) => day.id))}
          style={styles.selectAll}
        />
      )}
      {hasDays && (
        <TextButton
          label={isSelecting ? 'Done' : 'Select'}
          isDisabled={isConfirming}
          onPress={() => setSelectedIds(isSelecting ? null : [])}
        />
      )}
    </ScreenHeader>
  );
  return (
    <Screen
      header={header}
      footer={<AppButton {...getPrimaryAction()} />}
      list={hasDays && { data: days, renderItem: renderDay, ListFooterComponent: isSelecting ? null : listFooter }}
    >
      {hasDays ? (
        <>
          <ReviewSummary preview={preview} />
          <ReadingNotices preview={preview} onAddDay={openDayForm} />
        </>
      ) : (
        <EmptyState
          icon="calendar-blank-outline"
          title="No days to sync"
          message="Add the days that you’re working, and they’ll go into your calendar."
        >
          {restoreButton}
        </EmptyState>
      )}
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  firstRow: { marginTop: SPACING.md },
  month: { marginTop: 0, marginBottom: SPACING.sm },
  laterMonth: { marginTop: SPACING.lg },
  listFooter: { alignItems: 'center', marginTop: SPACING.xs },
  selectAll: { marginRight: SPACING.md },
});
