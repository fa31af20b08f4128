import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppButton } from '../components/AppButton';
import { Sheet } from '../components/Sheet';
import { SPACING } from '../constants/theme';

// Values are wall-clock text. In UTC no time is skipped or shifted, whatever the device's zone.
const PICKER_TIME_ZONE = 'UTC';
const TIME_PICKER_DATE = '2000-01-01';

function parseValue(mode, value) {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `${TIME_PICKER_DATE}T${value}:00Z`);
}

function formatValue(mode, date) {
  const [isoDate, isoTime] = date.toISOString().split('T');
  return mode === 'date' ? isoDate : isoTime.slice(0, 'HH:mm'.length);
}

function AndroidPicker({ mode, value, onConfirm, onDismiss }) {
  const confirmDate = useEffectEvent((date) => onConfirm(formatValue(mode, date)));
  const dismissPicker = useEffectEvent(() => onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (event, date) => confirmDate(date),
      onDismiss: () => dismissPicker(),
      onError: () => dismissPicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value]);

  return null;
}

function IosPicker({ mode, label, value, onConfirm, onDismiss }) {
  const theme = useTheme();
  const [date, setDate] = useState(() => parseValue(mode, value));

  return (
    <Sheet isVisible title={label} onDismiss={onDismiss}>
      <NativeDateTimePicker
        mode={mode}
        display="spinner"
        value={date}
        timeZoneName={PICKER_TIME_ZONE}
        themeVariant={theme.dark ? 'dark' : 'light'}
        accessibilityLabel={label}
        style={styles.wheel}
        onValueChange={(event, nextDate) => setDate(nextDate)}
      />
      <AppButton label="Done" style={styles.button} onPress={() => onConfirm(formatValue(mode, date))} />
    </Sheet>
  );
}

/** The platform's picker, open while mounted. `value` is `yyyy-MM-dd` in `date` mode and `HH:mm` in `time` mode. */
export function DateTimePicker(props) {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
  button: { marginHorizontal: SPACING.lg },
});
