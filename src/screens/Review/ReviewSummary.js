import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/ChipRow';
import { ColourPicker } from '../../components/ColourPicker';
import { StatusChip } from '../../components/StatusChip';
import { SPACING } from '../../constants/theme';
import { useFormats } from '../../hooks/useFormats';
import { formatCount } from '../../text/formats';

export function ReviewSummary({ preview }) {
  const { formatDateRangeWithYear } = useFormats();
  const { days } = preview;
  const flaggedCount = days.filter((day) => day.lowConfidenceFields.length > 0).length;
  const isFromPdf = days.some((day) => !day.isHandAdded);
  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="headline">
        {`${formatCount(days.length, 'shoot day')} ${isFromPdf ? 'found' : 'added'}`}
      </AppText>
      <ChipRow>
        <ColourPicker preview={preview} />
        {flaggedCount > 0 && (
          <StatusChip tone="warning" icon="help-circle-outline" label={`${flaggedCount} to check`} />
        )}
        <AppText variant="caption" color="secondaryText">
          {formatDateRangeWithYear(days[0].date, days.at(-1).date)}
        </AppText>
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { marginBottom: -SPACING.sm } });
