import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useCompactLayout } from '../hooks/useCompactLayout';
import { formatDayName } from '../text/dayText';
import { AppText } from './AppText';
import { ChipRow } from './ChipRow';
import { DATE_TILE_SIZE, DateTile } from './DateTile';
import { SummaryControl } from './SummaryControl';

/**
 * A day in a list: its date tile, its name with `badges`, `children` under the name, `trailing` at the end and `footer`
 * below. That part is one control, read as `accessibilityLabel`. `details` follow and can hold controls of their own.
 */
export function DayRow({ day, accessibilityLabel, badges, trailing, footer, details, children, ...controlProps }) {
  const indentStyle = !useCompactLayout() && styles.indented;
  return (
    <View>
      <SummaryControl label={accessibilityLabel} contentStyle={styles.control} {...controlProps}>
        <View style={styles.summary}>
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
        </View>
        {footer && <View style={indentStyle}>{footer}</View>}
      </SummaryControl>
      {details && <View style={[styles.details, indentStyle]}>{details}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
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
