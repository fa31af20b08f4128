import { range } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChoiceCard } from '../../components/ChoiceCard';
import { LinkRow } from '../../components/LinkRow';
import { Sheet } from '../../components/Sheet';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { formatMinutes, MINUTES_PER_HOUR } from '../../domain/dates';
import { useActions, useAppState } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { useTask } from '../../hooks/useTask';

const HOURS = range(24);

/** Fits "12:00 PM" at the default text size. */
const MIN_HOUR_WIDTH = 78;

export function ReminderTimeRow() {
  const { updateProfile } = useActions();
  const { formatTime } = useFormats();
  const { fontScale } = useWindowDimensions();
  const reminderHour = useAppState((state) => state.profile.reminderHour);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const formatHour = (hour) => formatTime(formatMinutes(hour * MINUTES_PER_HOUR));

  const [saveReminderHour] = useTask(async (hour) => {
    setIsSheetVisible(false);
    await updateProfile({ reminderHour: hour });
  });

  return (
    <>
      <LinkRow
        icon="clock-outline"
        title="Reminder time"
        description={`Kit prep at ${formatHour(reminderHour)}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title="Reminder time"
        message="Upcoming reminders move with it."
        onDismiss={() => setIsSheetVisible(false)}
      >
        <View role="radiogroup" aria-label="Hour" style={styles.hours}>
          {HOURS.map((hour) => (
            <ChoiceCard
              key={hour}
              isSelected={hour === reminderHour}
              onPress={() => saveReminderHour(hour)}
              style={[styles.hour, { flexBasis: MIN_HOUR_WIDTH * fontScale }]}
            >
              <AppText variant={hour === reminderHour ? 'bodyStrong' : 'body'}>{formatHour(hour)}</AppText>
            </ChoiceCard>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  hours: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  hour: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', padding: 0, borderRadius: RADII.tile },
});
