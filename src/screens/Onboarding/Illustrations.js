import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { Card, HeroCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { LargeTime } from '../../components/LargeTime';
import { RADII, SPACING } from '../../constants/theme';
import { useFormats } from '../../hooks/useFormats';

/** `top` and `height` position each event in its column, in points. */
const EXAMPLE_EVENTS = [
  { weekday: 'Mon', call: '06:30', top: 14, height: 132 },
  { weekday: 'Tue', call: '07:00', top: 24, height: 132 },
  { weekday: 'Wed', call: '07:00', top: 24, height: 112 },
  { weekday: 'Thu', call: '09:30', top: 56, height: 132 },
  { weekday: 'Fri', call: '12:00', top: 88, height: 132 },
];

function IllustrationText(textProps) {
  return <AppText allowFontScaling={false} numberOfLines={1} {...textProps} />;
}

/** A week of shoot days, as a calendar app draws it. */
export function CalendarIllustration() {
  const { colors } = useTheme();
  const { formatCompactTime } = useFormats();
  return (
    <View aria-hidden>
      <HeroCard style={styles.week}>
        {EXAMPLE_EVENTS.map(({ weekday, call, top, height }, index) => (
          <View key={weekday} style={styles.column}>
            <IllustrationText variant="overline" color="onHeroSecondary" style={styles.weekday}>
              {weekday}
            </IllustrationText>
            <View style={[styles.hours, { backgroundColor: colors.heroDivider }]}>
              <View style={[styles.event, { top, height, backgroundColor: colors.onHeroSecondary }]}>
                <IllustrationText variant="smallStrong" color="hero">
                  {formatCompactTime(call)}
                </IllustrationText>
                <IllustrationText variant="small" color="hero">{`Day ${index + 1}`}</IllustrationText>
              </View>
            </View>
          </View>
        ))}
      </HeroCard>
    </View>
  );
}

/** A kit prep reminder on the lock screen. */
export function NotificationIllustration() {
  return (
    <View aria-hidden>
      <HeroCard style={styles.lockScreen}>
        <IllustrationText variant="bodyStrong" color="onHeroSecondary">
          Friday
        </IllustrationText>
        <LargeTime time="09:00" />
        <Card style={styles.notification}>
          <IconTile icon="movie-open" tone="accent" size={36} />
          <View style={styles.notificationText}>
            <IllustrationText variant="captionStrong">Kit prep – Harbour Lights</IllustrationText>
            <IllustrationText variant="small" color="secondaryText">
              Shooting starts on Wednesday.
            </IllustrationText>
          </View>
        </Card>
      </HeroCard>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  column: { flex: 1, gap: SPACING.sm },
  weekday: { textAlign: 'center' },
  hours: { height: 236, borderRadius: RADII.tile },
  event: { alignItems: 'center', paddingTop: SPACING.sm, borderRadius: RADII.tile },
  lockScreen: { minHeight: 296, alignItems: 'center', justifyContent: 'center' },
  notification: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: SPACING.xl,
    padding: SPACING.md,
  },
  notificationText: { flex: 1 },
});
