import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PapersIllustration } from '../../components/PapersIllustration';
import { ReadingNotices } from '../../components/ReadingNotices';
import { StatusChip } from '../../components/StatusChip';
import { SPACING } from '../../constants/theme';
import { useActions } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { CHANGE_KINDS } from '../../text/changeText';
import { formatCount } from '../../text/formats';
import { ChangesGrid } from './ChangesGrid';
import { countChangedDays, describePreview } from './previewText';

function CountChips({ counts }) {
  return (
    <ChipRow>
      {Object.entries(CHANGE_KINDS)
        .filter(([kind]) => counts[kind] > 0)
        .map(([kind, { icon, tone }]) => (
          <StatusChip key={kind} icon={icon} tone={tone} label={`${counts[kind]} ${kind}`} />
        ))}
    </ChipRow>
  );
}

function EditHint() {
  const { colors } = useTheme();
  return (
    <View style={styles.hint}>
      <AppIcon name="pencil-outline" size={16} color={colors.secondaryText} />
      <AppText variant="caption" color="secondaryText" style={styles.hintText}>
        Tap a day to correct it
      </AppText>
    </View>
  );
}

/** Everything above the list of days: warnings, the headline, the counts and the grid. */
export function ChangesSummary({ preview, onAddDay }) {
  const formats = useFormats();
  const { setImportScope } = useActions();
  const { title, subtitle } = describePreview(preview, formats);
  const { counts, omittedDayCount } = preview;
  return (
    <>
      {preview.isOlderRevision && (
        <Notice
          icon="history"
          title="This looks like an older revision"
          message={`It was issued on ${formats.formatDate(preview.issueDate)}. Your current schedule is from ${formats.formatDate(preview.currentIssueDate)}.`}
        />
      )}
      {preview.dayChanges.length === 0 ? (
        <EmptyState illustration={<PapersIllustration icon="check" />} title={title} message={subtitle} />
      ) : (
        <View>
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          {Boolean(subtitle) && <AppText color="secondaryText">{subtitle}</AppText>}
        </View>
      )}
      {countChangedDays(preview) > 0 && (
        <>
          <CountChips counts={counts} />
          <ChangesGrid preview={preview} />
        </>
      )}
      {omittedDayCount > 0 && (
        <Notice
          tone="primary"
          title={`${formatCount(omittedDayCount, 'day')} left out, and kept`}
          message="This PDF looks like part of the schedule, so your other days stay in your calendar."
          actions={[
            { label: omittedDayCount === 1 ? 'Remove it' : 'Remove them', onPress: () => setImportScope('replace') },
          ]}
        />
      )}
      <ReadingNotices preview={preview} onAddDay={onAddDay} />
      {counts.added + counts.moved + counts.changed > 0 && <EditHint />}
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  hintText: { flex: 1 },
});
