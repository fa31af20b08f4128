import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { COMPACT_MAX_FONT_SCALE, RADII, SPACING } from '../constants/theme';
import { addDaysToIsoDate, parseIsoDate } from '../domain/dates';
import { AppText } from './AppText';
import { Card } from './Card';
import { SummaryControl } from './SummaryControl';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

function GridText(textProps) {
  return (
    <AppText color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} {...textProps} />
  );
}

function DayCell({ date, cell }) {
  const { colors, tones } = useTheme();
  const dayOfMonth = parseIsoDate(date).getDate();
  if (!cell) {
    return (
      <View aria-hidden style={styles.cell}>
        <View style={styles.tile}>
          <GridText style={styles.date}>{dayOfMonth}</GridText>
        </View>
      </View>
    );
  }
  const { tone, caption, accessibilityLabel, isOutlined, isStruckThrough, onPress } = cell;
  const { foreground = colors.secondaryText, background } = tones[tone] ?? {};
  return (
    <SummaryControl
      label={accessibilityLabel}
      onPress={onPress}
      style={styles.cell}
      contentStyle={[
        styles.tile,
        { backgroundColor: background },
        isOutlined && [styles.outlined, { borderColor: colors.primary }],
      ]}
    >
      <GridText
        variant="bodyStrong"
        style={[styles.date, { color: foreground }, isStruckThrough && styles.struckThrough]}
      >
        {dayOfMonth}
      </GridText>
      <GridText variant="smallStrong" adjustsFontSizeToFit style={[styles.caption, { color: foreground }]}>
        {caption}
      </GridText>
    </SummaryControl>
  );
}

function WeekdayInitials() {
  return (
    <View aria-hidden style={styles.week}>
      {WEEKDAY_INITIALS.map((initial, index) => (
        <GridText key={index} variant="small" style={styles.initial}>
          {initial}
        </GridText>
      ))}
    </View>
  );
}

/**
 * A Monday-to-Sunday row for each of `weeks` ([{ startDate, label }]). `getCell(date)` returns null for an empty
 * date, or { tone, caption, accessibilityLabel, isOutlined, isStruckThrough, onPress }.
 */
export function WeekGrid({ weeks, getCell, style, children }) {
  return (
    <Card style={[styles.grid, style]}>
      {weeks.map(({ startDate, label }, weekIndex) => (
        <View key={startDate}>
          {Boolean(label) && (
            <GridText variant="overline" style={styles.label}>
              {label}
            </GridText>
          )}
          {weekIndex === 0 && <WeekdayInitials />}
          <View style={styles.week}>
            {range(WEEKDAY_INITIALS.length)
              .map((dayOffset) => addDaysToIsoDate(startDate, dayOffset))
              .map((date) => (
                <DayCell key={date} date={date} cell={getCell(date)} />
              ))}
          </View>
        </View>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: 10 },
  week: { flexDirection: 'row' },
  initial: { flex: 1, paddingTop: 2, paddingBottom: 6, textAlign: 'center' },
  label: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  cell: { flex: 1, borderRadius: RADII.tile },
  // The margin is inside the cell, so that the space between tiles counts towards the touch target.
  tile: { alignItems: 'center', marginHorizontal: 2, paddingVertical: 6, borderRadius: RADII.tile },
  outlined: { paddingVertical: 5, borderWidth: 1, borderStyle: 'dashed' },
  date: { lineHeight: 20 },
  struckThrough: { textDecorationLine: 'line-through' },
  caption: { minHeight: 15, fontSize: 11, lineHeight: 15, letterSpacing: -0.4 },
});
