import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DayEvidence } from '../../components/DayEvidence';
import { IconAction } from '../../components/IconAction';
import { IconTile } from '../../components/IconTile';
import { SummaryControl } from '../../components/SummaryControl';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { FIELD_LABELS } from '../../text/dayText';

const DEFAULT_CALL = '07:00';
const DEFAULT_WRAP = '18:00';

/** A date or time of the day form, chosen with the phone's picker. A time can be cleared, and then shows `emptyText`. */
export function PickerField({ control, name, icon, day, emptyText }) {
  const { DateTimePicker } = useServices();
  const { formatDateWithYear, formatTime, formatWeekday } = useFormats();
  const { field, fieldState } = useController({ control, name });
  const [isPicking, setIsPicking] = useState(false);
  const { value, onChange } = field;
  const label = FIELD_LABELS[name];
  const isDate = name === 'date';
  const isFlagged = day.lowConfidenceFields.includes(name) && !fieldState.isDirty;
  const formatValue = isDate ? (date) => `${formatWeekday(date)} ${formatDateWithYear(date)}` : formatTime;
  const valueText = value ? formatValue(value) : emptyText;
  const defaultTime = name === 'wrap' ? DEFAULT_WRAP : (day.unitCall ?? DEFAULT_CALL);

  function openPicker() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function confirmValue(pickedValue) {
    setIsPicking(false);
    onChange(pickedValue);
  }

  return (
    <View style={styles.row}>
      <SummaryControl
        label={`${label}: ${valueText}${isFlagged ? ', needs a check' : ''}`}
        onPress={openPicker}
        style={styles.control}
        contentStyle={styles.content}
      >
        <IconTile icon={icon} tone={isFlagged ? 'warning' : 'primary'} />
        <View style={styles.text}>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
          <AppText variant={value ? 'heading' : 'body'} color={value ? 'text' : 'secondaryText'}>
            {valueText}
          </AppText>
          {isFlagged && <DayEvidence day={day} fields={[name]} />}
        </View>
      </SummaryControl>
      {!isDate && value && (
        <IconAction
          icon="close-circle-outline"
          size={20}
          color="secondaryText"
          label={`Clear ${label.toLowerCase()}`}
          onPress={() => onChange(null)}
          style={styles.clear}
        />
      )}
      {isPicking && (
        <DateTimePicker
          mode={isDate ? 'date' : 'time'}
          label={label}
          value={value ?? defaultTime}
          onConfirm={confirmValue}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  control: { flex: 1 },
  content: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  clear: { marginTop: 10, marginRight: SPACING.xs },
});
