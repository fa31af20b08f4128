import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/Card';
import { ChipRow } from '../../components/ChipRow';
import { LargeTime } from '../../components/LargeTime';
import { StatusChip } from '../../components/StatusChip';
import { SPACING } from '../../constants/theme';
import { getDayTimes } from '../../domain/dayTimes';
import { useAppState } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { formatDuration, joinDetails } from '../../text/formats';

function Figure({ label, value }) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="caption" color="onHeroSecondary">
        {label}
      </AppText>
      <AppText variant="timeStrong" color="onHero">
        {value}
      </AppText>
    </View>
  );
}

function DayFigures({ day, times }) {
  const { colors } = useTheme();
  const { formatTime, formatWeekday } = useFormats();
  const { fontScale } = useWindowDimensions();
  const wrapLabel = times.isEndEstimated ? 'Est. wrap' : 'Wrap';
  return (
    <View style={[styles.figures, { columnGap: SPACING.md * fontScale, borderTopColor: colors.heroDivider }]}>
      <Figure label="Unit call" value={day.unitCall ? formatTime(day.unitCall) : '–'} />
      <Figure
        label={joinDetails(wrapLabel, times.isOvernight && formatWeekday(times.endDate))}
        value={formatTime(times.endTime)}
      />
      <Figure label={times.isEndEstimated ? 'Est. day' : 'Your day'} value={formatDuration(times.durationMinutes)} />
    </View>
  );
}

export function CallCard({ day }) {
  const department = useAppState((state) => state.profile.department);
  const times = getDayTimes(day);
  return (
    <HeroCard>
      <ChipRow style={styles.heading}>
        <AppText variant="overline" color="onHeroSecondary">
          {joinDetails('Your call', department !== 'Other' && department)}
        </AppText>
        {times?.isOvernight && <StatusChip icon="weather-night" label="Overnight" tone="subtle" />}
      </ChipRow>
      {times ? (
        <>
          <ChipRow>
            <LargeTime time={times.startTime} />
            {day.callStatus && <StatusChip tone="warning" label={day.callStatus} />}
          </ChipRow>
          <DayFigures day={day} times={times} />
        </>
      ) : (
        <View style={styles.noCall}>
          <AppText variant="title" color="onHero">
            {day.callStatus ?? 'No call yet'}
          </AppText>
          <AppText color="onHeroSecondary">
            It’s an all-day event in your calendar until you import the call sheet.
          </AppText>
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    marginTop: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
  figure: { flexGrow: 1 },
  noCall: { gap: SPACING.xs, marginTop: SPACING.sm },
});
