import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { DayRow } from '../../components/DayRow';
import { StatusChip } from '../../components/StatusChip';
import { SPACING } from '../../constants/theme';
import { getDayTimes } from '../../domain/dayTimes';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useFormats } from '../../hooks/useFormats';
import { CHANGE_KINDS } from '../../text/changeText';
import { describeDay } from '../../text/dayText';
import { formatRelativeDate, joinDetails } from '../../text/formats';

function DayHours({ day, times, style }) {
  const { colors } = useTheme();
  const { formatTime, formatWeekday } = useFormats();
  const textProps = { variant: 'caption', color: 'secondaryText' };
  if (!times) {
    return <AppText {...textProps}>No call yet</AppText>;
  }
  const endText = `${times.isEndEstimated ? 'est.' : 'to'} ${formatTime(times.endTime)}`;
  return (
    <View style={style}>
      <View style={styles.call}>
        {day.lowConfidenceFields.includes('myCall') && (
          <AppIcon name="help-circle-outline" size={15} color={colors.warning} />
        )}
        <AppText variant="timeStrong">{formatTime(times.startTime)}</AppText>
      </View>
      <AppText {...textProps}>{times.isOvernight ? `${endText} ${formatWeekday(times.endDate)}` : endText}</AppText>
    </View>
  );
}

export const ShootDayRow = memo(function ShootDayRow({ productionId, day, today, changeKind }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const formats = useFormats();
  const isCompact = useCompactLayout();
  const times = getDayTimes(day);
  const relativeLabel = day.date >= today && formatRelativeDate(day.date, today);
  const change = CHANGE_KINDS[changeKind];
  const badges = (
    <>
      {times?.isOvernight && <AppIcon name="weather-night" size={16} color={colors.text} />}
      {relativeLabel && !change && <StatusChip tone="accent" label={relativeLabel} />}
      {change && <StatusChip tone={change.tone} label={change.label} />}
    </>
  );
  // A row has room for one chip, and a change takes it.
  const subtitle = joinDetails(change && relativeLabel, day.unitBase);
  const hasLowConfidence = day.lowConfidenceFields.length > 0;
  const accessibilityLabel = [
    describeDay(day, formats),
    relativeLabel,
    change?.label,
    hasLowConfidence && 'Needs a check',
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <DayRow
      day={day}
      accessibilityLabel={accessibilityLabel}
      onPress={() => navigation.navigate('DayDetail', { productionId, dayId: day.id })}
      badges={badges}
      trailing={!isCompact && <DayHours day={day} times={times} style={styles.trailingHours} />}
    >
      {isCompact && <DayHours day={day} times={times} style={styles.inlineHours} />}
      {subtitle !== '' && (
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
    </DayRow>
  );
});

const styles = StyleSheet.create({
  trailingHours: { alignItems: 'flex-end' },
  inlineHours: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  call: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
