import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CallOptions } from '../../components/CallOptions';
import { DayEvidence } from '../../components/DayEvidence';
import { DayRow } from '../../components/DayRow';
import { StatusChip } from '../../components/StatusChip';
import { TextButton } from '../../components/TextButton';
import { TimeColumns } from '../../components/TimeColumns';
import { ValueChanges } from '../../components/ValueChanges';
import { SPACING } from '../../constants/theme';
import { useActions } from '../../hooks/useApp';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useFormats } from '../../hooks/useFormats';
import { formatDayName } from '../../text/dayText';
import { CHIP_BY_KIND, describeDayChange } from './dayChangeText';

/** Kinds of day that the import takes no values for, so there is nothing to correct. */
const READ_ONLY_KINDS = ['removed', 'kept', 'duplicate', 'skipped'];

/** The button that reverses what the import would do with a day, if there is one. */
function OverrideButton({ dayChange: { dayId, kind }, dayName }) {
  const { setImportDaysDeleted, setRemovalKept } = useActions();
  const removeAction = { label: 'Remove this day', onPress: () => setRemovalKept(dayId, false) };
  const action = {
    removed: { label: 'Keep this day', onPress: () => setRemovalKept(dayId, true) },
    kept: removeAction,
    duplicate: removeAction,
    skipped: { label: 'I’m on this day', onPress: () => setImportDaysDeleted([dayId], false) },
  }[kind];
  return action ? (
    <TextButton {...action} accessibilityLabel={`${action.label}: ${dayName}`} style={styles.override} />
  ) : null;
}

/** One day of a preview. A conflict passes its own `chip`, and its choices as `children`. */
export function DayChangeRow({ dayChange, chip = CHIP_BY_KIND[dayChange.kind], onEdit, children }) {
  const formats = useFormats();
  const { chooseImportCallOption } = useActions();
  const isCompact = useCompactLayout();
  const { dayId, kind, before, after } = dayChange;
  const day = after ?? before;
  const isEditable = !READ_ONLY_KINDS.includes(kind);
  const { sentence, lines, hasFirstTimes } = describeDayChange(dayChange, formats);
  const valueChanges = lines.length > 0 && <ValueChanges changes={lines} />;

  const footer = (
    <>
      {isCompact && valueChanges && <View style={styles.stackedChanges}>{valueChanges}</View>}
      {hasFirstTimes && <TimeColumns day={day} />}
    </>
  );
  const details = (
    <>
      {isEditable && <DayEvidence day={day} />}
      {isEditable && <CallOptions day={day} onChoose={(option) => chooseImportCallOption(dayId, option)} />}
      {!children && <OverrideButton dayChange={dayChange} dayName={formatDayName(day)} />}
    </>
  );
  const badges = (
    <>
      <AppText variant="caption" color="secondaryText" style={styles.date}>
        {kind !== 'moved' && formats.formatShortDate(day.date)}
      </AppText>
      <StatusChip label={chip.label} tone={chip.tone} />
    </>
  );
  return (
    <>
      <DayRow
        day={day}
        accessibilityLabel={sentence}
        accessibilityHint="Corrects this day"
        onPress={isEditable ? onEdit : undefined}
        badges={badges}
        footer={footer}
        details={details}
      >
        {!isCompact && valueChanges}
      </DayRow>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1 },
  stackedChanges: { marginTop: SPACING.sm },
  override: { alignSelf: 'flex-start', marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
