import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/ChipRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconAction } from '../../components/IconAction';
import { IconTile } from '../../components/IconTile';
import { SummaryControl } from '../../components/SummaryControl';
import { TextButton } from '../../components/TextButton';
import { ValueChanges } from '../../components/ValueChanges';
import { SPACING } from '../../constants/theme';
import { useActions, useServices } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { useSyncReport } from '../../hooks/useSyncReport';
import { useTask } from '../../hooks/useTask';
import { formatCount, joinDetails, NO_BREAK_SPACE } from '../../text/formats';
import { describeLoggedDay, formatLoggedDay } from './changeLogText';
import { formatRevisionName, RevisionLabel } from './RevisionLabel';
import { useInstantFormat } from './useInstantFormat';

export function EntryHeaderRow({ production, entry, dayGroups }) {
  const formats = useFormats();
  const formatInstant = useInstantFormat();
  const { device } = useServices();
  const revision = production.revisions.find(({ id }) => id === entry.revisionId);
  const countText = dayGroups.length > 0 ? formatCount(dayGroups.length, 'change') : 'No changes';

  const [shareEntry] = useTask(() => {
    const heading = joinDetails(production.name, formatRevisionName(revision), countText);
    const lines = dayGroups.map((dayChanges) => `- ${formatLoggedDay(describeLoggedDay(dayChanges, formats))}`);
    return device.shareText([heading, ...lines].join('\n').replaceAll(NO_BREAK_SPACE, ' '));
  });

  return (
    <View style={styles.header}>
      <ChipRow style={styles.text}>
        <RevisionLabel revision={revision} />
        <AppText variant="caption" color="secondaryText">
          {joinDetails(formatInstant(entry.createdAt), countText)}
        </AppText>
      </ChipRow>
      <IconAction
        icon="share-variant-outline"
        size={20}
        label={`Share changes: ${formatRevisionName(revision)}`}
        onPress={shareEntry}
      />
    </View>
  );
}

export function ChangeRow({ dayChanges }) {
  const description = describeLoggedDay(dayChanges, useFormats());
  const { icon, tone, title, dateText, lines } = description;
  return (
    <SummaryControl label={formatLoggedDay(description)} contentStyle={styles.change}>
      <IconTile icon={icon} tone={tone} size={36} isRound />
      <View style={styles.lines}>
        <ChipRow>
          <AppText variant="bodyStrong">{title}</AppText>
          {lines.length > 0 && dateText && (
            <AppText variant="caption" color="secondaryText">
              {dateText}
            </AppText>
          )}
        </ChipRow>
        <ValueChanges changes={lines.length > 0 ? lines : [{ detail: dateText }]} />
      </View>
    </SummaryControl>
  );
}

export function EntryActionRow(buttonProps) {
  return <TextButton {...buttonProps} style={styles.action} />;
}

export function UndoRow({ production }) {
  const { undoRevision } = useActions();
  const reportSync = useSyncReport();
  const [isAsking, setIsAsking] = useState(false);
  const [runUndo] = useTask(async () => {
    setIsAsking(false);
    reportSync(await undoRevision(production.id));
  });
  return (
    <>
      <EntryActionRow icon="undo" label="Undo this revision" onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        isVisible={isAsking}
        title="Undo this revision?"
        message="Your days, calendar events and kit prep reminders go back to how they were before it. You can import the PDF again."
        actions={[{ label: 'Undo revision', onPress: runUndo }]}
        onDismiss={() => setIsAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, padding: SPACING.xs },
  change: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, paddingVertical: SPACING.sm },
  lines: { flex: 1, gap: 2 },
  action: { justifyContent: 'flex-start', marginHorizontal: 0, paddingHorizontal: SPACING.lg, borderRadius: 0 },
});
