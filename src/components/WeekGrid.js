import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { COMPACT_MAX_FONT_SCALE, RADII, SPACING } from '../constants/theme';
import { addDaysToIsoDate, parseIsoDate } from '../domain/dates';
import { AppText } from './AppText';
import { Card } from './Card';
import { Touchable } from './Touchable';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

function GridText(textProps) {
  return (
    <AppText color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} {...textProps} />
  );
}

function DayCell({ date, cell }) {
  const { colors, tones } = useTheme();
  const { tone, caption, accessibilityLabel, isOutlined, isStruckThrough, onPress } = cell ?? {};
  const { foreground = colors.secondaryText, background } = tones[tone] ?? {};
  const Container = onPress ? Touchable : View;
  const roleProps = onPress ? { onPress } : { role: 'img', accessible: true };
  return (
    <Container
      {...(cell ? { ...roleProps, 'aria-label': accessibilityLabel } : { 'aria-hidden': true })}
      style={[
        styles.cell,
        { backgroundColor: background },
        isOutlined && [styles.outlined, { borderColor: colors.primary }],
      ]}
    >
      <GridText
        variant={cell ? 'bodyStrong' : 'body'}
        style={[styles.date, { color: foreground }, isStruckThrough && styles.struckThrough]}
      >
        {parseIsoDate(date).getDate()}
      </GridText>
      <GridText variant="smallStrong" adjustsFontSizeToFit style={[styles.caption, { color: foreground }]}>
        {caption}
      </GridText>
    </Container>
  );
}

/**
 * A Monday-to-Sunday row for each of `weeks` ([{ startDate, label }]). `getCell(date)` returns null for an empty
 * date, or { tone, caption, accessibilityLabel, isOutlined, isStruckThrough, onPress }.
 */
export function WeekGrid({ weeks, getCell, children }) {
  return (
    <Card style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <GridText key={index} variant="small" style={styles.initial}>
            {initial}
          </GridText>
        ))}
      </View>
      {weeks.map(({ startDate, label }) => (
        <View key={startDate}>
          {Boolean(label) && (
            <GridText variant="overline" style={styles.label}>
              {label}
            </GridText>
          )}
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
  grid: { gap: SPACING.xs, padding: 10 },
  week: { flexDirection: 'row', gap: SPACING.xs },
  initial: { flex: 1, paddingVertical: 2, textAlign: 'center' },
  label: { padding: SPACING.xs },
  cell: { flex: 1, minHeight: 46, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tile },
  outlined: { borderWidth: 1, borderStyle: 'dashed' },
  date: { lineHeight: 20 },
  struckThrough: { textDecorationLine: 'line-through' },
  caption: { minHeight: 15, fontSize: 11, lineHeight: 15, letterSpacing: -0.2 },
});
