import { memo } from 'react';
import { useTheme } from 'react-native-paper';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { CallOptions } from '../../components/CallOptions';
import { DayEvidence } from '../../components/DayEvidence';
import { DayRow } from '../../components/DayRow';
import { StatusChip } from '../../components/StatusChip';
import { TimeColumns } from '../../components/TimeColumns';
import { useActions } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { describeDay, TIME_FIELDS } from '../../text/dayText';
import { formatCount } from '../../text/formats';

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
      footer={hasTimes && <TimeColumns day={day} />}
      details={details}
    >
      {hasTimes || day.unitBase ? (
        <UnitBaseText day={day} />
      ) : (
        <AppText variant="caption" color="secondaryText">
          No call yet · All day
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
