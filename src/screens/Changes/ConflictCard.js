import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChoiceCard } from '../../components/ChoiceCard';
import { RADII, SPACING } from '../../constants/theme';
import { useActions } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { FIELD_LABELS, formatColourName, formatFieldValue, TIME_FIELDS } from '../../text/dayText';
import { DayChangeRow } from './DayChangeRow';

/** Fits "10:30 AM" at the default text size. Larger text stacks the options. */
const MIN_OPTION_WIDTH = 120;

function describeConflict({ field, keptSource, keptValue, newValue }, revisionName, formats) {
  if (field === null) {
    return {
      question: `You edited this day, and ${revisionName} removes it.`,
      keep: { label: 'Keep mine', value: 'Keep the day' },
      use_new: { label: `Use ${revisionName}`, value: 'Remove it' },
    };
  }
  const formatValue = (value) => (value === null ? 'None' : formatFieldValue(field, value, formats));
  const fieldName = field === 'myCall' ? 'your call' : `the ${FIELD_LABELS[field].toLowerCase()}`;
  const isManual = keptSource === 'manual';
  return {
    question: isManual
      ? `You edited ${fieldName}, and ${revisionName} changes it too.`
      : `The call sheet set ${fieldName}, and ${revisionName} changes it.`,
    keep: { label: isManual ? 'Keep mine' : 'Keep call sheet', value: formatValue(keptValue) },
    use_new: { label: `Use ${revisionName}`, value: formatValue(newValue) },
  };
}

function ConflictChoice({ conflict, revisionName }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { resolveConflict } = useActions();
  const { question, ...options } = describeConflict(conflict, revisionName, useFormats());
  return (
    <View style={styles.conflict}>
      <AppText variant="caption" color="secondaryText">
        {question}
      </AppText>
      <View role="radiogroup" style={styles.options}>
        {Object.entries(options).map(([choice, { label, value }]) => (
          <ChoiceCard
            key={choice}
            aria-label={`${label}, ${value}`}
            isSelected={conflict.choice === choice}
            onPress={() => resolveConflict(conflict.id, choice)}
            style={[styles.option, { flexBasis: MIN_OPTION_WIDTH * fontScale }]}
          >
            <View style={styles.optionText}>
              <AppText variant="caption" color="secondaryText">
                {label}
              </AppText>
              <AppText variant={TIME_FIELDS.includes(conflict.field) ? 'timeStrong' : 'captionStrong'}>{value}</AppText>
            </View>
            {conflict.choice === choice && <AppIcon name="check-circle" color={colors.primary} />}
          </ChoiceCard>
        ))}
      </View>
    </View>
  );
}

/** A day where the PDF disagrees with the user's edit or with a call sheet. */
export function ConflictCard({ dayChange, preview, onEdit, style }) {
  const { colors } = useTheme();
  return (
    <Card style={[{ borderColor: colors.warning }, style]}>
      <DayChangeRow dayChange={dayChange} chip={{ label: 'Choose', tone: 'warning' }} onEdit={onEdit}>
        {dayChange.conflicts.map((conflict) => (
          <ConflictChoice
            key={conflict.id}
            conflict={conflict}
            revisionName={formatColourName(preview) ?? 'this PDF'}
          />
        ))}
      </DayChangeRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  conflict: { gap: SPACING.sm, marginTop: -SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 0,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  optionText: { flex: 1 },
});
