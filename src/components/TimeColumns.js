import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../constants/theme';
import { useFormats } from '../hooks/useFormats';
import { FIELD_LABELS, TIME_FIELDS } from '../text/dayText';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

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

/** The user's call, the unit call and the wrap of `day` side by side, with low-confidence values highlighted. */
export function TimeColumns({ day }) {
  return (
    <View style={styles.times}>
      {TIME_FIELDS.map((field) => (
        <TimeCell key={field} day={day} field={field} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, marginTop: SPACING.xs, marginHorizontal: -SPACING.sm },
  timeCell: { minWidth: '32%', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADII.tile },
  timeLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  time: { fontSize: 15 },
});
