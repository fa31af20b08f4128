import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressTrack } from '../../components/ProgressTrack';
import { RevisionChip } from '../../components/RevisionChip';
import { SyncStatusChip } from '../../components/SyncStatusChip';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/theme';
import { getKitPreps } from '../../domain/kitPrep';
import { getCurrentRevision } from '../../domain/revisions/history';
import { useAppState } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { formatCount, joinDetails } from '../../text/formats';

function useProgressText({ production, days, completedDayCount, isWrapped }) {
  const { formatDate, formatDateWithYear } = useFormats();
  const now = useAppState((state) => state.now);
  const reminderHour = useAppState((state) => state.profile.reminderHour);

  if (days.length === 0) {
    return 'No schedule yet';
  }
  if (isWrapped) {
    return `Wrapped ${formatDateWithYear(days.at(-1).date)}`;
  }
  if (completedDayCount > 0) {
    return `${completedDayCount} of ${days.length} days`;
  }
  const [kitPrep] = getKitPreps(production, { reminderHour, now });
  return kitPrep && !kitPrep.hasPassed ? `Kit prep ${formatDate(kitPrep.date)}` : formatCount(days.length, 'day');
}

export function ProductionCard({ progress, onPress }) {
  const { production, days, completedDayCount, isWrapped } = progress;
  const { formatDateRange } = useFormats();
  const progressText = useProgressText(progress);
  return (
    <Card style={isWrapped && styles.wrappedCard}>
      <Touchable onPress={onPress} style={styles.content}>
        <View style={styles.titleRow}>
          <View style={styles.title}>
            <AppText variant="heading" numberOfLines={3}>
              {production.name}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {joinDetails(production.type, days.length > 0 && formatDateRange(days[0].date, days.at(-1).date))}
            </AppText>
          </View>
          <RevisionChip {...getCurrentRevision(production)} />
        </View>
        <View style={styles.statusRow}>
          <SyncStatusChip production={production} />
          {completedDayCount > 0 && !isWrapped && (
            <ProgressTrack fraction={completedDayCount / days.length} style={styles.track} />
          )}
          <AppText variant="caption" color="secondaryText">
            {progressText}
          </AppText>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  wrappedCard: { backgroundColor: 'transparent' },
  content: { gap: SPACING.md, padding: SPACING.lg },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  title: { flex: 1, gap: 2 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  track: { flex: 1, minWidth: SPACING.xl },
});
