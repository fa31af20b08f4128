import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useCompactLayout } from '../hooks/useCompactLayout';
import { formatDayName } from '../text/dayText';
import { AppText } from './AppText';
import { ChipRow } from './ChipRow';
import { DATE_TILE_SIZE, DateTile } from './DateTile';
import { SummaryControl } from './SummaryControl';

/**
 * A day in a list: its date tile, its name with `badges`, `children` under the name, and `trailing` at the end. That
 * part is one control, read as `accessibilityLabel`. `details` sit below it and can hold controls of their own.
 */
export function DayRow({ day, accessibilityLabel, badges, trailing, details, children, ...controlProps }) {
  const isCompact = useCompactLayout();
  return (
    <View>
      <SummaryControl label={accessibilityLabel} contentStyle={styles.summary} {...controlProps}>
        <View style={styles.tile}>
          <DateTile date={day.date} isFlagged={day.lowConfidenceFields.includes('date')} />
        </View>
        <View style={styles.text}>
          <ChipRow>
            <AppText variant="bodyStrong">{formatDayName(day)}</AppText>
            {badges}
          </ChipRow>
          {children}
        </View>
        {trailing}
      </SummaryControl>
      {details && <View style={[styles.details, !isCompact && styles.indented]}>{details}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  tile: { alignSelf: 'flex-start' },
  text: { flex: 1, gap: 2 },
  details: {
    marginTop: -SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
  indented: { marginLeft: DATE_TILE_SIZE + SPACING.md },
});
