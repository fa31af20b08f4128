import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/Card';
import { LargeTime } from '../../components/LargeTime';
import { RevisionChip } from '../../components/RevisionChip';
import { Touchable } from '../../components/Touchable';
import { MAX_FONT_SCALE, RADII, SPACING } from '../../constants/theme';
import { getDayTimes } from '../../domain/dayTimes';
import { getCurrentRevision } from '../../domain/revisions/history';
import { useAppState } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { FIELD_LABELS, formatDayName } from '../../text/dayText';
import { formatRelativeDate, formatTimeZoneName, joinDetails, preventLineBreaks } from '../../text/formats';

/** The window width, at the default text size, from which the unit call and wrap fit beside the call. */
const WIDE_LAYOUT_MIN_WIDTH = 390;

/** Returns why the time on the card may not be the user's own call, or null. */
function describeLowConfidence({ callStatus, isMyCallFallback, myCall, lowConfidenceFields }) {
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

function DetailLine({ icon, text }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  if (!text) {
    return null;
  }
  return (
    <View style={styles.detailLine}>
      <AppIcon name={icon} size={17 * Math.min(fontScale, MAX_FONT_SCALE)} color={colors.onHeroSecondary} />
      <AppText variant="caption" color="onHeroSecondary" numberOfLines={2} style={styles.flexibleText}>
        {text}
      </AppText>
    </View>
  );
}

/** Returns the text of the card. `otherTimes` are the unit call and the wrap, where known. */
function useNextCallText({ production, nextDay: day, today, isShooting }, isWide) {
  const { formatDate, formatTime } = useFormats();
  const deviceTimeZone = useAppState((state) => state.deviceTimeZone);
  const startTime = getDayTimes(day)?.startTime;
  const dateText = formatRelativeDate(day.date, today) ?? formatDate(day.date);
  const callLabel = isShooting ? 'Shooting now' : joinDetails(isWide ? 'Your next call' : 'Next call', dateText);
  return {
    label: startTime ? callLabel : 'Your next shoot day',
    startTime,
    dateText,
    otherTimes: ['unitCall', 'wrap']
      .filter((field) => day[field])
      .map((field) => `${FIELD_LABELS[field]} ${formatTime(day[field])}`),
    timeZoneText:
      startTime && production.timeZone !== deviceTimeZone ? `${formatTimeZoneName(production.timeZone)} time` : null,
  };
}

export function NextCallCard({ progress, onPress }) {
  const { production, nextDay: day } = progress;
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= WIDE_LAYOUT_MIN_WIDTH;
  const { label, startTime, dateText, otherTimes, timeZoneText } = useNextCallText(progress, isWide);
  return (
    <Touchable accessibilityHint="Opens this day" onPress={onPress} style={styles.touchable}>
      <HeroCard style={styles.card}>
        <View style={styles.row}>
          <AppText variant="overline" color="onHeroSecondary" style={styles.flexibleText}>
            {label}
          </AppText>
          <RevisionChip {...getCurrentRevision(production)} />
        </View>
        <View style={styles.row}>
          {startTime ? (
            <LargeTime time={startTime} />
          ) : (
            <AppText variant="title" color="onHero" style={styles.title}>
              {dateText}
            </AppText>
          )}
          {isWide && (
            <AppText variant="caption" color="onHeroSecondary" style={styles.otherTimes}>
              {otherTimes.join('\n')}
            </AppText>
          )}
        </View>
        <AppText variant="bodyStrong" color="onHero">
          {joinDetails(production.name, preventLineBreaks(formatDayName(day)))}
        </AppText>
        {!startTime && <DetailLine icon="clock-outline" text="No call yet" />}
        {!isWide && <DetailLine icon="clock-outline" text={joinDetails(...otherTimes.map(preventLineBreaks))} />}
        <DetailLine icon="map-marker-outline" text={day.unitBase} />
        <DetailLine icon="earth" text={timeZoneText} />
        <DetailLine icon="help-circle-outline" text={describeLowConfidence(day)} />
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { borderRadius: RADII.hero },
  card: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { marginVertical: SPACING.xs },
  otherTimes: { flex: 1, textAlign: 'right' },
  detailLine: { flexDirection: 'row', gap: 6, marginTop: 2 },
  flexibleText: { flex: 1 },
});
