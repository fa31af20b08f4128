import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CallOptions } from '../../components/CallOptions';
import { DayEvidence } from '../../components/DayEvidence';
import { DayRow } from '../../components/DayRow';
import { StatusChip } from '../../components/StatusChip';
import { TextButton } from '../../components/TextButton';
import { ValueChanges } from '../../components/ValueChanges';
import { SPACING } from '../../constants/theme';
import { useActions } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { CHANGE_KINDS, describeFieldChange, describeSceneChanges, formatValueChange } from '../../text/changeText';
import { formatDayName, TIME_FIELDS } from '../../text/dayText';

const CHIP_BY_KIND = {
  ...CHANGE_KINDS,
  kept: { label: 'Kept', tone: 'neutral' },
  skipped: { label: 'Not added', tone: 'neutral' },
  duplicate: { label: 'Duplicate', tone: 'warning' },
};

const NOTE_BY_KIND = {
  removed: 'This date isn’t in the PDF',
  kept: 'This date isn’t in the PDF',
  duplicate: 'This PDF has that day number on another date',
};

function listValueChanges({ before, after, fieldChanges }) {
  if (before) {
    return fieldChanges;
  }
  return [...TIME_FIELDS, 'unitBase']
    .filter((field) => after[field] && !(field === 'unitCall' && after.isMyCallFallback))
    .map((field) => ({ field, oldValue: null, newValue: after[field] }));
}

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
  const { dayId, kind, before, after, sceneChanges } = dayChange;
  const day = after ?? before;
  const dayName = formatDayName(day);
  const isFromPdf = !NOTE_BY_KIND[kind] && kind !== 'skipped';
  const valueChanges = listValueChanges(dayChange).map((change) => describeFieldChange(change, formats));
  const notes = [
    ...describeSceneChanges(sceneChanges, formats),
    NOTE_BY_KIND[kind],
    !before && !day.myCall && 'No call yet',
  ].filter(Boolean);
  const sentence = [
    `${dayName} ${CHIP_BY_KIND[kind].label.toLowerCase()}, ${formats.formatLongDate(day.date)}`,
    ...valueChanges.map(formatValueChange),
    ...notes,
  ].join('; ');

  const details = (
    <>
      {isFromPdf && <DayEvidence day={day} />}
      {isFromPdf && <CallOptions day={day} onChoose={(option) => chooseImportCallOption(dayId, option)} />}
      {!children && <OverrideButton dayChange={dayChange} dayName={dayName} />}
    </>
  );
  const badges = (
    <>
      {kind !== 'moved' && (
        <AppText variant="caption" color="secondaryText">
          {formats.formatShortDate(day.date)}
        </AppText>
      )}
      <StatusChip label={chip.label} tone={chip.tone} style={styles.chip} />
    </>
  );
  return (
    <>
      <DayRow
        day={day}
        accessibilityLabel={sentence}
        accessibilityHint="Corrects this day"
        onPress={isFromPdf ? onEdit : undefined}
        badges={badges}
        details={details}
      >
        <ValueChanges changes={[...valueChanges, ...notes.map((detail) => ({ detail }))]} />
      </DayRow>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { marginLeft: 'auto' },
  override: { alignSelf: 'flex-start', marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
