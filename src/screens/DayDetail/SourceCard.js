import { union } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { CallOptions } from '../../components/CallOptions';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/ChipRow';
import { DayEvidence } from '../../components/DayEvidence';
import { SPACING } from '../../constants/theme';
import { useActions } from '../../hooks/useApp';
import { useSyncReport } from '../../hooks/useSyncReport';
import { FIELD_LABELS } from '../../text/dayText';
import { formatList } from '../../text/formats';

/** Where the day's call came from, which values need a check, and which the user edited. */
export function SourceCard({ productionId, day }) {
  const { colors } = useTheme();
  const { chooseCallOption } = useActions();
  const reportSync = useSyncReport();
  const hasLowConfidence = day.lowConfidenceFields.length > 0;
  const fields = union(day.evidence.myCall ? ['myCall'] : [], day.lowConfidenceFields);
  const editedNames = day.editedFields.map((field) => FIELD_LABELS[field].toLowerCase());

  if (fields.length === 0 && !day.manuallyEdited) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ChipRow>
        {hasLowConfidence && <AppIcon name="help-circle-outline" size={18} color={colors.warning} />}
        <AppText role="heading" variant="bodyStrong">
          {hasLowConfidence ? 'Worth a check' : 'Where this came from'}
        </AppText>
      </ChipRow>
      <DayEvidence day={day} fields={fields} />
      {day.manuallyEdited && (
        <AppText variant="caption" color="secondaryText" style={styles.edits}>
          {day.isHandAdded ? 'You added this day.' : `Edited by you: ${formatList(editedNames)}.`} A revision asks
          before it changes what you typed.
        </AppText>
      )}
      <CallOptions
        day={day}
        onChoose={async (option) => reportSync(await chooseCallOption(productionId, day.id, option))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  edits: { marginTop: SPACING.sm },
});
