import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { CallOptions } from '../../components/CallOptions';
import { DayEvidence } from '../../components/DayEvidence';
import { DayRow } from '../../components/DayRow';
import { StatusChip } from '../../components/StatusChip';
import { RADII, SPACING } from '../../constants/theme';
import { useActions } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { describeDay, FIELD_LABELS, TIME_FIELDS } from '../../text/dayText';
import { formatCount } from '../../text/formats';

function TimeCell({ day, field }) {
  const { colors } = useTheme();
  const { formatTime } = useFormats();
  const isFlagged = day.lowConfidenceFields.includes(field);
  const callStatus = field === 'myCall' && day.callStatus;
  return (
    <View style={[styles.timeCell, isFlagged && { backgroundColor: colors.warningContainer }]}>
      <View style={styles.timeLine}>
        <AppText variant="small" color={isFlagged ? 'warning' : 'secondaryText'}>
          {FIELD_LABELS[field]}
        </AppText>
        {isFlagged && <AppIcon name="help-circle-outline" size={14} color={colors.warning} />}
      </View>
      <View style={styles.timeLine}>
        <AppText
          variant={field === 'myCall' && day.myCall ? 'timeStrong' : 'time'}
          color={isFlagged ? 'warning' : 'text'}
          style={styles.time}
        >
          {day[field] ? formatTime(day[field]) : '–'}
        </AppText>
        {callStatus && (
          <AppText variant="smallStrong" color="warning">
            {callStatus}
          </AppText>
        )}
      </View>
    </View>
  );
}

function UnitBaseText({ day }) {
  return (
    <AppText
      variant="caption"
      color={day.lowConfidenceFields.includes('unitBase') ? 'warning' : 'secondaryText'}
      numberOfLines={2}
    >
      {day.unitBase ?? 'No unit base yet'}
    </AppText>
  );
}

export function ReviewDayRow({ day, onEdit }) {
  const { colors } = useTheme();
  const formats = useFormats();
  const { chooseImportCallOption } = useActions();
  const hasTimes = TIME_FIELDS.some((field) => day[field]);
  const sceneText = day.scenes.length > 0 && formatCount(day.scenes.length, 'scene');
  const times = (
    <View style={styles.times}>
      {TIME_FIELDS.map((field) => (
        <TimeCell key={field} day={day} field={field} />
      ))}
    </View>
  );
  const details = (
    <>
      <DayEvidence day={day} />
      <CallOptions day={day} onChoose={(option) => chooseImportCallOption(day.id, option)} />
    </>
  );
  return (
    <DayRow
      day={day}
      accessibilityLabel={[`Edit ${describeDay(day, formats)}`, sceneText].filter(Boolean).join(', ')}
      onPress={onEdit}
      badges={sceneText && <StatusChip tone="neutral" label={sceneText} />}
      trailing={<AppIcon name="pencil-outline" color={colors.secondaryText} />}
      footer={hasTimes && times}
      details={details}
    >
      {hasTimes || day.unitBase ? (
        <UnitBaseText day={day} />
      ) : (
        <AppText variant="caption" color="secondaryText">
          No call yet, so it’s an all-day event
        </AppText>
      )}
    </DayRow>
  );
}

export const SelectableDayRow = memo(function SelectableDayRow({ day, isSelected, onToggle }) {
  const { colors } = useTheme();
  const formats = useFormats();
  const checkbox = isSelected
    ? { name: 'checkbox-marked', color: colors.primary }
    : { name: 'checkbox-blank-outline', color: colors.secondaryText };
  return (
    <DayRow
      day={day}
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={describeDay(day, formats)}
      onPress={() => onToggle(day.id)}
      trailing={<AppIcon size={24} {...checkbox} />}
    >
      <UnitBaseText day={day} />
    </DayRow>
  );
});

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, marginTop: SPACING.xs, marginHorizontal: -SPACING.sm },
  timeCell: { minWidth: '32%', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADII.tile },
  timeLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  time: { fontSize: 15 },
});
