import { capitalize } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/Card';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { StatusChip } from '../../components/StatusChip';
import { SPACING } from '../../constants/theme';
import { formatCount, joinDetails } from '../../text/formats';
import { RevisionLabel } from './RevisionLabel';
import { useInstantFormat } from './useInstantFormat';

/** Returns `buildRows` and the list props of the Revision history tab, newest first. */
export function useRevisionList({ revisions, currentRevisionId }) {
  const formatInstant = useInstantFormat();

  function renderRevision({ item: revision, index }) {
    const { id, fileName, mode, pageCount, importedAt } = revision;
    return (
      <CardSegment
        isFirst={index === 0}
        isLast={index === revisions.length - 1}
        style={[styles.revision, index === 0 && styles.first]}
      >
        <ChipRow style={styles.chips}>
          <RevisionLabel revision={revision} />
          {id === currentRevisionId && <StatusChip tone="success" icon="check" label="Current" />}
        </ChipRow>
        <AppText variant="bodyStrong">{fileName}</AppText>
        <AppText variant="caption" color="secondaryText">
          {joinDetails(formatInstant(importedAt), capitalize(mode), formatCount(pageCount, 'page'))}
        </AppText>
      </CardSegment>
    );
  }

  return {
    buildRows: () => [...revisions].reverse(),
    renderItem: renderRevision,
    ListEmptyComponent: (
      <EmptyState
        icon="file-multiple-outline"
        title="No PDFs imported yet"
        message="Every schedule and call sheet that you import is listed here."
      />
    ),
  };
}

const styles = StyleSheet.create({
  revision: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  first: { marginTop: SPACING.md },
  chips: { justifyContent: 'space-between', marginBottom: SPACING.sm },
});
