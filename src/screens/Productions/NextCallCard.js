import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/Card';
import { LargeTime } from '../../components/LargeTime';
import { RevisionChip } from '../../components/RevisionChip';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../constants/theme';
import { countDaysBetween } from '../../domain/dates';
import { getDayTimes } from '../../domain/dayTimes';
import { getCurrentRevision } from '../../domain/revisions/history';
import { useAppState } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { formatDayName } from '../../text/dayText';
import { formatTimeZoneName, joinDetails } from '../../text/formats';

const RELATIVE_DAY_NAMES = ['Today', 'Tomorrow'];

/** Returns why the time on the card may not be the user's own call, or null. */
function describeCallDoubt({ callStatus, isMyCallFallback, myCall, lowConfidenceFields }) {
  if (callStatus) {
    return `Your call is listed as ${callStatus}`;
  }
  if (lowConfidenceFields.includes('date')) {
    return 'Check this date';
  }
  if (!myCall || !lowConfidenceFields.includes('myCall')) {
    return null;
  }
  return isMyCallFallback ? 'This is the unit call; yours isn’t listed' : 'Check this call';
}

function DetailLine({ icon, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.detailLine}>
      <AppIcon name={icon} size={16} color={colors.onHeroSecondary} />
      <AppText variant="caption" color="onHeroSecondary" numberOfLines={2} style={styles.flexibleText}>
        {children}
      </AppText>
    </View>
  );
}

function SecondaryTime({ label, time }) {
  const { formatTime } = useFormats();
  return (
    <AppText variant="caption" color="onHeroSecondary" style={styles.secondaryTime}>
      {`${label} ${formatTime(time)}`}
    </AppText>
  );
}

export function NextCallCard({ progress, onPress }) {
  const { production, nextDay: day, today, isShooting } = progress;
  const { formatDate } = useFormats();
  const deviceTimeZone = useAppState((state) => state.deviceTimeZone);
  const startTime = getDayTimes(day)?.startTime;
  const dateText = RELATIVE_DAY_NAMES[countDaysBetween(today, day.date)] ?? formatDate(day.date);
  const callDoubt = describeCallDoubt(day);
  return (
    <Touchable accessibilityHint="Opens this day" onPress={onPress} style={styles.touchable}>
      <HeroCard style={styles.card}>
        <View style={styles.labelRow}>
          <AppText variant="overline" color="onHeroSecondary" style={styles.flexibleText}>
            {isShooting ? joinDetails('Your call', 'Shooting now') : joinDetails('Your next call', dateText)}
          </AppText>
          <RevisionChip {...getCurrentRevision(production)} />
        </View>
        <View style={styles.timeRow}>
          {startTime ? (
            <LargeTime time={startTime} />
          ) : (
            <AppText variant="title" color="onHero" style={styles.title}>
              No call yet
            </AppText>
          )}
          <View>
            {day.unitCall && <SecondaryTime label="Unit call" time={day.unitCall} />}
            {day.wrap && <SecondaryTime label="Wrap" time={day.wrap} />}
          </View>
        </View>
        <AppText variant="bodyStrong" color="onHero">
          {joinDetails(production.name, formatDayName(day))}
        </AppText>
        {Boolean(day.unitBase) && <DetailLine icon="map-marker-outline">{day.unitBase}</DetailLine>}
        {startTime && production.timeZone && production.timeZone !== deviceTimeZone && (
          <DetailLine icon="earth">{`${formatTimeZoneName(production.timeZone)} time`}</DetailLine>
        )}
        {callDoubt && <DetailLine icon="help-circle-outline">{callDoubt}</DetailLine>}
      </HeroCard>
    </Touchable>
  );
}

export function NoCallsCard() {
  return (
    <HeroCard style={styles.card}>
      <AppText variant="overline" color="onHeroSecondary">
        Your next call
      </AppText>
      <AppText variant="title" color="onHero" style={styles.title}>
        Nothing coming up
      </AppText>
      <AppText color="onHeroSecondary">Import your next schedule and its first call shows here.</AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  touchable: { borderRadius: RADII.hero },
  card: { gap: 2 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { marginVertical: SPACING.xs },
  secondaryTime: { textAlign: 'right' },
  detailLine: { flexDirection: 'row', gap: 6, marginTop: 2 },
  flexibleText: { flex: 1 },
});
